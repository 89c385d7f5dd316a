import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import DirectionView from '../DirectionView.js';
import BoardCanvas from './BoardCanvas.js';
import { getSquareCell, listMoveSquares } from './boardGeometry.js';
import CheckerPattern from './CheckerPattern.js';
import DiagramPieces from './DiagramPieces.js';

/** A static diagram in one SVG, for cards and grids. Screen readers skip it: label its container. */
export default memo(function MiniBoard({ fen, size, orientation = 'white', lastMove }) {
  const lastMoveCells = listMoveSquares(lastMove).map((square) =>
    getSquareCell(square, orientation),
  );
  return (
    <DirectionView testID="mini-board" style={[styles.board, { width: size, height: size }]}>
      <BoardCanvas size={size}>
        <CheckerPattern />
        {lastMoveCells.map(({ column, row }, index) => (
          <Rect key={index} x={column} y={row} width={1} height={1} fill={BOARD_COLORS.lastMove} />
        ))}
        <DiagramPieces fen={fen} orientation={orientation} />
      </BoardCanvas>
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  board: { overflow: 'hidden', borderRadius: 4 },
});
