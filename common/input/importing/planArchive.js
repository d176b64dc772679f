// What the app's own ZIP would make of the account's records. Each keeps its id, unless the account knows it by another.
import { pacedLoop } from '../../pace.js';
import { adding, linkEdit } from '../../records/edits.js';
import { ENTITIES, ENTITY_NAMES } from '../../records/entities.js';
import { idSchema } from '../../records/fieldKinds.js';
import { descriptionOf } from '../../records/reading.js';
import { fold } from '../../text.js';
import { checked, openLedger } from './ledger.js';
import { createTally, Fault } from './tally.js';

// What makes two records the same one, besides the id. Contacts and exhibitors have rules of their own.
const IDENTITY = {
  exhibition: ['name', 'startDate'],
  product: ['exhibitionId', 'supplierExhibitorId', 'name', 'price', 'currency', 'moq'],
  template: ['name', 'subject', 'body'],
};
const SHOWN = ['exhibition', 'exhibitor', 'contact', 'product'];

/** `archive` holds an array of exported records for each entity. Gives what `planRows` gives. */
export async function planArchive(archive, { records, newId, ...pace }) {
  const each = pacedLoop(pace);
  const [tally, knownAs] = [createTally(), new Map()];
  let edits = [];

  function payloadOf(entity, exported) {
    const fields = { ...exported };
    for (const [name, field] of Object.entries(ENTITIES[entity].fields)) {
      if (field.kind !== 'reference') continue;
      // The export names no deleted parent. A record that had outlived its own does so here too, and waits in Review.
      fields[name] = knownAs.get(fields[name]) ?? fields[name] ?? (field.isRequired && field.isParent ? newId() : null);
    }
    return checked(entity, fields);
  }

  async function planEntity(entity) {
    const stored = records[entity];
    const ledger = ['contact', 'exhibitor'].includes(entity) && (await openLedger(entity, records, each));
    const identityOf = (record) => IDENTITY[entity] && fold(JSON.stringify(IDENTITY[entity].map((name) => record[name])));
    const byIdentity = new Map(IDENTITY[entity] ? [...stored.values()].map((record) => [identityOf(record), record]) : []);
    const findAlike = (fields) => (ledger ? ledger.findSure(fields) : byIdentity.get(identityOf(fields)));
    const added = new Map();

    function plan(exported) {
      const ownId = idSchema.safeParse(exported?.id).data;
      if (!ownId) throw new Fault('A record has no id');
      const fields = payloadOf(entity, exported);
      const isMovedLink =
        entity === 'contactProduct' && (fields.contactId !== exported.contactId || fields.productId !== exported.productId);
      const id = isMovedLink ? linkEdit(fields.contactId, fields.productId).id : ownId;
      const known = (ledger ? ledger.get(id) : stored.get(id)) ?? findAlike(fields);
      if (known) knownAs.set(ownId, known.id);
      if (known && ledger) return ledger.fill(known, fields);
      if (!known) added.set(id, adding(entity, id, fields));
      return { outcome: known ? 'same' : 'new', entity, record: SHOWN.includes(entity) && (known ?? fields) };
    }

    await each(archive[entity], (exported) =>
      tally.count({ example: String(exported?.[ENTITIES[entity].titleField] ?? ENTITIES[entity].label) }, () => plan(exported)),
    );
    edits = [...edits, ...added.values(), ...(ledger ? await ledger.edits() : [])];
  }

  for (const entity of ENTITY_NAMES) if (archive[entity]) await planEntity(entity);
  for (const entity of Object.keys(archive).filter((name) => !ENTITY_NAMES.includes(name))) {
    await each(archive[entity], () =>
      tally.count({ example: descriptionOf(entity).label }, () => {
        throw new Fault('From a later release: update the app, and import the ZIP again');
      }),
    );
  }
  return { edits, ...tally.summary() };
}
