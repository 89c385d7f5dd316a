import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Typography from './Typography.js';

/** An `emblem` element beside a title and one sentence. `isMessageLtr` is for notation. */
export default function EmblemHeading({ emblem, title, message, isMessageLtr, ...viewProps }) {
  const { hasVeryLargeText } = useTextScale();
  return (
    <View {...viewProps} style={styles.heading}>
      {!hasVeryLargeText && emblem}
      <View style={styles.texts}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="secondary" isLtr={isMessageLtr}>
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
