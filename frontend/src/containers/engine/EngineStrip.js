import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Chip from '../../components/Chip.js';
import IconButton from '../../components/IconButton.js';
import Toggle from '../../components/Toggle.js';
import Typography from '../../components/Typography.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import EngineSourceChip from './EngineSourceChip.js';

/** The engine's switch and buttons. `readout` is shown while it is on. */
export default memo(function EngineStrip({
  isOn,
  isThreatShown,
  readout,
  onChangeIsOn,
  onChangeIsThreatShown,
  onOpenReview,
}) {
  const { t } = useTranslation();
  const startEngine = useLatestCallback(() => onChangeIsOn(true));
  return (
    <View style={styles.strip}>
      <Toggle label={t('engine.title')} value={isOn} onValueChange={onChangeIsOn} />
      <View style={styles.readout}>
        {isOn ? (
          readout
        ) : (
          <Typography
            variant="row"
            color="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {t('engine.title')}
          </Typography>
        )}
      </View>
      {isOn && (
        <IconButton
          icon={isThreatShown ? 'bullseye' : 'target'}
          color={isThreatShown ? 'danger' : 'secondary'}
          label={t('engine.showThreat')}
          role="checkbox"
          aria-checked={isThreatShown}
          onPress={() => onChangeIsThreatShown(!isThreatShown)}
        />
      )}
      {!isOn && onOpenReview && (
        <Chip icon="chart-areaspline" label={t('review.shortTitle')} onPress={onOpenReview} />
      )}
      <EngineSourceChip onCloudStarted={startEngine} />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingStart: SPACING.gap,
    paddingEnd: SPACING.small,
  },
  readout: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginStart: SPACING.tight,
  },
  title: { flex: 1 },
});
