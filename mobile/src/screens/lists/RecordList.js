import { useCallback, useMemo, useState } from 'react';
import { CardList } from '#components/CardList.js';
import { Box } from '#components/primitives/elements';
import { HandOverButton } from '#components/records/HandOver.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { useTableWidth } from '#components/SearchPane.js';
import { Text } from '#components/Text.js';
import { makeStyles } from '#theme/index.js';
import { table } from '#theme/lists.js';
import { OnceDownloaded, Searching } from './emptyLists.js';
import { columnsWithin, TableHead, TableRow } from './Table.js';
import { Toolbar } from './Toolbar.js';

const useStyles = makeStyles(({ size, space }) => ({
  heading: { paddingTop: space.xs },
  tableHeading: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  besideControl: { paddingLeft: size.touch + space.xs },
  control: { position: 'absolute', left: space.xs, top: 0, bottom: 0, justifyContent: 'center' },
  tableControl: { position: 'absolute', left: 0, top: 0, bottom: 0, justifyContent: 'center' },
  inTable: { height: table.row },
}));

const typeOfItem = (item) => (item.heading ? 'heading' : 'record');

export function ListHeading({ text, isTable }) {
  const styles = useStyles();
  return (
    <Text variant="strong" tone="primary" role="heading" aria-level={2} style={isTable ? styles.tableHeading : styles.heading}>
      {text}
    </Text>
  );
}

/**
 * The `items`, which are records and `{ key, heading }`, as cards or, in a wide `SearchPane`, as a table of `columns`.
 * `chips` and `actions` stand above them, with a button that shares them. `renderControl(record, style)` gives an icon button for the start of each.
 * The list returns to its top when `view` changes. Until its search `isComplete`, it does not say that it is `empty`.
 * One that `isFruitless`, as nothing matches, gives a phone's room to `empty`.
 */
export function RecordList({
  entity,
  items,
  columns,
  describe,
  renderControl,
  chips,
  actions,
  empty,
  view,
  isComplete,
  isFruitless,
}) {
  const styles = useStyles();
  const width = useTableWidth();
  const isTable = width > 0;
  const shown = useMemo(() => columnsWithin(columns, width), [columns, width]);
  // A scroll bar makes the rows narrower than the pane.
  const [rowWidth, setRowWidth] = useState();
  const hasControl = Boolean(renderControl);

  const renderItem = useCallback(
    (item) => {
      if (item.heading) return <ListHeading text={item.heading} isTable={isTable} />;
      const props = { entity, record: item };
      const row = isTable ? (
        <TableRow {...props} columns={shown} hasControl={hasControl} />
      ) : (
        <StoredRecordCard {...props} describe={describe} style={hasControl && styles.besideControl} />
      );
      if (!hasControl) return row;
      return (
        <Box>
          {row}
          <Box style={isTable ? styles.tableControl : styles.control}>{renderControl(item, isTable && styles.inTable)}</Box>
        </Box>
      );
    },
    [describe, entity, hasControl, isTable, renderControl, shown, styles],
  );

  const records = useMemo(() => items.filter(({ heading }) => !heading), [items]);
  const share = isComplete && <HandOverButton entity={entity} records={records} />;
  const toolbar = <Toolbar chips={chips} actions={actions} share={share} isTable={isTable} />;
  return (
    <>
      {isTable && toolbar}
      {isTable && items.length > 0 && (
        <Box style={{ maxWidth: rowWidth }}>
          <TableHead columns={shown} hasControl={hasControl} />
        </Box>
      )}
      <CardList
        items={items}
        renderItem={renderItem}
        getItemType={typeOfItem}
        isTable={isTable}
        header={!isTable && !isFruitless && toolbar}
        footer={!isComplete && <Searching />}
        empty={isComplete ? <OnceDownloaded>{empty}</OnceDownloaded> : null}
        startsOverOn={view}
        onContentSizeChange={isTable ? (content) => content > 0 && setRowWidth(content) : undefined}
      />
    </>
  );
}
