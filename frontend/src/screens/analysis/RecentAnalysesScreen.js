import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import IconButton from '../../components/IconButton.js';
import PageList from '../../components/PageList.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import SkeletonRows from '../../components/SkeletonRows.js';
import StatusMessage from '../../components/StatusMessage.js';
import TopBar from '../../components/TopBar.js';
import RecentAnalysisRow from '../../containers/analysis/RecentAnalysisRow.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useRecentAnalyses } from '../../hooks/useRecentAnalyses.js';
import { deleteRecentAnalysis } from '../../store/analysisStorage.js';

const BOARD_SIZE = 72;

export default function RecentAnalysesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useShowError();
  const openAnalysis = useOpenAnalysis();
  const summaries = useRecentAnalyses();
  const [draftIdToDelete, setDraftIdToDelete] = useState(null);

  const deleteAnalysis = (analysisId) =>
    dispatch(deleteRecentAnalysis(analysisId)).catch(showError);

  const renderRow = ({ item }) => (
    <RecentAnalysisRow
      summary={item}
      boardSize={BOARD_SIZE}
      action={
        <IconButton
          icon={item.isDraft ? 'delete-outline' : 'close'}
          color="muted"
          label={item.isDraft ? t('common.delete') : t('analysis.recent.remove')}
          onPress={() => (item.isDraft ? setDraftIdToDelete(item.id) : deleteAnalysis(item.id))}
        />
      }
    />
  );
  const emptyState = (
    <StatusMessage
      icon="history"
      title={t('analysis.recent.emptyTitle')}
      message={t('analysis.recent.emptyMessage')}
      action={{ label: t('analysis.home.newAnalysis'), onPress: () => openAnalysis() }}
    />
  );

  return (
    <ScreenFrame>
      <TopBar title={t('analysis.recent.title')} onBack={navigation.goBack} />
      <PageList
        data={summaries}
        renderItem={renderRow}
        keyExtractor={(summary) => summary.id}
        ListEmptyComponent={summaries === null ? <SkeletonRows /> : emptyState}
      />
      {draftIdToDelete && (
        <ConfirmDialog
          isDestructive
          title={t('analysis.recent.deleteTitle')}
          message={t('analysis.recent.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAnalysis(draftIdToDelete)}
          onClose={() => setDraftIdToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
