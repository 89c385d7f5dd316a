import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasRoomForColumns } from '../theme/layout.js';
import { SPACING } from '../theme/metrics.js';

/** Puts the children from `splitIndex` on in a second column, where there is room for one. */
export default function TwoColumns({ splitIndex, children }) {
  const isSideBySide = useHasRoomForColumns();
  const sections = Children.toArray(children);
  const columnStyle = [styles.column, isSideBySide && styles.half];
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      <View style={columnStyle}>{sections.slice(0, splitIndex)}</View>
      <View style={columnStyle}>{sections.slice(splitIndex)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gutter },
  column: { gap: SPACING.gap },
  half: { flex: 1 },
});
