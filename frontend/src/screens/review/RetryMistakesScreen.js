import { listExercises } from '@rookscout/core/engine/review/exercises.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import EngineSourceChip from '../../containers/engine/EngineSourceChip.js';
import { useRequiredAnalysis } from '../../hooks/useRequiredAnalysis.js';
import Exercise from './Exercise.js';

/** Plays `params.color`'s mistakes in `params.review` of an open analysis as exercises. */
export default function RetryMistakesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { analysisId, review, color } = route.params;
  const analysis = useRequiredAnalysis(analysisId);
  // The review belongs to the game as it is now, whatever sync does to it later.
  const [game] = useState(() => analysis.game);
  const exercises = useMemo(() => listExercises(game, review, color), [game, review, color]);
  const [outcomes, setOutcomes] = useState([]);
  const index = outcomes.length;
  const total = exercises.length;
  const header = (
    <TopBar
      title={t('review.retryMistakes')}
      subtitle={index < total && t('retry.progress', { number: index + 1, total })}
      onBack={navigation.goBack}
    >
      <EngineSourceChip isCloudOnly />
    </TopBar>
  );

  if (index < total) {
    return (
      <Exercise
        key={index}
        game={game}
        exercise={exercises[index]}
        header={header}
        onFinish={(isSolved) => setOutcomes([...outcomes, isSolved])}
      />
    );
  }
  return (
    <ScreenFrame>
      {header}
      <StatusMessage
        icon="flag-checkered"
        title={t('retry.finishedTitle')}
        message={t('retry.finishedMessage', { solved: outcomes.filter(Boolean).length, total })}
        action={{ label: t('retry.backToReview'), onPress: () => navigation.goBack() }}
      />
    </ScreenFrame>
  );
}
