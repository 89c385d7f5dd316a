// Builds the reply for a position from its distance-to-mate entries and its Syzygy values.
import { isInCheck } from '@rookscout/core/board/attacks.js';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { formatUci } from '@rookscout/core/board/moves.js';
import { formatSan } from '@rookscout/core/board/san.js';
import { CATEGORIES, invertCategory } from '@rookscout/core/contracts/tablebase.js';
import { describeOutcome, FIFTY_MOVE_PLIES, isContradiction } from './outcomes.js';
import { evaluateAfterMove, isCapture, isZeroingMove, readPlacement } from './positions.js';

/** The categories of moves from best to worst. An unknown result is better than a known loss. */
const MOVE_ORDER = CATEGORIES.toReversed().toSpliced(-2, 0, null);
const UNCERTAIN_CATEGORIES = [null, 'maybe-win', 'maybe-loss'];

/** Exact mates come first. Beyond them, only zeroing the counter soonest is sure to progress. */
function getDistance({ dtm, dtz, isDtmExact, isZeroing }) {
  if (isDtmExact) return Math.abs(dtm);
  return FIFTY_MOVE_PLIES + 1 + (isZeroing ? 0 : Math.abs(dtz ?? dtm ?? 1));
}

/** Orders drawing moves as a player would: take material, else keep it and keep the game going. */
function rateConcession(board, move) {
  if (isCapture(board, move)) return -1;
  return evaluateAfterMove(board, move, (child) => {
    const replies = generateLegalMoves(child);
    return Number(replies.length === 0 || replies.some((reply) => isCapture(child, reply)));
  });
}

function compareMoves(left, right) {
  const rank = MOVE_ORDER.indexOf(left.category);
  const direction = rank <= MOVE_ORDER.indexOf('draw') ? 1 : -1;
  return (
    rank - MOVE_ORDER.indexOf(right.category) ||
    direction * (getDistance(left) - getDistance(right)) ||
    direction * (Math.abs(left.dtz) - Math.abs(right.dtz)) ||
    left.concession - right.concession ||
    (left.uci < right.uci ? -1 : 1)
  );
}

/** Looking one move ahead can settle what the position's own values leave open. */
function refineOutcome(outcome, moves) {
  const [bestMove] = moves;
  const isBestKnown = bestMove.category === 'loss' || moves.every((move) => move.category !== null);
  if (!isBestKnown) return outcome;
  const continuesMate = bestMove.isDtmExact && Math.abs(outcome.dtm) === Math.abs(bestMove.dtm) + 1;
  const isUncertain = UNCERTAIN_CATEGORIES.includes(outcome.category);
  return {
    ...outcome,
    category: isUncertain ? invertCategory(bestMove.category) : outcome.category,
    isDtmExact: outcome.isDtmExact || continuesMate,
  };
}

/** `entries` and `syzygyValues` (or null) describe `board`, then the position after each move. */
export function buildAnswer({ board, halfmoveClock, legalMoves, entries, syzygyValues }) {
  const isDamaged = syzygyValues?.some((values, index) => isContradiction(entries[index], values));
  const describePosition = (index, position) =>
    describeOutcome(position, entries[index], isDamaged ? undefined : syzygyValues?.[index]);

  function describeMove(move, moveIndex) {
    const san = formatSan(board, move);
    const isZeroing = isZeroingMove(board, move);
    const outcome = describePosition(moveIndex + 1, {
      pieces: evaluateAfterMove(board, move, readPlacement).pieces,
      halfmoveClock: isZeroing ? 0 : halfmoveClock + 1,
      isCheckmate: san.endsWith('#'),
    });
    const concession = outcome.category === 'draw' ? rateConcession(board, move) : 0;
    return { uci: formatUci(move), san, isZeroing, ...outcome, concession };
  }

  const moves = legalMoves
    .map(describeMove)
    .sort(compareMoves)
    .map(({ concession, ...move }) => move);
  const outcome = describePosition(0, {
    pieces: readPlacement(board).pieces,
    halfmoveClock,
    isCheckmate: moves.length === 0 && isInCheck(board, board.turn),
  });
  const isOver = moves.length === 0 || halfmoveClock >= FIFTY_MOVE_PLIES;
  return { ...(isOver ? outcome : refineOutcome(outcome, moves)), moves };
}
