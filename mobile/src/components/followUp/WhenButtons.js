import { useSelector } from 'react-redux';
import { addDays } from '#common/days.js';
import { selectToday } from '#store/session/calendar.js';
import { makeStyles } from '#theme/index.js';
import { Button } from '../Button.js';
import { Row } from '../Row.js';

const USUAL_WAITS = [
  ['Tomorrow', 1],
  ['In 3 days', 3],
  ['In a week', 7],
];

const useStyles = makeStyles(({ space }) => ({ button: { flexGrow: 1 }, label: { marginHorizontal: space.sm } }));

/** The usual due dates, each of which saves at once. */
export function WhenButtons({ onPress }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  return (
    <Row wraps>
      {USUAL_WAITS.map(([label, days]) => (
        <Button
          key={label}
          mode="contained-tonal"
          label={label}
          style={styles.button}
          labelStyle={styles.label}
          onPress={() => onPress(addDays(today, days))}
        />
      ))}
    </Row>
  );
}
