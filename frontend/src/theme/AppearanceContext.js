// Gives every component the current palette, language and layout direction.
//   const styles = useStyles(createStyles);
//   const createStyles = (colors) => StyleSheet.create({ … });
import { createContext, useContext, useMemo } from 'react';
import { getLayoutDirection } from '../i18n/locales.js';
import { PALETTES } from './palettes.js';
import { TextScaleProvider } from './TextScaleContext.js';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ colorScheme, locale, children }) {
  const appearance = useMemo(
    () => ({
      colors: PALETTES[colorScheme],
      isDark: colorScheme === 'dark',
      locale,
      direction: getLayoutDirection(locale),
      styleSheetCache: new WeakMap(),
    }),
    [colorScheme, locale],
  );
  return (
    <AppearanceContext value={appearance}>
      <TextScaleProvider>{children}</TextScaleProvider>
    </AppearanceContext>
  );
}

export function useAppearance() {
  return useContext(AppearanceContext);
}

/** Builds a style sheet once per appearance, shared by all instances of a component. */
export function useStyles(createStyles) {
  const { colors, locale, styleSheetCache } = useAppearance();
  if (!styleSheetCache.has(createStyles)) {
    styleSheetCache.set(createStyles, createStyles(colors, locale));
  }
  return styleSheetCache.get(createStyles);
}
