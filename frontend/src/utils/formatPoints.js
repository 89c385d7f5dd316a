/** Formats a tournament score: 0, ½, 3, 3½. */
export function formatPoints(points) {
  if (Number.isInteger(points)) return String(points);
  return `${Math.floor(points) || ''}½`;
}
