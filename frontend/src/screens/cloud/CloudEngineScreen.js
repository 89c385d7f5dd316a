import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import TopBar from '../../components/TopBar.js';
import TwoColumns from '../../components/TwoColumns.js';
import CloudControls from '../../containers/engine/CloudControls.js';
import CloudSessionButton from '../../containers/engine/CloudSessionButton.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import QueryBoundary from '../../containers/QueryBoundary.js';
import SignInGate from '../../containers/SignInGate.js';
import { useCloudStatus } from '../../hooks/useCloudStatus.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useServices } from '../../hooks/useServices.js';
import CloudUsage from './CloudUsage.js';

function CloudEngineContent() {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const statusQuery = useCloudStatus();
  const isUsable = useObservable(useServices().cloudEngine, (state) => state.isUsable);
  const [capMinutes, setCapMinutes] = useState(null);
  return (
    <>
      <OfflineBanner cachedAt={statusQuery.currentData?.cachedAt} />
      <QueryBoundary
        hasBanner={false}
        query={statusQuery}
        skeleton={<SkeletonRows isBlock rowCount={3} rowHeight={140} />}
      >
        {(status) => (
          <ScrollContent>
            <TwoColumns splitIndex={isUsable ? 2 : 1}>
              <Card>
                <CloudControls status={status} capMinutes={capMinutes} onChangeCap={setCapMinutes}>
                  <CloudSessionButton status={status} capMinutes={capMinutes} />
                </CloudControls>
              </Card>
              {isUsable && (
                <Button
                  label={t('cloud.openBoard')}
                  onPress={() => openAnalysis({ startsEngine: true })}
                />
              )}
              <CloudUsage status={status} />
            </TwoColumns>
          </ScrollContent>
        )}
      </QueryBoundary>
    </>
  );
}

export default function CloudEngineScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TopBar title={t('cloud.title')} onBack={navigation.goBack} />
      <SignInGate icon="cloud-outline" title={t('cloud.title')} message={t('cloud.guestMessage')}>
        <CloudEngineContent />
      </SignInGate>
    </ScreenFrame>
  );
}
