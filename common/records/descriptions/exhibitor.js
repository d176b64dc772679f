import { bookkeeping, country, instant, labelled, line, notes, parent, required } from '../fieldKinds.js';

export const exhibitor = {
  label: 'Exhibitor',
  titleField: 'company',
  fields: labelled({
    exhibitionId: ['Exhibition', required(parent('exhibition'))],
    company: ['Company name', required(line())],
    hall: ['Hall', line()],
    booth: ['Booth', line()],
    website: ['Website', line()],
    country: ['Country', country()],
    notes: ['Notes', notes()],
    visitedAt: ['Visited', instant()],
    formerly: ['Formerly', bookkeeping(notes())],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
