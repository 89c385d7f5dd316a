import { createTestBroadcast } from '../../support/broadcasts.js';
import { generateLine } from '../../support/feedLines.js';
import { useTestServer } from '../../support/testServer.js';

const SWAPPED = { White: 'Brandt, Boris', Black: 'Adler, Anna' };
const OTHER_PLAYERS = { White: 'Costa, Carla', Black: 'Dahl, David' };
const NO_LABEL = { Round: '?' };
const DRAW = '1/2-1/2';
const [LINE, OTHER_LINE] = [generateLine(0, 60), generateLine(1, 60)];
const server = useTestServer();
let broadcast, round;

function createGame(plyCount, Result, { line = LINE, ...tags } = {}) {
  return { Round: '1.1', moves: line.slice(0, plyCount).join(' '), Result, ...tags };
}

const readScores = async (target) =>
  (await target.readBoards()).map(({ ply, result }) => `${ply} ${result}`);

async function pushForReasons(target, ...games) {
  const { body } = await target.pushGames(...games);
  return body.problems.map((problem) => problem.reason);
}

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
});

describe('a correction', () => {
  const repeatedLine = ['Nf3', 'Nf6', 'Ng1', 'Ng8', ...LINE];

  test.each([
    ['the label of a forfeit', [0, '+:-'], [0, '+:-', { Round: '1.2' }]],
    ['the label and moves of a result', [0, '1-0'], [60, '1-0', { Board: '1' }]],
    ['the label and last ply', [60, '1-0'], [59, '1-0', { Round: '1' }]],
    ['the colours of a forfeit', [0, '+:-'], [0, '-:+', SWAPPED]],
    ['the colours and result', [20, '1-0'], [20, '*', SWAPPED]],
    ['the colours by a restart', [4, '*'], [0, '*', SWAPPED]],
    ['a missed repetition', [60, '1-0'], [64, '1-0', { line: repeatedLine }]],
    ['moves after the result', [40, DRAW], [24, DRAW]],
    ['a win to a forfeit', [1, '1-0'], [0, '+:-']],
    ['test moves with a result', [2, DRAW], [0, '*']],
  ])('of %s keeps one board', async (title, wrongFields, correctedFields) => {
    await round.pushGames(createGame(...wrongFields));
    expect(await pushForReasons(round, createGame(...correctedFields))).toEqual([]);
    expect(await readScores(round)).toEqual([`${correctedFields[0]} ${correctedFields[1]}`]);
  });

  test.each(['1-0', '*'])(
    'that blanks the movetext of a %s game keeps its moves',
    async (result) => {
      await round.pushGames(createGame(60, result));
      expect(await pushForReasons(round, createGame(0, result))).toEqual([]);
      expect(await readScores(round)).toEqual([`60 ${result}`]);
    },
  );

  test("that exchanges two boards' names leaves the moves on their boards", async () => {
    const secondBoard = { Round: '1.2', line: OTHER_LINE };
    await round.pushGames(
      createGame(30, '1-0'),
      createGame(12, '*', { ...secondBoard, ...OTHER_PLAYERS }),
    );
    await round.pushGames(createGame(30, '1-0', OTHER_PLAYERS), createGame(13, '*', secondBoard));
    expect(await round.readBoards()).toMatchObject([
      { ply: 30, white: { name: 'Costa, Carla' } },
      { ply: 13, white: { name: 'Adler, Anna' } },
    ]);
  });
});

describe('in a match', () => {
  test('a game without a result outlasts the next file, and is reported', async () => {
    await round.pushGames(createGame(60, '*'));
    const nextGame = createGame(30, '1-0', { Round: '1.3', line: OTHER_LINE });
    expect(await pushForReasons(round, nextGame)).toEqual(['leftover_board']);
    expect(await readScores(round)).toEqual(['60 *', '30 1-0']);
  });

  test('a short draw may recur with reversed colours', async () => {
    await round.pushGames(createGame(28, DRAW));
    const nextGame = createGame(28, DRAW, { Round: '1.2', ...SWAPPED });
    expect(await pushForReasons(round, nextGame)).toEqual([]);
    expect(await readScores(round)).toEqual([`28 ${DRAW}`, `28 ${DRAW}`]);
  });

  test.each([
    ['its own file', { Round: '1.3' }, []],
    ['one file without labels', NO_LABEL, [createGame(28, DRAW, NO_LABEL)]],
  ])('a short draw that recurs in %s ends on its own board', async (title, tags, earlierGames) => {
    await round.pushGames(earlierGames[0] ?? createGame(28, DRAW));
    await round.pushGames(...earlierGames, createGame(27, '*', tags));
    await round.pushGames(...earlierGames, createGame(28, DRAW, tags));
    expect(await readScores(round)).toEqual([`28 ${DRAW}`, `28 ${DRAW}`]);
  });
});

describe('a certain copy is left out when it is', () => {
  test('in the same file', async () => {
    const games = [createGame(60, '1-0'), createGame(60, '1-0', { Annotator: 'X' })];
    expect(await pushForReasons(round, ...games)).toEqual(['repeated_game']);
    expect(await readScores(round)).toEqual(['60 1-0']);
  });

  test("in another round's file with a new Date", async () => {
    await round.pushGames(createGame(60, '1-0', { Date: '2030.01.01' }));
    const nextRound = await broadcast.addRound();
    const copy = createGame(60, '1-0', { Date: '2030.01.02' });
    expect(await pushForReasons(nextRound, copy)).toEqual(['repeated_game']);
    expect(await readScores(nextRound)).toEqual([]);
  });

  test("a forfeit in another round's file without labels", async () => {
    const forfeit = createGame(0, '+:-', { ...NO_LABEL, ...OTHER_PLAYERS });
    const games = [createGame(60, '1-0', NO_LABEL), forfeit];
    await round.pushGames(...games);
    const nextRound = await broadcast.addRound();
    await nextRound.pushGames(...games);
    expect(await readScores(nextRound)).toEqual([]);
  });
});

describe('the next round accepts', () => {
  const divergentLine = ['e4', 'e5', 'Nf3', 'Nc6', 'Bb5', 'a6', 'Ba4', 'Nf6'];
  const firstLine = [...divergentLine.slice(0, 7), 'd6'];

  test.each([
    ['first moves that a stray feed gave to another round', [2, '*'], [2, '*']],
    ['a game that extends a one-move game', [1, '1-0', NO_LABEL], [30, '1-0', NO_LABEL]],
    [
      'a game that diverges from a short draw',
      [8, DRAW, { ...NO_LABEL, line: firstLine }],
      [8, '1-0', { ...NO_LABEL, line: divergentLine }],
    ],
  ])('%s', async (title, firstFields, nextFields) => {
    await round.pushGames(createGame(...firstFields));
    const nextRound = await broadcast.addRound();
    expect(await pushForReasons(nextRound, createGame(...nextFields))).toEqual([]);
    expect(await readScores(nextRound)).toEqual([`${nextFields[0]} ${nextFields[1]}`]);
  });

  test('the end of a game that two rounds follow, and every reply reports both', async () => {
    const nextRound = await broadcast.addRound();
    for (const target of [round, nextRound]) await target.pushGames(createGame(2, '*'));
    for (const target of [round, nextRound]) await target.pushGames(createGame(60, '1-0'));
    expect(await pushForReasons(nextRound, createGame(60, '1-0'))).toEqual(['duplicate_board']);
    expect(await readScores(nextRound)).toEqual(['60 1-0']);
  });
});
