import { ChipStrip } from '#components/Chip.js';
import { Fill, Row } from '#components/Row.js';
import { makeStyles } from '#theme/index.js';

const useStyles = makeStyles(({ space }) => ({
  overTable: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { gap: 0 },
}));

/** A list's `chips`, `actions` and `share` button. On a phone the actions follow the chips in their strip. */
export function Toolbar({ chips, actions, share, isTable }) {
  const styles = useStyles();
  const strip = isTable
    ? chips
    : (chips || actions) && (
        <>
          {chips}
          {actions}
        </>
      );
  return (
    <Row style={[styles.row, isTable && styles.overTable]}>
      <Fill>{strip && <ChipStrip>{strip}</ChipStrip>}</Fill>
      {isTable && actions}
      {share}
    </Row>
  );
}
