import { MAX_REVIEW_PLY_COUNT } from '@rookscout/core/engine/review/reviewRecord.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Notice from '../../components/Notice.js';
import VirtualList from '../../components/VirtualList.js';
import EngineFailure from '../../containers/engine/EngineFailure.js';
import { SPACING } from '../../theme/metrics.js';
import { getPlayerNames } from './getPlayerNames.js';
import { MistakeRow, RepertoireExitRow } from './MomentRows.js';
import ReviewActions from './ReviewActions.js';
import ReviewProgress from './ReviewProgress.js';
import SideTile from './SideTile.js';

function ReviewStatus({ gameReview }) {
  const { t } = useTranslation();
  const { status, review, progress, error, stopReview, resumeReview } = gameReview;
  if (status === 'failed') return <EngineFailure error={error} onRetry={resumeReview} />;
  if (status === 'loading' || status === 'complete') return null;
  const isRunning = status === 'running';
  const runningLabel = review.evaluations.includes(null)
    ? t('review.evaluating')
    : t('review.deepening');
  return (
    <ReviewProgress
      label={isRunning ? runningLabel : t('review.stopped')}
      fraction={progress}
      isRunning={isRunning}
      onStop={stopReview}
      onResume={resumeReview}
    />
  );
}

function ReviewSummary({ analysisId, game, gameReview, hasMistakes }) {
  const { t } = useTranslation();
  const { review, status } = gameReview;
  const isComplete = status === 'complete';
  return (
    <View style={styles.summary}>
      <ReviewStatus gameReview={gameReview} />
      <View style={styles.tiles}>
        {Object.entries(getPlayerNames(game)).map(([color, name]) => (
          <SideTile key={color} review={review} color={color} name={name} />
        ))}
      </View>
      {review.moves.length === MAX_REVIEW_PLY_COUNT && (
        <Notice
          tone="warning"
          message={t('review.lengthLimit', { limit: MAX_REVIEW_PLY_COUNT / 2 })}
        />
      )}
      {isComplete && hasMistakes && (
        <ReviewActions analysisId={analysisId} game={game} review={review} />
      )}
      {isComplete && !hasMistakes && (
        <Notice icon="check-decagram-outline" message={t('review.cleanGame')} />
      )}
    </View>
  );
}

/** Progress, both players' figures and the list of marked moves. */
export default function ReviewPanel({
  mistakes,
  repertoireExits,
  ply,
  onSelectPly,
  ...summaryProps
}) {
  const rows = useMemo(
    () => [...repertoireExits, ...mistakes].sort((left, right) => left.ply - right.ply),
    [repertoireExits, mistakes],
  );

  const listRef = useRef(null);
  // The review opens on its summary, whichever move the analysis board was on.
  const [initialPly, setInitialPly] = useState(ply);
  if (initialPly !== null && ply !== initialPly) setInitialPly(null);
  const selectedIndex = rows.findIndex((row) => row.ply === ply);
  const revealSelectedRow = useLatestCallback(() => {
    if (selectedIndex < 0 || ply === initialPly) return;
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true });
  });
  useEffect(revealSelectedRow, [revealSelectedRow, ply]);

  // A resize keeps the selected row in view, unless the user has scrolled away from it.
  const isSelectedRowVisibleRef = useRef(true);
  function recordVisibility() {
    // A trailing scroll event can arrive after the list has unmounted.
    if (!listRef.current) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    isSelectedRowVisibleRef.current = startIndex <= selectedIndex && selectedIndex <= endIndex;
  }

  function renderRow({ item }) {
    const rowProps = { isSelected: item.ply === ply, onSelectPly };
    return item.severity ? (
      <MistakeRow {...rowProps} mistake={item} variant={summaryProps.game.variant} />
    ) : (
      <RepertoireExitRow {...rowProps} exit={item} />
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      extraData={ply}
      keyExtractor={(row) => `${row.ply} ${row.severity ? 'mistake' : row.color}`}
      getItemType={(row) => (row.severity ? 'mistake' : 'exit')}
      ListHeaderComponent={<ReviewSummary {...summaryProps} hasMistakes={mistakes.length > 0} />}
      renderItem={renderRow}
      onScroll={recordVisibility}
      onLayout={() => isSelectedRowVisibleRef.current && revealSelectedRow()}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  tiles: { flexDirection: 'row', gap: SPACING.small },
});
