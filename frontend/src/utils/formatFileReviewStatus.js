/** Words the progress of a file's review that is queued, running or stopped. */
export function formatFileReviewStatus(t, { status, finishedCount, gameCount }) {
  if (status === 'running') {
    return t('review.fileProgress', { number: finishedCount + 1, total: gameCount });
  }
  return status === 'queued' ? t('review.queued') : t('review.stopped');
}
