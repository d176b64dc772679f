// The real server as a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SETTING_NAMES } from '../../server/config/index.js';

const ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url));

/** This process's environment, with `settings` in place of the developer's own. */
export function envWith(settings) {
  const inherited = Object.entries(process.env).filter(([name]) => !SETTING_NAMES.includes(name));
  return { ...Object.fromEntries(inherited), ...settings };
}

/** Resolves once it listens, and rejects with its output if it ends first. */
function launch([command, ...args], env, cwd, onOutput) {
  const child = spawn(command, args, { env, cwd, stdio: ['ignore', 'pipe', 'pipe'] });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  const ended = once(child, 'close')
    .then(([code]) => code)
    .finally(() => process.off('exit', killChild));
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        onOutput(text);
        const url = /^Listening on (\S+)\n/m.exec(output)?.[1];
        if (url) resolve({ child, ended, url });
      });
    }
    ended.then((code) => reject(new Error(`The server ended with code ${code}: ${output}`)), reject);
  });
}

/**
 * Starts the server with the given settings, on a free port and in a temporary folder unless they say otherwise.
 * It inherits no setting from the developer's shell or `.env`.
 */
export async function startServer(settings = {}, commandLine = [process.execPath, ENTRY]) {
  const folder = await mkdtemp(join(tmpdir(), 'trade-show-server-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  const env = envWith({ PORT: '0', DATA_DIR: join(folder, 'data'), ...settings });
  let output = '';
  const start = (more) => launch(commandLine, { ...env, ...more }, folder, (text) => (output += text));

  let running = await start().catch(async (error) => {
    await removeFolder();
    throw error;
  });
  const { url } = running;

  /** Gives the exit code, or null after SIGKILL. */
  function end(signal) {
    running.child.kill(signal);
    return running.ended;
  }

  return {
    url,
    dataDir: env.DATA_DIR,
    get pid() {
      return running.child.pid;
    },
    output: () => output,
    /** Ends the process and keeps its data, for `restart`. */
    kill: (signal = 'SIGKILL') => end(signal),
    /** Starts again at the same address, on the same data. */
    async restart(more) {
      await end('SIGTERM');
      running = await start({ PORT: new URL(url).port, ...more });
    },
    /** Stops cleanly and removes the temporary folder. */
    stop: () => end('SIGTERM').finally(removeFolder),
  };
}
