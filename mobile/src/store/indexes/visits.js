// What has been captured at each booth, for the visit plan.
import {
  boothCapturedAt,
  CAPTURED,
  findCaptures,
  lastCapture,
  lastVisit,
  nextPlanned,
  noteCapture,
} from '#common/shows/visits.js';
import { NO_RECORDS } from '../records/mirror.js';
import { derive, NONE, selectExhibitorsByExhibition } from '../records/selectors.js';
import { changedIds } from '../records/versions.js';
import { following } from './following.js';

/** Takes in what was added. Only a capture that was deleted, or moved to another booth, needs a fresh pass. */
function advance(captures, before, records) {
  if (before === NO_RECORDS) return findCaptures(records);
  let next = captures;
  for (const entity of CAPTURED) {
    for (const id of changedIds(before[entity], records[entity])) {
      const [old, record] = [before[entity].get(id), records[entity].get(id)];
      const [was, is] = [old && boothCapturedAt(before, entity, old), record && boothCapturedAt(records, entity, record)];
      if (was && (was !== is || old.createdAt !== record.createdAt)) return findCaptures(records);
      if (is && !was) noteCapture(next === captures ? (next = new Map(captures)) : next, is, record);
    }
  }
  return next;
}

const capturesOf = following(new Map(), advance);

export const selectCaptures = (state) => capturesOf(state.records);

const atBooth = (read) => (state, exhibitor) =>
  read(exhibitor, state.records.exhibition.get(exhibitor.exhibitionId), selectCaptures(state));

export const selectLastCapture = atBooth(lastCapture);
export const selectLastVisit = atBooth(lastVisit);

/** Takes the id of a show, and of the booth that was just left. */
export const selectNextPlanned = derive(
  [
    (state, id) => selectExhibitorsByExhibition(state).get(id) ?? NONE,
    (state, id) => state.records.exhibition.get(id),
    selectCaptures,
    (_state, _id, leftId) => leftId,
  ],
  nextPlanned,
);
