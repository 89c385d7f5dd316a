import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** A game is 'White Black result'. In 'A1', the letter is the player's team. */
function parseGame(text) {
  const [White, Black, Result] = text.split(' ');
  return {
    White,
    Black,
    Result,
    ...(/\d/.test(White) && { WhiteTeam: White[0], BlackTeam: Black[0] }),
  };
}

async function playRounds(fields, ...rounds) {
  const broadcast = await createTestBroadcast(server, fields);
  for (const games of rounds) await (await broadcast.addRound()).pushGames(...games.map(parseGame));
  return broadcast;
}

const toRow = (row) => [row.rank, row.name ?? row.player.name, row.points, ...row.tieBreakValues];
const readPlayerRows = async (broadcast) => (await broadcast.readStandings()).players.map(toRow);
const readTeamRows = async (broadcast) => (await broadcast.readStandings()).teams.map(toRow);

test('a forfeit scores 1 and 0, and a double forfeit 0 and 0', async () => {
  const broadcast = await playRounds({ tieBreaks: [] }, ['A B +:-', 'C D 0-0']);
  expect(await readPlayerRows(broadcast)).toEqual([
    [1, 'A', 1],
    [2, 'B', 0],
    [2, 'C', 0],
    [2, 'D', 0],
  ]);
});

test('a bye scores for its player and is not ranked itself', async () => {
  const broadcast = await playRounds({ tieBreaks: [] }, ['A BYE 1-0']);
  expect(await readPlayerRows(broadcast)).toEqual([[1, 'A', 1]]);
});

test("Buchholz counts a forfeit as an opponent with the player's own score", async () => {
  const broadcast = await playRounds(
    { tieBreaks: ['buchholz'] },
    ['A B +:-', 'C D 1-0'],
    ['A C 1-0'],
  );
  expect((await readPlayerRows(broadcast))[0]).toEqual([1, 'A', 2, 3]);
});

test('the direct encounter orders players who have met', async () => {
  const broadcast = await playRounds({ tieBreaks: ['direct_encounter'] }, ['A B 0-1'], ['A C 1-0']);
  expect(await readPlayerRows(broadcast)).toEqual([
    [1, 'B', 1, 1],
    [2, 'A', 1, 2],
    [3, 'C', 0, 0],
  ]);
});

test('the direct encounter leaves players tied who have not met', async () => {
  const broadcast = await playRounds({ tieBreaks: ['direct_encounter'] }, ['A B 1-0', 'C D 1-0']);
  expect((await readPlayerRows(broadcast)).slice(0, 2)).toEqual([
    [1, 'A', 1, 0],
    [1, 'C', 1, 0],
  ]);
});

test('a corrected result changes standings that were already served', async () => {
  const broadcast = await createTestBroadcast(server, { tieBreaks: [] });
  const round = await broadcast.addRound();
  await round.pushGames(parseGame('A B 1-0'));
  await broadcast.readStandings();
  await round.pushGames(parseGame('A B 0-1'));
  expect(await readPlayerRows(broadcast)).toEqual([
    [1, 'B', 1],
    [2, 'A', 0],
  ]);
});

test('teams score two match points for a win and one for a draw', async () => {
  const broadcast = await playRounds({ format: 'round_robin' }, [
    'A1 B1 1-0',
    'B2 A2 1/2-1/2',
    'C1 D1 1-0',
    'D2 C2 1-0',
  ]);
  expect(await readTeamRows(broadcast)).toEqual([
    [1, 'A', 2, 1.5, 0],
    [2, 'C', 1, 1, 1],
    [2, 'D', 1, 1, 1],
    [4, 'B', 0, 0.5, 1],
  ]);
});

test('a match in progress gives game points but no match points', async () => {
  const broadcast = await playRounds({ format: 'round_robin' }, ['A1 B1 1-0', 'B2 A2 *']);
  expect(await readTeamRows(broadcast)).toEqual([
    [1, 'A', 0, 1, 0],
    [2, 'B', 0, 0, 0],
  ]);
});

test("an individual event that names the players' clubs has no team table", async () => {
  const broadcast = await playRounds({}, ['A1 B1 1-0', 'C1 A2 0-1']);
  expect(await readTeamRows(broadcast)).toEqual([]);
});
