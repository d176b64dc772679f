import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, RefreshControl, ScrollView, View } from 'react-native';
import { SlidingRow } from './SlidingRow';
import { usePullToSync } from '#components/sync/usePullToSync.js';
import { makeStyles } from '#theme/index.js';

const ROWS_AHEAD = 3;

const useStyles = makeStyles(({ size, space }) => ({
  // The last card can be scrolled clear of the selection bar.
  content: { paddingBottom: size.floatingButton + space.xl },
}));

/**
 * A column's scrolling cards, of which only those near the screen are drawn. It returns to the top when `startsOverOn` changes.
 * `ref` gives `down()`, how far it is scrolled, and `reveal(index)`.
 */
export function CardStack({ ref, cards, layout: { rowHeight, rows, inset }, isNear, startsOverOn, renderCard, empty }) {
  const styles = useStyles();
  const pullToSync = usePullToSync();
  const scroller = useRef(null);
  const view = useRef({ down: 0, height: rows * rowHeight });
  const [scrolled, setScrolled] = useState({ row: 0, startsOverOn });
  const topRow = scrolled.startsOverOn === startsOverOn ? scrolled.row : 0;

  function noteScroll(down) {
    view.current.down = down;
    const row = Math.max(0, Math.ceil(down / rowHeight));
    if (row !== scrolled.row || startsOverOn !== scrolled.startsOverOn) setScrolled({ row, startsOverOn });
  }

  useLayoutEffect(() => {
    if (view.current.down) scroller.current.scrollTo({ y: 0, animated: false });
  }, [startsOverOn]);

  useImperativeHandle(ref, () => ({
    down: () => view.current.down,
    reveal(index) {
      const { down, height } = view.current;
      const y = Math.min(index * rowHeight, Math.max(down, (index + 1) * rowHeight - height));
      if (y === down) return;
      scroller.current.scrollTo({ y, animated: false });
      noteScroll(y);
    },
  }));

  // The margin is drawn once scrolling begins, so that it does not slow the board's opening.
  const margin = topRow && ROWS_AHEAD;
  const first = Math.max(0, Math.min(topRow, cards.length - rows) - margin);
  const drawn = isNear ? cards.slice(first, topRow + rows + margin) : [];
  const sides = { left: inset, right: inset };
  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      // In a browser, `keyboardDismissMode` would also leave the search box when a search scrolls the list.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...pullToSync} />}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height || view.current.height)}
    >
      {cards.length === 0 && empty}
      {/* A column that draws nothing has nothing to scroll, unless it has a place to keep. */}
      <View style={{ height: isNear || topRow ? cards.length * rowHeight : 0 }}>
        {drawn.map((card, index) => (
          <SlidingRow key={card.id} top={(first + index) * rowHeight} style={sides}>
            {renderCard(card)}
          </SlidingRow>
        ))}
      </View>
    </ScrollView>
  );
}
