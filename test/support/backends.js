// Runs one suite against the fake, the server on SQLite and, with TEST_DATABASE_URL, the server on PostgreSQL.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';
import { create as createHttpClient } from 'axios';
import { createServices } from '../../server/services/index.js';
import { createFakeBackend } from './fakeBackend.js';
import { startServer } from './serverProcess.js';
import { createTestDatabase, DATABASE_KINDS } from './testDatabase.js';

export const PASSWORD = 'a long password';
export const newEmail = () => `${randomUUID()}@fair.example`;

/** The API's calls, each giving axios's response whatever its status. A text or Buffer body is sent as it is. */
export function clientOf({ url = 'https://fake.example', adapter }, token) {
  const http = createHttpClient({
    baseURL: url,
    validateStatus: null,
    proxy: false,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    transformRequest: (body) => (typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body)),
    ...(adapter && { adapter }),
  });
  return {
    http,
    signIn: (email, password = PASSWORD) => http.post('/auth/sign-in', { email, password }),
    push: (changes, envelope) => http.post('/sync/push', { changes, ...envelope }),
    pull: (params) => http.get('/sync/pull', { params }),
  };
}

/** A client for a new account, with its `user` and `token`. */
export async function signUp(backend, fields) {
  const { status, data } = await clientOf(backend).http.post('/auth/sign-up', {
    email: newEmail(),
    password: PASSWORD,
    ...fields,
  });
  assert.equal(status, 201);
  return { ...clientOf(backend, data.token), ...data };
}

export function assertRefused({ status, data }, expectedStatus, code) {
  assert.deepEqual([status, data.code], [expectedStatus, code]);
  assert.match(data.message, /\w/);
}

/** The real server on a fresh database. `services` reach that database from outside, as the operator's commands do. */
export async function startRealBackend(kind, env) {
  const storage = await createTestDatabase(kind);
  const server = await startServer({ ...storage.env, ...env });
  const database = await storage.open();
  return {
    url: server.url,
    server,
    storage,
    database,
    services: await createServices({ database }),
    async close() {
      await Promise.all([server.stop(), database.close()]);
      await storage.drop();
    },
  };
}

function describeWith(title, start, suite) {
  describe(title, () => {
    const backend = {};
    before(async () => void Object.assign(backend, await start()));
    after(() => backend.close?.());
    suite(backend);
  });
}

/** `suite` gets an object that is filled in before its first test. */
export function onEachDatabase(title, suite, env) {
  for (const kind of DATABASE_KINDS)
    describeWith(
      `${title}, on ${kind}`,
      () => startRealBackend(kind, env),
      (backend) => suite(backend, kind),
    );
}

export function onEachBackend(title, suite, { defaultPlan = 'free', isSignUpOpen = true } = {}) {
  describeWith(`${title}, on the fake`, () => createFakeBackend({ defaultPlan, isSignUpOpen }), suite);
  onEachDatabase(title, suite, { DEFAULT_PLAN: defaultPlan, SIGN_UP: isSignUpOpen ? 'open' : 'closed' });
}
