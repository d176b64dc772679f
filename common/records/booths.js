// Where a person was met, and for which company, as the exhibitors and shows are named now. `records` holds a Map for each entity.
// A contact keeps a copy of its company, which outlives the show, and release 1.0.1 copied "Where met" too. Such a copy is
// recognised by what its exhibitor or show was `formerly` called, so that a correction rewrites no other record.
import { LIMITS } from '../limits.js';
import { compareText } from '../text.js';
import { oncePerRecord } from './perRecord.js';

const BETWEEN = ' · ';
const STAND = /^(?:hall[^,]*(?:, booth[^,]*)?|booth[^,]*)$/i;

const named = (word, value) => value && (value.toLowerCase().startsWith(word.toLowerCase()) ? value : `${word} ${value}`);

/** "Hall 4.1, Booth B12", as far as it is known. */
export const formatStand = (exhibitor) =>
  [named('Hall', exhibitor?.hall), named('Booth', exhibitor?.booth)].filter(Boolean).join(', ');

/** What other records may have copied from an exhibitor or a show. */
const namesOf = (record) => [record.company ?? record.name, formatStand(record)].filter(Boolean);
const everCalled = oncePerRecord((record) => [...namesOf(record), ...(record.formerly?.split('\n') ?? [])]);
const wasCalled = (record, text) => Boolean(record) && everCalled(record).includes(text);

/** The `formerly` of an exhibitor or a show once `fields` are laid over it. It also answers to the names of any `absorbed` one. */
export function formerlyAfter(record, fields, ...absorbed) {
  const now = namesOf({ ...record, ...fields });
  const former = new Set([record, ...absorbed].flatMap(everCalled).filter((text) => !now.includes(text)));
  return [...former].join('\n').slice(-LIMITS.notesLength) || null;
}

const exhibitorsByStand = oncePerRecord((exhibitors) => {
  const byStand = new Map();
  for (const exhibitor of exhibitors.values()) {
    for (const text of everCalled(exhibitor)) {
      const key = `${exhibitor.exhibitionId} ${text}`;
      // A copy is old, so it means the exhibitor that has since left the stand.
      if (!byStand.has(key) || text !== formatStand(exhibitor)) byStand.set(key, exhibitor);
    }
  }
  return byStand;
});

/** The exhibitor at whose booth a meeting was, or undefined. One from 1.0.1 has only its contact and its "Where met" to go by. */
export function boothOfMeeting(records, meeting) {
  if (meeting.exhibitorId || !meeting.exhibitionId) return records.exhibitor.get(meeting.exhibitorId);
  const contact = records.contact.get(meeting.contactId);
  const own = records.exhibitor.get(contact?.exhibitorId);
  const isOwnHere = own?.exhibitionId === meeting.exhibitionId;
  if (isOwnHere && meeting.createdAt === contact.createdAt) return own;
  const stand = meeting.place?.split(BETWEEN)[0];
  if (!stand || !STAND.test(stand)) return undefined;
  return isOwnHere && wasCalled(own, stand) ? own : exhibitorsByStand(records.exhibitor).get(`${meeting.exhibitionId} ${stand}`);
}

/** "Where met" as the app words it. */
export const placeAt = (records, { exhibitionId, exhibitorId }) =>
  [formatStand(records.exhibitor.get(exhibitorId)), records.exhibition.get(exhibitionId)?.name].filter(Boolean).join(BETWEEN);

/** "Where met": what the user typed, with the booth and the show as they are now. Empty if nothing is known. */
export function whereMet(records, meeting) {
  const { place, exhibitionId } = meeting;
  const [booth, show] = [boothOfMeeting(records, meeting), records.exhibition.get(exhibitionId)];
  if (!place) return placeAt(records, { exhibitionId, exhibitorId: booth?.id });
  if (wasCalled(show, place)) return whereMet(records, { ...meeting, place: null });
  const [stand, ...rest] = place.split(BETWEEN);
  const showText = rest.join(BETWEEN);
  const isCopied = booth && STAND.test(stand) && (wasCalled(booth, stand) || (showText && !meeting.exhibitorId));
  return [isCopied ? formatStand(booth) : stand, wasCalled(show, showText) ? show.name : showText].filter(Boolean).join(BETWEEN);
}

/** "Where met" if the user wrote it, or null if the app did. */
export function typedPlace(records, meeting) {
  if (!meeting.place) return null;
  const shown = whereMet(records, meeting);
  return shown === placeAt(records, { ...meeting, exhibitorId: boothOfMeeting(records, meeting)?.id }) ? null : shown;
}

/** The exhibitors at whose booths a contact was met, the latest first. `meetings` are the contact's. */
export function boothsOf(records, contact, meetings) {
  const visits = [{ booth: records.exhibitor.get(contact.exhibitorId), at: contact.createdAt }];
  for (const meeting of meetings) visits.push({ booth: boothOfMeeting(records, meeting), at: meeting.createdAt });
  const whenOf = ({ booth, at }) => `${records.exhibition.get(booth.exhibitionId)?.startDate ?? ''} ${at ?? ''}`;
  const known = visits.filter(({ booth }) => booth).sort((a, b) => compareText(whenOf(b), whenOf(a)));
  return [...new Set(known.map(({ booth }) => booth))];
}

/** A contact's company. One that was taken from a booth is as that exhibitor is called now. */
export const companyOf = (records, contact, meetings) =>
  (contact.company && boothsOf(records, contact, meetings).find((booth) => wasCalled(booth, contact.company))?.company) ??
  contact.company;
