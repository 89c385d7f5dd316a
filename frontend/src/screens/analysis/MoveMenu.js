import { getNode, hasNode, isOnMainLine } from '@rookscout/core/chess/game.js';
import {
  addMove,
  deleteNode,
  promoteToMainLine,
  promoteVariation,
} from '@rookscout/core/chess/gameEdits.js';
import { playNullMove } from '@rookscout/core/chess/rules.js';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar.js';
import { useMoveTitle } from './useMoveTitle.js';

/** What can be done with one move and the line that it is in. */
export default function MoveMenu({ game, nodeId, controls, repair, onOpenDialog, onClose }) {
  const { t } = useTranslation();
  const showUndoSnackbar = useUndoSnackbar(controls.analysisId);
  const node = getNode(game, nodeId);
  const title = useMoveTitle(node);
  const isMove = node.parentId !== null;
  const isVariation = !isOnMainLine(game, nodeId);
  const nullMove = playNullMove(node.fen, game.variant);

  function deleteLine() {
    const editedGame = deleteNode(game, nodeId);
    controls.applyEdit((current, currentNodeId) => ({
      game: editedGame,
      nodeId: hasNode(editedGame, currentNodeId) ? currentNodeId : node.parentId,
    }));
    showUndoSnackbar(t('analysis.lineDeleted', { move: title }), {
      previousGame: game,
      editedGame,
    });
  }

  const actions = [
    {
      icon: 'comment-edit-outline',
      label: t('analysis.annotate'),
      onPress: () => onOpenDialog('annotation', nodeId),
    },
    isVariation && {
      icon: 'chevron-up',
      label: t('analysis.promoteVariation'),
      onPress: () => controls.updateGame((current) => promoteVariation(current, nodeId)),
    },
    isVariation && {
      icon: 'chevron-double-up',
      label: t('analysis.makeMainLine'),
      onPress: () => controls.updateGame((current) => promoteToMainLine(current, nodeId)),
    },
    isMove && {
      icon: 'find-replace',
      label: t('repair.replaceMove'),
      detail: t('repair.keepsRest'),
      onPress: () => repair.startReplacing(node),
    },
    isMove && {
      icon: 'playlist-plus',
      label: t('repair.insertBefore'),
      onPress: () => repair.startInserting(node.parentId),
    },
    nullMove && {
      icon: 'debug-step-over',
      label: t('analysis.addNullMove'),
      onPress: () => controls.applyEdit((current) => addMove(current, nodeId, nullMove)),
    },
    isMove && {
      icon: 'delete-outline',
      label: t('analysis.deleteLine'),
      isDestructive: true,
      onPress: deleteLine,
    },
  ];
  return <ActionMenu title={title} actions={actions} onClose={onClose} />;
}
