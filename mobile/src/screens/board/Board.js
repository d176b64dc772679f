import { memo, useEffect, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FOLLOW_UP_STATES } from '#common/records/entities.js';
import { useLatest } from '#components/useLatest.js';
import { selectToday } from '#store/session/calendar.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { Column } from './Column.js';
import { DraggedCard } from './DraggedCard.js';
import { layOut } from './geometry.js';
import { StateChips } from './StateChips.js';
import { useCardKeys } from './useCardKeys.js';
import { useDrag } from './useDrag.js';
import { usePager } from './usePager.js';

const useStyles = makeStyles(() => ({
  board: { flex: 1, overflow: 'hidden' },
  pages: { height: '100%', paddingRight: board.gap },
}));

function useLayout() {
  const { height, fontScale, width: windowWidth } = useWindowDimensions();
  const [measured, setMeasured] = useState(null);
  const width = measured ?? windowWidth;
  // A screen that lies under another measures nothing.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && layout.width !== width && setMeasured(layout.width);
  return [useMemo(() => layOut({ width, height, fontScale }), [fontScale, height, width]), onLayout];
}

/** The five columns. `view` names the search and filters that gave `columns`, and is empty when there are none. */
export const Board = memo(function Board({ columns: latest, view, selected, actions, takesKeys }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const [layout, onLayout] = useLayout();
  const { scroller, ...pager } = usePager(layout);
  const { drag, target, grip, takeAim } = useDrag({ columns: latest, layout, pager, selected, actions });
  const columns = drag?.columns ?? latest;
  useCardKeys({ isOn: takesKeys && !drag, columns, view, pager, selected, actions });

  const showMatches = useLatest(() => {
    const hasCards = (state) => columns[state].length > 0;
    const first = FOLLOW_UP_STATES.find(hasCards);
    if (first && !FOLLOW_UP_STATES.slice(pager.page, pager.page + layout.inView).some(hasCards)) pager.show(first);
  });
  useEffect(() => void (view && showMatches()), [showMatches, view]);

  function onScroll(event) {
    pager.onScroll(event);
    takeAim();
  }

  // The card under the finger must stay drawn, or its gesture ends.
  const isNear = (state, index) =>
    (index >= pager.page - 1 && index <= pager.page + layout.inView) || state === drag?.card.column;
  return (
    <View style={styles.board} onLayout={onLayout}>
      {layout.isPaged && (
        <StateChips
          columns={columns}
          today={today}
          layout={layout}
          page={pager.page}
          isDragging={Boolean(drag)}
          target={target}
          onPress={pager.show}
        />
      )}
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        snapToInterval={layout.pitch}
        disableIntervalMomentum
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={styles.pages}
        onScroll={onScroll}
      >
        {FOLLOW_UP_STATES.map((state, index) => (
          <Column
            key={state}
            ref={pager.stacks[state]}
            state={state}
            cards={columns[state]}
            today={today}
            layout={layout}
            isNear={isNear(state, index)}
            isTarget={state === target}
            isNarrowed={Boolean(view)}
            startsOverOn={view}
            selected={selected}
            lifted={drag?.ids}
            actions={actions}
            grip={grip}
          />
        ))}
      </ScrollView>
      {drag && <DraggedCard drag={drag} target={target} travel={grip.travel} today={today} layout={layout} />}
    </View>
  );
});
