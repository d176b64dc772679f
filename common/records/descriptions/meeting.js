import { bookkeeping, choice, date, instant, labelled, line, notes, parent, reference, required } from '../fieldKinds.js';

const WAYS = { met: 'Met', call: 'Call', email: 'Email', message: 'Message' };

/** One piece of a contact's story: a meeting, a logged contact (it has `contactedAt`), or an action planned at a desk. */
export const meeting = {
  label: 'Meeting',
  titleField: 'place',
  fields: labelled({
    contactId: ['Contact', required(parent('contact'))],
    exhibitionId: ['Exhibition', parent('exhibition')],
    exhibitorId: ['Exhibitor', reference('exhibitor')],
    place: ['Where met', line()],
    contactedAt: ['Contacted', instant()],
    how: ['How', choice(WAYS)],
    discussion: ['Discussion', notes()],
    nextAction: ['Next action', line()],
    nextActionDue: ['Due date', date()],
    nextActionDoneAt: ['Done', instant()],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
