// The board's columns, kept up to date by the contacts that each commit touches.
import { countDueOn, countOverdue, dueByToday, EMPTY_COLUMNS, sumOver, toCard, updateColumns } from '#common/followUps/board.js';
import { selectToday } from '../session/calendar.js';
import { changedContactIds } from '../records/versions.js';
import { NO_RECORDS } from '../records/mirror.js';
import { derive, NONE, selectIsLoaded, selectMeetingsByContact } from '../records/selectors.js';
import { following } from './following.js';

const boardOf = following({ cardsById: new Map(), columns: EMPTY_COLUMNS }, ({ cardsById, columns }, before, records) => {
  const [leaving, arriving] = [[], []];
  const meetings = selectMeetingsByContact({ records });
  for (const id of changedContactIds(before, records)) {
    if (cardsById.has(id)) leaving.push(cardsById.get(id));
    const contact = records.contact.get(id);
    if (contact) arriving.push(cardsById.set(id, toCard(contact, meetings.get(id) ?? NONE)).get(id));
    else cardsById.delete(id);
  }
  return { cardsById, columns: leaving.length + arriving.length ? updateColumns(columns, leaving, arriving) : columns };
});

const selectBoard = (state) => boardOf(selectIsLoaded(state) ? state.records : NO_RECORDS);

/** Every contact's card, by state and in order. */
export const selectColumns = (state) => selectBoard(state).columns;

export const selectCard = (state, id) => selectBoard(state).cardsById.get(id);

export const selectOverdueCount = derive([selectColumns, selectToday], (columns, today) =>
  sumOver(columns, (cards) => countOverdue(cards, today)),
);

export const selectDueTodayCount = derive([selectColumns, selectToday], (columns, today) =>
  sumOver(columns, (cards) => countDueOn(cards, today)),
);

export const selectDueByToday = derive([selectColumns, selectToday], dueByToday);
