import { actionText, hasAction, openActions } from '#common/followUps/rules.js';
import { addNextStep } from '#store/commands/followUps.js';
import { selectCard } from '#store/indexes/board.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { Text } from '../Text.js';
import { FormDialog } from './FormDialog.js';
import { readMeeting } from './readTyped.js';
import { RecentActionChips } from './RecentActionChips.js';
import { useDialogForm } from './useDialogForm.js';
import { WhenButtons } from './WhenButtons.js';

/** Adds an action to each contact, beside any that is open. */
export function NextStepDialog(props) {
  const { ids } = props.dialog;
  const form = useDialogForm(props, {
    noun: 'next step',
    worded: ['nextAction'],
    open: (state) => ({
      typed: { nextAction: '', nextActionDue: '' },
      seen: ids.length === 1 ? openActions(selectCard(state, ids[0])?.meetings ?? []).map(actionText) : [],
    }),
  });
  const { errors, fields: planned } = readMeeting(props, form.typed);

  function save(changes) {
    const { fields, errors: faults } = readMeeting(props, { ...form.typed, ...changes });
    if (!faults && hasAction(fields)) form.submit((options) => addNextStep(ids, fields, options));
  }

  return (
    <FormDialog form={form} title={`Next step: ${form.title}`} canSave={!errors && hasAction(planned)} onSave={() => save()}>
      <TextField
        label="Next action"
        error={errors?.nextAction}
        hint={form.seen.length ? `Stays open: ${form.seen.join('; ')}` : undefined}
        onSubmitEditing={() => save()}
        {...form.bindText('nextAction')}
      />
      <RecentActionChips {...form.bind('nextAction')} />
      <Text variant="strong">When</Text>
      <WhenButtons onPress={(nextActionDue) => save({ nextActionDue })} />
      <DateField label="Due date" error={errors?.nextActionDue} {...form.bind('nextActionDue')} />
    </FormDialog>
  );
}
