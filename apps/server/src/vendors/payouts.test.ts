import { expect, test } from 'vitest';
import type { Till } from '../../test/actors';
import { serverForTests } from '../../test/server';

const { operator, setClock } = await serverForTests();

const pay = ({ vendorId }: { vendorId: string }, reference: string, amountCents: number) =>
  operator.send('POST', `/operator/vendors/${vendorId}/payouts`, { reference, amountCents });
const statementOf = (till: Till, query = '') =>
  operator.ok('GET', `/operator/vendors/${till.vendorId}/statement?${query}`);

async function tillWithSale(amountCents: number) {
  const till = await operator.newTill();
  const tag = await (await operator.newHolder(10_000)).link();
  return { till, tag, sale: (await till.authorize(tag, amountCents)).body };
}

test('a payout is recorded once for each reference, and never above what is owed', async () => {
  const { till } = await tillWithSale(1000);
  expect((await pay(till, 'A', 1001)).body.reason).toBe('exceeds_owed');
  const first = await pay(till, 'A', 1000);
  expect(first.status).toBe(201);
  expect(await pay(till, 'A', 1000)).toMatchObject({ status: 201, body: first.body });
  expect((await pay(till, 'A', 999)).body.reason).toBe('request_mismatch');
  expect((await pay(till, 'B', 1)).body.reason).toBe('exceeds_owed');
  expect((await pay({ vendorId: 'nobody' }, 'A', 1)).status).toBe(404);
});

test('payouts at once cannot add up to more than is owed', async () => {
  const { till } = await tillWithSale(1000);
  await Promise.all([...'AABBCCDDEEFF'].map((reference) => pay(till, reference, 300)));
  expect(await statementOf(till)).toMatchObject({ payoutsCents: 900, owedCents: 100 });
});

test('a reversal after a payout leaves the vendor owing, and later sales pay that off first', async () => {
  const { till, tag, sale } = await tillWithSale(1000);
  await pay(till, 'A', 1000);
  await till.reverse(sale.requestId);
  expect(await statementOf(till)).toMatchObject({ salesCents: 0, owedCents: -1000 });
  await till.authorize(tag, 1200);
  expect((await pay(till, 'B', 201)).body.reason).toBe('exceeds_owed');
  expect((await pay(till, 'B', 200)).status).toBe(201);
});

test('a statement covers Sydney days, and carries in what was owed before', async () => {
  setClock('2026-06-01T13:59:59Z');
  const { till, tag, sale } = await tillWithSale(1000);
  setClock('2026-06-01T14:00:00Z');
  await till.authorize(tag, 200);
  await till.authorize(tag, 300);
  await till.authorize(tag, 9000);
  await till.refund(sale.transactionId, 50);
  await pay(till, 'June', 1400);
  setClock('2026-06-03T00:00:00Z');
  await till.refund(sale.transactionId, 950);
  setClock(null);

  expect(await statementOf(till, 'from=2026-06-02&to=2026-06-02')).toMatchObject({
    openingCents: 1000,
    salesCents: 500,
    refundsCents: 50,
    payoutsCents: 1400,
    owedCents: 50,
    lines: [
      { kind: 'sales', count: 2, owedCents: 1500 },
      { kind: 'refunds', count: 1, owedCents: 1450 },
      { kind: 'payout', reference: 'June', owedCents: 50 },
    ],
  });
  expect(await statementOf(till, 'from=2026-06-04')).toMatchObject({
    openingCents: -900,
    owedCents: -900,
    lines: [],
  });
});
