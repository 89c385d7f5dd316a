// Each account's puzzles on the device: a batch to play offline, the rating, and unsent attempts.
import {
  MAX_ATTEMPTS_PER_REQUEST,
  PuzzleBatchReplySchema,
  PuzzleProgressReplySchema,
} from '@rookscout/core/contracts/puzzles.js';
import { applyAttempt, INITIAL_PROGRESS } from '@rookscout/core/puzzles/progress.js';
import { Mutex } from 'async-mutex';
import { isUnreachableError, warnUnlessUnreachable } from './apiError.js';

const MAX_STORED_PUZZLES = 200;
const MIN_STORED_PUZZLES = 30;
const MAX_RATING_DISTANCE = 150;
const RETRY_DELAY_MS = 10_000;
const REFRESH_TIMEOUT_MS = 1000;
const EMPTY_STATE = {
  puzzles: [],
  progress: INITIAL_PROGRESS,
  availableThemes: [],
  unsentAttempts: [],
  // Keeps a batch that was requested before an attempt from bringing that puzzle back.
  recentPuzzleIds: [],
  // The stored puzzles may have been attempted on another device, or removed from the server.
  hasStalePuzzles: false,
};

const getStorageKey = (userId) => `puzzles:${userId}`;

function getRatingDistance({ progress }, puzzle) {
  return Math.abs(puzzle.rating - progress.rating);
}

/** The stored puzzles of `theme` (or of any theme), nearest to the user's rating first. */
function listCandidates(state, theme) {
  return state.puzzles
    .filter((puzzle) => !theme || puzzle.themes.includes(theme))
    .sort((left, right) => getRatingDistance(state, left) - getRatingDistance(state, right));
}

function mergeBatch(state, { puzzles, availableThemes }) {
  const keptPuzzles = state.hasStalePuzzles ? [] : state.puzzles;
  const knownIds = new Set([...keptPuzzles.map(({ id }) => id), ...state.recentPuzzleIds]);
  const newPuzzles = puzzles.filter(({ id }) => !knownIds.has(id));
  return {
    ...state,
    puzzles: [...keptPuzzles, ...newPuzzles].slice(-MAX_STORED_PUZZLES),
    availableThemes,
    hasStalePuzzles: false,
  };
}

/** A reply that counts fewer attempts than the device does was overtaken by a later attempt. */
function mergeProgress(state, progress) {
  const extraAttemptCount = progress.attemptCount - state.progress.attemptCount;
  if (extraAttemptCount < 0) return state;
  return { ...state, progress, hasStalePuzzles: state.hasStalePuzzles || extraAttemptCount > 0 };
}

/**
 * The reply to the last unsent attempt is final, even with a lower count: the server does not rate
 * a puzzle that was removed, or that another device attempted first.
 */
function acknowledgeAttempts(state, attempts, progress) {
  const sentIds = new Set(attempts.map((attempt) => attempt.puzzleId));
  const unsentAttempts = state.unsentAttempts.filter((attempt) => !sentIds.has(attempt.puzzleId));
  const isFinal = state.unsentAttempts.length > 0 && unsentAttempts.length === 0;
  const hasUnratedAttempts = isFinal && progress.attemptCount < state.progress.attemptCount;
  return hasUnratedAttempts
    ? { progress, unsentAttempts, hasStalePuzzles: true }
    : { ...mergeProgress(state, progress), unsentAttempts };
}

export function createPuzzleTrainer({ apiClient, sessionStore, storage }) {
  const mutex = new Mutex();
  let retryTimer = null;

  const getUserId = () => sessionStore.getSession()?.user.id;

  async function readState(userId) {
    return JSON.parse(await storage.getItem(getStorageKey(userId))) ?? EMPTY_STATE;
  }

  /** Applies `getChanges(state)` after all earlier updates, and resolves to the new state. */
  function updateState(userId, getChanges) {
    return mutex.runExclusive(async () => {
      const state = await readState(userId);
      const nextState = { ...state, ...getChanges(state) };
      await storage.setItem(getStorageKey(userId), JSON.stringify(nextState));
      return nextState;
    });
  }

  async function fetchBatch(userId, theme) {
    const reply = await apiClient.request({
      url: '/puzzles',
      params: { theme },
      schema: PuzzleBatchReplySchema,
    });
    return updateState(userId, (state) => mergeBatch(mergeProgress(state, reply.progress), reply));
  }

  /** Learns of other devices' attempts. A slow request continues in the background. */
  async function refreshStoredPuzzles() {
    const userId = getUserId();
    if ((await readState(userId)).puzzles.length === 0) return;
    await Promise.race([
      fetchBatch(userId).catch(warnUnlessUnreachable),
      new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS)),
    ]);
  }

  // The server ignores a repeated attempt, so overlapping calls and lost replies are harmless.
  async function sendAttempts(userId) {
    const attempts = (await readState(userId)).unsentAttempts.slice(0, MAX_ATTEMPTS_PER_REQUEST);
    if (attempts.length === 0 || userId !== getUserId()) return;
    const reply = await apiClient.request({
      method: 'post',
      url: '/puzzles/attempts',
      data: { attempts },
      schema: PuzzleProgressReplySchema,
    });
    await updateState(userId, (state) => acknowledgeAttempts(state, attempts, reply.progress));
    await sendAttempts(userId);
  }

  // Bad wifi often recovers without any network event, so a failed call is repeated on a timer.
  function syncAttempts() {
    sendAttempts(getUserId()).catch((error) => {
      warnUnlessUnreachable(error);
      clearTimeout(retryTimer);
      if (isUnreachableError(error)) retryTimer = setTimeout(syncAttempts, RETRY_DELAY_MS);
    });
  }

  /** Waits for the server only if no stored puzzle fits. `puzzle` is null when none is left. */
  async function loadNextPuzzle(theme) {
    const userId = getUserId();
    await mutex.waitForUnlock();
    let state = await readState(userId);
    const candidates = listCandidates(state, theme);
    if (candidates.length === 0) {
      state = await fetchBatch(userId, theme);
    } else if (
      state.hasStalePuzzles ||
      candidates.length < MIN_STORED_PUZZLES ||
      getRatingDistance(state, candidates[0]) > MAX_RATING_DISTANCE
    ) {
      fetchBatch(userId, theme).catch(warnUnlessUnreachable);
    }
    const [puzzle = null] = listCandidates(state, theme);
    return { puzzle, progress: state.progress, availableThemes: state.availableThemes };
  }

  /** Stores the attempt on the device, starts sending it, and resolves to the new progress. */
  async function recordAttempt(puzzle, isSolved) {
    const attempt = { puzzleId: puzzle.id, solved: isSolved, at: new Date().toISOString() };
    const { progress } = await updateState(getUserId(), (state) => ({
      puzzles: state.puzzles.filter(({ id }) => id !== puzzle.id),
      progress: applyAttempt(state.progress, puzzle, isSolved),
      unsentAttempts: [...state.unsentAttempts, attempt],
      recentPuzzleIds: [...state.recentPuzzleIds, puzzle.id].slice(-MAX_STORED_PUZZLES),
    }));
    syncAttempts();
    return progress;
  }

  sessionStore.subscribe(({ deletedUserId }) => {
    if (deletedUserId) storage.removeItem(getStorageKey(deletedUserId)).catch(console.warn);
  });

  return { loadNextPuzzle, recordAttempt, refreshStoredPuzzles, syncAttempts };
}
