// npm runs this to make the package, by `npm pack` or from a git address, and also after every install in a checkout.
import { resolve } from 'node:path';
import { installIfMissing } from './lib/install.js';
import { main, ROOT } from './lib/tools.js';
import { buildWebIfStale } from './lib/webBuild.js';

const isOwnProject = resolve(process.env.npm_config_local_prefix ?? ROOT) === ROOT && !process.env.npm_config_global;
const isCheckoutInstall = isOwnProject && !['pack', 'publish'].includes(process.env.npm_command);

await main(async () => {
  if (isCheckoutInstall) return;
  await installIfMissing();
  await buildWebIfStale();
});
