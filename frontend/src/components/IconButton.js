import { StyleSheet } from 'react-native';
import { useStyles } from '../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics.js';
import Icon from './Icon.js';
import { memoizeControl } from './memoizeControl.js';
import Touchable from './Touchable.js';

/** `label` is what a screen reader announces. */
export default memoizeControl(function IconButton({
  icon,
  label,
  color = 'text',
  isActive = false,
  isDirectional,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, isActive && styles.active, style]}
    >
      <Icon name={icon} color={isActive ? 'accent' : color} isDirectional={isDirectional} />
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.input,
    },
    active: { backgroundColor: colors.accentTint },
  });
