import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Typography from './Typography.js';

const MAX_MESSAGE_WIDTH = 320;

/** An empty or failed state: icon, heading, one sentence, and an `action` given as Button props. */
export default function StatusMessage({ icon, title, message, action, isCompact = false }) {
  const { fontScale, hasVeryLargeText } = useTextScale();
  return (
    <View style={[styles.container, (isCompact || hasVeryLargeText) && styles.compact]}>
      {!hasVeryLargeText && <Icon name={icon} size={isCompact ? 32 : 48} color="muted" />}
      <Typography role="heading" variant={isCompact ? 'row' : 'heading'} align="center">
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography
          color="secondary"
          align="center"
          style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
        >
          {message}
        </Typography>
      )}
      {action && <Button variant="tonal" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 32,
  },
  compact: { gap: SPACING.tight, paddingVertical: SPACING.gutter },
  action: { minWidth: 128, marginTop: SPACING.small },
});
