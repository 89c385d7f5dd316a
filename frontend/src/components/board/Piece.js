import { memo } from 'react';
import Svg from 'react-native-svg';
import PiecePaths, { ARTWORK_SIZE } from './PiecePaths.js';

/** `piece` is a colour letter and a type letter, such as 'wk'. */
export default memo(function Piece({ piece, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
      <PiecePaths placements={[{ piece, column: 0, row: 0 }]} />
    </Svg>
  );
});
