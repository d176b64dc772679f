import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useKnown } from '#store/indexes/known.js';
import { Button } from '../Button.js';
import { MergeDialog } from './MergeDialog.js';
import { RecordPicker } from './RecordPicker.js';

/** Every other contact, or the other exhibitors of the show. The likely duplicates come first, then the newest. */
function OtherPicker({ entity, record, ...picker }) {
  const known = useKnown(entity);
  const candidates = useMemo(() => {
    const others = [...known.records.values()].filter(
      (other) => other.id !== record.id && (entity === 'contact' || other.exhibitionId === record.exhibitionId),
    );
    return [...new Set([...known.findAll(record).map((likely) => likely.record), ...others.reverse()])];
  }, [entity, known, record]);
  // The list is drawn once its order is settled, so that no row moves under a finger.
  const [hasSettled, setSettled] = useState(known.isComplete);
  if (known.isComplete && !hasSettled) setSettled(true);
  return hasSettled && <RecordPicker entity={entity} title="Merge with" candidates={candidates} {...picker} />;
}

/** On a contact's or an exhibitor's screen, which afterwards shows the survivor. */
export function MergeButton({ entity, record }) {
  const navigation = useNavigation();
  const [isPicking, setPicking] = useState(false);
  const [pair, setPair] = useState(null);

  function pick(other) {
    setPicking(false);
    setPair([record, other]);
  }

  return (
    <>
      <Button mode="text" icon="call-merge" label={`Merge with another ${entity}`} onPress={() => setPicking(true)} />
      {isPicking && <OtherPicker entity={entity} record={record} onPick={pick} onDismiss={() => setPicking(false)} />}
      {pair && (
        <MergeDialog
          entity={entity}
          pair={pair}
          onMerged={(id) => navigation.setParams({ id })}
          onDismiss={() => setPair(null)}
        />
      )}
    </>
  );
}
