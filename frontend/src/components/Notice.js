import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import Icon from './Icon.js';
import MessageRow from './MessageRow.js';
import { useAnnouncement } from './ScreenReaderContext.js';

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
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} size={20} color={tone} />
      <MessageRow message={message} action={action} />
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
});
