import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { RADII } from '../theme/metrics.js';

/** A bar filled to `fraction` (0 to 1), for usage and progress. */
export default function Meter({ label, fraction, height = 6, color = 'accent' }) {
  const { colors } = useAppearance();
  // 0 of 0 is NaN, which the native side cannot convert to aria-valuenow's integer.
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
