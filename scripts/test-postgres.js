// Runs the server's tests, or those named, on PostgreSQL as well.
import { withPostgres } from './lib/postgres.js';
import { main, runNode } from './lib/tools.js';

await main((paths) =>
  withPostgres((url) =>
    runNode(
      'The run on PostgreSQL',
      ['scripts/test.js', ...(paths.length ? paths : ['test/server', 'test/processes', 'test/commands/accounts.test.js'])],
      { env: { TEST_DATABASE_URL: url } },
    ),
  ),
);
