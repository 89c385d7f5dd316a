import { getNagSymbol } from '@rookscout/core/chess/nags.js';
import { SEVERITY_NAGS } from '@rookscout/core/engine/review/judgement.js';

/** The colour role of each severity. It always appears together with the symbol. */
export const SEVERITY_COLORS = { inaccuracy: 'warning', mistake: 'mistake', blunder: 'danger' };

export function getSeveritySymbol(severity) {
  return getNagSymbol(SEVERITY_NAGS[severity]);
}
