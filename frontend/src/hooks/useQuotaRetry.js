import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectIsSubscriber } from '../store/sessionSlice.js';

// Keeps a device whose clock is ahead of the server's from retrying in a tight loop.
const MIN_RETRY_DELAY_MS = 30_000;

/** Repeats a query that a daily limit refused, once the limit resets or the user subscribes. */
export function useQuotaRetry(resetsAt, onRetry) {
  const retryQuery = useLatestCallback(() => onRetry());
  const isSubscriber = useSelector(selectIsSubscriber);
  const [wasSubscriber] = useState(isSubscriber);

  useEffect(() => {
    if (isSubscriber && !wasSubscriber) retryQuery();
  }, [isSubscriber, wasSubscriber, retryQuery]);

  useEffect(() => {
    const delayMs = Math.max(Date.parse(resetsAt) - Date.now(), MIN_RETRY_DELAY_MS);
    const timer = setTimeout(retryQuery, delayMs);
    return () => clearTimeout(timer);
  }, [resetsAt, retryQuery]);
}
