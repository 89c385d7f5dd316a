import { getChess960Fen } from '@rookscout/core/chess/chess960.js';
import { countMoves, createGame, getNode, listNodes } from '@rookscout/core/chess/game.js';
import { annotateNode, promoteVariation, setHeaders } from '@rookscout/core/chess/gameEdits.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import fc from 'fast-check';
import { generateRepertoire } from '../../support/generateRepertoire.js';
import { formatMovetext, parseGame } from '../../support/movetext.js';

test('writes the seven required tags first, then the variant and its position', () => {
  const game = createGame({
    startFen: getChess960Fen(0),
    variant: 'chess960',
    headers: { Board: '2', White: 'Lee' },
  });
  expect(writePgn(game)).toBe(`[Event "?"]
[Site "?"]
[Date "????.??.??"]
[Round "?"]
[White "Lee"]
[Black "?"]
[Result "*"]
[Board "2"]
[Variant "Chess960"]
[SetUp "1"]
[FEN "bbqnnrkr/pppppppp/8/8/8/8/PPPPPPPP/BBQNNRKR w KQkq - 0 1"]

*

`);
});

test('editing a comment keeps the clock', () => {
  const game = annotateNode(parseGame('1. c4 {flank} {[%clk 1:29:50.3]} *'), 1, {
    comment: 'English',
  });
  expect(formatMovetext(game)).toBe('1. c4 {[%clk 1:29:50.3] English} *');
});

test("a promoted variation's introduction stays with its move", () => {
  const promoted = promoteVariation(parseGame('1. e4 e5 ({Better is} 1... c5) *'), 3);
  expect(formatMovetext(promoted)).toBe('1. e4 {} {Better is} 1... c5 (1... e5) *');
});

test('comments before and after any move come back on that move', () => {
  const game = parseGame('1. e4 (1. d4 d5 (1... f5) 2. c4) 1... e5 2. Nf3 (2. f4) (2. d4) Nc6 *');
  const listComments = (someGame) =>
    listNodes(someGame).map(({ comment, commentBefore }) => [comment, commentBefore]);
  const annotations = fc.record({
    nodeId: fc.integer({ min: 1, max: countMoves(game) }),
    field: fc.constantFrom('comment', 'commentBefore'),
  });
  const property = fc.property(fc.array(annotations), (choices) => {
    const annotated = choices.reduce(
      (result, { nodeId, field }) => annotateNode(result, nodeId, { [field]: field + nodeId }),
      game,
    );
    expect(listComments(parseGame(writePgn(annotated)))).toEqual(listComments(annotated));
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});

test('a large tree survives a round trip', () => {
  const pgn = writePgn(generateRepertoire(1500));
  expect([countMoves(parseGame(pgn)), writePgn(parseGame(pgn))]).toEqual([1500, pgn]);
});

test("users' text in comments comes back as the same text", () => {
  const words = fc.constantFrom(
    '}',
    '{',
    '[%clk 0:01:00]',
    '[Event "x"]',
    '%',
    ';',
    '1-0',
    '\\',
    'Ход',
    '😀',
    'x'.repeat(70),
  );
  const texts = fc
    .array(fc.tuple(words, fc.constantFrom('', ' ', '\n', '\n\n')))
    .map((pairs) => pairs.flat().join('').trim());
  const property = fc.property(texts, (comment) => {
    const game = parseGame(writePgn(annotateNode(parseGame('1. e4 e5 *'), 1, { comment })));
    expect(getNode(game, 1)).toMatchObject({ comment, clockSeconds: null, children: [2] });
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('no header or comment can change the moves or add a game', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'"\\[]{}\n\r\0\u2028\u0085 1.d4') }),
  );
  const property = fc.property(anyText, anyText, (name, text) => {
    const game = setHeaders(parseGame('1. e4 e5 *'), { [name]: text, White: text });
    const pgn = writePgn(annotateNode(game, 0, { comment: text }));
    expect(
      Array.from(readPgnGames(pgn), (entry) => [countMoves(entry.game), entry.problem]),
    ).toEqual([[2, null]]);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
