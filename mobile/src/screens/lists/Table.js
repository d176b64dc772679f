// The parts of a list that is wide enough to be a table.
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { sameContent } from '#common/records/validation.js';
import { Badge } from '#components/Badge.js';
import { Box } from '#components/primitives/elements';
import { labelOfRow } from '#components/records/RecordCard.js';
import { useOpenRecord } from '#components/records/StoredRecordCard.js';
import { Row } from '#components/Row.js';
import { isEveryday, MarkIcon, useSyncMark } from '#components/sync/SyncMark.js';
import { Text } from '#components/Text.js';
import { Touchable } from '#components/Touchable.js';
import { makeStyles } from '#theme/index.js';
import { table } from '#theme/lists.js';

const useStyles = makeStyles(({ colors, size, space }) => {
  const cells = { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.sm };
  return {
    head: { ...cells, minHeight: table.head, marginHorizontal: space.lg, backgroundColor: colors.surface },
    row: { ...cells, minHeight: table.row, borderBottomWidth: size.line, borderBottomColor: colors.border },
    open: { backgroundColor: colors.primaryContainer },
    besideControl: { paddingLeft: size.touch },
    shrinks: { flexShrink: 1 },
    figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
    narrow: { width: table.narrowColumn },
    fixed: { width: table.column },
    small: { flex: 2, minWidth: 0 },
    large: { flex: 3, minWidth: 0 },
  };
});

/**
 * A column is `{ label, size, read(state, record), variant?, isFigure?, from? }`. `size` names a style above, and `read` gives
 * text or the props of a `Badge`. The first gives the title, or that and a line to go under it. One with `from` needs that much width.
 */
export const columnsWithin = (columns, width) => columns.filter(({ from = 0 }) => from <= width);

export function TableHead({ columns, hasControl }) {
  const styles = useStyles();
  return (
    <Box aria-hidden style={[styles.head, hasControl && styles.besideControl]}>
      {columns.map(({ label, size, isFigure }) => (
        <Text key={label} variant="badge" tone="subtle" numberOfLines={1} style={[styles[size], isFigure && styles.figure]}>
          {label}
        </Text>
      ))}
    </Box>
  );
}

function Cell({ column: { size, variant, isFigure }, value }) {
  const styles = useStyles();
  if (value?.label) {
    return (
      <Box style={styles[size]}>
        <Badge {...value} />
      </Box>
    );
  }
  return (
    <Text variant={variant} numberOfLines={isFigure ? undefined : 1} style={[styles[size], isFigure && styles.figure]}>
      {value}
    </Text>
  );
}

export const TableRow = memo(function TableRow({ entity, record, columns, hasControl }) {
  const styles = useStyles();
  const mark = useSyncMark(entity, record.id);
  const { isOpen, onPress } = useOpenRecord(entity, record.id);
  const [first, ...values] = useSelector((state) => columns.map(({ read }) => read(state, record)), sameContent);
  const warning = !isEveryday(mark) && mark;
  const [title, under] = [first].flat();
  return (
    <Touchable
      aria-label={labelOfRow([title, warning, under, ...values], mark)}
      aria-current={isOpen || undefined}
      style={[styles.row, hasControl && styles.besideControl, isOpen && styles.open]}
      onPress={onPress}
    >
      <Box style={styles[columns[0].size]}>
        <Row>
          <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
            {title}
          </Text>
          {mark && <MarkIcon mark={mark} />}
          {warning && (
            <Text variant="caption" tone={mark.tone} numberOfLines={1} style={styles.shrinks}>
              {mark.label}
            </Text>
          )}
        </Row>
        {under ? (
          <Text variant="caption" tone="subtle" numberOfLines={1}>
            {under}
          </Text>
        ) : null}
      </Box>
      {values.map((value, index) => (
        <Cell key={index} column={columns[index + 1]} value={value} />
      ))}
    </Touchable>
  );
});
