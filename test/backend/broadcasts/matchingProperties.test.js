// Pushes random rounds through random edits by an arbiter, and checks every reply.
import fc from 'fast-check';
import { createTestBroadcast } from '../../support/broadcasts.js';
import { generateLine } from '../../support/feedLines.js';
import { useTestServer } from '../../support/testServer.js';

const RUN_OPTIONS = { seed: 1, numRuns: 25 };
const LINES = [0, 1, 2, 3].map((lineIndex) => generateLine(lineIndex, 60));
const server = useTestServer();

const swapFields = (game, other, fields) =>
  fields.forEach((field) => ([game[field], other[field]] = [other[field], game[field]]));

/** Each changes `game` in place. `other` is another board of the round. */
const EDITS = {
  play: (game) => (game.plyCount += game.Result === '*' ? 5 : 0),
  takeBack: (game) => (game.plyCount = Math.max(game.plyCount - 1, 0)),
  setResult: (game) => (game.Result = game.Result === '1-0' ? '0-1' : '1-0'),
  withdrawResult: (game) => (game.Result = '*'),
  swapColours: (game) => ([game.White, game.Black] = [game.Black, game.White]),
  replacePlayer: (game) => (game.Black += '0'),
  renumber: (game) => (game.Round += '0'),
  swapNames: (game, other) => swapFields(game, other, ['White', 'Black']),
  swapLabels: (game, other) => swapFields(game, other, ['Round']),
};

const boardsArbitrary = fc.array(
  fc.record({
    plyCount: fc.constantFrom(0, 2, 8, 28, 44),
    Result: fc.constantFrom('*', '1-0', '1/2-1/2'),
  }),
  // A lone board's correction can be indistinguishable from the next game of a match.
  { minLength: 2, maxLength: LINES.length },
);
const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  boardIndex: fc.nat(LINES.length - 1),
});

/** Calls `checkPush({ boards, expectedBoards, problems })` after each list of edits in `pushes`. */
async function replayRound(initialBoards, pushes, checkPush) {
  const round = await (await createTestBroadcast(server)).addRound();
  const games = initialBoards.map((board, index) => ({
    ...board,
    White: `White ${index + 1}`,
    Black: `Black ${index + 5}`,
    Round: `1.${index + 1}`,
  }));
  for (const edits of [[], ...pushes]) {
    for (const { name, boardIndex } of edits) {
      EDITS[name](games[boardIndex % games.length], games[(boardIndex + 1) % games.length]);
    }
    games.forEach((game) => (game.plyCount = Math.min(game.plyCount, LINES[0].length)));
    const feedGames = games.map(({ plyCount, ...tags }, index) => ({
      ...tags,
      moves: LINES[index].slice(0, plyCount).join(' '),
    }));
    const { problems } = (await round.pushGames(...feedGames)).body;
    const boards = (await round.readBoards()).map(({ white, black, ply, result }) =>
      [white.name, black.name, ply, result].join(),
    );
    const expectedBoards = games.map(({ White, Black, plyCount, Result }) =>
      [White, Black, plyCount, Result].join(),
    );
    checkPush({ boards, expectedBoards, problems });
  }
}

function assertRounds(maxEditsPerPush, checkPush) {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: maxEditsPerPush });
  const pushesArbitrary = fc.array(editsArbitrary, { minLength: 1, maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(boardsArbitrary, pushesArbitrary, (boards, pushes) =>
      replayRound(boards, pushes, checkPush),
    ),
    RUN_OPTIONS,
  );
}

test('after any edits, every game has its board and any further board is reported', () =>
  assertRounds(3, ({ boards, expectedBoards, problems }) => {
    expect(boards).toEqual(expect.arrayContaining(expectedBoards));
    expect(problems.length > 0).toBe(boards.length > expectedBoards.length);
  }));

test('one edit at a time adds no board and no problem', () =>
  assertRounds(1, ({ boards, expectedBoards, problems }) => {
    expect(boards.sort()).toEqual(expectedBoards.sort());
    expect(problems).toEqual([]);
  }));
