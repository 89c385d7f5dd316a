import { findNagDefinition } from '@rookscout/core/chess/nags.js';

const COLOR_ROLES_BY_NAME = {
  brilliant: 'accent',
  good: 'accent',
  interesting: 'secondary',
  dubious: 'warning',
  mistake: 'mistake',
  blunder: 'danger',
};

/** Returns `{ symbol, colorRole }` for the one of `nags` that judges the move, or null. */
export function findMoveJudgement(nags) {
  for (const nag of nags) {
    const definition = findNagDefinition(nag);
    const colorRole = COLOR_ROLES_BY_NAME[definition?.name];
    if (colorRole) return { symbol: definition.symbol, colorRole };
  }
  return null;
}
