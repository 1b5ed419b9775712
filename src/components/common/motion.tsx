import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface MotionProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades and scales its children in when it mounts; a new key repeats that. Reduced motion skips it. */
export function PopIn({ children, style }: MotionProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, { duration: 220 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/** Pulses its children while something is in progress. Reduced motion keeps them still. */
export function Pulse({ children, style }: MotionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
