// Events that can take the user to the files from any screen.
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useSnackbar } from '../components/Snackbar.js';
import { useImportStatus } from '../containers/files/useImportStatus.js';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useServices } from '../hooks/useServices.js';
import { selectSyncState } from '../store/librarySlice.js';
import { selectUserId } from '../store/sessionSlice.js';

function openImportJob(navigation, job) {
  // Without a source, a second file is not taken for a double tap.
  navigation.dispatch({ ...StackActions.push('Import', { jobId: job.id }), source: undefined });
}

/** Opens Import for each file that another app opens with this one. */
export function useIncomingFiles(navigation) {
  const { incomingFiles, importJobs } = useServices();
  const onError = useLatestCallback(useShowError());
  const onFile = useLatestCallback((file) => {
    const job = importJobs.createJob();
    job.loadFile(file);
    openImportJob(navigation, job);
  });
  useEffect(() => incomingFiles.subscribe({ onFile, onError }), [incomingFiles, onFile, onError]);
}

/** Announces the preview, the report or the error of each import that ran in the background. */
export function useImportAnnouncement(navigation) {
  const { t } = useTranslation();
  const { importJobs } = useServices();
  const showSnackbar = useSnackbar();
  const getStatus = useImportStatus();
  const userId = useSelector(selectUserId);
  const snackbarRef = useRef(null);
  const announceOutcome = useLatestCallback((job) => {
    const { message, tone } = getStatus(job.getState());
    const action = { label: t('import.view'), onPress: () => openImportJob(navigation, job) };
    snackbarRef.current = { message, tone, action };
    showSnackbar(snackbarRef.current);
  });
  useEffect(() => importJobs.subscribeToOutcomes(announceOutcome), [importJobs, announceOutcome]);

  // The action would open one account's import for the next.
  useEffect(() => {
    showSnackbar((snackbar) => (snackbar === snackbarRef.current ? null : snackbar));
  }, [showSnackbar, userId]);
}

/** Announces each new sync conflict. */
export function useConflictAnnouncement(navigation) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const conflictCount = useSelector((state) => selectSyncState(state).conflictCount);
  const previousCountRef = useRef(0);

  useEffect(() => {
    if (conflictCount > previousCountRef.current) {
      const action = { label: t('sync.review'), onPress: () => navigation.navigate('SyncIssues') };
      showSnackbar({ message: t('sync.conflictAnnouncement'), tone: 'warning', action });
    }
    previousCountRef.current = conflictCount;
  }, [t, showSnackbar, navigation, conflictCount]);
}

/** Announces a rename that had no effect, because another device had deleted its file or folder. */
export function useDiscardedRenameAnnouncement() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { libraries } = useServices();
  const announceDiscardedRename = useLatestCallback(({ discardedName: name }) => {
    if (name) showSnackbar({ message: t('sync.renameDiscarded', { name }), tone: 'warning' });
  });
  useEffect(
    () => libraries.subscribe(announceDiscardedRename),
    [libraries, announceDiscardedRename],
  );
}
