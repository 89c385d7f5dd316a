import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { RADII, SPACING } from '../theme/metrics.js';
import Touchable from './Touchable.js';

/** A bordered surface, pressable when given `onPress`. `isFlush` drops the padding, for rows. */
export default function Card({ isFlush = false, style, ...props }) {
  const styles = useStyles(createStyles);
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface {...props} style={[styles.card, isFlush ? styles.flush : styles.padded, style]} />
  );
}

export const createCardStyle = (colors) => ({
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: RADII.card,
  backgroundColor: colors.card,
});

const createStyles = (colors) =>
  StyleSheet.create({
    card: createCardStyle(colors),
    padded: { padding: SPACING.gutter, gap: SPACING.gap },
    flush: { overflow: 'hidden' },
  });
