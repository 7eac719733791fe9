import { afterEach, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock } = await serverForTests();
const till = await operator.newTill();
const holder = await operator.newHolder(1000);
afterEach(() => setClock(null));

const ORDER = [
  'tag_cancelled',
  'tag_blocked',
  'pin_locked',
  'bad_pin',
  'vendor_blocked',
  'daily_limit',
  'insufficient_funds',
];
const PAIRS = ORDER.flatMap((first, index) => ORDER.slice(index).map((second) => [first, second]));

test.each(PAIRS)('%s comes before %s', async (first, second) => {
  const applies = (cause: string) => cause === first || cause === second;
  const tag = await holder.link({ dailyLimitCents: applies('daily_limit') ? 100 : 5000 });
  if (applies('pin_locked')) for (const pin of ['0000', '0001', '0002']) await till.buy(tag, 1, { pin });
  if (applies('vendor_blocked')) await holder.blockVendor(tag, till.vendorId);
  if (applies('tag_blocked')) await holder.setStatus(tag, 'blocked');
  if (applies('tag_cancelled')) await holder.setStatus(tag, 'cancelled');
  const before = await holder.account();

  const amountCents = applies('insufficient_funds') ? 1001 : 500;
  const { body } = await till.authorize(tag, amountCents, applies('bad_pin') ? { pin: '9999' } : {});

  expect(body).toMatchObject({ status: 'declined', declineReason: first, amountCents, pointsEarned: 0 });
  expect(await holder.history('limit=1')).toMatchObject([
    { id: body.transactionId, status: 'declined', declineReason: first },
  ]);
  expect(await holder.account()).toMatchObject({
    balanceCents: 1000,
    pointsBalance: 0,
    lastEventId: before.lastEventId + 1,
  });
  expect((await holder.tag(tag.id)).spentTodayCents).toBe(0);
  await holder.setStatus(tag, 'cancelled');
});

test('the last cent of the limit and of the balance can be spent, and no more', async () => {
  setClock('2027-02-01T01:00:00Z');
  const owner = await operator.newHolder(1000);
  const [limited, roomy] = [await owner.link({ dailyLimitCents: 600 }), await owner.link()];
  expect([await till.buy(limited, 601), await till.buy(limited, 600), await till.buy(limited, 1)]).toEqual([
    'daily_limit',
    'approved',
    'daily_limit',
  ]);
  expect([await till.buy(roomy, 401), await till.buy(roomy, 400)]).toEqual([
    'insufficient_funds',
    'approved',
  ]);
  expect((await owner.account()).balanceCents).toBe(0);
});

test.each([
  ['summer', '2027-01-10T13:00:00Z', '2027-01-11'],
  ['winter', '2027-07-10T14:00:00Z', '2027-07-11'],
  ['the start of the 25-hour day', '2027-04-03T13:00:00Z', '2027-04-04'],
  ['the end of the 25-hour day', '2027-04-04T14:00:00Z', '2027-04-05'],
  ['the start of the 23-hour day', '2027-10-02T14:00:00Z', '2027-10-03'],
  ['the end of the 23-hour day', '2027-10-03T13:00:00Z', '2027-10-04'],
])('spending resets at Sydney midnight in %s', async (_when, midnight, localDay) => {
  const owner = await operator.newHolder(1000);
  const tag = await owner.link({ dailyLimitCents: 100 });
  setClock(new Date(Date.parse(midnight) - 1).toISOString());
  expect([await till.buy(tag, 100), await till.buy(tag, 1)]).toEqual(['approved', 'daily_limit']);
  setClock(midnight);
  expect(await owner.account()).toMatchObject({
    localDay,
    tags: [{ spentTodayCents: 0, remainingTodayCents: 100 }],
  });
  expect(await till.buy(tag, 100)).toBe('approved');
  expect(await owner.history('limit=1')).toMatchObject([
    { localDay, createdAt: new Date(midnight).toISOString() },
  ]);
});

test('a tag that is unknown or only in stock is declined without a transaction', async () => {
  const [{ uid }] = await operator.stock();
  for (const tagUid of [uid, 'DEADBEEF']) {
    expect((await till.authorize({ tagUid }, 100)).body).toEqual({
      requestId: expect.any(String),
      status: 'declined',
      declineReason: 'tag_cancelled',
      transactionId: null,
      amountCents: 100,
      pointsEarned: 0,
    });
  }
});
