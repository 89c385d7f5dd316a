import { isReviewComplete } from '@rookscout/core/engine/review/reviewPlan.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { createFileReviews } from '../../../frontend/src/services/review/fileReviews.js';
import { createGameReviews } from '../../../frontend/src/services/review/gameReviews.js';
import { createSessionStore } from '../../../frontend/src/services/sessionStore.js';
import { createEngineServices } from '../../support/engineServices.js';
import { parseGame } from '../../support/movetext.js';
import { createScriptedEngine } from '../../support/scriptedEngine.js';
import { createTestDevice, importText } from '../../support/testLibrary.js';
import { waitUntil } from '../../support/waitUntil.js';

const IMPOSSIBLE_GAME =
  '[FEN "rnbqkbnr/pppppppp/8/8/3Q4/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1"]\n\n1. e4 *';
const THREE_GAMES = `[Event "A"]\n\n1. e4 e5 *\n\n${IMPOSSIBLE_GAME}\n\n[Event "C"]\n\n1. d4 d5 *`;

let engine;
let library;
let gameReviews;
let fileReviews;
beforeEach(() => {
  engine = createScriptedEngine();
  const { libraries, storage } = createTestDevice();
  library = libraries.getLibrary();
  gameReviews = createGameReviews({
    ...createEngineServices(engine.startProcess),
    libraries,
    sessionStore: createSessionStore({ storage }),
  });
  fileReviews = createFileReviews({ gameReviews, libraries });
});

/** Answers the searches numbered `first` to `last` with a level score. */
async function answerSearches(first, last) {
  for (let searchCount = first; searchCount <= last; searchCount += 1) {
    await engine.waitForSearch(searchCount);
    engine.emitLines('info depth 12 score cp 0 pv a2a3', 'bestmove a2a3');
  }
}

async function isReviewed(gameId) {
  const { game, review } = await library.getGame(gameId);
  return isReviewComplete(createReview(game, review));
}

const waitForFileStatus = (fileId, status) =>
  waitUntil(() => fileReviews.getState()[fileId].status === status);

test('a stopped review is kept with its game', async () => {
  const {
    gameIds: [libraryGameId],
  } = await importText(library, '1. e4 e5 *');
  const task = gameReviews.openTask({ game: parseGame('1. e4 e5 *'), libraryGameId });
  const finished = gameReviews.startTask(task);
  await answerSearches(1, 1);
  await engine.waitForSearch(2);
  task.stopTask();
  await finished;
  expect((await library.getGame(libraryGameId)).review.evaluations.map(Boolean)).toEqual([
    false,
    false,
    true,
  ]);
});

test('the review of a draft moves into the file that the game is saved to', async () => {
  const game = parseGame('1. Nf3 Nf6 2. Ng1 Ng8 *');
  await Promise.all([gameReviews.startTask(gameReviews.openTask({ game })), answerSearches(1, 5)]);
  const {
    gameIds: [libraryGameId],
  } = await importText(library, '1. Nf3 Nf6 2. Ng1 Ng8 *');
  await gameReviews.startTask(gameReviews.openTask({ game, libraryGameId }));
  expect(await isReviewed(libraryGameId)).toBe(true);
});

test('the review of a draft is found for saving with the game', async () => {
  const game = parseGame('1. e4 e5 *');
  await Promise.all([gameReviews.startTask(gameReviews.openTask({ game })), answerSearches(1, 3)]);
  expect(isReviewComplete(await gameReviews.findReview({ game }))).toBe(true);
});

test('a game that was never reviewed has no review to save', async () => {
  expect(await gameReviews.findReview({ game: parseGame('1. e4 e5 *') })).toBeNull();
});

test('a file review skips an impossible game and searches a shared position once', async () => {
  const { fileId, gameIds } = await importText(library, THREE_GAMES);
  await Promise.all([fileReviews.queueFile(fileId), answerSearches(1, 5)]);
  expect(await Promise.all(gameIds.map(isReviewed))).toEqual([true, false, true]);
});

test('a file that is stopped and queued again at once resumes to the end', async () => {
  const { fileId, gameIds } = await importText(library, THREE_GAMES);
  fileReviews.queueFile(fileId);
  await answerSearches(1, 3);
  await engine.waitForSearch(4);
  fileReviews.stopFile(fileId);
  fileReviews.queueFile(fileId);
  await answerSearches(5, 6);
  await waitForFileStatus(fileId, 'complete');
  expect(await isReviewed(gameIds[2])).toBe(true);
});

test('a game opened during a file review is finished first', async () => {
  const { fileId, gameIds } = await importText(library, THREE_GAMES);
  fileReviews.queueFile(fileId);
  await engine.waitForSearch();
  const task = gameReviews.openTask({ game: parseGame('1. c4 c5 *') });
  await Promise.all([gameReviews.startTask(task), answerSearches(1, 4)]);
  fileReviews.stopFile(fileId);
  expect([task.getState().status, await isReviewed(gameIds[0])]).toEqual(['complete', false]);
});

test('an engine that keeps crashing fails the file review', async () => {
  const { fileId } = await importText(library, THREE_GAMES);
  fileReviews.queueFile(fileId);
  for (const searchCount of [1, 2]) {
    await engine.waitForSearch(searchCount);
    engine.crashProcess();
  }
  await waitForFileStatus(fileId, 'failed');
  expect(fileReviews.getState()[fileId].error.code).toBe('engine_unavailable');
});
