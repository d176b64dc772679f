// The operator's commands, run as a shell would run them.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { envWith } from './serverProcess.js';

export const CLI = fileURLToPath(new URL('../../server/scripts/cli.js', import.meta.url));

/** Commands under the given settings. `args` is a list, and `input` is standard input. */
export function operatorOf(settings) {
  const attempt = (args, input = '') =>
    new Promise((resolve) => {
      const options = { env: envWith(settings), cwd: tmpdir() };
      const child = execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
      child.stdin.end(input);
    });
  return {
    /** Gives what a command that must succeed printed. */
    async run(args, input) {
      const { code, stdout, stderr } = await attempt(args, input);
      assert.equal(code, 0, stderr);
      return stdout;
    },
    /** The command must fail in these words, with no stack trace. */
    async isRefused(args, words, input) {
      const { code, stderr } = await attempt(args, input);
      assert.equal(code, 1);
      assert.match(stderr, words);
      assert.doesNotMatch(stderr, /^\s+at /m);
    },
  };
}
