import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { RADII, SPACING } from '../theme/metrics.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import { getFontStyle } from '../theme/typography.js';
import Icon from './Icon.js';
import { useAnnouncement } from './ScreenReaderContext.js';
import Typography from './Typography.js';

/** A labelled input with its `error` or `hint` beneath. Other props go to the TextInput. */
export default memo(function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  error,
  isLtr = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, direction, isDark } = useAppearance();
  const { maxFontScale } = useTextScale();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  // Unlike Text, TextInput does not mirror its alignment.
  const alignmentStyle = { textAlign: direction === 'rtl' && !isLtr ? 'right' : 'left' };
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="detail" weight={600} color="secondary">
          {label}
        </Typography>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            alignmentStyle,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Typography
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Typography>
      )}
    </View>
  );
});

const createStyles = (colors, locale) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    icon: { paddingStart: SPACING.gap },
    input: {
      ...getFontStyle(locale, 400),
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: SPACING.gap,
      fontSize: 15,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 112,
      maxHeight: 240,
      paddingVertical: SPACING.gap,
      verticalAlign: 'top',
    },
  });
