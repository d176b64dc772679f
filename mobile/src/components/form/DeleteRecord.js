import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { keepOpenActions } from '#common/followUps/history.js';
import { removingWithDependents } from '#common/records/edits.js';
import { ENTITIES } from '#common/records/entities.js';
import { keepBoothNames } from '#common/records/move.js';
import { descriptionOf } from '#common/records/reading.js';
import { countOf } from '#words/format.js';
import { RECORD_SCREENS } from '../records/recordScreens.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';

const WHAT_STAYS = { exhibition: 'Its contacts stay, unlinked.', exhibitor: 'Its people and products stay, unlinked.' };

function describeLoss(entity, [_record, ...edits]) {
  const dependents = edits.filter(({ remove, original }) => remove && !original.isHeld);
  const kept = edits.filter(({ remove }) => !remove).length;
  const counts = Object.entries(ENTITIES)
    .map(([name, { label }]) => [dependents.filter((dependent) => dependent.entity === name).length, label.toLowerCase()])
    .filter(([count]) => count)
    .map(([count, noun]) => countOf(count, noun));
  return [
    counts.length && `This also deletes ${counts.join(', ')}.`,
    WHAT_STAYS[entity],
    kept && `They keep their ${countOf(kept, 'open action')}.`,
    'It cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A Delete button that first says what goes with the record. `onDelete` gets the edits and a message for the toast. */
export function DeleteRecord({ entity, record, onDelete, ...button }) {
  const store = useStore();
  const [edits, setEdits] = useState(null);
  const { label, titleField } = descriptionOf(entity);
  const name = entity !== 'meeting' && record[titleField];

  function confirm() {
    setEdits(null);
    onDelete(edits.concat(keepBoothNames(store.getState().records, edits)), `${label} deleted`);
  }

  function ask() {
    const removals = removingWithDependents(store.getState().records, entity, record);
    setEdits(entity === 'exhibition' ? removals.concat(keepOpenActions(removals)) : removals);
  }

  return (
    <>
      <Button mode="text" isDanger icon="delete-outline" label={`Delete ${label.toLowerCase()}`} onPress={ask} {...button} />
      {edits && (
        <ConfirmDialog
          title={name ? `Delete “${name}”?` : `Delete this ${label.toLowerCase()}?`}
          message={describeLoss(entity, edits)}
          confirmLabel="Delete"
          onConfirm={confirm}
          onDismiss={() => setEdits(null)}
        />
      )}
    </>
  );
}

/** Deletes a form's record, then leaves the form and the record's own screen beneath it. */
export function DeleteFromForm({ form }) {
  const navigation = useNavigation();
  async function remove(edits, message) {
    if (!(await form.commit(edits, message))) return;
    const beneath = navigation.getState().routes.at(-2);
    navigation.pop(beneath?.name === RECORD_SCREENS[form.entity]?.open && beneath.params.id === form.id ? 2 : 1);
  }
  return <DeleteRecord entity={form.entity} record={form.originalOf(form.entity)} onDelete={remove} />;
}
