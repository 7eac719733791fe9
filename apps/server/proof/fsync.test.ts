import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { embeddedDriver } from '../src/database/embedded';
import { readSettings } from '../src/service/settings';
import { startService } from '../src/service/start';
import { Operator } from '../test/actors';
import { scratchDirectory, SECRETS } from '../test/server-process';

test('the embedded database syncs its log to disk before each answer', { timeout: 180_000 }, async () => {
  const directory = scratchDirectory();
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  const driver = await embeddedDriver(join(directory, 'database'));
  const service = await startService(
    readSettings('real', { PORT: '0' }),
    { driver, secretKey: SECRETS.SECRET_KEY, operatorToken: SECRETS.OPERATOR_TOKEN },
    { write() {} },
  );
  onTestFinished(() => service.stop());
  const operator = new Operator(service.site.publicUrl, SECRETS.OPERATOR_TOKEN);
  const till = await operator.newTill();
  const holder = await operator.newHolder(5000);
  const tag = await holder.link();

  const log = join(directory, 'database', 'pg_wal');
  const isLog = (descriptor: number) =>
    fs.readdirSync(log).some((name) => fs.statSync(join(log, name)).ino === fs.fstatSync(descriptor).ino);
  const { fsyncSync } = fs;
  let logSyncs = 0;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    fsyncSync(descriptor);
    if (isLog(descriptor)) logSyncs++;
  });
  onTestFinished(() => spy.mockRestore());

  const purchases = Array.from({ length: 20 }, () => () => till.authorize(tag, 10));
  for (const write of [...purchases, () => holder.setStatus(tag, 'blocked')]) {
    logSyncs = 0;
    expect((await write()).status).toBe(200);
    expect(logSyncs).toBeGreaterThanOrEqual(1);
  }
});
