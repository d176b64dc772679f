// A bad network between the phones and the server. It holds requests and answers until the schedule lets them go.
const FAULTS = {
  none: 30,
  lostRequest: 2,
  lostAnswer: 5,
  repeated: 2,
  late: 3,
  slowRequest: 4,
  slowAnswer: 5,
  serverError: 1,
  loginPage: 1,
  tooLarge: 1,
  reset: 2,
};

const timeOut = () => Promise.reject(Object.assign(new Error('No answer.'), { code: 'ECONNABORTED' }));
const reset = () => Promise.reject(Object.assign(new Error('Reset.'), { code: 'ECONNRESET' }));
const page = (config, status) => ({ status, headers: {}, data: '<html>Log in to the hall Wi-Fi</html>', config });

/**
 * A slow link in virtual time, as `link(config, send)`. It resets all its connections `everyMs`, and any connection
 * that has carried `afterBytes` one way. `weigh(text)` gives the bytes of a body on the wire.
 */
export const cuttingLink =
  (time, { roundTripMs, bytesPerSecond, everyMs, afterBytes = Infinity, weigh = (text) => text.length }) =>
  (config, send) =>
    new Promise((resolve) => {
      const connection = new AbortController();
      const timers = [];
      const cut = () => end(reset);
      const after = (ms, work) => connection.signal.aborted || timers.push(time.setTimeout(work, ms));

      function end(outcome) {
        if (connection.signal.aborted) return;
        timers.forEach(time.clearTimeout);
        config.signal?.removeEventListener('abort', cut);
        connection.abort();
        resolve(outcome());
      }

      function carry(text, arrive) {
        const bytes = text ? weigh(text) : 0;
        after(roundTripMs / 2 + (Math.min(bytes, afterBytes) * 1000) / bytesPerSecond, bytes > afterBytes ? cut : arrive);
      }

      config.signal?.addEventListener('abort', cut);
      after(config.timeout, () => end(timeOut));
      if (everyMs) after(everyMs - (time.now() % everyMs), cut);
      const carryBack = (answer) => carry(answer.data, () => end(() => ({ ...answer, config })));
      carry(config.data, () => send({ ...config, signal: connection.signal }).then(carryBack, cut));
    });

/** `serve(config)` is the server. `log` hears what happens to each request. Once it is calm, all go by `link` if that is set. */
export function createNetwork({ random, serve, log }) {
  const held = [];
  const hold = (label, staleRequest) => new Promise((release) => held.push({ label, staleRequest, release }));

  const network = {
    isCalm: false,
    link: null,
    adapterFor: (name) => async (config) => {
      if (network.isCalm && network.link) return network.link(config, serve);
      const fault = network.isCalm ? 'none' : random.weighted(FAULTS);
      const label = `${name} ${config.url}`;
      log(`  ${label}: ${fault}`);
      if (fault === 'lostRequest') return timeOut();
      if (fault === 'serverError') return page(config, 502);
      if (fault === 'loginPage') return page(config, random.pick([200, 302, 401, 511]));
      if (fault === 'tooLarge' && config.url === '/sync/push' && JSON.parse(config.data).changes.length > 1)
        return page(config, 413);
      if (fault === 'repeated' || fault === 'late') hold(`a stale ${label}`, config).then(() => serve(config));
      if (fault === 'late') return timeOut();
      if (fault === 'slowRequest') await hold(label);
      const answer = await serve(config);
      if (fault === 'slowAnswer') await hold(`the answer to ${label}`);
      if (fault === 'reset') return reset();
      return fault === 'lostAnswer' ? timeOut() : answer;
    },
    /** The changes in pushes that will yet arrive, though nobody waits for their answer. */
    staleChanges: () => held.flatMap(({ staleRequest }) => JSON.parse(staleRequest?.data ?? '{}').changes ?? []),
    /** Lets one held message go, and says whether there was one. */
    releaseOne() {
      const [message] = held.splice(random.below(held.length), 1);
      if (message) log(`${message.label} arrives`);
      message?.release();
      return Boolean(message);
    },
  };
  return network;
}
