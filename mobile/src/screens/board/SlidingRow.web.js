import { StyleSheet } from 'react-native';
import { Box } from '#components/primitives/elements';
import { board } from '#theme/board.js';

const prefersStillness = window.matchMedia('(prefers-reduced-motion: reduce)').matches;

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    transitionProperty: 'transform',
    transitionDuration: `${prefersStillness ? 0 : board.slideMs}ms`,
  },
});

export const SlidingRow = ({ top, style, children }) => (
  <Box style={[style, styles.row, { transform: `translateY(${top}px)` }]}>{children}</Box>
);
