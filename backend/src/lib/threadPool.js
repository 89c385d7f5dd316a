import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { Piscina } from 'piscina';

/** A pool for a request's CPU-bound work. Threads start on demand and leave half the cores free. */
export function createThreadPool(moduleUrl) {
  return new Piscina({
    filename: moduleUrl.href,
    minThreads: 0,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: MINUTE_MS,
  });
}
