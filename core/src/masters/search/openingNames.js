// Finds named openings by the words of their name.
import { listOpenings } from '../../chess/openings.js';
import { splitNameWords } from '../../players/names.js';

const toSearchText = (text) => ` ${splitNameWords(text).join(' ')}`.replace('defence', 'defense');

/** Resolves to `findOpenings(text)`, which returns `{ name, eco, fenKeys }`, the most general first. */
export async function loadOpeningSearch() {
  const openingByName = new Map();
  for (const { name, eco, fenKey } of await listOpenings()) {
    if (!openingByName.has(name)) {
      openingByName.set(name, { name, eco, fenKeys: [], searchText: toSearchText(name) });
    }
    openingByName.get(name).fenKeys.push(fenKey);
  }
  const openings = [...openingByName.values()].sort(
    (left, right) => left.name.length - right.name.length,
  );

  return function findOpenings(text) {
    const prefixes = toSearchText(text).match(/ \w+/g);
    if (!prefixes) return [];
    const matches = openings.filter(({ searchText }) =>
      prefixes.every((prefix) => searchText.includes(prefix)),
    );
    return [...new Set([openingByName.get(text), ...matches])].filter(Boolean);
  };
}
