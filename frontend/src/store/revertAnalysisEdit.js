import { findNodeByPath, getNodePath } from '@rookscout/core/chess/game.js';
import { extendsGame, mergeGames } from '@rookscout/core/library/mergeGames.js';
import { analysisActions, editAnalysis, selectAnalysis } from './analysisSlice.js';
import { loadAnalysis, releaseAnalysis, saveAnalysis } from './analysisStorage.js';

/** Returns to `previousGame` by a new edit, and keeps whatever was added since `editedGame`. */
function restorePreviousGame(analysisId, { previousGame, editedGame }) {
  return editAnalysis(analysisId, (currentGame, nodeId) => {
    const hasAdditions = !extendsGame(editedGame, currentGame);
    const game = (hasAdditions && mergeGames(previousGame, currentGame)) || previousGame;
    return { game, nodeId: findNodeByPath(game, getNodePath(currentGame, nodeId)).id };
  });
}

/** Undoes the edit `{ previousGame, editedGame }`, also if its board has been closed since. */
export function revertAnalysisEdit(analysisId, edit) {
  return async (dispatch, getState) => {
    const getAnalysis = () => selectAnalysis(getState(), analysisId);
    const isInUndoStack = () =>
      getAnalysis()?.undoStack.some(({ game }) => game === edit.previousGame);
    if (isInUndoStack()) {
      while (isInUndoStack()) dispatch(analysisActions.undoEdit({ analysisId }));
    } else {
      if (!getAnalysis()) await dispatch(loadAnalysis(analysisId));
      dispatch(restorePreviousGame(analysisId, edit));
    }
    await dispatch(saveAnalysis(analysisId));
    if (!getAnalysis()?.isViewed) await dispatch(releaseAnalysis(analysisId));
  };
}
