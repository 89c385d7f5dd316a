import { isolateLeftToRight } from './isolateLeftToRight.js';

const SEPARATOR = ' · ';
const RIGHT_TO_LEFT_MARK = '\u200f';

const hasArabicText = (part) => /[\u0600-\u06ff]/.test(part);

/**
 * Joins the parts of a detail line, leaving out the falsy ones. A line with any Arabic part runs
 * right to left, even if it starts with a Latin name.
 */
export function joinDetails(...optionalParts) {
  const parts = optionalParts.filter(Boolean);
  if (!parts.some(hasArabicText)) return parts.join(SEPARATOR);
  const directedParts = parts.map((part) =>
    hasArabicText(part) ? part : isolateLeftToRight(part),
  );
  return RIGHT_TO_LEFT_MARK + directedParts.join(SEPARATOR);
}
