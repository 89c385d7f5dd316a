import { StyleSheet, View } from 'react-native';
import { MAX_FORM_WIDTH, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Button from './Button.js';
import Card from './Card.js';
import IconTile from './IconTile.js';
import Typography from './Typography.js';

/**
 * Explains why a feature is locked (guest, quota or tier) and offers one `action` (Button props).
 * It has its own gutters and form width unless `isInline`.
 */
export default function AccessCard({
  icon = 'lock-outline',
  title,
  message,
  action,
  isInline = false,
}) {
  const { hasVeryLargeText } = useTextScale();
  return (
    <View style={!isInline && styles.standalone}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          {!hasVeryLargeText && <IconTile icon={icon} />}
          <View style={styles.texts}>
            <Typography role="heading" variant="row">
              {title}
            </Typography>
            <Typography color="secondary">{message}</Typography>
          </View>
        </View>
        {action && <Button isCompact style={styles.action} {...action} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  standalone: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    padding: SPACING.gutter,
  },
  // In a wide card the button follows the text, and in a narrow one it wraps to a line of its own.
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: {
    flexBasis: MAX_FORM_WIDTH,
    flexGrow: 4,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACING.gap,
  },
  action: { flexGrow: 1 },
  texts: { flex: 1, gap: 2 },
});
