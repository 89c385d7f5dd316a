import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics.js';
import Typography from './Typography.js';

/** A group of content under a label in tracked capitals, with an optional trailing `detail`. */
export default function Section({ title, detail, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Typography role="heading" variant="label" color="muted">
          {title}
        </Typography>
        {Boolean(detail) && (
          <Typography variant="detail" color="muted">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
