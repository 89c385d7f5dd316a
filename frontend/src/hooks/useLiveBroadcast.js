// Queries that follow the socket while the calling screen is visible.
import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  broadcastsApi,
  useGetBoardsQuery,
  useGetBroadcastGameQuery,
  useGetBroadcastQuery,
} from '../store/broadcastsApi.js';
import { catchUpWithBoard, followBoards, followBroadcast } from '../store/broadcastUpdates.js';
import { useIsVisible } from './useIsVisible.js';

// Network latency varies from one heartbeat to the next, and must not make the clocks stutter.
const CLOCK_OFFSET_TOLERANCE_MS = 2000;
const LIST_POLLING_INTERVAL_MS = 30_000;
const NOT_YET_CONNECTED = { clockOffsetMs: null, disconnectedAt: null };

function recordServerTime(connection, serverTimeMs) {
  const clockOffsetMs = serverTimeMs - Date.now();
  const isUnchanged =
    connection.clockOffsetMs !== null &&
    connection.disconnectedAt === null &&
    Math.abs(connection.clockOffsetMs - clockOffsetMs) < CLOCK_OFFSET_TOLERANCE_MS;
  return isUnchanged ? connection : { clockOffsetMs, disconnectedAt: null };
}

function recordDisconnection(connection) {
  return connection.disconnectedAt ? connection : { ...connection, disconnectedAt: Date.now() };
}

/** Refetches when the screen comes into view, and polls while it stays there. */
function usePolledQuery({ useQuery, useQuerySubscription }, queryArgument) {
  const isVisible = useIsVisible();
  useQuerySubscription(queryArgument, {
    skip: !isVisible,
    pollingInterval: LIST_POLLING_INTERVAL_MS,
  });
  return useQuery(queryArgument);
}

export const useBroadcastList = () => usePolledQuery(broadcastsApi.endpoints.getBroadcasts);

/** For a preview, which does not justify joining the event's room. */
export const usePolledBoards = (roundId) =>
  usePolledQuery(broadcastsApi.endpoints.getBoards, roundId);

/** `connection` is `{ clockOffsetMs, disconnectedAt }`: server minus device time, and device time. */
export function useLiveBroadcast(broadcastId) {
  const dispatch = useDispatch();
  const isVisible = useIsVisible();
  const query = useGetBroadcastQuery(broadcastId);
  const [connection, setConnection] = useState(NOT_YET_CONNECTED);

  useEffect(() => {
    if (!isVisible) return undefined;
    return dispatch(
      followBroadcast(broadcastId, {
        onServerTime: (timeMs) => setConnection((previous) => recordServerTime(previous, timeMs)),
        onDisconnect: () => setConnection(recordDisconnection),
      }),
    );
  }, [dispatch, broadcastId, isVisible]);

  return { query, broadcast: query.currentData?.broadcast, connection };
}

export function useLiveBoards(broadcastId, roundId, queryOptions) {
  const dispatch = useDispatch();
  const isVisible = useIsVisible();
  const query = useGetBoardsQuery(roundId, queryOptions);
  useEffect(
    () => (isVisible ? dispatch(followBoards(broadcastId, roundId)) : undefined),
    [dispatch, broadcastId, roundId, isVisible],
  );
  return query;
}

/** The query of a game's moves, kept up with its live `board`. */
export function useLiveGame(gameId, board) {
  const dispatch = useDispatch();
  const query = useGetBroadcastGameQuery(gameId);
  const game = query.currentData?.game;
  useEffect(() => {
    if (board && game) dispatch(catchUpWithBoard(board));
  }, [dispatch, board, game]);
  return query;
}

/**
 * Returns `{ offsetMs, frozenAt }` for the players' clocks. They run only while moves would reach
 * this device; otherwise they stand at `frozenAt`, the last server time at which that was so.
 */
export function useClockTiming(round, { clockOffsetMs, disconnectedAt }) {
  const isRunning = useIsVisible() && round?.status === 'live' && clockOffsetMs !== null;
  const staleSince = round?.staleSince;
  return useMemo(() => {
    if (!isRunning) return { offsetMs: 0, frozenAt: 0 };
    if (staleSince) return { offsetMs: clockOffsetMs, frozenAt: Date.parse(staleSince) };
    return { offsetMs: clockOffsetMs, frozenAt: disconnectedAt && disconnectedAt + clockOffsetMs };
  }, [isRunning, staleSince, clockOffsetMs, disconnectedAt]);
}
