// Brief feedback that drops from the top of the screen. It covers the top bar, so taps pass through
// it, or dismiss it if it has an action.
//   const showSnackbar = useSnackbar();
//   showSnackbar({ message, tone: 'danger', action: { label, onPress } });
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { MAX_FORM_WIDTH, SPACING } from '../theme/metrics.js';
import { TextScaleProvider } from '../theme/TextScaleContext.js';
import { joinDetails } from '../utils/joinDetails.js';
import Button from './Button.js';
import { useScreenReader } from './ScreenReaderContext.js';
import SlideIn from './SlideIn.js';
import Typography from './Typography.js';

const SHORT_DURATION_MS = 2600;
// Errors and messages with an action need time to be read and answered.
const LONG_DURATION_MS = 7000;
const SCREEN_READER_DURATION_MS = 30_000;

const SnackbarContext = createContext(null);

function Snackbar({ snackbar, onChange }) {
  const { message, tone = 'accent', action } = snackbar;
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const screenReader = useScreenReader();
  const longDurationMs = screenReader.isEnabled ? SCREEN_READER_DURATION_MS : LONG_DURATION_MS;
  const durationMs = action || tone === 'danger' ? longDurationMs : SHORT_DURATION_MS;

  useEffect(() => {
    screenReader.announce(joinDetails(snackbar.message, snackbar.action?.label));
  }, [screenReader, snackbar]);

  useEffect(() => {
    const timer = setTimeout(() => onChange(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, durationMs, onChange]);

  function handleAction() {
    onChange(null);
    action.onPress();
  }

  return (
    <View
      style={[styles.container, { top: insets.top + SPACING.small }, !action && styles.passive]}
    >
      <SlideIn offset={-24} role="status" style={styles.snackbar}>
        <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
        <Typography weight={600} style={styles.message} onPress={() => onChange(null)}>
          {message}
        </Typography>
        {action && <Button variant="text" label={action.label} onPress={handleAction} />}
      </SlideIn>
    </View>
  );
}

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <TextScaleProvider isDense>
          <Snackbar snackbar={snackbar} onChange={setSnackbar} />
        </TextScaleProvider>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar() {
  return useContext(SnackbarContext);
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: SPACING.gutter,
      end: SPACING.gutter,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    passive: { pointerEvents: 'none' },
    snackbar: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.gap,
      paddingEnd: SPACING.small,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 14,
      backgroundColor: colors.card,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    edge: { width: 5, alignSelf: 'stretch' },
    message: { flex: 1, paddingVertical: SPACING.small },
  });
