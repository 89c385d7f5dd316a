// A device with the offline database service, signed in to a test server.
import { createApiClient } from '../../../frontend/src/services/apiClient.js';
import { createOfflineDatabase } from '../../../frontend/src/services/offlineDatabase/offlineDatabase.js';
import { toOfflineDb } from '../../../frontend/src/services/offlineDatabase/offlineState.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { openTestDatabase } from '../../support/openTestDatabase.js';
import { createTestFileSystem } from '../../support/testFileSystem.js';
import { createTestNetwork } from '../../support/testNetwork.js';
import { waitUntil } from '../../support/waitUntil.js';

/** In-memory databases by name, which outlive a restart of the app. */
function createDatabaseOpener(databases) {
  return (name) => {
    if (!databases.has(name)) databases.set(name, openTestDatabase());
    return { ...databases.get(name), delete: async () => databases.delete(name) };
  };
}

/** Set `device.interceptChunk(download, requestNumber)` to fail or change a chunk's download. */
export async function createDevice(server, { freeBytes, isWifi = true } = {}) {
  const user = await server.createUser({ tier: 'subscriber' });
  const realFileSystem = createTestFileSystem({ freeBytes });
  const device = {
    user,
    databases: new Map(),
    requestedChunkIds: [],
    interceptChunk: (download) => download(),
  };
  const platform = {
    apiUrl: server.url,
    storage: createMemoryStorage(),
    openDatabase: createDatabaseOpener(device.databases),
    fileSystem: {
      ...realFileSystem,
      downloadChunk(request) {
        const requestNumber = device.requestedChunkIds.push(Number(request.url.split('/').at(-1)));
        return device.interceptChunk(() => realFileSystem.downloadChunk(request), requestNumber);
      },
    },
  };
  const sessionStore = createSessionStore(platform);
  const apiClient = createApiClient({ ...platform, sessionStore });
  const { id, refreshToken } = user;
  await sessionStore.saveSession({
    accessToken: user.getAccessToken(),
    refreshToken,
    user: { id, tier: 'subscriber' },
  });

  device.setTier = (tier) => sessionStore.saveUser({ id, tier });
  device.startApp = () => {
    device.network = createTestNetwork({ isWifi });
    device.offlineDatabase = createOfflineDatabase({
      ...platform,
      sessionStore,
      apiClient,
      network: device.network,
    });
    return device.offlineDatabase.start();
  };
  device.startDownload = async () =>
    device.offlineDatabase.startDownload(await device.offlineDatabase.fetchLatestVersion());
  device.waitForState = (expected) =>
    waitUntil(() => toOfflineDb(device.offlineDatabase.getState()).state === expected);
  device.installPack = async () => {
    await device.startDownload();
    await device.waitForState('ready');
  };
  await device.startApp();
  return device;
}
