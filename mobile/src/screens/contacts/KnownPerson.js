import { useFormContext, useWatch } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { latestMeeting, newestFirst } from '#common/followUps/rules.js';
import { fromTyped } from '#common/input/typedInput.js';
import { whereMet } from '#common/records/booths.js';
import { sameContent } from '#common/records/validation.js';
import { Badge } from '#components/Badge.js';
import { Toggle } from '#components/fields/Toggle.js';
import { LastTime } from '#components/records/LastTime.js';
import { Fill, Row } from '#components/Row.js';
import { Text } from '#components/Text.js';
import { selectBoothsOf, selectCompanyOf } from '#store/indexes/booths.js';
import {
  NONE,
  selectLinksByContact,
  selectMeetingsByContact,
  selectProductsByExhibitor,
  useGroup,
} from '#store/records/selectors.js';
import { joinParts } from '#words/format.js';
import { describeState } from '#words/labels.js';
import { selectMetAgain } from './contactForm.js';

/** Those linked to the person, the newest first, then the others from their booths. */
function selectProductsOf(state, contact) {
  const linked = (selectLinksByContact(state).get(contact.id) ?? NONE).flatMap(
    ({ productId }) => state.records.product.get(productId) ?? [],
  );
  const atBooths = selectBoothsOf(state, contact).flatMap(({ id }) => selectProductsByExhibitor(state).get(id) ?? NONE);
  return [...new Set([...linked.reverse(), ...atBooths])];
}

function LastTimeWith({ contact }) {
  const meetings = useGroup(selectMeetingsByContact, contact.id);
  const last = latestMeeting(meetings);
  const place = useSelector((state) => last && whereMet(state.records, last));
  const products = useSelector((state) => selectProductsOf(state, contact), shallowEqual);
  const lastWords = newestFirst(meetings).find(({ discussion }) => discussion)?.discussion;
  const notes = [...new Set([last?.discussion, lastWords, contact.notes])].filter(Boolean);
  return place || notes.length || products.length ? <LastTime place={place} notes={notes} products={products} /> : null;
}

/** The person whom the contact form has taken, and what is known of them. */
export function KnownPerson({ contact }) {
  const company = useSelector((state) => selectCompanyOf(state, contact));
  const lines = [joinParts(contact.role, company), joinParts(contact.phones[0], contact.emails[0])].filter(Boolean);
  return (
    <>
      <Row>
        <Fill>
          <Text variant="title">{contact.name}</Text>
          {lines.map((line) => (
            <Text key={line} tone="subtle">
              {line}
            </Text>
          ))}
        </Fill>
        <Badge {...describeState(contact.followUpState)} />
      </Row>
      <LastTimeWith contact={contact} />
      <Text variant="caption" tone="subtle">
        Type only what is new.
      </Text>
    </>
  );
}

/** A switch for each of those `names` in which the form says something else than the known person's record. */
export function OfferedChanges({ names }) {
  const { setValue } = useFormContext();
  const typed = useWatch({ name: 'contact' });
  const { fields } = fromTyped('contact', typed);
  const offers = useSelector((state) => selectMetAgain(state, typed, fields)?.offers ?? NONE, sameContent);
  return offers
    .filter(({ name }) => names.includes(name))
    .map(({ name, label, from, to, isTaken }) => (
      <Toggle
        key={name}
        label={`Change ${label.toLowerCase()} from ${from} to ${to}`}
        isOn={isTaken}
        onChange={(isOn) => setValue('contact.answers', { ...typed.answers, [name]: isOn })}
      />
    ));
}
