import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Notice from '../../components/Notice.js';
import PageList from '../../components/PageList.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import TopBar from '../../components/TopBar.js';
import EngineFailure from '../../containers/engine/EngineFailure.js';
import EngineSourceChip from '../../containers/engine/EngineSourceChip.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { loadAnalysis } from '../../store/analysisStorage.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics.js';
import { formatFileReviewStatus } from '../../utils/formatFileReviewStatus.js';
import ReviewedGameRow from './ReviewedGameRow.js';
import ReviewProgress from './ReviewProgress.js';

function FileProgress({ fileId, progress }) {
  const { t } = useTranslation();
  const { fileReviews } = useServices();
  const { status, finishedCount, gameCount, error } = progress;
  const queueFile = () => fileReviews.queueFile(fileId);
  if (status === 'failed') return <EngineFailure error={error} onRetry={queueFile} />;
  if (status === 'complete') {
    return <Notice icon="check-decagram-outline" message={t('review.fileComplete')} />;
  }
  return (
    <ReviewProgress
      label={formatFileReviewStatus(t, progress)}
      fraction={finishedCount && finishedCount / gameCount}
      isRunning={status !== 'stopped'}
      onStop={() => fileReviews.stopFile(fileId)}
      onResume={queueFile}
    />
  );
}

/** Queues the file `params.fileId` for review, and lists its games as they are finished. */
export default function FileReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fileId, fileName } = route.params;
  const dispatch = useDispatch();
  const showError = useShowError();
  const { fileReviews } = useServices();
  const progress = useObservable(fileReviews, (progressByFileId) => progressByFileId[fileId]);
  const gamesQuery = useLibraryQuery(
    useCallback((library) => library.listGameIds({ fileId }), [fileId]),
  );
  const runningGameId = progress?.status === 'running' ? progress.gameId : null;
  useKeepAwake(runningGameId !== null);

  useEffect(() => {
    fileReviews.queueFile(fileId);
  }, [fileReviews, fileId]);

  const openReview = useSingleFlight((gameId) => {
    const analysisId = nanoid();
    return dispatch(loadAnalysis(analysisId, { source: 'library', gameId })).then(() => {
      navigation.push('Analysis', { analysisId });
      navigation.push('Review', { analysisId });
    }, showError);
  });

  return (
    <ScreenFrame>
      <TopBar title={t('review.title')} subtitle={fileName} onBack={navigation.goBack}>
        <EngineSourceChip />
      </TopBar>
      <View style={styles.progress}>
        {progress && <FileProgress fileId={fileId} progress={progress} />}
      </View>
      <PageList
        data={gamesQuery.data}
        extraData={runningGameId}
        keyExtractor={(gameId) => gameId}
        ListEmptyComponent={gamesQuery.isLoading ? <SkeletonRows /> : null}
        renderItem={({ item }) => (
          <ReviewedGameRow gameId={item} isRunning={item === runningGameId} onOpen={openReview} />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.gutter,
  },
});
