import { useNavigation } from '@react-navigation/native';
import { getNode } from '@rookscout/core/chess/game.js';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import { useMoveTitle } from './useMoveTitle.js';
import { useOpenReview } from './useOpenReview.js';

/** The header's menu. */
export default function GameMenu({ analysis, paging, controls, onOpenDialog, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game, nodeId, orientation, redoStack } = analysis;
  const node = getNode(game, nodeId);
  const openReview = useOpenReview(analysis);
  const moveTitle = useMoveTitle(node);
  const position = { fen: node.fen, variant: game.variant, orientation };
  const actions = [
    redoStack.length > 0 && { icon: 'redo', label: t('analysis.redo'), onPress: controls.redoEdit },
    openReview && { icon: 'chart-areaspline', label: t('review.title'), onPress: openReview },
    {
      icon: 'source-branch',
      label: t('analysis.editMove'),
      value: moveTitle,
      onPress: () => onOpenDialog('moveMenu'),
    },
    {
      icon: 'card-text-outline',
      label: t('analysis.details.title'),
      onPress: () => onOpenDialog('details'),
    },
    {
      icon: 'pencil-outline',
      label: t('analysis.editPosition'),
      onPress: () => navigation.push('PositionEditor', position),
    },
    {
      icon: 'folder-search-outline',
      label: t('positionSearch.findInFiles'),
      onPress: () => navigation.push('PositionSearch', position),
    },
    {
      icon: 'fullscreen',
      label: t('proBoard.title'),
      onPress: () => navigation.push('ProBoard', { analysisId: analysis.id }),
    },
    {
      icon: 'share-variant-outline',
      label: t('analysis.shareOrCopy'),
      onPress: () => onOpenDialog('share'),
    },
    {
      icon: 'content-paste',
      label: t('analysis.paste.title'),
      onPress: () => onOpenDialog('paste'),
    },
    paging?.index > 0 && {
      icon: 'page-previous-outline',
      label: t('analysis.previousGame'),
      onPress: () => paging.goToIndex(paging.index - 1),
    },
    paging?.index + 1 < paging?.count && {
      icon: 'page-next-outline',
      label: t('analysis.nextGame'),
      onPress: () => paging.goToIndex(paging.index + 1),
    },
  ];
  return <ActionMenu title={t('analysis.title')} actions={actions} onClose={onClose} />;
}
