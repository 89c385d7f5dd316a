// Lists the entry indexes that are one quiet move (no capture, no pawn move) away. Such moves are
// reversible, so the same list gives a position's successors and its predecessors.
import { getPieceColor, getPieceType } from '@rookscout/core/board/pieces.js';
import { NO_SQUARE, PIECE_RAYS, SQUARE_COUNT } from '@rookscout/core/board/squares.js';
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

// PIECE_RAYS as flat typed arrays, which one loop walks much faster than nested arrays. Each piece
// type and origin has a run of targets, and a blocked target continues at the end of its ray.
const RUN_BITS = 5;
const getRunStart = (type, origin) => ((type << SQUARE_BITS) | origin) << RUN_BITS;
const TARGETS = new Int8Array(getRunStart(PIECE_RAYS.length, 0)).fill(NO_SQUARE);
const RAY_ENDS = new Uint16Array(TARGETS.length);
PIECE_RAYS.forEach((rayTable, type) => {
  rayTable.forEach((rays, origin) => {
    let offset = getRunStart(type, origin);
    for (const ray of rays) {
      TARGETS.set(ray, offset);
      RAY_ENDS.fill(offset + ray.length, offset, offset + ray.length);
      offset += ray.length;
    }
  });
});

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
    let offset = getRunStart(getPieceType(this.layout.pieces[pieceIndex]), origin);
    let count = initialCount;
    for (let target = TARGETS[offset]; target >= 0; target = TARGETS[offset]) {
      const isFree = occupancy[target] === 0;
      if (isFree) neighbors[count++] = baseIndex | (target << shift);
      offset = isFree ? offset + 1 : RAY_ENDS[offset];
    }
    return count;
  }

  addLeaderMoves(entryIndex, initialCount) {
    let offset = getRunStart(getPieceType(this.layout.pieces[0]), this.squares[0]);
    let count = initialCount;
    for (let target = TARGETS[offset]; target >= 0; target = TARGETS[offset]) {
      const isFree = this.occupancy[target] === 0;
      if (isFree) count = this.addLeaderMove(entryIndex, target, count);
      offset = isFree ? offset + 1 : RAY_ENDS[offset];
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
