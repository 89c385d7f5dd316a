import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import Section from '../../components/Section.js';
import ToggleRow from '../../components/ToggleRow.js';
import TopBar from '../../components/TopBar.js';
import TwoColumns from '../../components/TwoColumns.js';
import Typography from '../../components/Typography.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import SignInGate from '../../containers/SignInGate.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useOfflineDatabase } from '../../hooks/useOfflineDatabase.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { SPACING } from '../../theme/metrics.js';
import PackStatus from './PackStatus.js';

const FEATURES = ['explorer', 'games', 'preparation'];

function PackOptions() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { offlineDatabase } = useServices();
  const { installed, isSubscriber, isWifiOnly, isUsedOnline } = useOfflineDatabase();
  const showError = useShowError();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isSubscriber && !installed) return null;

  return (
    <Card isFlush>
      {isSubscriber && (
        <ToggleRow
          icon="wifi"
          label={t('offlineDatabase.wifiOnly')}
          value={isWifiOnly}
          onValueChange={(value) => offlineDatabase.setWifiOnly(value).catch(showError)}
        />
      )}
      {isSubscriber && installed && (
        <ToggleRow
          icon="lightning-bolt-outline"
          label={t('offlineDatabase.useOnline')}
          detail={t('offlineDatabase.useOnlineDetail')}
          value={isUsedOnline}
          onValueChange={(value) => offlineDatabase.setUsedOnline(value).catch(showError)}
        />
      )}
      {installed && (
        <ListRow
          isDestructive
          icon="delete-outline"
          label={t('offlineDatabase.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && installed && (
        <ConfirmDialog
          isDestructive
          title={t('offlineDatabase.deleteTitle')}
          message={t('offlineDatabase.deleteMessage', { size: formatBytes(installed.sizeBytes) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => offlineDatabase.deletePack().catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function OfflineFeatures() {
  const { t } = useTranslation();
  return (
    <Section title={t('offlineDatabase.featuresTitle')}>
      {FEATURES.map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="check" size={20} color="accent" />
          <Typography style={styles.featureText}>
            {t(`offlineDatabase.features.${feature}`)}
          </Typography>
        </View>
      ))}
    </Section>
  );
}

export default function OfflineDatabaseScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('more.offlineDatabase')} onBack={navigation.goBack} />
      <OfflineBanner />
      <SignInGate
        icon="database-arrow-down-outline"
        title={t('offlineDatabase.proTitle')}
        message={t('offlineDatabase.pitch')}
      >
        <ScrollContent>
          <TwoColumns splitIndex={1}>
            <PackStatus />
            <PackOptions />
            <OfflineFeatures />
          </TwoColumns>
        </ScrollContent>
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  featureText: { flex: 1 },
});
