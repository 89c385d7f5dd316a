// The dimensions by which master statistics are filtered: rating band, speed and period.
// Stored data holds indexes into these lists, so they may only be appended to.

export const SPEEDS = ['classical', 'rapid', 'blitz'];
export const RATING_STEP = 100;
export const MAX_RATING = 4000;

/** First years of the periods. Earlier games, and those with no year, form period 0. */
export const PERIOD_START_YEARS = [2000, 2010, 2020, 2025];
