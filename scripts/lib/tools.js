// Runs the project's tools alike in every shell. It uses only Node's own modules, since it runs before the install.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = resolve(fileURLToPath(new URL('../..', import.meta.url)));

const PASSED_SIGNALS = ['SIGINT', 'SIGTERM'];
const NO_EXPO_SERVICES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const readJson = (path) => JSON.parse(readFileSync(resolve(ROOT, path), 'utf8'));

/** The file itself, or every file below the folder, by full path and in order. */
export function filesAt(path) {
  const full = resolve(ROOT, path);
  if (!statSync(full).isDirectory()) return [full];
  return readdirSync(full)
    .sort()
    .flatMap((name) => filesAt(join(full, name)));
}

/** Rejects if the program fails. Signals are passed on, so that this process lives to clean up. */
export async function run(name, command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...NO_EXPO_SERVICES, ...env },
    ...options,
  });
  const passOn = (signal) => child.kill(signal);
  for (const signal of PASSED_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit').finally(() => PASSED_SIGNALS.forEach((signal) => process.off(signal, passOn)));
  if (code !== 0) throw new Error(`${name} ${code === null ? 'was stopped' : 'failed'}.`);
}

export const runNode = (name, args, options) => run(name, process.execPath, args, options);

/** Runs an installed package's command of the same name. */
export function runTool(name, args, options) {
  const folder = join(ROOT, 'node_modules', name);
  const { bin } = readJson(join(folder, 'package.json'));
  return runNode(name, [join(folder, bin[name] ?? bin), ...args], options);
}

/** Runs a script's work, and ends with one plain line if that fails. */
export async function main(work) {
  try {
    await work(process.argv.slice(2));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
