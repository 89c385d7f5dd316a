// Maps the positions of one table to entry indexes.
//
// The leading pieces (all pawns, or else the first piece) select a group. Within the group, the
// index is the side to move followed by a 6-bit square for each other piece, the kings last.
import { getFile, getRank, makeSquare } from '@rookscout/core/board/squares.js';
import { isKing, isPawn, parseTableName } from '../material.js';
import {
  FIRST_PAWN_SQUARE,
  getDiagonalOffset,
  getQuadrantMirror,
  getQueensideMirror,
  PAWN_SQUARE_COUNT,
  transposeSquares,
  TRIANGLE_SQUARES,
} from '../symmetry.js';

/** With more pieces, indexes would not fit 32-bit integers, nor tables the memory. */
export const MAX_DTM_PIECES = 5;
export const SQUARE_BITS = 6;
/** Entries are compressed and stored in blocks, which are as large as the smallest group. */
export const BLOCK_BITS = 13;
export const BLOCK_SIZE = 1 << BLOCK_BITS;

const QUEENSIDE_FILE_COUNT = 4;

/** The group of a leading piece in the a1–d4 quadrant, by square. */
export const QUADRANT_GROUPS = new Uint8Array(64);
TRIANGLE_SQUARES.forEach((square, group) => {
  QUADRANT_GROUPS[square] = group;
  QUADRANT_GROUPS[transposeSquares(square)] = group;
});

export class TableLayout {
  constructor(name) {
    const pieces = parseTableName(name);
    const pawns = pieces.filter(isPawn);
    const others = pieces.filter((piece) => !isPawn(piece) && !isKing(piece));
    this.pieces = Uint8Array.from([...pawns, ...others, ...pieces.filter(isKing)]);
    this.pawnCount = pawns.length;
    this.leaderCount = Math.max(1, pawns.length);
    this.turnBit = 1 << (SQUARE_BITS * (pieces.length - this.leaderCount));
    this.groupSize = 2 * this.turnBit;
  }

  countPawnGroups() {
    return PAWN_SQUARE_COUNT ** this.pawnCount / 2;
  }

  /** `squares` is in the order of `pieces`. */
  getIndex(squares, turn) {
    const hasPawns = this.pawnCount > 0;
    const mirror = hasPawns ? getQueensideMirror(squares[0]) : getQuadrantMirror(squares[0]);
    const leaderSquare = squares[0] ^ mirror;
    let packed = 0;
    for (let index = this.leaderCount; index < this.pieces.length; index++) {
      packed = (packed << SQUARE_BITS) | (squares[index] ^ mirror);
    }
    if (!hasPawns && getDiagonalOffset(leaderSquare) > 0) packed = transposeSquares(packed);
    const group = hasPawns ? this.getPawnGroup(squares, mirror) : QUADRANT_GROUPS[leaderSquare];
    return group * this.groupSize + turn * this.turnBit + packed;
  }

  getPawnGroup(squares, mirror) {
    let group = (getRank(squares[0]) - 1) * QUEENSIDE_FILE_COUNT + getFile(squares[0] ^ mirror);
    for (let index = 1; index < this.pawnCount; index++) {
      group = group * PAWN_SQUARE_COUNT + (squares[index] ^ mirror) - FIRST_PAWN_SQUARE;
    }
    return group;
  }

  /** The inverse of getPawnGroup. */
  listPawnSquares(group) {
    const squares = [];
    let rest = group;
    while (squares.length < this.pawnCount - 1) {
      squares.unshift((rest % PAWN_SQUARE_COUNT) + FIRST_PAWN_SQUARE);
      rest = Math.floor(rest / PAWN_SQUARE_COUNT);
    }
    const rank = Math.floor(rest / QUEENSIDE_FILE_COUNT) + 1;
    return [makeSquare(rest % QUEENSIDE_FILE_COUNT, rank), ...squares];
  }
}
