import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createDuplicateIndex } from '#common/search/duplicates.js';
import { Button } from '#components/Button.js';
import { Notice } from '#components/Notice.js';
import { selectAll } from '#store/records/selectors.js';

/** Warns, without blocking, when another contact has one of these emails, phones or handle. `id` is the contact itself. */
export function SameContactNotice({ id, emails, phones, handle, onAddMeeting }) {
  // Deferred, so that the form's own save does not wait for another search.
  const contacts = useDeferredValue(useSelector(selectAll('contact')));
  const index = useMemo(() => createDuplicateIndex('contact', contacts.values()), [contacts]);
  const [twin] = index.findAll({ id, emails, phones, handle });
  if (!twin) return null;
  const { record, shared } = twin;
  return (
    <Notice
      icon="content-duplicate"
      message={`${record.name}${record.company ? ` (${record.company})` : ''} already has this ${shared}.`}
    >
      {onAddMeeting && <Button mode="text" label="Add a meeting" onPress={() => onAddMeeting(record)} />}
    </Notice>
  );
}
