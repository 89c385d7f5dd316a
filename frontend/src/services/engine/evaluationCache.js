// The device's EngineEval records: the deepest result for each position and number of lines.
// The cache only saves time, so a storage failure is logged and the engine searches instead.
import { getEvaluationKey } from '@rookscout/core/engine/enginePosition.js';

const MAX_CACHED_EVALUATION_COUNT = 50_000;

const UPSERT_SQL = `
  INSERT OR REPLACE INTO engine_evals
    (fen_key, variant, multi_pv, depth, nodes, source, score_cp, mate, pv, other_lines)
  SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?
  WHERE NOT EXISTS (
    SELECT 1 FROM engine_evals WHERE fen_key = ? AND variant = ? AND multi_pv = ? AND depth > ?
  )`;
const EVICT_SQL = 'DELETE FROM engine_evals WHERE id <= (SELECT max(id) FROM engine_evals) - ?';
const SELECT_SQL = `
  SELECT * FROM engine_evals
  WHERE fen_key = ? AND variant = ? AND multi_pv >= ? AND nodes / multi_pv >= ?
  ORDER BY depth DESC LIMIT 1`;

/** `scoreCp`, `mate` and `pv` are the best line's. Each of `otherLines` has those three fields. */
function toEngineEval(row, multiPv) {
  return {
    fenKey: row.fen_key,
    depth: row.depth,
    scoreCp: row.score_cp,
    mate: row.mate,
    pv: JSON.parse(row.pv),
    source: row.source,
    otherLines: JSON.parse(row.other_lines).slice(0, multiPv - 1),
  };
}

export function listEvaluationLines({ scoreCp, mate, pv, otherLines }) {
  return [{ scoreCp, mate, pv }, ...otherLines];
}

export function createEvaluationCache({ engineDatabase }) {
  /** Resolves to the EngineEval of a search of at least `nodes` a line, or to null. */
  async function readEvaluation({ position, multiPv = 1, nodes = 0 }) {
    const fenKey = getEvaluationKey(position);
    if (!fenKey) return null;
    const result = await engineDatabase
      .execute(SELECT_SQL, [fenKey, position.variant, multiPv, nodes])
      .catch(console.warn);
    const row = result?.rows[0];
    return row ? toEngineEval(row, multiPv) : null;
  }

  async function writeEvaluation({ position, multiPv = 1 }, { depth, nodes, source, lines }) {
    const fenKey = getEvaluationKey(position);
    if (!fenKey) return;
    const [{ scoreCp, mate, pv }, ...otherLines] = lines;
    const key = [fenKey, position.variant, multiPv];
    const lineValues = [scoreCp, mate, JSON.stringify(pv), JSON.stringify(otherLines)];
    await engineDatabase
      .executeBatch([
        [UPSERT_SQL, [...key, depth, nodes, source, ...lineValues, ...key, depth]],
        [EVICT_SQL, [MAX_CACHED_EVALUATION_COUNT]],
      ])
      .catch(console.warn);
  }

  return { readEvaluation, writeEvaluation };
}
