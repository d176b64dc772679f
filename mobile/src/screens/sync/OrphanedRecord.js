import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { changing } from '#common/records/edits.js';
import { ENTITIES } from '#common/records/entities.js';
import { Button } from '#components/Button.js';
import { DeleteRecord } from '#components/form/DeleteRecord.js';
import { Section } from '#components/Page.js';
import { ParentPicker } from '#components/records/RecordPicker.js';
import { Row } from '#components/Row.js';
import { StoredRecordCard } from '#components/records/StoredRecordCard.js';
import { Text } from '#components/Text.js';
import { save } from '#store/commands/save.js';

const NOUNS = { exhibition: 'show', contact: 'contact' };

/** A record whose show or contact was deleted on another device: move it, or delete it. */
export function OrphanedRecord({ entity, record, parent }) {
  const dispatch = useDispatch();
  const [isPicking, setPicking] = useState(false);
  const noun = NOUNS[parent.entity];

  function moveTo(target) {
    setPicking(false);
    const message = target ? `Moved to ${target.name}` : 'Kept';
    dispatch(save([changing(entity, record, { [parent.field]: target?.id ?? null })], { message, undoable: true }));
  }

  return (
    <Section>
      <StoredRecordCard isPlain entity={entity} record={record} />
      <Text tone="subtle">{`This ${entity}’s ${noun} has been deleted.`}</Text>
      <Row wraps>
        <Button label={`Move to another ${noun}`} onPress={() => setPicking(true)} />
        {!ENTITIES[entity].fields[parent.field].isRequired && (
          <Button mode="contained-tonal" label={`Keep without a ${noun}`} onPress={() => moveTo(null)} />
        )}
        <DeleteRecord entity={entity} record={record} onDelete={(edits, message) => dispatch(save(edits, { message }))} />
      </Row>
      {isPicking && (
        <ParentPicker
          entity={parent.entity}
          title={`Move to which ${noun}?`}
          onPick={moveTo}
          onDismiss={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
