// The tags that every exported game must have, and the spelling of the tags that the app reads.

export const ROSTER_PLACEHOLDERS = {
  Event: '?',
  Site: '?',
  Date: '????.??.??',
  Round: '?',
  White: '?',
  Black: '?',
  Result: '*',
};

const KNOWN_NAMES = [...Object.keys(ROSTER_PLACEHOLDERS), 'FEN', 'SetUp', 'Variant'];
const NAMES_BY_LOWER_CASE = new Map(KNOWN_NAMES.map((name) => [name.toLowerCase(), name]));

export function normalizeTagName(name) {
  return NAMES_BY_LOWER_CASE.get(name.toLowerCase()) ?? name;
}

export function isPlaceholderTag(name, value) {
  return value === '' || value === ROSTER_PLACEHOLDERS[name];
}
