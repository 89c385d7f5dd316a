// Picks the strongest and newest games, where the database has more than a pack may hold.
import { FIELDS, getYear, readField } from '@rookscout/core/masters/gameHeader.js';
import { scanGames } from '../masters/gameBlocks.js';

const RATING_POINTS_PER_YEAR = 10;
// Ratings began in 1970. Earlier games were recorded because masters played them.
const FIRST_RATED_YEAR = 1970;
const HISTORIC_RATING = 2600;
const UNKNOWN_RATING = 1800;
const SCORE_COUNT = 2 ** 16;

function scoreGame(bytes) {
  const year = getYear(readField(bytes, FIELDS.date));
  const assumedRating = year > 0 && year < FIRST_RATED_YEAR ? HISTORIC_RATING : UNKNOWN_RATING;
  const whiteRating = readField(bytes, FIELDS.whiteRating) || assumedRating;
  const blackRating = readField(bytes, FIELDS.blackRating) || assumedRating;
  return (
    ((whiteRating + blackRating) >> 1) +
    RATING_POINTS_PER_YEAR * Math.max(0, year - FIRST_RATED_YEAR)
  );
}

/** Returns flags, by game id, of the `gameCount` games with the highest score. */
export async function selectGames(build, gameCount) {
  const lastId = build.manifest.nextGameId - 1;
  const scores = new Uint16Array(lastId + 1);
  const histogram = new Uint32Array(SCORE_COUNT);
  await scanGames(build, { firstId: 1, lastId }, (id, bytes) => {
    scores[id] = scoreGame(bytes);
    histogram[scores[id]]++;
  });

  let minScore = SCORE_COUNT - 1;
  let remainingCount = gameCount;
  while (histogram[minScore] < remainingCount) remainingCount -= histogram[minScore--];

  const flags = new Uint8Array(lastId + 1);
  for (let id = lastId; id > 0; id--) {
    if (scores[id] > minScore || (scores[id] === minScore && remainingCount-- > 0)) flags[id] = 1;
  }
  return flags;
}
