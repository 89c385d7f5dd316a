import { createGame } from '@rookscout/core/chess/game.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScrollContent from '../../components/ScrollContent.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useRequiredAnalysis } from '../../hooks/useRequiredAnalysis.js';
import { createAnalysis } from '../../store/analysisStorage.js';
import { selectIsSubscriber } from '../../store/sessionSlice.js';
import ProBoard from './ProBoard.js';
import { useAutosave } from './useAutosave.js';
import { useLoadedAnalysis } from './useLoadedAnalysis.js';

function AutosavedBoard({ analysis }) {
  const showError = useShowError();
  const { error } = useAutosave(analysis);
  useLoadedAnalysis(analysis.id);
  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);
  return <ProBoard analysis={analysis} />;
}

/** Shows `openAnalysisId`, which the screen beneath saves, or else a new analysis of its own. */
function UnlockedBoard({ openAnalysisId }) {
  const dispatch = useDispatch();
  const [analysisId, setAnalysisId] = useState(openAnalysisId);
  const analysis = useRequiredAnalysis(analysisId);

  useEffect(() => {
    if (!analysisId) setAnalysisId(dispatch(createAnalysis({ game: createGame() })));
  }, [dispatch, analysisId]);

  if (!analysis) return null;
  return openAnalysisId ? <ProBoard analysis={analysis} /> : <AutosavedBoard analysis={analysis} />;
}

export default function ProBoardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isSubscriber = useSelector(selectIsSubscriber);
  if (isSubscriber) return <UnlockedBoard openAnalysisId={route.params?.analysisId} />;

  return (
    <ScreenFrame>
      <TopBar title={t('proBoard.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <StatusMessage
          icon="fullscreen"
          title={t('proBoard.lockedTitle')}
          message={t('proBoard.lockedMessage')}
          action={{
            label: t('quota.seePlans'),
            variant: 'solid',
            onPress: () => navigation.navigate('Subscription'),
          }}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
