// What a form says above its fields.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useRecord } from '#store/records/selectors.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { Notice } from '../Notice.js';
import { ParentPicker } from '../records/RecordPicker.js';
import { besideDraft } from './useDraft.js';
import { useField } from './useField.js';

export function DraftNotice({ form }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [isAsking, setAsking] = useState(false);
  return (
    <Notice icon="file-restore-outline" message="What you typed earlier is back. It has not been saved yet.">
      <Button mode="text" label="Discard draft" onPress={() => setAsking(true)} />
      {form.isNew && <Button mode="text" label="Start another" onPress={() => navigation.replace(name, besideDraft(params))} />}
      {isAsking && (
        <ConfirmDialog
          title="Discard this draft?"
          message="All that is unsaved in this form is erased."
          confirmLabel="Discard"
          onConfirm={form.discardDraft}
          onDismiss={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

/** Asks for another `parent` when a new record's own has been deleted, here or on another device. */
export function LostParentNotice({ entity, parent }) {
  const name = `${entity}.${parent.field}`;
  const { value, onChange, look } = useField(name);
  const { trigger } = useFormContext();
  const isLost = !useRecord(parent.entity, value);
  const [isPicking, setPicking] = useState(false);
  const isErrorStale = isLost !== Boolean(look.error);
  useEffect(() => void (isErrorStale && trigger(name)), [isErrorStale, name, trigger]);
  if (!isLost) return null;

  function pick({ id }) {
    setPicking(false);
    onChange(id);
  }

  return (
    <Notice tone="warning" message={`This ${entity}’s ${parent.entity} has been deleted. Choose another to save it.`}>
      <Button mode="text" label={`Choose ${parent.entity}`} onPress={() => setPicking(true)} />
      {isPicking && <ParentPicker entity={parent.entity} title={look.label} onPick={pick} onDismiss={() => setPicking(false)} />}
    </Notice>
  );
}
