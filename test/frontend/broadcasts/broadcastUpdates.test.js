import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createBroadcastRooms } from '../../../frontend/src/services/broadcastRooms.js';
import { createResponseCache } from '../../../frontend/src/services/responseCache.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { ApiError } from '../../../frontend/src/services/apiError.js';
import { broadcastsApi } from '../../../frontend/src/store/broadcastsApi.js';
import {
  catchUpWithBoard,
  followBoards,
  followBroadcast,
} from '../../../frontend/src/store/broadcastUpdates.js';
import { createMemoryStorage } from '../../support/memoryStorage.js';
import { createRecordedEmitter } from '../../support/recordedEmitter.js';

const RECORDING = JSON.parse(readFileSync(new URL('recordedRound.json', import.meta.url)));
const {
  id: BROADCAST_ID,
  rounds: [{ id: ROUND_ID }],
} = RECORDING.joinReply.broadcast;
const { getBoards, getBroadcastGame } = broadcastsApi.endpoints;
let emitter, storage, store, replyDelayMs, replies, requestCount, stopFollowing;

const readBoards = () => getBoards.select(ROUND_ID)(store.getState()).data.boards;
const readLastMoves = () => readBoards().map((board) => board.lastMove);
const readMoves = () =>
  getBroadcastGame.select(readBoards()[0].gameId)(store.getState()).data.game.moves;
const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function requestRecordedReply({ url }) {
  requestCount += 1;
  if (!replies) throw new ApiError('offline', 'The test has cut the connection.');
  const reply = replies[url];
  if (replyDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, replyDelayMs));
  return reply;
}

function startApp() {
  const extraArgument = {
    apiClient: { request: requestRecordedReply },
    responseCache: createResponseCache({ storage }),
    sessionStore: createSessionStore({ storage }),
    broadcastRooms: createBroadcastRooms(emitter),
  };
  store = configureStore({
    reducer: combineSlices(broadcastsApi),
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument } }).concat(broadcastsApi.middleware),
  });
}

async function restartOffline() {
  replies = null;
  startApp();
  await store.dispatch(getBoards.initiate(ROUND_ID));
}

beforeEach(async () => {
  jest.useFakeTimers();
  emitter = createRecordedEmitter(RECORDING);
  replies = RECORDING.repliesBefore;
  replyDelayMs = 0;
  storage = createMemoryStorage();
  startApp();
  await store.dispatch(getBoards.initiate(ROUND_ID));
  await store.dispatch(getBroadcastGame.initiate(readBoards()[0].gameId));
  stopFollowing = store.dispatch(followBoards(BROADCAST_ID, ROUND_ID));
  await advanceSeconds(0);
  replies = RECORDING.repliesAfter;
  requestCount = 0;
});

afterEach(() => jest.useRealTimers());

test('a move replaces its own board and no other', () => {
  const [, secondBoard] = readBoards();
  emitter.replayEvents('firstBoardMove');
  expect(readLastMoves()).toEqual(['c7c5', null]);
  expect(readBoards()[1]).toBe(secondBoard);
});

test('swapped and repeated events need no refetch', async () => {
  emitter.replayEvents(
    'secondBoardMove',
    'correction',
    'firstBoardMove',
    'evaluations',
    'firstBoardMove',
  );
  await advanceSeconds(30);
  expect({ lastMoves: readLastMoves(), requestCount }).toEqual({
    lastMoves: ['c7c5', 'd2d4'],
    requestCount: 0,
  });
  expect(readBoards()[0].revision).toBe(1);
});

test('a gap causes one refetch', async () => {
  emitter.replayEvents('secondBoardMove');
  await advanceSeconds(30);
  expect({ lastMoves: readLastMoves(), requestCount }).toEqual({
    lastMoves: ['c7c5', 'd2d4'],
    requestCount: 1,
  });
});

test('a heartbeat reveals that the last event was lost', async () => {
  emitter.replayEvents('firstBoardMove', 'secondBoardMove', 'evaluations', 'heartbeat');
  await advanceSeconds(1);
  expect(readBoards()[0].revision).toBe(1);
});

test('a reconnection refetches the round', async () => {
  emitter.reconnect();
  await advanceSeconds(0);
  expect(readLastMoves()).toEqual(['c7c5', 'd2d4']);
});

