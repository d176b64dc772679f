import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { readList } from '#common/input/typedInput.js';
import { contactLikeness } from '#common/search/duplicates.js';
import { Button } from '#components/Button.js';
import { Notice } from '#components/Notice.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { useKnown } from '#store/indexes/known.js';
import { useColleagues } from './useColleagues.js';

/** Warns, without blocking, when another contact may be the one with these `fields`. */
export function SameContactNotice({ fields, onAddMeeting }) {
  const state = useStore().getState();
  const contacts = useKnown('contact');
  // Their booth may have been renamed since they were saved.
  const namesake = useColleagues(fields.company).find(
    (person) =>
      person.id !== fields.id && contactLikeness(fields, { name: person.name, company: selectCompanyOf(state, person) }),
  );
  const [{ record = namesake, shared = 'name', isSure = true } = {}] = contacts.findAll(fields);
  if (!record) return null;
  const company = selectCompanyOf(state, record);
  const news = shared === 'name' ? 'is already a contact' : `already has this ${shared}`;
  return (
    <Notice icon="content-duplicate" message={`${record.name}${company ? ` (${company})` : ''} ${news}.`}>
      {onAddMeeting && (
        <Button mode="text" label={isSure ? 'Add a meeting' : `This is ${record.name}`} onPress={() => onAddMeeting(record)} />
      )}
    </Notice>
  );
}

/** The same for what the contact form holds. `id` is its contact. */
export function TypedTwinNotice({ id, onAddMeeting }) {
  const [name, company, emails, phones, handle] = useWatch({
    name: ['contact.name', 'contact.company', 'contact.emails', 'contact.phones', 'contact.handle'],
  });
  const fields = { id, name, company, handle, emails: readList('email', emails), phones: readList('phone', phones) };
  return <SameContactNotice fields={fields} onAddMeeting={onAddMeeting} />;
}
