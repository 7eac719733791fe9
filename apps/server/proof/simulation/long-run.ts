// Operations follow one another, so a long simulation is shared over the cores, with a seed for each.
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { PostgresCluster } from '../../test/postgres-cluster';

const { SIMULATION_OPERATIONS = '1000000', SIMULATION_SEED } = process.env;
const seeds = SIMULATION_SEED
  ? [SIMULATION_SEED]
  : Array.from({ length: availableParallelism() }, () => String(randomInt(2 ** 31)));
const share = String(Math.ceil(Number(SIMULATION_OPERATIONS) / seeds.length));
console.log(`${share} operations from each of the seeds ${seeds.join(', ')}`);

// Nothing crashes here, so waiting for the disk would prove nothing.
const cluster = await PostgresCluster.create({ fsync: 'off', max_connections: 20 * seeds.length + 20 });
try {
  const exits = seeds.map((seed) => {
    const env = {
      ...process.env,
      TEST_DATABASE_URL: cluster.url,
      SIMULATION_OPERATIONS: share,
      SIMULATION_SEED: seed,
    };
    return once(spawn('vitest', ['run', 'proof/simulation'], { env, stdio: 'inherit' }), 'exit');
  });
  process.exitCode = (await Promise.all(exits)).every(([code]) => code === 0) ? 0 : 1;
} finally {
  await cluster.remove();
}
