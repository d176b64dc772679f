// One round trip: a batch goes up, and a page comes down with its results.
import { PROTOCOL } from '#common/sync/protocol.js';
import { storeAnswer } from '#db/answers.js';
import { createCursor } from './cursor.js';

/** A Change in the shape of a push. */
const toPushed = ({ entity, id, payload, deleted, updatedAt, seq, baseUpdatedAt, replaces, lostSince }) => ({
  entity,
  entityId: id,
  op: deleted ? 'delete' : 'upsert',
  updatedAt,
  ...(!deleted && { payload }),
  seq,
  baseUpdatedAt,
  replaces,
  ...(lostSince && { lostSince }),
});

/** Gives `exchange(batch, maxBytes)`, which resolves with the answer once it is stored. */
export function createExchange({ account, api, storage, clock }) {
  const cursor = createCursor(account, storage);
  return async function exchange(batch, maxBytes) {
    const since = await cursor.read();
    const position = {
      protocol: PROTOCOL,
      since,
      ...(account.seen !== since && { seen: account.seen }),
      ...(maxBytes && { maxBytes }),
    };
    const answer = await (batch.length
      ? api.sync.push({ deviceId: account.deviceId, ...position, changes: batch.map(toPushed) })
      : api.sync.pull(position));
    await storeAnswer(account, batch, answer, clock.now());
    await cursor.write(answer.cursor);
    return answer;
  };
}
