import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import Typography from '../../components/Typography.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useOfflineDatabase } from '../../hooks/useOfflineDatabase.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useGetLatestPackQuery } from '../../store/offlineDatabaseApi.js';
import DownloadCard from './DownloadCard.js';
import VersionCard from './VersionCard.js';

function DownloadButton({ label, latest }) {
  const { offlineDatabase } = useServices();
  const showError = useShowError();
  return (
    <Button
      icon="download"
      label={label}
      onPress={() => offlineDatabase.startDownload(latest).catch(showError)}
    />
  );
}

function UpdateOffer({ installed, latest }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isNewBase = latest.baseId !== installed.baseId;
  if (!isNewBase && latest.version === installed.version) {
    return <Notice icon="check" message={t('offlineDatabase.upToDate')} />;
  }
  const values = {
    games: t('common.gameCount', { count: latest.gameCount }),
    size: formatBytes(latest.downloadBytes),
  };
  return (
    <>
      {isNewBase ? (
        <Notice tone="warning" message={t('offlineDatabase.rebuiltMessage', values)} />
      ) : (
        <Notice message={t('offlineDatabase.updateMessage', values)} />
      )}
      <DownloadButton label={t('offlineDatabase.update')} latest={latest} />
    </>
  );
}

function LockedCard({ pack, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <VersionCard icon="lock-outline" tone="warning" title={title} pack={pack}>
      <Typography color="secondary">{message}</Typography>
      <Button label={t('quota.seePlans')} onPress={() => navigation.navigate('Subscription')} />
    </VersionCard>
  );
}

function FirstDownloadOffer({ latest, isSubscriber }) {
  const { t } = useTranslation();
  if (!latest) {
    return (
      <StatusMessage
        isCompact
        icon="database-clock-outline"
        title={t('offlineDatabase.unavailable')}
        message={t('offlineDatabase.unavailableHint')}
      />
    );
  }
  if (!isSubscriber) {
    return (
      <LockedCard
        pack={latest}
        title={t('offlineDatabase.proTitle')}
        message={t('offlineDatabase.pitch')}
      />
    );
  }
  return (
    <VersionCard
      icon="database-arrow-down-outline"
      title={t('offlineDatabase.states.absent')}
      pack={latest}
    >
      <Typography color="secondary">{t('offlineDatabase.pitch')}</Typography>
      <DownloadButton label={t('offlineDatabase.download')} latest={latest} />
    </VersionCard>
  );
}

export default function PackStatus() {
  const { t } = useTranslation();
  const state = useOfflineDatabase();
  const latestQuery = useGetLatestPackQuery();
  const { installed, pending, isSubscriber } = state;

  if (installed && !isSubscriber) {
    return (
      <LockedCard
        pack={installed}
        title={t('offlineDatabase.locked')}
        message={t('offlineDatabase.lockedMessage')}
      />
    );
  }
  if (pending) {
    return (
      <>
        <DownloadCard state={state} />
        {installed && <Notice message={t('offlineDatabase.oldVersionWorks')} />}
      </>
    );
  }
  if (installed) {
    return (
      <VersionCard
        icon="database-check-outline"
        title={t('offlineDatabase.states.ready')}
        pack={installed}
      >
        {latestQuery.isSuccess && latestQuery.data && (
          <UpdateOffer installed={installed} latest={latestQuery.data} />
        )}
      </VersionCard>
    );
  }
  return (
    <QueryBoundary
      isCompact
      query={latestQuery}
      skeleton={<SkeletonRows isBlock rowCount={1} rowHeight={280} />}
    >
      {(latest) => <FirstDownloadOffer latest={latest} isSubscriber={isSubscriber} />}
    </QueryBoundary>
  );
}
