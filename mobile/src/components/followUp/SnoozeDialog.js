import { useState } from 'react';
import { View } from 'react-native';
import { actionText, NO_ACTION } from '#common/followUps/rules.js';
import { addToCalendar } from '#store/commands/addToCalendar.js';
import { changeAction, snoozeAll } from '#store/commands/followUps.js';
import { selectCard } from '#store/indexes/board.js';
import { useDispatch } from 'react-redux';
import { ActionRow } from '../ActionRow.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { Text } from '../Text.js';
import { FormDialog } from './FormDialog.js';
import { changedFields, readMeeting } from './readTyped.js';
import { useDialogForm } from './useDialogForm.js';
import { WhenButtons } from './WhenButtons.js';

/** Moves the date of the action in `dialog.meeting`, or opens a finished one again. Its words change only when asked. */
export function SnoozeDialog(props) {
  const dispatch = useDispatch();
  const { meeting, ids } = props.dialog;
  const form = useDialogForm(props, {
    noun: 'action',
    subjectId: meeting.id,
    worded: ['nextAction'],
    open: () => ({ typed: { nextAction: meeting.nextAction ?? '', nextActionDue: meeting.nextActionDue ?? '' }, seen: meeting }),
  });
  const [isRewording, setRewording] = useState(form.hasWords);
  const action = form.seen;
  const isDone = Boolean(action.nextActionDoneAt);
  const { errors } = readMeeting(props, form.typed);
  const change = (fields, outcome) => form.submit((options) => changeAction(action, fields, outcome, options));

  function save(changes) {
    const { fields, errors: faults } = readMeeting(props, { ...form.typed, ...changes });
    if (!faults) change(changedFields(fields, action, ['nextAction', 'nextActionDue']), 'action saved');
  }

  function toCalendar() {
    props.onClose();
    dispatch(addToCalendar([action]));
  }

  return (
    <FormDialog form={form} title={`${isDone ? 'Done' : 'Snooze'}: ${form.title}`} canSave={!errors} onSave={() => save()}>
      {isRewording ? (
        <TextField
          autoFocus
          label="Next action"
          error={errors?.nextAction}
          onSubmitEditing={() => save()}
          {...form.bindText('nextAction')}
        />
      ) : (
        <Text>{actionText(action)}</Text>
      )}
      {!isDone && <WhenButtons onPress={(nextActionDue) => save({ nextActionDue })} />}
      {!isDone && <DateField label="Due date" error={errors?.nextActionDue} {...form.bind('nextActionDue')} />}
      {!isRewording && (
        <View>
          {isDone ? (
            <ActionRow
              icon="restore"
              label="Open it again"
              onPress={() => change({ nextActionDoneAt: null }, 'action open again')}
            />
          ) : (
            <ActionRow icon="plus" label="Add another action" onPress={() => props.onOpen({ kind: 'next', ids })} />
          )}
          {!isDone && action.nextActionDue && <ActionRow icon="calendar-export" label="Add to calendar" onPress={toCalendar} />}
          <ActionRow icon="pencil-outline" label="Correct the wording" onPress={() => setRewording(true)} />
          <ActionRow icon="delete-outline" label="Delete action" onPress={() => change(NO_ACTION, 'action deleted')} />
        </View>
      )}
    </FormDialog>
  );
}

/** Gives each contact's next action one date. */
export function DueDateDialog(props) {
  const { ids } = props.dialog;
  const form = useDialogForm(props, {
    worded: [],
    open: (state) => ({ typed: { nextActionDue: '' }, seen: ids.map((id) => selectCard(state, id)?.action) }),
  });
  const { fields, errors } = readMeeting(props, form.typed);
  const save = (day) => form.submit(() => snoozeAll(ids, form.seen, day));
  return (
    <FormDialog
      form={form}
      title={`Due date: ${form.title}`}
      canSave={!errors && Boolean(fields.nextActionDue)}
      onSave={() => save(fields.nextActionDue)}
    >
      <Text tone="subtle">Each one’s next action moves to this day. Those who have none get a “Follow up”.</Text>
      <WhenButtons onPress={save} />
      <DateField label="Due date" error={errors?.nextActionDue} {...form.bind('nextActionDue')} />
    </FormDialog>
  );
}
