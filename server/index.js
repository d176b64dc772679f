import { loadConfig } from './config/index.js';
import { serve } from './serve.js';

try {
  await serve(loadConfig());
} catch (error) {
  console.error(`The server could not start. ${error.message || error.code}`);
  process.exit(1);
}
