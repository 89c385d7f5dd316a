import { useMemo, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.4;
const SPRING_OPTIONS = { speed: 40, bounciness: 0, useNativeDriver: true };

const SpringPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a Pressable that shrinks and dims while it is held. */
export default function Touchable({ disabled, onPressIn, onPressOut, style, ...pressableProps }) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  function animateTo(toValue) {
    if (isMotionReduced) pressProgress.setValue(toValue);
    else Animated.spring(pressProgress, { ...SPRING_OPTIONS, toValue }).start();
  }

  function handlePressIn(event) {
    animateTo(1);
    onPressIn?.(event);
  }

  function handlePressOut(event) {
    animateTo(0);
    onPressOut?.(event);
  }

  // A new interpolation would rebuild the native animation graph on every render.
  const feedbackStyle = useMemo(() => {
    const interpolateTo = (pressedValue) =>
      pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
    return {
      opacity: disabled ? DISABLED_OPACITY : interpolateTo(PRESSED_OPACITY),
      transform: [{ scale: isMotionReduced ? 1 : interpolateTo(PRESSED_SCALE) }],
    };
  }, [pressProgress, disabled, isMotionReduced]);

  return (
    <SpringPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, feedbackStyle]}
    />
  );
}
