// The dimensions by which master statistics are filtered: rating band, speed and period.
// Stored data holds indexes into these lists, so they may only be appended to.

export const SPEEDS = ['classical', 'rapid', 'blitz'];
export const RATING_STEP = 100;
export const MAX_RATING = 4000;

/** First years of the periods. Earlier games, and those with no year, form period 0. */
export const PERIOD_START_YEARS = [2000, 2010, 2020, 2025];

const UNRATED_BAND = 0;
const BAND_WIDTH = 2 * RATING_STEP;

export const BAND_COUNT = MAX_RATING / RATING_STEP + 1;

/** `ratingSum` is the sum of both players' ratings, or 0 if either has none. */
export const getBand = (ratingSum) =>
  ratingSum === 0 ? UNRATED_BAND : Math.floor(ratingSum / BAND_WIDTH) + 1;

export const isRatedBand = (band) => band !== UNRATED_BAND;

export const getMinRatingSum = (band) => (isRatedBand(band) ? (band - 1) * BAND_WIDTH : 0);

export function getPeriod(year) {
  let period = 0;
  while (period < PERIOD_START_YEARS.length && year >= PERIOD_START_YEARS[period]) period++;
  return period;
}

/** A facet is a 16-bit integer: band (8 bits), speed index (4), period (4). */
export const makeFacet = (band, speedIndex, period) => (band << 8) | (speedIndex << 4) | period;
export const getFacetBand = (facet) => facet >> 8;

/** Returns a predicate on facets. An unrated game passes only when there is no rating bound. */
export function createFacetFilter({ minRating, maxRating, speeds = SPEEDS, sinceYear = 0 }) {
  const hasRatingBound = minRating !== undefined || maxRating !== undefined;
  const minBand = hasRatingBound ? (minRating ?? 0) / RATING_STEP + 1 : UNRATED_BAND;
  const maxBand = (maxRating ?? MAX_RATING) / RATING_STEP;
  const isSpeedIncluded = SPEEDS.map((speed) => speeds.includes(speed));
  const minPeriod = getPeriod(sinceYear);
  return (facet) => {
    const band = getFacetBand(facet);
    const speedIndex = (facet >> 4) & 15;
    const period = facet & 15;
    return band >= minBand && band <= maxBand && isSpeedIncluded[speedIndex] && period >= minPeriod;
  };
}
