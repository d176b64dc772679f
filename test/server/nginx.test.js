// The server behind nginx, configured as the manual says, less the certificate.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../scripts/lib/postgres.js';
import { clientOf, signUp } from '../support/backends.js';
import { contact, contacts, namesIn } from '../support/changes.js';
import { startServer } from '../support/serverProcess.js';

const NGINX = ['nginx', '/usr/sbin/nginx'].find((path) => !spawnSync(path, ['-v']).error);

async function startNginx(t, server) {
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-nginx-'));
  await chmod(folder, 0o755);
  const port = await freePort();
  const site = /```nginx\n([^`]+)```/
    .exec(await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8'))[1]
    .replace(/listen .*/, `listen 127.0.0.1:${port};`)
    .replaceAll(/ssl_certificate.*/g, '')
    .replace('http://127.0.0.1:3000', server.url);
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`).join(' ');
  await writeFile(join(folder, 'nginx.conf'), `daemon off; pid pid; events {} http { access_log off; ${paths} ${site} }`);
  const nginx = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: ['ignore', 'ignore', 'inherit'] });
  const ended = once(nginx, 'close');
  t.after(() => (nginx.kill(), ended.then(() => rm(folder, { recursive: true }))));
  const url = `http://127.0.0.1:${port}`;
  while (nginx.exitCode === null && !(await fetch(`${url}/health`).catch(() => null))) await sleep(50);
  return { url };
}

it('holds a wait and streams an export through nginx', { skip: !NGINX && 'needs nginx' }, async (t) => {
  const server = await startServer({ DEFAULT_PLAN: 'paid', TRUST_PROXY: '1' });
  t.after(server.stop);
  const { token } = await signUp(server);
  const owner = clientOf(await startNginx(t, server), token);
  const { head } = (await owner.push(contacts(1000))).data;
  const waiting = owner.pull({ since: head, wait: 55 });
  await sleep(200);
  await owner.push([contact('Live')]);
  assert.deepEqual(namesIn(await waiting), ['Live']);
  assert.equal((await owner.http.get('/export')).data.contact.length, 1001);
});
