// The one text component: picks the font for the language and a style from the type scale.
//   <Typography variant="detail" color="muted">…</Typography>
import { Platform, StyleSheet, Text } from 'react-native';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import {
  getFontStyle,
  getVariantStyle,
  TEXT_ALIGNMENTS,
  TEXT_VARIANTS,
} from '../theme/typography.js';

// WCAG's 200%. The largest iOS setting is over 350%, where no row has room for its words.
const MAX_FONT_SCALE = 2;
// Android ignores writingDirection, and in Arabic would draw -0.45 as 0.45-.
const LEFT_TO_RIGHT_MARK = Platform.select({ android: '\u200e' });

/** `isLtr` is for notation, scores and times, which read left to right in every language. */
export default function Typography({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  isLtr = false,
  style,
  children,
  ...textProps
}) {
  const { colors, locale } = useAppearance();
  const variantStyles = useStyles(createVariantStyles);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        styles[align],
        isLtr && styles.leftToRight,
        { color: colors[color], ...getFontStyle(locale, weight) },
        style,
      ]}
    >
      {isLtr && LEFT_TO_RIGHT_MARK}
      {children}
    </Text>
  );
}

const createVariantStyles = (colors, locale) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.keys(TEXT_VARIANTS).map((variant) => [variant, getVariantStyle(locale, variant)]),
    ),
  );

const styles = StyleSheet.create({
  start: { textAlign: TEXT_ALIGNMENTS.start },
  center: { textAlign: TEXT_ALIGNMENTS.center },
  end: { textAlign: TEXT_ALIGNMENTS.end },
  leftToRight: { writingDirection: 'ltr' },
});
