import { z } from 'zod';

const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

// In both Arabic digit blocks, the low four bits of the code point are the digit's value.
export function toLatinDigits(text) {
  return text.replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);
}

/** The schema of a whole number from `min` to `max`, typed on a Latin or an Arabic keypad. */
export function createIntegerInputSchema(min, max) {
  return z
    .string()
    .trim()
    .overwrite(toLatinDigits)
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().min(min).max(max));
}
