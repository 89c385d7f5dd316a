import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';

/** Returns a function from an import job's state to its `{ message, icon, tone }`. */
export function useImportStatus() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const statusesByPhase = {
    reading: { message: t('import.reading'), icon: 'tray-arrow-down' },
    ready: { message: t('import.ready'), icon: 'tray-arrow-down' },
    saving: { message: t('import.saving'), icon: 'tray-arrow-down' },
    finished: { message: t('import.finished'), icon: 'check-circle' },
  };
  return ({ phase, error }) =>
    error
      ? { message: getErrorMessage(error), icon: 'alert-circle-outline', tone: 'danger' }
      : { ...statusesByPhase[phase], tone: 'accent' };
}
