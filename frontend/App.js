import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SnackbarProvider } from './src/components/Snackbar.js';
import AppearanceRoot from './src/containers/AppearanceRoot.js';
import CloudSessionAnnouncer from './src/containers/engine/CloudSessionAnnouncer.js';
import ScreenReaderProvider from './src/containers/ScreenReaderProvider.js';
import UncaughtErrorReporter from './src/containers/UncaughtErrorReporter.js';
import { ServicesContext } from './src/hooks/useServices.js';
import { createI18n } from './src/i18n/createI18n.js';
import { findSupportedLocale } from './src/i18n/locales.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import StartupFailure from './src/navigation/StartupFailure.js';
import { createServices } from './src/services/createServices.js';
import { createStore } from './src/store/createStore.js';
import { selectSettings } from './src/store/settingsSlice.js';

async function createRuntime(platform) {
  const services = createServices(platform);
  const store = await createStore(services);
  const i18n = await createI18n(selectSettings(store.getState()).locale);
  return { services, store, i18n };
}

async function createFailedRuntime({ localization }, error) {
  console.error(error);
  const i18n = await createI18n(findSupportedLocale(localization.getPreferredLanguages()));
  return { hasFailed: true, i18n };
}

// Android mounts App again in the same JavaScript runtime when it recreates the activity. A second
// set of services would sync twice and reuse the refresh token, which revokes the session.
const getRuntime = weakMapMemoize(createRuntime);

/** `platform` holds the device's adapters and the server's address; an entry point builds it. */
export default function App({ platform }) {
  const [runtime, setRuntime] = useState(null);
  useEffect(() => {
    getRuntime(platform)
      .catch((error) => createFailedRuntime(platform, error))
      .then(setRuntime);
  }, [platform]);
  if (runtime === null) return null;
  if (runtime.hasFailed) return <StartupFailure i18n={runtime.i18n} />;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtime.services}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <AppearanceRoot>
                <ScreenReaderProvider>
                  <SnackbarProvider>
                    <RootNavigator />
                    <CloudSessionAnnouncer />
                    <UncaughtErrorReporter />
                  </SnackbarProvider>
                </ScreenReaderProvider>
              </AppearanceRoot>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
