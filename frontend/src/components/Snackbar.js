// Brief feedback that drops from the top of the screen. Taps pass through it unless it has an
// action, in which case it is positioned clear of the bars' buttons and the board.
//   const showSnackbar = useSnackbar();
//   showSnackbar({ message, tone: 'danger', action: { label, onPress } });
import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useAppearance, useStyles } from '../theme/AppearanceContext.js';
import { TAB_BAR, useContentInsets, useWindowLayout } from '../theme/layout.js';
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics.js';
import { TextScaleProvider } from '../theme/TextScaleContext.js';
import { joinDetails } from '../utils/joinDetails.js';
import MessageRow from './MessageRow.js';
import { useScreenReader } from './ScreenReaderContext.js';
import SlideIn from './SlideIn.js';

const SHORT_DURATION_MS = 2600;
// Errors and messages with an action need time to be read and answered.
const LONG_DURATION_MS = 7000;
const SCREEN_READER_DURATION_MS = 30_000;
const SLIDE_DISTANCE = 24;
// Clears the tab bar, a board's toolbar, and a floating button that has no tab bar below it.
const BOTTOM_BAR_CLEARANCE = TAB_BAR.height + TAB_BAR.margin + SPACING.small;
const FLOATING_BUTTON_CLEARANCE = 80;
// Four icon buttons, the most that a top bar has.
const TOP_BAR_ACTIONS_CLEARANCE = 4 * MIN_TOUCH_SIZE + SPACING.small;
// Fits the narrowest panel beside a board.
const CORNER_WIDTH = 284;

const SnackbarContext = createContext(null);

function usePositionStyle(hasAction) {
  const insets = useContentInsets();
  const { isLandscape, isTablet } = useWindowLayout();
  const top = insets.top + SPACING.small;
  const start = insets.start + SPACING.gutter;
  const end = insets.end + SPACING.gutter;
  if (!hasAction) return { top, start, end };
  if (isTablet) return { top, start: TOP_BAR_ACTIONS_CLEARANCE, end: TOP_BAR_ACTIONS_CLEARANCE };
  const bottom = insets.bottom + BOTTOM_BAR_CLEARANCE;
  if (isLandscape) return { bottom, end, width: CORNER_WIDTH };
  return { bottom, start, end: FLOATING_BUTTON_CLEARANCE };
}

function Snackbar({ snackbar, onChange }) {
  const { message, tone = 'accent', action } = snackbar;
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const positionStyle = usePositionStyle(Boolean(action));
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
    <View style={[styles.container, positionStyle, !action && styles.passive]}>
      <SlideIn
        offset={positionStyle.bottom ? SLIDE_DISTANCE : -SLIDE_DISTANCE}
        role="status"
        style={styles.snackbar}
      >
        <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
        <MessageRow
          message={message}
          action={action && { label: action.label, onPress: handleAction }}
          weight={600}
          onPress={() => onChange(null)}
        />
      </SlideIn>
    </View>
  );
}

export function SnackbarProvider({ children }) {
  const styles = useStyles(createStyles);
  const [snackbar, setSnackbar] = useState(null);
  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {/* Always mounted, because it does not detect a keyboard that is already open. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {snackbar && (
          <View style={styles.layer}>
            <TextScaleProvider isDense>
              <Snackbar snackbar={snackbar} onChange={setSnackbar} />
            </TextScaleProvider>
          </View>
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

export function useSnackbar() {
  return useContext(SnackbarContext);
}

const createStyles = (colors) =>
  StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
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
  });
