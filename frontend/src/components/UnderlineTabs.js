import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

/** Switches between the panels of one screen. Each of `tabs` is `{ value, label }`. */
export default function UnderlineTabs({ tabs, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <Typography
            weight={600}
            color={tab.value === value ? 'accent' : 'muted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {tab.label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.gap,
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: colors.accent },
  });
