import { fillInAndNote } from '../../records/combine.js';
import { adding, changing } from '../../records/edits.js';
import { readPayload } from '../../records/reading.js';
import { describeErrors, validate } from '../../records/validation.js';
import { createDuplicateIndex } from '../../search/duplicates.js';
import { Fault } from './tally.js';

export function checked(entity, fields, stored) {
  const { payload, errors } = validate(entity, fields, stored);
  if (errors) throw new Fault(describeErrors(entity, errors).replace(/\.$/, ''));
  return payload;
}

/** The account's contacts or exhibitors as they will be, with the Edits that make them so. */
export async function openLedger(entity, records, each) {
  const stored = records[entity];
  const index = createDuplicateIndex(entity);
  await each([...stored.values()], index.add);
  const [planned, given] = [new Map(), new Map()];
  const mergedInto = new Map([...records.merge.values()].map(({ fromId, intoId }) => [fromId, intoId]));

  function get(id, steps = mergedInto.size) {
    return planned.get(id) ?? stored.get(id) ?? (steps && mergedInto.has(id) ? get(mergedInto.get(id), steps - 1) : undefined);
  }

  function add(id, fields) {
    const record = { ...checked(entity, fields), id };
    planned.set(id, record);
    index.add(record);
    return { outcome: 'new', entity, record };
  }

  function fill(known, fields) {
    const gains = fillInAndNote(entity, known, fields);
    if (!Object.keys(gains).length) return { outcome: 'same', entity, record: known };
    const record = { ...checked(entity, { ...known, ...gains }, known), id: known.id };
    planned.set(known.id, record);
    index.remove(known);
    index.add(record);
    if (stored.has(known.id)) given.set(known.id, [...(given.get(known.id) ?? []), fields]);
    return { outcome: 'filled', entity, record };
  }

  // Filled in again at the save, over whatever a sync has brought since the preview.
  const fillingIn = (id) => (now) =>
    given.get(id).reduce((record, fields) => ({ ...record, ...fillInAndNote(entity, record, fields) }), readPayload(entity, now));
  const editOf = ({ id, createdAt, ...fields }) =>
    stored.has(id)
      ? changing(entity, stored.get(id), fillingIn(id))
      : adding(entity, id, createdAt ? { ...fields, createdAt } : fields);

  // Of several, the one that holds all of it already, so that a second import finds where the first one put it.
  const fittest = (candidates, fields) =>
    (candidates.length > 1 && candidates.find((known) => !Object.keys(fillInAndNote(entity, known, fields)).length)) ||
    candidates[0];
  const findSure = (fields) =>
    fittest(
      index.findAll(fields).flatMap(({ record, isSure }) => (isSure ? record : [])),
      fields,
    );

  async function edits() {
    const all = [];
    await each([...planned.values()], (record) => all.push(editOf(record)));
    return all;
  }

  return { get, add, fill, findAll: index.findAll, findSure, fittest, edits };
}
