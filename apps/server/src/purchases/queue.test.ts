import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../../test/databases';
import { serverForTests } from '../../test/server';
import { MAX_WAITING_PURCHASES, PurchaseQueue } from './queue';

const { operator, sql, databaseUrl } = await serverForTests({ expectsFaults: true });
const till = await operator.newTill();

test('purchases sent together share commits, and each sees the ones before it', async () => {
  const holder = await operator.newHolder(1000);
  const tags = [await holder.link(), await holder.link()];
  // Node accepts one new connection at a time, so open them first.
  await Promise.all(Array.from({ length: 100 }, () => till.send('GET', '/health')));
  const answers = await Promise.all(Array.from({ length: 100 }, (_, index) => till.buy(tags[index % 2], 30)));
  expect(answers.filter((answer) => answer === 'approved')).toHaveLength(33);
  expect((await holder.account()).balanceCents).toBe(10);
  const commits = await sql('select distinct xmin::text from transactions where account_id = $1', [
    holder.id,
  ]);
  expect(commits.length).toBeLessThan(100);
});

test('a purchase that the database refuses fails alone', async () => {
  await sql('alter table transactions add constraint unlucky check (amount_cents <> 13)');
  onTestFinished(async () => void (await sql('alter table transactions drop constraint unlucky')));
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  const answers = await Promise.all([11, 12, 13, 14, 15].map((cents) => till.buy(tag, cents)));
  expect(answers).toEqual(['approved', 'approved', 'internal_error', 'approved', 'approved']);
  expect((await holder.account()).balanceCents).toBe(948);
});

test.runIf(POSTGRES_URL)(
  'a held account stalls no stranger, and its own purchase can be resent',
  async () => {
    const [held, stranger] = [await operator.newHolder(1000), await operator.newHolder(1000)];
    const [heldTag, strangerTag] = [await held.link(), await stranger.link()];
    const rival = new pg.Client(databaseUrl);
    await rival.connect();
    await rival.query(`begin; select from accounts where id = '${held.id}' for update`);

    const requestId = randomUUID();
    const [refused, served] = await Promise.all([
      till.authorize(heldTag, 100, { requestId }),
      till.buy(strangerTag, 100),
    ]);
    expect(served).toBe('approved');
    expect(refused).toMatchObject({ status: 503, headers: { 'retry-after': '1' } });
    await rival.end();
    expect(await till.buy(heldTag, 100, { requestId })).toBe('approved');
  },
);

test('past the limit of waiting purchases, one more is refused and the rest are answered', async () => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const queue = new PurchaseQueue(
    async (batch) => released.then(() => batch.map((): any => ({ status: 'approved' }))),
    1,
  );
  const purchase = { requestId: '', tagUid: 'DEADBEEF', pin: '', amountCents: 1, keyHash: '' };
  const waiting = Array.from({ length: MAX_WAITING_PURCHASES }, () => queue.authorize(purchase));
  await setImmediate();
  await expect(queue.authorize(purchase)).rejects.toMatchObject({ status: 503 });
  release();
  expect(await Promise.all(waiting)).toHaveLength(10_000);
  expect(await queue.authorize(purchase)).toEqual({ status: 'approved' });
});
