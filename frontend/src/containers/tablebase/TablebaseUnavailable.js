import { useTranslation } from 'react-i18next';
import StatusMessage from '../../components/StatusMessage.js';

/** Explains an answer that has no result. */
export default function TablebaseUnavailable({ isPreparing, action }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      isCompact
      icon={isPreparing ? 'timer-sand' : 'database-off-outline'}
      title={isPreparing ? t('tablebase.preparingTitle') : t('tablebase.unavailableTitle')}
      message={isPreparing ? t('tablebase.preparingMessage') : t('tablebase.unavailableMessage')}
      action={action}
    />
  );
}
