// Runs the pending download whenever the state allows it, and stops it when it does not.
import { FORMAT_VERSION } from '@rookscout/core/masters/index/manifest.js';
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { ApiError, isUnreachableError } from '../apiError.js';
import { interleaveChunks } from './chunkOrder.js';
import { describeVersion, getWaitReason, toOfflineDb } from './offlineState.js';
import { downloadChunks, fetchPack } from './packDownload.js';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const MIN_RATE_SAMPLE_MS = 1000;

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

/** Returns `estimateSeconds(remainingBytes)`, from the average rate since this call. */
function createTimeEstimator(initialBytes) {
  const startedAt = Date.now();
  return (remainingBytes) => {
    const elapsedMs = Date.now() - startedAt;
    if (elapsedMs < MIN_RATE_SAMPLE_MS || remainingBytes >= initialBytes) return null;
    return Math.ceil((elapsedMs / 1000) * (remainingBytes / (initialBytes - remainingBytes)));
  };
}

export function createPackInstaller(services, { state, packFiles }) {
  let run = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  async function installLatestVersion(signal) {
    const pack = await fetchPack(services.apiClient, signal);
    if (!pack) throw new ApiError('not_found', 'The server has no pack.');
    if (pack.formatVersion !== FORMAT_VERSION) {
      throw new ApiError(
        'pack_format',
        `The pack has format ${pack.formatVersion}, expected ${FORMAT_VERSION}.`,
      );
    }
    const packDatabase = await packFiles.prepareBase(pack.baseId);
    // The installed version sees an update's players at once, so they must not precede their games.
    const isUpdate = state.getState().installed?.baseId === pack.baseId;
    const chunks = await packDatabase.listMissingChunks({
      chunks: isUpdate ? pack.chunks : interleaveChunks(pack.chunks),
    });
    const estimateSeconds = createTimeEstimator(sumChunkBytes(chunks));
    const totalBytes = Math.max(state.getState().pending.totalBytes, sumChunkBytes(chunks));

    function onProgress(remainingBytes) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      const pending = { ...describeVersion(pack), totalBytes, remainingBytes };
      state.updateState({
        pending,
        secondsLeft: estimateSeconds(remainingBytes),
        isRetrying: false,
      });
    }
    // Only for display after a restart: the pack database knows which chunks it has.
    const onChunkFetched = () => state.saveState().catch(console.warn);
    await downloadChunks(services, { packDatabase, chunks, signal, onProgress, onChunkFetched });
    await packDatabase.activateVersion(pack);
    await state.saveState({ installed: describeVersion(pack), pending: null });
    await packFiles.deleteUnusedBases();
  }

  async function installWithRetries(signal) {
    while (!signal.aborted) {
      try {
        return await installLatestVersion(signal);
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
