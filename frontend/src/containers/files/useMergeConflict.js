import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';

/** Returns a function that merges a kept version into its game, and reports the outcome. */
export function useMergeConflict() {
  const { t } = useTranslation();
  const library = useLibrary();
  const showSnackbar = useSnackbar();
  const showError = useShowError();
  return useSingleFlight((conflict) =>
    library.mergeConflict(conflict.id).then(({ gameId }) => {
      showSnackbar({ message: gameId === conflict.gameId ? t('sync.merged') : t('sync.restored') });
    }, showError),
  );
}
