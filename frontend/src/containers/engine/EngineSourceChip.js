import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import { useCloudMeter } from '../../hooks/useCloudMeter.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import EngineDialog from './EngineDialog.js';

function CloudMeterChip({ meter, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const minutes = t('cloud.minutes', { minutes: meter.billedMinutes });
  return (
    <Touchable
      aria-label={`${t('engine.sources.cloud')}, ${minutes}, ${meter.cost}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name="cloud" size={16} color="onAccent" />
        <View>
          <Typography variant="caption" color="onAccent">
            {minutes}
          </Typography>
          <Typography variant="caption" color="onAccent">
            {meter.cost}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
}

/**
 * Names the engine in use, with the cloud engine's minutes and cost, and opens the choice. With
 * `isCloudOnly` it is hidden for the local engine.
 */
export default memo(function EngineSourceChip({ isCloudOnly = false, onCloudStarted }) {
  const { t } = useTranslation();
  const meter = useCloudMeter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);
  return (
    <>
      {meter?.isBilled ? (
        <CloudMeterChip meter={meter} onPress={openDialog} />
      ) : (
        !isCloudOnly && <Chip label={t('engine.sources.local')} onPress={openDialog} />
      )}
      {isDialogOpen && (
        <EngineDialog onCloudStarted={onCloudStarted} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 34,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.tight,
      paddingStart: SPACING.small,
      paddingEnd: SPACING.gap,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  });
