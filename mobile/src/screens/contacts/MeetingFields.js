import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { actionText } from '#common/followUps/rules.js';
import { placeAt } from '#common/records/booths.js';
import { Toggle } from '#components/fields/Toggle.js';
import { DueDateChips } from '#components/followUp/DueDateChips.js';
import { RecentActionChips } from '#components/followUp/RecentActionChips.js';
import { FormDate, FormText } from '#components/form/inputs.js';
import { useField } from '#components/form/useField.js';
import { isDone } from './meetings.js';

function ActionChips() {
  const { value, onChange } = useField('meeting.nextAction');
  return <RecentActionChips value={value} onChange={onChange} />;
}

function DueChips({ exhibitionField }) {
  const { value, onChange } = useField('meeting.nextActionDue');
  return <DueDateChips exhibitionId={useWatch({ name: exhibitionField })} value={value} onChange={onChange} />;
}

/** Switching it off opens the action again. */
function FinishedAction({ meeting }) {
  const { value, onChange } = useField('meeting.nextActionDoneAt');
  const change = (isOn) => onChange(isOn ? meeting.nextActionDoneAt : '');
  return <Toggle label={`Done: ${actionText(meeting)}`} isOn={Boolean(value)} onChange={change} />;
}

/** What was agreed and said, in a `form`. `exhibitionField` names its field that holds the show. */
export const MeetingFields = ({ form, exhibitionField }) => (
  <>
    {isDone(form.originalOf('meeting')) && <FinishedAction meeting={form.originalOf('meeting')} />}
    <FormText name="meeting.nextAction" next="meeting.discussion" />
    <ActionChips />
    <FormDate name="meeting.nextActionDue" />
    <DueChips exhibitionField={exhibitionField} />
    <FormText name="meeting.discussion" />
  </>
);

/** Shows the `booth` and its show, as they are named now, until the user writes something else. */
export function WhereMet({ booth }) {
  const { value, onChange } = useField('meeting.place');
  const derived = useSelector((state) => placeAt(state.records, booth));
  const [isEmptied, setEmptied] = useState(false);

  function change(text) {
    setEmptied(!text);
    onChange(text === derived ? '' : text);
  }

  return (
    <FormText name="meeting.place" value={value || (isEmptied ? '' : derived)} placeholder={derived} onChangeText={change} />
  );
}
