import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import Typography from '../Typography.js';
import { getSquareCell, SQUARES_PER_SIDE } from './boardGeometry.js';

const SIZE_RATIO = 0.44;
const OVERHANG_RATIO = 0.3;
const FONT_RATIO = 0.6;

/** A move's symbol on a disc over the corner of `square`, kept inside the board. */
export default function SquareBadge({ square, symbol, color, squareSize, orientation }) {
  const { column, row } = getSquareCell(square, orientation);
  const size = Math.round(squareSize * SIZE_RATIO);
  const overhang = size * OVERHANG_RATIO;
  const discStyle = {
    width: size,
    height: size,
    top: Math.max(0, row * squareSize - overhang),
    right: Math.max(0, (SQUARES_PER_SIDE - 1 - column) * squareSize - overhang),
    backgroundColor: color,
  };
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      <Typography
        isLtr
        weight={700}
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_RATIO, lineHeight: size }}
      >
        {symbol}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
