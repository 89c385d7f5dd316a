import {
  getRemainingDelayMs,
  getRemainingMs,
  isLowOnTime,
} from '@rookscout/core/clock/chessClock.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ColorDisc from '../../components/ColorDisc.js';
import { memoizeControl } from '../../components/memoizeControl.js';
import { useAnnouncement } from '../../components/ScreenReaderContext.js';
import Typography from '../../components/Typography.js';
import { DEFAULT_LOCALE } from '../../i18n/locales.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../../theme/TextScaleContext.js';
import { getFontStyle } from '../../theme/typography.js';
import { formatClockTime } from '../../utils/formatClockTime.js';
import { getActivationProps } from '../../utils/getActivationProps.js';

const TENTHS_THRESHOLD_MS = 10_000;
// One font in every language, since CHARACTER_WIDTH_EM describes its digits.
const FIGURE_FONT = { ...getFontStyle(DEFAULT_LOCALE, 600), fontWeight: 'normal' };
const CHARACTER_WIDTH_EM = 0.6;
const MIN_CHARACTER_COUNT = 4;
const MAX_FIGURE_HEIGHT_RATIO = 0.42;
const FIGURE_LINE_HEIGHT = 1.3;

// Rounding up means that zero is shown only once the flag has fallen.
function formatRemainingTime(remainingMs) {
  if (remainingMs < TENTHS_THRESHOLD_MS) return (Math.ceil(remainingMs / 100) / 10).toFixed(1);
  return formatClockTime(Math.ceil(remainingMs / 1000));
}

function getFaceColors({ isTurn, isLow, status }) {
  if (!isTurn || status === 'ready') return { background: 'fill', foreground: 'secondary' };
  if (status === 'flagged') return { background: 'danger', foreground: 'onDanger' };
  if (status === 'paused') return { background: 'accentTint', foreground: 'accent' };
  return { background: isLow ? 'mistake' : 'accent', foreground: 'onAccent' };
}

/** One player's half of the clock. */
export default memoizeControl(function ClockFace({
  clock,
  color,
  status,
  nowMs,
  isUpsideDown,
  onPress,
}) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [size, setSize] = useState(null);
  const isTurn = clock.turn === color;
  const timeText = formatRemainingTime(getRemainingMs(clock, color, nowMs));
  const { background, foreground } = getFaceColors({
    isTurn,
    status,
    isLow: isLowOnTime(clock, color, nowMs),
  });

  function getStatusText() {
    if (status === 'ready') return isTurn ? null : t('clock.tapToStart');
    if (!isTurn) return null;
    if (status === 'flagged') return t('clock.flagged');
    if (status === 'paused') return t('clock.paused');
    const seconds = Math.ceil(getRemainingDelayMs(clock, nowMs) / 1000);
    return seconds > 0 ? t('clock.delayLeft', { seconds }) : null;
  }

  function getFigureStyle() {
    const characterCount = Math.max(MIN_CHARACTER_COUNT, timeText.length);
    const fontSize = Math.min(
      size.width / (characterCount * CHARACTER_WIDTH_EM),
      size.height * MAX_FIGURE_HEIGHT_RATIO,
    );
    return { ...FIGURE_FONT, fontSize, lineHeight: fontSize * FIGURE_LINE_HEIGHT };
  }

  // It switches on touch-down, and unlike a Pressable also while the other half is still touched.
  const pressGesture = useMemo(() => Gesture.Tap().runOnJS(true).onBegin(onPress), [onPress]);
  const labelProps = {
    variant: 'row',
    color: foreground,
    maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
  };
  const statusText = getStatusText();
  useAnnouncement(isTurn && status === 'flagged' && `${t(`colors.${color}`)}: ${statusText}`);
  return (
    <GestureDetector gesture={pressGesture}>
      <View
        accessible
        role="button"
        aria-label={[t(`colors.${color}`), timeText, statusText].filter(Boolean).join(', ')}
        {...getActivationProps(onPress)}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={[
          styles.face,
          { backgroundColor: colors[background] },
          isUpsideDown && styles.upsideDown,
        ]}
      >
        <View style={styles.line}>
          <ColorDisc color={color} />
          <Typography {...labelProps}>
            {t(`colors.${color}`)} · {t('clock.moveCount', { moveCount: clock.moveCounts[color] })}
          </Typography>
        </View>
        {size && (
          <Typography color={foreground} isLtr allowFontScaling={false} style={getFigureStyle()}>
            {timeText}
          </Typography>
        )}
        <View style={styles.line}>
          <Typography {...labelProps} align="center">
            {statusText}
          </Typography>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: SPACING.gutter,
    borderRadius: RADII.sheet,
  },
  upsideDown: { transform: [{ rotate: '180deg' }] },
  line: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
