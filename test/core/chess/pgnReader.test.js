import { countMoves, getMainLine, getNode } from '@rookscout/core/chess/game.js';
import { readPgnGame, readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { parseResult } from '@rookscout/core/chess/result.js';
import fc from 'fast-check';
import { formatMovetext, parseGame } from '../../support/movetext.js';

const readMovetexts = (text) =>
  Array.from(readPgnGames(text), ({ game }) => game && formatMovetext(game));

describe('annotations', () => {
  test('keeps sidelines, symbols and comments', () => {
    const text = '1. d4 $1 d5 (1... Nf6 2. c4 (2. Bg5 $5 {sharp}) e6) 2. c4 *';
    expect(readMovetexts(text)).toEqual([text.replace('e6', '2... e6')]);
  });

  test('joins the text and the clock of two comments', () => {
    const game = parseGame('1. c4 {flank} {[%clk 1:29:50]} e5 *');
    expect(getNode(game, 1)).toMatchObject({ comment: 'flank', clockSeconds: 5390 });
  });

  test('reads arrows, marked squares and unknown commands', () => {
    expect(
      getNode(parseGame('1. e4 {[%cal Gd2d4,\nRf7f5][%csl Yd5] [%eval 0.3]}'), 1),
    ).toMatchObject({
      arrows: [
        { from: 'd2', to: 'd4', color: 'green' },
        { from: 'f7', to: 'f5', color: 'red' },
      ],
      squares: [{ square: 'd5', color: 'yellow' }],
      commands: { eval: '0.3' },
    });
  });

  test.each([
    [
      'null moves',
      '1. e4 e5 2. Bc4 Z0 3. Qh5 -- 4. Qxf7# 1-0',
      '1. e4 e5 2. Bc4 -- 3. Qh5 -- 4. Qxf7# 1-0',
    ],
    ['attached symbols', '1. e4!? f5?? 2. Qh5++- g6± *', '1. e4 $5 f5 $4 2. Qh5+ $18 g6 $16 *'],
    ['line comments', '1. e4 ; best\n% ignored\ne5 *', '1. e4 {best} 1... e5 *'],
    ['two comments before moves without tags', '{One} {Two} 1. e4 *', '{One Two} 1. e4 *'],
    ['a comment before a variation', '1. e4 ({Or} 1. d4) *', '1. e4 ({Or} 1. d4) *'],
    ['a result inside a variation', '1. e4 (1. d4 1-0) e5 0-1', '1. e4 (1. d4) 1... e5 0-1'],
    ['a move repeated as its own variation', '1. e4 (1. e4 e5) *', '1. e4 (1. e4 e5) *'],
    ['en passant marks', '1. e4 a6 2. e5 d5 3. exd6 e.p. *', '1. e4 a6 2. e5 d5 3. exd6 *'],
    ['a comment after the result', '1. e4 1-0 {Black resigns}', '1. e4 {Black resigns} 1-0'],
    ['a draw offer', '1. e4 (=) e5 *', '1. e4 e5 *'],
  ])('reads %s', (_, text, expected) => {
    expect([readPgnGame(text).problem, ...readMovetexts(text)]).toEqual([null, expected]);
  });
});

describe('text as people have it', () => {
  const CLEAN = '1. e4 e5 2. Nf3 Nc6 3. Bb5 Qe7 4. Bxc6 bxc6 5. O-O Rb8 6. Kh1 1/2-1/2';

  test.each([
    ['no spaces after numbers', CLEAN.replaceAll('. ', '.')],
    ['no numbers', CLEAN.replace(/\d\. /g, '')],
    ['list numbers', CLEAN.replaceAll('.', ')')],
    ['numbers without dots', CLEAN.replaceAll('.', '')],
    ['typographic dashes', CLEAN.replace('O-O', '0–0').replace('1/2-1/2', '½–½')],
    ['no-break and zero-width spaces', `\ufeff${CLEAN.replaceAll(' ', '\u00a0\u200b')}`],
    ['carriage returns', CLEAN.replaceAll(' ', '\r')],
    ['a title', `Game 3: Anna (1850) – Ben, 1-0?\n2024.05.01\nSpanish, 1.e4 e5\n\n${CLEAN}`],
    ['an introduction on the same line', `Look at this: ${CLEAN}`],
    ['a code fence', `\`\`\`pgn\n${CLEAN}\n\`\`\``],
    ['figurines', '1. e4 e5 2. ♘f3 ♞c6 3. ♗b5 ♛e7 4. ♗×c6 bxc6 5. O-O ♜b8 6. ♔h1 ½-½'],
    [
      'long algebraic',
      'e2-e4 e7-e5 Ng1-f3 Nb8-c6 Bf1-b5 Qd8-e7 Bb5xc6 b7xc6 O-O Ra8-b8 Kg1-h1 1/2',
    ],
    ['coordinates', 'e2e4 e7e5 g1f3 b8c6 f1b5 d8e7 b5c6 b7c6 e1g1 a8b8 g1h1 1/2-1/2'],
    ['mail quoting', `Anna wrote:\n${CLEAN.replace(/\d\. /g, '\n> > $&')}\n\nNice game!`],
    ['pawn captures without a rank', CLEAN.replace('bxc6', 'bc')],
    ['lower case', CLEAN.toLowerCase()],
    ['German', '1. e4 e5 2. Sf3 Sc6 3. Lb5 De7 4. Lxc6 bxc6 5. 0-0 Tb8 6. Kh1 ½:½'],
    ['French', '1. e4 e5 2. Cf3 Cc6 3. Fb5 De7 4. Fxc6 bxc6 5. O-O Tb8 6. Rh1 1/2-1/2'],
    ['Hungarian', '1. e4 e5 2. Hf3 Hc6 3. Fb5 Ve7 4. Fxc6 bxc6 5. O-O Bb8 6. Kh1 1/2-1/2'],
    ['Spanish', '1. e4 e5 2. Cf3 Cc6 3. Ab5 De7 4. Axc6 bxc6 5. O-O Tb8 6. Rh1 1/2-1/2'],
    ['Dutch', '1. e4 e5 2. Pf3 Pc6 3. Lb5 De7 4. Lxc6 bxc6 5. O-O Tb8 6. Kh1 1/2-1/2'],
    ['Russian', '1. е4 е5 2. Кf3 Кс6 3. Сb5 Фе7 4. С:с6 b:с6 5. 0—0 Лb8 6. Крh1 1/2-1/2'],
  ])('with %s reads like clean text', (_, text) => {
    expect(readMovetexts(text)).toEqual([CLEAN]);
  });

  test.each([
    ['1. e4 e5 2. Nf3 Black resigns', '1. e4 e5 2. Nf3 {Black resigns} 1-0'],
    ['1. e4\n\nBlack resigns', '1. e4 {Black resigns} 1-0'],
    ['1. e4 d5 and White wins a pawn', '1. e4 d5 {and White wins a pawn} *'],
    ['1. e4\n-- \nSent from my phone', '1. e4 {Sent from my phone} *'],
    ['1. e4 e5 2. Resigns', '1. e4 e5 {Resigns} 0-1'],
    ['1. e4 e5, and White won.', '1. e4 e5 {and White won.} 1-0'],
    ['1. e4 e5\nDraw agreed', '1. e4 e5 {Draw agreed} 1/2-1/2'],
    ['1. e4 e5 2. Sf3 Schwarz gibt auf', '1. e4 e5 2. Nf3 {Schwarz gibt auf} 1-0'],
    ['1. e4 e5 Белые сдались', '1. e4 e5 {Белые сдались} 0-1'],
    ['1. e4 e5 phone rang 0-1', '1. e4 e5 {phone rang} 0-1'],
    ['1. e4 e5 (time) 0-1', '1. e4 e5 {time} 0-1'],
    ['1. e4 (1. d4 and White wins) e5', '1. e4 (1. d4 {and White wins}) 1... e5 *'],
    ['[Result "0-1"] 1. e4 Black resigns', '1. e4 {Black resigns} 0-1'],
    ['1. d4 d5 2. c4 dc 3. d5 e5 4. dxe', '1. d4 d5 2. c4 dxc4 3. d5 e5 4. dxe6 *'],
    ['[FEN "1r6/P7/8/8/8/8/8/k1K5 w - - 0 1"] ab=N', '1. axb8=N *'],
    ['1. e4 d5 2. Bb5ch c6 3. Bxc6 ch.', '1. e4 d5 2. Bb5+ c6 3. Bxc6+ *'],
    ['1. f3 e5 2. g4 Qh4 mate 0-1', '1. f3 e5 2. g4 Qh4# 0-1'],
    ['> [White "A"]\n>\n> 1. e4 {best\n> by test} *', '1. e4 {best by test} *'],
    ['1. e4 {She wrote:\n> 1. d4 is better} *', '1. e4 {She wrote: > 1. d4 is better} *'],
  ])('reads %j without a fault', (text, expected) => {
    expect([readPgnGame(text).problem, ...readMovetexts(text)]).toEqual([null, expected]);
  });

  test.each(['a8=N', 'a8N', 'a8(N)', 'a8/N', 'a7a8n', 'a8=S'])('reads the promotion %s', (move) => {
    expect(getMainLine(parseGame(`[FEN "8/P7/8/8/8/8/8/k1K5 w - - 0 1"] ${move}`))).toMatchObject([
      { san: 'a8=N' },
    ]);
  });

  test.each([
    ['[White "Anna "The Rook" Lee"]\n', 'Anna "The Rook" Lee'],
    ['[White “Anna”]\n', 'Anna'],
    ['[white  "A \\"B\\" \\\\"]', 'A "B" \\'],
  ])('reads the tag %j', (tag, name) => {
    expect(parseGame(`${tag} 1. e4 *`).headers.White).toBe(name);
  });

  test.each([
    ['results', '1. e4 e5 * 1. d4 *'],
    ['move numbers alone', '1. e4 e5\n\n1. d4'],
    ['tags alone', '[Round "1"] 1. e4 e5 [Round "2"] 1. d4'],
    ['titles', 'Game 1\n1. e4 e5\n\nGame 2\n1. d4'],
    ['a comment between them', '1. e4 e5 *\n\n{Next round}\n\n[Round "2"]\n1. d4 *'],
  ])('tells games apart by %s', (_, text) => {
    expect(readMovetexts(text)).toEqual(['1. e4 e5 *', '1. d4 *']);
  });
});

describe('faults', () => {
  test('an illegal move ends the game, and the rest is kept in a comment', () => {
    const { game, problem } = readPgnGame('1. d4 d5 2. Ke3 Nf6 1-0');
    expect(formatMovetext(game)).toBe('1. d4 d5 {Illegal move: 2. Ke3 Nf6} 1-0');
    expect(problem).toEqual({ code: 'illegal_move', text: '2. Ke3' });
  });

  test('a bad sideline ends only itself', () => {
    expect(readMovetexts('1. e4 (1. d4 d4 (1... d5) 2. c4) e5 *')).toEqual([
      '1. e4 (1. d4 {Illegal move: d4 (1... d5) 2. c4}) 1... e5 *',
    ]);
  });

  test('an unclosed comment does not swallow the next game', () => {
    expect(readMovetexts('1. e4 {open\n\n[Event "B"]\n1. d4 {closed} *')).toEqual([
      '1. e4 {open} *',
      '1. d4 {closed} *',
    ]);
  });

  test.each([
    ['1. d4 d5 2. Nf3 e6 3. Nd2', 'ambiguous_move', 4],
    ['1. e4 e5 2. Zf3', 'foreign_piece_letters', 2],
    // Turkish, whose knight is the Spanish bishop.
    ['1. e4 e5 2. Ae2 Ac6 3. g3 Fc5', 'foreign_piece_letters', 2],
    ['1. e4 e5 2. Sf3 Sc6 3. Lb6 a6', 'illegal_move', 4],
    ['1. e4 e5 2. Nf9', 'unreadable_move', 2],
    ['1. e4 e5 2. Nf3 Nf6 3. Nxe', 'unreadable_move', 4],
    ['1. e4 e5 draw offered 2. Nf3', 'unreadable_move', 2],
    ['[FEN "k7/8/2p5/3P4/2p5/3P4/8/K7 w - - 0 1"] dc', 'ambiguous_move', 0],
    ['1. e4 (1. d4 d5', 'unbalanced_variation', 3],
    ['1. e4 ) e5', 'unbalanced_variation', 1],
    ['1. e4 {open e5', 'unterminated_comment', 1],
  ])('flags "%s" as %s', (text, code, moveCount) => {
    const { game, problem } = readPgnGame(text);
    expect([problem.code, countMoves(game)]).toEqual([code, moveCount]);
  });

  test.each([
    ['no_game', 'Dear Anna, see you at the club.'],
    ['unreadable_game', '[Event "A"] lorem ipsum *'],
    ['unsupported_variant', '[Variant "Atomic"] 1. e4 *'],
    ['invalid_fen', '[FEN "4k3/8/8/8/8/8/8/K3R3 w - - 0 1"] *'],
    ['nesting_too_deep', `1. e4 ${'(1. d4 '.repeat(251)}`],
    ['game_too_large', `1. e4 {${'x'.repeat(2_000_000)}} *`],
  ])('skips a game for %s', (code, text) => {
    expect(readPgnGame(text)).toMatchObject({ game: null, problem: { code } });
  });

  test('whatever is read from a soup of tokens is stable under export and import', () => {
    const tokens =
      '1. 2... e4 e5 d4 d5 Nf3 Nf6 exd5 ed Sc3 O-O > ch Black resigns -- ( ) ( ) { } {a} ; % [ ] " [%clk [Site $1 ! +- 1-0 * \n \n\n é \\'.split(
        ' ',
      );
    const property = fc.property(
      fc.array(fc.constantFrom(...tokens), { maxLength: 40, size: 'max' }),
      (words) => {
        for (const { game } of readPgnGames(words.join(' '))) {
          if (game) expect(writePgn(parseGame(writePgn(game)))).toBe(writePgn(game));
        }
      },
    );
    fc.assert(property, { seed: 3, numRuns: 2000 });
  });
});

describe('results', () => {
  test.each([
    ['+:-', { result: '1-0', isForfeit: true, points: [1, 0] }],
    ['0-0', { result: '*', isForfeit: true, points: [0, 0] }],
    ['1-O', { result: '1-0', isForfeit: false, points: [1, 0] }],
    ['adjourned', { result: '*', isForfeit: false, points: null }],
  ])('reads %s', (text, expected) => {
    expect(parseResult(text)).toEqual(expected);
  });

  test.each(['+:-', '0-0'])(
    'a forfeit written %s keeps its header and is not flagged',
    (result) => {
      expect(readPgnGame(`[Result "${result}"]\n\n${result}\n`)).toMatchObject({
        game: { headers: { Result: result } },
        problem: null,
      });
    },
  );
});
