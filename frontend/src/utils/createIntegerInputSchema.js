import { toLatinDigits } from '@rookscout/core/numbers.js';
import { z } from 'zod';

/** The schema of a whole number from `min` to `max`, typed on any keypad. */
export function createIntegerInputSchema(min, max) {
  return z
    .string()
    .trim()
    .overwrite(toLatinDigits)
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().min(min).max(max));
}
