import type pg from 'pg';
import type { Queries } from './database';

/**
 * Sends the statements in one write, and resolves to the rows of each. They run in order, each with its own
 * snapshot. Within a transaction, one that fails turns a commit behind it into a rollback.
 */
export async function inOneRoundTrip(db: Queries, statements: pg.QueryConfig[]): Promise<unknown[][]> {
  // The embedded database's connection has no socket to hold back.
  const socket: { cork?(): void; uncork?(): void } = (db.$client as pg.Client).connection.stream;
  socket.cork?.();
  const results = statements.map((statement) => db.$client.query(statement));
  socket.uncork?.();
  return (await Promise.all(results)).map(({ rows }) => rows as unknown[]);
}
