import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { DatabaseAway, isDatabaseAway } from './errors';

export type Queries = NodePgDatabase & { $client: Pick<pg.ClientBase, 'query'> };

/** Purchases and long reports have connections of their own, so neither can take the last one from a block. */
export type PoolName = 'general' | 'purchases' | 'reports';

export interface Driver {
  /** How many batches of purchases are worth running at once. */
  purchaseLanes: number;
  connect(pool: PoolName): Promise<pg.PoolClient>;
  /** The upkeep that this kind of database does not do by itself. */
  maintain?(database: Database): Promise<void>;
  close(): Promise<void>;
}

/** Whatever the database's default: what is read after a lock must include all that was committed before it. */
export const BEGIN_WRITING = 'begin isolation level read committed';

const queriesOn = (client: Queries['$client']): Queries =>
  drizzle(client as pg.Client, { casing: 'snake_case' });

export class Database {
  /** For single statements. Never use it inside `transaction`: the embedded database has one connection. */
  readonly queries: Queries;
  readonly #queriesByClient = new WeakMap<pg.PoolClient, Queries>();

  constructor(readonly driver: Driver) {
    const query = (config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> =>
      this.borrow('general', (db) => db.$client.query(config, values));
    this.queries = queriesOn({ query } as Queries['$client']);
  }

  /** Lends a connection. If the work fails, whatever it began is rolled back. */
  async borrow<T>(pool: PoolName, work: (db: Queries) => Promise<T>): Promise<T> {
    const client = await this.driver.connect(pool).catch((error: unknown) => {
      throw new DatabaseAway(error);
    });
    let usable = true;
    try {
      return await work(this.#queriesOf(client));
    } catch (error) {
      // A connection that cannot even roll back is how a lost or timed-out database shows itself.
      usable = !isDatabaseAway(error) && (await client.query('rollback').then(Boolean, () => false));
      throw usable ? error : new DatabaseAway(error);
    } finally {
      client.release(!usable);
    }
  }

  transaction<T>(work: (db: Queries) => Promise<T>): Promise<T> {
    return this.#within('general', BEGIN_WRITING, work);
  }

  /** Several reads that must agree with each other. */
  snapshot<T>(work: (db: Queries) => Promise<T>, pool: PoolName = 'general'): Promise<T> {
    return this.#within(pool, 'begin isolation level repeatable read read only', work);
  }

  #within<T>(pool: PoolName, begin: string, work: (db: Queries) => Promise<T>): Promise<T> {
    return this.borrow(pool, async (db) => {
      await db.$client.query(begin);
      const result = await work(db);
      await db.$client.query('commit');
      return result;
    });
  }

  #queriesOf(client: pg.PoolClient): Queries {
    const queries = this.#queriesByClient.get(client) ?? queriesOn(client);
    this.#queriesByClient.set(client, queries);
    return queries;
  }
}
