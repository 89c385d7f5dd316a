import { getSurname, normalizeName } from '@rookscout/core/players/names.js';

const getGivenName = (name) => (name.split(',')[1] ?? '').trim();

/** Returns the shortest prefix of `givenName` that starts none of `otherGivenNames`. */
function abbreviateGivenName(givenName, otherGivenNames) {
  for (let length = 1; length < givenName.length; length++) {
    const prefix = givenName.slice(0, length);
    const isUnique = !otherGivenNames.some((other) => other.startsWith(prefix));
    if (isUnique && !/[\s.-]$/.test(prefix)) return `${prefix}.`;
  }
  return givenName;
}

function shortenName(name, namesakes) {
  if (namesakes.length === 0) return getSurname(name);
  // The given name goes first, so that an ellipsis cannot remove it.
  const givenName = abbreviateGivenName(getGivenName(name), namesakes.map(getGivenName));
  return `${givenName} ${getSurname(name)}`.trim();
}

/** Maps each of `names` to its surname, or to 'M. Berg' if another has that surname. */
export function shortenPlayerNames(names) {
  const namesBySurname = new Map();
  for (const name of names) {
    const surname = normalizeName(getSurname(name));
    namesBySurname.set(surname, [...(namesBySurname.get(surname) ?? []), name]);
  }
  const shortNames = new Map();
  for (const group of namesBySurname.values()) {
    for (const name of group) {
      const namesakes = group.filter((other) => other !== name);
      shortNames.set(name, shortenName(name, namesakes));
    }
  }
  return shortNames;
}
