import { sql } from 'drizzle-orm';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { formatGame } from '../../support/opponentGames.js';
import { loadPlayers } from '../../support/ratingLists.js';
import { useTestServer } from '../../support/testServer.js';

const PLAYERS = [
  { id: 1001, name: 'Lindqvist, Anna', rating: 2300 },
  { id: 1002, name: 'Ashby, Thomas', rating: 2500 },
  { id: 1003, name: 'Ashby, Theo', rating: 2000 },
  { id: 1004, name: 'Kavalou, Mikita', rating: 2500 },
  { id: 1005, name: 'Kovalev, Nikita', rating: 1700 },
  { id: 1006, name: 'Baird, Ewan', rating: 1700 },
];
const GAMES = [
  formatGame('1. e4', { Black: 'Nowak,A', BlackFideId: 1001 }),
  formatGame('1. d4', { Black: 'Ashby,Th1', BlackFideId: 1002 }),
  formatGame('1. c4', { Black: 'Ashby,Th2', BlackFideId: 1003 }),
  formatGame('1. f4', { Black: 'Kovalev,N1', BlackFideId: 1004 }),
  formatGame('1. g3', { Black: 'Baird,E', BlackFideId: 2001, BlackElo: 2500 }),
  formatGame('1. b3', { Black: 'Huebscher,Ju2', BlackFideId: 2002 }),
];

const server = useTestServer();
let user;

const loadSource = (source, pgn) => replaceSource(server.services.pool, { source, pgn });
const findIds = async (name) =>
  (await user.get('/players', { query: { name } })).body.players.map(({ id }) => Number(id));

beforeAll(async () => {
  await loadSource('test', GAMES.join(''));
  await loadPlayers(server.db, PLAYERS);
  user = await server.createUser();
});

test.each([
  ['Nowak', [1001]],
  ['Anna Nowak', [1001]],
  ['Nowak, Adam', []],
  ['Ashby,Th2', [1003, 1002]],
  ['Ashby, Thomas1', [1002]],
  ['Kovalev, Nikita', [1004, 1005]],
  ['Ewan Baird', [2001, 1006]],
  ['Juergen Huebscher', [2002]],
])('searching %j finds %j', async (name, expectedIds) => {
  expect(await findIds(name)).toEqual(expectedIds);
});

test('game search resolves a name to the player whose games carry it', async () => {
  const { body } = await user.get('/master-games', { query: { player: 'Ashby,Th2' } });
  expect(body.matches.player).toBe('Ashby, Theo');
});

test.each([
  [{ name: 'Nowak, Anna' }, '1001', true],
  [{ name: 'Kovalev, Nikita', rating: 2490 }, '1004', false],
  [{ name: 'Kovalev, Nikita', rating: 1710 }, '1005', true],
  [{ name: 'Kovalev, Nikita' }, '1005', false],
])('the entry %j is matched with %s (certain: %s)', async (entry, ...expected) => {
  const [match] = (await user.post('/players/match', { entries: [entry] })).body.matches;
  expect([match.candidates[0].id, match.isCertain]).toEqual(expected);
});

test('a name whose games were unloaded finds nobody', async () => {
  await loadSource('week', formatGame('1. a3', { Black: 'Mistake,A', BlackFideId: 1001 }));
  await loadSource('week', '');
  expect(await findIds('Mistake')).toEqual([]);
});

test('loading a rating list indexes the names that an earlier release left out', async () => {
  await server.db.execute(sql`UPDATE players SET game_names = DEFAULT, game_name_terms = DEFAULT`);
  await loadPlayers(server.db, PLAYERS);
  expect(await findIds('Nowak')).toEqual([1001]);
});
