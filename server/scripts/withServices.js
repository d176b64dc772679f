import { openDatabase } from '../db/index.js';
import { createServices } from '../services/index.js';

/** Runs `work(services)` on the configured database, as one more process beside any running server. */
export async function withServices(config, work) {
  const database = await openDatabase(config);
  try {
    return await work(await createServices({ ...config, database }));
  } finally {
    await database.close();
  }
}
