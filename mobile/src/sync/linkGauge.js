// Sizes batches and pages to what the link has just carried. Sizes are of the records as JSON, before compression.
export const MOST_BYTES = 1_000_000;
// Less than any record, so that one goes by itself.
const LEAST_BYTES = 100;
// Leaves a third of the time-out for a link that slows down.
const LONGEST_AIM_MS = 20_000;
const SAFE_SHARE = 0.8;
const STEP = 4;

/** A stretch is the time for which the link carries requests, from one failure to the next. */
export function createLinkGauge() {
  let maxBytes, ceiling, stretchMs, lastStretchMs, lastCarried;

  const resize = (bytes) => (maxBytes = Math.floor(Math.min(Math.max(bytes, LEAST_BYTES), ceiling)));

  /** What should fit in a stretch at the pace of the last request. It errs low, as a round trip does not grow with the size. */
  function fitting() {
    const aimMs = Math.min(SAFE_SHARE * Math.max(stretchMs, lastStretchMs), LONGEST_AIM_MS);
    return lastCarried.bytes * Math.min(aimMs / lastCarried.ms, STEP);
  }

  function endStretch(ms) {
    [lastStretchMs, stretchMs] = [stretchMs + ms, 0];
  }

  const gauge = {
    get maxBytes() {
      return maxBytes;
    },

    /** Starts at the most, since on a good link each further request costs a round trip and compresses worse. */
    reset() {
      [maxBytes, ceiling, stretchMs, lastStretchMs, lastCarried] = [MOST_BYTES, MOST_BYTES, 0, Infinity, null];
    },

    carried(bytes, ms) {
      lastCarried = { bytes, ms: Math.max(ms, 1) };
      stretchMs += lastCarried.ms;
      resize(Math.max(maxBytes, fitting()));
    },

    /** Gives whether the link had carried anything since it last failed. */
    failed(bytes, ms, { isTooSlow }) {
      const hadCarried = Boolean(lastCarried);
      endStretch(ms);
      resize(hadCarried && !isTooSlow ? fitting() : bytes / STEP);
      lastCarried = null;
      return hadCarried;
    },

    refused(bytes) {
      ceiling = bytes / 2;
      resize(ceiling);
    },
  };
  gauge.reset();
  return gauge;
}
