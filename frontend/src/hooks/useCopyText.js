import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/Snackbar.js';
import { useShowError } from './useErrorMessage.js';
import { useServices } from './useServices.js';

/** Returns a function that copies text to the clipboard and says so. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useShowError();
  return (text) =>
    clipboard
      .writeText(text)
      .then(() => showSnackbar({ message: t('analysis.copied') }), showError);
}
