import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { localDay, localNoon } from '#common/days.js';
import { DateField } from '#components/fields/DateField';
import { FormPage } from '#components/form/FormPage.js';
import { FormExhibition, FormExhibitor } from '#components/form/FormRelations.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { useField } from '#components/form/useField.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { offerInTalks } from '#store/commands/meetAgain.js';
import { useRecord } from '#store/records/selectors.js';
import { selectToday } from '#store/session/calendar.js';
import { MeetingFields, WhereMet } from './MeetingFields.js';
import { boothAt, meetingEdits, meetingExtras } from './meetings.js';

const EARLIEST_DAY = '1900';

/** For a meeting that is written up later. Left alone, a new one is dated when it is saved. */
function MeetingDay() {
  const { value, onChange } = useField('meeting.createdAt');
  const today = useSelector(selectToday);
  const [day, setDay] = useState(value ? localDay(new Date(value)) : today);
  const isPast = (typed) => typed >= EARLIEST_DAY && typed <= today;
  function change(typed) {
    setDay(typed);
    if (isPast(typed)) onChange(localNoon(typed).toISOString());
  }
  return <DateField label="When" value={day} error={!isPast(day) && 'Choose today or an earlier day.'} onChange={change} />;
}

/** Takes `{ id }`, or for a new meeting `{ contactId, exhibitionId?, exhibitorId? }`. With an exhibitor, the booth's flow goes on. */
export function MeetingEditScreen({ route: { params = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const form = useRecordForm(({ records }) => ({ meeting: { id: params.id, defaults: params, extras: meetingExtras(records) } }));
  const { control, setValue } = form.fields;
  const [contactId, exhibitionId, exhibitorId] = useWatch({
    control,
    name: ['meeting.contactId', 'meeting.exhibitionId', 'meeting.exhibitorId'],
  });
  const contact = useRecord('contact', contactId);
  const { nextProduct, nextBooth } = useBoothFlow().stepsFrom(() => ({
    exhibitionId: exhibitionId || params.exhibitionId,
    exhibitorId: exhibitorId || undefined,
    contactId,
  }));
  // The meeting is what says that the person was here, so it is saved even with nothing typed.
  const boothFlow = [nextBooth, nextProduct].map((step) => ({ ...step, canSkip: false }));

  return (
    <FormPage
      form={form}
      toEdits={({ meeting }) => meetingEdits(store.getState().records, meeting)}
      onSaved={() => form.isNew && dispatch(offerInTalks(contactId))}
      nextSteps={params.exhibitorId ? boothFlow : []}
    >
      <Section title={contact ? `Meeting with ${contact.name}` : 'Meeting'}>
        <MeetingFields form={form} exhibitionField="meeting.exhibitionId" />
      </Section>
      <Section title="Where and when">
        <MeetingDay />
        <WhereMet booth={{ exhibitionId, exhibitorId }} />
        <FormExhibition
          name="meeting.exhibitionId"
          canBeEmpty
          beforeChange={(show) => setValue('meeting.exhibitorId', boothAt(form.initialOf('meeting'), show).exhibitorId)}
        />
        <FormExhibitor name="meeting.exhibitorId" exhibitionField="meeting.exhibitionId" />
      </Section>
    </FormPage>
  );
}
