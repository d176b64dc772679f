const PAUSE_MS = 16;
const MARGIN_MS = 4;

function whenIdle(work) {
  // Safari has no idle callbacks.
  if (!globalThis.requestIdleCallback) {
    const timer = setTimeout(work, PAUSE_MS, () => false);
    return () => clearTimeout(timer);
  }
  const request = requestIdleCallback((deadline) => work(() => deadline.timeRemaining() > MARGIN_MS));
  return () => cancelIdleCallback(request);
}

/** Repeats a short `step` while nothing is being drawn, until it gives false. Gives a function that stops it. */
export function repeatWhenIdle(step) {
  let cancel = whenIdle(function work(hasTime) {
    let hasMore;
    do hasMore = step();
    while (hasMore && hasTime());
    if (hasMore) cancel = whenIdle(work);
  });
  return () => cancel();
}
