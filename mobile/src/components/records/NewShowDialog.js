import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { upgradeNote } from '#common/plans.js';
import { adding } from '#common/records/edits.js';
import { validate } from '#common/records/validation.js';
import { newId } from '#services/ids.js';
import { save } from '#store/commands/save.js';
import { selectUsage } from '#store/records/selectors.js';
import { selectToday } from '#store/session/calendar.js';
import { Button } from '../Button.js';
import { ConfirmDialog, Dialog } from '../Dialog.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { Notice } from '../Notice.js';

/** Adds a show with only what it must have. `onAdded` gets its fields and `id`. */
export function NewShowDialog({ onAdded, onDismiss }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isFull = useSelector((state) => selectUsage(state, 'exhibition').isFull);
  const [id] = useState(newId);
  const [typed, setTyped] = useState({ name: '', startDate: today, endDate: today });
  const [isLeaving, setLeaving] = useState(false);
  const { payload, errors = {} } = validate('exhibition', { ...typed, name: typed.name.trim() });
  const set = (fields) => setTyped({ ...typed, ...fields });

  async function add() {
    if (await dispatch(save([adding('exhibition', id, payload)]))) onAdded({ ...payload, id });
  }

  return (
    <Dialog
      title="Add a show"
      onDismiss={typed.name.trim() ? () => setLeaving(true) : onDismiss}
      actions={<Button label="Add show" disabled={!payload || isFull} onPress={add} />}
    >
      {isFull && <Notice tone="warning" message={upgradeNote('exhibition')} />}
      <TextField
        isRequired
        autoFocus
        label="Name"
        autoCapitalize="words"
        value={typed.name}
        error={typed.name ? errors.name : undefined}
        onChangeText={(name) => set({ name })}
      />
      <DateField
        isRequired
        label="Start date"
        value={typed.startDate}
        error={errors.startDate}
        onChange={(startDate) => set({ startDate, ...(typed.endDate === typed.startDate && { endDate: startDate }) })}
      />
      <DateField
        isRequired
        label="End date"
        value={typed.endDate}
        error={errors.endDate}
        onChange={(endDate) => set({ endDate })}
      />
      {isLeaving && (
        <ConfirmDialog
          title="Discard this show?"
          message="It has not been added."
          confirmLabel="Discard"
          dismissLabel="Keep editing"
          onConfirm={onDismiss}
          onDismiss={() => setLeaving(false)}
        />
      )}
    </Dialog>
  );
}
