// Decides where a review spends its nodes. Most moves change nothing, and a short search shows it:
//   pass 1 searches every position briefly, which draws the whole graph;
//   pass 2 searches again on both sides of each swing;
//   pass 3 searches deepest where a move is close to the border between inaccuracy and mistake.
// The plan depends on the review alone, so a stopped review resumes where it was.
import { computeDrop, MIN_DROPS } from './judgement.js';
import { listEvaluatedMoves } from './reviewRecord.js';

export const PASS_NODE_COUNTS = { 1: 22_000, 2: 80_000, 3: 220_000 };

const FIRST_PASS_SHARE = 0.35;
const MIN_SWING = 4;
const BORDERLINE_MARGIN = 2.5;

const isBestMove = ({ before, uci }) => before.pv[0] === uci;

// A gain is a swing too: it means that the search before the move missed something.
function isSwing(move) {
  const hasMateChanged = (move.before.mate === null) !== (move.after.mate === null);
  return Math.abs(computeDrop(move)) >= MIN_SWING || (hasMateChanged && !isBestMove(move));
}

function isBorderline(move) {
  return !isBestMove(move) && Math.abs(computeDrop(move) - MIN_DROPS.mistake) <= BORDERLINE_MARGIN;
}

function listPliesAround(review, isSelected) {
  const moves = listEvaluatedMoves(review).filter(isSelected);
  return [...new Set(moves.flatMap(({ ply }) => [ply - 1, ply]))];
}

/**
 * Lists the searches that are due, as `{ ply, pass }`. Each pass runs backwards, so that the hash
 * table carries what happened later in the game to the earlier positions.
 */
export function listPendingSearches(review) {
  const pliesByPass = [
    review.evaluations.map((_, ply) => ply),
    listPliesAround(review, isSwing),
    listPliesAround(review, isBorderline),
  ];
  return pliesByPass.flatMap((plies, index) =>
    plies
      .map((ply) => ({ ply, pass: index + 1 }))
      .filter(({ ply, pass }) => (review.evaluations[ply]?.pass ?? 0) < pass)
      .reverse(),
  );
}

export function isReviewComplete(review) {
  return listPendingSearches(review).length === 0;
}

/** Estimates the share of the work that is done, from 0 to 1. */
export function estimateReviewProgress(review) {
  const finishedSearches = review.evaluations.filter(Boolean);
  const firstPassProgress = finishedSearches.length / review.evaluations.length;
  if (firstPassProgress < 1) return FIRST_PASS_SHARE * firstPassProgress;

  const countNodes = (searches) =>
    searches.reduce((sum, { pass }) => sum + PASS_NODE_COUNTS[pass], 0);
  const pendingNodeCount = countNodes(listPendingSearches(review));
  if (pendingNodeCount === 0) return 1;
  const spentNodeCount = countNodes(finishedSearches.filter(({ pass }) => pass > 1));
  return 1 - ((1 - FIRST_PASS_SHARE) * pendingNodeCount) / (spentNodeCount + pendingNodeCount);
}
