// Holds the answers of a downloaded pack equal to the server's.
import { readFileSync } from 'node:fs';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { getFenAfter, readSamplePgns } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';
import { createDevice } from './testDevice.js';

const [PLAYER] = JSON.parse(
  readFileSync(new URL('../../../dev/sample/players.json', import.meta.url)),
);

const server = useTestServer({ seed: ['players', 'games', 'pack'] });
let device;
let reader;

const readServer = async (path, query) => (await device.user.get(path, { query })).body;

beforeAll(async () => {
  device = await createDevice(server);
  await device.installPack();
  reader = device.offlineDatabase.getPackReader();
});

test.each([{}, { minRating: 2300, speeds: 'classical,rapid', sinceYear: 2020 }])(
  'the explorer, with the filter %j',
  async (filter) => {
    const nodes = getMainLine(readPgnGame(readSamplePgns()[7]).game);
    for (const { fen } of nodes.filter(({ ply }) => ply <= 12 || ply % 10 === 0)) {
      expect(await reader.explore({ fen, ...filter })).toEqual(
        await readServer('/explorer', { fen, ...filter }),
      );
    }
  },
);

test('a game', async () => {
  expect(await reader.readGame(1234)).toEqual(await readServer('/master-games/1234'));
});

test.each([
  { player: PLAYER.name, color: 'white' },
  { event: 'nordhavn', result: '0-1' },
  { opening: 'Najdorf' },
  { fen: getFenAfter('1. e4'), fromYear: 2021 },
])('the game search %j', async (query) => {
  const { games } = await readServer('/master-games', query);
  expect(games).not.toEqual([]);
  expect((await reader.searchGames(query)).games).toEqual(games);
});

test.each([
  { name: PLAYER.name },
  { name: PLAYER.name.slice(0, 2) },
  { name: PLAYER.name.slice(1) },
  { name: PLAYER.fideId },
  { federation: PLAYER.federation },
  { title: 'IM' },
  { title: 'none' },
])('the player search %j', async (query) => {
  const { players } = await readServer('/players', query);
  expect(players).not.toEqual([]);
  expect((await reader.searchPlayers(query)).players).toEqual(players);
});

test('a dossier', async () => {
  const { dossier } = await readServer(`/players/${PLAYER.fideId}/dossier`);
  expect(await reader.readLargerDossier(PLAYER.fideId)).toEqual(dossier);
});

test('timers run while a dossier is built', async () => {
  const timer = new Promise((resolve) => setTimeout(resolve, 0, 'timer'));
  const dossier = reader.readLargerDossier(PLAYER.fideId);
  expect(await Promise.race([dossier, timer])).toBe('timer');
  await dossier;
});

test('a saved dossier with as many games is not replaced', async () => {
  const { dossier } = await readServer(`/players/${PLAYER.fideId}/dossier`);
  expect(await reader.readLargerDossier(PLAYER.fideId, dossier)).toBeNull();
});
