import { useEffect, useMemo } from 'react';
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

/** Applies the language, layout direction and colour scheme from Settings, without a restart. */
export default function AppearanceRoot({ children }) {
  const { i18n } = useTranslation();
  const locale = i18n.language;
  // Either renders every open screen again, so the menu that changed it closes first.
  const preferredLocale = useTransitionValue(useSelector((state) => selectSettings(state).locale));
  const preferredScheme = useTransitionValue(
    useSelector((state) => selectSettings(state).colorScheme),
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;

  useEffect(() => {
    if (locale !== preferredLocale) i18n.changeLanguage(preferredLocale);
  }, [i18n, locale, preferredLocale]);

  return (
    <AppearanceProvider colorScheme={colorScheme} locale={locale}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <DirectionView direction={getLayoutDirection(locale)} lang={locale} style={styles.root}>
        <BoardPreferencesProvider>{children}</BoardPreferencesProvider>
      </DirectionView>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
