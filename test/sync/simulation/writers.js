// What a person saves. Each writer takes the phone's `records` and gives `{ edits, says }`, or nothing if it finds nothing
// to work on. Its author saw the originals of those edits, unless `saw` lists the words that they were shown.
import { keepOpenActions } from '#common/followUps/history.js';
import { adding, changing, linkEdit, removing, removingWithDependents } from '#common/records/edits.js';
import { ENTITY_NAMES, FOLLOW_UP_STATES, PARENTS } from '#common/records/entities.js';
import { mergeEdits } from '#common/records/merge.js';
import {
  bringingBack,
  disputedDeletes,
  keeping,
  leavingDeleted,
  movingOrphans,
  orphansOf,
  overruledDeletes,
} from '#common/review/deletes.js';
import { combiningAll, combiningEdits, partsOf, replacedEdits } from '#common/review/replacedEdits.js';
import { wordsIn } from './words.js';

const REQUIRED = {
  exhibition: { name: 'Fair', startDate: '2027-04-15', endDate: '2027-04-19' },
  contact: { name: 'Person' },
  exhibitor: { company: 'Lamps' },
  product: { name: 'Lamp' },
  meeting: {},
};
const TYPED = {
  exhibition: ['venue', 'city'],
  contact: ['notes', 'role', 'tags'],
  exhibitor: ['notes', 'hall', 'booth'],
  product: ['notes', 'moqUnit'],
  meeting: ['discussion', 'nextAction'],
};
// Few records, so that phones meet on the same ones.
const MOST_RECORDS = 8;

const all = (records, entity) => [...records[entity].values()];
const named = (entity, { id }) => `${entity} ${id.slice(0, 4)}`;

export const disputesIn = (records) =>
  disputedDeletes(
    records,
    ENTITY_NAMES.flatMap((entity) => orphansOf(records, entity)),
  );

export function createWriters(random) {
  let typed = 0;
  const word = () => `w${++typed}`;
  const everything = (records) =>
    Object.keys(TYPED).flatMap((entity) => all(records, entity).map((record) => ({ entity, record })));

  function typeInto(name, value) {
    const kept = random.chance(0.6) ? value : null;
    if (name === 'tags') return [...(kept ?? []), word()];
    return kept && (name === 'notes' || name === 'discussion') ? `${kept}\n${word()}` : word();
  }

  function typeSome(entity, record) {
    const names = new Set([random.pick(TYPED[entity]), random.pick(TYPED[entity])]);
    return Object.fromEntries([...names].map((name) => [name, typeInto(name, record[name])]));
  }

  function create(records) {
    const [show, contact, product] = ['exhibition', 'contact', 'product'].map((entity) => random.pick(all(records, entity)));
    if (contact && product && random.chance(0.4)) return { edits: [linkEdit(contact.id, product.id)], says: 'links a product' };
    const [entity, parents] = random.pick([
      ['contact'],
      ...(show ? ['exhibitor', 'product'].map((child) => [child, { exhibitionId: show.id }]) : []),
      ...(records.exhibition.size < 2 ? [['exhibition']] : []),
      ...(contact ? [['meeting', { contactId: contact.id, exhibitionId: random.chance(0.5) ? show?.id : null }]] : []),
    ]);
    const edit = adding(entity, random.id(), { ...REQUIRED[entity], ...parents, ...typeSome(entity, {}) });
    return { edits: [edit], says: `adds ${named(entity, edit)}` };
  }

  function edit(records) {
    const { entity, record } = random.pick(everything(records)) ?? {};
    if (!record) return create(records);
    const revives = random.chance(0.3);
    return {
      edits: [{ ...changing(entity, record, typeSome(entity, record)), revives }],
      says: `edits ${named(entity, record)}`,
    };
  }

  function settleReplaced({ version, standing }) {
    const parts = partsOf(version, standing);
    if (random.chance(0.3)) return { edits: [removing('replacedVersion', version)], saw: wordsIn(parts), says: 'dismisses' };
    const clashes = parts.filter(({ isClash }) => isClash);
    const choices = Object.fromEntries(clashes.map(({ name, best }) => [name, random.pick([best, 'lost', 'standing'])]));
    const saw = wordsIn([clashes, parts.map(({ base }) => base)]);
    return { edits: combiningEdits(version, standing, parts, choices), saw, says: `combines ${named(version.entity, standing)}` };
  }

  function settleDispute(records, dispute) {
    const target = random.pick(all(records, dispute.entity));
    const name = named(dispute.entity, dispute);
    if (dispute.fields && random.chance(0.6))
      return { edits: bringingBack(records, dispute), saw: [], says: `brings back ${name}` };
    if (target && random.chance(0.5))
      return { edits: movingOrphans(records, dispute, target.id), saw: [], says: `moves the orphans of ${name}` };
    return { edits: leavingDeleted(records, dispute), says: `leaves ${name} deleted` };
  }

  return {
    create: (records) => (everything(records).length < MOST_RECORDS ? create(records) : edit(records)),
    edit,

    followUp(records) {
      const contact = random.pick(all(records, 'contact'));
      const lastContactedAt = new Date(Date.UTC(2027, 3, 1) + ++typed).toISOString();
      const fields = random.chance(0.6) ? { lastContactedAt } : { followUpState: random.pick(FOLLOW_UP_STATES) };
      return contact && { edits: [changing('contact', contact, fields)], says: `follows up ${named('contact', contact)}` };
    },

    move(records) {
      const { entity, record } = random.pick(everything(records).filter((one) => PARENTS[one.entity].length)) ?? {};
      const parent = record && random.pick(PARENTS[entity]);
      const target = parent && random.pick(all(records, parent.entity));
      return (
        target && { edits: [changing(entity, record, { [parent.field]: target.id })], says: `moves ${named(entity, record)}` }
      );
    },

    remove(records) {
      const { entity, record } = random.pick(everything(records)) ?? {};
      const removals = record && removingWithDependents(records, entity, record);
      const kept = entity === 'exhibition' ? keepOpenActions(removals) : [];
      return record && { edits: [...removals, ...kept], says: `deletes ${named(entity, record)}` };
    },

    merge(records) {
      const entity = random.pick(['contact', 'exhibitor']);
      const survivor = random.pick(all(records, entity));
      const other = random.pick(
        all(records, entity).filter((one) => one !== survivor && one.exhibitionId === survivor.exhibitionId),
      );
      const says = other && `merges ${named(entity, other)} into ${named(entity, survivor)}`;
      return other && { edits: mergeEdits(records, entity, survivor, other), saw: [], says };
    },

    review(records, isDownloaded) {
      const replaced = isDownloaded ? replacedEdits(records) : [];
      const bases = wordsIn(replaced.map(({ version }) => version.base));
      const choices = [
        ...replaced.map((item) => () => settleReplaced(item)),
        ...(replaced.length ? [() => ({ edits: combiningAll(replaced).edits, saw: bases, says: 'combines all' })] : []),
        ...disputesIn(records).map((dispute) => () => settleDispute(records, dispute)),
        ...overruledDeletes(records).map(({ version }) => () => ({ edits: keeping(version), says: 'keeps' })),
      ];
      return choices.length ? random.pick(choices)() : edit(records);
    },
  };
}
