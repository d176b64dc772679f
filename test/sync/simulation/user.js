// What a person does with a phone. Each action gives the edits to save, or nothing if it has nothing to work on.
import { SaveError } from '#common/records/applyEdits.js';
import { removingWithDependents } from '#common/records/edits.js';
import { settle } from '../support/virtualTime.js';
import { NOTE_FIELDS, noteOf } from './ledger.js';

const ACTIONS = { create: 3, edit: 10, remove: 2, undoneRemove: 1, dismiss: 1, openForm: 1, saveForm: 2 };
// Few records, so that phones meet on the same ones.
const MOST_RECORDS = 6;

export function createUser({ random, ledger, log }) {
  const forms = new Map();
  let notes = 0;
  const withNote = (entity, fields) => ({ ...fields, [NOTE_FIELDS[entity]]: `note ${++notes}` });

  function create(records) {
    const parent = random.pick(records.filter(({ entity }) => entity === 'exhibition' || entity === 'contact'));
    const [entity, fields] = random.pick([
      ['exhibition', { name: 'Fair', startDate: '2027-04-15', endDate: '2027-04-19' }],
      ['contact', { name: 'Person' }],
      ...(parent?.entity === 'exhibition' ? [['exhibitor', { company: 'Lamps', exhibitionId: parent.id }]] : []),
      ...(parent?.entity === 'contact' ? [['meeting', { contactId: parent.id }]] : []),
    ]);
    return { entity, id: random.id(), original: null, fields: withNote(entity, fields) };
  }

  function choose(phone, action, rows) {
    const live = rows.filter(({ deleted }) => !deleted);
    const records = live.filter(({ entity }) => entity in NOTE_FIELDS);
    const target = random.pick(action === 'dismiss' ? live.filter(({ entity }) => entity === 'replacedVersion') : records);
    if (!records.length || (action === 'create' && records.length < MOST_RECORDS)) return create(records);
    if (!target) return null;
    const { entity, id, payload } = target;
    if (action === 'remove' || action === 'undoneRemove' || action === 'dismiss')
      return { entity, id, original: payload, remove: true };
    if (action === 'openForm') return void forms.set(phone, { entity, id, original: payload, revives: true });
    const form = action === 'saveForm' && forms.get(phone);
    if (form) forms.delete(phone);
    const edit = form || { entity, id, original: payload };
    return { ...edit, fields: withNote(edit.entity) };
  }

  /** Resolves with the undo, or with nothing if the save was refused or the app was killed first. */
  async function save(phone, edits) {
    const before = phone.rows();
    const [{ entity, id, original }] = edits;
    const row = original && before.find((one) => one.id === id);
    const unseen = row && noteOf(row) !== noteOf({ entity, payload: original }) ? noteOf(row) : undefined;
    const outcome = await Promise.race([phone.account.save(edits).catch((error) => error), settle()]);
    if (outcome instanceof Error && !(outcome instanceof SaveError)) throw outcome;
    if (!Array.isArray(outcome)) return void log(`  not saved: ${outcome?.code ?? 'killed'}`);
    ledger.recordSave(phone, before, phone.rows(), unseen);
    return outcome;
  }

  return async function act(phone) {
    const action = random.weighted(ACTIONS);
    const edit = choose(phone, action, phone.rows());
    if (!edit) return;
    const what = edit.remove ? 'deletes' : `writes ${edit.fields[NOTE_FIELDS[edit.entity]]} ${edit.revives ? 'by form ' : ''}on`;
    log(`${phone.name} ${what} ${edit.entity} ${edit.id.slice(0, 4)}`);
    const undo = await save(
      phone,
      edit.remove ? removingWithDependents(phone.records(), edit.entity, { ...edit.original, id: edit.id }) : [edit],
    );
    if (action !== 'undoneRemove' || !edit.remove || !undo) return;
    if (random.chance(0.5)) phone.engine.syncNow();
    await settle();
    log(`${phone.name} undoes that`);
    if (phone.isRunning) await save(phone, undo);
  };
}
