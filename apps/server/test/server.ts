import { readFileSync } from 'node:fs';
import { afterAll, expect, inject } from 'vitest';
import type { Mode } from '../src/context';
import { memoryDriver } from '../src/database/embedded';
import { postgresDriver } from '../src/database/postgres';
import { readSettings } from '../src/service/settings';
import { startService } from '../src/service/start';
import { Operator } from './actors';
import { createPostgresDatabase, POSTGRES_URL } from './databases';
import { SECRETS } from './server-process';

const { SECRET_KEY, OPERATOR_TOKEN } = SECRETS;

/**
 * The real server on a new database, over real HTTP, for one test file. Call it at the top of the file.
 * Afterwards the books must balance, and nothing may have been logged as the server's fault.
 */
export async function serverForTests({ mode = 'real' as Mode, env = {}, expectsFaults = false } = {}) {
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : undefined;
  const driver = postgres
    ? postgresDriver(postgres.url)
    : await memoryDriver(new Blob([readFileSync(inject('templatePath'))]));
  const logs: string[] = [];
  const service = await startService(
    readSettings(mode, { PORT: '0', ...env }),
    { driver, secretKey: SECRET_KEY, operatorToken: OPERATOR_TOKEN },
    { write: (line) => logs.push(line) },
  );
  const { context, publicUrl: url } = service.site;
  const operator = new Operator(url, OPERATOR_TOKEN);

  afterAll(async () => {
    const audit = await operator.audit();
    await service.stop();
    await postgres?.drop();
    expect(audit).toEqual({ ok: true, problems: [] });
    if (!expectsFaults) expect(logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });

  const sql = async (text: string, values?: unknown[]) =>
    (await context.database.queries.$client.query(text, values)).rows;

  return {
    url,
    operator,
    context,
    logs,
    sql,
    databaseUrl: postgres?.url,
    /** Stops the clock at a time, or lets it run again. */
    setClock: (now: string | null) => void (context.clock.stoppedAt = now === null ? null : new Date(now)),
    /** Every row of every table, as text. */
    async dump() {
      const tables = await sql(`select tablename from pg_tables where schemaname = 'public' order by 1`);
      const rows = await Promise.all(
        tables.map(({ tablename }) => sql(`select t::text from "${tablename}" t order by 1`)),
      );
      return rows.flatMap((table) => table.map(({ t }) => t)).join('\n');
    },
  };
}
