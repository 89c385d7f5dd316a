// The app's real library and sync services on in-memory stand-ins: one device, for tests and benchmarks.
import path from 'node:path';
import { createApiClient } from '../../frontend/src/services/apiClient.js';
import { createLibraries } from '../../frontend/src/services/library/libraries.js';
import { createMemoryStorage } from './memoryStorage.js';
import { formatMovetext, parseGame } from './movetext.js';
import { openTestDatabase } from './openTestDatabase.js';

/**
 * `user` comes from `server.createUser()`; without one the device is a guest's. `wrapServices` may
 * decorate the services that the libraries are built on, to inject faults. With a `directory` the
 * databases are files in it.
 */
export function createTestDevice({
  server,
  user,
  directory,
  wrapServices = (services) => services,
} = {}) {
  const storage = createMemoryStorage();
  const databases = new Map();
  const device = { user, storage, databases, wrapServices, clockSkewMs: 0 };

  function openDatabase(name) {
    if (!databases.has(name)) {
      databases.set(name, openTestDatabase(directory && path.join(directory, name)));
    }
    return databases.get(name);
  }

  const sessionStore = {
    getSession: () =>
      device.user && {
        user: { tier: 'free', ...device.user },
        get accessToken() {
          return device.user.getAccessToken();
        },
      },
  };

  /** Starts the app anew on what the device has stored. */
  device.restart = () => {
    const apiClient = createApiClient({ apiUrl: server?.url, sessionStore });
    const getTime = () => (server?.clock.now().getTime() ?? Date.now()) + device.clockSkewMs;
    device.libraries = createLibraries(
      device.wrapServices({ openDatabase, storage, sessionStore, apiClient, getTime }),
    );
  };
  device.restart();

  return Object.defineProperties(device, {
    library: { get: () => device.libraries.getLibrary() },
    syncEngine: { get: () => device.libraries.getSyncEngine() },
  });
}

/** Imports `text` into a new file, and returns the import's report with the games' ids. */
export async function importText(library, text, target = { name: 'Games' }) {
  const report = await library.importGames(await library.previewImport(text), target);
  const fileId = report.file.id;
  return { ...report, fileId, gameIds: await library.listGameIds({ fileId }) };
}

export async function readMovetext(library, gameId) {
  return formatMovetext((await library.getGame(gameId)).game);
}

export async function saveMovetext(library, id, text) {
  return library.saveGame({ id, game: parseGame(text), version: await library.getGameVersion(id) });
}
