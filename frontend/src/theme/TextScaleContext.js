// How far text follows the system's text size.
import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

// WCAG's 200%. The largest iOS setting is over 350%, where no row has room for its words.
const MAX_FONT_SCALE = 2;
const MIN_LARGE_FONT_SCALE = 1.15;

/** The limit for bars, tables and whatever shares the window with a board. */
export const MAX_DENSE_FONT_SCALE = 1.3;

const TextScaleContext = createContext(null);

export function TextScaleProvider({ isDense = false, children }) {
  const maxFontScale = isDense ? MAX_DENSE_FONT_SCALE : MAX_FONT_SCALE;
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), maxFontScale);
  const textScale = useMemo(
    () => ({
      maxFontScale,
      fontScale,
      hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
      hasVeryLargeText: fontScale > MAX_DENSE_FONT_SCALE,
    }),
    [maxFontScale, fontScale],
  );
  return <TextScaleContext value={textScale}>{children}</TextScaleContext>;
}

/** Its `fontScale` is the system's, within the nearest provider's `maxFontScale`. */
export function useTextScale() {
  return useContext(TextScaleContext);
}
