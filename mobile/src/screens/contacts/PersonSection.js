import { useState } from 'react';
import { useStore } from 'react-redux';
import { Button } from '#components/Button.js';
import { FormList } from '#components/form/FormList.js';
import { FormText, PROPER_NAME, VERBATIM } from '#components/form/inputs.js';
import { Section } from '#components/Page.js';
import { selectCompanyOf } from '#store/indexes/booths.js';
import { createStartTest, startsOf } from '#store/indexes/known.js';
import { KnownPerson, OfferedChanges } from './KnownPerson.js';
import { PasteDetails } from './PasteDetails.js';
import { PeopleSuggestions } from './PeopleSuggestions.js';
import { TypedTwinNotice } from './SameContactNotice.js';

/** Who the person is and how to reach them. For someone `known`, the boxes take only what is new. */
export function PersonSection({ form, known, isAtBooth, takesFocus }) {
  const store = useStore();
  const { getValues, setValue } = form.fields;
  const boothCompany = form.initialOf('contact').company;
  const [isPasting, setPasting] = useState(() => Boolean(getValues('contact.pasted')));

  function set(values) {
    for (const [name, value] of Object.entries(values))
      setValue(`contact.${name}`, value, { shouldValidate: name === 'name' && Boolean(value) });
  }

  function meetAgain(person, values) {
    set({ knownId: person.id, answers: {}, ...values });
    form.scrollToTop();
  }

  // What was typed is the start of their name. Their company's is filled in too, unless another was typed.
  function takeSuggested(person) {
    const { name, company } = getValues('contact');
    const theirs = selectCompanyOf(store.getState(), person) ?? '';
    const isTheirs = !isAtBooth && (createStartTest(company)?.(startsOf(theirs)) ?? true);
    meetAgain(person, { name: person.name, ...(isTheirs && { company: theirs }), typedBefore: { name, company } });
  }
  const takeTwin = (person) => meetAgain(person, { name: getValues('contact.name').trim() || person.name, typedBefore: {} });
  const letGo = () =>
    set({ knownId: '', ...(getValues('contact.name') === known.name && { name: '' }), ...getValues('contact.typedBefore') });

  const action = known ? (
    <Button mode="text" label="Someone else" onPress={letGo} />
  ) : (
    form.isNew && !isPasting && <Button mode="text" icon="content-paste" label="Paste details" onPress={() => setPasting(true)} />
  );
  return (
    <Section title={known ? 'Met again' : 'Person'} action={action}>
      {isPasting && <PasteDetails prefilledCompany={boothCompany} onDone={() => setPasting(false)} />}
      {known ? (
        <>
          <KnownPerson contact={known} />
          <OfferedChanges names={['name']} />
        </>
      ) : (
        <FormText
          name="contact.name"
          next={isAtBooth ? 'contact.role' : 'contact.company'}
          autoFocus={takesFocus}
          placeholder={isAtBooth ? `Who at ${boothCompany}?` : undefined}
          {...PROPER_NAME}
        />
      )}
      {!isAtBooth && <FormText name="contact.company" next="contact.role" {...PROPER_NAME} />}
      {form.isNew && !known && <PeopleSuggestions isAtBooth={isAtBooth} onTake={takeSuggested} />}
      <FormText name="contact.role" next="contact.phones" autoCapitalize="words" />
      {known && <OfferedChanges names={['company', 'role']} />}
      <FormList name="contact.phones" next="contact.emails" />
      <FormList name="contact.emails" next="contact.handle" />
      <FormText name="contact.handle" next="meeting.nextAction" {...VERBATIM} />
      {known ? (
        <OfferedChanges names={['handle', 'website']} />
      ) : (
        <TypedTwinNotice id={form.id} onAddMeeting={form.isNew ? takeTwin : undefined} />
      )}
    </Section>
  );
}
