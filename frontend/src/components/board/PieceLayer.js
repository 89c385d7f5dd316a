import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { RADII } from '../../theme/metrics.js';
import { getCellSquare, getPointCell } from './boardGeometry.js';
import { trackPieces } from './boardPieces.js';
import SlidingPiece from './SlidingPiece.js';

const DROP_TARGET_SCALE = 1.9;

/** A disc wider than a fingertip, around the square where the dragged piece would land. */
const DropTarget = memo(function DropTarget({ drag, squareSize, orientation }) {
  const animatedStyle = useAnimatedStyle(() => {
    const cell = drag.value?.isLifted ? getPointCell(drag.value, squareSize) : null;
    if (cell === null || getCellSquare(cell, orientation) === null) return { opacity: 0 };
    const translateX = cell.column * squareSize;
    const translateY = cell.row * squareSize;
    return {
      opacity: 1,
      transform: [{ translateX }, { translateY }, { scale: DROP_TARGET_SCALE }],
    };
  });
  const sizeStyle = { width: squareSize, height: squareSize };
  return <Animated.View style={[styles.dropTarget, sizeStyle, animatedStyle]} />;
});

export default memo(function PieceLayer({ fen, squareSize, orientation, drag }) {
  const [tracking, setTracking] = useState(() => trackPieces(fen));
  if (tracking.fen !== fen) setTracking(trackPieces(fen, tracking));
  // A flip then moves the pieces on the UI thread, without rendering them.
  const sharedOrientation = useDerivedValue(() => orientation);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <DropTarget drag={drag} squareSize={squareSize} orientation={orientation} />
      {tracking.pieces.map(({ id, piece, square }) => (
        <SlidingPiece
          key={id}
          piece={piece}
          square={square}
          size={squareSize}
          sharedOrientation={sharedOrientation}
          drag={drag}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  dropTarget: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: BOARD_COLORS.dropTarget,
  },
});
