import { bookkeeping, date, instant, labelled, line, notes, parent, reference, required } from '../fieldKinds.js';

export const meeting = {
  label: 'Meeting',
  titleField: 'place',
  fields: labelled({
    contactId: ['Contact', required(parent('contact'))],
    exhibitionId: ['Exhibition', parent('exhibition')],
    exhibitorId: ['Exhibitor', reference('exhibitor')],
    place: ['Where met', line()],
    discussion: ['Discussion', notes()],
    nextAction: ['Next action', line()],
    nextActionDue: ['Due date', date()],
    nextActionDoneAt: ['Done', instant()],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
