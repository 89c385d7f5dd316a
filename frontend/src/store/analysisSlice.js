// The analyses that are open on a board, by id, and the list of recent ones.
// Games are immutable, so an edit arrives as a new game and undo keeps the old one.
import { createSlice } from '@reduxjs/toolkit';
import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { findNodeByPath, getNode, getNodePath, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { selectUserId } from './sessionSlice.js';

const MAX_UNDO_COUNT = 200;

const INITIAL_ANALYSIS = {
  nodeId: ROOT_NODE_ID,
  orientation: 'white',
  isViewed: false,
  isEdited: false,
  // `{ id, version, game }` of the file's game that edits are saved to, as last loaded or saved.
  libraryGame: null,
  // The file that the first edit adds this game to.
  targetFileId: null,
  wasUnlinked: false,
  reloadCount: 0,
  undoStack: [],
  redoStack: [],
};

/** Makes a reducer of `reduceAnalysis(analysis, payload)`, which a closed analysis skips. */
function forAnalysis(reduceAnalysis) {
  return (state, { payload }) => {
    const analysis = state.byId[payload.analysisId];
    if (analysis !== undefined) reduceAnalysis(analysis, payload);
  };
}

function restoreSnapshot(analysis, sourceStack, targetStack) {
  if (sourceStack.length === 0) return;
  targetStack.push({ game: analysis.game, nodeId: analysis.nodeId });
  Object.assign(analysis, sourceStack.pop());
}

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: { byId: {}, recent: null },
  reducers: {
    addAnalysis(state, { payload: analysis }) {
      state.byId[analysis.id] ??= { ...INITIAL_ANALYSIS, ...analysis };
    },
    removeAnalysis(state, { payload }) {
      delete state.byId[payload.analysisId];
    },
    setRecentAnalyses(state, { payload: { userId, summaries } }) {
      state.recent = { userId, summaries };
    },
    markViewed: forAnalysis((analysis) => {
      analysis.isViewed = true;
    }),
    goToNode: forAnalysis((analysis, { nodeId }) => {
      analysis.nodeId = nodeId;
    }),
    stepForward: forAnalysis((analysis) => {
      analysis.nodeId = getNode(analysis.game, analysis.nodeId).children[0] ?? analysis.nodeId;
    }),
    stepBack: forAnalysis((analysis) => {
      analysis.nodeId = getNode(analysis.game, analysis.nodeId).parentId ?? ROOT_NODE_ID;
    }),
    flipBoard: forAnalysis((analysis) => {
      analysis.orientation = getOppositeColor(analysis.orientation);
    }),
    commitEdit: forAnalysis((analysis, { game, nodeId, isAmendment }) => {
      if (!isAmendment) analysis.undoStack.push({ game: analysis.game, nodeId: analysis.nodeId });
      if (analysis.undoStack.length > MAX_UNDO_COUNT) analysis.undoStack.shift();
      Object.assign(analysis, { game, nodeId, isEdited: true, redoStack: [] });
    }),
    setLiveGame: forAnalysis((analysis, { game, nodeId, liveMoves }) => {
      Object.assign(analysis, { game, nodeId, liveMoves });
    }),
    linkLibraryGame: forAnalysis((analysis, { libraryGame }) => {
      Object.assign(analysis, { libraryGame, wasUnlinked: false });
    }),
    unlinkLibraryGame: forAnalysis((analysis) => {
      Object.assign(analysis, { libraryGame: null, targetFileId: null, wasUnlinked: true });
    }),
    reloadLibraryGame: forAnalysis((analysis, { libraryGame }) => {
      const { game } = libraryGame;
      const nodeId = findNodeByPath(game, getNodePath(analysis.game, analysis.nodeId)).id;
      Object.assign(analysis, { game, nodeId, libraryGame, undoStack: [], redoStack: [] });
      analysis.reloadCount += 1;
    }),
    undoEdit: forAnalysis((analysis) => {
      restoreSnapshot(analysis, analysis.undoStack, analysis.redoStack);
    }),
    redoEdit: forAnalysis((analysis) => {
      restoreSnapshot(analysis, analysis.redoStack, analysis.undoStack);
    }),
  },
  selectors: {
    selectAnalysis: (state, analysisId) => state.byId[analysisId],
    selectOpenAnalysisIds: (state) => Object.keys(state.byId),
    selectRecentAnalyses: (state) => state.recent,
  },
});

export const analysisActions = analysisSlice.actions;
export const { selectAnalysis, selectOpenAnalysisIds, selectRecentAnalyses } =
  analysisSlice.selectors;

/** A board stays open while an expired session is replaced, perhaps by another account's. */
export function selectHasOtherOwner(state, analysisId) {
  const userId = selectUserId(state);
  const ownerId = selectAnalysis(state, analysisId)?.ownerId;
  return Boolean(userId && ownerId) && ownerId !== userId;
}

/**
 * Applies `edit(game, nodeId)`, which returns `{ game, nodeId? }`, as one step of undo.
 * With `isAmendment`, it joins the previous step.
 */
export function editAnalysis(analysisId, edit, { isAmendment = false } = {}) {
  return (dispatch, getState) => {
    const analysis = selectAnalysis(getState(), analysisId);
    const { game, nodeId = analysis.nodeId } = edit(analysis.game, analysis.nodeId);
    if (game === analysis.game) dispatch(analysisActions.goToNode({ analysisId, nodeId }));
    else dispatch(analysisActions.commitEdit({ analysisId, game, nodeId, isAmendment }));
  };
}
