// Decides which player a name without a FIDE id stands for. Unlike search this is strict: no typos
// and no alternative spellings, because a wrong link would merge two people's games.
import { isFederation } from './federations.js';
import { endsWithAbbreviation, isAscii, normalizeName, splitNameWords } from './names.js';
import { toPhoneticKey } from './phoneticKeys.js';

const FEDERATION_SUFFIX_PATTERN = /\(([A-Z]{3})\)/;

const toIdentityKey = (firstWord, secondWord = '') => `${firstWord} ${secondWord.slice(0, 1)}`;

/** The indexed key of a player's own name: its first word and the initial of its second. */
export const getIdentityKey = (name) => toIdentityKey(...splitNameWords(name));

/** Lists the identity keys that a player could have, whatever the word order of `writtenName`. */
export function listIdentityKeys(writtenName) {
  const words = splitNameWords(writtenName);
  const keys = words.flatMap((word, index) =>
    words.filter((_, other) => other !== index).map((next) => toIdentityKey(word, next)),
  );
  return [...new Set(keys)];
}

/** True if each word of `writtenName` spells or abbreviates a different word of `playerName`. */
function isCompatibleName(writtenName, playerName) {
  const writtenWords = splitNameWords(writtenName);
  const abbreviation = endsWithAbbreviation(writtenName) ? writtenWords.at(-1) : null;
  const remainingWords = splitNameWords(playerName);
  for (const word of writtenWords.sort((left, right) => right.length - left.length)) {
    const isAbbreviated = word.length === 1 || word === abbreviation;
    const index = remainingWords.findIndex((playerWord) =>
      isAbbreviated ? playerWord.startsWith(word) : playerWord === word,
    );
    if (index < 0) return false;
    remainingWords.splice(index, 1);
  }
  return true;
}

/** 'Thomas, Martin' is not 'Martin, Thomas': where both names have a comma, it fixes the order. */
function hasSameWordOrder(writtenName, playerName) {
  if (!writtenName.includes(',') || !playerName.includes(',')) return true;
  return splitNameWords(writtenName)[0] === splitNameWords(playerName)[0];
}

/** Returns those of `players` (`{ name, federation }`) that `writtenName` could stand for. */
export function listNamesakes(writtenName, players) {
  const federation = FEDERATION_SUFFIX_PATTERN.exec(writtenName)?.[1];
  return players.filter(
    (player) =>
      isCompatibleName(writtenName, player.name) &&
      hasSameWordOrder(writtenName, player.name) &&
      (!isFederation(federation) || (player.federation ?? federation) === federation),
  );
}

const toSortedKeys = (name) => splitNameWords(name).map(toPhoneticKey).sort().join(' ');

/** 'Jürgen Müller' is 'Mueller, Juergen', but 'Meier' is not 'Meyer': nothing was transliterated. */
function isSameName(name, otherName) {
  const toComparable = isAscii(name + otherName) ? normalizeName : toSortedKeys;
  return toComparable(name) === toComparable(otherName);
}

/** Tests a name from the user's files, and its FIDE id if tagged, against a player and their links. */
export function isNameOfPlayer({ name, fideId }, { player, links }) {
  const handles = links.map(({ handle }) => handle.toLowerCase());
  if (handles.includes(fideId) || handles.includes(name.toLowerCase())) return true;
  return fideId && player.fideId ? fideId === player.fideId : isSameName(name, player.name);
}
