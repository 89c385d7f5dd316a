import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

const Segment = memoizeControl(function Segment({ label, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { hasLargeText } = useTextScale();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, !hasLargeText && styles.equalWidth, isSelected && styles.selected]}
    >
      <Typography weight={600} color={isSelected ? 'onAccent' : 'secondary'} align="center">
        {label}
      </Typography>
    </Touchable>
  );
});

/** Picks one of a few `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentPicker({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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
