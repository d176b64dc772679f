import { useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { EmptyState } from '#components/EmptyState.js';
import { Fill, Row } from '#components/Row.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { Text } from '#components/Text.js';
import { describeWorkload } from '#words/followUpWords.js';
import { addToCalendar } from '#store/commands/addToCalendar.js';
import { selectDueByToday, selectDueTodayCount, selectOverdueCount } from '#store/indexes/board.js';
import { selectToday } from '#store/session/calendar.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { board } from '#theme/board.js';
import { makeStyles } from '#theme/index.js';
import { Card } from './Card.js';
import { CardStack } from './CardStack.js';
import { layOutList } from './geometry.js';
import { SelectButton, UndoButton } from './Toolbar.js';
import { useCardKeys } from './useCardKeys.js';
import { useCardWork } from './useCardWork.js';
import { useScreenKeys } from './useScreenKeys.js';
import { WorkTools } from './WorkTools.js';

const useStyles = makeStyles(({ column, space }) => ({
  list: { ...column, flex: 1 },
  summary: { gap: 0, padding: board.gap, paddingLeft: space.lg },
}));

/** Everyone who is overdue or due today, whatever their state and the board's filters. */
export function TodayScreen({ navigation }) {
  const styles = useStyles();
  const [store, dispatch] = [useStore(), useDispatch()];
  const [today, due, isDownloaded] = [useSelector(selectToday), useSelector(selectDueByToday), useSelector(selectIsDownloaded)];
  const workload = describeWorkload(useSelector(selectOverdueCount), useSelector(selectDueTodayCount));
  const { height, fontScale } = useWindowDimensions();
  const layout = useMemo(() => layOutList({ height, fontScale }), [fontScale, height]);
  const stack = useRef(null);
  const work = useCardWork(
    useMemo(() => ({ Today: due }), [due]),
    today,
  );
  const { lanes, selection, actions, besideId, takesKeys } = work;
  useScreenKeys(work);
  useCardKeys({
    isOn: takesKeys,
    lanes,
    selected: selection.selected,
    actions,
    besideId,
    reveal: ({ index }) => stack.current.reveal(index),
  });

  useLayoutEffect(() => {
    const onPress = () => dispatch(addToCalendar([...store.getState().records.meeting.values()]));
    navigation.setOptions({ action: { icon: 'calendar-export', label: 'Add all dated actions to calendar', onPress } });
  }, [dispatch, navigation, store]);

  const renderCard = (card) => (
    <Card
      card={card}
      today={today}
      measures={layout.card}
      isSelected={selection.selected?.has(card.id)}
      isOpen={card.id === besideId}
      actions={actions}
    />
  );
  const empty = isDownloaded && (
    <EmptyState icon="check-circle-outline" title="All caught up" hint="Nothing is overdue or due today." />
  );
  return (
    <>
      <View role="region" aria-label="Today" style={styles.list}>
        <Row style={styles.summary}>
          <Fill>
            <Text variant="title">{workload}</Text>
          </Fill>
          <UndoButton />
          {due.length > 0 && <SelectButton selection={selection} />}
        </Row>
        <DownloadNotice />
        <CardStack ref={stack} isNear cards={lanes.Today} layout={layout} renderCard={renderCard} empty={empty} />
      </View>
      <WorkTools work={work} />
    </>
  );
}
