import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { usePullToSync } from './usePullToSync.js';
import { makeStyles } from '../theme/index.js';

const useStyles = makeStyles(({ column, size, space }) => ({
  list: { flex: 1 },
  content: { paddingTop: space.md, paddingBottom: size.floatingButton + space.xxl },
  row: { ...column, paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.md },
}));

const idOf = (item) => item.key ?? item.id;
const FROM_THE_TOP = { disabled: true };

/** A list that draws only what is near the screen. Pulling it down syncs, and it returns to the top when `startsOverOn` changes. */
export function CardList({ items, renderItem, header, footer, empty, startsOverOn, ...rest }) {
  const styles = useStyles();
  const pullToSync = usePullToSync();
  const list = useRef(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [startsOverOn]);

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
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...pullToSync}
        {...rest}
      />
    </View>
  );
}
