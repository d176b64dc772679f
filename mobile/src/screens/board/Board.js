import { memo, useEffect, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { locate } from '#common/followUps/places.js';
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

/** The five columns. `counted`, `view`, `isNarrowed` and `isPartial` are from `useShownColumns`, and the rest from `useCardWork`. */
export const Board = memo(function Board({
  columns: latest,
  counted,
  view,
  isNarrowed,
  isPartial,
  selected,
  actions,
  besideId,
  takesKeys,
}) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const [layout, onLayout] = useLayout();
  const { scroller, ...pager } = usePager(layout);
  const { drag, target, grip } = useDrag({ columns: latest, layout, pager, selected, actions });
  const columns = drag?.columns ?? latest;
  const reveal = useLatest(({ lane, index }) => {
    pager.show(lane);
    pager.stacks[lane].current?.reveal(index);
  });
  useCardKeys({ isOn: takesKeys && !drag, lanes: columns, view, reveal, selected, actions, besideId });
  useEffect(() => actions.release(), [actions, pager.page]);

  // The board narrows when a contact opens beside it.
  const showBeside = useLatest(() => besideId && pager.show(locate(columns, besideId)?.lane));
  useEffect(() => void showBeside(), [layout, showBeside]);

  const showMatches = useLatest(() => {
    const hasCards = (state) => columns[state].length > 0;
    const first = FOLLOW_UP_STATES.find(hasCards);
    if (first && !FOLLOW_UP_STATES.slice(pager.page, pager.page + layout.inView).some(hasCards)) pager.show(first);
  });
  useEffect(() => void (isNarrowed && showMatches()), [isNarrowed, isPartial, showMatches, view]);

  // The card under the finger must stay drawn, or its gesture ends.
  const isNear = (state, index) => (index >= pager.page - 1 && index <= pager.page + layout.inView) || state === drag?.state;
  return (
    <View style={styles.board} onLayout={onLayout}>
      {layout.isPaged && (
        <StateChips
          columns={counted}
          isPartial={isPartial}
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
        onScroll={pager.onScroll}
      >
        {FOLLOW_UP_STATES.map((state, index) => (
          <Column
            key={state}
            ref={pager.stacks[state]}
            state={state}
            cards={columns[state]}
            counted={counted[state]}
            besideId={besideId}
            today={today}
            layout={layout}
            isNear={isNear(state, index)}
            isTarget={state === target}
            isNarrowed={isNarrowed}
            isPartial={isPartial}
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
