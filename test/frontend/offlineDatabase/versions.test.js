import { START_FEN } from '@rookscout/core/chess/fen.js';
import { replaceSource } from '../../../backend/src/lib/masters/sources.js';
import { buildPack } from '../../../backend/src/lib/offlinePack/buildPack.js';
import { buildPgn } from '../../support/masterGames.js';
import { useTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createDevice } from './testDevice.js';

const BASE_PGN = [2100, 2200, 2300, 2400, 2500, 2600, 2700, 2800]
  .map((rating) =>
    buildPgn('1. e4', {
      White: `Player ${rating}`,
      WhiteElo: rating,
      BlackElo: rating,
      ECO: 'B00',
    }),
  )
  .join('');

const server = useTestServer();
let device;

const publish = (options) => buildPack(server.services, { threadCount: 1, ...options });
const setWeek = (pgn) => replaceSource(server.services.pool, { source: 'week', pgn });
const getReader = () => device.offlineDatabase.getPackReader();
const listPackMoves = async () =>
  (await getReader().explore({ fen: START_FEN })).moves.map(({ san }) => san);

beforeAll(() => replaceSource(server.services.pool, { source: 'base', pgn: BASE_PGN }));
beforeEach(async () => {
  await setWeek('');
  await publish({ isRebuild: true });
  device = await createDevice(server);
  await device.installPack();
  await setWeek(
    buildPgn('1. d4', {
      White: 'Newcomer, Nina',
      WhiteElo: 2690,
      BlackElo: 2690,
      Date: '2026.01.01',
      ECO: 'A40',
    }),
  );
});

test('an update fetches none of the earlier chunks', async () => {
  const { isNewBase, newChunks } = await publish();
  device.requestedChunkIds.length = 0;
  await device.installPack();
  expect(isNewBase).toBe(false);
  expect(device.requestedChunkIds).toEqual(newChunks.map(({ id }) => id));
  expect((await getReader().searchGames({ player: 'newcomer' })).games).toHaveLength(1);
});

test.each([false, true])(
  'the old version answers until the new one is whole (new base: %s)',
  async (isRebuild) => {
    await publish({ isRebuild });
    const movesDuringDownload = new Set();
    device.interceptChunk = async (download) => {
      movesDuringDownload.add((await listPackMoves()).join());
      return download();
    };
    await device.installPack();
    expect([...movesDuringDownload]).toEqual(['e4']);
    expect(await listPackMoves()).toEqual(['e4', 'd4']);
    await waitUntil(() => device.databases.size === 1);
  },
);

test('a correction after the base reaches the device in an update', async () => {
  await publish();
  await device.installPack();
  await setWeek(buildPgn('1. c4', { ECO: 'A10' }));
  expect((await publish()).isNewBase).toBe(false);
  await device.installPack();
  expect(await listPackMoves()).toEqual(['e4', 'c4']);
});

test('beyond its limit a pack takes the strongest and newest games, and an update adds no others', async () => {
  await publish({ isRebuild: true, maxGames: 2 });
  expect((await publish()).newChunks).toEqual([]);
  await device.installPack();
  const { games } = await getReader().searchGames({ fen: START_FEN });
  expect(games.map(({ white }) => white.name)).toEqual(['Newcomer, Nina', 'Player 2800']);
});
