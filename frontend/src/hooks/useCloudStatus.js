import { useGetCloudStatusQuery } from '../store/cloudApi.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';

const POLLING_INTERVAL_MS = 30_000;

/** The query for the cloud engine's rate, availability, month's total and recent sessions. */
export function useCloudStatus() {
  return useGetCloudStatusQuery(undefined, {
    pollingInterval: useIsScreenFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
}
