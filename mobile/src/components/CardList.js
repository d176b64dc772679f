import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Box } from './primitives/elements';
import { usePullToSync } from './sync/usePullToSync.js';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ column, size, space }) => ({
  list: { flex: 1 },
  content: { paddingTop: space.md, paddingBottom: size.floatingButton + space.xxl },
  row: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.md },
  tableContent: { paddingBottom: space.lg },
  tableRow: { paddingHorizontal: space.lg },
}));

const idOf = (item) => item.key ?? item.id;
const FROM_THE_TOP = { disabled: true };
const DRAWN_AHEAD = 250;

/** A browser reports a row's size late, and FlashList throws if by then the list has become too short to have that row. */
function Cell({ onLayout, index, ...rest }) {
  const listener = useRef(null);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => void (listener.current = null);
  }, [onLayout]);
  return <View onLayout={useCallback((event) => listener.current?.(event), [])} {...rest} />;
}

/**
 * A list that draws only what is near the screen. Pulling it down syncs, and it returns to the top when `startsOverOn` changes.
 * The rows of one that `isTable` touch, and take the whole width.
 * `items` must not come from a transition or a deferred value: FlashList keeps the rows of a render that React then abandons.
 */
export function CardList({ items, renderItem, header, footer, empty, startsOverOn, isTable = false, ...rest }) {
  const styles = useStyles();
  const pullToSync = usePullToSync();
  const { space } = useTheme();
  const list = useRef(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [startsOverOn]);

  // Rows off the screen wait for the first scroll. Until then the list reaches just past its edge, so that Tab can scroll it.
  const [scrolled, setScrolled] = useState(null);
  const isScrolled = scrolled !== null && scrolled.startsOverOn === startsOverOn;
  if (scrolled && !isScrolled) setScrolled(null);
  const noteScroll = ({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled({ startsOverOn });

  const rowStyle = isTable ? styles.tableRow : styles.row;
  const renderRow = useCallback(({ item }) => <Box style={rowStyle}>{renderItem(item)}</Box>, [renderItem, rowStyle]);
  return (
    <Box style={styles.list}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={renderRow}
        CellRendererComponent={Cell}
        ListHeaderComponent={header ? <Box style={styles.row}>{header}</Box> : null}
        ListFooterComponent={footer ? <Box style={styles.row}>{footer}</Box> : null}
        ListEmptyComponent={empty}
        contentContainerStyle={isTable ? styles.tableContent : styles.content}
        maintainVisibleContentPosition={FROM_THE_TOP}
        drawDistance={isScrolled ? DRAWN_AHEAD : space.md}
        onScroll={isScrolled ? undefined : noteScroll}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...pullToSync}
        {...rest}
      />
    </Box>
  );
}
