// The oracle for words. It watches what users typed and saw, and knows nothing of stamps, cursors or the server's rules.
import { readableIn, wordsOf } from './words.js';

const wordsOfRow = (row) => (row && !row.deleted && !row.payload.isHeld ? wordsOf(row.entity, row.payload) : []);
const without = (words, others) => words.filter((word) => !others.includes(word));

export function createLedger() {
  // For each word, the saves that removed it in full sight: { save, isDelete }.
  const removals = new Map();
  // Words that a phone brought back or moved: { phone, word, isSent, isForgotten }. Its restore may cut that short, unless
  // the server has been told and still knows.
  const carried = [];
  const destroyed = new Set();

  return {
    /**
     * A `save` changed these rows, each `{ before, after }`. Its author `saw` some words of each record, and it may be
     * the Undo of the save that it `undoes`.
     */
    recordSave(save, changes) {
      const { phone, saw, undoes } = save;
      const named = changes.filter(({ after }) => save.edits.some(({ id }) => id === after.id));
      const brought = named.flatMap(({ before, after }) => without(wordsOfRow(after), wordsOfRow(before)));
      for (const word of brought) {
        if (removals.has(word)) carried.push({ phone, word });
        // A word that is back must be given up anew. Only what another device did to it meanwhile still counts.
        // A save and its Undo come to nothing, so together they dispute no delete.
        const stillCounts = (removal) =>
          removal.save !== undoes && (!removal.isDelete || (undoes && removal.save.phone !== phone));
        removals.set(word, removals.get(word)?.filter(stillCounts) ?? []);
      }
      for (const { before, after } of named) {
        const removed = without(wordsOfRow(before), [...wordsOfRow(after), ...brought]);
        const isDelete = after.deleted && after.entity !== 'replacedVersion';
        for (const word of removed) if (saw(after.id).includes(word)) removals.get(word).push({ save, isDelete });
      }
    },

    /** All that this phone saved is on the server. */
    recordEmptyQueue(phone) {
      for (const item of carried) item.isSent ||= item.phone === phone;
    },

    /** A restore destroys a word only if it was on the disk that was replaced, and is on no other. Takes each disk's rows. */
    recordRestore(before, after, phone) {
      if (!phone) for (const item of carried) item.isForgotten ||= item.isSent;
      const cutShort = carried.flatMap((item) => (item.phone === phone && (!item.isSent || item.isForgotten) ? item.word : []));
      const surviving = after.flatMap(readableIn);
      for (const word of [...without(before.flatMap(readableIn), surviving), ...cutShort]) destroyed.add(word);
    },

    /** Words that can no longer be read, though nobody who saw them removed them. */
    lostWords: (finalRows) =>
      without([...removals.keys()], readableIn(finalRows)).filter((word) => !removals.get(word).length && !destroyed.has(word)),

    counts: (finalRows) => ({
      words: removals.size,
      destroyed: without([...destroyed], readableIn(finalRows)).filter((word) => !removals.get(word).length).length,
    }),
  };
}
