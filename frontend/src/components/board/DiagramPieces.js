import { G } from 'react-native-svg';
import { getSquareCell } from './boardGeometry.js';
import { mapPiecesBySquare } from './boardPieces.js';
import PiecePaths, { ARTWORK_SIZE } from './PiecePaths.js';

/** The pieces of `fen`, which do not move, for a BoardCanvas. */
export default function DiagramPieces({ fen, orientation }) {
  const placements = Array.from(mapPiecesBySquare(fen), ([square, piece]) => ({
    piece,
    ...getSquareCell(square, orientation),
  }));
  return (
    <G testID="diagram-pieces" transform={`scale(${1 / ARTWORK_SIZE})`}>
      <PiecePaths placements={placements} />
    </G>
  );
}
