// Steps through a packed game: the header, a start FEN if the header says so, then the moves.
//   replay.start(bytes);
//   for (let move = replay.readMove(); move !== NO_MOVE; move = replay.readMove()) {
//     replay.board.play(move);
//   }
import { Board } from '../board/Board.js';
import { parseBoard } from '../board/boardFen.js';
import { getOrigin, NO_MOVE } from '../board/moves.js';
import { makePiece, PAWN } from '../board/pieces.js';
import { getRank, PAWN_START_RANKS } from '../board/squares.js';
import { START_FEN } from '../chess/fen.js';
import { areBytesEqual, ByteReader, CorruptDataError } from './bytes.js';
import { FIELDS, HEADER_BYTES, readField } from './gameHeader.js';
import { decodeMove } from './moveCodec.js';

export const START_BOARD = parseBoard(START_FEN);

function isSamePosition(board, other) {
  return (
    board.pieceCount === other.pieceCount &&
    board.turn === other.turn &&
    board.castlingRights === other.castlingRights &&
    board.enPassantSquare === other.enPassantSquare &&
    areBytesEqual(board.squares, other.squares)
  );
}

/** A pawn never returns to its start square, so the position is unreachable after such a move. */
function movesRequiredPawn(move, color, position) {
  const origin = getOrigin(move);
  return (
    getRank(origin) === PAWN_START_RANKS[color] &&
    position.squares[origin] === makePiece(color, PAWN)
  );
}

export class GameReplay {
  constructor() {
    this.board = new Board();
    this.reader = null;
    this.startFen = START_FEN;
  }

  start(bytes) {
    this.reader = new ByteReader(bytes);
    this.reader.offset = HEADER_BYTES;
    const hasStartFen = readField(bytes, FIELDS.hasStartFen) === 1;
    this.startFen = hasStartFen ? String.fromCharCode(...this.reader.readBlock()) : START_FEN;
    const startBoard = hasStartFen ? parseBoard(this.startFen) : START_BOARD;
    if (!startBoard) {
      throw new CorruptDataError(`Invalid start FEN in a packed game: ${this.startFen}`);
    }
    this.board.copyFrom(startBoard);
  }

  /** Returns the next move, or NO_MOVE at the end. The caller plays it on `board`. */
  readMove() {
    return this.reader.hasMore() ? decodeMove(this.reader, this.board) : NO_MOVE;
  }

  /** Returns the `{ ply, move }` of the first occurrence of `position` in the game, or null. */
  findPosition(bytes, position) {
    const { board } = this;
    this.start(bytes);
    for (let ply = 0; board.pieceCount >= position.pieceCount; ply++) {
      const move = this.readMove();
      if (isSamePosition(board, position)) return { ply, move };
      if (move === NO_MOVE || movesRequiredPawn(move, board.turn, position)) break;
      board.play(move);
    }
    return null;
  }
}
