// What the preview tells of an import, gathered row by row.
const SHOWN_ROWS = 5;
const SHOWN_LINES = 5;

/** A record that cannot be saved, for the reason in its message. */
export class Fault extends Error {}

/** Counts rows by outcome (`new`, `filled`, `same`, `faulty`, `overLimit`), keeps the first, and groups remarks by reason. */
export function createTally() {
  const counts = { new: 0, filled: 0, same: 0, faulty: 0, overLimit: 0 };
  const [firstRows, remarks] = [[], new Map()];

  function remark(line, { reason, example, isFault = false }) {
    if (!remarks.has(reason)) remarks.set(reason, { reason, example: example?.slice(0, 60), isFault, count: 0, lines: [] });
    const group = remarks.get(reason);
    if (++group.count <= SHOWN_LINES && line) group.lines.push(line);
  }

  /** `work` gives `{ outcome, entity, record }`, or throws a Fault. */
  function count({ line, example }, work) {
    try {
      const result = work();
      counts[result.outcome]++;
      if (result.record && firstRows.length < SHOWN_ROWS) firstRows.push(result);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      counts.faulty++;
      remark(line, { reason: error.message, example, isFault: true });
    }
  }

  const summary = () => ({ counts, firstRows, remarks: [...remarks.values()].sort((a, b) => b.isFault - a.isFault) });
  return { count, remark, summary };
}
