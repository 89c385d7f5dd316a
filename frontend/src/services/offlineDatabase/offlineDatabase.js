// The subscriber's copy of the master database: its download, and the choice between it and the
// server for each question.
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { ApiError, allowsOfflineAnswer } from '../apiError.js';
import { createObservable } from '../createObservable.js';
import {
  describeVersion,
  INITIAL_STATE,
  INITIAL_STORED_STATE,
  isPackPreferred,
  isPackUsable,
} from './offlineState.js';
import { fetchPack } from './packDownload.js';
import { createPackFiles } from './packFiles.js';
import { createPackInstaller } from './packInstaller.js';
import { isPackCursor } from './packReader.js';

const STORAGE_KEY = 'offlineDatabase';
// With a pack to fall back on, a slow server is not worth the full request timeout.
const SERVER_TIMEOUT_MS = 2500;

function createStoredState(storage) {
  const observable = createObservable(INITIAL_STATE);
  function saveState(changes) {
    observable.updateState(changes);
    const state = observable.getState();
    const entries = Object.keys(INITIAL_STORED_STATE).map((key) => [key, state[key]]);
    return storage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  }
  return { ...observable, saveState };
}

function rejectWhenSlow(request) {
  return new Promise((resolve, reject) => {
    const error = new ApiError('timeout', `No reply within ${SERVER_TIMEOUT_MS} ms.`);
    const timer = setTimeout(() => reject(error), SERVER_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createOfflineDatabase(services) {
  const { storage, network, sessionStore, apiClient } = services;
  const state = createStoredState(storage);
  const packFiles = createPackFiles(services, state);
  const installer = createPackInstaller(services, { state, packFiles });

  async function start() {
    const updateTier = (session) =>
      state.updateState({ isSubscriber: session?.user?.tier === 'subscriber' });
    state.updateState(JSON.parse(await storage.getItem(STORAGE_KEY)));
    await packFiles.deleteUnusedBases().catch(console.warn);
    updateTier(sessionStore.getSession());
    sessionStore.subscribe(updateTier);
    network.subscribe(({ isOnline, isWifi }) => state.updateState({ isOnline, isWifi }));
  }

  /** Resolves to the server's version with its `downloadBytes`, or to null if it has none. */
  async function fetchLatestVersion() {
    const pack = await fetchPack(apiClient);
    if (!pack) return null;
    const hasBase = state.getState().installed?.baseId === pack.baseId;
    const chunks = hasBase
      ? await packFiles.getDatabase(pack.baseId).listMissingChunks(pack)
      : pack.chunks;
    return { ...describeVersion(pack), downloadBytes: sumChunkBytes(chunks) };
  }

  function startDownload({ downloadBytes, ...version }) {
    const pending = { ...version, totalBytes: downloadBytes, remainingBytes: downloadBytes };
    return state.saveState({ pending, isPaused: false, error: null });
  }

  async function discardVersions(changes) {
    state.updateState({ isPaused: true });
    await installer.waitUntilStopped();
    await state.saveState({ ...changes, isPaused: false, error: null });
    await packFiles.deleteUnusedBases();
  }

  /** Returns null while no pack is installed, or the subscription has lapsed. */
  function getPackReader() {
    const current = state.getState();
    return isPackUsable(current) ? packFiles.getDatabase(current.installed.baseId).reader : null;
  }

  /**
   * Resolves to `readServer()` or to `readPack(reader)`, whose reply gets `packVersion`. Either
   * stands in when the other cannot answer. A `cursor` goes back to the side that made it.
   */
  async function readReply({ readPack, readServer, cursor }) {
    const { installed } = state.getState();
    const reader = getPackReader();
    if (!reader) return readServer();
    const readFromPack = async () => ({
      ...(await readPack(reader)),
      packVersion: installed.version,
    });

    if (cursor) return isPackCursor(cursor) ? readFromPack() : readServer();
    if (isPackPreferred(state.getState())) {
      return readFromPack().catch(() => readServer());
    }
    const serverReply = readServer();
    try {
      return await rejectWhenSlow(serverReply);
    } catch (error) {
      if (!allowsOfflineAnswer(error)) throw error;
      return readFromPack().catch(() => serverReply);
    }
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    start,
    fetchLatestVersion,
    startDownload,
    pauseDownload: () => state.saveState({ isPaused: true }),
    resumeDownload: () => state.saveState({ isPaused: false, error: null }),
    cancelDownload: () => discardVersions({ pending: null }),
    deletePack: () => discardVersions({ pending: null, installed: null }),
    setWifiOnly: (isWifiOnly) => state.saveState({ isWifiOnly }),
    setUsedOnline: (isUsedOnline) => state.saveState({ isUsedOnline }),
    getPackReader,
    readReply,
  };
}
