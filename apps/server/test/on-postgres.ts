// Runs the server's tests on a PostgreSQL of their own. Arguments go to vitest.
import { spawnSync } from 'node:child_process';
import { PostgresCluster } from './postgres-cluster';

const cluster = await PostgresCluster.create({ max_connections: 400 });
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  process.exitCode =
    spawnSync('vitest', ['run', ...process.argv.slice(2)], { env, stdio: 'inherit' }).status ?? 1;
} finally {
  await cluster.remove();
}
