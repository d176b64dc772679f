import { ChipStrip } from '#components/Chip.js';
import { Box } from '#components/primitives/elements';
import { Fill, Row } from '#components/Row.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ size, space }) => ({
  overTable: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { gap: 0 },
  // The buttons' own margins keep the rows apart.
  actions: { gap: 0, marginHorizontal: -space.md, marginBottom: -space.sm },
  end: { alignItems: 'flex-end', minWidth: size.touch },
}));

/** A list's `chips`, `actions` and `share` button. On a phone the actions go under the chips. */
export function Toolbar({ chips, actions, share, isTable }) {
  const styles = useStyles();
  const hasSecondRow = !isTable && Boolean(actions);
  return (
    <Box style={isTable && styles.overTable}>
      {(isTable || chips) && (
        <Row style={styles.row}>
          <Fill>{chips && <ChipStrip>{chips}</ChipStrip>}</Fill>
          {!hasSecondRow && actions}
          {!hasSecondRow && share}
        </Row>
      )}
      {hasSecondRow && (
        <Row wraps style={styles.actions}>
          {actions}
          <Fill style={styles.end}>{share}</Fill>
        </Row>
      )}
    </Box>
  );
}
