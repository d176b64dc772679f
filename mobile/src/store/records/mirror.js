// The open account's database, mirrored in Maps. These reducers bypass Immer, whose drafting and freezing
// would cost more than all the rest of a save at 10,000 records.
import { OWN_CARD } from '#common/cards/publicCard.js';
import { ENTITY_NAMES, recordKey } from '#common/records/entities.js';
import { accountClosed, committed, entitiesLoaded } from '../actions.js';
import { put, withChanges } from './versions.js';

export const NO_RECORDS = Object.fromEntries([...ENTITY_NAMES, OWN_CARD.entity].map((entity) => [entity, new Map()]));

/** `state.records[entity]` maps id to live record, oldest first. A later release's entities are there too. */
export function records(state = NO_RECORDS, action) {
  if (accountClosed.match(action)) return NO_RECORDS;
  if (!committed.match(action) || !action.payload.records) return state;
  const byEntity = {};
  for (const change of action.payload.records) (byEntity[change.entity] ??= []).push(change);
  const next = { ...state };
  for (const [entity, changes] of Object.entries(byEntity)) next[entity] = withChanges(state[entity] ?? new Map(), changes);
  return next;
}

const mapOf =
  (event, toEntry) =>
  (state = new Map(), action) => {
    if (accountClosed.match(action)) return new Map();
    if (!committed.match(action) || !action.payload[event]?.length) return state;
    const next = new Map(state);
    for (const item of action.payload[event]) put(next, ...toEntry(item));
    return next;
  };

/** `state.queue` maps record key to its waiting change. */
export const queue = mapOf('pending', ({ entity, id, change }) => [recordKey(entity, id), change]);

/** `state.drafts` maps a form's key to what was typed into it. */
export const drafts = mapOf('drafts', ({ key, content }) => [key, content]);

/** `state.loaded` is `none`, then `exhibitions`, which is enough for the first screen, then `all`. */
export function loaded(state = 'none', action) {
  if (accountClosed.match(action)) return 'none';
  return entitiesLoaded.match(action) ? action.payload : state;
}
