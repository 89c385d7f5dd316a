import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { getSquareCell } from './boardGeometry.js';
import Piece from './Piece.js';

const SLIDE_TIMING = { duration: 160, easing: Easing.out(Easing.cubic) };
const LIFTED_SCALE = 1.5;
// A lifted piece is drawn this many squares above the finger, which would otherwise hide it.
const LIFTED_OFFSET = 0.6;

/** A piece that slides to `square`, and follows `drag` when the drag started on it. */
export default memo(function SlidingPiece({ piece, square, size, sharedOrientation, drag }) {
  // Stays null for the other pieces, so that a drag does not recompute their styles.
  const ownDrag = useDerivedValue(() => (drag.value?.square === square ? drag.value : null));

  const animatedStyle = useAnimatedStyle(() => {
    if (ownDrag.value === null) {
      const { column, row } = getSquareCell(square, sharedOrientation.value);
      const translateX = withTiming(column * size, SLIDE_TIMING);
      const translateY = withTiming(row * size, SLIDE_TIMING);
      return { zIndex: 0, transform: [{ translateX }, { translateY }, { scale: 1 }] };
    }
    const { x, y, isLifted } = ownDrag.value;
    const translateX = x - size / 2;
    const translateY = y - size / 2 - (isLifted ? size * LIFTED_OFFSET : 0);
    const scale = isLifted ? LIFTED_SCALE : 1;
    return { zIndex: 1, transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.View testID={`piece-${square}`} style={[styles.piece, animatedStyle]}>
      <Piece piece={piece} size={size} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
});
