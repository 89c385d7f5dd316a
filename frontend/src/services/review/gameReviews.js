// Runs game reviews, which go on after their screen has closed, and keeps each with its game.
//   const task = gameReviews.openTask({ game, libraryGameId });
//   await gameReviews.startTask(task);
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { createDeviceReviews, getLineKey } from './deviceReviews.js';
import { createPositionEvaluator } from './positionEvaluator.js';
import { createReviewTask, selectFurthestReview } from './reviewTask.js';

export function createGameReviews(services) {
  const { libraries, sessionStore } = services;
  const deviceReviews = createDeviceReviews(services);
  const evaluatePosition = createPositionEvaluator(services);
  // Oldest first. Only the newest searches, so the game on screen does not wait for a whole file.
  const runsByKey = new Map();
  const getNewestRun = () => [...runsByKey.values()].at(-1);

  async function waitForTurn(key, signal) {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    while (!signal.aborted && getNewestRun().task.key !== key) {
      await Promise.race([aborted, getNewestRun().finished]);
    }
  }

  function createStorage({ game, libraryGameId, lineKey }) {
    const library = libraries.getLibrary();
    const ownerId = sessionStore.getSession()?.user.id ?? null;
    const readLibraryGame = () => libraryGameId && library.getGame(libraryGameId);
    const normalizeReview = (review) => JSON.stringify(createReview(game, review));
    return {
      loadReviews: async () => [
        (await readLibraryGame())?.review,
        await deviceReviews.readReview(lineKey),
      ],
      async saveReview(review) {
        const libraryGame = await readLibraryGame();
        if (!libraryGame) {
          await deviceReviews.writeReview(review, ownerId);
        } else if (normalizeReview(libraryGame.review) !== normalizeReview(review)) {
          await library.saveReview(libraryGameId, review);
        }
      },
    };
  }

  /** Returns the task that is reviewing this game, or else one that has not started. */
  function openTask({ game, libraryGameId = null }) {
    const lineKey = getLineKey(createReview(game));
    const key = `${libraryGameId} ${lineKey}`;
    if (runsByKey.has(key)) return runsByKey.get(key).task;
    const task = createReviewTask({
      game,
      ...createStorage({ game, libraryGameId, lineKey }),
      async evaluatePosition(request) {
        if (getNewestRun().task.key !== key) await waitForTurn(key, request.signal);
        return evaluatePosition({ ...request, isBackground: true });
      },
    });
    return { ...task, key };
  }

  /** Starts or resumes `task` unless it is running, and resolves when it has ended in any way. */
  function startTask(task) {
    if (!runsByKey.has(task.key)) {
      const finished = task.runTask().finally(() => runsByKey.delete(task.key));
      runsByKey.set(task.key, { task, finished });
    }
    return runsByKey.get(task.key).finished;
  }

  /** Resolves to the furthest stored review of the game, or to null if it has none. */
  async function findReview({ game, libraryGameId = null }) {
    const lineKey = getLineKey(createReview(game));
    const storedReviews = await createStorage({ game, libraryGameId, lineKey }).loadReviews();
    return storedReviews.some(Boolean) ? selectFurthestReview(game, storedReviews) : null;
  }

  return { findReview, openTask, startTask, evaluatePosition };
}
