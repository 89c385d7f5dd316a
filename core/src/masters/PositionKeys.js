// Six 32-bit keys of a position, each a sum of weights that is updated move by move. The first
// covers the exact position. The others cover a part of the board, so they stay the same for
// several plies, and one posting in the index stands for all of those plies.
import {
  getCastledKingSquare,
  getCastledRookSquare,
  getOrigin,
  getTarget,
  isCastling,
} from '../board/moves.js';
import { BISHOP, EMPTY, getPieceType, PAWN, PIECE_CODE_COUNT } from '../board/pieces.js';
import { getFile, PAWN_STEPS, SQUARE_COUNT } from '../board/squares.js';
import { mixInt32 } from './hash.js';

const IGNORED = -1;

/** For each key, the part of a piece's location that it depends on. */
const KEY_FEATURES = Object.values({
  exact: (type, square) => square,
  pawns: (type, square) => (type === PAWN ? square : IGNORED),
  pawnsAndBishops: (type, square) => (type === PAWN || type === BISHOP ? square : IGNORED),
  pawnFilesAndMaterial: (type, square) => (type === PAWN ? getFile(square) : 0),
  queenside: (type, square) => (getFile(square) <= 2 ? square : IGNORED),
  kingside: (type, square) => (getFile(square) >= 5 ? square : IGNORED),
});

export const KEY_COUNT = KEY_FEATURES.length;
export const EXACT_KEY = 0;

const GOLDEN_RATIO_INT32 = 0x9e3779b9;
const WEIGHT_COUNT = PIECE_CODE_COUNT * SQUARE_COUNT * KEY_COUNT;

const computeWeight = (index) => mixInt32(Math.imul(index + 1, GOLDEN_RATIO_INT32));
const getWeightOffset = (piece, square) => (piece * SQUARE_COUNT + square) * KEY_COUNT;

/** The weights of EMPTY are 0. */
function buildWeights() {
  const weights = new Int32Array(WEIGHT_COUNT);
  for (let piece = EMPTY + 1; piece < PIECE_CODE_COUNT; piece++) {
    for (let square = 0; square < SQUARE_COUNT; square++) {
      KEY_FEATURES.forEach((getFeature, keyIndex) => {
        const feature = getFeature(getPieceType(piece), square);
        if (feature === IGNORED) return;
        const weight = computeWeight(getWeightOffset(piece, feature) + keyIndex);
        weights[getWeightOffset(piece, square) + keyIndex] = weight;
      });
    }
  }
  return weights;
}

const WEIGHTS = buildWeights();

function computeStateWeight({ turn, castlingRights, enPassantSquare }) {
  return computeWeight(
    WEIGHT_COUNT + (((enPassantSquare + 1) << 5) | (castlingRights << 1) | turn),
  );
}

/** Returns 32 further bits that tell apart positions whose exact keys collide. */
export function computeCheckValue(keys, offset) {
  let sum = 0;
  for (let index = EXACT_KEY + 1; index < KEY_COUNT; index++) {
    sum = (sum + keys[offset + index]) | 0;
  }
  return sum;
}

export class PositionKeys {
  constructor() {
    this.values = new Int32Array(KEY_COUNT);
    this.stateWeight = 0;
  }

  reset(board) {
    // Distinct seeds keep keys apart when their parts of the board are empty.
    for (let index = 0; index < KEY_COUNT; index++) this.values[index] = computeWeight(index);
    for (let square = 0; square < SQUARE_COUNT; square++) {
      if (board.squares[square] !== EMPTY) {
        this.replacePiece(EMPTY, 0, board.squares[square], square);
      }
    }
    this.stateWeight = 0;
    this.updateStateWeight(board);
    return this;
  }

  copyFrom(other) {
    this.values.set(other.values);
    this.stateWeight = other.stateWeight;
  }

  /** Plays `move` on `board` and updates the keys. */
  play(board, move) {
    const { squares } = board;
    const origin = getOrigin(move);
    const target = getTarget(move);
    const piece = squares[origin];
    if (isCastling(move)) {
      this.replacePiece(piece, origin, piece, getCastledKingSquare(move));
      this.replacePiece(squares[target], target, squares[target], getCastledRookSquare(move));
      board.play(move);
    } else {
      const isEnPassant = target === board.enPassantSquare && getPieceType(piece) === PAWN;
      const capturedSquare = isEnPassant ? target - PAWN_STEPS[board.turn] : target;
      const captured = squares[capturedSquare];
      if (captured !== EMPTY) this.replacePiece(captured, capturedSquare, EMPTY, 0);
      board.play(move);
      this.replacePiece(piece, origin, squares[target], target);
    }
    this.updateStateWeight(board);
  }

  getCheckValue() {
    return computeCheckValue(this.values, 0);
  }

  /** Returns a 53-bit identifier of the position, for use as a Map key. */
  getPositionId() {
    return (this.values[EXACT_KEY] >>> 0) * 2 ** 21 + (this.getCheckValue() >>> 11);
  }

  replacePiece(oldPiece, oldSquare, newPiece, newSquare) {
    const { values } = this;
    const oldOffset = getWeightOffset(oldPiece, oldSquare);
    const newOffset = getWeightOffset(newPiece, newSquare);
    // Unrolled over KEY_COUNT: this is the innermost step of indexing.
    values[0] += WEIGHTS[newOffset] - WEIGHTS[oldOffset];
    values[1] += WEIGHTS[newOffset + 1] - WEIGHTS[oldOffset + 1];
    values[2] += WEIGHTS[newOffset + 2] - WEIGHTS[oldOffset + 2];
    values[3] += WEIGHTS[newOffset + 3] - WEIGHTS[oldOffset + 3];
    values[4] += WEIGHTS[newOffset + 4] - WEIGHTS[oldOffset + 4];
    values[5] += WEIGHTS[newOffset + 5] - WEIGHTS[oldOffset + 5];
  }

  updateStateWeight(board) {
    const stateWeight = computeStateWeight(board);
    this.values[EXACT_KEY] += stateWeight - this.stateWeight;
    this.stateWeight = stateWeight;
  }
}
