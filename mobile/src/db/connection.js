import { Mutex } from 'async-mutex';
import { pacedLoop } from '#common/pace.js';

const FEW_CALLBACKS = 10;

/**
 * Gives one caller at a time the use of an expo-sqlite database, whose own transactions interleave when they overlap.
 * `afterCommit` callbacks run before the next caller's turn, so that listeners hear of writes in their true order.
 * Work that the storage cut short before its commit, with an error that says `isInterrupted`, is run once more.
 */
export function createConnection(sqlite) {
  const turns = new Mutex();
  const sql = {
    exec: (text) => sqlite.execAsync(text),
    run: (text, ...values) => sqlite.runAsync(text, values),
    all: (text, ...values) => sqlite.getAllAsync(text, values),
  };

  async function transact(work) {
    const callbacks = [];
    await sql.exec('BEGIN IMMEDIATE');
    let result;
    try {
      result = await work({ ...sql, afterCommit: (callback) => callbacks.push(callback) });
      // Whether an interrupted commit went through is unknown, so it is never repeated.
      await sql.exec('COMMIT').catch((error) => Promise.reject(Object.assign(error, { isInterrupted: false })));
    } catch (error) {
      // A full disk has already rolled back, and the first error is the one worth reporting.
      await sql.exec('ROLLBACK').catch(() => {});
      throw error;
    }
    // A large save is announced a slice at a time, so that the screen can answer in between.
    if (callbacks.length > FEW_CALLBACKS) await pacedLoop()(callbacks, (callback) => callback());
    else for (const callback of callbacks) callback();
    return result;
  }

  const takeTurn = (attempt) =>
    turns.runExclusive(async () => {
      try {
        return await attempt();
      } catch (error) {
        if (error.isInterrupted) return attempt();
        throw error;
      }
    });

  return {
    read: (work) => takeTurn(() => work(sql)),
    write: (work) => takeTurn(() => transact(work)),
    close: () => turns.runExclusive(() => sqlite.closeAsync()),
  };
}
