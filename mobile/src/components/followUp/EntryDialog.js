import { useSelector } from 'react-redux';
import { ENTITIES } from '#common/records/entities.js';
import { choicesOf } from '#common/records/reading.js';
import { dayOf } from '#words/followUpWords.js';
import { eraseEntry, noteExchange } from '#store/commands/followUps.js';
import { selectToday } from '#store/session/calendar.js';
import { Button } from '../Button.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { ChoiceChips } from './ChoiceChips.js';
import { FormDialog } from './FormDialog.js';
import { readEntry } from './readTyped.js';
import { useDialogForm } from './useDialogForm.js';

/** The values of an entry, or of one that is about to be made `today`. */
export const typedEntry = (entry, today) => ({
  discussion: entry?.discussion ?? '',
  how: entry?.how ?? '',
  day: entry ? dayOf(entry.contactedAt) : today,
});

export const HowAndWhen = ({ form, errors }) => (
  <>
    <ChoiceChips canClear label="How" options={choicesOf(ENTITIES.meeting.fields.how, form.typed.how)} {...form.bind('how')} />
    <DateField label="When" error={errors?.day} {...form.bind('day')} />
  </>
);

/** Corrects, backdates or deletes the logged contact in `dialog.meeting`. */
export function EntryDialog(props) {
  const { meeting, ids } = props.dialog;
  const form = useDialogForm(props, {
    noun: 'entry',
    subjectId: meeting.id,
    worded: ['discussion'],
    open: () => ({ typed: typedEntry(meeting), seen: { entry: meeting } }),
  });
  const { entry } = form.seen;
  const { said, errors } = readEntry(props, form, useSelector(selectToday));
  const save = () =>
    form.submit((options) => noteExchange({ id: ids[0], entry, said, describe: (who) => `${who}: entry saved` }, options));
  return (
    <FormDialog form={form} title={`Contact with ${form.title}`} canSave={!errors} onSave={save}>
      <TextField multiline label="What was said" error={errors?.discussion} {...form.bindText('discussion')} />
      <HowAndWhen form={form} errors={errors} />
      <Button
        mode="text"
        isDanger
        icon="delete-outline"
        label="Delete entry"
        onPress={() => form.submit((options) => eraseEntry(entry, options))}
      />
    </FormDialog>
  );
}
