import { localNoon } from '#common/days.js';
import { fromTyped } from '#common/input/typedInput.js';

/** A dialog's values as a meeting's `fields`, with any `errors`. */
export const readMeeting = ({ dialog }, typed) => fromTyped('meeting', { ...typed, contactId: dialog.ids[0] });

/** Those of the named `fields` that differ from what the dialog opened with. */
export const changedFields = (fields, original, names) =>
  Object.fromEntries(names.flatMap((name) => (fields[name] === (original?.[name] ?? null) ? [] : [[name, fields[name]]])));

/** An entry's `said` fields and `errors`. It keeps its time of day unless it is moved to another `day`. */
export function readEntry(props, { typed, initial, seen }, today) {
  const { fields, errors } = readMeeting(props, typed);
  const dayError =
    readMeeting(props, { nextActionDue: typed.day }).errors?.nextActionDue ??
    (typed.day ? typed.day > today && 'This day is still to come.' : 'Choose a day.');
  const said = changedFields(fields, seen.entry, ['how', 'discussion']);
  if (dayError) return { fields, said, errors: { ...errors, day: dayError } };
  // A draft may be saved on a later day than it was typed.
  const keepsTime = typed.day === (seen.entry ? initial.day : today);
  if (!keepsTime) said.contactedAt = new Date(Math.min(Date.now(), localNoon(typed.day))).toISOString();
  return { fields, said, errors };
}
