import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import TopBar from '../../components/TopBar.js';
import CloudControls from '../../containers/engine/CloudControls.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { useCloudStatus } from '../../hooks/useCloudStatus.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useServices } from '../../hooks/useServices.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import CloudUsage from './CloudUsage.js';

function SessionColumn({ status, style }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const isUsable = useObservable(useServices().cloudEngine, (state) => state.isUsable);
  return (
    <View style={[styles.sessionColumn, style]}>
      <Card>
        <CloudControls status={status} />
      </Card>
      {isUsable && (
        <Button label={t('cloud.openBoard')} onPress={() => openAnalysis({ startsEngine: true })} />
      )}
    </View>
  );
}

function CloudEngineContent() {
  const { isWide } = useWindowLayout();
  const columnStyle = isWide && styles.column;
  return (
    <QueryBoundary
      query={useCloudStatus()}
      skeleton={<SkeletonRows isBlock rowCount={3} rowHeight={140} />}
    >
      {(status) => (
        <ScrollContent>
          <View style={[styles.columns, isWide && styles.row]}>
            <SessionColumn status={status} style={columnStyle} />
            <CloudUsage status={status} style={columnStyle} />
          </View>
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

export default function CloudEngineScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('cloud.title')} onBack={navigation.goBack} />
      <SignInGate icon="cloud-outline" message={t('cloud.guestMessage')}>
        <CloudEngineContent />
      </SignInGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.section },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  sessionColumn: { gap: SPACING.gap },
});
