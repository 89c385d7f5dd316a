import { BILLING_UNIT_MS } from '@rookscout/core/engine/cloudBilling.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useAppearance } from '../../theme/AppearanceContext.js';
import DirectionView from '../DirectionView.js';
import Typography from '../Typography.js';

const RING_SIZE = 116;
const RING_WIDTH = 9;
const MAX_FONT_SCALE = 1.3;

/** The billed minutes, inside a ring that fills as the current minute is used up. */
export default function MinuteRing({ elapsedMs = 0, billedMinutes = 0, isRunning = false }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const usedFraction = billedMinutes && elapsedMs / BILLING_UNIT_MS - (billedMinutes - 1);
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <DirectionView
      accessible
      role="timer"
      aria-label={t('cloud.minutes', { minutes: billedMinutes })}
    >
      <CircularProgress
        size={RING_SIZE}
        width={RING_WIDTH}
        rotation={0}
        lineCap="round"
        fill={100 * usedFraction}
        tintColor={isRunning ? colors.accent : colors.muted}
        backgroundColor={colors.recess}
      >
        {() => (
          <View>
            <Typography {...textProps} variant="title">
              {billedMinutes}
            </Typography>
            <Typography {...textProps} variant="detail" color="muted">
              {t('cloud.minuteUnit', { count: billedMinutes })}
            </Typography>
          </View>
        )}
      </CircularProgress>
    </DirectionView>
  );
}
