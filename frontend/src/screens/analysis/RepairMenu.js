import { getNode } from '@rookscout/core/chess/game.js';
import { annotateNode } from '@rookscout/core/chess/gameEdits.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';

/** The ways to repair a line that an illegal move truncated after `nodeId`. */
export default function RepairMenu({ game, nodeId, controls, repair, onClose }) {
  const { t } = useTranslation();
  const { text: comment } = splitFlaggedComment(getNode(game, nodeId).comment);
  const actions = [
    {
      icon: 'find-replace',
      label: t('repair.replaceFlagged'),
      detail: t('repair.keepsRest'),
      onPress: () => repair.startReplacingFlagged(nodeId),
    },
    {
      icon: 'playlist-plus',
      label: t('repair.insertMissing'),
      onPress: () => repair.startInserting(nodeId),
    },
    {
      icon: 'delete-outline',
      label: t('repair.discardUnread'),
      isDestructive: true,
      onPress: () => controls.updateGame((current) => annotateNode(current, nodeId, { comment })),
    },
  ];
  return <ActionMenu title={t('repair.title')} actions={actions} onClose={onClose} />;
}
