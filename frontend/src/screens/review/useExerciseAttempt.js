import { judgeAttempt } from '@rookscout/core/engine/review/exercises.js';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useServices } from '../../hooks/useServices.js';

/** The user's move in an exercise, and its `result` from judgeAttempt once the engine has one. */
export function useExerciseAttempt({ game, exercise, onVerdict }) {
  const { gameReviews } = useServices();
  const showError = useShowError();
  const [{ move, result }, setAttempt] = useState({});
  const clearAttempt = () => setAttempt({});

  const handleResult = useLatestCallback((judgedMove, judgement) => {
    if (judgedMove !== move || !judgement) return;
    setAttempt({ move, result: judgement });
    onVerdict(judgement.verdict);
  });
  const handleError = useLatestCallback((error) => {
    clearAttempt();
    showError(error);
  });

  useEffect(() => {
    if (!move) return undefined;
    const controller = new AbortController();
    const evaluatePosition = (request) =>
      gameReviews.evaluatePosition({ ...request, signal: controller.signal });
    judgeAttempt({ game, exercise, move, evaluatePosition }).then(
      (judgement) => handleResult(move, judgement),
      handleError,
    );
    return () => controller.abort();
  }, [gameReviews, game, exercise, move, handleResult, handleError]);

  return { move, result, playMove: (playedMove) => setAttempt({ move: playedMove }), clearAttempt };
}
