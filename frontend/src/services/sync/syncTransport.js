// The sync calls, sized to the connection: a page that times out is followed by a smaller one.
import { nanoid } from '@reduxjs/toolkit';
import {
  GameReplySchema,
  MAX_SYNC_PAGE_BYTES,
  SyncPushReplySchema,
  SyncReplySchema,
} from '@rookscout/core/contracts/library.js';
import { ApiError } from '../apiError.js';

const INITIAL_PAGE_BYTES = 128 * 1024;
const MIN_PAGE_BYTES = 8 * 1024;
const SHRINK_FACTOR = 4;
const FAST_REPLY_MS = 3000;
// A game cannot be split, so once pages cannot shrink further, one gets longer than the usual 15 s.
const SMALLEST_PAGE_TIMEOUT_MS = 180_000;
const REFUSAL_STATUSES = [400, 413];

export function createSyncTransport({ apiClient, isSignedIn }) {
  // New at each launch, since a stored id would be shared by a phone restored from a backup.
  const writerId = nanoid();
  // By HTTP direction: uploads are often far slower than downloads.
  const pageBytes = { pull: INITIAL_PAGE_BYTES, push: INITIAL_PAGE_BYTES };

  /** Returns null if the call timed out and should be repeated with a smaller page. */
  async function requestPage(direction, config) {
    // The client signs with the current session, which must not carry another account's edits.
    if (!isSignedIn()) throw new ApiError('unauthenticated', 'The library owner has signed out.');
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

  function pullPage(since) {
    const params = { since, writerId, maxBytes: pageBytes.pull };
    return requestPage('pull', { url: '/sync', params, schema: SyncReplySchema });
  }

  async function sendEdits(edits) {
    if (edits.length > 1 || edits[0].type !== 'game') {
      const config = { method: 'post', url: '/sync', data: { writerId, edits } };
      return (await requestPage('push', { ...config, schema: SyncPushReplySchema }))?.results ?? [];
    }
    const [edit] = edits;
    const result = await requestPage('push', {
      method: edit.deleted ? 'delete' : 'put',
      url: `/games/${edit.id}`,
      data: { ...edit, writerId },
      schema: GameReplySchema,
    });
    return result ? [result] : [];
  }

  /** Returns the results of the leading edits that the server answered, which may be none. */
  async function pushEdits(edits) {
    try {
      return await sendEdits(edits);
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) throw error;
      if (edits.length === 1) return [{ error: error.code }];
      // A batch that is refused as a whole is halved until the offending edit stands alone.
      return pushEdits(edits.slice(0, edits.length >> 1));
    }
  }

  return { pullPage, pushEdits, getPushPageBytes: () => pageBytes.push };
}
