import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { RADII } from '../../theme/metrics.js';
import { getActivationProps } from '../../utils/getActivationProps.js';

const CAPTURE_RING_RATIO = 0.09;

function CheckGlow({ size }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} style={styles.overlay}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.45} stopColor={BOARD_COLORS.check} />
          <Stop offset={1} stopColor={BOARD_COLORS.check} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={size} height={size} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/**
 * One square's highlights, and its element for screen readers. `state` is 'selected', 'target',
 * 'lastMove' or undefined. `t` comes from the board, which saves 64 subscriptions.
 */
export default memo(function BoardSquare({ square, piece, size, state, isInCheck, t, onActivate }) {
  const labelParts = [
    square,
    piece && t(`board.pieces.${piece}`),
    isInCheck && t('board.inCheck'),
    state && t(`board.squareStates.${state}`),
  ];
  return (
    <View
      accessible
      testID={`square-${square}`}
      role={onActivate ? 'button' : 'img'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      {...(onActivate && getActivationProps(() => onActivate(square)))}
      style={[styles.square, styles[state], { width: size, height: size }]}
    >
      {isInCheck && <CheckGlow size={size} />}
      {state === 'target' && !piece && <View style={styles.dot} />}
      {state === 'target' && piece && (
        <View style={[styles.ring, { borderWidth: size * CAPTURE_RING_RATIO }]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: BOARD_COLORS.selection },
  lastMove: { backgroundColor: BOARD_COLORS.lastMove },
  overlay: { position: 'absolute' },
  dot: {
    width: '28%',
    height: '28%',
    borderRadius: RADII.pill,
    backgroundColor: BOARD_COLORS.selection,
  },
  ring: {
    width: '100%',
    height: '100%',
    borderRadius: RADII.pill,
    borderColor: BOARD_COLORS.selection,
  },
});
