import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Button from './Button.js';
import Icon from './Icon.js';
import { useAnnouncement } from './ScreenReaderContext.js';
import Typography from './Typography.js';

const TONE_ICONS = {
  accent: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** An inline tinted message, such as a form's error, with an optional `action` (Button props). */
export default function Notice({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  style,
}) {
  const { colors } = useAppearance();
  const { hasVeryLargeText } = useTextScale();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={[styles.content, hasVeryLargeText && styles.stacked]}>
        <Typography style={[styles.message, !hasVeryLargeText && styles.fill]}>
          {message}
        </Typography>
        {action && (
          <Button
            variant="text"
            style={hasVeryLargeText ? styles.stackedAction : styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.input,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  fill: { flex: 1 },
  message: { paddingVertical: SPACING.small },
  action: { maxWidth: '60%' },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.small },
});
