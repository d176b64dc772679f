import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { FormPage } from '#components/form/FormPage.js';
import { FormExhibition } from '#components/form/FormRelations.js';
import { useRecordForm } from '#components/form/useRecordForm.js';
import { Section } from '#components/Page.js';
import { useBoothFlow } from '#components/form/useBoothFlow.js';
import { useRecord } from '#store/records/selectors.js';
import { MeetingFields } from './MeetingFields.js';
import { boothAt, followPlace, keepActionOpen, meetingDefaults } from './meetings.js';

/** Takes `{ id }`, or for a new meeting `{ contactId, exhibitionId?, exhibitorId? }`. With an exhibitor, the booth's flow goes on. */
export function MeetingEditScreen({ route: { params = {} } }) {
  const store = useStore();
  const form = useRecordForm(({ records }) => ({ meeting: { id: params.id, defaults: meetingDefaults(records, params) } }));
  const { control, getValues, setValue } = form.fields;
  const contactId = useWatch({ control, name: 'meeting.contactId' });
  const contact = useRecord('contact', contactId);
  const stored = form.originalOf('meeting');
  const opened = stored ? { exhibitionId: stored.exhibitionId, exhibitorId: contact?.exhibitorId } : params;
  const { nextProduct, nextBooth } = useBoothFlow().stepsFrom(({ meeting: { fields } }) => ({
    ...boothAt(opened, fields.exhibitionId ?? opened.exhibitionId),
    contactId,
  }));
  // The meeting is what says that the person was here, so it is saved even with nothing typed.
  const boothFlow = [nextBooth, nextProduct].map((step) => ({ ...step, canSkip: false }));

  function moveTo(show) {
    const { place, exhibitionId } = getValues('meeting');
    const move = { from: boothAt(opened, exhibitionId), to: boothAt(opened, show), opened, stored };
    setValue('meeting.place', followPlace(store.getState().records, place, move));
  }

  return (
    <FormPage form={form} toEdits={({ meeting }) => [keepActionOpen(meeting)]} nextSteps={params.exhibitorId ? boothFlow : []}>
      <Section title={contact ? `Meeting with ${contact.name}` : 'Meeting'}>
        <MeetingFields form={form} exhibitionField="meeting.exhibitionId" />
        <FormExhibition name="meeting.exhibitionId" canBeEmpty beforeChange={moveTo} />
      </Section>
    </FormPage>
  );
}
