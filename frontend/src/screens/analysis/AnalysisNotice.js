import { getNode } from '@rookscout/core/chess/game.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import Notice from '../../components/Notice.js';
import { useMergeConflict } from '../../containers/files/useMergeConflict.js';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { formatMoves } from '../../utils/formatMoves.js';

function useGameConflict(gameId) {
  const findConflict = useCallback(
    async (library) =>
      gameId && (await library.listConflicts()).find((conflict) => conflict.gameId === gameId),
    [gameId],
  );
  return useLibraryQuery(findConflict).data;
}

/** The highest-priority notice about the game, or prompt for input on the board. */
export default function AnalysisNotice({ analysis, autosave, repair, isDrawing, onOpenDialog }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const conflict = useGameConflict(analysis.libraryGame?.id);
  const mergeConflict = useMergeConflict();
  const { unreadMoves } = splitFlaggedComment(getNode(analysis.game, analysis.nodeId).comment);

  const notice = [
    autosave.error && {
      tone: 'danger',
      message: t('analysis.saveFailed'),
      action: { label: t('common.retry'), onPress: autosave.retry },
    },
    repair.hasMoves && {
      icon: 'playlist-plus',
      message: formatNotation(formatMoves(repair.enteredMoves)),
      action: { label: t('common.done'), onPress: repair.finish },
    },
    repair.isActive && {
      icon: 'gesture-tap',
      message: repair.isInsertion ? t('repair.playMissingMoves') : t('repair.playCorrectMove'),
      action: { label: t('common.cancel'), onPress: repair.cancel },
    },
    isDrawing && { icon: 'gesture', message: t('analysis.drawing.hint') },
    analysis.wasUnlinked && {
      tone: 'warning',
      message: t('analysis.keptAsDraft'),
      action: { label: t('common.save'), onPress: () => onOpenDialog('save') },
    },
    conflict && {
      tone: 'warning',
      icon: 'source-merge',
      message: t('sync.gameHasConflict'),
      action: { label: t('sync.merge'), onPress: () => mergeConflict(conflict) },
    },
    unreadMoves !== null && {
      tone: 'warning',
      message: t('repair.flaggedMessage'),
      action: { label: t('repair.title'), onPress: () => onOpenDialog('repair') },
    },
  ].find(Boolean);
  return notice ? <Notice {...notice} style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
