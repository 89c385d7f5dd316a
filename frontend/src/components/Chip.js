import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics.js';
import Icon from './Icon.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';
import Typography from './Typography.js';

/** A 32-high pill in a full-size touch target. It toggles, or with `hasMenu` opens a choice. */
export default memoizeControl(function Chip({
  label,
  icon,
  isSelected,
  hasMenu = false,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'secondary';
  const isToggle = isSelected !== undefined && !hasMenu;
  const toggleProps = isToggle ? { role: 'checkbox', 'aria-checked': isSelected } : {};
  return (
    <Touchable {...toggleProps} {...touchableProps} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography variant="detail" weight={600} color={color} numberOfLines={1}>
          {label}
        </Typography>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.tight,
      paddingHorizontal: SPACING.gap,
      borderRadius: RADII.pill,
      backgroundColor: colors.fill,
    },
    selected: { backgroundColor: colors.accent },
  });
