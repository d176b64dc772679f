// What a form says above its fields.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectIsComplete } from '#store/indexes/review.js';
import { selectWaitingContact } from '#store/indexes/waiting.js';
import { Button } from '../Button.js';
import { ConfirmDialog } from '../Dialog.js';
import { Notice } from '../Notice.js';
import { ParentPicker } from '../records/RecordPicker.js';
import { isLost } from './formParts.js';
import { besideDraft } from './useDraft.js';
import { useField } from './useField.js';

export function DraftNotice({ form }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const [isAsking, setAsking] = useState(false);
  return (
    <Notice icon="file-restore-outline" message={form.draftNote}>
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

/** Asks for another `anchor` when a new record's own has been deleted, here or on another device, or has yet to download. */
export function LostAnchorNotice({ entity, anchor }) {
  const name = `${entity}.${anchor.field}`;
  const { value, onChange, look } = useField(name);
  const { trigger } = useFormContext();
  const isGone = useSelector((state) => isLost(anchor, value, state.records));
  const isComplete = useSelector(selectIsComplete);
  const [isPicking, setPicking] = useState(false);
  const isErrorStale = isGone !== Boolean(look.error);
  useEffect(() => void (isErrorStale && trigger(name)), [isErrorStale, name, trigger]);
  if (!isGone) return null;

  const why = isComplete
    ? 'has been deleted. Choose another'
    : 'is not on this device yet. Wait for the download, or choose another';

  function pick({ id }) {
    setPicking(false);
    onChange(id);
  }

  return (
    <Notice tone="warning" message={`This ${entity}’s ${anchor.entity} ${why} to save it.`}>
      {!anchor.isRequired && <Button mode="text" label={`No ${anchor.entity}`} onPress={() => onChange('')} />}
      <Button mode="text" label={`Choose ${anchor.entity}`} onPress={() => setPicking(true)} />
      {isPicking && <ParentPicker entity={anchor.entity} title={look.label} onPick={pick} onDismiss={() => setPicking(false)} />}
    </Notice>
  );
}

/** Says that a product is for a contact who is still a draft, as when the plan is full. */
export function WaitingPerson({ id }) {
  const draft = useSelector((state) => id && selectWaitingContact(state, (contact) => contact.id === id));
  if (!draft) return null;
  const name = draft.typed.name || 'The person';
  return <Notice icon="account-clock-outline" message={`${name} is still a draft, and will be linked once saved.`} />;
}
