import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';

/** Marks a name as White's or Black's. */
export default function ColorDisc({ color }) {
  const { colors } = useAppearance();
  return (
    <View
      style={[styles.disc, { backgroundColor: colors[`${color}Side`], borderColor: colors.muted }]}
    />
  );
}

const styles = StyleSheet.create({
  disc: { width: 11, height: 11, borderWidth: 1, borderRadius: 6 },
});
