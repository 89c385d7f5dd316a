import { useTranslation } from 'react-i18next';
import StatusMessage from '../../components/StatusMessage.js';

export default function NoMatchMessage() {
  const { t } = useTranslation();
  return (
    <StatusMessage
      isCompact
      icon="magnify"
      title={t('broadcasts.noMatchTitle')}
      message={t('broadcasts.noMatchMessage')}
    />
  );
}
