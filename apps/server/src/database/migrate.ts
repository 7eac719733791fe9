import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { StartRefusal } from '../refusal';
import type { Database } from './database';

const MIGRATION_LOCK = 7_461_670;

/** Servers that start together take turns, and the later ones find nothing left to do. */
export function applyMigrations(database: Database): Promise<void> {
  const config = { migrationsFolder: MIGRATIONS_DIR };
  return database.borrow('reports', async (db) => {
    await db.$client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    try {
      await migrate(db, config);
      const applied = await db.$client.query('select from drizzle.__drizzle_migrations');
      if (applied.rows.length > readMigrationFiles(config).length) {
        throw new StartRefusal('This database was written by a newer release. Upgrade this server.');
      }
    } finally {
      await db.$client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]);
    }
  });
}
