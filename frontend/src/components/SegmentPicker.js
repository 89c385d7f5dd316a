import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

/** Picks one of a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentPicker({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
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
            style={[styles.segment, isSelected && styles.selected]}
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
    track: { flexDirection: 'row', borderRadius: RADII.input, backgroundColor: colors.fill },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.tight,
      borderRadius: RADII.input,
    },
    selected: { backgroundColor: colors.accent },
  });
