// Fetches the chunks of a pack that a device lacks, verifies them, and applies them in order.
import { OfflinePackReplySchema } from '@rookscout/core/contracts/offlinePack.js';
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { ApiError } from '../apiError.js';

const MAX_ATTEMPTS_PER_CHUNK = 3;
// SQLite's pages and indexes add a little to the chunks, and the system needs room to work.
const STORAGE_OVERHEAD = 1.1;
const RESERVED_BYTES = 50e6;
const ERROR_CODES_BY_STATUS = {
  401: 'unauthenticated',
  403: 'subscription_required',
  404: 'pack_replaced',
};

export async function fetchPack(apiClient, signal) {
  return (await apiClient.request({ url: '/offline-pack', schema: OfflinePackReplySchema, signal }))
    .pack;
}

async function requestChunk({ apiUrl, fileSystem }, { chunk, accessToken, ...options }) {
  const url = `${apiUrl}/offline-pack/chunks/${chunk.id}`;
  try {
    return await fileSystem.downloadChunk({
      url,
      headers: { Authorization: `Bearer ${accessToken}` },
      ...options,
    });
  } catch (error) {
    throw new ApiError('offline', error.message);
  }
}

async function fetchChunk(services, request) {
  const { apiClient } = services;
  const { chunk } = request;
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_CHUNK; attempt++) {
    let reply = await requestChunk(services, {
      ...request,
      accessToken: await apiClient.getAccessToken(),
    });
    if (reply.status === 401) {
      reply = await requestChunk(services, {
        ...request,
        accessToken: await apiClient.refreshAccessToken(),
      });
    }
    if (reply.status !== 200) {
      const code = ERROR_CODES_BY_STATUS[reply.status] ?? 'service_unavailable';
      throw new ApiError(code, `Chunk ${chunk.id} was answered with HTTP ${reply.status}.`);
    }
    if (reply.sha256 === chunk.sha256) return reply.bytes;
  }
  throw new ApiError(
    'pack_damaged',
    `Chunk ${chunk.id} failed its checksum ${MAX_ATTEMPTS_PER_CHUNK} times.`,
  );
}

async function requireFreeSpace(fileSystem, downloadBytes) {
  const missingBytes =
    Math.ceil(downloadBytes * STORAGE_OVERHEAD) +
    RESERVED_BYTES -
    (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new ApiError('pack_no_space', `The device lacks ${missingBytes} bytes.`, {
      details: { missingBytes },
    });
  }
}

/** Resolves to `{ chunks, error }`: those that arrived before any failure, with their `bytes`. */
async function fetchBatch(services, { batch, signal, onProgress }) {
  const chunks = [];
  const onChunkProgress = (receivedBytes) => onProgress(sumChunkBytes(chunks) + receivedBytes);
  try {
    for (const chunk of batch) {
      const bytes = await fetchChunk(services, { chunk, signal, onProgress: onChunkProgress });
      onChunkProgress(chunk.sizeBytes);
      chunks.push({ ...chunk, bytes });
    }
    return { chunks, error: null };
  } catch (error) {
    return { chunks, error };
  }
}

/** Calls `onProgress(remainingBytes)` as bytes arrive, and `onStored(chunks)` after each commit. */
export async function downloadBatches(
  services,
  { packDatabase, batches, signal, onProgress, onStored },
) {
  let remainingBytes = sumChunkBytes(batches.flat());
  await requireFreeSpace(services.fileSystem, remainingBytes);

  async function storeChunks(chunks) {
    if (chunks.length === 0) return;
    await packDatabase.applyChunks(chunks);
    onStored(chunks);
  }

  let pendingWrite = null;
  for (const batch of batches) {
    const request = {
      batch,
      signal,
      onProgress: (receivedBytes) => onProgress(remainingBytes - receivedBytes),
    };
    // The previous batch is written while this one downloads. Both end before either's failure counts.
    const download = fetchBatch(services, request);
    await Promise.allSettled([download, pendingWrite]);
    await pendingWrite;
    const { chunks, error } = await download;
    if (error) {
      await storeChunks(chunks);
      throw error;
    }
    pendingWrite = storeChunks(chunks);
    remainingBytes -= sumChunkBytes(chunks);
  }
  await pendingWrite;
}
