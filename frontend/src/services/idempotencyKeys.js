// A counted query keeps its idempotency key until it is answered, also across restarts, so that
// the server counts it once however many of its replies are lost.
import { nanoid } from '@reduxjs/toolkit';
import { hashText } from '@rookscout/core/library/positionKeys.js';

const STORAGE_KEY = 'idempotencyKeys';
const MAX_KEY_COUNT = 1000;

export function createIdempotencyKeys(storage) {
  let keysPromise = null;

  /** Maps the hash of each unanswered query to its key, oldest first. */
  function loadKeys() {
    keysPromise ??= storage.getItem(STORAGE_KEY).then((json) => new Map(JSON.parse(json)));
    return keysPromise;
  }

  // A slow or full disk must not delay or fail the query.
  function saveKeys(keys) {
    storage.setItem(STORAGE_KEY, JSON.stringify([...keys])).catch(console.warn);
  }

  /** Resolves to the result of `send(key)`. `query` is a JSON value that identifies the query. */
  async function sendWithKey(query, send) {
    const keys = await loadKeys();
    const queryHash = hashText(JSON.stringify(query));
    if (!keys.has(queryHash)) {
      keys.set(queryHash, nanoid());
      if (keys.size > MAX_KEY_COUNT) keys.delete(keys.keys().next().value);
      saveKeys(keys);
    }
    const reply = await send(keys.get(queryHash));
    keys.delete(queryHash);
    saveKeys(keys);
    return reply;
  }

  return { sendWithKey };
}
