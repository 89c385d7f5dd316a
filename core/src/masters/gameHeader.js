// The fixed-size header of a packed game. In every field but `result` and `speed`, 0 means unknown.
import { CorruptDataError } from './bytes.js';
import { getBand, getPeriod, makeFacet, SPEEDS } from './facets.js';

export const HEADER_BYTES = 19;

export const RESULTS = ['1-0', '1/2-1/2', '0-1', '*'];
const UNFINISHED = RESULTS.indexOf('*');

const defineField = (byteOffset, bitOffset, bitCount) => ({
  byteOffset,
  bitOffset,
  maxValue: (1 << bitCount) - 1,
});

/** Each field lies within the three bytes at its `byteOffset`. */
export const FIELDS = {
  whiteNameId: defineField(0, 0, 24),
  blackNameId: defineField(3, 0, 24),
  eventId: defineField(6, 0, 24),
  whiteRating: defineField(9, 0, 12),
  blackRating: defineField(9, 12, 12),
  date: defineField(12, 0, 21),
  result: defineField(12, 21, 2),
  hasStartFen: defineField(12, 23, 1),
  round: defineField(15, 0, 8),
  board: defineField(16, 0, 12),
  eco: defineField(16, 12, 9),
  speed: defineField(16, 21, 2),
  isChess960: defineField(16, 23, 1),
};

export function readField(bytes, { byteOffset, bitOffset, maxValue }) {
  const word = bytes[byteOffset] | (bytes[byteOffset + 1] << 8) | (bytes[byteOffset + 2] << 16);
  return (word >> bitOffset) & maxValue;
}

export function writeField(bytes, field, value) {
  const changedBits = (readField(bytes, field) ^ value) << field.bitOffset;
  bytes[field.byteOffset] ^= changedBits;
  bytes[field.byteOffset + 1] ^= changedBits >> 8;
  bytes[field.byteOffset + 2] ^= changedBits >> 16;
}

/** Packed dates sort chronologically. */
export const packDate = (year, month, day) => (year << 9) | (month << 5) | day;
export const getYear = (packedDate) => packedDate >> 9;
export const getMonth = (packedDate) => (packedDate >> 5) & 15;
export const getDay = (packedDate) => packedDate & 31;

const ECO_VOLUMES = 'ABCDE';
const MAX_PACKED_ECO = 100 * ECO_VOLUMES.length;

/** Maps A00–E99 to 1–500, and any other text to 0. */
export function packEco(code) {
  if (!/^[A-E]\d\d/.test(code)) return 0;
  return ECO_VOLUMES.indexOf(code[0]) * 100 + Number(code.slice(1, 3)) + 1;
}

function formatEco(packedEco) {
  if (packedEco === 0) return null;
  const index = packedEco - 1;
  return ECO_VOLUMES[Math.floor(index / 100)] + String(index % 100).padStart(2, '0');
}

function formatRound(round, board) {
  if (round === 0) return null;
  return board === 0 ? String(round) : `${round}.${board}`;
}

/** Returns 0 if either player is unrated. */
export function readRatingSum(bytes) {
  const whiteRating = readField(bytes, FIELDS.whiteRating);
  const blackRating = readField(bytes, FIELDS.blackRating);
  return whiteRating === 0 || blackRating === 0 ? 0 : whiteRating + blackRating;
}

export function readFacet(bytes) {
  const period = getPeriod(getYear(readField(bytes, FIELDS.date)));
  return makeFacet(getBand(readRatingSum(bytes)), readField(bytes, FIELDS.speed), period);
}

/** Unfinished and Chess960 games appear in players' histories, but not in the position index. */
export function isCountedInStatistics(bytes) {
  return readField(bytes, FIELDS.result) !== UNFINISHED && !readField(bytes, FIELDS.isChess960);
}

/** `date` is the integer yyyymmdd, with 0 for each unknown part. */
export function readHeader(bytes) {
  const speed = SPEEDS[readField(bytes, FIELDS.speed)];
  if (bytes.length < HEADER_BYTES || !speed || readField(bytes, FIELDS.eco) > MAX_PACKED_ECO) {
    throw new CorruptDataError('A packed game has a short header, or an unknown speed or ECO code');
  }
  const packedDate = readField(bytes, FIELDS.date);
  return {
    whiteNameId: readField(bytes, FIELDS.whiteNameId),
    blackNameId: readField(bytes, FIELDS.blackNameId),
    eventId: readField(bytes, FIELDS.eventId),
    whiteRating: readField(bytes, FIELDS.whiteRating) || null,
    blackRating: readField(bytes, FIELDS.blackRating) || null,
    date: getYear(packedDate) * 10000 + getMonth(packedDate) * 100 + getDay(packedDate),
    year: getYear(packedDate) || null,
    result: RESULTS[readField(bytes, FIELDS.result)],
    speed,
    round: formatRound(readField(bytes, FIELDS.round), readField(bytes, FIELDS.board)),
    eco: formatEco(readField(bytes, FIELDS.eco)),
    variant: readField(bytes, FIELDS.isChess960) ? 'chess960' : 'standard',
    hasStartFen: readField(bytes, FIELDS.hasStartFen) === 1,
  };
}
