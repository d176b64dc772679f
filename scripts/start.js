// From a fresh clone to a running app.
import { installIfMissing } from './lib/install.js';
import { main } from './lib/tools.js';
import { buildWebIfStale } from './lib/webBuild.js';

await main(async () => {
  await installIfMissing();
  await buildWebIfStale();
  await import('../server/index.js');
});
