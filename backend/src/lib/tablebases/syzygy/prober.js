// Turns the stored values of Syzygy files into answers. To compress better, the files hold
// arbitrary values where a capture is best, no en passant rights, and distances for only one side
// to move, so each answer takes a small search.
import { isInCheck } from '@rookscout/core/board/attacks.js';
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { BLACK } from '@rookscout/core/board/pieces.js';
import { NO_SQUARE } from '@rookscout/core/board/squares.js';
import { BARE_KINGS, countTablePieces, describeMaterial, flipColor } from '../material.js';
import { FIFTY_MOVE_PLIES, WDL } from '../outcomes.js';
import { evaluateAfterMove, isCapture, isZeroingMove, readPlacement } from '../positions.js';
import { RANK_MIRROR } from '../symmetry.js';
import { UnavailableTableError } from './TableFile.js';

const NO_DISTANCE = { plies: 0, isRounded: false };

/** `openTable(name, extension)` returns a SyzygyTable or throws UnavailableTableError. */
export function createProber(openTable) {
  function locatePosition(board, extension) {
    const { pieces, squares } = readPlacement(board);
    const { name, isFlipped } = describeMaterial(pieces);
    const table = openTable(name, extension);
    const swapsColors = table.isSymmetric ? board.turn === BLACK : isFlipped;
    if (!swapsColors) return { table, position: { pieces, squares, turn: board.turn } };
    const position = {
      pieces: pieces.map(flipColor),
      squares: squares.map((square) => square ^ RANK_MIRROR),
      turn: board.turn ^ 1,
    };
    return { table, position };
  }

  function readStoredResult(board) {
    if (board.pieceCount === countTablePieces(BARE_KINGS)) return WDL.draw;
    const { table, position } = locatePosition(board, 'rtbw');
    return table.readResult(position);
  }

  // Subtracting from 0 keeps a draw from becoming -0.
  const probeMoveResult = (board, move) => 0 - evaluateAfterMove(board, move, probeResult);

  function probeResult(board, moves = generateLegalMoves(board)) {
    if (moves.length === 0) return isInCheck(board, board.turn) ? WDL.loss : WDL.draw;
    const captures = moves.filter((move) => isCapture(board, move));
    let bestResult = WDL.loss;
    for (const move of captures) {
      bestResult = Math.max(bestResult, probeMoveResult(board, move));
      if (bestResult === WDL.win) return bestResult;
    }
    const hasOtherMoves = captures.length < moves.length;
    return hasOtherMoves ? Math.max(bestResult, readStoredResult(board)) : bestResult;
  }

  /** Returns the distance of zeroing at once, or null if no zeroing move achieves `wdl`. */
  function findZeroingDistance(board, moves, wdl) {
    const achievesResult = (move) =>
      isZeroingMove(board, move) && probeMoveResult(board, move) === wdl;
    if (!moves.some(achievesResult)) return null;
    const isDecisive = Math.abs(wdl) === WDL.win;
    return { plies: isDecisive ? 1 : FIFTY_MOVE_PLIES + 1, isRounded: false };
  }

  /** Returns the distance by way of a quiet move to `child`, or null if it changes the winner. */
  function findDistanceThrough(child, wdl) {
    const moves = generateLegalMoves(child);
    const childResult = wdl === WDL.loss ? WDL.win : probeResult(child, moves);
    if (Math.sign(childResult) !== -Math.sign(wdl)) return null;
    const { plies, isRounded } = probeDistance(child, moves, childResult);
    return { plies: plies + 1, isRounded };
  }

  function searchDistance(board, moves, wdl) {
    const distances = moves
      .filter((move) => !isZeroingMove(board, move))
      .map((move) => evaluateAfterMove(board, move, (child) => findDistanceThrough(child, wdl)))
      .concat(wdl < 0 ? findZeroingDistance(board, moves, wdl) : null)
      .filter(Boolean)
      .sort((left, right) => left.plies - right.plies || left.isRounded - right.isRounded);
    if (distances.length === 0) throw new UnavailableTableError(`No move achieves wdl ${wdl}`);
    return wdl > 0 ? distances[0] : distances.at(-1);
  }

  function probeDistance(board, moves, wdl) {
    if (wdl === WDL.draw || moves.length === 0) return NO_DISTANCE;
    const zeroingDistance = wdl > 0 && findZeroingDistance(board, moves, wdl);
    if (zeroingDistance) return zeroingDistance;
    // If only en passant saves the game, the stored distance belongs to another result.
    const mayNeedEnPassant = wdl === WDL.blessedLoss && board.enPassantSquare !== NO_SQUARE;
    if (mayNeedEnPassant || moves.every((move) => isZeroingMove(board, move))) {
      return searchDistance(board, moves, wdl);
    }
    const { table, position } = locatePosition(board, 'rtbz');
    return table.readDistance(position, wdl) ?? searchDistance(board, moves, wdl);
  }

  /** Returns `{ dtz, isDtzRounded }`. By Syzygy's convention, a checkmate has a `dtz` of -1. */
  function probeDtz(board, wdl) {
    const { plies, isRounded } = probeDistance(board, generateLegalMoves(board), wdl);
    return { dtz: Math.sign(wdl) * Math.max(plies, 1), isDtzRounded: isRounded };
  }

  return { probeResult, probeDtz };
}
