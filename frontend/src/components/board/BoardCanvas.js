import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { SQUARES_PER_SIDE } from './boardGeometry.js';

/** An SVG layer over the whole board, in which one unit is one square. */
export default function BoardCanvas({ size, children }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size} height={size} viewBox={`0 0 ${SQUARES_PER_SIDE} ${SQUARES_PER_SIDE}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
