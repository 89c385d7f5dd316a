// Restates a tablebase answer in a player's terms: whole moves, and results by colour.
import { getOppositeColor, getTurn } from '../chess/fen.js';
import { CATEGORIES, invertCategory } from '../contracts/tablebase.js';

/** Returns 1 if the side that `category` describes is the better one, -1 if the worse, else 0. */
const getAdvantage = (category) =>
  category === null ? 0 : Math.sign(CATEGORIES.indexOf('draw') - CATEGORIES.indexOf(category));

/** Returns the colour that wins, or would win without the fifty-move rule; null in a draw. */
export function findStrongerColor(fen, category) {
  const advantage = getAdvantage(category);
  if (advantage === 0) return null;
  return advantage > 0 ? getTurn(fen) : getOppositeColor(getTurn(fen));
}

function describeDistance({ category, dtm, dtz, isDtmExact }, precedingPlies) {
  if (getAdvantage(category) === 0) return null;
  const countMoves = (plies) => Math.ceil((Math.abs(plies) + precedingPlies) / 2);
  if (isDtmExact) return { kind: 'mate', moveCount: countMoves(dtm) };
  return dtz === null ? null : { kind: 'zeroing', moveCount: countMoves(dtz) };
}

/** Returns `{ kind: 'mate' | 'zeroing', moveCount }`, or null if there is none. */
export const describePositionDistance = (answer) => describeDistance(answer, 0);

/** Like describePositionDistance, counting the move itself. */
export function describeMoveDistance(move) {
  const distance = describeDistance(move, 1);
  const zeroesAtOnce = move.isZeroing && !move.isDtmExact && getAdvantage(move.category) !== 0;
  return zeroesAtOnce ? { kind: 'zeroing', moveCount: 1 } : distance;
}

/** Splits an answer's moves into `{ category, moves }`, with the category from the mover's view. */
export function groupMoves(moves) {
  const categories = [...new Set(moves.map((move) => move.category))];
  return categories.map((category) => ({
    category: invertCategory(category),
    moves: moves.filter((move) => move.category === category),
  }));
}

/** Returns 'win', 'draw' or 'loss' for `color` with best play, or null if that is unknown. */
export function getProspect(fen, category, color) {
  if (category === null) return null;
  if (['cursed-win', 'draw', 'blessed-loss'].includes(category)) return 'draw';
  return findStrongerColor(fen, category) === color ? 'win' : 'loss';
}
