// The board's columns, kept up to date by the contacts that each commit touches, and its filters.
import {
  byState,
  countDueOn,
  countOverdue,
  DUE_FILTERS,
  EMPTY_COLUMNS,
  hasAnyTag,
  isAnyDue,
  sumOver,
  toCard,
  updateColumns,
} from '#common/followUps/board.js';
import { selectToday } from '../session/calendar.js';
import { changedContactIds } from '../records/versions.js';
import { NO_RECORDS } from '../records/mirror.js';
import { setAccountPreferences } from '../session/preferences.js';
import {
  derive,
  NO_EXHIBITION,
  NONE,
  selectAll,
  selectContactIdsByExhibition,
  selectIsLoaded,
  selectMeetingsByContact,
} from '../records/selectors.js';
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

/** `due` holds names of `DUE_FILTERS`. */
export const NO_FILTERS = { exhibitionId: null, tags: NONE, due: NONE };

/** The filters that are on. One for a show that has been deleted is off. */
export const selectFilters = derive(
  [(state) => state.preferences.account.boardFilters, selectAll('exhibition')],
  (stored, exhibitions) => {
    const { exhibitionId, tags, due } = { ...NO_FILTERS, ...stored };
    const isKnown = exhibitionId === NO_EXHIBITION || exhibitions.has(exhibitionId);
    return { exhibitionId: isKnown ? exhibitionId : null, tags, due: due.filter((name) => name in DUE_FILTERS) };
  },
);

export const countFilters = ({ exhibitionId, tags, due }) => Number(Boolean(exhibitionId)) + tags.length + due.length;

export const changeFilters = (changes) => (dispatch, getState) =>
  dispatch(setAccountPreferences({ boardFilters: { ...selectFilters(getState()), ...changes } }));

/** The cards that pass `test`, which may be null. */
const narrow = (columns, test) => (test ? byState((state) => columns[state].filter(test)) : columns);

function selectShowMembers(state) {
  const { exhibitionId } = selectFilters(state);
  return exhibitionId && selectContactIdsByExhibition(state).get(exhibitionId);
}

const selectShowColumns = derive([selectColumns, selectShowMembers], (columns, members) =>
  narrow(columns, members && (({ id }) => members.has(id))),
);

const selectTaggedColumns = derive([selectShowColumns, (state) => selectFilters(state).tags], (columns, tags) =>
  narrow(columns, tags.length > 0 && hasAnyTag(tags)),
);

export const selectFilteredColumns = derive([selectTaggedColumns, selectFilters, selectToday], (columns, { due }, today) =>
  narrow(columns, due.length > 0 && isAnyDue(due, today)),
);

/** How many cards each of the `DUE_FILTERS` would leave, given the show and tags that are chosen. */
export const selectDueCounts = derive([selectTaggedColumns, selectToday], (columns, today) => {
  const count = (test) =>
    Object.values(columns).reduce((sum, cards) => cards.reduce((found, card) => found + test(card, today), sum), 0);
  return Object.fromEntries(Object.entries(DUE_FILTERS).map(([name, test]) => [name, count(test)]));
});
