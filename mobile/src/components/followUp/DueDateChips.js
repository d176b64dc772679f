import { useSelector } from 'react-redux';
import { addDays } from '#common/days.js';
import { selectToday } from '#store/session/calendar.js';
import { useRecord } from '#store/records/selectors.js';
import { Chip } from '../Chip.js';
import { Row } from '../Row.js';

/** The usual due dates, one tap each. "After the show" is offered while the show has yet to end. */
export function DueDateChips({ exhibitionId, value, onChange }) {
  const today = useSelector(selectToday);
  const showEnd = useRecord('exhibition', exhibitionId)?.endDate;
  const choices = [
    ['Tomorrow', addDays(today, 1)],
    showEnd >= today && ['After the show', addDays(showEnd, 1)],
    ['In a week', addDays(today, 7)],
  ];
  return (
    <Row wraps>
      {choices.filter(Boolean).map(([label, day]) => (
        <Chip key={label} label={label} selected={day === value} onPress={() => onChange(day)} />
      ))}
    </Row>
  );
}
