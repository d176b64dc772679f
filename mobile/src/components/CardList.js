import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { usePullToSync } from './sync/usePullToSync.js';
import { makeStyles, useTheme } from '#theme/index.js';

const useStyles = makeStyles(({ column, size, space }) => ({
  list: { flex: 1 },
  content: { paddingTop: space.md, paddingBottom: size.floatingButton + space.xxl },
  row: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.md },
}));

const idOf = (item) => item.key ?? item.id;
const FROM_THE_TOP = { disabled: true };
const DRAWN_AHEAD = 250;

/**
 * A list that draws only what is near the screen. Pulling it down syncs, and it returns to the top when `startsOverOn` changes.
 * `items` must not come from a transition or a deferred value: FlashList keeps the rows of a render that React then abandons.
 */
export function CardList({ items, renderItem, header, footer, empty, startsOverOn, ...rest }) {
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

  const renderRow = useCallback(({ item }) => <View style={styles.row}>{renderItem(item)}</View>, [renderItem, styles]);
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
        ListFooterComponent={footer ? <View style={styles.row}>{footer}</View> : null}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={FROM_THE_TOP}
        drawDistance={isScrolled ? DRAWN_AHEAD : space.md}
        onScroll={isScrolled ? undefined : noteScroll}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...pullToSync}
        {...rest}
      />
    </View>
  );
}
