// The type scale and the font for each interface language.
import { Platform } from 'react-native';

// As in both systems' own scales, text that is already large grows less.
export const TEXT_VARIANTS = {
  title: { fontSize: 24, weight: 700, maxFontScale: 1.5 },
  figure: { fontSize: 22, weight: 700, maxFontScale: 1.5 },
  heading: { fontSize: 18, weight: 700, maxFontScale: 1.75 },
  row: { fontSize: 15, weight: 600 },
  body: { fontSize: 14, weight: 400 },
  detail: { fontSize: 12, weight: 400 },
  label: { fontSize: 11, weight: 700 },
  caption: { fontSize: 10, weight: 600 },
};

// iOS and Android mirror 'left' and 'right' in a right-to-left layout; CSS does not.
export const TEXT_ALIGNMENTS = Platform.select({
  native: { start: 'left', center: 'center', end: 'right' },
  default: { start: 'start', center: 'center', end: 'end' },
});

const WEIGHT_NAMES = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold' };

export const FONT_WEIGHTS = Object.keys(WEIGHT_NAMES);

export function getFontStyle(locale, weight) {
  return locale === 'zh' ? { fontWeight: String(weight) } : getBundledFontStyle(locale, weight);
}

/** Notation uses it in Chinese too, since the move list breaks lines by these fonts' widths. */
export function getBundledFontStyle(locale, weight) {
  const family = locale === 'ar' ? 'IBMPlexSansArabic' : 'OpenSans';
  return { fontFamily: `${family}-${WEIGHT_NAMES[weight]}` };
}

export function getVariantStyle(locale, variant) {
  const { fontSize } = TEXT_VARIANTS[variant];
  // Letter spacing would break the joins between Arabic letters.
  if (locale === 'ar') return { fontSize, lineHeight: Math.round(fontSize * 1.6) };
  const style = { fontSize, lineHeight: Math.round(fontSize * 1.4) };
  return variant === 'label' ? { ...style, letterSpacing: 0.8, textTransform: 'uppercase' } : style;
}
