import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock, dump } = await serverForTests();
const till = await operator.newTill();
let holder: any, tag: any, requestId: string;

beforeEach(async () => {
  setClock('2027-02-01T01:00:00Z');
  holder = await operator.newHolder(5000);
  tag = await holder.link();
  requestId = randomUUID();
});

describe('a resent request', () => {
  test('gets its first answer after a block, whatever its PIN or case, and changes nothing', async () => {
    const first = (await till.authorize(tag, 1250, { requestId })).body;
    await holder.setStatus(tag, 'blocked');
    const before = await dump();
    const resent = { requestId: requestId.toUpperCase(), pin: '9999', tagUid: tag.tagUid.toLowerCase() };
    expect((await till.authorize(tag, 1250, resent)).body).toEqual({ ...first, requestId: resent.requestId });
    expect(first).toMatchObject({ status: 'approved', pointsEarned: 12 });
    expect(await dump()).toBe(before);
  });

  test('counts a wrong PIN once', async () => {
    for (let sent = 0; sent < 4; sent += 1)
      expect(await till.buy(tag, 100, { requestId, pin: '9999' })).toBe('bad_pin');
    expect(await till.buy(tag, 100)).toBe('approved');
  });

  test('stays declined although its tag was linked since', async () => {
    const [{ uid: tagUid }] = await operator.stock();
    await till.buy({ tagUid }, 100, { requestId });
    await holder.tryLink({ tagUid });
    expect(await till.buy({ tagUid }, 100, { requestId })).toBe('tag_cancelled');
  });

  test('is refused with another tag or amount', async () => {
    await till.buy(tag, 100, { requestId });
    expect(await till.buy(tag, 101, { requestId })).toBe('request_mismatch');
    expect(await till.buy(await holder.link(), 100, { requestId })).toBe('request_mismatch');
  });

  test('is charged once when the copies arrive together', async () => {
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => till.authorize(tag, 100, { requestId })),
    );
    expect(new Set(answers.map(({ body }) => body.transactionId)).size).toBe(1);
    expect((await holder.account()).balanceCents).toBe(4900);
  });

  test('belongs to the vendor, not to the terminal', async () => {
    const [sibling, stranger] = [
      await operator.anotherTill(till.vendorId),
      await operator.newTill('Book stall'),
    ];
    for (const sender of [till, sibling, stranger])
      expect(await sender.buy(tag, 100, { requestId })).toBe('approved');
    expect((await holder.account()).balanceCents).toBe(4800);
  });
});

describe('a reversal', () => {
  test('gives back the money, the points and the spending of its own day, once', async () => {
    const { transactionId } = (await till.authorize(tag, 1250, { requestId })).body;
    setClock('2027-02-02T01:00:00Z');
    await till.buy(tag, 300);
    for (let sent = 0; sent < 2; sent += 1)
      expect((await till.reverse(requestId)).body).toEqual({ requestId, status: 'reversed' });

    expect(await holder.account()).toMatchObject({
      balanceCents: 4700,
      pointsBalance: 3,
      lastEventId: 4,
      tags: [{ spentTodayCents: 300 }],
    });
    expect(await holder.ok('GET', `/transactions/${transactionId}`)).toMatchObject({
      status: 'failed',
      pointsEarned: 0,
    });
    expect((await holder.ok('GET', '/points')).items.map(({ points }: any) => points)).toEqual([-12, 3, 12]);
    expect(await till.buy(tag, 1250, { requestId })).toBe('request_reversed');
    setClock('2027-02-01T01:00:00Z');
    expect((await holder.tag(tag.id)).spentTodayCents).toBe(0);
  });

  test('leaves a decline and its PIN failure as they are', async () => {
    await till.buy(tag, 100, { requestId, pin: '9999' });
    await till.reverse(requestId);
    expect(await till.buy(tag, 100, { requestId })).toBe('request_reversed');
    expect(await holder.history('type=purchase')).toMatchObject([
      { status: 'declined', declineReason: 'bad_pin' },
    ]);
    for (const pin of ['0000', '0001']) await till.buy(tag, 100, { pin });
    expect(await till.buy(tag, 100)).toBe('pin_locked');
  });

  test('holds for a tag that was unknown', async () => {
    await till.buy({ tagUid: 'DEADBEEF' }, 100, { requestId });
    await till.reverse(requestId);
    expect(await till.buy({ tagUid: 'DEADBEEF' }, 100, { requestId })).toBe('request_reversed');
  });

  test('wins when it overtakes its purchase', async () => {
    expect((await till.reverse(requestId)).status).toBe(200);
    expect(await till.buy(tag, 100, { requestId })).toBe('request_reversed');
    expect(await holder.history('type=purchase')).toEqual([]);
  });

  test('wins when it races its purchase', async () => {
    const ids = Array.from({ length: 30 }, () => randomUUID());
    const answers = await Promise.all(
      ids.flatMap((id) => [till.authorize(tag, 10, { requestId: id }), till.reverse(id)]),
    );
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await holder.account()).toMatchObject({ balanceCents: 5000, tags: [{ spentTodayCents: 0 }] });
  });

  test("cannot touch another vendor's purchase", async () => {
    await till.buy(tag, 100, { requestId });
    await (await operator.newTill('Book stall')).reverse(requestId);
    expect((await holder.account()).balanceCents).toBe(4900);
  });
});

test('a vendor that stops participating can replay, reverse and refund, but not sell', async () => {
  const leaver = await operator.newTill('Leaver');
  const sale = (await leaver.authorize(tag, 100)).body;
  await leaver.buy(tag, 200, { requestId });
  await operator.ok('PATCH', `/operator/vendors/${leaver.vendorId}`, { participating: false });

  expect(await leaver.authorize(tag, 100)).toMatchObject({
    status: 403,
    body: { reason: 'vendor_not_participating' },
  });
  expect(await leaver.buy(tag, 200, { requestId })).toBe('approved');
  expect([
    (await leaver.reverse(requestId)).status,
    (await leaver.refund(sale.transactionId, 100)).status,
  ]).toEqual([200, 200]);
  expect((await holder.ok('GET', '/vendors')).items.map(({ name }: any) => name)).not.toContain('Leaver');
});

test('a revoked key stops at once, also for stored answers', async () => {
  const revoked = await operator.anotherTill(till.vendorId);
  await revoked.buy(tag, 100, { requestId });
  expect(await dump()).not.toContain(revoked.token);
  await operator.ok('DELETE', `/operator/terminals/${revoked.id}`);
  expect([await revoked.buy(tag, 100), await revoked.buy(tag, 100, { requestId })]).toEqual([
    'unauthorized',
    'unauthorized',
  ]);
  expect((await revoked.reverse(requestId)).status).toBe(401);
});
