import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { Chip, ChipStrip } from '#components/Chip.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { createStartTest, startsOf, useKnown } from '#store/indexes/known.js';
import { NONE, selectMeetingsByContact } from '#store/records/selectors.js';
import { joinParts } from '#words/format.js';
import { useColleagues } from './useColleagues.js';

const MOST_SUGGESTED = 5;

/** The known people whom the name or the company typed so far may mean. Those of that company come first. */
export function PeopleSuggestions({ isAtBooth, onTake }) {
  const store = useStore();
  const [name, company, exhibitorId] = useWatch({ name: ['contact.name', 'contact.company', 'contact.exhibitorId'] });
  const contacts = useKnown('contact');
  const colleagues = useColleagues(company);

  const people = useMemo(() => {
    const meetings = selectMeetingsByContact(store.getState());
    const isNotedHere = ({ id }) => (meetings.get(id) ?? NONE).some((meeting) => meeting.exhibitorId === exhibitorId);
    const ofCompany = [...colleagues, ...(isAtBooth ? NONE : contacts.startingWith('company', company))];
    const matches = createStartTest(name);
    const found = matches
      ? [...ofCompany.filter((person) => matches(startsOf(person.name))), ...contacts.startingWith('name', name)]
      : ofCompany.filter((person) => !isNotedHere(person));
    return [...new Set(found)].slice(0, MOST_SUGGESTED);
  }, [colleagues, company, contacts, exhibitorId, isAtBooth, name, store]);

  if (!people.length) return null;
  return (
    <ChipStrip>
      {people.map((person) => {
        const isOfThisBooth = isAtBooth && colleagues.includes(person);
        const label = joinParts(person.name, isOfThisBooth ? person.role : selectCompanyOf(store.getState(), person));
        return (
          <Chip
            key={person.id}
            icon="history"
            label={label}
            accessibilityLabel={`Met again: ${label}`}
            onPress={() => onTake(person)}
          />
        );
      })}
    </ChipStrip>
  );
}
