const WORK_MS = 30;

export const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Gives `each(items, visit)`, a loop that lets the screen draw every few frames. `onProgress` hears how far the
 * present loop is, from 0 to 1, and the loop throws once `signal` is aborted.
 */
export function pacedLoop({ signal, onProgress } = {}) {
  let restedAt = Date.now();
  return async function each(items, visit) {
    for (let index = 0; index < items.length; index++) {
      visit(items[index], index);
      if (Date.now() - restedAt < WORK_MS) continue;
      onProgress?.(index / items.length);
      await nextTask();
      if (signal?.aborted) throw new Error('Cancelled');
      restedAt = Date.now();
    }
  };
}
