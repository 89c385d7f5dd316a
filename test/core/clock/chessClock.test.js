import {
  createClock,
  getClockStatus,
  getRemainingMs,
  isLowOnTime,
  pauseClock,
  pressClock,
  startClock,
} from '@rookscout/core/clock/chessClock.js';
import { createTimeControl, formatTimeControl } from '@rookscout/core/clock/timeControls.js';

function createRunningClock(options, startMs = 0) {
  return startClock(createClock(createTimeControl(options)), startMs);
}

test('the first press starts White’s time without counting a move', () => {
  const clock = pressClock(createClock(createTimeControl({ minutes: 5 })), 'black', 0);
  expect(getRemainingMs(clock, 'white', 4000)).toBe(296_000);
  expect(clock.moveCounts).toEqual({ white: 0, black: 0 });
});

test('a press charges the elapsed time and adds the increment', () => {
  const clock = pressClock(
    createRunningClock({ minutes: 5, incrementSeconds: 2 }),
    'white',
    25_000,
  );
  expect(getRemainingMs(clock, 'white', 26_000)).toBe(277_000);
  expect(getRemainingMs(clock, 'black', 26_000)).toBe(299_000);
});

test('a press by the waiting player is ignored', () => {
  const clock = createRunningClock({ minutes: 5 });
  expect(pressClock(clock, 'black', 1000)).toBe(clock);
});

test.each([
  [3000, 60_000],
  [8000, 57_000],
])('with a 5 s delay, a move of %i ms leaves %i ms', (elapsedMs, expectedMs) => {
  const clock = pressClock(createRunningClock({ minutes: 1, delaySeconds: 5 }), 'white', elapsedMs);
  expect(getRemainingMs(clock, 'white', elapsedMs)).toBe(expectedMs);
});

test('time spent paused is not charged, and the delay is not granted again', () => {
  const pausedClock = pauseClock(createRunningClock({ minutes: 1, delaySeconds: 5 }), 7000);
  expect(getRemainingMs(startClock(pausedClock, 500_000), 'white', 501_000)).toBe(57_000);
});

test('the second period is added once, when a player completes its move count', () => {
  let clock = createRunningClock({ minutes: 1, secondPeriod: { afterMoves: 2, addedSeconds: 30 } });
  const whiteTimes = [];
  for (let moveIndex = 0; moveIndex < 3; moveIndex++) {
    clock = pressClock(pressClock(clock, 'white', 0), 'black', 0);
    whiteTimes.push(getRemainingMs(clock, 'white', 0));
  }
  expect(whiteTimes).toEqual([60_000, 90_000, 90_000]);
});

test('a press after the flag has fallen earns no increment', () => {
  const clock = pressClock(
    createRunningClock({ minutes: 1, incrementSeconds: 5 }),
    'white',
    60_000,
  );
  expect(getClockStatus(clock, 60_000)).toBe('flagged');
});

test('time is low from a tenth of the base time', () => {
  const clock = createRunningClock({ minutes: 3 });
  expect([161_999, 162_000].map((nowMs) => isLowOnTime(clock, 'white', nowMs))).toEqual([
    false,
    true,
  ]);
});

test.each([
  ['3+2', { minutes: 3, incrementSeconds: 2 }],
  ['0:30+0', { minutes: 0.5 }],
  ['25 d5', { minutes: 25, delaySeconds: 5 }],
  ['40/90, 30+0', { minutes: 90, secondPeriod: { afterMoves: 40, addedSeconds: 1800 } }],
])('a control is written as %s', (expectedText, options) => {
  expect(formatTimeControl(createTimeControl(options))).toBe(expectedText);
});
