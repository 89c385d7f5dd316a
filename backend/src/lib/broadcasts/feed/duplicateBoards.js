// Finds the finished boards of a push that the event seems to count twice. Both are kept, since
// players do repeat a result or a short draw, and the organiser decides.
import { sql } from 'drizzle-orm';
import {
  broadcastGames as games,
  broadcastRounds as rounds,
} from '../../../../db/schema/broadcasts.js';
import { LONG_GAME_PLY_COUNT } from './compareGames.js';

// The label of hasSameLabel in compareGames.js.
const selectLabel = (alias) =>
  sql.raw(`ARRAY[COALESCE(${alias}.headers->>'Round', ${alias}.headers->>'Date'),
    ${alias}.headers->>'Board']`);

/** Resolves to a `{ digest, reason, text }` for each stored game of `digests` that has a twin. */
export async function findDuplicateBoards(transaction, roundId, digests) {
  const { rows } = await transaction.execute(sql`
    SELECT game.id, game.digest, twin.id AS twin_id, twin_round.name AS round_name
    FROM ${games} AS game
    CROSS JOIN LATERAL (
      SELECT other.id, other.round_id FROM ${games} AS other
      WHERE other.white_id = game.white_id AND other.black_id = game.black_id
        AND other.id <> game.id AND other.fen = game.fen AND other.result = game.result
        AND (other.round_id <> game.round_id OR other.ordinal < game.ordinal)
        AND (game.ply >= ${LONG_GAME_PLY_COUNT} OR ${selectLabel('other')} = ${selectLabel('game')})
      LIMIT 1
    ) AS twin
    JOIN ${rounds} AS twin_round ON twin_round.id = twin.round_id
    WHERE game.round_id = ${roundId} AND game.result <> '*'
      AND game.digest = ANY(${sql.param(digests)}::text[])
    ORDER BY game.ordinal`);
  return rows.map((row) => ({
    digest: row.digest,
    reason: 'duplicate_board',
    text: `Game ${row.id} has the players, final position and result of game ${row.twin_id} in "${row.round_name}", and both count. Delete one, or give them different Round tags if both were played`,
  }));
}
