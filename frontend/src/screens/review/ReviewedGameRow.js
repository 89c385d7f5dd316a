import { COLORS } from '@rookscout/core/chess/fen.js';
import { findEngineProblem } from '@rookscout/core/chess/fenValidation.js';
import { isReviewComplete } from '@rookscout/core/engine/review/reviewPlan.js';
import { createReview } from '@rookscout/core/engine/review/reviewRecord.js';
import { summarizeSide } from '@rookscout/core/engine/review/reviewSummary.js';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Icon from '../../components/Icon.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import LibraryGameRow from '../../containers/files/LibraryGameRow.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useAppearance } from '../../theme/AppearanceContext.js';

const STATUS_ICON_SIZE = 20;

async function loadReviewedGame(library, gameId) {
  const libraryGame = await library.getGame(gameId);
  if (!libraryGame) return null;
  const review = createReview(libraryGame.game, libraryGame.review);
  const getAccuracy = (color) => summarizeSide(review, color).accuracy;
  const accuracies = isReviewComplete(review) ? COLORS.map(getAccuracy) : null;
  const engineProblem = accuracies ? null : findEngineProblem(libraryGame.game.startFen);
  return { summary: libraryGame, accuracies, engineProblem };
}

/** A file's game, with both sides' accuracy once it has been reviewed. */
export default memo(function ReviewedGameRow({ gameId, isRunning, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatPercent } = useFormatters();
  const { data } = useLibraryQuery(
    useCallback((library) => loadReviewedGame(library, gameId), [gameId]),
  );
  // A recycled row holds the previous game's data until its own has loaded.
  if (data?.summary.id !== gameId) return <SkeletonRows rowCount={1} />;

  const { summary, accuracies, engineProblem } = data;
  const [white, black] = (accuracies ?? []).map((accuracy) =>
    accuracy === null ? '–' : formatPercent(accuracy / 100),
  );
  const statusIcon = (
    <Icon
      size={STATUS_ICON_SIZE}
      name={accuracies ? 'check-circle' : 'circle-outline'}
      color={accuracies ? 'accent' : 'muted'}
    />
  );
  const hasMoves = summary.plyCount > 0;
  const reasonText = engineProblem ? t(`fenProblems.${engineProblem}`) : t('review.notReviewed');
  const unreviewedText = hasMoves ? reasonText : t('files.moveCount', { count: 0 });
  return (
    <LibraryGameRow
      summary={summary}
      leading={isRunning ? <ActivityIndicator aria-hidden color={colors.accent} /> : statusIcon}
      detail={accuracies ? t('review.accuracies', { white, black }) : unreviewedText}
      disabled={!hasMoves}
      onPress={() => onOpen(gameId)}
    />
  );
});
