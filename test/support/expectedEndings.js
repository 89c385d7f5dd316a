// The corpus's tablebase positions, with the values that other programs give for each move.
import { readFileSync } from 'node:fs';
import { resolveCorpusPath } from './corpus.js';

export function readExpectedEndings() {
  const text = readFileSync(resolveCorpusPath('tablebase/expected.jsonl'), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Returns `{ label, expected, actual }` for the known `fields` of the position and of each move. */
export function pairValues(ending, answer, fields) {
  const findActual = ({ uci }) => (uci ? answer.moves.find((move) => move.uci === uci) : answer);
  return [ending, ...ending.moves].flatMap((values) =>
    fields
      .filter((field) => values[field] !== null)
      .map((field) => ({
        label: `${ending.fen} ${values.uci ?? ''}: ${field}`,
        expected: values[field],
        actual: findActual(values)[field],
      })),
  );
}

export function listDifferences(ending, answer, fields) {
  if (answer.moves.length !== ending.moves.length) return [`${ending.fen}: move count`];
  return pairValues(ending, answer, fields)
    .filter(({ expected, actual }) => actual !== expected)
    .map(({ label, expected, actual }) => `${label} is ${actual}, expected ${expected}`);
}
