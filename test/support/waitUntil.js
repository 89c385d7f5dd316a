import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await predicate();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The predicate was still false after ${timeoutMs} ms: ${predicate}`);
}
