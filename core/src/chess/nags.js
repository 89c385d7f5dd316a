// Numeric annotation glyphs (NAGs): the symbols that the app offers, and how people type them.

function defineGroup(group, rows) {
  return rows.map(([nag, name, symbol, ...aliases]) => ({ nag, name, symbol, aliases, group }));
}

export const NAGS = [
  ...defineGroup('move', [
    [3, 'brilliant', '!!', '‼'],
    [1, 'good', '!'],
    [5, 'interesting', '!?', '⁉'],
    [6, 'dubious', '?!', '⁈'],
    [2, 'mistake', '?'],
    [4, 'blunder', '??', '⁇'],
    [7, 'onlyMove', '□'],
  ]),
  ...defineGroup('position', [
    [18, 'whiteWinning', '+−', '+-', '+–', '+--'],
    [16, 'whiteBetter', '±', '+/-', '+/−', '+/–'],
    [14, 'whiteSlightlyBetter', '⩲', '+/=', '+='],
    [10, 'equal', '='],
    [13, 'unclear', '∞', '~', 'inf'],
    [15, 'blackSlightlyBetter', '⩱', '=/+', '=+'],
    [17, 'blackBetter', '∓', '-/+', '−/+', '–/+'],
    [19, 'blackWinning', '−+', '-+', '–+', '--+'],
  ]),
  ...defineGroup('observation', [
    [146, 'novelty', 'N', 'TN'],
    [22, 'zugzwang', '⨀'],
    [32, 'development', '⟳'],
    [36, 'initiative', '↑'],
    [40, 'attack', '→'],
    [44, 'compensation', '=/∞', '=∞', '=/~'],
    [132, 'counterplay', '⇆'],
    [138, 'timeTrouble', '⨁'],
    [140, 'withIdea', '∆', 'Δ'],
    [142, 'betterIs', '⌓'],
  ]),
];

// Other programs use these numbers for the same symbols, mostly as Black's counterpart.
const EQUIVALENT_NAGS = {
  8: 7,
  11: 10,
  12: 10,
  20: 18,
  21: 19,
  23: 22,
  33: 32,
  37: 36,
  41: 40,
  45: 44,
  133: 132,
  139: 138,
};

const DEFINITIONS_BY_NAG = new Map(NAGS.map((definition) => [definition.nag, definition]));

export const NAGS_BY_SPELLING = new Map(
  NAGS.flatMap(({ nag, symbol, aliases }) => [symbol, ...aliases].map((text) => [text, nag])),
);

export function findNagDefinition(nag) {
  return DEFINITIONS_BY_NAG.get(EQUIVALENT_NAGS[nag] ?? nag) ?? null;
}

export function getNagSymbol(nag) {
  return findNagDefinition(nag)?.symbol ?? `$${nag}`;
}
