export const START = Date.UTC(2027, 3, 15, 2);

/** Resolves once all work that waits on no timer or held request has run. */
export const settle = () => new Promise(setImmediate);

/** A clock that moves only when told to. */
export function createVirtualTime() {
  const timers = new Set();
  let now = START;
  return {
    now: () => now,
    setTimeout(work, ms) {
      const timer = { at: now + ms, work };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    /** Runs each timer that falls due, and what follows from it. */
    async advance(ms) {
      const end = now + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = next.at;
        next.work();
      }
      now = end;
    },
  };
}
