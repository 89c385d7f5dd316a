import { Board } from '@rookscout/core/board/Board.js';
import { formatFenKey, parseBoard } from '@rookscout/core/board/boardFen.js';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { formatUci, NO_MOVE } from '@rookscout/core/board/moves.js';
import { formatSan, isLegalMove, parseSan } from '@rookscout/core/board/san.js';
import fc from 'fast-check';
import { moveChoicesArbitrary, playChoices } from '../../support/randomGames.js';

const START_FEN = 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1';
const CASTLING_FEN = 'r3k2r/p1ppqpb1/bn2pnp1/3PN3/1p2P3/2N2Q1p/PPPBBPPP/R3K2R w KQkq - 0 1';
const EN_PASSANT_FEN = '8/2p5/3p4/KP5r/1R3p1k/8/4P1P1/8 w - - 0 1';
const PROMOTION_FEN = 'n1n5/PPPk4/8/8/8/8/4Kppp/5N1N b - - 0 1';

function countLeaves(board, depth) {
  const moves = generateLegalMoves(board);
  if (depth === 1) return moves.length;
  const child = new Board();
  return moves.reduce((total, move) => {
    child.copyFrom(board).play(move);
    return total + countLeaves(child, depth - 1);
  }, 0);
}

function playSan(fen, san) {
  const board = parseBoard(fen);
  board.play(parseSan(board, san));
  return formatFenKey(board);
}

test('legal moves, SAN and positions equal those of chess.js in random games', () => {
  const startFens = fc.constantFrom(START_FEN, CASTLING_FEN, EN_PASSANT_FEN, PROMOTION_FEN);
  fc.assert(
    fc.property(startFens, moveChoicesArbitrary(60), (startFen, choices) => {
      const board = parseBoard(startFen);
      for (const { legalSans, san, fenAfter } of playChoices(choices, startFen)) {
        const sans = generateLegalMoves(board).map((move) => formatSan(board, move));
        expect(sans.sort()).toEqual([...legalSans].sort());
        board.play(parseSan(board, san));
        expect(formatFenKey(board)).toBe(fenAfter.split(' ', 4).join(' '));
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([CASTLING_FEN, EN_PASSANT_FEN, PROMOTION_FEN])(
  'of all 16-bit values, isLegalMove accepts the legal moves of %s',
  (fen) => {
    const board = parseBoard(fen);
    const values = Array.from({ length: 2 ** 16 }, (_, value) => value);

    const acceptedMoves = values.filter((move) => isLegalMove(board, move));

    expect(new Set(acceptedMoves)).toEqual(new Set(generateLegalMoves(board)));
  },
);

test.each([
  [START_FEN, 8902],
  [CASTLING_FEN, 97862],
  [EN_PASSANT_FEN, 2812],
  [PROMOTION_FEN, 9483],
  ['bqnb1rkr/pp3ppp/3ppn2/2p5/5P2/P2P4/NPP1P1PP/BQ1BNRKR w HFhf - 2 9', 12189],
])('perft at depth 3 from %s is %i', (fen, expected) => {
  expect(countLeaves(parseBoard(fen), 3)).toBe(expected);
});

test.each([
  '4k3/8/8/8/8/8/8/5KR1 w G - 0 1',
  '4k3/8/8/8/8/8/8/6KR w H - 0 1',
  '4k3/8/8/8/8/8/8/3K3R w K - 0 1',
])('Chess960 castling from %s ends on g1 and f1', (fen) => {
  expect(playSan(fen, 'O-O')).toBe('4k3/8/8/8/8/8/8/5RK1 b - -');
});

test('a pinned pawn gives no en passant square', () => {
  expect(playSan('4k3/8/8/8/4p3/8/3P4/K3R3 w - - 0 1', 'd4')).toBe('4k3/8/8/8/3Pp3/8/8/K3R3 b - -');
});

test.each([
  [START_FEN, 'Ng1-f3', 'g1f3'],
  [START_FEN, 'e2e4!?', 'e2e4'],
  [CASTLING_FEN, '0–0–0', 'e1c1'],
  [PROMOTION_FEN, 'gxh1Q', 'g2h1q'],
])('from %s, %s is read as %s', (fen, san, expectedUci) => {
  expect(formatUci(parseSan(parseBoard(fen), san))).toBe(expectedUci);
});

test.each([
  ['an empty string', START_FEN, ''],
  ['a blocked move', START_FEN, 'Bc4'],
  ['a capture of nothing', START_FEN, 'exd3'],
  ['blocked castling', START_FEN, 'O-O'],
  ['an ambiguous move', PROMOTION_FEN, 'Nb6'],
  ['a promotion without a piece', PROMOTION_FEN, 'g1'],
  ['a move of a pinned pawn', EN_PASSANT_FEN, 'b6'],
])('parseSan rejects %s', (_, fen, san) => {
  expect(parseSan(parseBoard(fen), san)).toBe(NO_MOVE);
});

test.each([
  ['text that is not a FEN', 'hello'],
  ['17 white pieces', 'rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1'],
  ['two white kings', '4k3/8/8/8/8/8/8/K1K5 w - - 0 1'],
  ['a check on the side not to move', '4k3/8/8/8/8/8/8/K3R3 w - - 0 1'],
])('parseBoard rejects %s', (_, fen) => {
  expect(parseBoard(fen)).toBeNull();
});
