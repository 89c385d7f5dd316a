// A chess clock as immutable state. Time is derived from timestamps, never from counted ticks,
// so it neither drifts nor stops while the app is in the background.
//
// A time control is `{ white, black, secondPeriod }`. Each side is `{ baseSeconds,
// incrementSeconds, delaySeconds }`; `secondPeriod` is `{ afterMoves, addedSeconds }` or null.
import { getOppositeColor } from '../chess/fen.js';
import { SECOND_MS } from '../time.js';

const MAX_LOW_TIME_MS = 60_000;
const LOW_TIME_FRACTION = 0.1;

export function createClock(control) {
  return {
    control,
    turn: 'white',
    hasStarted: false,
    turnStartRemainingMs: {
      white: control.white.baseSeconds * SECOND_MS,
      black: control.black.baseSeconds * SECOND_MS,
    },
    moveCounts: { white: 0, black: 0 },
    elapsedBeforePauseMs: 0,
    runningSinceMs: null,
  };
}

function getTurnElapsedMs({ elapsedBeforePauseMs, runningSinceMs }, nowMs) {
  return elapsedBeforePauseMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

/** The part of this turn's delay that is left, during which the main time stands still. */
export function getRemainingDelayMs(clock, nowMs) {
  const delayMs = clock.control[clock.turn].delaySeconds * SECOND_MS;
  return Math.max(0, delayMs - getTurnElapsedMs(clock, nowMs));
}

export function getRemainingMs(clock, color, nowMs) {
  if (color !== clock.turn) return clock.turnStartRemainingMs[color];
  const delayMs = clock.control[color].delaySeconds * SECOND_MS;
  const chargedMs = Math.max(0, getTurnElapsedMs(clock, nowMs) - delayMs);
  return Math.max(0, clock.turnStartRemainingMs[color] - chargedMs);
}

export function isLowOnTime(clock, color, nowMs) {
  const baseMs = clock.control[color].baseSeconds * SECOND_MS;
  return (
    getRemainingMs(clock, color, nowMs) <= Math.min(MAX_LOW_TIME_MS, baseMs * LOW_TIME_FRACTION)
  );
}

/** Returns 'ready', 'running', 'paused', or 'flagged' once the side to move has no time left. */
export function getClockStatus(clock, nowMs) {
  if (!clock.hasStarted) return 'ready';
  if (getRemainingMs(clock, clock.turn, nowMs) === 0) return 'flagged';
  return clock.runningSinceMs === null ? 'paused' : 'running';
}

/** Starts a ready clock or resumes a paused one. */
export function startClock(clock, nowMs) {
  return clock.runningSinceMs === null
    ? { ...clock, hasStarted: true, runningSinceMs: nowMs }
    : clock;
}

export function pauseClock(clock, nowMs) {
  return { ...clock, elapsedBeforePauseMs: getTurnElapsedMs(clock, nowMs), runningSinceMs: null };
}

/** Ends the turn of `color`. On a ready clock, a press by either player starts White's time. */
export function pressClock(clock, color, nowMs) {
  const status = getClockStatus(clock, nowMs);
  if (status === 'ready') return startClock(clock, nowMs);
  if (status !== 'running' || color !== clock.turn) return clock;

  const { secondPeriod } = clock.control;
  const moveCount = clock.moveCounts[color] + 1;
  const periodSeconds = moveCount === secondPeriod?.afterMoves ? secondPeriod.addedSeconds : 0;
  const addedMs = (clock.control[color].incrementSeconds + periodSeconds) * SECOND_MS;
  return {
    ...clock,
    turn: getOppositeColor(color),
    turnStartRemainingMs: {
      ...clock.turnStartRemainingMs,
      [color]: getRemainingMs(clock, color, nowMs) + addedMs,
    },
    moveCounts: { ...clock.moveCounts, [color]: moveCount },
    elapsedBeforePauseMs: 0,
    runningSinceMs: nowMs,
  };
}
