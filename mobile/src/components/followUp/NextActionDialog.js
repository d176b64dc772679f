import { useState } from 'react';
import { useSelector } from 'react-redux';
import { addDays } from '#common/days.js';
import { fromTyped } from '#common/input/typedInput.js';
import { countOf } from '#words/format.js';
import { selectCard } from '#store/indexes/board.js';
import { selectToday } from '#store/session/calendar.js';
import { planNextAction } from '#store/commands/followUps.js';
import { selectMeetingsByContact } from '#store/records/selectors.js';
import { makeStyles } from '#theme/index.js';
import { Button } from '../Button.js';
import { Chip, ChipStrip } from '../Chip.js';
import { DateField } from '../fields/DateField';
import { Dialog } from '../Dialog.js';
import { TextField } from '../fields/Field.js';
import { Notice } from '../Notice.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';
import { useDialogSave } from './useDialogSave.js';

const SNOOZES = [
  ['Tomorrow', 1],
  ['In 3 days', 3],
  ['In a week', 7],
];
const USUAL_ACTIONS = ['Chase reply', 'Ask for a quote', 'Request samples', 'Call back'];

const useStyles = makeStyles(({ space }) => ({ snooze: { flexGrow: 1 }, snoozeLabel: { marginHorizontal: space.sm } }));

/** Sets or snoozes the next action of the contacts in `ids`. One of the usual dates saves at once. */
export function NextActionDialog({ ids, onClose }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const card = useSelector((state) => (ids.length === 1 ? selectCard(state, ids[0]) : undefined));
  const [opened] = useState({ nextAction: card?.action?.nextAction ?? '', nextActionDue: card?.due ?? '' });
  const [seen] = useState(useSelector(selectMeetingsByContact));
  const [typed, setTyped] = useState(opened);
  const [isAsking, setAsking] = useState(false);
  const { failure, submit } = useDialogSave(onClose);
  const change = (name) => (value) => {
    setAsking(false);
    setTyped({ ...typed, [name]: value });
  };
  const read = (values) => fromTyped('meeting', { ...values, contactId: ids[0] });
  const { errors } = read(typed);

  function save(values) {
    const { fields, errors: faults } = read(values);
    if (faults) return;
    const changed = Object.keys(opened).filter((name) => (fields[name] ?? '') !== opened[name]);
    if (!changed.length) return onClose();
    submit(planNextAction(ids, Object.fromEntries(changed.map((name) => [name, fields[name]])), seen));
  }

  const isNew = Boolean(card) && !opened.nextAction && !opened.nextActionDue;
  const what = (
    <>
      <TextField
        label="Next action"
        value={typed.nextAction}
        error={errors?.nextAction}
        hint={card ? undefined : 'Leave this empty to keep each one’s own.'}
        onChangeText={change('nextAction')}
        onSubmitEditing={() => save(typed)}
      />
      {isNew && (
        <ChipStrip>
          {USUAL_ACTIONS.map((words) => (
            <Chip key={words} label={words} selected={words === typed.nextAction} onPress={() => change('nextAction')(words)} />
          ))}
        </ChipStrip>
      )}
    </>
  );
  return (
    <Dialog
      title={card?.contact.name ?? countOf(ids.length, 'contact')}
      dismissLabel={isAsking ? 'Discard' : 'Cancel'}
      onDismiss={isAsking || typed.nextAction === opened.nextAction ? onClose : () => setAsking(true)}
      actions={<Button label="Save" disabled={Boolean(errors)} onPress={() => save(typed)} />}
    >
      {/* A browser focuses the first control, and snoozing should not raise the keyboard. */}
      {isNew && what}
      <Text variant="strong">{opened.nextActionDue ? 'Snooze' : 'When'}</Text>
      <Row wraps>
        {SNOOZES.map(([label, days]) => (
          <Button
            key={label}
            mode="contained-tonal"
            label={label}
            style={styles.snooze}
            labelStyle={styles.snoozeLabel}
            onPress={() => save({ ...typed, nextActionDue: addDays(today, days) })}
          />
        ))}
      </Row>
      <DateField label="Due date" value={typed.nextActionDue} error={errors?.nextActionDue} onChange={change('nextActionDue')} />
      {!isNew && what}
      {isAsking && <Notice tone="warning" message="Save what you typed, or discard it?" />}
      {failure && <Notice tone="error" message={failure} />}
    </Dialog>
  );
}
