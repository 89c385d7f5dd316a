// A table entry is one byte: 0 for a draw, otherwise the plies to mate plus 1. The side to move
// mates in an odd number of plies, and is mated in an even number.

export const NO_ENTRY = -1;
export const DRAW = 0;
export const CHECKMATED = 1;
/** The longest mate with five pieces takes 254 plies. */
export const MAX_ENTRY = 255;

export const isLoss = (entry) => (entry & 1) === 1;

/** Rates the position after a move for the mover: quick wins, then draws, then slow losses. */
export function rateSuccessor(entry) {
  if (entry === DRAW) return 0;
  const urgency = MAX_ENTRY + 1 - entry;
  return isLoss(entry) ? urgency : -urgency;
}

/** Returns the plies to mate: negative when being mated, and 0 when drawn or checkmated. */
export function convertToDtm(entry) {
  if (entry === DRAW) return 0;
  return isLoss(entry) ? 1 - entry : entry - 1;
}
