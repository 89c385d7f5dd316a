import { StyleSheet, View } from 'react-native';
import { MAX_FORM_WIDTH, SPACING } from '../theme/metrics.js';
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
  return (
    <View style={!isInline && styles.standalone}>
      <Card>
        <View style={styles.summary}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Typography role="heading" variant="row">
              {title}
            </Typography>
            <Typography color="secondary">{message}</Typography>
          </View>
        </View>
        {action && <Button isCompact {...action} />}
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
  summary: { flexDirection: 'row', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
});
