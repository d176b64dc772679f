// A position that follows a finger without a render. The web twin spares a browser Reanimated's 760 kB.
import { useMemo } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const HOME = { x: 0, y: 0 };

/** Gives `travel`, whose `set({ x, y })` also works in a worklet, and `slideHome(ms)`. Both keep their identity. */
export function useTravel() {
  const travel = useSharedValue(HOME);
  return useMemo(() => ({ travel, slideHome: (duration) => travel.set(withTiming(HOME, { duration })) }), [travel]);
}

/** A view that is as far from its place as `travel` says, and turned by `tilt`. */
export function Travelling({ travel, tilt, style, ...rest }) {
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: travel.get().x }, { translateY: travel.get().y }, { rotate: tilt }],
  }));
  return <Animated.View style={[style, following]} {...rest} />;
}
