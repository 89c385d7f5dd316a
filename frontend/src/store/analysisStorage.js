// Thunks that open analyses, and move them between the store and the device database.
import { nanoid } from '@reduxjs/toolkit';
import { START_FEN, toFenKey } from '@rookscout/core/chess/fen.js';
import { getNode, listNodes, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { GAME_SOURCES } from '../services/gameSources.js';
import { analysisActions, selectAnalysis } from './analysisSlice.js';
import { selectUser } from './sessionSlice.js';

const selectUserId = (state) => selectUser(state)?.id ?? null;

/** Finds the first node with `positionFen` or, without one, the first that needs repair. */
function findLandingNodeId(game, positionFen) {
  const isLandingNode = positionFen
    ? (node) => toFenKey(node.fen) === toFenKey(positionFen)
    : (node) => splitFlaggedComment(node.comment).unreadMoves !== null;
  return listNodes(game).find(isLandingNode)?.id ?? ROOT_NODE_ID;
}

/** Opens `game` as a new analysis, and returns its id. */
export function createAnalysis({ game, nodeId, positionFen, orientation = 'white' }) {
  return (dispatch, getState) => {
    const analysis = {
      id: nanoid(),
      ownerId: selectUserId(getState()),
      game,
      nodeId: nodeId ?? findLandingNodeId(game, positionFen),
      orientation,
    };
    dispatch(analysisActions.addAnalysis(analysis));
    return analysis.id;
  };
}

async function loadFromSource(services, { source, gameId, positionFen, orientation = 'white' }) {
  const game = await GAME_SOURCES[source](services, gameId);
  return { game, nodeId: findLandingNodeId(game, positionFen), orientation };
}

/** Reopens a stored analysis, or else starts it from `origin`: `{ source, gameId, … }`. */
export function loadAnalysis(analysisId, origin) {
  return async (dispatch, getState, services) => {
    const ownerId = selectUserId(getState());
    const stored = await services.analysisHistory.findAnalysis(analysisId, ownerId);
    if (!stored && !origin) throw new AppError('not_found', `No analysis has id ${analysisId}`);
    const analysis = stored ?? (await loadFromSource(services, origin));
    dispatch(analysisActions.addAnalysis({ ...analysis, id: analysisId, ownerId }));
  };
}

function isBlank({ game, isEdited }) {
  const hasMoves = getNode(game, ROOT_NODE_ID).children.length > 0;
  return !isEdited && !hasMoves && game.startFen === START_FEN;
}

export function saveAnalysis(analysisId) {
  return (dispatch, getState, { analysisHistory }) =>
    analysisHistory.runExclusive(async () => {
      const analysis = selectAnalysis(getState(), analysisId);
      if (analysis === undefined || isBlank(analysis)) return;
      const ownerId = analysis.ownerId ?? selectUserId(getState());
      await analysisHistory.saveAnalysis({ ...analysis, ownerId });
    });
}

/** Frees an analysis's memory, after saving it unless it was only loaded ahead. */
export function releaseAnalysis(analysisId) {
  return async (dispatch, getState) => {
    if (selectAnalysis(getState(), analysisId)?.isViewed) await dispatch(saveAnalysis(analysisId));
    dispatch(analysisActions.removeAnalysis({ analysisId }));
  };
}

export function loadRecentAnalyses() {
  return async (dispatch, getState, { analysisHistory }) => {
    const userId = selectUserId(getState());
    const summaries = await analysisHistory.listAnalyses(userId);
    dispatch(analysisActions.setRecentAnalyses({ userId, summaries }));
  };
}

export function deleteRecentAnalysis(analysisId) {
  return async (dispatch, getState, { analysisHistory }) => {
    await analysisHistory.deleteAnalysis(analysisId);
    await dispatch(loadRecentAnalyses());
  };
}
