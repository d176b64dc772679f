import { createContext, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '#theme/index.js';
import { table } from '#theme/lists.js';
import { Row } from './Row.js';
import { SearchBar } from './SearchBar.js';

const useStyles = makeStyles(({ column, space }) => ({
  pane: { flex: 1 },
  top: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
  wideTop: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
  controls: { gap: space.sm },
  wideControls: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  search: { flex: 1, minWidth: 0 },
  wideSearch: { flexBasis: table.search, flexShrink: 1 },
}));

const TableWidth = createContext(0);

/** The width of the `SearchPane` around, if its list is a table, or else 0. */
export const useTableWidth = () => useContext(TableWidth);

/** It starts from the window's, which on a phone is right. A screen that is hidden has none. */
function useMeasuredWidth() {
  const [width, setWidth] = useState(useWindowDimensions().width);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

/**
 * A search box over the list that `renderList(query)` gives. A keystroke redraws those two, and not what is `above`, `beside`
 * and `below` the box. A pane that `holdsTable` uses all of its width once that is enough, and puts `below` in the box's row.
 */
export function SearchPane({ label, above, beside, below, holdsTable = false, renderList, children }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [width, onLayout] = useMeasuredWidth();
  const isWide = holdsTable && width >= table.from;
  return (
    <TableWidth value={isWide ? width : 0}>
      <View style={styles.pane} onLayout={onLayout}>
        <View style={isWide ? styles.wideTop : styles.top}>
          {above}
          <View style={isWide ? styles.wideControls : styles.controls}>
            <Row style={isWide && styles.wideSearch}>
              <SearchBar label={label} value={query} onChange={setQuery} style={styles.search} />
              {beside}
            </Row>
            {below}
          </View>
        </View>
        {renderList(query)}
        {children}
      </View>
    </TableWidth>
  );
}
