import { useTranslation } from 'react-i18next';
import { useOfflineDatabase } from '../../hooks/useOfflineDatabase.js';
import { useFormatters } from '../../i18n/formatters.js';
import { getDownloadState } from '../../services/offlineDatabase/offlineState.js';
import { joinDetails } from '../../utils/joinDetails.js';
import NavigationRow from './NavigationRow.js';

export default function OfflineDatabaseRow(rowProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const downloadState = useOfflineDatabase(getDownloadState);
  const installed = useOfflineDatabase((state) => state.installed);
  const isSubscriber = useOfflineDatabase((state) => state.isSubscriber);
  const details = [
    isSubscriber && t(`offlineDatabase.states.${downloadState}`),
    installed && !isSubscriber && t('offlineDatabase.locked'),
    installed && t('common.gameCount', { count: installed.gameCount }),
    installed && formatBytes(installed.sizeBytes),
    installed && t('offlineDatabase.version', { version: installed.version }),
  ];
  return (
    <NavigationRow
      route="OfflineDatabase"
      icon="database-arrow-down-outline"
      label={t('more.offlineDatabase')}
      detail={joinDetails(...details) || undefined}
      {...rowProps}
    />
  );
}
