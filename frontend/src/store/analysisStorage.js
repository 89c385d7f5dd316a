// Thunks that open analyses, and move them between the store and the device database.
import { nanoid } from '@reduxjs/toolkit';
import { START_FEN, toFenKey } from '@rookscout/core/chess/fen.js';
import { findNodeByPath, getNode, listNodes, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { GAME_SOURCES } from '../services/gameSources.js';
import { analysisActions, selectAnalysis, selectOpenAnalysisIds } from './analysisSlice.js';
import { selectUserId } from './sessionSlice.js';

/** The node at `nodePath`, or else the first with `positionFen`, or else the first to repair. */
function findInitialNodeId(game, { nodePath, positionFen }) {
  if (nodePath) return findNodeByPath(game, nodePath).id;
  const isInitialNode = positionFen
    ? (node) => toFenKey(node.fen) === toFenKey(positionFen)
    : (node) => splitFlaggedComment(node.comment).unreadMoves !== null;
  return listNodes(game).find(isInitialNode)?.id ?? ROOT_NODE_ID;
}

/** Opens `game` as a new analysis, and returns its id. */
export function createAnalysis({
  game,
  nodeId,
  positionFen,
  orientation = 'white',
  targetFileId = null,
}) {
  return (dispatch, getState) => {
    const analysis = {
      id: nanoid(),
      ownerId: selectUserId(getState()),
      game,
      nodeId: nodeId ?? findInitialNodeId(game, { positionFen }),
      orientation,
      targetFileId,
    };
    dispatch(analysisActions.addAnalysis(analysis));
    return analysis.id;
  };
}

async function findLibraryGame({ libraries }, id) {
  const record = await libraries.getLibrary().getGame(id);
  return record && { id, version: record.version, game: record.game };
}

async function loadSourceGame(services, { game, source, gameId }) {
  if (game) return { game };
  if (source !== 'library') return { game: await GAME_SOURCES[source](services, gameId) };
  const libraryGame = await findLibraryGame(services, gameId);
  if (!libraryGame) throw new AppError('not_found', `No game has id ${gameId}`);
  return { game: libraryGame.game, libraryGame };
}

async function loadFromOrigin(services, origin) {
  const { game, libraryGame = null } = await loadSourceGame(services, origin);
  const nodeId = findInitialNodeId(game, origin);
  return { game, libraryGame, nodeId, orientation: origin.orientation ?? 'white' };
}

/** A file's game is read from the file, where sync may have changed it since. */
async function restoreAnalysis(services, { libraryGameId, pgn, path, ...stored }) {
  const libraryGame = libraryGameId && (await findLibraryGame(services, libraryGameId));
  const game = libraryGame?.game ?? readPgnGame(pgn).game;
  return { ...stored, game, libraryGame, nodeId: findNodeByPath(game, path).id };
}

/**
 * Reopens a stored analysis, or else starts it from `origin`: `{ source, gameId, nodePath,
 * positionFen, orientation }`, where `source` is 'library' or one of GAME_SOURCES. A `game` replaces
 * the source.
 */
export function loadAnalysis(analysisId, origin) {
  return async (dispatch, getState, services) => {
    const ownerId = selectUserId(getState());
    const stored = await services.analysisHistory.findAnalysis(analysisId, ownerId);
    if (!stored && !origin) throw new AppError('not_found', `No analysis has id ${analysisId}`);
    const analysis = await (stored
      ? restoreAnalysis(services, stored)
      : loadFromOrigin(services, origin));
    dispatch(analysisActions.addAnalysis({ ...analysis, id: analysisId, ownerId }));
  };
}

function hasUnsavedFileEdit({ game, libraryGame, targetFileId, isEdited }) {
  return libraryGame ? libraryGame.game !== game : isEdited && targetFileId !== null;
}

async function writeLibraryGame(library, { game, libraryGame, targetFileId }) {
  if (!libraryGame) return { ...(await library.createGame({ fileId: targetFileId, game })), game };
  const { version } = await library.saveGame({ ...libraryGame, game });
  return { id: libraryGame.id, version, game };
}

function saveToLibrary(analysisId) {
  return async (dispatch, getState, { libraries }) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (analysis === undefined || !hasUnsavedFileEdit(analysis)) return;
    try {
      const libraryGame = await writeLibraryGame(libraries.getLibrary(), analysis);
      dispatch(analysisActions.linkLibraryGame({ analysisId, libraryGame }));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      // The library refuses the game permanently, as after signing out, so it becomes a draft.
      dispatch(analysisActions.unlinkLibraryGame({ analysisId }));
    }
  };
}

/** Takes over a change that sync, a merge or another screen made to the analysis's file game. */
export function refreshFromLibrary(analysisId) {
  return (dispatch, getState, services) =>
    services.analysisHistory.runExclusive(async () => {
      const linkedGame = selectAnalysis(getState(), analysisId)?.libraryGame;
      if (!linkedGame) return;
      const version = await services.libraries.getLibrary().getGameVersion(linkedGame.id);
      if (version === linkedGame.version) return;
      const libraryGame = await findLibraryGame(services, linkedGame.id);
      // An edit that is not saved yet stays, and saving it keeps the other version as a conflict.
      const isUnchanged = selectAnalysis(getState(), analysisId)?.game === linkedGame.game;
      if (libraryGame && isUnchanged) {
        dispatch(analysisActions.reloadLibraryGame({ analysisId, libraryGame }));
      }
    });
}

function isBlank({ game, isEdited }) {
  const hasMoves = getNode(game, ROOT_NODE_ID).children.length > 0;
  return !isEdited && !hasMoves && game.startFen === START_FEN;
}

function hasEditHistory(analysis) {
  return analysis !== undefined && analysis.undoStack.length + analysis.redoStack.length > 0;
}

export function saveAnalysis(analysisId, historyOptions) {
  return (dispatch, getState, { analysisHistory }) =>
    analysisHistory.runExclusive(async () => {
      await dispatch(saveToLibrary(analysisId));
      const analysis = selectAnalysis(getState(), analysisId);
      if (analysis === undefined || isBlank(analysis)) return;
      const ownerId = analysis.ownerId ?? selectUserId(getState());
      await analysisHistory.saveAnalysis({ ...analysis, ownerId }, historyOptions);
    });
}

/**
 * Frees an analysis's memory, after saving it unless it was only loaded ahead. With
 * `keepsEditHistory`, one that has edits to undo or redo stays open.
 */
export function releaseAnalysis(analysisId, { keepsEditHistory = false } = {}) {
  return async (dispatch, getState) => {
    const getAnalysis = () => selectAnalysis(getState(), analysisId);
    let savedGame = null;
    // An undo from the snackbar can change the game while it is being saved.
    while (getAnalysis()?.isViewed && getAnalysis().game !== savedGame) {
      savedGame = getAnalysis().game;
      // A closing screen releases several games, and Home must resume the one that was shown.
      await dispatch(saveAnalysis(analysisId, { keepsOrder: true }));
    }
    if (keepsEditHistory && hasEditHistory(getAnalysis())) return;
    dispatch(analysisActions.removeAnalysis({ analysisId }));
  };
}

export function releaseAnalysesByPrefix(idPrefix) {
  return (dispatch, getState) => {
    const analysisIds = selectOpenAnalysisIds(getState()).filter((id) => id.startsWith(idPrefix));
    return Promise.all(analysisIds.map((analysisId) => dispatch(releaseAnalysis(analysisId))));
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
