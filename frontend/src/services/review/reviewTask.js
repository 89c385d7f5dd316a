// The review of one game, from loading what is stored to saving the result.
// State: `review`, `error` and a `status` of 'loading', 'running', 'stopped', 'complete' or 'failed'.
import {
  estimateReviewProgress,
  isReviewComplete,
} from '@rookscout/core/engine/review/reviewPlan.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { runReview } from '@rookscout/core/engine/review/runReview.js';
import { createObservable } from '../createObservable.js';

// The first pass finishes dozens of searches a second, and each update redraws the graph.
const PROGRESS_INTERVAL_MS = 250;

export function selectFurthestReview(game, storedReviews) {
  return storedReviews
    .map((storedReview) => createReview(game, storedReview))
    .sort((left, right) => estimateReviewProgress(right) - estimateReviewProgress(left))[0];
}

/** `loadReviews()` resolves to the stored candidates, of which the furthest one is resumed. */
export function createReviewTask({ game, loadReviews, saveReview, evaluatePosition }) {
  const { getState, updateState, subscribe } = createObservable({
    status: 'loading',
    review: createReview(game),
    progress: 0,
    error: null,
  });
  let controller = null;
  let lastProgressTime = 0;

  // Deeper searches uncover more work, but a progress bar should not run backwards.
  function showProgress(review) {
    updateState({
      review,
      progress: Math.max(getState().progress, estimateReviewProgress(review)),
    });
  }

  function showThrottledProgress(review) {
    if (Date.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
    lastProgressTime = Date.now();
    showProgress(review);
  }

  async function runTask() {
    controller = new AbortController();
    const { signal } = controller;
    try {
      const storedReview = selectFurthestReview(game, [
        getState().review,
        ...(await loadReviews()),
      ]);
      showProgress(storedReview);
      if (!isReviewComplete(storedReview)) updateState({ status: 'running', error: null });
      const options = { game, evaluatePosition, signal, onProgress: showThrottledProgress };
      const review = await runReview({ ...options, review: storedReview });
      showProgress(review);
      await saveReview(review);
      updateState({ status: isReviewComplete(review) ? 'complete' : 'stopped', error: null });
    } catch (error) {
      updateState({ status: 'failed', error });
    }
  }

  return { getState, subscribe, runTask, stopTask: () => controller?.abort() };
}
