// The rows that a push reads and writes, inside the transaction that holds the round's lock.
import { and, eq, getTableColumns, gt, inArray, or, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  broadcastEvaluations as evaluations,
  broadcastGames as games,
  broadcastPlayers as players,
  broadcastRounds as rounds,
} from '../../../../db/schema/broadcasts.js';

const PLAYER_FIELDS = ['name', 'nameKeys', 'fideId', 'title', 'rating', 'team'];

function upsertRows(transaction, table, rows, fields) {
  const toAssignment = (field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`];
  return transaction
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(fields.map(toAssignment)) });
}

/** `moves` is null for a game whose digest is in `unchangedDigests`. */
export function readStoredGames(transaction, roundId, unchangedDigests) {
  const isChanged = sql`${games.digest} <> ALL(${sql.param(unchangedDigests)}::text[])`;
  return transaction
    .select({
      ...getTableColumns(games),
      moves: sql`CASE WHEN ${isChanged} THEN ${games.moves} END`,
    })
    .from(games)
    .where(eq(games.roundId, roundId))
    .orderBy(games.ordinal);
}

export async function readMovesById(transaction, gameIds) {
  if (gameIds.length === 0) return new Map();
  const rows = await transaction
    .select({ id: games.id, moves: games.moves })
    .from(games)
    .where(inArray(games.id, gameIds));
  return new Map(rows.map(({ id, moves }) => [id, moves]));
}

/** Reads the games of every round for each `{ pairingKey, whiteId, blackId }` of `pairings`. */
export function readGamesOfPairings(transaction, pairings) {
  const pairingRows = sql`json_to_recordset(${JSON.stringify(pairings)})
    AS pairing ("pairingKey" text, "whiteId" uuid, "blackId" uuid)`;
  return transaction
    .select({
      ...getTableColumns(games),
      roundName: rounds.name,
      pairingKey: sql`pairing."pairingKey"`,
    })
    .from(games)
    .innerJoin(
      pairingRows,
      sql`${games.whiteId} = pairing."whiteId" AND ${games.blackId} = pairing."blackId"`,
    )
    .innerJoin(rounds, eq(rounds.id, games.roundId));
}

export function listChangedGames(entries, storedGames) {
  const storedDigests = new Set(storedGames.map((game) => game.digest));
  return entries
    .filter(({ digest, game }) => game && !storedDigests.has(digest))
    .map(({ digest, game }) => ({ ...game, digest }));
}

export function readPlayers(transaction, broadcastId) {
  return transaction.select().from(players).where(eq(players.broadcastId, broadcastId));
}

export async function savePlayers(transaction, changedPlayers) {
  if (changedPlayers.length === 0) return;
  await upsertRows(transaction, players, changedPlayers, PLAYER_FIELDS);
}

async function deleteWithdrawnEvaluations(transaction, changes) {
  const conditions = changes
    .filter((change) => change.hasWithdrawnMoves)
    .map(({ game, keptPlyCount }) =>
      and(eq(evaluations.gameId, game.id), gt(evaluations.ply, keptPlyCount)),
    );
  if (conditions.length > 0) await transaction.delete(evaluations).where(or(...conditions));
}

// Inserted in ply order, because the workers take the highest id first.
function queueEvaluations(transaction, changes) {
  const ranges = changes.map(({ game, keptPlyCount }) => ({
    game_id: game.id,
    first_ply: keptPlyCount + 1,
    last_ply: game.ply,
  }));
  return transaction.execute(sql`
    INSERT INTO ${evaluations} (game_id, ply)
    SELECT game_id, ply
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS (game_id uuid, first_ply int, last_ply int),
      generate_series(first_ply, last_ply) AS ply
    ORDER BY ply`);
}

export async function saveGameChanges(transaction, changes) {
  const rows = changes.map((change) => change.game);
  await upsertRows(transaction, games, rows, Object.keys(rows[0]));
  await deleteWithdrawnEvaluations(transaction, changes);
  await queueEvaluations(transaction, changes);
}
