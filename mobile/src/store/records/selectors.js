// Reading records and the relations between them. A reference to a record that is gone reads as undefined.
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { allowance, hasRoom } from '#common/plans.js';
import { following } from '../indexes/following.js';
import { changedContactIds, changedIds, put } from './versions.js';

/** Remembers only its last result. The default keeps one for every Map that is still reachable. */
export const derive = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

export const NONE = [];

export const selectAll = (entity) => (state) => state.records[entity];
export const selectIsLoaded = (state) => state.loaded === 'all';

export const useRecord = (entity, id) => useSelector((state) => state.records[entity].get(id));

function addTo(groups, key, value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

const sameItems = (a, b) => a?.length === b.length && a.every((item, index) => item === b[index]);

function groupAll(records, field, previous) {
  const groups = new Map();
  for (const record of records.values()) addTo(groups, record[field], record);
  for (const [key, group] of groups) {
    if (sameItems(previous.get(key), group)) groups.set(key, previous.get(key));
  }
  return groups;
}

/** The groups after additions, deletes, and edits that left each record in its group, or null after any other change. */
function groupEdits(before, records, field, previous) {
  const touched = new Map();
  for (const id of changedIds(before, records)) {
    const [old, record] = [before.get(id), records.get(id)];
    if (old && record && old[field] !== record[field]) return null;
    if (!old && !record) continue;
    const key = (record ?? old)[field];
    if (!touched.has(key)) touched.set(key, previous.get(key)?.flatMap((member) => records.get(member.id) ?? []) ?? []);
    if (!old) touched.get(key).push(record);
  }
  const groups = new Map(previous);
  for (const [key, group] of touched) put(groups, key, group.length > 0 && group);
  return groups;
}

/** A selector of a Map from a field's value to the records that have it. A group that did not change stays the same array. */
function groupedBy(entity, field) {
  let [seen, groups] = [new Map(), new Map()];
  return (state) => {
    const records = state.records[entity];
    if (records !== seen) groups = groupEdits(seen, records, field, groups) ?? groupAll(records, field, groups);
    seen = records;
    return groups;
  };
}

export const selectExhibitorsByExhibition = groupedBy('exhibitor', 'exhibitionId');
export const selectProductsByExhibition = groupedBy('product', 'exhibitionId');
export const selectProductsByExhibitor = groupedBy('product', 'supplierExhibitorId');
export const selectMeetingsByContact = groupedBy('meeting', 'contactId');
export const selectLinksByContact = groupedBy('contactProduct', 'contactId');
export const selectLinksByProduct = groupedBy('contactProduct', 'productId');
export const selectReplacedByRecord = groupedBy('replacedVersion', 'entityId');

/** One group of a grouping selector, such as `useGroup(selectMeetingsByContact, contact.id)`. */
export const useGroup = (selectGroups, key) => useSelector((state) => selectGroups(state).get(key) ?? NONE);

/** The key under which `selectContactIdsByExhibition` keeps contacts that belong to no show. */
export const NO_EXHIBITION = 'none';

function showsOf(records, contact) {
  const meetings = selectMeetingsByContact({ records }).get(contact.id) ?? NONE;
  const shows = [contact, ...meetings].map(({ exhibitionId }) => exhibitionId).filter((id) => records.exhibition.has(id));
  return shows.length ? shows : [NO_EXHIBITION];
}

const membersOf = following(new Map([[NO_EXHIBITION, new Set()]]), (previous, before, records) => {
  const showsChanged = [...changedIds(before.exhibition, records.exhibition)].some(
    (id) => before.exhibition.has(id) !== records.exhibition.has(id),
  );
  if (showsChanged) {
    const members = new Map([...records.exhibition.keys(), NO_EXHIBITION].map((id) => [id, new Set()]));
    for (const contact of records.contact.values())
      for (const show of showsOf(records, contact)) members.get(show).add(contact.id);
    return members;
  }
  const copies = new Map();
  for (const id of changedContactIds(before, records)) {
    const shows = records.contact.has(id) ? showsOf(records, records.contact.get(id)) : NONE;
    for (const [show, ids] of previous) {
      if (ids.has(id) === shows.includes(show)) continue;
      const copy = copies.get(show) ?? copies.set(show, new Set(ids)).get(show);
      if (!copy.delete(id)) copy.add(id);
    }
  }
  return copies.size ? new Map([...previous, ...copies]) : previous;
});

/** A Map from exhibition id to the Set of contacts that were captured there or have a meeting there. */
export const selectContactIdsByExhibition = (state) => membersOf(state.records);

/** Latest start date first. */
export const selectExhibitionList = derive([selectAll('exhibition')], (exhibitions) =>
  [...exhibitions.values()].sort((a, b) => b.startDate.localeCompare(a.startDate) || a.name.localeCompare(b.name)),
);

/** `{ used, allowed, isFull }` of an entity under the user's plan. Pass `shallowEqual` to `useSelector`. */
export function selectUsage(state, entity) {
  const [used, allowed] = [state.records[entity].size, allowance(state.session.user.plan, entity)];
  return { used, allowed, isFull: !hasRoom(state.session.user.plan, entity, used) };
}
