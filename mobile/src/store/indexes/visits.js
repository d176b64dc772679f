// What has been captured at each booth, for the visit plan.
import { findCaptures, lastCapture, lastVisit, nextPlanned } from '#common/shows/visits.js';
import { derive, NONE, selectAllFor, selectExhibitorsByExhibition } from '../records/selectors.js';

export const selectCaptures = derive(
  [
    selectAllFor('exhibitor', ['hall', 'booth']),
    selectAllFor('contact', ['exhibitorId']),
    selectAllFor('meeting', ['exhibitorId', 'place']),
    selectAllFor('product', ['supplierExhibitorId']),
  ],
  (exhibitor, contact, meeting, product) => findCaptures({ exhibitor, contact, meeting, product }),
);

const atBooth = (read) => (state, exhibitor) =>
  read(exhibitor, state.records.exhibition.get(exhibitor.exhibitionId), selectCaptures(state));

export const selectLastCapture = atBooth(lastCapture);
export const selectLastVisit = atBooth(lastVisit);

/** Takes the id of a show, and of the booth that was just left. */
export const selectNextPlanned = derive(
  [
    (state, id) => selectExhibitorsByExhibition(state).get(id) ?? NONE,
    (state, id) => state.records.exhibition.get(id),
    (state) => selectCaptures(state),
    (_state, _id, leftId) => leftId,
  ],
  nextPlanned,
);
