// Additive statistics of one position: result counts per move, and its top and newest games.

const RANKED_GAME_COUNT = 4;
// Only engines average 3000. Collections include their games, which rank below all rated humans'.
const MIN_ENGINE_RATING_SUM = 6000;

/** Returns where a game belongs in a list that descends by `field` and then by id. */
function findRank(games, field, value, id) {
  let rank = games.length;
  while (rank > 0) {
    const previous = games[rank - 1];
    if ((previous[field] - value || previous.id - id) > 0) break;
    rank--;
  }
  return rank;
}

function insertRanked(games, rank, game) {
  for (let index = Math.min(games.length, RANKED_GAME_COUNT - 1); index > rank; index--) {
    games[index] = games[index - 1];
  }
  games[rank] = game;
}

export class PositionStatistics {
  constructor() {
    /** Keyed by board move; NO_MOVE counts the games that ended in the position. */
    this.moves = new Map();
    this.topGames = [];
    this.recentGames = [];
  }

  getMoveCounts(move) {
    let counts = this.moves.get(move);
    if (counts === undefined) {
      counts = { move, white: 0, draw: 0, black: 0, ratedCount: 0, ratingSum: 0 };
      this.moves.set(move, counts);
    }
    return counts;
  }

  /** `resultIndex` indexes RESULTS. `ratingSum` is 0 if a player is unrated. */
  countGame(move, resultIndex, ratingSum) {
    const counts = this.getMoveCounts(move);
    if (resultIndex === 0) counts.white++;
    else if (resultIndex === 1) counts.draw++;
    else counts.black++;
    if (ratingSum > 0) counts.ratedCount++;
    counts.ratingSum += ratingSum;
  }

  rankGame(id, ratingSum, date) {
    const strength = ratingSum < MIN_ENGINE_RATING_SUM ? ratingSum : 0;
    const topRank = findRank(this.topGames, 'strength', strength, id);
    const recentRank = findRank(this.recentGames, 'date', date, id);
    if (Math.min(topRank, recentRank) >= RANKED_GAME_COUNT) return;
    const game = { id, ratingSum, strength, date };
    if (topRank < RANKED_GAME_COUNT) insertRanked(this.topGames, topRank, game);
    if (recentRank < RANKED_GAME_COUNT) insertRanked(this.recentGames, recentRank, game);
  }
}
