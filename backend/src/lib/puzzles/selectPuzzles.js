// Picks a batch of puzzles near a user's rating that the user has not attempted.
import { playUci } from '@rookscout/core/chess/rules.js';
import { PUZZLE_THEMES } from '@rookscout/core/puzzles/themes.js';
import { inArray, sql } from 'drizzle-orm';
import { puzzles } from '../../../db/schema/puzzles.js';
import { readProgress } from './attempts.js';

const BATCH_SIZE = 50;
// The batch is spread out, so that it still fits after the rating has moved offline.
const RATING_OFFSETS = [-300, -200, -120, -50, 0, 50, 120, 200, 300];

function buildThemeCondition(theme) {
  return theme ? sql`themes @> ${JSON.stringify([theme])}::jsonb` : sql`true`;
}

/** Takes the nearest puzzles to each target rating in turn. Every scan follows a rating index. */
function buildNearestIdQuery({ userId, theme, targetRatings }) {
  // OFFSET 0 keeps this a primary key look-up per candidate, whatever the table statistics say.
  const candidates = sql`
    SELECT id, rating FROM puzzles
    WHERE ${buildThemeCondition(theme)} AND NOT EXISTS (
      SELECT FROM puzzle_attempts WHERE user_id = ${userId} AND puzzle_id = puzzles.id OFFSET 0)`;
  return sql`(
    SELECT id FROM unnest(${sql.param(targetRatings)}::integer[]) AS target, LATERAL (
      SELECT id, row_number() OVER (ORDER BY abs(rating - target)) AS distance_rank FROM (
        (${candidates} AND rating >= target ORDER BY rating LIMIT ${BATCH_SIZE})
        UNION ALL
        (${candidates} AND rating < target ORDER BY rating DESC LIMIT ${BATCH_SIZE})
      ) AS neighbours
    ) AS ranked
    GROUP BY id ORDER BY min(distance_rank) LIMIT ${BATCH_SIZE})`;
}

async function listAvailableThemes(db) {
  const probes = PUZZLE_THEMES.map(
    (theme) => sql`(
      SELECT ${theme}::text AS theme FROM puzzles
      WHERE ${buildThemeCondition(theme)} ORDER BY rating LIMIT 1)`,
  );
  const { rows } = await db.execute(sql.join(probes, sql` UNION ALL `));
  return rows.map((row) => row.theme);
}

function toPuzzle({ moves, ...row }) {
  const [lastMove, ...solution] = moves.split(' ');
  return { ...row, fen: playUci(row.previousFen, lastMove).fen, lastMove, solution };
}

export async function selectPuzzles(db, { userId, theme }) {
  const progress = await readProgress(db, userId);
  const targetRatings = RATING_OFFSETS.map((offset) => Math.round(progress.rating) + offset);
  const nearestIds = buildNearestIdQuery({ userId, theme, targetRatings });
  const [rows, availableThemes] = await Promise.all([
    db.select().from(puzzles).where(inArray(puzzles.id, nearestIds)),
    listAvailableThemes(db),
  ]);
  return { puzzles: rows.map(toPuzzle), progress, availableThemes };
}
