import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectPeopleByBooth } from '#store/indexes/booths.js';
import { useKnown } from '#store/indexes/known.js';
import { NONE } from '#store/records/selectors.js';

/** The known people of a company: those who carry its name, and those met at its booths, at any show. */
export function useColleagues(company) {
  const store = useStore();
  const [contacts, exhibitors] = [useKnown('contact'), useKnown('exhibitor')];
  return useMemo(() => {
    const peopleAt = ({ id }) => selectPeopleByBooth(store.getState()).get(id) ?? NONE;
    return [...new Set([...contacts.atCompany(company), ...exhibitors.atCompany(company).flatMap(peopleAt)])];
  }, [company, contacts, exhibitors, store]);
}
