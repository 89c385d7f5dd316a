// Gives pieces an identity from one position to the next, so that they slide instead of jumping.
import { lruMemoize } from '@reduxjs/toolkit';
import { listPieces } from '@rookscout/core/chess/fen.js';
import { getSquareCell } from './boardGeometry.js';

/** Returns a read-only Map from each occupied square to its piece code, such as 'wk'. */
export const mapPiecesBySquare = lruMemoize(
  (fen) => new Map(listPieces(fen).map(({ square, color, type }) => [square, color[0] + type])),
);

function measureDistance(fromSquare, toSquare) {
  const from = getSquareCell(fromSquare, 'white');
  const to = getSquareCell(toSquare, 'white');
  return Math.hypot(from.column - to.column, from.row - to.row);
}

function isPromotionOf(candidate, { square, piece }) {
  const isLastRank = square[1] === '1' || square[1] === '8';
  const isAdjacent = measureDistance(candidate.square, square) < 2;
  return isLastRank && isAdjacent && candidate.piece === `${piece[0]}p`;
}

function findOrigin(candidates, placed) {
  const getDistance = (candidate) => measureDistance(candidate.square, placed.square);
  return candidates
    .filter((candidate) => candidate.piece === placed.piece || isPromotionOf(candidate, placed))
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}

/** Returns `{ fen, pieces: [{ id, square, piece }], nextId }`, reusing the ids of `previous`. */
export function trackPieces(fen, previous = { pieces: [], nextId: 0 }) {
  const unmatchedPieces = new Map(mapPiecesBySquare(fen));
  const pieces = [];
  let movedPieces = [];
  for (const tracked of previous.pieces) {
    if (unmatchedPieces.get(tracked.square) === tracked.piece) {
      pieces.push(tracked);
      unmatchedPieces.delete(tracked.square);
    } else {
      movedPieces.push(tracked);
    }
  }

  let { nextId } = previous;
  for (const [square, piece] of unmatchedPieces) {
    const origin = findOrigin(movedPieces, { square, piece });
    movedPieces = movedPieces.filter((tracked) => tracked !== origin);
    pieces.push({ id: origin ? origin.id : nextId++, square, piece });
  }
  // A constant order spares React from moving views.
  return { fen, pieces: pieces.sort((left, right) => left.id - right.id), nextId };
}
