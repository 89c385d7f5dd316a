import { useTranslation } from 'react-i18next';
import { useOfflineDatabase } from '../../hooks/useOfflineDatabase.js';
import { useFormatters } from '../../i18n/formatters.js';
import { toOfflineDb } from '../../services/offlineDatabase/offlineState.js';
import { joinDetails } from '../../utils/joinDetails.js';
import NavigationRow from './NavigationRow.js';

export default function OfflineDatabaseRow(rowProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const offlineState = useOfflineDatabase();
  const { version, state, bytes, gameCount } = toOfflineDb(offlineState);
  const { isSubscriber } = offlineState;
  const details = [
    isSubscriber && t(`offlineDatabase.states.${state}`),
    version && !isSubscriber && t('offlineDatabase.locked'),
    version && t('common.gameCount', { count: gameCount }),
    version && formatBytes(bytes),
    version && t('offlineDatabase.version', { version }),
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
