// A review is plain data that is stored with its game: `{ startFen, moves, evaluations }`.
// `moves` is the main line in UCI, and `evaluations[ply]` is null or `{ scoreCp, mate, pv, pass }`
// for the position after that many plies. Labels and accuracy are derived from it.
import { z } from 'zod';
import { getOppositeColor, getTurn } from '../../chess/fen.js';
import { getMainLine } from '../../chess/game.js';
import { NULL_MOVE_UCI } from '../../chess/moveText.js';
import { EngineLineSchema } from '../../contracts/engine.js';
import { judgeMove } from './judgement.js';

export const MAX_REVIEW_PLY_COUNT = 600;

const ReviewSchema = z.object({
  startFen: z.string(),
  moves: z.array(z.string()),
  evaluations: z.array(EngineLineSchema.safeExtend({ pass: z.literal([1, 2, 3]) }).nullable()),
});

/** Returns a review of `game`'s main line, with what still applies of `storedReview`. */
export function createReview(game, storedReview = null) {
  const moves = getMainLine(game)
    .slice(0, MAX_REVIEW_PLY_COUNT)
    .map((node) => node.uci);
  const evaluations = Array(moves.length + 1).fill(null);
  // A stored review may have been synced from another version of the app.
  const { data: stored } = ReviewSchema.safeParse(storedReview);
  if (stored?.startFen === game.startFen) {
    for (let ply = 0; ply <= moves.length; ply += 1) {
      evaluations[ply] = stored.evaluations[ply] ?? null;
      if (stored.moves[ply] !== moves[ply]) break;
    }
  }
  return { startFen: game.startFen, moves, evaluations };
}

/** Lists the moves whose both positions are evaluated, as `{ ply, uci, color, before, after }`. */
export function listEvaluatedMoves({ startFen, moves, evaluations }) {
  const firstColor = getTurn(startFen);
  return moves
    .map((uci, index) => ({
      ply: index + 1,
      uci,
      color: index % 2 === 0 ? firstColor : getOppositeColor(firstColor),
      before: evaluations[index],
      after: evaluations[index + 1],
    }))
    .filter(({ uci, before, after }) => uci !== NULL_MOVE_UCI && before && after);
}

/** Keeps whole lines only where a move is marked, which makes a finished review much smaller. */
export function trimReview(review) {
  const markedPlies = new Set(
    listEvaluatedMoves(review)
      .filter(judgeMove)
      .map((move) => move.ply),
  );
  const evaluations = review.evaluations.map((evaluation, ply) =>
    markedPlies.has(ply + 1) ? evaluation : { ...evaluation, pv: evaluation.pv.slice(0, 1) },
  );
  return { ...review, evaluations };
}
