import { FormPage } from '../../components/form/FormPage.js';
import { FormExhibition } from '../../components/form/FormRelations.js';
import { useRecordForm } from '../../components/form/useRecordForm.js';
import { Section } from '../../components/Page.js';
import { useRecord } from '../../store/records.js';
import { MeetingFields } from './MeetingFields.js';
import { meetingDefaults, reopenAction } from './meetings.js';

/** Takes `{ id }`, or for a new meeting `{ contactId, exhibitionId?, exhibitorId? }`. */
export function MeetingEditScreen({ route: { params = {} } }) {
  const form = useRecordForm(({ records }) => ({ meeting: { id: params.id, defaults: meetingDefaults(records, params) } }));
  const contact = useRecord('contact', form.fields.getValues('meeting.contactId'));
  return (
    <FormPage form={form} toEdits={({ meeting }) => [reopenAction(meeting)]}>
      <Section title={contact ? `Meeting with ${contact.name}` : 'Meeting'}>
        <MeetingFields exhibitionField="meeting.exhibitionId" />
        <FormExhibition name="meeting.exhibitionId" canBeEmpty />
      </Section>
    </FormPage>
  );
}
