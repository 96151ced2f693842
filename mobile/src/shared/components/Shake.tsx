import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

/** Shakes its children as it appears, and at each new `cause`. */
export function Shake({ cause, children }: { cause: object; children: ReactNode }) {
  const shift = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  useEffect(() => {
    shift.set(withSequence(...[-10, 10, -7, 7, 0].map((to) => withTiming(to, { duration: 55 }))));
  }, [cause, shift]);

  return <Animated.View style={shaking}>{children}</Animated.View>;
}
