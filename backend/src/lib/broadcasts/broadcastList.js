// Reads broadcasts with their rounds.
import { desc, eq, inArray, sql } from 'drizzle-orm';
import { broadcastRounds as rounds, broadcasts } from '../../../db/schema/broadcasts.js';
import { createNotFoundError, formatRound } from './rounds.js';

const MAX_LISTED_BROADCASTS = 100;

/** Returns those of `broadcastIds` that exist, in the same order. */
export async function readBroadcasts({ db, clock }, broadcastIds) {
  const { id, name, location, format, speed, delaySeconds } = broadcasts;
  const rows = await db
    .select({ broadcast: { id, name, location, format, speed, delaySeconds }, round: rounds })
    .from(broadcasts)
    .leftJoin(rounds, eq(rounds.broadcastId, id))
    .where(inArray(id, broadcastIds))
    .orderBy(rounds.startsAt, rounds.ordinal);

  const broadcastsById = new Map();
  for (const { broadcast, round } of rows) {
    if (!broadcastsById.has(broadcast.id)) {
      broadcastsById.set(broadcast.id, { ...broadcast, rounds: [] });
    }
    if (round) broadcastsById.get(broadcast.id).rounds.push(formatRound(round, clock.now()));
  }
  return broadcastIds.flatMap((broadcastId) => broadcastsById.get(broadcastId) ?? []);
}

/** `serverTime` lets the app run the players' clocks whatever the device's own clock says. */
export function toBroadcastReply({ clock }, broadcast) {
  return { broadcast, serverTime: clock.now().toISOString() };
}

export async function readBroadcastReply(services, broadcastId) {
  const [broadcast] = await readBroadcasts(services, [broadcastId]);
  if (!broadcast) throw createNotFoundError('broadcast', broadcastId);
  return toBroadcastReply(services, broadcast);
}

/** Live events first, then by how near their nearest round is to the present. */
export async function listBroadcasts(services) {
  const { db, clock } = services;
  const rows = await db
    .select({ id: broadcasts.id })
    .from(broadcasts)
    .leftJoin(rounds, eq(rounds.broadcastId, broadcasts.id))
    .groupBy(broadcasts.id)
    .orderBy(
      desc(sql`count(*) FILTER (WHERE ${rounds.status} = 'live') > 0`),
      sql`min(abs(extract(epoch FROM ${rounds.startsAt} - ${clock.now()}::timestamptz)))`,
      broadcasts.name,
    )
    .limit(MAX_LISTED_BROADCASTS);
  return readBroadcasts(
    services,
    rows.map((row) => row.id),
  );
}
