// Events that can take the user to the files from any screen.
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useSnackbar } from '../components/Snackbar.js';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useServices } from '../hooks/useServices.js';
import { selectSyncState } from '../store/librarySlice.js';

/** Opens Import for each file that another app opens with this one. */
export function useIncomingFiles(navigation) {
  const { incomingFiles, importInbox } = useServices();
  const onError = useLatestCallback(useShowError());
  const onFile = useLatestCallback((file) => {
    navigation.dispatch(StackActions.push('Import', { inboxFileId: importInbox.addFile(file) }));
  });
  useEffect(() => incomingFiles.subscribe({ onFile, onError }), [incomingFiles, onFile, onError]);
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
