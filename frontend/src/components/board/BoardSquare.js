import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { BOARD_COLORS } from '../../theme/boardThemes.js';
import { RADII } from '../../theme/metrics.js';
import { getActivationProps } from '../../utils/getActivationProps.js';
import Typography from '../Typography.js';
import { getSquareCell, SQUARES_PER_SIDE } from './boardGeometry.js';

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

function Coordinate({ style, children }) {
  return (
    <Typography
      aria-hidden
      variant="caption"
      allowFontScaling={false}
      selectable={false}
      style={[styles.coordinate, style]}
    >
      {children}
    </Typography>
  );
}

/**
 * One square's highlights, and its element for screen readers. `state` is 'selected', 'target',
 * 'lastMove' or undefined. `t` comes from the board, which saves 64 subscriptions.
 */
export default memo(function BoardSquare({
  square,
  piece,
  size,
  orientation,
  state,
  isInCheck,
  t,
  onActivate,
}) {
  const { column, row } = getSquareCell(square, orientation);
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
      {column === 0 && <Coordinate style={styles.rank}>{square[1]}</Coordinate>}
      {row === SQUARES_PER_SIDE - 1 && <Coordinate style={styles.file}>{square[0]}</Coordinate>}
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
  coordinate: { position: 'absolute', lineHeight: 13, color: BOARD_COLORS.coordinate },
  rank: { top: 0, left: 2 },
  file: { bottom: 0, right: 2 },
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
