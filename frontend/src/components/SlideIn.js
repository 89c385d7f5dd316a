import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

/** Fades in on mount while moving from a vertical `offset` to its position. */
export default function SlideIn({ offset, style, ...viewProps }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
