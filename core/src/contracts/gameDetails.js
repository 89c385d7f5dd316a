// The PGN headers that a user can edit, and the rules for each.
import { z } from 'zod';
import { toLatinDigits } from '../numbers.js';

const MAX_HEADER_LENGTH = 255;
// Stands for an unknown year, in which February 29 may exist.
const LEAP_YEAR = 2000;
const DATE_PATTERN = /^(\d{4}|\?{4})\.(0[1-9]|1[0-2]|\?\?)\.(0[1-9]|[12]\d|3[01]|\?\?)$/;

/** Completes "2026-3" to PGN's "2026.03.??". */
function normalizeDate(text) {
  if (text === '') return text;
  const [year, month = '??', day = '??', ...extraParts] = toLatinDigits(text).split(/[./-]/);
  return [year, month.padStart(2, '0'), day.padStart(2, '0'), ...extraParts].join('.');
}

function isPossibleDate(date) {
  if (!DATE_PATTERN.test(date)) return false;
  const [year, month, day] = date.split('.').map(Number);
  if (Number.isNaN(month) || Number.isNaN(day)) return true;
  return new Date(Date.UTC(year || LEAP_YEAR, month - 1, day)).getUTCDate() === day;
}

const TextSchema = z.string().trim().max(MAX_HEADER_LENGTH);
const RatingSchema = z
  .string()
  .trim()
  .overwrite(toLatinDigits)
  .regex(/^\d{0,4}$/);
const DateSchema = TextSchema.transform(normalizeDate).refine(
  (date) => date === '' || isPossibleDate(date),
);

const SCHEMAS_BY_HEADER = {
  White: TextSchema,
  WhiteElo: RatingSchema,
  Black: TextSchema,
  BlackElo: RatingSchema,
  Event: TextSchema,
  Round: TextSchema,
  Site: TextSchema,
  Date: DateSchema,
  Result: z.enum(['1-0', '1/2-1/2', '0-1', '*']),
};

export function getGameDetails(headers) {
  return Object.fromEntries(
    Object.keys(SCHEMAS_BY_HEADER).map((name) => [name, headers[name] ?? '']),
  );
}

/** An imported value that breaks a rule is accepted for as long as it is left unchanged. */
export function createGameDetailsSchema(initialDetails) {
  const entries = Object.entries(SCHEMAS_BY_HEADER).map(([name, schema]) => [
    name,
    z.literal(initialDetails[name]).or(schema),
  ]);
  return z.object(Object.fromEntries(entries));
}
