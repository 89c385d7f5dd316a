import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, G, Rect, Use } from 'react-native-svg';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import DirectionView from '../DirectionView.js';
import BoardCanvas from './BoardCanvas.js';
import { getSquareCell, listMoveSquares } from './boardGeometry.js';
import { mapPiecesBySquare } from './boardPieces.js';
import CheckerPattern from './CheckerPattern.js';
import { ARTWORK_SIZE, PIECE_ARTWORK } from './pieceArtwork.js';

/** A static diagram in one SVG, for cards and grids. Screen readers skip it: label its container. */
export default memo(function MiniBoard({ fen, size, orientation = 'white', lastMove }) {
  const idPrefix = useId();
  const piecesBySquare = mapPiecesBySquare(fen);

  function getPosition(square) {
    const { column, row } = getSquareCell(square, orientation);
    return { x: column, y: row };
  }

  return (
    <DirectionView testID="mini-board" style={[styles.board, { width: size, height: size }]}>
      <BoardCanvas size={size}>
        <Defs>
          {Array.from(new Set(piecesBySquare.values()), (piece) => (
            <G key={piece} id={idPrefix + piece}>
              <G transform={`scale(${1 / ARTWORK_SIZE})`}>{PIECE_ARTWORK[piece]}</G>
            </G>
          ))}
        </Defs>
        <CheckerPattern />
        {listMoveSquares(lastMove).map((square) => (
          <Rect
            key={square}
            {...getPosition(square)}
            width={1}
            height={1}
            fill={BOARD_COLORS.lastMove}
          />
        ))}
        {Array.from(piecesBySquare, ([square, piece]) => (
          <Use key={square} href={`#${idPrefix}${piece}`} {...getPosition(square)} />
        ))}
      </BoardCanvas>
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  board: { overflow: 'hidden', borderRadius: 4 },
});
