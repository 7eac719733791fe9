import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock } = await serverForTests();
let till: any, holder: any, tag: any, sale: any;

beforeEach(async () => {
  setClock('2027-02-01T01:00:00Z');
  till = await operator.newTill();
  holder = await operator.newHolder(5000);
  tag = await holder.link();
  sale = (await till.authorize(tag, 1250)).body;
});

test('a purchase keeps the points of what is left, and its use of the daily limit', async () => {
  const { body } = await till.refund(sale.transactionId, 60);
  expect(body).toMatchObject({ status: 'approved', amountCents: 60, pointsReversed: 1 });
  expect(await holder.account()).toMatchObject({
    balanceCents: 3810,
    pointsBalance: 11,
    tags: [{ spentTodayCents: 1250 }],
  });
  expect(await holder.history('limit=2')).toMatchObject([
    {
      id: body.transactionId,
      type: 'refund',
      originalTransactionId: sale.transactionId,
      pointsEarned: 0,
      tagName: 'Blue band',
    },
    { id: sale.transactionId, status: 'approved', pointsEarned: 12 },
  ]);

  expect((await till.refund(sale.transactionId, 1191)).body.reason).toBe('exceeds_purchase');
  expect((await till.refund(sale.transactionId, 1190)).body.pointsReversed).toBe(11);
  expect(await holder.account()).toMatchObject({ balanceCents: 5000, pointsBalance: 0 });
});

test("any of the vendor's terminals can refund, also to a cancelled tag, and no other vendor's", async () => {
  await holder.setStatus(tag, 'cancelled');
  expect((await (await operator.newTill('Book stall')).refund(sale.transactionId, 100)).status).toBe(404);
  expect((await (await operator.anotherTill(till.vendorId)).refund(sale.transactionId, 100)).status).toBe(
    200,
  );
});

test('copies of one refund pay once, and rivals never pass the purchase', async () => {
  const copies = await Promise.all(
    Array.from({ length: 8 }, () => till.refund(sale.transactionId, 1000, sale.requestId)),
  );
  expect(copies.map(({ status, body }) => [status, body])).toEqual(Array(8).fill([200, copies[0].body]));
  expect((await till.refund(sale.transactionId, 999, sale.requestId)).body.reason).toBe('request_mismatch');

  const rivals = await Promise.all(Array.from({ length: 8 }, () => till.refund(sale.transactionId, 100)));
  expect(rivals.filter(({ status }) => status === 200)).toHaveLength(2);
  expect((await holder.account()).balanceCents).toBe(4950);
});

test('only an approved purchase is refundable, and a refunded one cannot be reversed', async () => {
  const declined = (await till.authorize(tag, 9999)).body;
  const reversed = (await till.authorize(tag, 100)).body;
  await till.reverse(reversed.requestId);
  const refund = (await till.refund(sale.transactionId, 1)).body;
  for (const { transactionId } of [declined, reversed, refund]) {
    expect((await till.refund(transactionId, 1)).body.reason).toBe('not_refundable');
  }
  expect((await till.refund(randomUUID(), 1)).status).toBe(404);
  expect(await till.reverse(sale.requestId)).toMatchObject({
    status: 409,
    body: { reason: 'already_refunded' },
  });
  expect(await till.buy(tag, 1250, { requestId: sale.requestId })).toBe('approved');
});

test('sales show each day its own takings, page by page, and nothing of the holder', async () => {
  await till.buy(tag, 9999);
  await (await operator.newTill('Book stall')).buy(tag, 100);
  setClock('2027-02-02T01:00:00Z');
  await till.buy(tag, 300);
  await till.refund(sale.transactionId, 500);

  expect(await till.ok('GET', '/sales')).toMatchObject({
    netCents: -200,
    nextCursor: null,
    items: [
      { type: 'refund', amountCents: 500 },
      { type: 'purchase', amountCents: 300 },
    ],
  });
  const range = '/sales?from=2027-02-01&to=2027-02-02&limit=2';
  const first = await till.ok('GET', range);
  expect(await till.ok('GET', `${range}&cursor=${first.nextCursor}`)).toEqual({
    netCents: 1050,
    nextCursor: null,
    items: [
      {
        id: sale.transactionId,
        type: 'purchase',
        status: 'approved',
        amountCents: 1250,
        refundedCents: 500,
        originalTransactionId: null,
        localDay: '2027-02-01',
        createdAt: '2027-02-01T01:00:00.000Z',
      },
    ],
  });
});
