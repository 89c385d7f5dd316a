import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import Button from './Button.js';
import Icon from './Icon.js';
import { useAnnouncement } from './ScreenReaderContext.js';
import Typography from './Typography.js';

// An action that would leave the message less than this goes under it.
const MIN_MESSAGE_WIDTH = 120;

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
  const { fontScale } = useTextScale();
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <Typography style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
          {message}
        </Typography>
        {action && <Button variant="text" style={styles.action} {...action} />}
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.small },
  action: { flexShrink: 1 },
});
