import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE } from '../theme/TextScaleContext.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

const Tab = memoizeControl(function Tab({ label, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <Typography
        weight={600}
        color={isSelected ? 'accent' : 'muted'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
});

/** Switches between the panels of one screen. Each of `tabs` is `{ value, label }`. */
export default function UnderlineTabs({ tabs, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Tab
          key={tab.value}
          label={tab.label}
          isSelected={tab.value === value}
          onPress={() => onChange(tab.value)}
        />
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
      paddingHorizontal: SPACING.small,
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: colors.accent },
  });
