import { memo, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { BoardPreferencesContext } from '../components/board/BoardPreferencesContext.js';
import DirectionView from '../components/DirectionView.js';
import { useTransitionValue } from '../components/useTransitionValue.js';
import { getLayoutDirection } from '../i18n/locales.js';
import { selectSettings } from '../store/settingsSlice.js';
import { AppearanceProvider } from '../theme/AppearanceContext.js';

function BoardPreferencesProvider({ children }) {
  const { boardTheme, notation } = useSelector(selectSettings);
  const boardPreferences = useTransitionValue(
    useMemo(() => ({ boardTheme, notation }), [boardTheme, notation]),
  );
  return <BoardPreferencesContext value={boardPreferences}>{children}</BoardPreferencesContext>;
}

const ThemedRoot = memo(function ThemedRoot({ colorScheme, locale, children }) {
  return (
    <AppearanceProvider colorScheme={colorScheme} locale={locale}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <DirectionView direction={getLayoutDirection(locale)} lang={locale} style={styles.root}>
        <BoardPreferencesProvider>{children}</BoardPreferencesProvider>
      </DirectionView>
    </AppearanceProvider>
  );
});

/** These settings render every open screen again, so the menu that changed one closes first. */
function useAppearanceSetting(name) {
  return useTransitionValue(useSelector((state) => selectSettings(state)[name]));
}

/** Applies the language, layout direction and colour scheme from Settings, without a restart. */
export default function AppearanceRoot({ children }) {
  const { i18n } = useTranslation();
  const locale = useAppearanceSetting('locale');
  const preferredScheme = useAppearanceSetting('colorScheme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;

  useEffect(() => {
    if (i18n.language !== locale) i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return (
    <ThemedRoot colorScheme={colorScheme} locale={i18n.language}>
      {children}
    </ThemedRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
