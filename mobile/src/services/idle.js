const PAUSE_MS = 16;
const MARGIN_MS = 4;

/** Runs `work` when nothing is being drawn, handing it a test of whether it may go on. Gives a function that cancels it. */
export function whenIdle(work) {
  // Safari has no idle callbacks.
  if (!globalThis.requestIdleCallback) {
    const timer = setTimeout(work, PAUSE_MS, () => false);
    return () => clearTimeout(timer);
  }
  const request = requestIdleCallback((deadline) => work(() => deadline.timeRemaining() > MARGIN_MS));
  return () => cancelIdleCallback(request);
}
