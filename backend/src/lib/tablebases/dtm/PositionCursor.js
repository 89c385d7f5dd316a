// Steps one board through every placement of a group, moving a single piece at a time.
import { Board } from '@rookscout/core/board/Board.js';
import { EMPTY } from '@rookscout/core/board/pieces.js';
import { SQUARE_COUNT } from '@rookscout/core/board/squares.js';
import { SQUARE_BITS } from './TableLayout.js';

export class PositionCursor {
  constructor(layout) {
    this.layout = layout;
    this.board = new Board();
    /** The current square of each of `layout.pieces`. */
    this.squares = new Uint8Array(layout.pieces.length);
    this.slots = layout.pieces.map((piece, square) => {
      this.board.addPiece(piece, square);
      return this.board.slotBySquare[square];
    });
  }

  /** Calls `visit(packedSquares)` with the board set to each placement of the other pieces. */
  visitGroup(leaderSquares, visit) {
    this.board.squares.fill(EMPTY);
    leaderSquares.forEach((square, pieceIndex) => this.placePiece(pieceIndex, square));
    this.visitPlacements(leaderSquares.length, 0, visit);
  }

  visitPlacements(pieceIndex, packedPrefix, visit) {
    const { board } = this;
    const isLastPiece = pieceIndex === this.squares.length - 1;
    for (let square = 0; square < SQUARE_COUNT; square++) {
      if (board.squares[square] !== EMPTY) continue;
      const packedSquares = (packedPrefix << SQUARE_BITS) | square;
      this.placePiece(pieceIndex, square);
      if (isLastPiece) visit(packedSquares);
      else this.visitPlacements(pieceIndex + 1, packedSquares, visit);
      board.squares[square] = EMPTY;
    }
  }

  placePiece(pieceIndex, square) {
    this.squares[pieceIndex] = square;
    this.board.setPiece(this.layout.pieces[pieceIndex], square, this.slots[pieceIndex]);
  }
}
