import { LRUCache } from 'lru-cache';

const MAX_CACHED_VERSIONS = 50;

/**
 * Runs `compute(version)` once for equal JSON values of `version`. Viewers ask all at once, after a
 * result or a lost connection, and then share one computation.
 */
export function memoizeByVersion(compute) {
  const cache = new LRUCache({
    max: MAX_CACHED_VERSIONS,
    ignoreFetchAbort: true,
    fetchMethod: (versionJson) => compute(JSON.parse(versionJson)),
  });
  return (version) => cache.fetch(JSON.stringify(version));
}
