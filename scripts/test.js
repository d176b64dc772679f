// Runs the tests in the given files and folders. With none, it runs all that need nothing but Node.
import { join, sep } from 'node:path';
import { installIfMissing } from './lib/install.js';
import { filesAt, main, ROOT, runNode, runTool } from './lib/tools.js';
import { buildWebIfStale } from './lib/webBuild.js';

const isIn = (folder) => (file) => file.startsWith(join(ROOT, 'test', folder) + sep);
const isNativeScreen = isIn('app');
const needsBrowser = (file) => isIn('browser')(file) || isIn('package')(file);
const testsAt = (path) => filesAt(path).filter((file) => file.endsWith('.test.js'));

await main(async (args) => {
  const paths = args.filter((arg) => !arg.startsWith('-'));
  const nodeOptions = args.filter((arg) => arg.startsWith('-'));
  const files = paths.length ? paths.flatMap(testsAt) : testsAt('test').filter((file) => !needsBrowser(file));
  if (!files.length) throw new Error(`There are no tests in ${paths.join(', ')}.`);

  await installIfMissing();
  if (files.some(needsBrowser)) {
    await buildWebIfStale();
    // Each file runs a server and up to three browsers.
    nodeOptions.unshift('--test-concurrency=2');
  }
  const forNode = files.filter((file) => !isNativeScreen(file));
  const forJest = files.filter(isNativeScreen);
  if (forNode.length) await runNode('A test', ['--test', '--test-reporter=spec', ...nodeOptions, ...forNode]);
  if (forJest.length) await runTool('jest', ['--runTestsByPath', ...forJest]);
});
