// Thunks that keep the cached replies of broadcastsApi up to date from the socket's events.
import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createEventSequencer } from '../services/eventSequencer.js';
import { broadcastsApi, RESULTS_TAG, saveOfflineCopy } from './broadcastsApi.js';

const { endpoints } = broadcastsApi;
const { updateQueryData, invalidateTags } = broadcastsApi.util;
const REFETCH = { subscribe: false, forceRefetch: true };

const getResultsVersion = ({ broadcast }) =>
  broadcast.rounds.map((round) => round.resultRevision).join();

function updateLiveData(endpointName, id, updateDraft) {
  return (dispatch) => {
    const { patches } = dispatch(updateQueryData(endpointName, id, updateDraft));
    if (patches.length > 0) dispatch(saveOfflineCopy(endpointName, id));
  };
}

function storeBroadcast(reply) {
  return (dispatch, getState, { responseCache }) => {
    const { id } = reply.broadcast;
    const current = endpoints.getBroadcast.select(id)(getState()).data;
    if (!current) {
      dispatch(endpoints.getBroadcast.initiate(id, REFETCH));
      return;
    }
    const broadcast = copyWithStructuralSharing(current.broadcast, reply.broadcast);
    if (broadcast === current.broadcast && !current.cachedAt) return;
    dispatch(updateLiveData('getBroadcast', id, () => ({ ...reply, broadcast })));
    if (current.cachedAt || getResultsVersion(current) !== getResultsVersion(reply)) {
      dispatch(invalidateTags([RESULTS_TAG]));
      // Results are rare, so they need not wait for the next write.
      responseCache.flushEntries();
    }
  };
}

/** Follows an event's rounds and results. Returns a function that stops. */
export function followBroadcast(broadcastId, { onServerTime, onDisconnect }) {
  return (dispatch, getState, { broadcastRooms, responseCache }) => {
    const stopWatching = broadcastRooms.watchBroadcast(broadcastId, {
      onDisconnect() {
        responseCache.flushEntries();
        onDisconnect();
      },
      onBroadcast(reply) {
        dispatch(storeBroadcast(reply));
        onServerTime(Date.parse(reply.serverTime));
      },
    });
    return () => {
      stopWatching();
      responseCache.flushEntries();
    };
  };
}

/** Searches the original boards, since each one that is read through a draft gets a proxy. */
function findBoardDraft(roundDraft, gameId) {
  const index = original(roundDraft).boards.findIndex((board) => board.gameId === gameId);
  return roundDraft.boards[index];
}

function applyBoardEvent({ roundId, sequence, ...position }) {
  return updateLiveData('getBoards', roundId, (round) => {
    round.sequence = sequence;
    const board = findBoardDraft(round, position.gameId);
    if (board) Object.assign(board, position);
  });
}

function storeMoveScore({ gameId, revision, ply, ...score }) {
  return updateLiveData('getBroadcastGame', gameId, ({ game }) => {
    const move = game.moves[ply - 1];
    if (move && game.revision === revision) Object.assign(move, score);
  });
}

function applyEvaluationsEvent({ roundId, sequence, evaluations }) {
  const storeBoardScores = updateLiveData('getBoards', roundId, (round) => {
    round.sequence = sequence;
    for (const { gameId, revision, ply, ...score } of evaluations) {
      const board = findBoardDraft(round, gameId);
      const isNewest = board?.revision === revision && ply >= (board.evalPly ?? board.ply);
      if (isNewest) Object.assign(board, score, { evalPly: ply });
    }
  });
  return (dispatch) => {
    dispatch(storeBoardScores);
    for (const evaluation of evaluations) dispatch(storeMoveScore(evaluation));
  };
}

/** Follows a round's boards, and refetches them after each join and gap. Returns a function that stops. */
export function followBoards(broadcastId, roundId) {
  return (dispatch, getState, { broadcastRooms }) => {
    const selectBoards = endpoints.getBoards.select(roundId);
    const sequencer = createEventSequencer({
      getSequence: () => selectBoards(getState()).data?.sequence,
      refetch: () => dispatch(endpoints.getBoards.initiate(roundId, REFETCH)),
    });
    const createListener = (applyEvent) => (event) => {
      if (event.roundId !== roundId) return;
      sequencer.addEvent(event.sequence, () => dispatch(applyEvent(event)));
    };
    const stopWatching = broadcastRooms.watchBroadcast(broadcastId, {
      onJoin: sequencer.resynchronize,
      onBoard: createListener(applyBoardEvent),
      onEvaluations: createListener(applyEvaluationsEvent),
      onBroadcast({ broadcast }) {
        const round = broadcast.rounds.find(({ id }) => id === roundId);
        if (round) sequencer.expectSequence(round.sequence);
      },
    });
    return () => {
      stopWatching();
      sequencer.stop();
    };
  };
}

/** Brings a game's moves up to its board: from the board's recent moves, or else by a refetch. */
export function catchUpWithBoard({ gameId, revision, ply, recentMoves }) {
  return (dispatch, getState) => {
    const { game } = endpoints.getBroadcastGame.select(gameId)(getState()).data;
    const missingCount = ply - game.moves.length;
    if (revision < game.revision || (revision === game.revision && missingCount <= 0)) return;

    if (revision > game.revision || missingCount > recentMoves.length) {
      dispatch(endpoints.getBroadcastGame.initiate(gameId, REFETCH));
      return;
    }
    const newMoves = recentMoves
      .slice(-missingCount)
      .map((move) => ({ ...move, evalCp: null, mate: null }));
    dispatch(
      updateLiveData('getBroadcastGame', gameId, (reply) => {
        reply.game.moves.push(...newMoves);
      }),
    );
  };
}
