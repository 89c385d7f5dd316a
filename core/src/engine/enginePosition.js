// An engine position is `{ startFen, moves, variant }`: the moves let the engine see repetitions.
import {
  getFullmoveNumber,
  getHalfmoveClock,
  getOppositeColor,
  getTurn,
  toFenKey,
} from '../chess/fen.js';
import { findEngineProblem, validateFen } from '../chess/fenValidation.js';
import { getNode } from '../chess/game.js';
import { NULL_MOVE_UCI } from '../chess/moveText.js';
import { getCheckSquare, listLegalMoves, playNullMove, playUciLine } from '../chess/rules.js';
import { EngineError } from './engineError.js';
import { createCheckmateScore, DRAW_SCORE } from './score.js';

export const FIFTY_MOVE_PLY_COUNT = 100;
// Engines keep the move number in a small integer, and their search does not depend on it.
const MAX_FULLMOVE_NUMBER = 9999;
// Stockfish shrinks its score as the halfmove clock rises, well before the fifty-move limit.
const MAX_CACHEABLE_HALFMOVE_CLOCK = 20;

/** No position before a capture or pawn move can recur, and engines do not accept null moves. */
function isHistoryBoundary(move) {
  return move.uci === NULL_MOVE_UCI || getHalfmoveClock(move.fen) === 0;
}

/** Returns the position after `moves` (`{ uci, fen }` each), with only the history that matters. */
export function toEnginePosition({ startFen, variant }, moves) {
  const minimumIndex = Math.max(0, moves.length - FIFTY_MOVE_PLY_COUNT);
  let firstIndex = moves.length;
  while (firstIndex > minimumIndex && !isHistoryBoundary(moves[firstIndex - 1])) firstIndex -= 1;
  return {
    startFen: firstIndex === 0 ? startFen : moves[firstIndex - 1].fen,
    moves: moves.slice(firstIndex).map((move) => move.uci),
    variant,
  };
}

export function getEnginePosition(game, nodeId) {
  const recentNodes = [];
  let node = getNode(game, nodeId);
  while (node.parentId !== null && recentNodes.length < FIFTY_MOVE_PLY_COUNT) {
    recentNodes.push(node);
    node = getNode(game, node.parentId);
  }
  return toEnginePosition({ startFen: node.fen, variant: game.variant }, recentNodes.reverse());
}

/** Returns `fen` with the other side to move, or null if the side to move is in check. */
export function getThreatPosition(fen, variant) {
  const nullMove = playNullMove(fen, variant);
  return nullMove && { startFen: nullMove.fen, moves: [], variant };
}

function createPositionError(problem, description) {
  return new EngineError('invalid_position', `Cannot analyse ${description}: ${problem}`, {
    problem,
  });
}

function clampMoveCounters(fen) {
  const halfmoveClock = Math.min(getHalfmoveClock(fen), FIFTY_MOVE_PLY_COUNT);
  const fullmoveNumber = Math.min(getFullmoveNumber(fen), MAX_FULLMOVE_NUMBER);
  return `${toFenKey(fen)} ${halfmoveClock} ${fullmoveNumber}`;
}

function getFinalScore(fen) {
  return getCheckSquare(fen) ? createCheckmateScore(getOppositeColor(getTurn(fen))) : DRAW_SCORE;
}

/** Validates and replays `position`. Returns its canonical start FEN and its moves with FENs. */
function replayEnginePosition({ startFen, moves, variant = 'standard' }) {
  const { fen, problems } = validateFen(startFen, variant);
  if (!fen) throw createPositionError(problems[0], 'startFen');
  const playedMoves = playUciLine(fen, moves, variant);
  if (playedMoves.length < moves.length) {
    throw createPositionError('malformed', `moves[${playedMoves.length}]`);
  }
  return { startFen: fen, playedMoves, fen: playedMoves.at(-1)?.fen ?? fen };
}

/**
 * Checks `position` before an engine gets it, since an impossible one can crash the engine, and
 * rewrites it from the replayed moves. `finalScore` is set if there is no legal move.
 */
export function resolveEnginePosition(position) {
  const { variant = 'standard' } = position;
  const { startFen, playedMoves, fen } = replayEnginePosition(position);
  const problem = findEngineProblem(fen);
  if (problem) throw createPositionError(problem, `"${fen}"`);

  let history = toEnginePosition({ startFen, variant }, playedMoves);
  if (history.moves.length > 0 && findEngineProblem(history.startFen)) {
    history = { startFen: fen, moves: [] };
  }
  const legalMoveCount = listLegalMoves(fen, variant).length;
  return {
    fen,
    history: { startFen: clampMoveCounters(history.startFen), moves: history.moves },
    legalMoveCount,
    finalScore: legalMoveCount === 0 ? getFinalScore(fen) : null,
  };
}

/**
 * Returns the fenKey under which an evaluation of `position` holds for any game, or null where
 * repetition or the fifty-move rule could change it.
 */
export function getEvaluationKey(position) {
  const { startFen, playedMoves, fen } = replayEnginePosition(position);
  const fenKeys = [startFen, ...playedMoves.map((move) => move.fen)].map(toFenKey);
  const hasRepetition = new Set(fenKeys).size < fenKeys.length;
  if (hasRepetition || getHalfmoveClock(fen) > MAX_CACHEABLE_HALFMOVE_CLOCK) return null;
  return toFenKey(fen);
}
