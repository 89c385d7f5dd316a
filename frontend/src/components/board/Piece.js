import { memo } from 'react';
import Svg from 'react-native-svg';
import { ARTWORK_SIZE, PIECE_ARTWORK } from './pieceArtwork.js';

/** `piece` is a colour letter and a type letter, such as 'wk'. */
export default memo(function Piece({ piece, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
      {PIECE_ARTWORK[piece]}
    </Svg>
  );
});
