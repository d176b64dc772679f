import { installIfMissing } from './lib/install.js';
import { main } from './lib/tools.js';
import { buildWeb } from './lib/webBuild.js';

await main(async () => {
  await installIfMissing();
  await buildWeb();
});
