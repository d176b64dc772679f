import { useSelector } from 'react-redux';
import { addDays } from '#common/days.js';
import { actionText } from '#common/followUps/rules.js';
import { readPriceChanges } from '#common/products/prices.js';
import { ENTITIES } from '#common/records/entities.js';
import { choicesOf } from '#common/records/reading.js';
import { noteExchange } from '#store/commands/followUps.js';
import { selectCard } from '#store/indexes/board.js';
import { selectProductsOf } from '#store/indexes/contactFacts.js';
import { selectToday } from '#store/session/calendar.js';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/Field.js';
import { Toggle } from '../fields/Toggle.js';
import { PriceChanges } from '../records/PriceChanges.js';
import { Text } from '../Text.js';
import { ChoiceChips } from './ChoiceChips.js';
import { DueDateChips } from './DueDateChips.js';
import { HowAndWhen, typedEntry } from './EntryDialog.js';
import { FormDialog } from './FormDialog.js';
import { readEntry } from './readTyped.js';
import { RecentActionChips } from './RecentActionChips.js';
import { useDialogForm } from './useDialogForm.js';

const USUAL_WAIT = 7;
const BEFORE_TALKS = ['New', 'Contacted'];

function openAnswer(state, { ids, entryId }) {
  const { contact, action } = selectCard(state, ids[0]) ?? {};
  const entry = state.records.meeting.get(entryId);
  const today = selectToday(state);
  return {
    seen: { contact, action, entry, products: contact ? selectProductsOf(state, contact) : [] },
    typed: {
      ...typedEntry(entry, today),
      isClosing: true,
      nextAction: '',
      nextActionDue: addDays(today, USUAL_WAIT),
      state: BEFORE_TALKS.includes(contact?.followUpState) ? 'InTalks' : contact?.followUpState,
      prices: {},
    },
  };
}

/** What they said and all that follows from it, as one save. With `dialog.entryId` it fills in the contact that was just logged. */
export function AnswerDialog(props) {
  const form = useDialogForm(props, {
    noun: 'answer',
    worded: ['discussion', 'nextAction', 'prices'],
    open: (state) => openAnswer(state, props.dialog),
  });
  const { typed, seen } = form;
  const hasStep = Boolean(typed.nextAction.trim());
  const { fields, said, errors } = readEntry(
    props,
    { ...form, typed: hasStep ? typed : { ...typed, nextActionDue: '' } },
    useSelector(selectToday),
  );
  const readPrices = (now) => readPriceChanges(seen.products, typed.prices, now);

  function save() {
    const exchange = {
      id: props.dialog.ids[0],
      entry: seen.entry,
      said,
      closes: typed.isClosing && seen.action,
      next: hasStep && fields,
      // Logging moves New on by itself, so staying there has to be said too.
      move: (typed.state !== seen.contact?.followUpState || typed.state === 'New') && { from: seen.contact, to: typed.state },
      alsoAt: (now) => readPrices(now).edits,
      describe: (who) => `Answer from ${who} noted`,
    };
    form.submit((options) => noteExchange(exchange, options));
  }

  return (
    <FormDialog
      form={form}
      title={`Answer from ${form.title}`}
      canSave={(form.hasWords || Boolean(typed.how)) && !errors && !readPrices().errors}
      onSave={save}
    >
      <TextField autoFocus multiline label="What they said" error={errors?.discussion} {...form.bindText('discussion')} />
      {seen.action && (
        <Toggle
          label={`Close “${actionText(seen.action)}”`}
          isOn={typed.isClosing}
          onChange={(isClosing) => form.change({ isClosing })}
        />
      )}
      <ChoiceChips
        label="Follow-up state"
        options={choicesOf(ENTITIES.contact.fields.followUpState, typed.state)}
        {...form.bind('state')}
      />
      <TextField label="Next action" error={errors?.nextAction} {...form.bindText('nextAction')} />
      <RecentActionChips {...form.bind('nextAction')} />
      {hasStep && <DateField label="Due date" error={errors?.nextActionDue} {...form.bind('nextActionDue')} />}
      {hasStep && <DueDateChips {...form.bind('nextActionDue')} />}
      <PriceChanges products={seen.products} typed={typed.prices} onChange={(prices) => form.change({ prices })} />
      <Text variant="strong">How and when</Text>
      <HowAndWhen form={form} errors={errors} />
    </FormDialog>
  );
}
