import { findLiveLine, mergeLiveMoves } from '@rookscout/core/broadcasts/liveGame.js';
import { getMainLine, hasNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { setResult } from '@rookscout/core/chess/gameEdits.js';
import { analysisActions, selectAnalysis } from './analysisSlice.js';

/** A reopened analysis does not record which of its moves were broadcast, unless it has no others. */
function getPreviousMoves({ game, liveMoves, isEdited, libraryGame }) {
  return liveMoves ?? (isEdited || libraryGame ? [] : getMainLine(game));
}

/** Brings an open analysis up to a broadcast's `moves`. A user who was on the last move follows. */
export function mergeBroadcastGame(analysisId, { moves, result }) {
  return (dispatch, getState) => {
    const analysis = selectAnalysis(getState(), analysisId);
    const { game, nodeId, liveMoves } = analysis;
    const previousLine = findLiveLine(game, getPreviousMoves(analysis));
    const hasResult = game.headers.Result === result;
    if (moves === liveMoves && previousLine.length === moves.length && hasResult) return;

    const previousNodeId = previousLine.at(-1)?.id ?? ROOT_NODE_ID;
    const merged = mergeLiveMoves({ game, liveNodeId: previousNodeId }, moves);
    const isFollowing = !liveMoves || nodeId === previousNodeId || !hasNode(merged.game, nodeId);
    dispatch(
      analysisActions.setLiveGame({
        analysisId,
        game: hasResult ? merged.game : setResult(merged.game, result),
        nodeId: isFollowing ? merged.liveNodeId : nodeId,
        liveMoves: moves,
      }),
    );
  };
}
