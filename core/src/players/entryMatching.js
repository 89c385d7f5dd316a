// Chooses among the players whose names fit a row of an entry list, by its federation and rating.
import { getFederationCountry } from './federations.js';
import { hasGames } from './nameRanking.js';

const MAX_CANDIDATES = 4;
const FEDERATION_PENALTY = 500;
const MAX_RATING_PENALTY = 600;
/** A list's rating may be months old, or for another time control. */
const RATING_TOLERANCE = 250;
/** The lead over the second candidate that makes a match certain. */
const CERTAIN_MARGIN = 100;

function computeDetailPenalty({ federation, rating }, record) {
  const ratings = [record.standardRating, record.rapidRating, record.blitzRating].filter(Boolean);
  const ratingGaps = rating ? ratings.map((known) => Math.abs(known - rating)) : [];
  const ratingPenalty = ratingGaps.length > 0 ? Math.min(MAX_RATING_PENALTY, ...ratingGaps) : 0;
  // Anyone may be entered under FIDE's neutral flag, which has no country.
  const isOtherFederation =
    [federation, record.federation].every(getFederationCountry) && federation !== record.federation;
  return ratingPenalty + (isOtherFederation ? FEDERATION_PENALTY : 0);
}

/** `nameMatches` come from rankByName. Returns `{ records, isCertain }`, best first. */
export function chooseEntryCandidates(entry, nameMatches) {
  const candidates = nameMatches
    .map((match) => {
      const detailPenalty = computeDetailPenalty(entry, match.record);
      return { ...match, detailPenalty, totalPenalty: match.penalty + detailPenalty };
    })
    .sort((left, right) => left.totalPenalty - right.totalPenalty || right.score - left.score)
    .slice(0, MAX_CANDIDATES);
  const [best, second] = candidates;
  // An exact namesake without games may not be the one meant, if a known player fits the details.
  const isRival = (other) =>
    hasGames(other) && other.score > best.score && other.detailPenalty <= best.detailPenalty;
  const isCertain =
    Boolean(best?.hasAllWords) &&
    best.detailPenalty <= RATING_TOLERANCE &&
    (hasGames(best) || !candidates.some(isRival)) &&
    (!second || second.totalPenalty - best.totalPenalty >= CERTAIN_MARGIN);
  return { records: candidates.map(({ record }) => record), isCertain };
}
