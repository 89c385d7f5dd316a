// The one text component: picks the font for the language and a style from the type scale.
//   <Typography variant="detail" color="muted">…</Typography>
import { memo } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { useTextScale } from '../theme/TextScaleContext.js';
import {
  FONT_WEIGHTS,
  getBundledFontStyle,
  getFontStyle,
  getVariantStyle,
  TEXT_ALIGNMENTS,
  TEXT_VARIANTS,
} from '../theme/typography.js';
import { useScreenReader } from './ScreenReaderContext.js';

// Android ignores writingDirection, and in Arabic would draw -0.45 as 0.45-.
const LEFT_TO_RIGHT_MARK = Platform.select({ android: '\u200e' });

function getSpokenLabel(text, { spellNotation }) {
  const spokenText = typeof text === 'string' ? spellNotation(text) : text;
  return spokenText === text ? undefined : spokenText;
}

/** `isLtr` is for notation, scores and times, which read left to right in every language. */
export default memo(function Typography({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  isLtr = false,
  style,
  children,
  ...textProps
}) {
  const { variantStyles, colorStyles, fontStyles, notationFontStyles } =
    useStyles(createTextStyles);
  const { maxFontScale } = useTextScale();
  const screenReader = useScreenReader();
  return (
    <Text
      aria-label={getSpokenLabel(children, screenReader)}
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        TEXT_VARIANTS[variant].maxFontScale ?? Infinity,
      )}
      {...textProps}
      style={[
        variantStyles[variant],
        styles[align],
        isLtr && styles.leftToRight,
        colorStyles[color],
        isLtr ? notationFontStyles[weight] : fontStyles[weight],
        style,
      ]}
    >
      {isLtr && LEFT_TO_RIGHT_MARK}
      {children}
    </Text>
  );
});

const createStylesByKey = (keys, getStyle) =>
  StyleSheet.create(Object.fromEntries(keys.map((key) => [key, getStyle(key)])));

const createTextStyles = (colors, locale) => ({
  variantStyles: createStylesByKey(Object.keys(TEXT_VARIANTS), (variant) =>
    getVariantStyle(locale, variant),
  ),
  colorStyles: createStylesByKey(Object.keys(colors), (role) => ({ color: colors[role] })),
  fontStyles: createStylesByKey(FONT_WEIGHTS, (weight) => getFontStyle(locale, weight)),
  notationFontStyles: createStylesByKey(FONT_WEIGHTS, (weight) =>
    getBundledFontStyle(locale, weight),
  ),
});

const styles = StyleSheet.create({
  start: { textAlign: TEXT_ALIGNMENTS.start },
  center: { textAlign: TEXT_ALIGNMENTS.center },
  end: { textAlign: TEXT_ALIGNMENTS.end },
  leftToRight: { writingDirection: 'ltr' },
});
