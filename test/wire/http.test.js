// The app's API client and the compact encoding over real sockets.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { ANSWER_TYPE, encodePush, PUSH_TYPE } from '#common/wire/index.js';
import { createApi } from '#services/api.js';
import { contact, contacts, exhibition } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';
import { forged } from './messages.js';

describe('The compact encoding over HTTP', () => {
  let server;
  before(async () => (server = await startServer({ NODE_OPTIONS: '--max-old-space-size=200' })));
  after(() => server.stop());

  async function newAccount() {
    const { token } = await createApi({ server: server.url }).auth.signUp({
      email: `${randomUUID()}@example.com`,
      password: 'long enough',
    });
    const send = (path, { headers, ...more } = {}) =>
      fetch(server.url + path, { headers: { Authorization: `Bearer ${token}`, ...headers }, ...more });
    return { send, sync: createApi({ server: server.url, token }).sync };
  }

  it('gives the records that JSON gives, and rejects bad changes one by one', async () => {
    const { send, sync } = await newAccount();
    const changes = [
      { ...contact(), payload: { name: '李伟', badge: { colour: 'red' } } },
      contact(''),
      7,
      contact('A', { entityId: 3 }),
      ...contacts(5),
    ];
    const { results } = await sync.push({ since: null, changes });
    assert.deepEqual(
      results.slice(0, 5).map(({ status }) => status),
      ['applied', 'rejected', 'rejected', 'rejected', 'applied'],
    );
    const { records } = await sync.pull({});
    assert.deepEqual(records[0].payload.badge, { colour: 'red' });
    assert.deepEqual(records, (await (await send('/sync/pull')).json()).records);
  });

  it('is used only when asked for, and is compressed', async () => {
    const { send, sync } = await newAccount();
    await sync.push({ since: null, changes: contacts(20) });
    const headersFor = async (Accept) =>
      (await send('/sync/pull', { headers: { Accept, 'Accept-Encoding': 'gzip, br' } })).headers;
    assert.equal((await headersFor('*/*')).get('Content-Type'), 'application/json');
    const compact = await headersFor(ANSWER_TYPE);
    assert.deepEqual([compact.get('Content-Type'), compact.get('Content-Encoding')], [ANSWER_TYPE, 'br']);
  });

  it("lets the app read the server's errors", async () => {
    const { sync } = await newAccount();
    await assert.rejects(sync.pull({ since: 'nonsense' }), { code: 'cursor_unknown' });
    await assert.rejects(sync.push({ changes: contacts(1001) }), { code: 'too_large' });
    await assert.rejects(createApi({ server: server.url, token: 'stale' }).sync.pull({}), { code: 'unauthorized' });
    const { results } = await sync.push({ since: null, changes: Array.from({ length: 10 }, () => exhibition()) });
    assert.equal(results.at(-1).status, 'over_limit');
  });

  it('refuses malformed and oversized bodies plainly, in a small heap', async () => {
    const { send, sync } = await newAccount();
    const BODIES = [
      ['invalid', 'not gzip'],
      ['invalid', ''],
      ['invalid', gzipSync('{}')],
      ['invalid', encodePush({ changes: contacts(3) }).subarray(0, 60)],
      ['too_large', gzipSync(Buffer.alloc(60e6, ' '))],
      ['too_large', gzipSync('['.repeat(8e6))],
      ['too_large', gzipSync(forged([[], [[{}, [], null]], Array(3e6).fill(0)]))],
      ['too_large', gzipSync(forged([[], [[{}, Array(1e6).fill('a'), null]], [0, 0, 0], ['a', 0, '\x7f'.repeat(3e6)]]))],
    ];
    for (const [code, body] of BODIES) {
      const answer = await send('/sync/push', {
        method: 'POST',
        body,
        headers: { 'Content-Type': PUSH_TYPE, Accept: ANSWER_TYPE },
      });
      assert.equal((await answer.json()).code, code);
    }
    assert.deepEqual((await sync.pull({})).records, []);
  });

  it('takes a Wi-Fi login page for a foreign answer, whatever its status and type', async (test) => {
    let reply;
    const portal = createServer((_request, response) => response.writeHead(...reply).end('<html>Log in</html>'));
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    test.after(() => portal.close());
    const { sync } = createApi({ server: `http://127.0.0.1:${portal.address().port}`, token: 'any' });
    for (const status of [200, 302, 401, 511]) {
      for (const type of ['text/html', ANSWER_TYPE]) {
        reply = [status, { 'Content-Type': type, Location: '/login', Connection: 'close' }];
        await assert.rejects(sync.pull({}), { code: 'foreign_answer' });
        await assert.rejects(sync.push({ changes: contacts(1) }), { code: 'foreign_answer' });
      }
    }
  });
});
