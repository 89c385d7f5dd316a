// A solver's Glicko-2 rating. The app applies attempts too, so that the rating moves offline.
import { Glicko2 } from 'glicko2';

export const INITIAL_PROGRESS = {
  rating: 1500,
  deviation: 350,
  volatility: 0.06,
  attemptCount: 0,
  solvedCount: 0,
};

/** Rates one attempt as a game against the puzzle, in a rating period of its own. */
export function applyAttempt(progress, puzzle, isSolved) {
  const ranking = new Glicko2();
  const solver = ranking.makePlayer(progress.rating, progress.deviation, progress.volatility);
  const opponent = ranking.makePlayer(puzzle.rating, puzzle.ratingDeviation);
  ranking.updateRatings([[solver, opponent, Number(isSolved)]]);
  return {
    rating: solver.getRating(),
    deviation: solver.getRd(),
    volatility: solver.getVol(),
    attemptCount: progress.attemptCount + 1,
    solvedCount: progress.solvedCount + Number(isSolved),
  };
}
