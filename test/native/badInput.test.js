// The module's own checks, which stand behind those of the app's client.
import fc from 'fast-check';
import { startModuleHost } from './host/moduleHost.js';
import { openUciSession } from './host/uciSession.js';

const SEED = 20_030_154;

let host;
let session;

beforeAll(async () => {
  host = startModuleHost();
  session = await openUciSession(host.startEngineProcess);
});

afterAll(async () => {
  expect(await host.stop()).toBe(0);
});

describe('refuses a position', () => {
  test.each([
    [
      'with 33 pieces',
      'rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1',
      'impossible material',
    ],
    ['with no black king', '8/8/8/8/8/8/8/K7 w - - 0 1', 'each side must have one king'],
    ['with two white kings', '7k/8/8/8/8/8/8/K1K5 w - - 0 1', 'each side must have one king'],
    ['with a pawn on the last rank', 'P6k/8/8/8/8/8/8/K7 w - - 0 1', 'pawn on a back rank'],
    [
      'whose king can be captured',
      '4k3/8/8/8/8/8/8/K3R3 w - - 0 1',
      'the side not to move is in check',
    ],
    ['with nine ranks', '7k/8/8/8/8/8/8/8/K7 w - - 0 1', 'the board must have 8 ranks'],
    ['with nine files', '8k/8/8/8/8/8/8/K7 w - - 0 1', 'a rank must have 8 squares'],
    ['with a figurine for a piece', '7♚/8/8/8/8/8/8/K7 w - - 0 1', 'unknown piece letter'],
    [
      'with a castling right and no rook',
      '4k3/8/8/8/8/8/8/4K3 w K - 0 1',
      'castling right without its king and rook',
    ],
    [
      'with Chess960 castling in standard chess',
      '4k3/8/8/8/8/8/8/qRK5 w Q - 0 1',
      'castling right needs UCI_Chess960',
    ],
    [
      'where en passant would ignore a knight check',
      '7k/8/8/3pP3/8/5n2/8/4K3 w - d6 0 1',
      'the en passant square contradicts the check',
    ],
    [
      'whose halfmove clock would overflow',
      '7k/8/8/8/8/8/8/KR6 w - - 2147483647 1',
      'integer out of range',
    ],
    ['followed by an illegal move', '7k/8/8/8/8/8/8/KR6 w - - 0 1 moves b1c2', 'illegal move'],
    ['followed by a second line', '7k/8/8/8/8/8/8/KR6 w - - 0 1\ngo infinite', 'expected moves'],
  ])('%s', async (_description, fen, expectedReason) => {
    const lines = await session.exchangeLines([`position fen ${fen}`, 'go depth 3'], 'bestmove');
    expect(lines).toEqual([
      `info string error: ${expectedReason}`,
      'info string error: no valid position',
      'bestmove (none)',
    ]);
  });
});

test.each([
  ['quit', 'unknown command'],
  ['export_net network.nnue', 'unknown command'],
  ['setoption name EvalFile value network.nnue', 'unknown option'],
  ['setoption name Debug Log File value engine.log', 'expected value'],
  ['setoption name Hash value 33554432', 'integer out of range'],
  ['setoption name Hash value many', 'expected an integer'],
  ['setoption name Threads value 0', 'integer out of range'],
  ['setoption name MultiPV value 1\nuci', 'unexpected text after the command'],
])('refuses the command %j', async (command, expectedReason) => {
  const lines = await session.exchangeLines([command, 'isready'], 'readyok');
  expect(lines).toEqual([`info string error: ${expectedReason}`, 'readyok']);
});

test('answers a refused go with a bestmove, so that no client waits for one', async () => {
  const lines = await session.exchangeLines(['position startpos', 'go perft 99'], 'bestmove');
  expect(lines).toEqual(['info string error: unknown search limit', 'bestmove (none)']);
});

test('ends an infinite search when an option changes', async () => {
  const commands = ['position startpos', 'go infinite', 'setoption name Hash value 8', 'isready'];
  const lines = await session.exchangeLines(commands, 'readyok');
  expect(lines.at(-2)).toMatch(/^bestmove [a-h][12]/);
});

test('searches the position with the most legal moves', async () => {
  const fen = 'R6R/3Q4/1Q4Q1/4Q3/2Q4Q/Q4Q2/pp1Q4/kBNN1KB1 w - - 0 1';
  const lines = await session.exchangeLines([`position fen ${fen}`, 'go depth 5'], 'bestmove');
  expect(lines.at(-2)).toContain('score mate 1');
});

function formatPlacement(squares, pieces) {
  const board = Array(64).fill('1');
  pieces.forEach((piece, index) => {
    board[squares[index]] = piece;
  });
  return board.join('').match(/.{8}/g).join('/');
}

const fenArbitrary = fc
  .record({
    squares: fc.shuffledSubarray([...Array(64).keys()], { minLength: 32 }),
    pieces: fc.array(fc.constantFrom(...'QRBNPPqrbnpp'), { maxLength: 30, size: 'max' }),
    turn: fc.constantFrom('w', 'b'),
    castling: fc.constantFrom('-', '-', '-', 'K', 'q', 'Cf'),
    enPassant: fc.constantFrom('-', 'd6', 'e3'),
  })
  .map(({ squares, pieces, turn, castling, enPassant }) =>
    [formatPlacement(squares, ['K', 'k', ...pieces]), turn, castling, enPassant].join(' '),
  );

test('searches or refuses any arrangement of pieces', async () => {
  let searchCount = 0;
  for (const fen of fc.sample(fenArbitrary, { seed: SEED, numRuns: 3000 })) {
    const lines = await session.exchangeLines([`position fen ${fen}`, 'go nodes 2000'], 'bestmove');
    if (lines[0].startsWith('info depth')) searchCount += 1;
  }
  expect(searchCount).toBeGreaterThan(200);
});

test('never answers arbitrary text with more than one error line', async () => {
  const commandArbitrary = fc.tuple(
    fc.constantFrom(
      '?',
      'position ',
      'position fen ',
      'position startpos moves ?',
      'setoption name ',
    ),
    fc.string({ unit: 'binary', size: 'medium' }),
  );
  const property = fc.asyncProperty(commandArbitrary, async (parts) => {
    const lines = await session.exchangeLines([parts.join(''), 'isready'], 'readyok');
    expect(lines).toEqual([expect.stringMatching(/^info string error: [\w ]+$/), 'readyok']);
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
