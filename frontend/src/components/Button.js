import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import Icon from './Icon.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

const LABEL_COLORS = {
  solid: 'onAccent',
  tonal: 'accent',
  outline: 'text',
  text: 'accent',
  danger: 'danger',
};

export default memoizeControl(function Button({
  label,
  icon,
  variant = 'solid',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={labelColor} />}
      <Typography variant="row" color={labelColor} align="center" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      maxWidth: '100%',
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.tight,
      borderRadius: RADII.button,
    },
    compact: { minHeight: MIN_TOUCH_SIZE },
    label: { flexShrink: 1 },
    solid: { backgroundColor: colors.accent },
    tonal: { backgroundColor: colors.accentTint },
    outline: { borderWidth: 1, borderColor: colors.border },
    text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.small },
    danger: { backgroundColor: colors.dangerTint },
  });
