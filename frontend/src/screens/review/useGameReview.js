import { useEffect, useMemo } from 'react';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';

/** Loads the game's review and runs what is missing of it. */
export function useGameReview({ game, libraryGameId }) {
  const { gameReviews } = useServices();
  const task = useMemo(
    () => gameReviews.openTask({ game, libraryGameId }),
    [gameReviews, game, libraryGameId],
  );
  const state = useObservable(task);
  useKeepAwake(state.status === 'running');

  useEffect(() => {
    gameReviews.startTask(task);
  }, [gameReviews, task]);

  return { ...state, stopReview: task.stopTask, resumeReview: () => gameReviews.startTask(task) };
}
