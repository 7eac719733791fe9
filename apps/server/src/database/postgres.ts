import pg from 'pg';
import type { Driver, PoolName } from './database';

const PURCHASE_LANES = 3;

/** Short enough that a terminal hears within 2 seconds that the database is away. */
const PURCHASE_TIMEOUT_MS = 1500;

const POOLS: Record<PoolName, pg.PoolConfig> = {
  purchases: {
    max: PURCHASE_LANES,
    connectionTimeoutMillis: PURCHASE_TIMEOUT_MS,
    query_timeout: PURCHASE_TIMEOUT_MS,
  },
  general: { max: 10, connectionTimeoutMillis: 10_000, query_timeout: 15_000 },
  reports: { max: 2, connectionTimeoutMillis: 60_000 },
};

// Whatever the database's own defaults, a commit is on disk before it is answered, and a frozen server
// gives its accounts back.
const SESSION_SETTINGS = `
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off';
  set idle_in_transaction_session_timeout = '10s';
  set datestyle = 'ISO';
  set timezone = 'UTC';
  set jit = off`;

function openPool(connectionString: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    connectionString,
    application_name: 'prepaid-tag',
    pipeline: true,
    keepAlive: true,
    idleTimeoutMillis: 60_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it; its types lag behind
    onConnect: (client) => {
      client.on('error', leaveToNextQuery);
      return client.query(SESSION_SETTINGS);
    },
  });
  return pool.on('error', leaveToNextQuery);
}

/** A lost connection also fails its queries, or leaves the pool. Without a listener it would end the process. */
function leaveToNextQuery(): void {}

export function postgresDriver(connectionString: string): Driver {
  const pools: Record<PoolName, pg.Pool> = {
    purchases: openPool(connectionString, POOLS.purchases),
    general: openPool(connectionString, POOLS.general),
    reports: openPool(connectionString, POOLS.reports),
  };
  return {
    purchaseLanes: PURCHASE_LANES,
    connect: (pool) => pools[pool].connect(),
    close: async () => void (await Promise.all(Object.values(pools).map((pool) => pool.end()))),
  };
}
