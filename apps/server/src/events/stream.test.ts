import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Client, signIn } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator, sql } = await serverForTests();
const till = await operator.newTill();
const summary = ({ events }: any) =>
  events.map(({ id, transaction }: any) => `${id} ${transaction.type} ${transaction.status}`);

test('each result is one event, as it was then, and a pending transaction is none', async () => {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  await holder.topUp(1000);
  await till.reverse((await till.authorize(tag, 100)).body.requestId);
  const streams = [
    await holder.listen(0),
    await holder.listen(2),
    await holder.listen(),
    await holder.listen(999),
  ];
  const strangers = await (await operator.newHolder()).listen(0);
  await till.buy(tag, 9999);

  const all = ['1 topup approved', '2 purchase approved', '3 purchase failed', '4 purchase declined'];
  await expect.poll(() => streams.map(summary)).toEqual([all, all.slice(2), all.slice(3), all.slice(3)]);
  expect(streams[0].events.map(({ transaction }) => transaction.pointsEarned)).toEqual([0, 1, 0, 0]);
  expect(strangers.events).toEqual([]);
});

test('a long backlog arrives whole and in order', async () => {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  await Promise.all(Array.from({ length: 499 }, () => till.buy(tag, 1)));
  const { events } = await holder.listen(0);
  await expect
    .poll(() => events.map(({ id }) => id))
    .toEqual(Array.from({ length: 500 }, (_, index) => index + 1));
});

test('a stream ends with its own sign-in, by sign-out or by expiry', async () => {
  const holder = await operator.newHolder(1000);
  const otherPhone = new Client(url, (await signIn(url, 'sign-in', holder.email)).token);
  const [stream, otherStream] = [await holder.listen(), await otherPhone.listen()];
  await otherPhone.ok('DELETE', '/session');
  await otherStream.ended;

  await till.buy(await holder.link(), 1);
  await expect.poll(() => summary(stream)).toEqual(['2 purchase approved']);
  await sql('update sessions set expires_at = now() where user_id = $1', [holder.id]);
  await stream.ended;
});

test('a quiet stream sends a comment every 15 seconds', async () => {
  const holder = await operator.newHolder();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [response] = await once(
    get(`${url}/events`, { headers: { authorization: `Bearer ${holder.token}` } }),
    'response',
  );
  expect(response.headers['content-type']).toBe('text/event-stream');
  await once(response, 'data');
  vi.advanceTimersByTime(15_000);
  expect(String(await once(response, 'data'))).toMatch(/^:/);
  response.destroy();
});
