import { Path } from 'react-native-svg';
import PIECE_LAYERS from '../../../assets/generated/pieceLayers.json';

/** The side of the square in which a piece is drawn. */
export const ARTWORK_SIZE = 40;

/** Draws any number of `placements`, `{ piece, column, row }`, with one path for each paint. */
export default function PiecePaths({ placements }) {
  return PIECE_LAYERS.map(({ paint, pathDataByPiece }, layerIndex) => {
    const pathData = placements
      .filter(({ piece }) => piece in pathDataByPiece)
      .map(
        ({ piece, column, row }) =>
          `M${column * ARTWORK_SIZE} ${row * ARTWORK_SIZE}${pathDataByPiece[piece]}`,
      )
      .join('');
    if (pathData === '') return null;
    return (
      <Path key={layerIndex} d={pathData} strokeLinecap="round" strokeLinejoin="round" {...paint} />
    );
  });
}
