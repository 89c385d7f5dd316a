import { createTimeEstimator } from '../../../frontend/src/services/offlineDatabase/timeEstimator.js';

const createChunks = (kind, count) => Array(count).fill({ kind, sizeBytes: 1e6 });

const REMAINING_CHUNKS = [...createChunks('index', 100), ...createChunks('players', 48)];

test('players and other chunks are estimated at their own rates', () => {
  const estimator = createTimeEstimator();
  estimator.recordBatch(createChunks('games', 10), 1000);
  estimator.recordBatch(createChunks('players', 8), 4000);
  expect(estimator.estimateSeconds(REMAINING_CHUNKS)).toBe(10 + 24);
});

test('there is no estimate before any of the remaining players were timed', () => {
  const estimator = createTimeEstimator();
  estimator.recordBatch(createChunks('games', 10), 1000);
  expect(estimator.estimateSeconds(REMAINING_CHUNKS)).toBeNull();
});

test('a download without players needs no rate for them', () => {
  const estimator = createTimeEstimator();
  estimator.recordBatch(createChunks('games', 10), 1000);
  expect(estimator.estimateSeconds(createChunks('index', 100))).toBe(10);
});
