import { useWatch } from 'react-hook-form';
import { DateField } from '#components/fields/DateField';
import { DueDateChips } from '#components/followUp/DueDateChips.js';
import { FormText } from '#components/form/inputs.js';
import { useField } from '#components/form/useField.js';
import { Toggle } from '#components/fields/Toggle.js';
import { isDone } from './meetings.js';

/** The due date and, for an action that was done, a switch to open it again. A new due date opens it too. */
function DueDate({ exhibitionField, original }) {
  const due = useField('meeting.nextActionDue');
  const done = useField('meeting.nextActionDoneAt');
  function setDue(day) {
    due.onChange(day);
    if (day && done.value) done.onChange('');
  }
  return (
    <>
      <DateField value={due.value} onChange={setDue} {...due.look} />
      <DueDateChips exhibitionId={useWatch({ name: exhibitionField })} value={due.value} onChange={setDue} />
      {isDone(original) && (
        <Toggle
          label="Next action done"
          isOn={Boolean(done.value)}
          onChange={(isOn) => done.onChange(isOn ? original.nextActionDoneAt : '')}
        />
      )}
    </>
  );
}

/** The meeting block of a `form`. `exhibitionField` names its field that holds the show. */
export const MeetingFields = ({ form, exhibitionField }) => (
  <>
    <FormText name="meeting.place" next="meeting.discussion" />
    <FormText name="meeting.discussion" />
    <FormText name="meeting.nextAction" />
    <DueDate exhibitionField={exhibitionField} original={form.originalOf('meeting')} />
  </>
);
