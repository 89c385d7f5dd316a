// Lists the entry indexes that are one quiet move (no capture, no pawn move) away. Such moves are
// reversible, so the same list gives a position's successors and its predecessors.
import { getPieceColor, getPieceType } from '@rookscout/core/board/pieces.js';
import { PIECE_RAYS, SQUARE_COUNT } from '@rookscout/core/board/squares.js';
import {
  getDiagonalOffset,
  getQuadrantMirror,
  transposeSquares,
  TRIANGLE_SQUARES,
} from '../symmetry.js';
import { QUADRANT_GROUPS, SQUARE_BITS } from './TableLayout.js';

const MAX_NEIGHBOR_COUNT = 128;
/** Multiplying a mirror mask by this repeats it for each packed square. */
const EVERY_DIGIT = 0o01010101;

export class QuietMoves {
  /** With pawns, indexes are relative to the group that `pawnSquares` selects. */
  constructor(layout, pawnSquares) {
    this.layout = layout;
    this.neighbors = new Int32Array(MAX_NEIGHBOR_COUNT);
    this.squares = new Uint8Array(layout.pieces.length);
    this.occupancy = new Uint8Array(SQUARE_COUNT);
    for (const square of pawnSquares) this.occupancy[square] = 1;
  }

  /** Fills `neighbors` with the results of moving a piece of `color`, and returns their count. */
  findNeighbors(entryIndex, color) {
    const { squares, occupancy } = this;
    const { pieces, pawnCount, leaderCount, turnBit } = this.layout;
    this.placePieces(entryIndex);
    let count = 0;
    for (let index = pawnCount; index < pieces.length; index++) {
      if (getPieceColor(pieces[index]) !== color) continue;
      count =
        index < leaderCount
          ? this.addLeaderMoves(entryIndex ^ turnBit, count)
          : this.addPieceMoves(entryIndex ^ turnBit, index, count);
    }
    for (let index = pawnCount; index < pieces.length; index++) occupancy[squares[index]] = 0;
    return count;
  }

  placePieces(entryIndex) {
    const { squares, occupancy } = this;
    let rest = entryIndex;
    for (let index = squares.length - 1; index >= this.layout.leaderCount; index--) {
      squares[index] = rest & (SQUARE_COUNT - 1);
      occupancy[squares[index]] = 1;
      rest >>= SQUARE_BITS;
    }
    if (this.layout.pawnCount > 0) return;
    squares[0] = TRIANGLE_SQUARES[rest >> 1];
    occupancy[squares[0]] = 1;
  }

  addPieceMoves(entryIndex, pieceIndex, initialCount) {
    const { neighbors, occupancy, squares } = this;
    const origin = squares[pieceIndex];
    const shift = SQUARE_BITS * (squares.length - 1 - pieceIndex);
    const baseIndex = entryIndex ^ (origin << shift);
    const rays = PIECE_RAYS[getPieceType(this.layout.pieces[pieceIndex])][origin];
    let count = initialCount;
    for (let rayIndex = 0; rayIndex < rays.length; rayIndex++) {
      const ray = rays[rayIndex];
      for (let step = 0; step < ray.length && occupancy[ray[step]] === 0; step++) {
        neighbors[count++] = baseIndex | (ray[step] << shift);
      }
    }
    return count;
  }

  addLeaderMoves(entryIndex, initialCount) {
    const rays = PIECE_RAYS[getPieceType(this.layout.pieces[0])][this.squares[0]];
    let count = initialCount;
    for (let rayIndex = 0; rayIndex < rays.length; rayIndex++) {
      const ray = rays[rayIndex];
      for (let step = 0; step < ray.length && this.occupancy[ray[step]] === 0; step++) {
        count = this.addLeaderMove(entryIndex, ray[step], count);
      }
    }
    return count;
  }

  /**
   * Reflects the leading piece back into the triangle. With it on the diagonal, a position and its
   * transpose are both stored, so a move onto the diagonal lists both: each of them lists it back.
   */
  addLeaderMove(entryIndex, target, initialCount) {
    const { turnBit, groupSize } = this.layout;
    const mirror = getQuadrantMirror(target);
    const packed = (entryIndex ^ (mirror * EVERY_DIGIT)) & (turnBit - 1);
    const baseIndex = QUADRANT_GROUPS[target ^ mirror] * groupSize + (entryIndex & turnBit);
    const offset = getDiagonalOffset(target ^ mirror);
    const entersDiagonal = offset === 0 && getDiagonalOffset(this.squares[0]) !== 0;
    let count = initialCount;
    if (offset <= 0) this.neighbors[count++] = baseIndex + packed;
    if (offset > 0 || entersDiagonal) {
      this.neighbors[count++] = baseIndex + transposeSquares(packed);
    }
    return count;
  }
}
