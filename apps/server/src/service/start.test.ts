import { once } from 'node:events';
import { readFileSync, rmSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { MANDATE, Operator } from '../../test/actors';
import { call } from '../../test/client';
import { createPostgresDatabase, POSTGRES_URL, runSql } from '../../test/databases';
import { runCommand, scratchDirectory, SECRETS, spawnServer } from '../../test/server-process';
import { checkSafeToServe, readSettings } from './settings';

const oneLine = (text: string) => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringMatching(`^error: .*${text}.*\n$`),
});

test.each([
  ['real', { PORT: '40x' }, 'PORT must be a number'],
  ['real', { HOST: 'not a host' }, 'HOST must be'],
  ['real', { SECRET_KEY: 'short' }, 'SECRET_KEY must be 32'],
  ['real', { PUBLIC_URL: 'pay.example.org' }, 'PUBLIC_URL must be'],
  ['real', { PUBLIC_URL: 'https://pay.example.org/app' }, 'without a path'],
  ['real', { PUBLIC_URL: 'http://pay.example.org' }, 'must be https'],
  ['real', { HOST: '0.0.0.0' }, 'must be https'],
  ['real', { PUBLIC_URL: 'https://pay.example.org' }, 'TRUST_PROXY must name'],
  ['real', { TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  ['real', { DATABASE_URL: 'postgres://db/money' }, 'required with DATABASE_URL'],
  ['demo', { HOST: '0.0.0.0' }, '--share'],
  ['fake', { HOST: '0.0.0.0' }, 'loopback only'],
] as const)('%s mode refuses %j', (mode, env, message) => {
  expect(() => checkSafeToServe(readSettings(mode, env), false)).toThrow(message);
});

test('a sound production setting is taken as people type it', () => {
  const env = {
    HOST: '::',
    PORT: ' 8080 ',
    PUBLIC_URL: 'https://Pay.Example.org/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
    DATA_DIR: '',
  };
  const settings = readSettings('real', env);
  checkSafeToServe(settings, false);
  expect(settings).toMatchObject({
    port: 8080,
    publicUrl: 'https://pay.example.org',
    dataDir: expect.stringMatching(/live$/),
  });
});

describe.skipIf(POSTGRES_URL)('on the embedded database', { timeout: 180_000 }, () => {
  const DATA_DIR = scratchDirectory();
  afterAll(() => rmSync(DATA_DIR, { recursive: true }));

  test('the demo keeps everything over a crash, and its bank finishes what was pending', async () => {
    const first = await spawnServer(['serve', '--demo'], { DATA_DIR });
    onTestFinished(async () => void (await first.stop()));
    const PORT = new URL(first.url).port;
    for (const name of ['secret-key', 'operator-token'])
      expect(statSync(join(DATA_DIR, name)).mode & 0o777).toBe(0o600);
    expect(await runCommand(['serve', '--demo'], { DATA_DIR })).toEqual(oneLine('Another server is using'));
    expect(await runCommand(['fake'], { PORT })).toEqual(oneLine(`Port ${PORT} is already in use`));

    const operator = new Operator(first.url, readFileSync(join(DATA_DIR, 'operator-token'), 'utf8').trim());
    const [till, holder] = [await operator.newTill(), await operator.newHolder()];
    const tag = (await holder.tryLink({ code: 'TAGS-2468-ABCD-0001' })).body;
    await holder.setStatus(tag, 'blocked');
    await holder.ok('PUT', '/mandate', MANDATE);
    await holder.topUp(5000);
    await first.stop('SIGKILL');

    const second = await spawnServer(['serve', '--demo'], { DATA_DIR, PORT });
    onTestFinished(async () => void (await second.stop()));
    await expect.poll(async () => (await holder.account()).balanceCents).toBe(5000);
    expect(await till.buy(tag, 100)).toBe('tag_blocked');
    expect((await holder.ok('GET', '/vendors')).items).toHaveLength(4);
  });

  test('a database refuses the other mode, another key and a missing key', async () => {
    expect(await runCommand(['serve'], { DATA_DIR })).toEqual(oneLine('holds demo money'));
    expect(await runCommand(['serve', '--demo'], { DATA_DIR, ...SECRETS })).toEqual(
      oneLine("not this database's own"),
    );
    rmSync(join(DATA_DIR, 'secret-key'));
    expect(await runCommand(['serve', '--demo'], { DATA_DIR })).toEqual(oneLine('no secret-key file'));
  });

  test('a shutdown answers the call in flight, ends the streams, and exits cleanly', async () => {
    const server = await spawnServer(['fake'], SECRETS);
    const holder = await server.operator.newHolder();
    const stream = await holder.listen();
    const headers = {
      authorization: `Bearer ${holder.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const inFlight = request(`${server.url}/mandate`, { method: 'PUT', headers });
    await once(inFlight, 'continue');

    const exitCode = server.stop();
    await stream.ended;
    const [response] = await once(inFlight.end(JSON.stringify(MANDATE)), 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
  });
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', { timeout: 180_000 }, () => {
  test('servers that start together migrate once, and an older release keeps off', async () => {
    const database = await createPostgresDatabase();
    onTestFinished(async () => void (await database.drop()));
    const env = { ...SECRETS, DATABASE_URL: database.url };
    const servers = await Promise.all([1, 2, 3].map(() => spawnServer(['serve', '--demo'], env)));
    for (const server of servers) {
      expect((await call(`${server.url}/health`, 'GET')).status).toBe(200);
      expect(await server.stop()).toBe(0);
    }
    await runSql(
      database.url,
      `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)`,
    );
    expect(await runCommand(['serve', '--demo'], env)).toEqual(oneLine('newer release'));
  });

  test('a database that cannot be opened is one line, without its password', async () => {
    const DATABASE_URL = Object.assign(new URL(POSTGRES_URL!), {
      password: 'hunter2',
      pathname: 'missing',
    }).href;
    const result = await runCommand(['serve'], { ...SECRETS, DATABASE_URL });
    expect(result).toEqual(oneLine('check DATABASE_URL'));
    expect(result.stderr).not.toContain('hunter2');
  });
});
