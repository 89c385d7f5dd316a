// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_LATIN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export const computeSum = (values) => values.reduce((sum, value) => sum + value, 0);

export const computeMean = (values) => computeSum(values) / values.length;

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

/** Converts the digits that a localised keypad types. */
export function toLatinDigits(text) {
  return text.replace(NON_LATIN_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}
