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

/** Compares `fields` of the position and of each move. A null expected value is unknown. */
export function listDifferences(expected, answer, fields) {
  if (answer.moves.length !== expected.moves.length) return [`${expected.fen}: move count`];
  const findActual = ({ uci }) => (uci ? answer.moves.find((move) => move.uci === uci) : answer);
  return [expected, ...expected.moves].flatMap((values) =>
    fields
      .filter((field) => values[field] !== null && values[field] !== findActual(values)[field])
      .map((field) => `${expected.fen} ${values.uci ?? ''}: ${field} should be ${values[field]}`),
  );
}
