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
};

const timeOut = () => Promise.reject(Object.assign(new Error('No answer.'), { code: 'ECONNABORTED' }));
const page = (config, status) => ({ status, headers: {}, data: '<html>Log in to the hall Wi-Fi</html>', config });

/** `serve(config)` is the server. `log` hears what happens to each request. */
export function createNetwork({ random, serve, log }) {
  const held = [];
  const hold = (label) => new Promise((release) => held.push({ label, release }));

  const network = {
    isCalm: false,
    adapterFor: (name) => async (config) => {
      const fault = network.isCalm ? 'none' : random.weighted(FAULTS);
      const label = `${name} ${config.url}`;
      log(`  ${label}: ${fault}`);
      if (fault === 'lostRequest') return timeOut();
      if (fault === 'serverError') return page(config, 502);
      if (fault === 'loginPage') return page(config, random.pick([200, 302, 401, 511]));
      if (fault === 'tooLarge' && config.url === '/sync/push' && JSON.parse(config.data).changes.length > 1)
        return page(config, 413);
      if (fault === 'repeated' || fault === 'late') hold(`a stale ${label}`).then(() => serve(config));
      if (fault === 'late') return timeOut();
      if (fault === 'slowRequest') await hold(label);
      const answer = await serve(config);
      if (fault === 'slowAnswer') await hold(`the answer to ${label}`);
      return fault === 'lostAnswer' ? timeOut() : answer;
    },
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
