// What only a real socket shows.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { assertRefused, clientOf, signUp } from '../support/backends.js';
import { contacts } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';

const GZIPPED = { headers: { 'Content-Encoding': 'gzip' } };
const NAVIGATION = { headers: { Accept: 'text/html,*/*' } };
const SCRIPT = `entry-${'0a'.repeat(16)}.js`;

describe('HTTP', () => {
  let webDir;
  let server;
  let owner;

  before(async () => {
    webDir = await mkdtemp(join(tmpdir(), '.trade-show-web-'));
    await mkdir(join(webDir, '_expo'));
    await writeFile(join(webDir, 'index.html'), '<title>App</title>');
    await writeFile(join(webDir, '_expo', SCRIPT), 'start()');
    await writeFile(join(webDir, '_expo', `${SCRIPT}.br`), 'made by the build');
    server = await startServer({ WEB_DIR: webDir, DEFAULT_PLAN: 'paid' });
    owner = await signUp(server);
  });
  after(() => Promise.all([server.stop(), rm(webDir, { recursive: true })]));

  async function rawGet(path, headers, agent) {
    const request = get(server.url + path, {
      agent,
      headers: { Authorization: `Bearer ${owner.token}`, 'Accept-Encoding': 'gzip', ...headers },
    });
    const [response] = await once(request, 'response');
    return { headers: response.headers, body: await buffer(response), isReused: request.reusedSocket };
  }

  it('sends three headers with a small answer, and keeps the connection', async (t) => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    t.after(() => agent.destroy());
    const { headers, body } = await rawGet('/me', {}, agent);
    assert.deepEqual(
      { ...headers },
      { 'cache-control': 'no-store', 'content-type': 'application/json', 'content-length': String(body.length) },
    );
    assert.equal((await rawGet('/me', {}, agent)).isReused, true);
  });

  it('takes and gives gzip', async () => {
    assert.equal((await owner.http.post('/sync/push', gzipSync(JSON.stringify({ changes: contacts(30) })), GZIPPED)).status, 200);
    assert.equal(JSON.parse(gunzipSync((await rawGet('/sync/pull')).body)).records.length, 30);
  });

  it('refuses a gzip bomb, a flood of values and what it cannot decode', async () => {
    const push = (body, options) => owner.http.post('/sync/push', body, options);
    assertRefused(await push(Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10_000_000, ' ')))), GZIPPED), 413, 'too_large');
    assertRefused(await push('['.repeat(4_000_000) + ']'.repeat(4_000_000)), 413, 'too_large');
    assertRefused(await push(`{"changes":[],"values":[${'0,'.repeat(1_000_000)}0]}`), 413, 'too_large');
    assertRefused(await push('not gzip', GZIPPED), 400, 'invalid');
    assertRefused(await push('{"changes":[]}', { headers: { 'Content-Encoding': 'zip' } }), 400, 'invalid');
    assertRefused(await owner.http.get('/cards/%E0%A4%A'), 400, 'invalid');
    assertRefused(await owner.http.get('/sync/pull?since=a&since=b'), 410, 'cursor_unknown');
  });

  it('lets a page from another origin call it, and read refusals', async () => {
    const Origin = 'https://app.example';
    const { http } = clientOf(server);
    const asking = { Origin, 'Access-Control-Request-Method': 'PUT', 'Access-Control-Request-Headers': 'authorization' };
    const preflight = await http.options('/cards/me', { headers: asking });
    assert.deepEqual([preflight.status, preflight.headers['access-control-allow-headers']], [204, 'authorization']);
    assert.equal((await http.get('/me', { headers: { Origin } })).headers['access-control-allow-origin'], '*');
  });

  it("sends the build's own compressed file to a browser that takes it", async () => {
    const { headers, body } = await rawGet(`/_expo/${SCRIPT}`, { 'Accept-Encoding': 'gzip, br' });
    assert.deepEqual([headers['content-encoding'], String(body)], ['br', 'made by the build']);
    assert.match(headers['content-type'], /javascript/);
    assert.match(headers['cache-control'], /immutable/);
    assert.equal(String((await rawGet(`/_expo/${SCRIPT}`)).body), 'start()');
  });

  it("serves the web app at its own links, under a content policy, but not at the API's", async () => {
    const { http } = clientOf(server);
    for (const path of ['/', '/exhibitions/42', '/my-card', '/settings/sync?from=badge']) {
      const { data, headers } = await http.get(path, NAVIGATION);
      assert.deepEqual([data, headers['cache-control']], ['<title>App</title>', 'no-cache']);
      assert.match(headers['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
    }
    assertRefused(await http.get('/me', NAVIGATION), 401, 'unauthorized');
    for (const path of ['/sync/other', '/_expo/missing.js', '/..%2f..%2fserver.sqlite'])
      assertRefused(await http.get(path, NAVIGATION), 404, 'not_found');
    assertRefused(await http.get('/exhibitions'), 404, 'not_found');
  });
});

describe('The limit on sign-ups from one address', () => {
  /** Uses up one forwarded address's allowance, and gives the answer to another's first try. */
  async function afterFlood(t, env) {
    const server = await startServer(env);
    t.after(server.stop);
    const tryFrom = (address) => clientOf(server).http.post('/auth/sign-up', {}, { headers: { 'X-Forwarded-For': address } });
    for (let count = 0; count < 120; count++) assertRefused(await tryFrom('192.0.2.1'), 400, 'invalid');
    const refused = await tryFrom('192.0.2.1');
    assertRefused(refused, 429, 'rate_limited');
    assert.match(refused.headers['retry-after'], /^\d\d?$/);
    return tryFrom('192.0.2.2');
  }

  it('ignores a forwarded address by default', async (t) => assertRefused(await afterFlood(t), 429, 'rate_limited'));
  it('counts forwarded addresses behind a trusted proxy', async (t) =>
    assertRefused(await afterFlood(t, { TRUST_PROXY: '1' }), 400, 'invalid'));
});
