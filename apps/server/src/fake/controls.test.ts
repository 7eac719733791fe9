import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator } = await serverForTests({ mode: 'fake' });
const fake = new Client(url);
const till = await operator.newTill();
const holder = await operator.newHolder(5000);
const tag = await holder.link();

test('the clock stops for records while sign-ins keep real time', async () => {
  await fake.ok('PUT', '/fake/clock', { now: '2031-06-01T09:00:00+10:00' });
  await till.buy(tag, 100);
  expect(await holder.history('limit=1')).toMatchObject([
    { createdAt: '2031-05-31T23:00:00.000Z', localDay: '2031-06-01' },
  ]);
});

test('the bank settles later top-ups as told', async () => {
  const ids: string[] = [];
  for (const outcome of ['manual', 'failed', 'confirmed']) {
    await fake.ok('PUT', '/fake/bank', { outcome, delayMs: 20 });
    ids.push((await holder.topUp(1000)).id);
  }
  const statuses = () =>
    Promise.all(ids.map(async (id) => (await holder.ok('GET', `/transactions/${id}`)).status));
  await expect.poll(statuses).toEqual(['pending', 'failed', 'approved']);
});

test('a fault fails only the next matching calls, without doing their work', async () => {
  await fake.ok('POST', '/fake/faults', {
    method: 'POST',
    path: `/tags/${tag.id}/status`,
    times: 2,
    status: 502,
  });
  for (let sent = 0; sent < 2; sent += 1) expect((await holder.setStatus(tag, 'blocked')).status).toBe(502);
  expect((await holder.tag(tag.id)).status).toBe('active');
  expect((await holder.setStatus(tag, 'active')).status).toBe(200);
});

test('a dropped response has done its work', async () => {
  await fake.ok('POST', '/fake/faults', { method: 'POST', path: '/authorize', times: 1, dropResponse: true });
  await expect(till.authorize(tag, 77)).rejects.toThrow('socket hang up');
  expect(await holder.history('limit=1')).toMatchObject([{ amountCents: 77, status: 'approved' }]);
});

test('a delayed call can be overtaken', async () => {
  await fake.ok('POST', '/fake/faults', { method: 'POST', path: '/authorize', times: 1, delayMs: 1500 });
  const requestId = randomUUID();
  const [answer] = await Promise.all([till.buy(tag, 100, { requestId }), till.reverse(requestId)]);
  expect(answer).toBe('request_reversed');
});
