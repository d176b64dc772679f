import { useWatch } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { readList } from '#common/input/typedInput.js';
import { FormList } from '#components/form/FormList.js';
import { FormPage } from '#components/form/FormPage.js';
import { FormExhibition, FormExhibitor } from '#components/form/FormRelations.js';
import { FormTags } from '#components/form/FormTags.js';
import { FormChoice, FormText, PROPER_NAME, VERBATIM } from '#components/form/inputs.js';
import { draftKeyOf } from '#components/form/useDraft.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { PlanUsage, useIsFull } from '#components/records/PlanUsage.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { keepDraft } from '#store/commands/save.js';
import { selectTags, spellAsKnown } from '#store/indexes/tags.js';
import { asMeetingWith, contactParts, followBooth, isMeetingWritten, toContactEdits } from './contactForm.js';
import { MeetingFields } from './MeetingFields.js';
import { boothAt } from './meetings.js';
import { SameContactNotice } from './SameContactNotice.js';

function WatchForTwin(props) {
  const [emails, phones, handle] = useWatch({ name: ['contact.emails', 'contact.phones', 'contact.handle'] });
  return <SameContactNotice emails={readList('email', emails)} phones={readList('phone', phones)} handle={handle} {...props} />;
}

/** Takes `{ id }`, or for a new contact `{ exhibitionId?, exhibitorId? }`. */
export function ContactEditScreen({ navigation, route: { params = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const form = useRecordForm((state) => contactParts(state, params));
  const { getValues, setValue } = form.fields;
  const isFull = useIsFull('contact');
  const start = { opened: form.originalOf('contact') ?? params, stored: form.originalOf('meeting') };

  function toEdits({ contact, meeting }) {
    const tags = contact.fields.tags && spellAsKnown(contact.fields.tags, selectTags(store.getState()));
    const spelled = { ...contact, fields: { ...contact.fields, ...(tags && { tags }) } };
    const withMeeting = start.stored
      ? form.isTouched('meeting') || form.wasDeleted
      : isMeetingWritten(store.getState().records, getValues());
    return toContactEdits(spelled, meeting, { withMeeting });
  }

  /** Moves what was noted here into a new meeting with the person who is already known. */
  async function addMeetingWith(twin) {
    const { contact } = getValues();
    const route = {
      name: 'MeetingEdit',
      params: { contactId: twin.id, exhibitionId: contact.exhibitionId, exhibitorId: contact.exhibitorId },
    };
    const key = draftKeyOf(route);
    const typed = asMeetingWith(twin, getValues(), store.getState().drafts.get(key)?.parts.meeting.typed);
    if (!(await dispatch(keepDraft(key, { route, entity: 'meeting', title: twin.name, parts: { meeting: { typed } } })))) return;
    form.discardDraft();
    navigation.replace(route.name, route.params);
  }

  function moveTo(booth) {
    for (const [name, value] of Object.entries(followBooth(store.getState().records, getValues(), booth, start)))
      setValue(name, value);
  }

  const { nextProduct, nextBooth } = useBoothFlow().stepsFrom(({ contact: { fields } }) => ({
    exhibitionId: fields.exhibitionId ?? params.exhibitionId,
    exhibitorId: fields.exhibitorId,
  }));

  return (
    <FormPage
      form={form}
      toEdits={toEdits}
      nextSteps={form.isNew && params.exhibitorId ? [nextBooth, nextProduct] : []}
      isBlocked={form.isNew && isFull}
      notice={<PlanUsage entity="contact" />}
    >
      <Section title="Person">
        <FormText name="contact.name" next="contact.company" autoFocus={form.isNew && !isFull} {...PROPER_NAME} />
        <FormText name="contact.company" next="contact.role" {...PROPER_NAME} />
        <FormText name="contact.role" next="contact.emails" autoCapitalize="words" />
        <FormList name="contact.emails" next="contact.phones" />
        <FormList name="contact.phones" next="contact.handle" />
        <FormText name="contact.handle" next="meeting.discussion" {...VERBATIM} />
        <WatchForTwin id={form.id} onAddMeeting={form.isNew ? addMeetingWith : undefined} />
      </Section>
      <Section title={form.isNew ? 'Meeting' : 'Latest meeting'}>
        <MeetingFields form={form} exhibitionField="contact.exhibitionId" />
      </Section>
      <Section title="Details">
        <FormTags name="contact.tags" />
        <FormChoice name="contact.relationshipType" />
        <FormText name="contact.notes" />
        <FormExhibition
          name="contact.exhibitionId"
          canBeEmpty
          beforeChange={(exhibitionId) => moveTo(boothAt(start.opened, exhibitionId))}
        />
        <FormExhibitor
          name="contact.exhibitorId"
          exhibitionField="contact.exhibitionId"
          beforeChange={(exhibitorId) => moveTo({ exhibitionId: getValues('contact.exhibitionId'), exhibitorId })}
        />
      </Section>
    </FormPage>
  );
}
