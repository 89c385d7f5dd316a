// Numbers the placements of a Syzygy table's leading pieces, which absorb the board's symmetry.
// An encoder has the group's `pieceCount` and `placementCount`, `normalize(squares)`, which
// returns the reflection of all squares that is stored, and `getIndex(squares)` for that.
import { KING } from '@rookscout/core/board/pieces.js';
import { getFile, getRank, PIECE_RAYS, SQUARE_COUNT } from '@rookscout/core/board/squares.js';
import {
  getDiagonalOffset,
  getQuadrantMirror,
  getQueensideMirror,
  transposeSquares,
  TRIANGLE_SQUARES,
} from '../symmetry.js';

const ALL_SQUARES = Array.from({ length: SQUARE_COUNT }, (_, square) => square);
/** The 28 squares below the a1–h8 diagonal. */
const LOWER_SQUARES = ALL_SQUARES.filter((square) => getDiagonalOffset(square) < 0);
const LAST_RANK = 7;

const isOnDiagonal = (square) => getDiagonalOffset(square) === 0;

export function countCombinations(itemCount, chosenCount) {
  let count = 1;
  for (let index = 0; index < chosenCount; index++) {
    count = (count * (itemCount - index)) / (index + 1);
  }
  return count;
}

/** Returns the index of a set of distinct `ordinals` in the combinatorial number system. */
export function getCombinationIndex(ordinals) {
  return ordinals
    .toSorted((left, right) => left - right)
    .reduce((sum, ordinal, index) => sum + countCombinations(ordinal, index + 1), 0);
}

/** Puts the first piece in the triangle, and the first leader off the diagonal below it. */
function normalizePawnless(squares, leaderCount) {
  const mirror = getQuadrantMirror(squares[0]);
  const mirrored = squares.map((square) => square ^ mirror);
  const offset = mirrored.slice(0, leaderCount).map(getDiagonalOffset).find(Boolean);
  return offset > 0 ? mirrored.map(transposeSquares) : mirrored;
}

// Three distinct pieces are numbered in four ranges, by how many of the first are on the diagonal.
// The first has 6 squares off it and 4 on it; a later one has 28 below it.
const ONE_ON_DIAGONAL_START = 6 * 63 * 62;
const TWO_ON_DIAGONAL_START = ONE_ON_DIAGONAL_START + 4 * 28 * 62;
const ALL_ON_DIAGONAL_START = TWO_ON_DIAGONAL_START + 4 * 7 * 28;

function getTripleIndex([first, second, third]) {
  // A piece's ordinal skips the lower squares that earlier pieces occupy.
  const secondSkip = Number(second > first);
  const thirdSkip = Number(third > first) + Number(third > second);
  if (!isOnDiagonal(first)) {
    return (TRIANGLE_SQUARES.indexOf(first) * 63 + second - secondSkip) * 62 + third - thirdSkip;
  }
  if (!isOnDiagonal(second)) {
    const pairIndex = getRank(first) * 28 + LOWER_SQUARES.indexOf(second);
    return ONE_ON_DIAGONAL_START + pairIndex * 62 + third - thirdSkip;
  }
  const pairIndex = getRank(first) * 7 + getRank(second) - secondSkip;
  return isOnDiagonal(third)
    ? ALL_ON_DIAGONAL_START + pairIndex * 6 + getRank(third) - thirdSkip
    : TWO_ON_DIAGONAL_START + pairIndex * 28 + LOWER_SQUARES.indexOf(third);
}

export const TRIPLE_ENCODER = {
  pieceCount: 3,
  placementCount: ALL_ON_DIAGONAL_START + 4 * 7 * 6,
  normalize: (squares) => normalizePawnless(squares, 3),
  getIndex: getTripleIndex,
};

const getPairKey = ([first, second]) => first * SQUARE_COUNT + second;

/** Numbers the legal placements of both kings, those with both on the diagonal last. */
function buildKingPairIndexes() {
  const pairs = TRIANGLE_SQUARES.flatMap((first) => {
    const blockedSquares = [first, ...PIECE_RAYS[KING][first].flat()];
    return ALL_SQUARES.filter((second) => !blockedSquares.includes(second))
      .filter((second) => !isOnDiagonal(first) || getDiagonalOffset(second) <= 0)
      .map((second) => [first, second]);
  });
  pairs.sort((left, right) => left.every(isOnDiagonal) - right.every(isOnDiagonal));
  return new Map(pairs.map((pair, index) => [getPairKey(pair), index]));
}

const KING_PAIR_INDEXES = buildKingPairIndexes();

/** For tables in which every piece but the kings has a twin. */
export const KING_PAIR_ENCODER = {
  pieceCount: 2,
  placementCount: KING_PAIR_INDEXES.size,
  normalize: (squares) => normalizePawnless(squares, 2),
  getIndex: (squares) => KING_PAIR_INDEXES.get(getPairKey(squares)),
};

/** The distance to the nearer of the a- and h-files. */
export const getEdgeDistance = (square) => getFile(square ^ getQueensideMirror(square));

/** Pawn squares count down from 47 in the order a2, h2, a3, h3, … a7, h7, b2, g2, … */
const getQueensideOrdinal = (file, rank) => 47 - 12 * file - 2 * (rank - 1);
const getPawnOrdinal = (square) =>
  getQueensideOrdinal(getEdgeDistance(square), getRank(square)) - Number(getFile(square) > 3);

/** For `pieceCount` pawns of one colour, of which the one with the highest ordinal is on `file`. */
export function createPawnEncoder(pieceCount, file) {
  function countPlacementsBelow(endRank) {
    let count = 0;
    for (let rank = 1; rank < endRank; rank++) {
      count += countCombinations(getQueensideOrdinal(file, rank), pieceCount - 1);
    }
    return count;
  }

  return {
    pieceCount,
    placementCount: countPlacementsBelow(LAST_RANK),
    normalize(squares) {
      const pawnSquares = squares.slice(0, pieceCount);
      pawnSquares.sort((left, right) => getPawnOrdinal(right) - getPawnOrdinal(left));
      const mirror = getQueensideMirror(pawnSquares[0]);
      return [...pawnSquares, ...squares.slice(pieceCount)].map((square) => square ^ mirror);
    },
    getIndex(squares) {
      const otherOrdinals = squares.slice(1, pieceCount).map(getPawnOrdinal);
      return countPlacementsBelow(getRank(squares[0])) + getCombinationIndex(otherOrdinals);
    },
  };
}
