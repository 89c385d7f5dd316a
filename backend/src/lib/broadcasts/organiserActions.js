// What an organiser can change in their own broadcasts, apart from pushing games.
import { AppError } from '@rookscout/core/contracts/errors.js';
import { and, eq } from 'drizzle-orm';
import {
  broadcastGames as games,
  broadcastRounds as rounds,
  broadcasts,
} from '../../../db/schema/broadcasts.js';
import { readBroadcastReply } from './broadcastList.js';
import { forgetDigests } from './feed/delayedPushes.js';
import { summarizeRound } from './feed/reconcileRound.js';
import { queueMasterUpdate } from './masterSource.js';
import { createNotFoundError, formatRound, lockOwnRound, updateRound } from './rounds.js';

const MAX_ROUNDS_PER_BROADCAST = 64;

/** Returns the ids of the broadcast's rounds. */
async function lockOwnBroadcast(transaction, user, broadcastId) {
  const rows = await transaction
    .select({ roundId: rounds.id })
    .from(broadcasts)
    .leftJoin(rounds, eq(rounds.broadcastId, broadcasts.id))
    .where(and(eq(broadcasts.id, broadcastId), eq(broadcasts.organiserId, user.id)))
    .for('no key update', { of: broadcasts });
  if (rows.length === 0) throw createNotFoundError('broadcast of yours', broadcastId);
  return rows.flatMap((row) => row.roundId ?? []);
}

export function createOrganiserActions(services) {
  const { db, clock, jobs, broadcastEvents } = services;

  async function createBroadcast(user, fields) {
    const [{ id }] = await db
      .insert(broadcasts)
      .values({ ...fields, organiserId: user.id })
      .returning();
    return readBroadcastReply(services, id);
  }

  async function changeBroadcast(user, broadcastId, changes) {
    await db.transaction(async (transaction) => {
      const roundIds = await lockOwnBroadcast(transaction, user, broadcastId);
      await transaction.update(broadcasts).set(changes).where(eq(broadcasts.id, broadcastId));
      for (const roundId of roundIds) await queueMasterUpdate(jobs, transaction, roundId);
    });
    return broadcastEvents.emitBroadcast(broadcastId);
  }

  async function deleteBroadcast(user, broadcastId) {
    await db.transaction(async (transaction) => {
      const roundIds = await lockOwnBroadcast(transaction, user, broadcastId);
      await transaction.delete(broadcasts).where(eq(broadcasts.id, broadcastId));
      for (const roundId of roundIds) await queueMasterUpdate(jobs, transaction, roundId);
    });
  }

  /** Runs `operation` in a transaction, and announces the round that it resolves to. */
  async function commitRoundChange(operation) {
    const round = await db.transaction(operation);
    await broadcastEvents.emitBroadcast(round.broadcastId);
    return { round: formatRound(round, clock.now()) };
  }

  function createRound(user, broadcastId, { name, startsAt }) {
    return commitRoundChange(async (transaction) => {
      const roundIds = await lockOwnBroadcast(transaction, user, broadcastId);
      if (roundIds.length >= MAX_ROUNDS_PER_BROADCAST) {
        throw new AppError(
          'conflict',
          `A broadcast has at most ${MAX_ROUNDS_PER_BROADCAST} rounds`,
        );
      }
      const [round] = await transaction
        .insert(rounds)
        .values({ broadcastId, name, startsAt: new Date(startsAt) })
        .returning();
      return round;
    });
  }

  function changeRound(user, roundId, { name, startsAt }) {
    return commitRoundChange(async (transaction) => {
      await lockOwnRound(transaction, user, roundId);
      return updateRound(transaction, roundId, { name, startsAt: startsAt && new Date(startsAt) });
    });
  }

  async function deleteRound(user, roundId) {
    await commitRoundChange(async (transaction) => {
      const round = await lockOwnRound(transaction, user, roundId);
      await transaction.delete(rounds).where(eq(rounds.id, roundId));
      await queueMasterUpdate(jobs, transaction, roundId);
      return round;
    });
  }

  async function deleteGame(user, gameId) {
    const [game] = await db
      .select({ roundId: games.roundId })
      .from(games)
      .where(eq(games.id, gameId));
    if (!game) throw createNotFoundError('game', gameId);
    await commitRoundChange(async (transaction) => {
      const round = await lockOwnRound(transaction, user, game.roundId);
      const deletedGames = await transaction
        .delete(games)
        .where(eq(games.id, gameId))
        .returning({ digest: games.digest });
      await forgetDigests(
        transaction,
        round.id,
        deletedGames.map(({ digest }) => digest),
      );
      await queueMasterUpdate(jobs, transaction, round.id);
      const remainingGames = await transaction
        .select({ id: games.id, ply: games.ply, result: games.result })
        .from(games)
        .where(eq(games.roundId, round.id));
      return updateRound(transaction, round.id, {
        status: summarizeRound(remainingGames).status,
        sequence: round.sequence + 1,
        resultRevision: round.resultRevision + 1,
      });
    });
  }

  return {
    createBroadcast,
    changeBroadcast,
    deleteBroadcast,
    createRound,
    changeRound,
    deleteRound,
    deleteGame,
  };
}
