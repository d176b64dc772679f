import { makeStyles } from '#theme/index.js';
import { Box } from './primitives/elements';

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wraps: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0, gap: space.xxs },
}));

export function Row({ wraps = false, style, ...rest }) {
  const styles = useStyles();
  return <Box style={[styles.row, wraps && styles.wraps, style]} {...rest} />;
}

/** Takes the room that is left in a row. */
export function Fill({ style, ...rest }) {
  return <Box style={[useStyles().fill, style]} {...rest} />;
}
