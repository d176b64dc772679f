import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { combiningAll } from '#common/review/replacedEdits.js';
import { Button } from '#components/Button.js';
import { CardList } from '#components/CardList.js';
import { EmptyState } from '#components/EmptyState.js';
import { Notice } from '#components/Notice.js';
import { DownloadNotice } from '#components/sync/DownloadNotice.js';
import { TapShield } from '#components/TapShield.js';
import { save } from '#store/commands/save.js';
import { selectReview } from '#store/indexes/review.js';
import { selectIsDownloaded } from '#store/session/sync.js';
import { countOf } from '#words/format.js';
import { DisputedDelete } from './DisputedDelete.js';
import { OverruledDelete } from './OverruledDelete.js';
import { ReplacedEdit } from './ReplacedEdit.js';

const NOTHING = (
  <EmptyState
    icon="check-all"
    title="Nothing to review"
    hint="When two devices change the same record, the later edit stands and the other one waits here."
  />
);

const itemsOf = ({ disputed, overruled, replaced }) => [
  ...disputed.map((dispute) => ({ key: dispute.id, Card: DisputedDelete, props: { dispute } })),
  ...overruled.map((props) => ({ key: props.version.id, Card: OverruledDelete, props })),
  ...replaced.map((props) => ({ key: props.version.id, Card: ReplacedEdit, props })),
];

export function ReviewScreen({ navigation }) {
  const dispatch = useDispatch();
  const records = useSelector((state) => state.records);
  const review = useSelector(selectReview);
  const isDownloaded = useSelector(selectIsDownloaded);
  const items = useMemo(() => itemsOf(review), [review]);
  const all = useMemo(() => combiningAll(review.replaced), [review]);
  const settle = (edits, message) => dispatch(save(edits, { message, undoable: true }));

  // The list recycles its rows, and the key keeps one item's choices from showing on another.
  const renderItem = ({ key, Card, props }) => (
    <Card key={key} {...props} records={records} onSettle={settle} onOpen={navigation.push} />
  );

  const canCombine = all.count > 1;
  const header = (!isDownloaded || canCombine) && (
    <>
      <DownloadNotice />
      {canCombine && (
        <Notice icon="call-merge" message={`${countOf(all.count, 'replaced edit')} can be combined with nothing lost.`}>
          <Button mode="text" label="Combine all" onPress={() => settle(all.edits, `Combined ${countOf(all.count, 'edit')}`)} />
        </Notice>
      )}
    </>
  );

  return (
    <>
      <CardList items={items} renderItem={renderItem} header={header} empty={isDownloaded ? NOTHING : null} />
      {/* The next card slides under the finger that settled the last. */}
      <TapShield key={items.length} />
    </>
  );
}
