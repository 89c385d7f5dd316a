import { getInitials } from '@rookscout/core/players/names.js';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { RADII } from '../theme/metrics.js';
import Typography from './Typography.js';

const ROW_SIZE = 36;

/** A player's initials in a circle: tinted at the size of a row, and solid when larger. */
export default function PlayerAvatar({ name, size = ROW_SIZE }) {
  const { colors } = useAppearance();
  const isLarge = size > ROW_SIZE;
  const backgroundColor = isLarge ? colors.accent : colors.accentTint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Typography
        variant={isLarge ? 'title' : 'detail'}
        weight={700}
        color={isLarge ? 'onAccent' : 'accent'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
