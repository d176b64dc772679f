import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { DueDateChips } from '../../components/DueDateChips.js';
import { FormText } from '../../components/form/inputs.js';
import { useField } from '../../components/form/useField.js';

function DueDate({ exhibitionField }) {
  const { value, onChange, look } = useField('meeting.nextActionDue');
  return (
    <>
      <DateField value={value} onChange={onChange} {...look} />
      <DueDateChips exhibitionId={useWatch({ name: exhibitionField })} value={value} onChange={onChange} />
    </>
  );
}

/** The meeting block. `exhibitionField` names the form's field that holds the show. */
export const MeetingFields = ({ exhibitionField }) => (
  <>
    <FormText name="meeting.place" next="meeting.discussion" />
    <FormText name="meeting.discussion" />
    <FormText name="meeting.nextAction" />
    <DueDate exhibitionField={exhibitionField} />
  </>
);
