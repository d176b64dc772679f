// An export of any size in little memory. It first catches up with the account as a device would, into a copy of its
// own: a transaction kept open for a slow reader would hold back the database's log, and with it every erasure.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { ENTITY_NAMES } from '#common/records/entities.js';
import { exportRecords } from '#common/records/exportData.js';
import { readRecord } from '#common/records/reading.js';
import { Refusal } from '../refusal.js';
import { cardOf, readAccount, toUser } from './accountRow.js';
import { openExportCopy } from './exportCopy.js';
import { positionOf, toCursor } from './history.js';
import { endOfPage, readRows } from './records.js';

const SLICE_BYTES = 40_000;
const SLICES_PER_SIGN_OF_LIFE = 100;
const MOST_AT_ONCE = 20;
const MOST_PER_ACCOUNT = 2;
const RETRY_AFTER_MS = 60_000;

export function createExporter({ database }) {
  const underWay = [];
  const turn = new Mutex();

  /** However many exports there are, other requests wait for one slice at most. */
  const inSlice = (work) => turn.runExclusive(() => letOthersIn().then(work));

  /** Gives the account's row at the moment that the copy shows. Yields a space now and then, or a proxy would give up. */
  async function* fill(copy, known) {
    let cursor;
    const copyPage = async (query, account) => {
      const after = await positionOf(query, account, cursor);
      const end = await endOfPage(query, account, after, account.head, SLICE_BYTES);
      copy.store(await readRows(query, account, after, end));
      cursor = toCursor(account, end);
      return end === account.head && account;
    };
    for (let slices = 1; ; slices++) {
      const account = await inSlice(() => readAccount(database, known, copyPage));
      if (account) return account;
      if (slices % SLICES_PER_SIGN_OF_LIFE === 0) yield ' ';
    }
  }

  async function* listOf(copy, entity) {
    let after = 0;
    let separator = '';
    const nextText = () => {
      const rows = copy.readPage(entity, after, SLICE_BYTES);
      after = rows.at(-1)?.version;
      const records = rows.map(({ id, stamp, payload }) =>
        readRecord(entity, { id, updatedAt: new Date(stamp).toISOString(), payload: JSON.parse(payload) }),
      );
      return JSON.stringify(exportRecords(entity, records, copy.isLive)).slice(1, -1);
    };
    while (after !== undefined) {
      const text = await inSlice(nextText);
      if (!text) continue;
      yield separator + text;
      separator = ',';
    }
  }

  /** Yields the JSON text in pieces. */
  return async function* exportAccount(known) {
    if (underWay.length >= MOST_AT_ONCE || underWay.filter((id) => id === known.id).length >= MOST_PER_ACCOUNT)
      throw new Refusal('rate_limited', {
        message: 'Other exports are under way. Try again in a minute.',
        retryAfterMs: RETRY_AFTER_MS,
      });
    const copy = openExportCopy();
    underWay.push(known.id);
    try {
      const account = yield* fill(copy, known);
      yield JSON.stringify({ user: toUser(account), publicCard: cardOf(account) }).slice(0, -1);
      for (const entity of new Set([...ENTITY_NAMES, ...copy.entities])) {
        yield `,${JSON.stringify(entity)}:[`;
        yield* listOf(copy, entity);
        yield ']';
      }
      yield '}';
    } finally {
      underWay.splice(underWay.indexOf(known.id), 1);
      copy.close();
    }
  };
}
