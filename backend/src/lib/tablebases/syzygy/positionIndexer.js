// Computes a position's index within a section of a Syzygy file. The pieces form groups: the
// leading group, then each run of equal pieces. The index is a mixed-radix number with one digit
// per group, and reaches about 2^40 with seven pieces.
import { SQUARE_COUNT } from '@rookscout/core/board/squares.js';
import { isKing, isPawn, matchPieces } from '../material.js';
import { FIRST_PAWN_SQUARE, PAWN_SQUARE_COUNT } from '../symmetry.js';
import {
  countCombinations,
  createPawnEncoder,
  getCombinationIndex,
  KING_PAIR_ENCODER,
  TRIPLE_ENCODER,
} from './leadingGroup.js';

const countEqualPieces = (pieces, piece) => pieces.filter((other) => other === piece).length;

function selectLeadingEncoder(pieces, pawnFile) {
  if (isPawn(pieces[0])) return createPawnEncoder(countEqualPieces(pieces, pieces[0]), pawnFile);
  const hasUniquePiece = pieces.some(
    (piece) => !isKing(piece) && countEqualPieces(pieces, piece) === 1,
  );
  return hasUniquePiece ? TRIPLE_ENCODER : KING_PAIR_ENCODER;
}

/** Encodes the run of equal pieces at `start`, on the squares that earlier pieces leave free. */
function createRunEncoder(pieces, start) {
  const pieceCount = countEqualPieces(pieces, pieces[start]);
  const [firstSquare, squareCount] = isPawn(pieces[start])
    ? [FIRST_PAWN_SQUARE, PAWN_SQUARE_COUNT]
    : [0, SQUARE_COUNT];

  function getOrdinal(squares, square) {
    let ordinal = square - firstSquare;
    for (let index = 0; index < start; index++) ordinal -= Number(squares[index] < square);
    return ordinal;
  }

  return {
    pieceCount,
    placementCount: countCombinations(squareCount - start, pieceCount),
    getIndex: (squares) =>
      getCombinationIndex(
        squares.slice(start, start + pieceCount).map((square) => getOrdinal(squares, square)),
      ),
  };
}

/** `digitPositions` places the first one or two encoders; the others fill the gaps in order. */
function orderBySignificance(encoders, digitPositions) {
  const unplaced = encoders.slice(digitPositions.length);
  return encoders.map((_, position) =>
    digitPositions.includes(position)
      ? encoders[digitPositions.indexOf(position)]
      : unplaced.shift(),
  );
}

/** Returns null if `digitPositions` does not fit `pieces`. */
export function createPositionIndexer({ pieces, digitPositions, pawnFile }) {
  const leadingEncoder = selectLeadingEncoder(pieces, pawnFile);
  const encoders = [leadingEncoder];
  let start = leadingEncoder.pieceCount;
  while (start < pieces.length) {
    encoders.push(createRunEncoder(pieces, start));
    start += encoders.at(-1).pieceCount;
  }
  const digits = orderBySignificance(encoders, digitPositions);
  if (digits.includes(undefined)) return null;

  function getIndex(placement) {
    const squares = leadingEncoder.normalize(
      matchPieces(pieces, placement.pieces).map((index) => placement.squares[index]),
    );
    return digits.reduceRight(
      (index, encoder) => index * encoder.placementCount + encoder.getIndex(squares),
      0,
    );
  }

  const positionCount = digits.reduce((count, encoder) => count * encoder.placementCount, 1);
  return { positionCount, getIndex };
}
