import { bookkeeping, country, date, labelled, line, notes, required } from '../fieldKinds.js';

export const exhibition = {
  label: 'Exhibition',
  titleField: 'name',
  fields: labelled({
    name: ['Name', required(line())],
    venue: ['Venue', line()],
    city: ['City', line()],
    country: ['Country', country()],
    startDate: ['Start date', required(date())],
    endDate: ['End date', required(date())],
    formerly: ['Formerly', bookkeeping(notes())],
  }),
  crossCheck: ({ startDate, endDate }) =>
    typeof startDate === 'string' &&
    typeof endDate === 'string' &&
    endDate < startDate && { endDate: 'The end date must be on or after the start date.' },
};
