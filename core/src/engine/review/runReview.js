// Runs the searches of a review.
//   const review = await runReview({ game, review: createReview(game), evaluatePosition });
import { getMainLine } from '../../chess/game.js';
import { getGameStatus } from '../../chess/rules.js';
import { toEnginePosition } from '../enginePosition.js';
import { DRAW_SCORE } from '../score.js';
import { listPendingSearches, PASS_NODE_COUNTS } from './reviewPlan.js';
import { trimReview } from './reviewRecord.js';

const MAX_LINE_PLY_COUNT = 8;
const CLAIMED_DRAWS = ['threefold_repetition', 'fifty_moves'];

// An engine searches on from a position in which a draw has been claimed.
function hasEndedInClaimedDraw(game, mainLine) {
  if (game.result !== '1/2-1/2') return false;
  const fens = [game.startFen, ...mainLine.map((node) => node.fen)];
  const options = { variant: game.variant, previousFens: fens.slice(0, -1) };
  return CLAIMED_DRAWS.includes(getGameStatus(fens.at(-1), options));
}

/**
 * Completes `review`, or returns it unfinished once `signal` aborts.
 * `evaluatePosition({ position, nodes, signal })` resolves to the best line of a search.
 */
export async function runReview({
  game,
  review: initialReview,
  evaluatePosition,
  signal,
  onProgress,
}) {
  const mainLine = getMainLine(game);
  const drawnPly = hasEndedInClaimedDraw(game, mainLine) ? mainLine.length : null;
  let review = initialReview;

  while (!signal?.aborted) {
    const [nextSearch] = listPendingSearches(review);
    if (!nextSearch) return trimReview(review);
    const { ply, pass } = nextSearch;
    const position = toEnginePosition(game, mainLine.slice(0, ply));
    const line =
      ply === drawnPly
        ? { ...DRAW_SCORE, pv: [] }
        : await evaluatePosition({ position, nodes: PASS_NODE_COUNTS[pass], signal });
    if (signal?.aborted) break;
    const evaluations = [...review.evaluations];
    evaluations[ply] = { ...line, pv: line.pv.slice(0, MAX_LINE_PLY_COUNT), pass };
    review = { ...review, evaluations };
    onProgress?.(review);
  }
  return review;
}
