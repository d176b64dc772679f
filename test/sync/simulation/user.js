// A person with a phone, who saves at once, or opens a form or a dialog and saves it later, or presses Undo.
import { SaveError } from '#common/records/applyEdits.js';
import { followMergeEdits } from '#common/records/merge.js';
import { settle } from '../support/virtualTime.js';
import { wordsIn, wordsOf } from './words.js';
import { createWriters } from './writers.js';

const WRITERS = { create: 4, edit: 9, followUp: 2, move: 0.7, remove: 3, review: 4 };
const MANNERS = { atOnce: 12, open: 2, saveOpened: 3, undo: 2.5 };
// These stay on screen while a sync goes on beneath them.
const DIALOGS = { edit: 3, remove: 1 };

const isDownloaded = ({ seen, hasMore }) => Boolean(seen) && !hasMore;

/** `witnesses` hear of each save. */
export function createUser({ random, witnesses, log, merges }) {
  const writers = createWriters(random);
  const weights = { ...WRITERS, merge: merges ? 3 : 0 };
  // By account, since neither outlives the app.
  const [opened, undoSteps] = [new WeakMap(), new WeakMap()];

  async function commit(phone, { edits, says, saw: shown, undoes, isAutomatic }) {
    const { account } = phone;
    const before = new Map();
    const isClockWrong = phone.clockError + account.clockOffset !== 0;
    let rows;
    // The rows are read within the save's own turn, since a sync may go on at either side of it.
    account.connection.read(() => phone.rows().forEach((row) => before.set(row.id, row)));
    const saving = account.save(edits).catch((error) => error);
    account.connection.read(() => (rows = phone.rows()));
    const [outcome] = await Promise.all([Promise.race([saving, settle()]), settle()]);
    log(`${phone.name} ${says} ${wordsIn(edits.map(({ fields }) => fields))}`);
    if (outcome instanceof Error && !(outcome instanceof SaveError)) throw outcome;
    if (!Array.isArray(outcome)) return log(`  not saved: ${outcome?.code ?? 'killed'}`);

    const saw = (id) => shown ?? edits.flatMap((edit) => (edit.id === id ? wordsOf(edit.entity, edit.original) : []));
    const save = { phone, edits, saw, undoes, isClockWrong };
    const changes = rows.flatMap((after) =>
      after.updatedAt === before.get(after.id)?.updatedAt ? [] : { before: before.get(after.id), after },
    );
    for (const witness of witnesses) witness.recordSave(save, changes, rows);
    if (undoes || isAutomatic || !outcome.length) return;
    undoSteps.set(account, [...(undoSteps.get(account) ?? []), { edits: outcome, says: `undoes "${says}"`, undoes: save }]);
  }

  function choose(phone, manner) {
    const { account } = phone;
    if (manner === 'undo' && undoSteps.get(account)?.length) return undoSteps.get(account).pop();
    if (manner === 'open') return void opened.set(account, writers[random.weighted(DIALOGS)](phone.records()));
    const dialog = manner === 'saveOpened' && opened.get(account);
    if (!dialog) return writers[random.weighted(weights)](phone.records(), isDownloaded(account));
    opened.delete(account);
    return { ...dialog, says: `${dialog.says} from an open dialog` };
  }

  return {
    async act(phone) {
      const work = choose(phone, random.weighted(MANNERS));
      if (work) await commit(phone, work);
    },

    /** Gives every phone the same few records to begin with. */
    async capture(phone, count) {
      for (let made = 0; made < count; made++) await commit(phone, { ...writers.create(phone.records()), isAutomatic: true });
    },

    /** What the app does by itself after a change. Resolves with whether there was anything to do. */
    async followMerges(phone) {
      const edits = merges && phone.isRunning && isDownloaded(phone.account) ? followMergeEdits(phone.records()) : [];
      if (edits.length) await commit(phone, { edits, says: 'follows a merge', saw: [], isAutomatic: true });
      return edits.length > 0;
    },
  };
}
