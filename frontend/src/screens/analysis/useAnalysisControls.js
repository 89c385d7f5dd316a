import { getNode } from '@rookscout/core/chess/game.js';
import { addLine } from '@rookscout/core/chess/gameEdits.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { analysisActions, editAnalysis } from '../../store/analysisSlice.js';

/** Replays `moves` from `nodeId`, since a quick second tap may bring a move of the last position. */
function addLegalMoves(game, nodeId, moves) {
  const ucis = moves.map(({ uci }) => uci);
  return addLine(game, nodeId, playUciLine(getNode(game, nodeId).fen, ucis, game.variant));
}

/** The store's actions, bound to one analysis. */
export function useAnalysisControls(analysisId) {
  const dispatch = useDispatch();
  return useMemo(() => {
    const bindAction = (createAction) => () => dispatch(createAction({ analysisId }));
    const applyEdit = (edit, options) => dispatch(editAnalysis(analysisId, edit, options));
    const playMoves = (moves) => applyEdit((game, nodeId) => addLegalMoves(game, nodeId, moves));
    return {
      analysisId,
      goToNode: (nodeId) => dispatch(analysisActions.goToNode({ analysisId, nodeId })),
      stepForward: bindAction(analysisActions.stepForward),
      stepBack: bindAction(analysisActions.stepBack),
      flipBoard: bindAction(analysisActions.flipBoard),
      undoEdit: bindAction(analysisActions.undoEdit),
      redoEdit: bindAction(analysisActions.redoEdit),
      linkLibraryGame: (libraryGame) =>
        dispatch(analysisActions.linkLibraryGame({ analysisId, libraryGame })),
      applyEdit,
      /** Applies `update(game, nodeId)`, which returns a game, and stays on the current move. */
      updateGame: (update, options) =>
        applyEdit((game, nodeId) => ({ game: update(game, nodeId) }), options),
      playMoves,
    };
  }, [dispatch, analysisId]);
}
