// Which booths have been visited, worked out from what was captured at them.
import { addDays } from '../days.js';
import { boothOfMeeting } from '../records/booths.js';
import { changing } from '../records/edits.js';
import { oncePerRecord } from '../records/perRecord.js';
import { standKey } from '../search/duplicates.js';

// The earliest that any hall opens: nine in the morning in New Zealand.
const EARLIEST_OPENING_MS = -4 * 3_600_000;

const midnight = (day) => new Date(`${day}T00:00:00`);

/** What is noted before a show opens is preparation. The device may since have left the show's time zone. */
const opensAt = oncePerRecord(({ startDate }) =>
  new Date(Math.min(Date.parse(startDate) + EARLIEST_OPENING_MS, midnight(startDate))).toISOString(),
);

export const CAPTURED = ['contact', 'meeting', 'product'];

/** The id of the booth that a record shows to have been visited, if any. Someone from an imported list has not been met. */
export function boothCapturedAt(records, entity, record) {
  if (entity === 'product') return record.supplierExhibitorId;
  if (entity === 'contact') return record.source === 'import' ? null : record.exhibitorId;
  return record.exhibitorId ?? (record.place ? boothOfMeeting(records, record)?.id : null);
}

export function noteCapture(captures, exhibitorId, { createdAt }) {
  if (exhibitorId && (createdAt ?? '') >= (captures.get(exhibitorId) ?? '')) captures.set(exhibitorId, createdAt ?? '');
}

/** A Map from exhibitor id to the time of the latest meeting, person or product captured there, which is empty if unknown. */
export function findCaptures(records) {
  const captures = new Map();
  for (const entity of CAPTURED)
    for (const record of records[entity].values()) noteCapture(captures, boothCapturedAt(records, entity, record), record);
  return captures;
}

/** When something was last captured at a booth of this show, or null. */
export function lastCapture(exhibitor, exhibition, captures) {
  if (!exhibition || !captures.has(exhibitor.id)) return null;
  const at = captures.get(exhibitor.id) || opensAt(exhibition);
  return at >= opensAt(exhibition) ? at : null;
}

/** When a booth was last ticked off or captured at, or null. */
export function lastVisit(exhibitor, exhibition, captures) {
  const captured = lastCapture(exhibitor, exhibition, captures);
  return exhibitor.visitedAt > (captured ?? '') ? exhibitor.visitedAt : captured;
}

/** For each part of the plan, a test of a `lastVisit`. */
export function visitFilters(today) {
  const [start, end] = [today, addDays(today, 1)].map((day) => midnight(day).toISOString());
  return { toVisit: (at) => !at, visited: (at) => Boolean(at), today: (at) => Boolean(at) && at >= start && at < end };
}

/** The first booth to visit after the one that was left, or else visited last, in walking order. It starts over at the end. */
export function nextPlanned(exhibitors, exhibition, captures, leftId) {
  let [here, latest] = [exhibitors.find(({ id }) => id === leftId), ''];
  for (const exhibitor of here ? [] : exhibitors) {
    const at = lastVisit(exhibitor, exhibition, captures);
    if (at > latest) [here, latest] = [exhibitor, at];
  }
  const planned = exhibitors.filter((exhibitor) => exhibitor !== here && !lastVisit(exhibitor, exhibition, captures));
  const ahead = here ? planned.filter((exhibitor) => standKey(exhibitor) >= standKey(here)) : [];
  return (ahead.length ? ahead : planned).reduce(
    (first, other) => (first && standKey(first) <= standKey(other) ? first : other),
    null,
  );
}

export const tickEdit = (exhibitor, visitedAt) => changing('exhibitor', exhibitor, { visitedAt });
