import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FormPage } from '#components/form/FormPage.js';
import { FormTags } from '#components/form/FormTags.js';
import { FormText } from '#components/form/inputs.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { PlanUsage, useIsFull } from '#components/records/PlanUsage.js';
import { offerInTalks } from '#store/commands/meetAgain.js';
import { contactParts, selectKnown, toContactEdits } from './contactForm.js';
import { FilingFields } from './FilingFields.js';
import { MeetingFields } from './MeetingFields.js';
import { PersonSection } from './PersonSection.js';

/** Takes `{ id }`, or for a new contact `{ exhibitionId?, exhibitorId? }`. */
export function ContactEditScreen({ route: { params = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const form = useRecordForm((state) => contactParts(state, params));
  const { control, getValues } = form.fields;
  const knownId = useWatch({ control, name: 'contact.knownId' });
  const known = useSelector((state) => selectKnown(state, knownId));
  const isBlocked = useIsFull('contact') && form.isNew && !known;
  const isAtBooth = form.isNew && Boolean(params.exhibitorId);

  function toEdits({ contact, meeting }) {
    const withMeeting = form.isNew || form.isTouched('meeting') || (form.wasDeleted && meeting.original);
    return toContactEdits(store.getState(), getValues('contact'), contact, withMeeting ? meeting : null);
  }

  const { stepsFrom, personAt } = useBoothFlow();
  const { nextProduct, nextBooth } = stepsFrom(({ contact: { id, fields } }) => ({
    exhibitionId: fields.exhibitionId ?? params.exhibitionId,
    exhibitorId: fields.exhibitorId,
    contactId: form.hasInput() ? (known?.id ?? id) : personAt(fields.exhibitorId),
  }));

  return (
    <FormPage
      form={form}
      toEdits={toEdits}
      onSaved={() => known && dispatch(offerInTalks(known.id))}
      nextSteps={isAtBooth ? [nextBooth, nextProduct] : []}
      isBlocked={isBlocked}
      notice={isBlocked && <PlanUsage entity="contact" />}
    >
      <PersonSection form={form} known={known} isAtBooth={isAtBooth} takesFocus={form.isNew && !isBlocked && !form.draftNote} />
      <Section title={form.isNew ? 'Meeting' : 'Latest meeting'}>
        <MeetingFields form={form} exhibitionField="contact.exhibitionId" />
      </Section>
      <Section title="Details">
        <FormTags name="contact.tags" />
        <FormText name="contact.notes" />
        <FilingFields form={form} isAtBooth={isAtBooth} />
      </Section>
      {form.isNew && !isBlocked && !known && <PlanUsage entity="contact" />}
    </FormPage>
  );
}
