// Date arithmetic, UTC days, and the clock that production hands to the services.
import { DAY_MS, SECOND_MS } from '@rookscout/core/time.js';

export const systemClock = { now: () => new Date() };

export function addMilliseconds(date, milliseconds) {
  return new Date(date.getTime() + milliseconds);
}

/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function formatUtcDate(date) {
  return date.toISOString().slice(0, 10);
}

export function getNextUtcMidnight(date) {
  return addMilliseconds(new Date(formatUtcDate(date)), DAY_MS);
}

export function getUnixSeconds(date) {
  return Math.floor(date.getTime() / SECOND_MS);
}
