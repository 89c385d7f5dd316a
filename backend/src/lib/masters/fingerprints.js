// Keys under which a game is found again when its duplicate is loaded.
import { FIELDS, getYear, HEADER_BYTES, readField } from '@rookscout/core/masters/gameHeader.js';
import { mixInt32 } from '@rookscout/core/masters/hash.js';

const FNV_PRIME = 0x01000193;
const IDENTITY_FIELDS = [FIELDS.whiteNameId, FIELDS.blackNameId, FIELDS.date, FIELDS.round];

/** Covers the moves, result and year, so it is the same however a source spells the names. */
export function computeLooseFingerprint(bytes) {
  let hash = mixInt32(
    getYear(readField(bytes, FIELDS.date)) * 4 + readField(bytes, FIELDS.result) + 1,
  );
  for (let index = HEADER_BYTES; index < bytes.length; index++) {
    hash = Math.imul(hash ^ bytes[index], FNV_PRIME);
  }
  return mixInt32(hash);
}

/** Takes over where too many games share the loose fingerprint, as well-known draws do. */
export function computeStrictFingerprint(bytes, looseFingerprint) {
  let hash = looseFingerprint;
  for (const field of IDENTITY_FIELDS) hash = mixInt32(hash + readField(bytes, field));
  return hash;
}
