// Immutable positions, `{ id, board }`, for walking opening trees.
import { Board } from '../../board/Board.js';
import { parseBoard } from '../../board/boardFen.js';
import { COLORS } from '../../chess/fen.js';
import { START_BOARD } from '../GameReplay.js';
import { PositionKeys } from '../PositionKeys.js';

function toPosition(board, keys = new PositionKeys().reset(board)) {
  return { id: keys.getPositionId(), board, keys };
}

export const START_POSITION = toPosition(START_BOARD);

export const parsePosition = (fen) => toPosition(parseBoard(fen));

export function playMove(position, move) {
  const board = new Board().copyFrom(position.board);
  const keys = new PositionKeys();
  keys.copyFrom(position.keys);
  keys.play(board, move);
  return toPosition(board, keys);
}

/** The side to move after `ply` half-moves from the start. */
export const getColorAtPly = (ply) => COLORS[ply % 2];
