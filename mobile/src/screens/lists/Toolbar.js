import { ChipStrip } from '#components/Chip.js';
import { Box } from '#components/primitives/elements';
import { Fill, Row } from '#components/Row.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ space }) => ({
  overTable: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { gap: 0 },
  // The buttons' own margins keep the rows apart.
  actions: { gap: 0, justifyContent: 'space-between', marginHorizontal: -space.sm, marginBottom: -space.sm },
}));

/** A list's `chips`, `actions` and `share` button. On a phone the actions go under the chips. */
export function Toolbar({ chips, actions, share, isTable }) {
  const styles = useStyles();
  if (!isTable && !chips) {
    return (
      <Row wraps style={styles.actions}>
        {actions}
        {share}
      </Row>
    );
  }
  return (
    <Box style={isTable && styles.overTable}>
      <Row style={styles.row}>
        <Fill>{chips && <ChipStrip>{chips}</ChipStrip>}</Fill>
        {isTable && actions}
        {share}
      </Row>
      {!isTable && actions && (
        <Row wraps style={styles.actions}>
          {actions}
        </Row>
      )}
    </Box>
  );
}
