// The sync calls, sized to the connection: a page that times out is followed by a smaller one.
import { nanoid } from '@reduxjs/toolkit';
import {
  GameReplySchema,
  MAX_SYNC_PAGE_BYTES,
  PositionSearchReplySchema,
  SyncPushReplySchema,
  SyncReplySchema,
} from '@rookscout/core/contracts/library.js';

const INITIAL_PAGE_BYTES = 128 * 1024;
const MIN_PAGE_BYTES = 8 * 1024;
const SHRINK_FACTOR = 4;
const FAST_REPLY_MS = 3000;
// A game cannot be split, so once pages cannot shrink further, one gets longer than the usual 15 s.
const SMALLEST_PAGE_TIMEOUT_MS = 180_000;
const REFUSAL_STATUSES = [400, 413];

export function createSyncTransport(apiClient) {
  // New at each launch, since a stored id would be shared by a phone restored from a backup.
  const writerId = nanoid();
  // By HTTP direction: uploads are often far slower than downloads.
  const pageBytes = { pull: INITIAL_PAGE_BYTES, push: INITIAL_PAGE_BYTES };

  /** Returns null if the call timed out and should be repeated with a smaller page. */
  async function requestPage(direction, config) {
    const isSmallestPage = pageBytes[direction] <= MIN_PAGE_BYTES;
    const startTime = Date.now();
    try {
      const timeoutOption = isSmallestPage && { timeout: SMALLEST_PAGE_TIMEOUT_MS };
      const reply = await apiClient.request({ ...config, ...timeoutOption });
      if (Date.now() - startTime < FAST_REPLY_MS) {
        pageBytes[direction] = Math.min(pageBytes[direction] * 2, MAX_SYNC_PAGE_BYTES);
      }
      return reply;
    } catch (error) {
      if (error.code !== 'timeout' || isSmallestPage) throw error;
      pageBytes[direction] = Math.max(pageBytes[direction] / SHRINK_FACTOR, MIN_PAGE_BYTES);
      return null;
    }
  }

  function pullPage(since, checkpoint) {
    const params = { since, checkpoint, writerId, maxBytes: pageBytes.pull };
    return requestPage('pull', { url: '/sync', params, schema: SyncReplySchema });
  }

  async function sendEdits(edits, checkpoint) {
    const [edit] = edits;
    if (edits.length > 1 || edit.type !== 'game' || edit.importId) {
      const config = { method: 'post', url: '/sync', data: { writerId, checkpoint, edits } };
      return requestPage('push', { ...config, schema: SyncPushReplySchema });
    }
    const reply = await requestPage('push', {
      method: edit.deleted ? 'delete' : 'put',
      url: `/games/${edit.id}`,
      data: { ...edit, writerId, checkpoint },
      schema: GameReplySchema,
    });
    return reply && { results: [{ game: reply.game }], checkpoint: reply.checkpoint };
  }

  /** `results` are those of the leading edits that the server answered, which may be none. */
  async function pushEdits(edits, checkpoint) {
    try {
      return (await sendEdits(edits, checkpoint)) ?? { results: [], checkpoint };
    } catch (error) {
      if (error.code === 'conflict') return { isCheckpointLost: true };
      if (!REFUSAL_STATUSES.includes(error.status)) throw error;
      if (edits.length === 1) return { results: [{ error: error.code }], checkpoint };
      // A batch that is refused as a whole is halved until the offending edit stands alone.
      return pushEdits(edits.slice(0, edits.length >> 1), checkpoint);
    }
  }

  function searchPosition(fen, cursor) {
    return apiClient.request({
      method: 'post',
      url: '/positions/search',
      data: { fen, cursor, includesRecords: true },
      schema: PositionSearchReplySchema,
    });
  }

  return { pullPage, pushEdits, searchPosition, getPushPageBytes: () => pageBytes.push };
}
