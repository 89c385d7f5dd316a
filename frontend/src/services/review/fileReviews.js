// The queue of files whose games are reviewed one after another. Finished games are skipped, so
// queueing a file again resumes it.
// State, by file id: `{ status, finishedCount, gameCount, gameId, error }`, where `status` is
// 'queued', 'running', 'stopped', 'complete' or 'failed'.
import { Mutex } from 'async-mutex';
import { createObservable } from '../createObservable.js';

export function createFileReviews({ gameReviews, libraries }) {
  const { getState, updateState, subscribe } = createObservable({});
  const mutex = new Mutex();
  const runsByFileId = new Map();

  const isActive = (run) => runsByFileId.get(run.fileId) === run;

  function updateProgress(fileId, changes) {
    updateState({
      [fileId]: { finishedCount: 0, gameCount: 0, ...getState()[fileId], ...changes },
    });
  }

  function endRun(run, outcome) {
    if (!isActive(run)) return;
    runsByFileId.delete(run.fileId);
    updateProgress(run.fileId, outcome);
  }

  /** Resolves to the run's outcome. Stopping the current game's review stops the file's too. */
  async function reviewGames(run) {
    const { fileId, library } = run;
    const gameIds = await library.listGameIds({ fileId });
    for (const [finishedCount, gameId] of gameIds.entries()) {
      const libraryGame = await library.getGame(gameId);
      if (!isActive(run) || libraries.getLibrary() !== library) return { status: 'stopped' };
      if (!libraryGame?.plyCount) continue;
      updateProgress(fileId, {
        status: 'running',
        finishedCount,
        gameCount: gameIds.length,
        gameId,
      });
      run.task = gameReviews.openTask({ game: libraryGame.game, libraryGameId: gameId });
      await gameReviews.startTask(run.task);
      const { status, error } = run.task.getState();
      // An impossible position concerns one game, while any other failure would repeat.
      if (status !== 'complete' && error?.code !== 'invalid_position') return { status, error };
    }
    return { status: 'complete' };
  }

  async function queueFile(fileId) {
    if (runsByFileId.has(fileId)) return;
    const run = { fileId, library: libraries.getLibrary(), task: null };
    runsByFileId.set(fileId, run);
    updateProgress(fileId, { status: 'queued' });
    try {
      endRun(run, await mutex.runExclusive(() => reviewGames(run)));
    } catch (error) {
      endRun(run, { status: 'failed', error });
    }
  }

  function stopFile(fileId) {
    const run = runsByFileId.get(fileId);
    if (!run) return;
    run.task?.stopTask();
    endRun(run, { status: 'stopped' });
  }

  return { getState, subscribe, queueFile, stopFile };
}
