import Animated, { LinearTransition } from 'react-native-reanimated';
import { board } from '#theme/board.js';

const SLIDE = LinearTransition.duration(board.slideMs);

/** Stands `top` points down its parent, and slides when that changes. */
export const SlidingRow = ({ top, style, children }) => (
  <Animated.View layout={SLIDE} style={[style, { position: 'absolute', top }]}>
    {children}
  </Animated.View>
);
