import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { RADII } from '../theme/metrics.js';
import IconButton from './IconButton.js';
import { useAnnouncement } from './ScreenReaderContext.js';
import Typography from './Typography.js';

/** Changes a number in steps. `label` names it for screen readers. */
export default function Stepper({ label, value, valueText = value, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  useAnnouncement(String(valueText), { skipsInitial: true });
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="accent"
        label={t('common.decrease', { name: label })}
        disabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <Typography variant="row" align="center" style={styles.value}>
        {valueText}
      </Typography>
      <IconButton
        icon="plus"
        color="accent"
        label={t('common.increase', { name: label })}
        disabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    value: { flexGrow: 1, minWidth: 56 },
  });
