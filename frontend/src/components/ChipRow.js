import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics.js';

/** One horizontally scrolling line of chips, with its own gutters. */
export default function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
