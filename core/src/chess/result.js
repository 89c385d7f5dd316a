// Game results as tournament software and people write them.

function createResult(result, points, isForfeit = false) {
  return Object.freeze({ result, isForfeit, points });
}

const UNFINISHED = createResult('*', null);
const SPELLINGS = [
  [createResult('1-0', [1, 0]), ['1-0']],
  [createResult('0-1', [0, 1]), ['0-1']],
  [createResult('1/2-1/2', [0.5, 0.5]), ['1/2-1/2', '1/2', '=-=', '=', 'draw']],
  [createResult('1-0', [1, 0], true), ['+--', '+/-', '+-', '1-0f', '1-0ff', '1f-0f']],
  [createResult('0-1', [0, 1], true), ['--+', '-/+', '-+', '0-1f', '0-1ff', '0f-1f']],
  [createResult('*', [0, 0], true), ['0-0', '---', '-/-', '0-0f', '0-0ff', '0f-0f']],
];
const RESULTS_BY_SPELLING = new Map(
  SPELLINGS.flatMap(([result, spellings]) => spellings.map((spelling) => [spelling, result])),
);

function normalizeSpelling(text) {
  return text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[:\u2010-\u2015\u2212]/g, '-')
    .replace(/o/g, '0')
    .replace(/½|0?[.,]5|1\u20442/g, '1/2');
}

/** Returns `{ result, isForfeit, points }`. Text that is no known result counts as unfinished. */
export function parseResult(text = '*') {
  return (
    RESULTS_BY_SPELLING.get(text) ?? RESULTS_BY_SPELLING.get(normalizeSpelling(text)) ?? UNFINISHED
  );
}
