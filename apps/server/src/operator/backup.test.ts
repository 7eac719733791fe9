import { existsSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, POSTGRES_URL } from '../../test/databases';
import { postgresTool } from '../../test/postgres-cluster';
import {
  runCommand,
  scratchDirectory,
  SECRETS,
  spawnServer,
  type ServerProcess,
} from '../../test/server-process';

const { OPERATOR_TOKEN } = SECRETS;

async function serve(env: Record<string, string>) {
  const server = await spawnServer(['serve'], env);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

/** Makes a sale, and returns the check that a restored server carries on from there. */
async function trade({ operator }: ServerProcess) {
  const holder = await operator.newHolder(5000);
  const tag = await holder.link();
  const till = await operator.newTill();
  await till.buy(tag, 300);
  return async ({ url }: ServerProcess) => {
    holder.url = till.url = operator.url = url;
    expect(await till.buy(tag, 200)).toBe('approved');
    expect((await holder.account()).balanceCents).toBe(4500);
    expect((await holder.ok('GET', '/mandate')).last3).toBe('567');
    expect(await operator.audit()).toEqual({ ok: true, problems: [] });
  };
}

test.skipIf(POSTGRES_URL)(
  'a restored embedded database approves with the old PIN',
  { timeout: 180_000 },
  async () => {
    const scratch = scratchDirectory();
    onTestFinished(() => rmSync(scratch, { recursive: true }));
    const [live, backup, restored] = ['live', 'backup', 'restored'].map((name) => join(scratch, name));
    const env = { DATA_DIR: live, OPERATOR_TOKEN };
    const server = await serve(env);
    const expectCarriesOn = await trade(server);

    expect((await runCommand(['backup', backup], env)).stderr).toContain('Another server is using');
    expect(existsSync(backup)).toBe(false);
    await server.stop();
    expect((await runCommand(['backup', backup], env)).exitCode).toBe(0);
    expect((await runCommand(['restore', backup], env)).stderr).toContain('already has a database');
    rmSync(live, { recursive: true });

    expect((await runCommand(['restore', backup], { DATA_DIR: restored })).exitCode).toBe(0);
    await expectCarriesOn(await serve({ DATA_DIR: restored }));
  },
);

test.runIf(POSTGRES_URL)('a restored PostgreSQL dump approves with the old PIN', async () => {
  const [live, restored] = [await createPostgresDatabase(), await createPostgresDatabase()];
  const dump = join(tmpdir(), `${new URL(live.url).pathname}.dump`);
  onTestFinished(async () => {
    await Promise.all([live.drop(), restored.drop()]);
    rmSync(dump, { force: true });
  });
  const expectCarriesOn = await trade(await serve({ ...SECRETS, DATABASE_URL: live.url }));

  await postgresTool('pg_dump', ['--format=custom', `--file=${dump}`, live.url]);
  await postgresTool('pg_restore', ['--single-transaction', '--no-owner', `--dbname=${restored.url}`, dump]);
  await expectCarriesOn(await serve({ ...SECRETS, DATABASE_URL: restored.url }));
});
