import { useTranslation } from 'react-i18next';
import StatusMessage from '../../components/StatusMessage.js';
import { useSync } from '../../hooks/useSync.js';

export default function EmptyFolderMessage({ isTopLevel, importAction }) {
  const { t } = useTranslation();
  const { isDownloading } = useSync();
  if (isDownloading) {
    return <StatusMessage icon="cloud-sync-outline" title={t('files.downloadingTitle')} />;
  }
  return (
    <StatusMessage
      icon="folder-open-outline"
      title={isTopLevel ? t('files.emptyTitle') : t('files.emptyFolderTitle')}
      message={t('files.emptyMessage')}
      action={importAction}
    />
  );
}
