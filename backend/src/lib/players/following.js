import { AppError } from '@rookscout/core/contracts/errors.js';
import { MAX_FOLLOWED_PLAYERS } from '@rookscout/core/contracts/players.js';
import { and, desc, eq } from 'drizzle-orm';
import { followedPlayers } from '../../../db/schema/players.js';

/** Most recently followed first. */
export async function listFollowedIds(db, userId) {
  const rows = await db
    .select()
    .from(followedPlayers)
    .where(eq(followedPlayers.userId, userId))
    .orderBy(desc(followedPlayers.createdAt), followedPlayers.playerId);
  return rows.map(({ playerId }) => playerId);
}

export async function followPlayer({ db, clock }, { userId, playerId }) {
  const followedIds = await listFollowedIds(db, userId);
  if (followedIds.length >= MAX_FOLLOWED_PLAYERS && !followedIds.includes(playerId)) {
    const limit = MAX_FOLLOWED_PLAYERS;
    throw new AppError('too_many_followed', `A user follows at most ${limit} players`, { limit });
  }
  await db
    .insert(followedPlayers)
    .values({ userId, playerId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function unfollowPlayer({ db }, { userId, playerId }) {
  await db
    .delete(followedPlayers)
    .where(and(eq(followedPlayers.userId, userId), eq(followedPlayers.playerId, playerId)));
}
