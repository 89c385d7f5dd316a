import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { RADII, SPACING } from '../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import Typography from './Typography.js';

/** A large figure over its label, taking an equal share of a row. Children go beneath. */
export default function FigureTile({
  value,
  suffix,
  label,
  color,
  isCompact = false,
  children,
  ...viewProps
}) {
  const styles = useStyles(createStyles);
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    ...(isCompact && { maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE }),
  };
  return (
    <View accessible {...viewProps} style={[styles.tile, isCompact && styles.compact]}>
      <View style={styles.figure}>
        <Typography variant={isCompact ? 'heading' : 'figure'} color={color} {...textProps}>
          {value}
        </Typography>
        {suffix}
      </View>
      <Typography variant="detail" color="secondary" style={styles.label} {...textProps}>
        {label}
      </Typography>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { flex: 1, padding: SPACING.gap, borderRadius: RADII.card, backgroundColor: colors.fill },
    compact: {
      alignItems: 'center',
      paddingHorizontal: SPACING.tight,
      paddingVertical: SPACING.small,
    },
    figure: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.tight,
    },
    label: { flexGrow: 1 },
    footer: { marginTop: SPACING.small },
  });
