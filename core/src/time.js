// Units of time.
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 60 * SECONDS_PER_MINUTE;

export const SECOND_MS = 1000;
export const MINUTE_MS = SECONDS_PER_MINUTE * SECOND_MS;
export const HOUR_MS = SECONDS_PER_HOUR * SECOND_MS;
export const DAY_MS = 24 * HOUR_MS;
