import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { RADII } from '../theme/metrics.js';
import Icon from './Icon.js';

/** An icon on a tinted square. `tone` is 'accent', 'warning' or 'danger'. */
export default function IconTile({ icon, tone = 'accent' }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
