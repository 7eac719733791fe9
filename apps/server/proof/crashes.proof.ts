import { rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { PostgresCluster } from '../test/postgres-cluster';
import { scratchDirectory } from '../test/server-process';
import { IS_LONG, startFleet } from './fleet';
import { Traffic } from './traffic';

const KILLS = IS_LONG ? 100 : 4;

async function killUnderLoad(settings: Record<string, string>) {
  const fleet = await startFleet(1, settings);
  onTestFinished(async () => void (await fleet.stop()));
  const traffic = await Traffic.start(fleet);
  onTestFinished(() => traffic.abandon());
  for (let kill = 0; kill < KILLS; kill++) {
    await traffic.waitForAnswers(20 + kill);
    await fleet.crashAndRestart(0);
  }
  await traffic.waitForAnswers(20);
  await traffic.stopAndVerify();
  expect(traffic.resent).toBeGreaterThanOrEqual(KILLS);
}

test(`${KILLS} kills lose and double nothing on the embedded database`, async () => {
  const DATA_DIR = scratchDirectory();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  await killUnderLoad({ DATA_DIR });
});

test(`${KILLS} kills lose and double nothing on PostgreSQL`, async () => {
  const cluster = await PostgresCluster.create();
  onTestFinished(() => cluster.remove());
  await killUnderLoad({ DATABASE_URL: cluster.url });
});
