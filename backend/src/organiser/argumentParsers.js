// Parsers for commander, which puts the argument's name and value before these messages.
import { NewRoundSchema } from '@rookscout/core/contracts/broadcasts.js';
import { InvalidArgumentError } from 'commander';

const ARCHIVE_PATTERN = /\.(zst|gz|zip)$/i;

export const START_TIME_EXAMPLE = '2030-01-31T15:00:00+01:00';

export function parseSeconds(value) {
  if (/^\d+$/.test(value)) return Number(value);
  throw new InvalidArgumentError('Expected whole seconds, such as 900 for 15 minutes.');
}

export function parseStartTime(value) {
  if (NewRoundSchema.shape.startsAt.safeParse(value).success) return value;
  throw new InvalidArgumentError(
    `Expected a time with its UTC offset, such as ${START_TIME_EXAMPLE}.`,
  );
}

export function parsePgnPath(value) {
  if (!ARCHIVE_PATTERN.test(value)) return value;
  throw new InvalidArgumentError('Expected a plain PGN file: decompress it first.');
}
