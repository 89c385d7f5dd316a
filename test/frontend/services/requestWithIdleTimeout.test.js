import { jest } from '@jest/globals';
import axios from 'axios';
import { requestWithIdleTimeout } from '../../../frontend/src/services/requestWithIdleTimeout.js';

const TIMEOUT_MS = 15_000;

/** A client whose reply arrives in parts at `partTimesMs`, and ends with the last one. */
function createSlowClient(partTimesMs) {
  const adapter = ({ signal, onDownloadProgress }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      for (const timeMs of partTimesMs) setTimeout(onDownloadProgress, timeMs);
      setTimeout(() => resolve({ status: 200, data: 'whole' }), partTimesMs.at(-1));
    });
  return axios.create({ adapter, timeout: TIMEOUT_MS });
}

async function settleRequest(partTimesMs) {
  const outcomes = Promise.allSettled([requestWithIdleTimeout(createSlowClient(partTimesMs), {})]);
  await jest.runAllTimersAsync();
  return (await outcomes)[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a reply that keeps arriving outlasts the timeout', async () => {
  expect(await settleRequest([10_000, 20_000, 30_000])).toMatchObject({ value: { data: 'whole' } });
});

test('a reply that stalls times out', async () => {
  expect(await settleRequest([10_000, 30_000])).toMatchObject({ reason: { code: 'ETIMEDOUT' } });
});
