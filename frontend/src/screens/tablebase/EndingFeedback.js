import { describePositionDistance } from '@rookscout/core/tablebase/verdicts.js';
import { useTranslation } from 'react-i18next';
import FeedbackHeading from '../../components/FeedbackHeading.js';
import IconTile from '../../components/IconTile.js';
import QueryError from '../../containers/QueryError.js';
import TablebaseUnavailable from '../../containers/tablebase/TablebaseUnavailable.js';
import { hasQueryFailed } from '../../utils/hasQueryFailed.js';
import { joinDetails } from '../../utils/joinDetails.js';

const POINTS = { win: 1, draw: 0.5, loss: 0 };

function describeEnd(t, { status, isUserTurn }, goal) {
  const mateResult = isUserTurn ? 'loss' : 'win';
  const result = status === 'checkmate' ? mateResult : 'draw';
  const isSuccess = result !== 'loss' && POINTS[result] >= POINTS[goal];
  return {
    icon: isSuccess ? 'trophy-outline' : 'flag-outline',
    tone: isSuccess ? 'accent' : 'danger',
    title: t(`tablebase.results.${result}`),
    detail: t(`analysis.statuses.${status}`),
  };
}

function describeProgress(t, { prospect, isUserTurn, query }, goal) {
  if (query.isUnreachable && !isUserTurn) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: t('tablebase.waitingTitle'),
      detail: t('tablebase.waitingMessage'),
    };
  }
  if (prospect && POINTS[prospect] < POINTS[goal]) {
    return {
      icon: 'close',
      tone: 'danger',
      title: t(`tablebase.mistakes.${prospect}`),
      detail: t('tablebase.mistakeHint'),
    };
  }
  const distance = query.currentData && describePositionDistance(query.currentData);
  const isMating = isUserTurn && prospect === 'win' && distance?.kind === 'mate';
  const details = [
    isUserTurn ? t('tablebase.yourMove') : t('tablebase.opponentMove'),
    isMating && t('tablebase.distances.mate', distance),
  ];
  return {
    icon: goal === 'win' ? 'sword-cross' : 'shield-outline',
    title: t(`tablebase.goals.${goal}`),
    detail: joinDetails(...details),
  };
}

/** `goal` is the user's result with best play from the start: 'win', 'draw' or 'loss'. */
export default function EndingFeedback({ play, goal }) {
  const { t } = useTranslation();
  const { currentData, error, isUnreachable, refetch } = play.query;
  const isOngoing = play.status === 'ongoing';
  if (isOngoing && hasQueryFailed(play.query) && !isUnreachable) {
    return <QueryError isCompact error={error} onRetry={refetch} />;
  }
  if (isOngoing && (currentData?.category === null || play.isPreparing)) {
    return <TablebaseUnavailable isPreparing={currentData.isPreparing} />;
  }

  const describePlay = isOngoing ? describeProgress : describeEnd;
  const { icon, tone, title, detail } = describePlay(t, play, goal);
  return (
    <FeedbackHeading
      testID="ending-feedback"
      role="status"
      emblem={<IconTile icon={icon} tone={tone} />}
      title={title}
      message={detail}
    />
  );
}
