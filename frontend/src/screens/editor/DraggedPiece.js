import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Piece from '../../components/board/Piece.js';
import DirectionView from '../../components/DirectionView.js';
import { toPieceCode } from './editorTools.js';

const PIECE_SIZE = 68;

/** The piece on its way from the palette, drawn above the finger and over the whole screen. */
export default function DraggedPiece({ letter, drag }) {
  const animatedStyle = useAnimatedStyle(() => {
    if (drag.value === null) return { opacity: 0 };
    const translateX = drag.value.x - PIECE_SIZE / 2;
    const translateY = drag.value.y - PIECE_SIZE;
    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });
  return (
    <DirectionView style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.piece, animatedStyle]}>
        <Piece piece={toPieceCode(letter)} size={PIECE_SIZE} />
      </Animated.View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  piece: { position: 'absolute' },
});
