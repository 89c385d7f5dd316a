import { memo } from 'react';
import { Switch } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';

const HIT_SLOP = 12;

/** The platform's switch in the app's colours. `label` is what a screen reader announces. */
export default memo(function Toggle({ label, ...switchProps }) {
  const { colors } = useAppearance();
  return (
    <Switch
      // React Native's Switch ignores aria-label.
      accessibilityLabel={label}
      hitSlop={HIT_SLOP}
      trackColor={{ false: colors.drawSide, true: colors.accent }}
      thumbColor={colors.whiteSide}
      activeThumbColor={colors.whiteSide}
      {...switchProps}
    />
  );
});
