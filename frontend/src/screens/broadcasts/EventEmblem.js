import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import Icon from '../../components/Icon.js';
import { useAppearance } from '../../theme/AppearanceContext.js';

const SIZE = 40;
const HEXAGON_POINTS = '20,2.5 35.2,11.25 35.2,28.75 20,37.5 4.8,28.75 4.8,11.25';
const SPEED_ICONS = {
  classical: 'trophy-outline',
  rapid: 'timer-outline',
  blitz: 'lightning-bolt-outline',
};

/** An event's hexagon, solid while it is live. The icon shows its speed. */
export default function EventEmblem({ speed, isLive }) {
  const { colors } = useAppearance();
  const fill = isLive ? colors.accent : colors.recess;
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={SIZE} height={SIZE}>
        <Polygon
          points={HEXAGON_POINTS}
          fill={fill}
          stroke={fill}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={SPEED_ICONS[speed]} size={20} color={isLive ? 'onAccent' : 'secondary'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { width: SIZE, height: SIZE },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
