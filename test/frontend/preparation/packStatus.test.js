import { jest } from '@jest/globals';
import { DAY_MS } from '@rookscout/core/time.js';
import {
  canRetryDownload,
  wasDownloadedToday,
} from '../../../frontend/src/screens/prepare/packs/packStatus.js';

const TODAY = Date.parse('2030-01-31T12:00:00Z');
const YESTERDAY = TODAY - DAY_MS;

beforeEach(() => jest.useFakeTimers({ now: TODAY }));
afterEach(() => jest.useRealTimers());

test.each([
  ['a request that was dropped today is retried', 'offline', TODAY, true],
  ['a request that was dropped yesterday is not retried', 'offline', YESTERDAY, false],
  ['a refusal by the daily limit is not retried', 'quota_exceeded', TODAY, false],
])('%s', (title, code, startedTimeStamp, expected) => {
  expect(canRetryDownload({ error: { code }, startedTimeStamp })).toBe(expected);
});

test.each([
  ["a dossier that was saved today shows today's download", TODAY, null, true],
  ['a dossier that was saved yesterday does not', YESTERDAY, null, false],
  ['a dossier that the user opened today does not', TODAY, TODAY, false],
])('%s', (title, savedAt, openedAt, expected) => {
  const pack = { players: [{ id: '1' }, { id: '2' }] };
  expect(wasDownloadedToday(pack, [{ player: { id: '1' }, savedAt, openedAt }])).toBe(expected);
});
