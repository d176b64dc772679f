import { actionText, openActions } from '#common/followUps/rules.js';
import { joinParts } from '#words/format.js';
import { offerFile } from '#services/export/file';
import { newId } from '#services/ids.js';
import { selectWhereabouts } from '../indexes/contactFacts.js';
import { showError, showToast } from '../session/feedback.js';

function toEntry(state, action) {
  const contact = state.records.contact.get(action.contactId);
  const { company, show } = selectWhereabouts(state, contact);
  const description = [joinParts(company, show?.name), ...contact.emails, ...contact.phones].filter(Boolean).join('\n');
  return { action, summary: `${contact.name}: ${actionText(action)}`, description };
}

/** Offers an `.ics` file with those of these meetings' actions that are open and have a date. */
export const addToCalendar = (meetings) => async (dispatch, getState) => {
  const state = getState();
  const dated = openActions(meetings).filter(
    ({ contactId, nextActionDue }) => nextActionDue && state.records.contact.has(contactId),
  );
  if (!dated.length) return void dispatch(showToast('No open action has a due date'));
  const entries = dated.map((action) => toEntry(state, action));
  try {
    // ical-generator asks for a random id even when it is given one, and Hermes has no `crypto`.
    globalThis.crypto ??= { randomUUID: newId };
    const { toCalendar } = await import('#common/followUps/calendar.js');
    await offerFile(entries.length === 1 ? entries[0].summary : 'Follow-ups', 'ics', toCalendar(entries));
  } catch {
    dispatch(showError('The calendar file could not be made. Try again.'));
  }
};
