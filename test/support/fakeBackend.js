// The server's real routes and services over an in-memory database, as an axios adapter. It opens no socket, and
// sets timers only on its clock.
import { json } from 'node:stream/consumers';
import { migrate } from '../../server/db/migrate.js';
import { openSqlite } from '../../server/db/sqlite.js';
import { Refusal } from '../../server/refusal.js';
import { failureAnswer, ROUTES } from '../../server/routes/index.js';
import { createServices } from '../../server/services/index.js';

const CHEAPEST_PASSWORD_COST = 4;
const FAULTS = ['over_limit', 'server_error', 'timeout', 'unreachable', 'lost_answer'];

const MATCHERS = ROUTES.map((route) => ({ route, pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`) }));

async function migratedDatabase() {
  const database = openSqlite(':memory:');
  await migrate(database);
  const bytes = await database.serialize();
  await database.close();
  return bytes;
}
let template;

function parseBody(text, { bodyBytes }) {
  if (!text) return undefined;
  if (Buffer.byteLength(text) > bodyBytes) throw new Refusal('too_large');
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid');
  }
}

async function respond(services, { method, url, params, headers, data, signal }) {
  const { route, pattern } = MATCHERS.find((matcher) => matcher.route.method === method && matcher.pattern.test(url)) ?? {};
  let hangUp;
  try {
    if (!route) throw new Refusal('not_found');
    const caller = route.isPublic ? {} : await services.sessions.authenticate(headers.Authorization);
    const query = Object.fromEntries(
      Object.entries(params ?? {}).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]])),
    );
    const { pieces, ...answer } = await route.handle(services, {
      ...caller,
      query,
      params: { ...pattern.exec(url).groups },
      body: parseBody(data, route),
      onHangUp: (listener) => (signal?.aborted ? listener() : signal?.addEventListener('abort', (hangUp = listener))),
    });
    return pieces ? { body: await json(pieces) } : answer;
  } catch (error) {
    return failureAnswer(error, route);
  } finally {
    if (hangUp) signal.removeEventListener('abort', hangUp);
  }
}

/** Services whose push applies nothing and finds every change over the limit. */
function refusingEveryChange(services) {
  const push = async (account, input) => ({
    ...(await services.sync.push(account, { ...input, changes: [] })),
    results: input.changes.map(() => ({ status: 'over_limit' })),
  });
  return { ...services, sync: { ...services.sync, push } };
}

const noAnswer = (code) => Object.assign(new Error('The fake server did not answer.'), { code });

function checked(fault) {
  if (!FAULTS.includes(fault)) throw new Error(`A fault is one of ${FAULTS.join(', ')}.`);
  return fault;
}

/**
 * `clock` has `now`, and for pulls that wait `setTimeout` and `clearTimeout`. `random` is like Math.random, and `from` is a snapshot to start with.
 * `defaultPlan`, `isSignUpOpen`, `quotas`, `plansUrl` and `contact` are the server's settings.
 *
 * A `timeout` comes at once and applies nothing; a `lost_answer` is a time-out after the call was applied.
 */
export async function createFakeBackend({ random, from, ...settings } = {}) {
  const randomBytes = random && ((count) => Buffer.from(Array.from({ length: count }, () => Math.floor(random() * 256))));
  const queuedFaults = [];
  let standingFault = null;

  async function start(bytes) {
    const database = openSqlite(bytes);
    return {
      database,
      underWay: new Set(),
      services: await createServices({ database, randomBytes, passwordCost: CHEAPEST_PASSWORD_COST, ...settings }),
    };
  }

  async function stop({ database, services, underWay }) {
    await services.stop();
    await Promise.all(underWay);
    await database.close();
  }

  let server = await start(from ?? (await (template ??= migratedDatabase())));

  function faultFor({ url }) {
    const applies = (fault) => fault && (fault !== 'over_limit' || url === '/sync/push');
    if (applies(queuedFaults[0])) return queuedFaults.shift();
    return applies(standingFault) ? standingFault : null;
  }

  async function answerTo(request, fault) {
    if (fault === 'server_error') return new Refusal('server_error').answer;
    const { services, underWay } = server;
    const answer = respond(fault === 'over_limit' ? refusingEveryChange(services) : services, request);
    underWay.add(answer);
    return answer.finally(() => underWay.delete(answer));
  }

  return {
    async adapter(config) {
      const fault = faultFor(config);
      if (fault === 'unreachable') throw noAnswer('ERR_NETWORK');
      if (fault === 'timeout') throw noAnswer('ECONNABORTED');
      const { status = 200, headers = {}, body } = await answerTo(config, fault);
      // A wait that outlasts the link gets no answer.
      if (config.params?.wait && standingFault === 'unreachable') throw noAnswer('ERR_NETWORK');
      if (fault === 'lost_answer') throw noAnswer('ECONNABORTED');
      return { status, headers, data: JSON.stringify(body) ?? '', config };
    },
    /** Fails the next calls. `over_limit` waits for a push. */
    failNext: (fault, times = 1) => void queuedFaults.push(...Array(times).fill(checked(fault))),
    /** Fails every call, until it is given null. */
    setFault: (fault) => void (standingFault = fault && checked(fault)),
    setPlan: (email, plan) => server.services.accounts.setPlan(email, plan),
    snapshot: () => server.database.serialize(),
    async restore(snapshot) {
      const replaced = server;
      server = await start(snapshot);
      await stop(replaced);
    },
    get services() {
      return server.services;
    },
    close: () => stop(server),
  };
}
