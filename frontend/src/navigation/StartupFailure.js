import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ScreenFrame from '../components/ScreenFrame.js';
import StatusMessage from '../components/StatusMessage.js';
import { AppearanceProvider } from '../theme/AppearanceContext.js';

/** Shown in place of the app when its stored state cannot be read, so it needs no store. */
export default function StartupFailure({ i18n }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppearanceProvider colorScheme={colorScheme} locale={i18n.language}>
        <ScreenFrame hasBottomInset>
          <StatusMessage
            icon="alert-circle-outline"
            title={i18n.t('crash.startupTitle')}
            message={i18n.t('crash.startupMessage')}
          />
        </ScreenFrame>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
