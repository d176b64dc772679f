// Expo's development server, with the API beside it where a phone on the same network looks for it.
import { installIfMissing } from './lib/install.js';
import { main, runTool } from './lib/tools.js';

await main(async (args) => {
  await installIfMissing();
  process.env.HOST ||= '0.0.0.0';
  await import('../server/index.js');
  // The API stops when Expo does.
  await runTool('expo', ['start', ...args]).finally(() => process.emit('SIGTERM'));
});
