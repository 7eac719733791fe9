import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runSql } from '../test/databases';
import { freePort, PostgresCluster, postgresTool } from '../test/postgres-cluster';
import { openDatabaseLink } from './database-link';
import { atOnce, IS_LONG, startFleet } from './fleet';
import { Traffic } from './traffic';

const SERVERS = 2;
const REPEATS = IS_LONG ? 5 : 1;

const primary = await PostgresCluster.create();
const standby = new PostgresCluster(await freePort());
const link = await openDatabaseLink(primary.port);
const fleet = await startFleet(SERVERS, { DATABASE_URL: link.url });
afterAll(async () => {
  await fleet.stop();
  link.close();
  await Promise.all([primary.remove(), standby.remove()]);
});

const till = await fleet.operator.newTill();
const holder = await fleet.operator.newHolder(50_000);
const tag = await holder.link({ dailyLimitCents: 50_000 });

/** Calls that start at different moments of an outage must each get a 503. Only the long form times them. */
async function expectUnavailable() {
  const calls = [
    (turn: number) => fleet.via(turn, till).authorize(tag, 1),
    (turn: number) => fleet.via(turn, till).reverse(randomUUID()),
    (turn: number) => fleet.via(turn, till).refund(randomUUID(), 1),
  ];
  await atOnce(12, async (turn) => {
    await sleep(turn * 150);
    const sentAt = performance.now();
    const { status, headers } = await calls[turn % calls.length](turn);
    expect({ status, retryAfter: headers['retry-after'] }).toEqual({ status: 503, retryAfter: '1' });
    if (IS_LONG) expect(performance.now() - sentAt, `call ${turn}`).toBeLessThan(2000);
  });
}

async function expectEveryServerBack() {
  await atOnce(SERVERS, async (turn) => {
    await expect.poll(() => fleet.via(turn, till).buy(tag, 1)).toBe('approved');
    await expect.poll(async () => (await fleet.via(turn, holder).send('GET', '/account')).status).toBe(200);
  });
}

async function underLoad(repeats: number, outage: () => Promise<unknown>) {
  const traffic = await Traffic.start(fleet);
  onTestFinished(() => traffic.abandon());
  for (let repeat = 0; repeat < repeats; repeat++) {
    await traffic.waitForAnswers(50);
    await outage();
    await expectEveryServerBack();
  }
  await traffic.waitForAnswers(50);
  await traffic.stopAndVerify();
  expect(traffic.resent).toBeGreaterThan(0);
}

test.for(['fast', 'immediate'])('servers ride out a restart of PostgreSQL (%s)', (mode) =>
  underLoad(REPEATS, async () => {
    await primary.control('-m', mode, 'stop');
    await expectUnavailable().finally(() => primary.start());
  }),
);

test('servers ride out cut connections', () => underLoad(10 * REPEATS, async () => link.cut()));

test('servers ride out connections that PostgreSQL ends', () =>
  underLoad(10 * REPEATS, () =>
    runSql(
      primary.url,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = 'prepaid-tag'`,
    ),
  ));

test('servers ride out a database that accepts and never answers', () =>
  underLoad(REPEATS, async () => {
    link.freeze();
    await expectUnavailable().finally(link.thaw);
  }));

async function waitForStandby() {
  const states = async () => (await runSql(primary.url, 'select sync_state from pg_stat_replication')).rows;
  await expect.poll(states).toEqual([{ sync_state: 'sync' }]);
}

// Last, because it leaves the primary dead.
test('nothing is answered before a synchronous standby has it, and its promotion loses nothing', async () => {
  await postgresTool('pg_basebackup', ['-d', primary.url, '-D', standby.directory, '-R', '-N', '-c', 'fast']);
  await standby.start();
  primary.configure({ synchronous_standby_names: '*' });
  await primary.control('reload');
  await waitForStandby();

  await standby.control('-m', 'fast', 'stop');
  expect(await till.buy(tag, 1)).toBe('unavailable');
  await standby.start();
  await waitForStandby();

  await underLoad(1, async () => {
    await primary.control('-m', 'immediate', 'stop');
    await expectUnavailable();
    link.pointAt(standby.port);
    expect(await till.buy(tag, 1), 'on a standby not yet promoted').toBe('unavailable');
    await standby.control('promote');
  });
});
