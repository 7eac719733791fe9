import { afterEach, expect, test } from 'vitest';
import { MANDATE } from '../test/actors';
import { serverForTests } from '../test/server';

const { operator, setClock } = await serverForTests();
const canteen = await operator.newTill('Canteen A');
const bookStall = await operator.newTill('Book stall');
afterEach(() => setClock(null));

test('1. the first sign-in makes an empty account', async () => {
  const holder = await operator.newHolder();
  expect(await holder.account()).toMatchObject({
    balanceCents: 0,
    pointsBalance: 0,
    currency: 'AUD',
    mandateId: null,
    tags: [],
    lastEventId: 0,
  });
});

test('2. a linked tag is active with nothing spent', async () => {
  const holder = await operator.newHolder();
  const [{ uid, code }] = await operator.stock();
  const { status, body } = await holder.tryLink({
    code,
    name: 'Blue band',
    dailyLimitCents: 2000,
    pin: '1234',
  });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    tagUid: uid,
    code,
    name: 'Blue band',
    status: 'active',
    version: 1,
    dailyLimitCents: 2000,
    spentTodayCents: 0,
    remainingTodayCents: 2000,
    pinLockedUntil: null,
    blockedVendorIds: [],
    linkedAt: expect.any(String),
    statusChangedAt: body.linkedAt,
  });
  expect((await holder.account()).tags).toEqual([body]);
});

test('3. an eleventh tag is refused', async () => {
  const holder = await operator.newHolder();
  const [eleventh, ...ten] = await operator.stock(11);
  for (const { code } of ten) await holder.tryLink({ code });
  const { status, body } = await holder.tryLink({ code: eleventh.code });
  expect([status, body.reason]).toEqual([409, 'tag_cap']);
  expect(body.detail).toContain('maximum of 10 tags is reached');
  expect((await holder.account()).tags).toHaveLength(10);
});

test('4. a purchase over the daily limit is declined and notified', async () => {
  setClock('2027-02-01T01:00:00Z');
  const holder = await operator.newHolder(11_500);
  const tag = await holder.link({ dailyLimitCents: 2000 });
  await canteen.buy(tag, 1500);
  const stream = await holder.listen();

  expect(await canteen.buy(tag, 600)).toBe('daily_limit');
  expect((await holder.account()).balanceCents).toBe(10_000);
  await expect
    .poll(() => stream.events.map(({ transaction }) => transaction))
    .toMatchObject([
      {
        amountCents: 600,
        vendorName: 'Canteen A',
        tagName: 'Blue band',
        status: 'declined',
        declineReason: 'daily_limit',
      },
    ]);
  stream.close();
});

test('5. a blocked vendor is declined while another is approved', async () => {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  expect((await holder.blockVendor(tag, canteen.vendorId)).body.blockedVendorIds).toEqual([canteen.vendorId]);
  expect(await canteen.buy(tag, 100)).toBe('vendor_blocked');
  expect(await bookStall.buy(tag, 100)).toBe('approved');
});

test('6. a block holds at once, until the unblock', async () => {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  await holder.setStatus(tag, 'blocked');
  expect(await canteen.buy(tag, 100)).toBe('tag_blocked');
  await holder.setStatus(tag, 'active');
  expect(await canteen.buy(tag, 100)).toBe('approved');
});

test('7. a cancel is final', async () => {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  await holder.setStatus(tag, 'cancelled');
  expect(await holder.setStatus(tag, 'active')).toMatchObject({
    status: 409,
    body: { reason: 'tag_cancelled' },
  });
  expect(await holder.tryLink({ code: tag.code })).toMatchObject({
    status: 409,
    body: { reason: 'tag_cancelled' },
  });
  expect(await canteen.buy(tag, 100)).toBe('tag_cancelled');
});

test('8. three wrong PINs lock the tag for 30 minutes', async () => {
  setClock('2027-02-01T01:00:00Z');
  const holder = await operator.newHolder(1000);
  const tag = await holder.link();
  for (let tries = 0; tries < 3; tries += 1)
    expect(await canteen.buy(tag, 100, { pin: '9999' })).toBe('bad_pin');
  expect(await canteen.buy(tag, 100)).toBe('pin_locked');
  setClock('2027-02-01T01:29:59.999Z');
  expect(await canteen.buy(tag, 100)).toBe('pin_locked');
  setClock('2027-02-01T01:30:00Z');
  expect(await canteen.buy(tag, 100)).toBe('approved');
});

test('9. points pool over vendors', async () => {
  const holder = await operator.newHolder(5000);
  const tag = await holder.link({ dailyLimitCents: 5000 });
  await canteen.buy(tag, 1250);
  await bookStall.buy(tag, 799);
  expect((await holder.account()).pointsBalance).toBe(19);
  expect(await holder.ok('GET', '/points')).toMatchObject({
    pointsBalance: 19,
    byVendor: [
      { vendorId: canteen.vendorId, vendorName: 'Canteen A', points: 12 },
      { vendorId: bookStall.vendorId, vendorName: 'Book stall', points: 7 },
    ],
    items: [
      { points: 7, accountId: holder.id, vendorName: 'Book stall' },
      { points: 12, accountId: holder.id, vendorName: 'Canteen A' },
    ],
  });
});

test('10. a top-up counts only once the bank confirms it', async () => {
  const holder = await operator.newHolder();
  await holder.ok('PUT', '/mandate', MANDATE);
  const topup = await holder.topUp(5000);
  expect(topup).toMatchObject({ type: 'topup', status: 'pending', amountCents: 5000 });
  expect((await holder.account()).balanceCents).toBe(0);
  expect((await operator.bankSays(topup.id, 'confirmed')).body.status).toBe('approved');
  expect((await holder.account()).balanceCents).toBe(5000);
});
