// Scoresheet repair: the user plays a replacement or missing moves, and the rest of the line is kept.
import { addLine } from '@rookscout/core/chess/gameEdits.js';
import {
  insertMoves,
  replaceFlaggedMove,
  replaceMove,
} from '@rookscout/core/library/scoresheetRepair.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/Snackbar.js';

/** `position`, `{ game, nodeId }`, is what the board shows: with the moves entered so far. */
export function useRepair({ game, nodeId }, controls, onStart) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [repair, setRepair] = useState(null);
  const isActive = repair?.game === game && repair.parentId === nodeId;
  // Stepping away, or any other edit, abandons the repair.
  if (repair !== null && !isActive) setRepair(null);

  const enteredMoves = isActive ? repair.moves : null;
  const position = useMemo(
    () => addLine(game, nodeId, enteredMoves ?? []),
    [game, nodeId, enteredMoves],
  );

  function startRepair({ parentId, isInsertion = false, applyMoves }) {
    onStart();
    controls.goToNode(parentId);
    setRepair({ game, parentId, isInsertion, applyMoves, moves: [] });
  }

  function finishRepair(moves) {
    const outcome = repair.applyMoves(moves);
    controls.applyEdit(() => outcome);
    if (outcome.unreadMoves === null) showSnackbar({ message: t('repair.complete') });
    else showSnackbar({ message: t('repair.partial'), tone: 'warning' });
  }

  function playMoves(moves) {
    if (repair.isInsertion) setRepair({ ...repair, moves: [...repair.moves, ...moves] });
    else finishRepair(moves);
  }

  return {
    isActive,
    isInsertion: isActive && repair.isInsertion,
    hasMoves: enteredMoves?.length > 0,
    enteredMoves,
    position,
    playMoves,
    undoMove: () => setRepair({ ...repair, moves: repair.moves.slice(0, -1) }),
    finish: () => finishRepair(repair.moves),
    cancel: () => setRepair(null),
    startReplacing: (node) =>
      startRepair({
        parentId: node.parentId,
        applyMoves: ([move]) => replaceMove(game, node.id, move),
      }),
    startReplacingFlagged: (parentId) =>
      startRepair({ parentId, applyMoves: ([move]) => replaceFlaggedMove(game, parentId, move) }),
    startInserting: (parentId) =>
      startRepair({
        parentId,
        isInsertion: true,
        applyMoves: (moves) => insertMoves(game, parentId, moves),
      }),
  };
}
