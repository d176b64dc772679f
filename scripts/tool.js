// Runs one of the project's tools, such as `eslint .`, installing it first if need be.
import { installIfMissing } from './lib/install.js';
import { main, runTool } from './lib/tools.js';

await main(async ([name, ...args]) => {
  await installIfMissing();
  await runTool(name, args);
});
