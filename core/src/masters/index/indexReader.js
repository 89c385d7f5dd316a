// Consistent reads of an index that a load may replace at any time. Every fetch also reads the
// manifest, which costs no extra round trip; if its revision has changed, the operation restarts.
import { decodeManifest } from './manifest.js';
import { MANIFEST_KEY } from './rowKeys.js';

class StaleManifestError extends Error {}

/** Returns `readIndex(operation)`, which resolves to `operation({ segments, hasSampleGames, readRows })`. */
export function createIndexReader(store) {
  let latestManifest = null;

  async function fetchRows(keys) {
    const rows = await store.readIndexRows([MANIFEST_KEY, ...keys]);
    latestManifest = decodeManifest(rows.get(MANIFEST_KEY));
    return { rows, manifest: latestManifest };
  }

  async function runOperation(operation) {
    const { revision, segments, hasSampleGames } = latestManifest ?? (await fetchRows([])).manifest;
    let isVerified = false;
    async function readRows(keys) {
      const { rows, manifest } = await fetchRows(keys);
      if (manifest.revision !== revision) throw new StaleManifestError();
      isVerified = true;
      return rows;
    }
    const result = await operation({ segments, hasSampleGames, readRows });
    if (!isVerified) await readRows([]);
    return result;
  }

  return async function readIndex(operation) {
    try {
      return await runOperation(operation);
    } catch (error) {
      if (error instanceof StaleManifestError) return readIndex(operation);
      throw error;
    }
  };
}
