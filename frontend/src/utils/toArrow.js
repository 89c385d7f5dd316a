/** Returns the board arrow for the UCI move `uci`. */
export function toArrow(uci, color) {
  return { from: uci.slice(0, 2), to: uci.slice(2, 4), color };
}
