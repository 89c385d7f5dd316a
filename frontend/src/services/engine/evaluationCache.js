// The device's EngineEval records: the deepest result for each position and number of lines.
// The cache only saves time, so a storage failure is logged and the engine searches instead.
import { getEvaluationKey } from '@rookscout/core/engine/enginePosition.js';

const MAX_CACHED_EVALUATION_COUNT = 50_000;

const UPSERT_SQL = `
  INSERT OR REPLACE INTO engine_evals (fen_key, variant, multi_pv, depth, nodes, source, lines)
  SELECT ?, ?, ?, ?, ?, ?, ?
  WHERE NOT EXISTS (
    SELECT 1 FROM engine_evals WHERE fen_key = ? AND variant = ? AND multi_pv = ? AND depth > ?
  )`;
const EVICT_SQL = 'DELETE FROM engine_evals WHERE id <= (SELECT max(id) FROM engine_evals) - ?';
const SELECT_SQL = `
  SELECT depth, source, lines FROM engine_evals
  WHERE fen_key = ? AND variant = ? AND multi_pv >= ? AND nodes / multi_pv >= ?
  ORDER BY depth DESC LIMIT 1`;

export function createEvaluationCache({ engineDatabase }) {
  /** Resolves to `{ depth, source, lines }` from a search of at least `nodes` a line, or null. */
  async function readEvaluation({ position, multiPv = 1, nodes = 0 }) {
    const fenKey = getEvaluationKey(position);
    if (!fenKey) return null;
    const result = await engineDatabase
      .execute(SELECT_SQL, [fenKey, position.variant, multiPv, nodes])
      .catch(console.warn);
    const row = result?.rows[0];
    return row ? { ...row, lines: JSON.parse(row.lines).slice(0, multiPv) } : null;
  }

  async function writeEvaluation({ position, multiPv = 1 }, { depth, nodes, source, lines }) {
    const fenKey = getEvaluationKey(position);
    if (!fenKey) return;
    const key = [fenKey, position.variant, multiPv];
    await engineDatabase
      .executeBatch([
        [UPSERT_SQL, [...key, depth, nodes, source, JSON.stringify(lines), ...key, depth]],
        [EVICT_SQL, [MAX_CACHED_EVALUATION_COUNT]],
      ])
      .catch(console.warn);
  }

  return { readEvaluation, writeEvaluation };
}
