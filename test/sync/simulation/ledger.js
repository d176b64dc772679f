// The oracle. Every save writes a note of its own, so each version is known by its note wherever it turns up.
// It watches what users saved and saw, and knows nothing of stamps, cursors or the server's rules.

export const NOTE_FIELDS = { exhibition: 'venue', exhibitor: 'notes', contact: 'notes', meeting: 'discussion' };

/** The note that a row shows, as a record or in Review. */
export function noteOf({ entity, payload, deleted }) {
  if (deleted) return undefined;
  return entity === 'replacedVersion' ? payload.payload?.[NOTE_FIELDS[payload.entity]] : payload[NOTE_FIELDS[entity]];
}

export const notesIn = (rows) => new Set(rows.map(noteOf).filter(Boolean));

export function createLedger() {
  // For each note, the phones on which it was saved.
  const saved = new Map();
  const givenUp = new Set();
  const destroyed = new Set();
  // For each record, its saves in real order: { note, phone, isInformed }. A delete has no note.
  const histories = new Map();

  return {
    /** A commit took a phone's rows from `before` to `after`. `unseen` is a note that changed under an open form. */
    recordSave(phone, before, after, unseen) {
      const earlier = new Map(before.map((row) => [row.id, row]));
      for (const row of after) {
        const old = earlier.get(row.id);
        const [oldNote, note] = [old && noteOf(old), noteOf(row)];
        if (old && old.deleted === row.deleted && oldNote === note) continue;
        if (oldNote && (oldNote !== unseen || saved.get(oldNote).includes(phone))) givenUp.add(oldNote);
        if (note) saved.set(note, [...(saved.get(note) ?? []), phone]);
        const history = histories.get(row.id) ?? histories.set(row.id, []).get(row.id);
        const last = history.at(-1);
        // After an Undo the same note stands for two versions, and another phone may hold either.
        const isCertain = last?.phone === phone || history.filter((save) => save.note === oldNote).length <= 1;
        history.push({ note, phone, isInformed: oldNote === last?.note && isCertain && !(oldNote && oldNote === unseen) });
      }
    },

    /** A restore destroys a note only if it was on the disk that was replaced, and is on no other. */
    recordRestore(erased, surviving) {
      for (const note of erased) if (!surviving.has(note)) destroyed.add(note);
    },

    /** Notes that neither stand, nor were knowingly overwritten, deleted or dismissed, nor are in Review. */
    lostNotes(finalRows) {
      const kept = notesIn(finalRows);
      return [...saved.keys()].filter((note) => !kept.has(note) && !givenUp.has(note) && !destroyed.has(note));
    },

    /** If each save of a record was made on top of the one before, gives the last, which must stand with no conflict. */
    undisputed(id) {
      const history = histories.get(id);
      return history?.every(({ isInformed }) => isInformed) ? history.at(-1) : null;
    },

    counts: () => ({ saves: saved.size, destroyed: [...destroyed].filter((note) => !givenUp.has(note)).length }),
  };
}
