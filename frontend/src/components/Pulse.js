import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.45;

/** Fades its children out and in, `durationMs` each way. Reanimated honours reduced motion. */
export default function Pulse({ durationMs = 1200, style, ...viewProps }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: durationMs }), -1, true));
  }, [opacity, durationMs]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
