// Converts a broadcast's boards and moves to what the board parts show.
import { parseResult } from '@rookscout/core/chess/result.js';
import { formatPoints } from '../../utils/formatPoints.js';

const OUTCOMES_BY_POINTS = {
  1: { forfeitSymbol: '+', colorRole: 'accent' },
  0.5: { colorRole: 'secondary' },
  0: { forfeitSymbol: '−', colorRole: 'muted' },
};

/** Returns `{ symbol, colorRole }` for one side, or null while the game is unfinished. */
export function describeOutcome(result, color) {
  const { points, isForfeit } = parseResult(result);
  if (!points) return null;
  const ownPoints = points[color === 'white' ? 0 : 1];
  const { forfeitSymbol, colorRole } = OUTCOMES_BY_POINTS[ownPoints];
  return { colorRole, symbol: isForfeit ? forfeitSymbol : formatPoints(ownPoints) };
}

/** Returns the engine score of a board or a move, or null if it has none yet. */
export function toScore({ evalCp, mate }) {
  return evalCp === null && mate === null ? null : { scoreCp: evalCp, mate };
}

/** 'GM 2750', with a no-break space. */
export function formatStrength({ title, rating }) {
  return [title, rating].filter(Boolean).join('\u00a0');
}
