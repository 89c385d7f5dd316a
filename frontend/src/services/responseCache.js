// Server replies kept for offline use and to spare the daily quota. The oldest are evicted first.
import { computeSum } from '@rookscout/core/numbers.js';

const INDEX_KEY = 'responseCacheIndex';
const ENTRY_KEY_PREFIX = 'responseCache:';
const DEFERRED_WRITE_DELAY_MS = 10_000;

export function createResponseCache({ storage, maxEntryCount = 1000, maxTotalLength = 4_000_000 }) {
  const deferredEntries = new Map();
  let flushTimer = null;
  let indexPromise = null;

  /** The index maps each entry's key to its serialised length, oldest entry first. */
  function loadIndex() {
    indexPromise ??= storage.getItem(INDEX_KEY).then((json) => new Map(JSON.parse(json)));
    return indexPromise;
  }

  function evictOldestKeys(index) {
    let totalLength = computeSum([...index.values()]);
    const evictedKeys = [];
    for (const [key, length] of index) {
      if (index.size <= maxEntryCount && totalLength <= maxTotalLength) break;
      index.delete(key);
      totalLength -= length;
      evictedKeys.push(key);
    }
    return evictedKeys;
  }

  async function removeEntries(index, keys) {
    await Promise.all(keys.map((key) => storage.removeItem(ENTRY_KEY_PREFIX + key)));
    await storage.setItem(INDEX_KEY, JSON.stringify([...index]));
  }

  /** Resolves to `{ data, cachedAt }`, or null. */
  async function readEntry(key) {
    return deferredEntries.get(key) ?? JSON.parse(await storage.getItem(ENTRY_KEY_PREFIX + key));
  }

  async function writeEntry(key, data, cachedAt = Date.now()) {
    deferredEntries.delete(key);
    const json = JSON.stringify({ data, cachedAt });
    const index = await loadIndex();
    index.delete(key);
    index.set(key, json.length);
    // The index is written first, so that a crash cannot leave an entry that is never evicted.
    await removeEntries(index, evictOldestKeys(index));
    if (index.has(key)) await storage.setItem(ENTRY_KEY_PREFIX + key, json);
  }

  function flushEntries() {
    clearTimeout(flushTimer);
    flushTimer = null;
    for (const [key, { data, cachedAt }] of deferredEntries) {
      writeEntry(key, data, cachedAt).catch(console.warn);
    }
  }

  /** For data that changes often: its last value is written after a delay, or by `flushEntries`. */
  function deferEntry(key, data) {
    deferredEntries.set(key, { data, cachedAt: Date.now() });
    flushTimer ??= setTimeout(flushEntries, DEFERRED_WRITE_DELAY_MS);
  }

  async function clearEntries() {
    deferredEntries.clear();
    const index = await loadIndex();
    const keys = [...index.keys()];
    index.clear();
    await removeEntries(index, keys);
  }

  return { readEntry, writeEntry, deferEntry, flushEntries, clearEntries };
}
