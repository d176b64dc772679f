// The oracle for versions: each record's saves in their real order, and whether each was made on top of the one before.
import { payloadOf } from '#common/records/reading.js';
import { sameContent } from '#common/records/validation.js';
import { parentsOf } from '#common/review/deletes.js';
import { wordsIn } from './words.js';

const contentOf = (row) => (row && !row.deleted ? row.payload : null);
const hasBeenDeleted = (history) => history?.versions.some(({ content }) => !content);

export function createHistories() {
  // By record id: { entity, versions: [{ content, save, holders, isInDoubt }], parentIds, removed (words), isDisputed, hadWrongClock }.
  const histories = new Map();
  const savedEntries = new Set();
  const versionsLike = (history, content) => history.versions.filter((version) => sameContent(version.content, content));

  /** A device that heals a server can vouch only for the versions that it once held. */
  function doubtSkipped(phone, history, content) {
    const upTo = history.versions.indexOf(versionsLike(history, content).at(-1));
    for (const version of history.versions.slice(0, Math.max(upTo, 0))) version.isInDoubt ||= !version.holders.has(phone);
  }

  function recordVersion(save, { before, after }, rows) {
    const { id, entity } = after;
    const history =
      histories.get(id) ?? histories.set(id, { entity, versions: [], parentIds: new Set(), removed: new Set() }).get(id);
    const [last, found] = [history.versions.at(-1), contentOf(before)];
    const { original } = save.edits.find((edit) => edit.id === id);
    // After an Undo the same content stands for two versions, and another phone may hold either.
    const isLast = last
      ? before &&
        sameContent(found, last.content) &&
        (last.save.phone === save.phone || versionsLike(history, found).length === 1)
      : true;
    const wasSeen = !found || sameContent(found, original && payloadOf(original));
    history.isDisputed ||= !isLast || !wasSeen;
    history.hadWrongClock ||= save.isClockWrong;
    if (before) doubtSkipped(save.phone, history, found);
    for (const word of wordsIn(found)) if (!wordsIn(contentOf(after)).includes(word)) history.removed.add(word);
    const knownIds = new Set(rows.flatMap((row) => (row.deleted ? [] : row.id)));
    history.versions.push({ content: contentOf(after), save, knownIds, holders: new Set([save.phone]) });
    for (const parent of parentsOf(entity, after.payload)) history.parentIds.add(parent.id);
  }

  /** A sync may bring back by itself a record that was deleted with its parent. */
  const mayHaveReturned = (history) =>
    hasBeenDeleted(history) && [...history.parentIds].some((id) => hasBeenDeleted(histories.get(id)));

  return {
    /** A `save` changed these rows, each `{ before, after }`, on a phone that then held `rows`. */
    recordSave(save, changes, rows) {
      for (const change of changes) {
        if (change.after.entity === 'replacedVersion') savedEntries.add(change.after.id);
        else recordVersion(save, change, rows);
      }
    },

    /** Notes which versions a phone holds just now. */
    recordHolding(phone, rows) {
      for (const row of rows)
        if (histories.has(row.id)) versionsLike(histories.get(row.id), contentOf(row)).at(-1)?.holders.add(phone);
    },

    /** What a phone heals a server with may have reached it after the restore, in an answer from before. */
    recordHealing(phone, { entityId, payload = null }) {
      if (histories.has(entityId)) doubtSkipped(phone, histories.get(entityId), payload);
    },

    /** A restored server cannot know that it once took this change, of which a copy is still on its way. */
    recordForgottenPush({ entityId, payload = null }) {
      if (histories.has(entityId)) for (const version of versionsLike(histories.get(entityId), payload)) version.isInDoubt = true;
    },

    /** Takes the server's rows and the phones once the server, or the `restored` phone, is back at its backup. */
    recordRestore(serverRows, phones, restored) {
      const disks = phones.map((phone) => ({ phone, rows: phone.rows(), pendingIds: phone.pending().map(({ id }) => id) }));
      for (const [id, history] of histories) {
        const copies = [serverRows, ...disks.map(({ rows }) => rows)].map((rows) => rows.find((row) => row.id === id));
        const last = history.versions.at(-1);
        const survives = copies.some((row) => row && sameContent(contentOf(row), last.content));
        history.isDisputed ||=
          !survives || (restored && last.save.phone === restored && versionsLike(history, last.content).length > 1);
        for (const version of history.versions) version.holders.delete(restored);
        for (const [at, { phone, pendingIds }] of disks.entries()) {
          if (!copies[at + 1]) continue;
          doubtSkipped(phone, history, contentOf(copies[at + 1]));
          // A restored server cannot know that it once took this change.
          if (pendingIds.includes(id))
            for (const version of versionsLike(history, contentOf(copies[at + 1]))) version.isInDoubt = true;
        }
      }
    },

    /** If each save of a record was made on top of the one before, gives the last, which must stand with no conflict. */
    undisputed(id) {
      const history = histories.get(id);
      return history && !history.isDisputed && !mayHaveReturned(history) ? history.versions.at(-1) : null;
    },

    /** Whether, after a restore, nobody could know that the version with this content had been overwritten. */
    isInDoubt(id, content) {
      const versions = versionsLike(histories.get(id), content);
      return versions.length > 1 || versions.some((version) => version.isInDoubt);
    },

    hadWrongClock: (id) => histories.get(id).hadWrongClock,

    /** Whether a phone's save wrote this Review entry. */
    wasSaved: (id) => savedEntries.has(id),

    /** Those of `words` that no save ever took out of this record. */
    neverRemoved: (id, words) => words.filter((word) => !histories.get(id).removed.has(word)),

    /** The ids of the children that went with the one delete of this record, and that all who edited it since still held. */
    wentWith(id) {
      const { versions } = histories.get(id);
      const deletes = versions.filter(({ content }) => !content);
      const later = versions.slice(versions.indexOf(deletes[0]) + 1);
      if (deletes.length !== 1 || !later.length) return [];
      return [...histories].flatMap(([childId, child]) => {
        const childDeletes = child.versions.filter(({ content }) => !content);
        const wentOnlyThen = childDeletes.length === 1 && childDeletes[0].save === deletes[0].save;
        const staysPut = child.parentIds.size === parentsOf(child.entity, child.versions[0].content).length;
        const hasOtherParents = [...child.parentIds].every((other) => other === id || !hasBeenDeleted(histories.get(other)));
        const isOwed = child.parentIds.has(id) && wentOnlyThen && staysPut && hasOtherParents;
        return isOwed && later.every(({ knownIds }) => knownIds.has(childId)) ? childId : [];
      });
    },
  };
}
