import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@rookscout/core/time.js';

const padDigits = (count) => String(count).padStart(2, '0');

/** Formats whole seconds as a chess clock shows them: 1:29:50, 9:05, 0:07. */
export function formatClockTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