test('a failed refetch keeps the newer boards, and is retried', async () => {
  replies = null;
  emitter.replayEvents('firstBoardMove', 'heartbeat');
  await advanceSeconds(5);
  expect(readLastMoves()).toEqual(['c7c5', null]);

  replies = RECORDING.repliesAfter;
  await advanceSeconds(20);
  expect(readLastMoves()).toEqual(['c7c5', 'd2d4']);
});

test("a board takes its current position's score, not that of an earlier ply", () => {
  emitter.replayEvents('firstBoardMove', 'secondBoardMove', 'evaluations');
  expect(readBoards()).toMatchObject([{ evalPly: 2 }, { evalPly: 1 }]);
});

test("a correction drops the old line's score", () => {
  emitter.replayEvents('firstBoardMove', 'secondBoardMove', 'evaluations', 'correction');
  expect(readBoards()[0]).toMatchObject({ evalCp: null, evalPly: null });
});

test('an open game takes a new move from its board without a request', () => {
  emitter.replayEvents('firstBoardMove');
  store.dispatch(catchUpWithBoard(readBoards()[0]));
  expect(readMoves()).toMatchObject([{ uci: 'e2e4' }, { uci: 'c7c5', clockSeconds: 5290 }]);
});

test('an open game is refetched after a correction', async () => {
  emitter.replayEvents('firstBoardMove', 'secondBoardMove', 'evaluations', 'correction');
  store.dispatch(catchUpWithBoard(readBoards()[0]));
  await advanceSeconds(0);
  expect(readMoves()).toMatchObject([{ uci: 'd2d3' }, { uci: 'c7c5' }]);
});

test('the room is left only after its last follower has stopped', async () => {
  const listLeaves = () => emitter.sentEvents.filter(([name]) => name === 'leave');
  const stopSecondFollower = store.dispatch(followBoards(BROADCAST_ID, ROUND_ID));
  stopFollowing();
  await advanceSeconds(5);
  expect(listLeaves()).toEqual([]);

  stopSecondFollower();
  await advanceSeconds(5);
  expect(listLeaves()).toEqual([['leave', `broadcast:${BROADCAST_ID}`]]);
});

describe('the offline copy', () => {
  test('has the moves that came over the socket', async () => {
    emitter.replayEvents('firstBoardMove');
    store.dispatch(catchUpWithBoard(readBoards()[0]));
    await advanceSeconds(10);
    await restartOffline();
    await store.dispatch(getBroadcastGame.initiate(readBoards()[0].gameId));
    expect([readLastMoves(), readMoves().length]).toEqual([['c7c5', null], 2]);
  });

  test('is not written for each event', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    emitter.replayEvents('firstBoardMove', 'secondBoardMove');
    await advanceSeconds(9);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('is written at once on leaving the event', async () => {
    const listeners = { onServerTime() {}, onDisconnect() {} };
    replies = RECORDING.repliesBefore;
    const leaveEvent = store.dispatch(followBroadcast(BROADCAST_ID, listeners));
    emitter.replayEvents('firstBoardMove');
    leaveEvent();
    await advanceSeconds(0);
    await restartOffline();
    expect(readLastMoves()).toEqual(['c7c5', null]);
  });

  test('is not set back by a slow reply', async () => {
    replies = RECORDING.repliesBefore;
    replyDelayMs = 5000;
    store.dispatch(getBoards.initiate(ROUND_ID, { forceRefetch: true }));
    await advanceSeconds(1);
    emitter.replayEvents('firstBoardMove');
    await advanceSeconds(20);
    await restartOffline();
    expect(readLastMoves()).toEqual(['c7c5', null]);
  });
});

describe('a first load from a slow server', () => {
  const readRound = () => getBoards.select(ROUND_ID)(store.getState()).data;

  beforeEach(() => {
    replyDelayMs = 5000;
    startApp();
    store.dispatch(getBoards.initiate(ROUND_ID));
  });

  test('shows the dated offline copy after a second', async () => {
    await advanceSeconds(1);
    expect(readRound()).toMatchObject({ cachedAt: expect.any(Number) });
  });

  test('replaces the copy when the reply arrives', async () => {
    await advanceSeconds(5);
    expect([readLastMoves(), readRound().cachedAt]).toEqual([['c7c5', 'd2d4'], undefined]);
  });
});
