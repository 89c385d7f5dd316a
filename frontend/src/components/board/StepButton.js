import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import Icon from '../Icon.js';
import { memoizeControl } from '../memoizeControl.js';
import Touchable from '../Touchable.js';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 90;

/** A button that repeats `onPress` while it is held. */
export default memoizeControl(function StepButton({
  icon,
  label,
  isEnabled,
  isCompact = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled while held may get no press-out event.
  if (isHeld && !isEnabled) setIsHeld(false);

  // A layout effect, so that the timer cannot fire after the render that disables the button.
  useLayoutEffect(() => {
    if (!isHeld) return undefined;
    onPress();
    const timer = setInterval(onPress, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, onPress]);

  return (
    <Touchable
      aria-label={label}
      disabled={!isEnabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isCompact ? styles.compact : styles.filled]}
    >
      <Icon name={icon} size={isCompact ? undefined : 30} />
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    button: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    compact: { width: MIN_TOUCH_SIZE },
    filled: { flex: 1, borderRadius: RADII.input, backgroundColor: colors.fill },
  });
