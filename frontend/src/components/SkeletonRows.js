import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { RADII, SPACING } from '../theme/metrics.js';
import Pulse from './Pulse.js';

/** The loading state of a list: rows of a disc and two lines or, with `isBlock`, plain blocks. */
export default memo(function SkeletonRows({
  rowCount = 5,
  rowHeight = 48,
  isBlock = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[isBlock ? styles.block : styles.row, { height: rowHeight }]}>
          {!isBlock && (
            <>
              <View style={styles.disc} />
              <View style={styles.lines}>
                <View style={[styles.block, styles.longLine]} />
                <View style={[styles.block, styles.shortLine]} />
              </View>
            </>
          )}
        </View>
      ))}
    </Pulse>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    list: { gap: SPACING.gap, padding: SPACING.gutter },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    block: { borderRadius: RADII.badge, backgroundColor: colors.recess },
    disc: { width: 40, height: 40, borderRadius: RADII.pill, backgroundColor: colors.recess },
    lines: { flex: 1, gap: SPACING.small },
    longLine: { width: '70%', height: 14 },
    shortLine: { width: '40%', height: 10 },
  });
