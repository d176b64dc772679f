import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { countOf } from '#words/format.js';
import { RECORD_SCREENS } from '../records/recordScreens.js';
import { findDependents } from '#store/commands/save.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';

const WHAT_STAYS = { exhibition: 'Its contacts stay, unlinked.', exhibitor: 'Its people and products stay, unlinked.' };

function describeLoss(entity, dependents) {
  const counts = Object.entries(ENTITIES)
    .map(([name, { label }]) => [dependents.filter((dependent) => dependent.entity === name).length, label.toLowerCase()])
    .filter(([count]) => count)
    .map(([count, noun]) => countOf(count, noun));
  return [counts.length && `This also deletes ${counts.join(', ')}.`, WHAT_STAYS[entity], 'It cannot be undone.']
    .filter(Boolean)
    .join(' ');
}

/** A Delete button that first says what goes with the record. `onDelete` gets the edits and a message for the toast. */
export function DeleteRecord({ entity, id, onDelete, ...button }) {
  const dispatch = useDispatch();
  const [dependents, setDependents] = useState(null);
  const { label } = ENTITIES[entity];

  function confirm() {
    setDependents(null);
    onDelete([{ entity, id, remove: true }], `${label} deleted`);
  }

  const ask = async () => setDependents(await dispatch(findDependents(entity, id)));
  return (
    <>
      <Button mode="text" isDanger icon="delete-outline" label={`Delete ${label.toLowerCase()}`} onPress={ask} {...button} />
      {dependents && (
        <ConfirmDialog
          title={`Delete this ${label.toLowerCase()}?`}
          message={describeLoss(entity, dependents)}
          confirmLabel="Delete"
          onConfirm={confirm}
          onDismiss={() => setDependents(null)}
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
    navigation.pop(beneath?.name === RECORD_SCREENS[form.entity].open && beneath.params.id === form.id ? 2 : 1);
  }
  return <DeleteRecord entity={form.entity} id={form.id} onDelete={remove} />;
}
