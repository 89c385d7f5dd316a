// The time left of a download. A byte of players takes many times as long to store as any other,
// so the two have a rate each.
import { sumChunkBytes } from '@rookscout/core/masters/pack/packFormat.js';
import { computeSum } from '@rookscout/core/numbers.js';
import { SECOND_MS } from '@rookscout/core/time.js';
import { isPlayerChunk } from './chunkBatches.js';

const MIN_SAMPLE_BYTES = 4e6;

export function createTimeEstimator() {
  const playerSample = { bytes: 0, durationMs: 0 };
  const otherSample = { bytes: 0, durationMs: 0 };
  const getSample = (chunk) => (isPlayerChunk(chunk) ? playerSample : otherSample);

  function recordBatch(batch, durationMs) {
    const sample = getSample(batch[0]);
    sample.bytes += sumChunkBytes(batch);
    sample.durationMs += durationMs;
  }

  function estimateDuration(sample, chunks) {
    const bytes = sumChunkBytes(chunks.filter((chunk) => getSample(chunk) === sample));
    if (bytes === 0) return 0;
    return sample.bytes < MIN_SAMPLE_BYTES ? null : (sample.durationMs * bytes) / sample.bytes;
  }

  /** Returns null until each rate that `chunks` need has been measured. */
  function estimateSeconds(chunks) {
    const durations = [playerSample, otherSample].map((sample) => estimateDuration(sample, chunks));
    return durations.includes(null) ? null : Math.ceil(computeSum(durations) / SECOND_MS);
  }

  return { recordBatch, estimateSeconds };
}
