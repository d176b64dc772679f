// The board's filters and order, which stay on after a restart.
import { DUE_FILTERS, hasAnyTag, narrow } from '#common/followUps/filters.js';
import { setAccountPreferences } from '../session/preferences.js';
import { derive, NO_EXHIBITION, NONE, selectAll, selectContactIdsByExhibition } from '../records/selectors.js';
import { selectColumns } from './board.js';
import { selectInterestOf } from './contactFacts.js';

/** `due` holds names of `DUE_FILTERS`, and `interest` is the least level shown. */
export const NO_FILTERS = { exhibitionId: null, tags: NONE, due: NONE, interest: 0 };

/** The filters that are on, and the `order`: `due` or `interest`. A filter for a show that has been deleted is off. */
export const selectFilters = derive(
  [(state) => state.preferences.account.boardFilters, selectAll('exhibition')],
  (stored, exhibitions) => {
    const { exhibitionId, due, ...others } = { order: 'due', ...NO_FILTERS, ...stored };
    const isKnown = exhibitionId === NO_EXHIBITION || exhibitions.has(exhibitionId);
    return { ...others, exhibitionId: isKnown ? exhibitionId : null, due: due.filter((name) => name in DUE_FILTERS) };
  },
);

export const countFilters = ({ exhibitionId, tags, due, interest }) =>
  Number(Boolean(exhibitionId)) + tags.length + due.length + Math.sign(interest);

export const changeFilters = (changes) => (dispatch, getState) =>
  dispatch(setAccountPreferences({ boardFilters: { ...selectFilters(getState()), ...changes } }));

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

const selectLeastInterest = (state) => selectFilters(state).interest;

/** The columns that the show, the tags and the interest leave. The search and the `due` filters come after. */
export const selectColumnsInScope = derive(
  [selectTaggedColumns, selectLeastInterest, (state) => selectLeastInterest(state) && selectInterestOf(state)],
  (columns, least, interestOf) => narrow(columns, least && ((card) => interestOf(card) >= least)),
);
