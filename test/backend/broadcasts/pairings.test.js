import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
let broadcast, round;

const readNames = async () =>
  (await broadcast.readStandings()).players.map((row) => row.player.name).sort();

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
});

async function pushTwoRounds(firstTags, secondTags) {
  await round.pushGames({ Black: 'X', Result: '1-0', ...firstTags });
  await (await broadcast.addRound()).pushGames({ Black: 'Y', Result: '1-0', ...secondTags });
}

test.each([
  ['Caruana, Fabiano', 'Fabiano CARUANA'],
  ['Caruana, Fabiano', 'Caruana,F'],
  ['Caruana, Fabiano', 'Caruanna, Fabaino'],
  ['Blübaum, Matthias', 'Bluebaum, Matthias'],
  ['Jussupow, Artur', 'Юсупов, Артур'],
])('"%s" and "%s" are one player', async (firstName, secondName) => {
  await pushTwoRounds({ White: firstName }, { White: secondName });
  expect(await readNames()).toEqual([firstName, 'X', 'Y']);
});

test('a FIDE id identifies a player under any name', async () => {
  await pushTwoRounds(
    { White: 'Gukesh D', WhiteFideId: '466' },
    { White: 'Dommaraju', WhiteFideId: '466' },
  );
  expect(await readNames()).toEqual(['Gukesh D', 'X', 'Y']);
});

test.each([
  ['names with two numbers', { White: 'Engine 1' }, { White: 'Engine 10' }],
  ['siblings', { White: 'Muzychuk, Anna' }, { White: 'Muzychuk, Mariya' }],
  [
    'namesakes with two FIDE ids',
    { White: 'Li, Di', WhiteFideId: '1' },
    { White: 'Li, Di', WhiteFideId: '2' },
  ],
  [
    'similar names with two ratings',
    { White: 'Ivanov, A', WhiteElo: '2100' },
    { White: 'Ivanov, Alex', WhiteElo: '2400' },
  ],
])('%s stay two players', async (title, firstTags, secondTags) => {
  await pushTwoRounds(firstTags, secondTags);
  expect(await readNames()).toHaveLength(4);
});

test('similar names on two boards of one round stay two players', async () => {
  await round.pushGames({ White: 'Ivanov, A', Black: 'X' }, { White: 'Ivanov, Alex', Black: 'Y' });
  expect(await readNames()).toEqual(['Ivanov, A', 'Ivanov, Alex', 'X', 'Y']);
});

test.each([
  ['both names are respelt', { White: 'Anna Adler', Black: 'Brandt, B.' }],
  ['the colours are corrected', { White: 'Brandt, Boris', Black: 'Adler, Anna' }],
  ['one player is replaced', { White: 'Adler, Anna', Black: 'Costa, Carla' }],
  [
    'both players of a numbered board are replaced',
    { White: 'Dahl, David', Black: 'Costa, Carla' },
  ],
])('a game keeps its board when %s during play', async (title, names) => {
  await round.pushGames({ Round: '1.1', moves: '1. e4' });
  const [{ gameId }] = await round.readBoards();

  await round.pushGames({ Round: '1.1', moves: '1. e4 e5', ...names });

  expect(await round.readBoards()).toMatchObject([
    { gameId, ply: 2, white: { name: names.White }, black: { name: names.Black } },
  ]);
  expect(await readNames()).toHaveLength(2);
});

test('the next game of a match gets a board of its own', async () => {
  await round.pushGames({ Round: '1.1', moves: '1. e4 e5', Result: '1-0' });
  await round.pushGames({ Round: '1.3', moves: '1. d4' });
  expect(await round.readBoards()).toMatchObject([{ result: '1-0' }, { result: '*' }]);
});

test('boards that are pushed one at a time accumulate in board order', async () => {
  await round.pushGames({ Round: '1.10', moves: '1. e4' });
  await round.pushGames({ Round: '1.2', White: 'X', Black: 'Y', moves: '1. e4' });
  expect((await round.readBoards()).map((board) => board.white.name)).toEqual(['X', 'Adler, Anna']);
});

test('rounds that are pushed at the same time share their players', async () => {
  const rounds = [round, await broadcast.addRound(), await broadcast.addRound()];
  await Promise.all(rounds.map((eachRound) => eachRound.pushGames({ Result: '1-0' })));
  expect(await readNames()).toEqual(['Adler, Anna', 'Brandt, Boris']);
});

test("a reserve joins their team under the team's first spelling", async () => {
  await pushTwoRounds({ White: 'A', WhiteTeam: 'Türkiye' }, { White: 'B', WhiteTeam: 'TURKIYE' });
  const { players } = await broadcast.readStandings();
  expect(players.flatMap(({ player }) => player.team ?? [])).toEqual(['Türkiye', 'Türkiye']);
});
