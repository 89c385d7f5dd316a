// Runs the pending download whenever the state allows it, and stops it when it does not.
import { FORMAT_VERSION } from '@rookscout/core/masters/index/manifest.js';
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { ApiError, isUnreachableError } from '../apiError.js';
import { filterBatches, groupIntoBatches, interleaveBatches } from './chunkBatches.js';
import { describeVersion, getWaitReason, toOfflineDb } from './offlineState.js';
import { downloadBatches, fetchPack } from './packDownload.js';
import { createTimeEstimator } from './timeEstimator.js';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

const shouldDownload = (state) =>
  toOfflineDb(state).state === 'downloading' && !getWaitReason(state);

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal.addEventListener('abort', finishWaiting);
  });
}

export function createPackInstaller(services, { state, packFiles }) {
  let run = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  async function downloadMissingChunks({ pack, packDatabase, timeEstimator, signal }) {
    // The installed version sees an update's players at once, so they must not precede their games.
    const isUpdate = state.getState().installed?.baseId === pack.baseId;
    const packBatches = groupIntoBatches(pack.chunks);
    const batches = filterBatches(
      isUpdate ? packBatches : interleaveBatches(packBatches),
      await packDatabase.listMissingChunks(pack),
    );
    let remainingChunks = batches.flat();
    let batchStartTime = Date.now();
    const totalBytes = Math.max(
      state.getState().pending.totalBytes,
      sumChunkBytes(remainingChunks),
    );

    function onProgress(remainingBytes) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      const pending = { ...describeVersion(pack), totalBytes, remainingBytes };
      state.updateState({ pending, isRetrying: false });
    }

    function onStored(chunks) {
      timeEstimator.recordBatch(chunks, Date.now() - batchStartTime);
      batchStartTime = Date.now();
      remainingChunks = remainingChunks.slice(chunks.length);
      const secondsLeft = timeEstimator.estimateSeconds(remainingChunks);
      // Progress is saved only for display after a restart: the pack database knows its chunks.
      state.saveState({ secondsLeft }).catch(console.warn);
    }

    await downloadBatches(services, { packDatabase, batches, signal, onProgress, onStored });
  }

  async function installLatestVersion(signal, timeEstimator) {
    const pack = await fetchPack(services.apiClient, signal);
    if (!pack) throw new ApiError('not_found', 'The server has no pack.');
    if (pack.formatVersion !== FORMAT_VERSION) {
      throw new ApiError(
        'pack_format',
        `The pack has format ${pack.formatVersion}, expected ${FORMAT_VERSION}.`,
      );
    }
    const packDatabase = await packFiles.prepareBase(pack.baseId);
    await downloadMissingChunks({ pack, packDatabase, timeEstimator, signal });
    await packDatabase.activateVersion(pack);
    await state.saveState({ installed: describeVersion(pack), pending: null });
    await packFiles.deleteUnusedBases();
  }

  async function installWithRetries(signal) {
    const timeEstimator = createTimeEstimator();
    while (!signal.aborted) {
      try {
        return await installLatestVersion(signal, timeEstimator);
      } catch (error) {
        if (signal.aborted) return;
        if (!isUnreachableError(error) && error.code !== 'pack_replaced') throw error;
        state.updateState({ isRetrying: true, secondsLeft: null });
        await waitUnlessAborted(retryDelayMs, signal);
        retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, 2 * retryDelayMs);
      }
    }
  }

  async function runDownload(signal) {
    let error = null;
    try {
      await installWithRetries(signal);
    } catch (cause) {
      error = cause instanceof ApiError ? cause : new ApiError('pack_not_saved', cause.message);
    }
    run = null;
    state.updateState({ error, isRetrying: false, secondsLeft: null });
  }

  state.subscribe((currentState) => {
    if (!shouldDownload(currentState)) {
      run?.controller.abort();
    } else if (!run) {
      const controller = new AbortController();
      run = { controller, completion: runDownload(controller.signal) };
    }
  });

  return { waitUntilStopped: () => run?.completion };
}
