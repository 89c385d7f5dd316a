import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useHasUsablePack } from '../../../hooks/useOfflineDatabase.js';
import { useQuota } from '../../../hooks/useQuota.js';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import { useDownloadDossiersMutation } from '../../../store/playersApi.js';
import {
  canRetryDownload,
  isUtcToday,
  listUnsavedPlayers,
  wasDownloadedToday,
} from './packStatus.js';
import { usePreparationCost } from './usePreparationCost.js';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Downloads a pack's unsaved players, or else updates all, and resumes after an interruption. */
export function usePackDownload(pack, dossiers, startsDownload) {
  const unsavedPlayers = listUnsavedPlayers(pack.players, dossiers);
  const refetchQuota = useQuota().refetch;
  const isOnline = useSelector(selectIsOnline);
  const hasOfflineDatabase = useHasUsablePack();
  const preparationCost = usePreparationCost(unsavedPlayers);
  const [downloadDossiers, download] = useDownloadDossiersMutation({
    fixedCacheKey: `pack ${pack.id}`,
  });
  const retryCountRef = useRef(0);

  const isComplete = unsavedPlayers.length === 0;
  const isRefused = download.error?.code === 'quota_exceeded';
  const isErrorCurrent =
    download.isError &&
    isUtcToday(download.startedTimeStamp) &&
    !(isRefused && preparationCost?.remaining > 0);
  const error = isErrorCurrent ? download.error : undefined;
  const duePlayers = isComplete ? pack.players : unsavedPlayers;
  const downloadDue = useLatestCallback(() =>
    downloadDossiers(error?.details?.remainingIds ?? duePlayers.map(({ id }) => id)),
  );

  // Merely opening a pack must not spend the views that the next opponent needs.
  const canFinish =
    isOnline && preparationCost?.isWithinQuota && wasDownloadedToday(pack, dossiers);
  const shouldStart =
    download.isUninitialized && !isComplete && Boolean(startsDownload || canFinish);
  useEffect(() => {
    if (shouldStart) downloadDue();
  }, [shouldStart, downloadDue]);

  useEffect(() => {
    if (!isOnline || download.isSuccess) retryCountRef.current = 0;
    if (!isOnline || !canRetryDownload(download)) return undefined;
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCountRef.current, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryCountRef.current += 1;
      // If the day has changed during the delay, its limits replace the error with the button.
      if (canRetryDownload(download)) downloadDue();
      else refetchQuota();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isOnline, download, downloadDue, refetchQuota]);

  return {
    duePlayers,
    downloadDue,
    canDownload: isOnline || (hasOfflineDatabase && !isComplete),
    isLoading: download.isLoading,
    error,
    // The limit's card retries by itself at the reset, which must only bring the button back.
    handleRetry: isRefused ? refetchQuota : downloadDue,
  };
}
