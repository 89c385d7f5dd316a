import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

/** Picks one of a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentPicker({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useTextScale();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Typography weight={600} color={isSelected ? 'onAccent' : 'secondary'} align="center">
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    segment: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.small,
      borderRadius: RADII.input,
    },
    equalWidth: { flexBasis: 0, paddingHorizontal: SPACING.tight },
    selected: { backgroundColor: colors.accent },
  });
