import { createEmptyDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { toPlayer } from '@rookscout/core/players/player.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { createDossiers } from '../../../frontend/src/services/preparation/dossiers.js';
import {
  createOpponents,
  toOpponentGameId,
} from '../../../frontend/src/services/preparation/opponents.js';
import { createPreparationStores } from '../../../frontend/src/services/preparation/preparationStore.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';

/** A signed-in device whose server answers `allowedCount` dossier requests. */
async function createDevice({ allowedCount = Infinity, packReader = null } = {}) {
  const sessionStore = createSessionStore({ storage: createMemoryStorage() });
  const preparationStores = createPreparationStores({
    openDatabase: () => openTestDatabase(),
    sessionStore,
  });
  let requestCount = 0;
  const playerSource = {
    async readDossier(id) {
      if (++requestCount > allowedCount) throw new ApiError('offline', 'refused');
      return { dossier: createEmptyDossier(toPlayer({ id, name: `Player ${id}` })) };
    },
  };
  const signIn = (id) => sessionStore.saveSession({ refreshToken: id, user: { id } });
  await signIn('alice');
  return {
    ...createDossiers({
      offlineDatabase: { getPackReader: () => packReader },
      playerSource,
      preparationStores,
    }),
    ...preparationStores,
    sessionStore,
    signIn,
    getRequestCount: () => requestCount,
    listSavedIds: async () =>
      (await preparationStores.getStore().listDossiers()).map(({ player }) => player.id),
  };
}

const listIds = (count) => Array.from({ length: count }, (_, index) => String(index + 1));

test('a saved dossier opens without a request', async () => {
  const device = await createDevice({ allowedCount: 1 });
  await device.readDossier('1');
  expect((await device.readDossier('1')).dossier.player.name).toBe('Player 1');
});

test('a club opponent opens without a request', async () => {
  const device = await createDevice({ allowedCount: 0 });
  expect((await device.readDossier('club:Ned')).dossier.player.name).toBe('Ned');
});

test("a pack's club opponent is saved without the server", async () => {
  const device = await createDevice({ allowedCount: 0 });
  await device.downloadDossiers(['club:Ned']);
  expect(await device.listSavedIds()).toEqual(['club:Ned']);
});

test('an interrupted pack download keeps what has arrived', async () => {
  const device = await createDevice({ allowedCount: 2 });
  await expect(device.downloadDossiers(listIds(5))).rejects.toThrow('refused');
  expect((await device.listSavedIds()).sort()).toEqual(['1', '2']);
});

test('an interrupted pack download names the players that remain', async () => {
  const device = await createDevice({ allowedCount: 2 });
  const error = await device.downloadDossiers(listIds(5)).catch((reason) => reason);
  expect(error.details.remainingIds.sort()).toEqual(['3', '4', '5']);
});

describe('with the offline database', () => {
  const packReader = {
    readLargerDossier: async (id) => createEmptyDossier(toPlayer({ id, name: 'From the pack' })),
  };

  test('new players are saved without a request', async () => {
    const device = await createDevice({ packReader });
    await device.downloadDossiers(listIds(5));
    expect([(await device.listSavedIds()).length, device.getRequestCount()]).toEqual([5, 0]);
  });

  test('an update asks the server', async () => {
    const device = await createDevice({ packReader });
    await device.downloadDossiers(['1']);
    await device.downloadDossiers(['1']);
    expect((await device.getStore().readDossier('1')).dossier.player.name).toBe('Player 1');
  });
});

test("a pack's dossiers are kept beside the 50 most recent others", async () => {
  const device = await createDevice();
  await device.getStore().createPack({ name: 'Open', players: [{ id: '1' }] });
  await device.downloadDossiers(listIds(60));
  const savedIds = await device.listSavedIds();
  expect([savedIds.length, savedIds.includes('1')]).toEqual([51, true]);
});

test("another account on the device does not see the first one's opponents", async () => {
  const device = await createDevice();
  await device.readDossier('1');
  await device.signIn('bob');
  expect(await device.listSavedIds()).toEqual([]);
});

test("another account cannot open an opponent's game from the first one's files", async () => {
  const device = await createDevice();
  const libraries = { getLibrary: () => ({ listPlayerNames: async () => [] }) };
  const opponents = createOpponents({ ...device, dossiers: device, libraries });
  const { dossier } = await device.readDossier('club:Ned');
  const [game] = opponents.openOpponent(dossier, '[White "Ned"] [Result "1-0"] 1. e4 1-0').games;
  await device.sessionStore.clearSession();
  await device.signIn('bob');
  await expect(opponents.loadGame(toOpponentGameId('club:Ned', game))).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('deleting the account erases its dossiers', async () => {
  const device = await createDevice();
  await device.readDossier('1');
  await device.sessionStore.clearSession({ deletedUserId: 'alice' });
  await device.signIn('alice');
  expect(await device.listSavedIds()).toEqual([]);
});
