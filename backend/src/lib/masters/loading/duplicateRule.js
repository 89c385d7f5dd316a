// When two records are the same game. docs/master-database.md states the rule.
import { areBytesEqual } from '@rookscout/core/masters/bytes.js';
import {
  FIELDS,
  getDay,
  getMonth,
  getYear,
  HEADER_BYTES,
  readField,
} from '@rookscout/core/masters/gameHeader.js';
import { removeNamesakeNumber, splitNameWords } from '@rookscout/core/players/names.js';

// Two players may repeat a short draw in a later round of the same day, but not a long game.
const MIN_LONG_GAME_BYTES = HEADER_BYTES + 60;

const EQUAL_FIELDS = [FIELDS.result, FIELDS.hasStartFen, FIELDS.isChess960];
const ROUND_FIELDS = [FIELDS.round, FIELDS.board];
export const NAME_FIELDS = [FIELDS.whiteNameId, FIELDS.blackNameId];

const areEqualOrUnknown = (left, right) => left === right || left === 0 || right === 0;

export const hasEqualFields = (left, right, fields) =>
  fields.every((field) => readField(left, field) === readField(right, field));

function areDatesCompatible(left, right) {
  return (
    getYear(left) === getYear(right) &&
    areEqualOrUnknown(getMonth(left), getMonth(right)) &&
    areEqualOrUnknown(getDay(left), getDay(right))
  );
}

/** Compares two packed games in everything but their players. */
export function hasSameMovesAndDate(left, right) {
  return (
    left.length === right.length &&
    hasEqualFields(left, right, EQUAL_FIELDS) &&
    areDatesCompatible(readField(left, FIELDS.date), readField(right, FIELDS.date)) &&
    areBytesEqual(left.subarray(HEADER_BYTES), right.subarray(HEADER_BYTES)) &&
    (left.length >= MIN_LONG_GAME_BYTES ||
      ROUND_FIELDS.every((field) =>
        areEqualOrUnknown(readField(left, field), readField(right, field)),
      ))
  );
}

const isAbbreviationOf = (prefix, word) => !/\d/.test(prefix) && word.startsWith(prefix);

function haveCompatibleWords(names) {
  const [shorter, longer] = names
    .map((name) => splitNameWords(removeNamesakeNumber(name)))
    .sort((first, second) => first.length - second.length);
  const hasCounterpart = (word) =>
    longer.some(
      (other) => word === other || isAbbreviationOf(word, other) || isAbbreviationOf(other, word),
    );
  return shorter.some((word) => longer.includes(word)) && shorter.every(hasCounterpart);
}

/** 'Van der Berg,A' → 'VanderBerg,A' */
const joinSurname = (name) => name.replace(/^[^,]*,/, (surname) => surname.replace(/[ -]/g, ''));

/** Compares two `{ name, fideId }` labels, such as "Carlsen,M" and "Magnus Carlsen". */
export function mayBeSamePlayer(left, right) {
  if (left.fideId && right.fideId) return left.fideId === right.fideId;
  if (left.name === right.name) return true;
  const names = [left.name, right.name];
  return haveCompatibleWords(names) || haveCompatibleWords(names.map(joinSurname));
}
