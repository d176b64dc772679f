import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ImportButton } from '#components/records/ImportButton.js';
import { useSearch } from '#store/indexes/search.js';
import { NO_EXHIBITION, selectAll, selectContactIdsByExhibition } from '#store/records/selectors.js';
import { contactColumns } from './columns.js';
import { NothingYet } from './emptyLists.js';
import { byName } from './ordering.js';
import { RecordList } from './RecordList.js';

export function useShowContacts(id) {
  const contacts = useSelector(selectAll('contact'));
  const ids = useSelector((state) => selectContactIdsByExhibition(state).get(id));
  return useMemo(() => [...(ids ?? [])].map((contactId) => contacts.get(contactId)), [contacts, ids]);
}

/** A show's contacts by name. `noMatch` stands in for a list that the `query` has emptied. */
export function ContactList({ id, query, noMatch }) {
  const contacts = useShowContacts(id);
  const sorted = useMemo(() => byName(contacts), [contacts]);
  const columns = useMemo(() => contactColumns(id), [id]);
  const { found, isComplete } = useSearch('contact', sorted, query, { withinShow: true });
  return (
    <RecordList
      entity="contact"
      items={found}
      isComplete={isComplete}
      columns={columns}
      view={query}
      isFruitless={Boolean(query.trim()) && !found.length}
      actions={<ImportButton entity="contact" exhibitionId={id === NO_EXHIBITION ? undefined : id} />}
      empty={
        query.trim() ? noMatch : <NothingYet entity="contact" hint="Add a person here or from their booth, or scan their card." />
      }
    />
  );
}
