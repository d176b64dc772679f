// Keeps the Notifier in step with the records, whichever device changed them. A contact has one reminder, under its own id.
import { reminderOf } from '#common/followUps/rules.js';
import { sameContent } from '#common/records/validation.js';
import { notifier } from '#services/notifier.js';
import { changedContactIds } from '../records/versions.js';
import { NO_RECORDS } from '../records/mirror.js';
import { NONE, selectMeetingsByContact } from '../records/selectors.js';

/** Tells the Notifier what has changed since the last call. A closed account has no records, so all of its reminders go. */
export const alignReminders = () => (_dispatch, getState, runtime) => {
  const { records } = getState();
  const told = (runtime.reminders ??= { records: NO_RECORDS, byContact: new Map() });
  const meetings = selectMeetingsByContact(getState());
  for (const id of changedContactIds(told.records, records)) {
    const contact = records.contact.get(id);
    const reminder = contact && reminderOf(contact, meetings.get(id) ?? NONE);
    if (sameContent(reminder, told.byContact.get(id))) continue;
    if (reminder) {
      told.byContact.set(id, reminder);
      notifier.schedule(id, reminder.dueDate, reminder.text);
    } else {
      told.byContact.delete(id);
      notifier.cancel(id);
    }
  }
  told.records = records;
};

/** Aligns the reminders now and after every commit. Gives a function that stops it. */
export const followReminders = () => (dispatch, _getState, runtime) => {
  dispatch(alignReminders());
  return runtime.account.subscribe(({ records }) => records && dispatch(alignReminders()));
};
