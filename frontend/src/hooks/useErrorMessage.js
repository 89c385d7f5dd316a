import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/Snackbar.js';

/** Returns a function that describes any error in the user's language, from its `code`. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) => t([`errors.${error?.code}`, 'errors.unknown'], { replace: error?.details }),
    [t],
  );
}

/** Returns a function that shows an error in the snackbar: `save().catch(showError)`. */
export function useShowError() {
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  return useCallback(
    (error) => showSnackbar({ message: getErrorMessage(error), tone: 'danger' }),
    [getErrorMessage, showSnackbar],
  );
}
