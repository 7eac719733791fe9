import { beforeEach, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock } = await serverForTests();
const till = await operator.newTill();
let holder: any, tag: any;

beforeEach(async () => {
  setClock('2027-02-01T01:00:00Z');
  holder = await operator.newHolder(5000);
  tag = await holder.link();
});

const writesTo = ({ id }: any) =>
  [
    ['PATCH', `/tags/${id}`, { name: 'New' }],
    ['POST', `/tags/${id}/pin`, { pin: '4321' }],
    ['PUT', `/tags/${id}/blocks/${till.vendorId}`, { blocked: true }],
    ['POST', `/tags/${id}/status`, { status: 'blocked' }],
    ['POST', `/tags/${id}/status`, { status: 'active' }],
  ] as const;

test('repeating a status succeeds and raises the version, but keeps the time of the change', async () => {
  for (const [status, version] of [
    ['blocked', 2],
    ['cancelled', 4],
  ] as const) {
    const first = (await holder.setStatus(tag, status)).body;
    setClock(`2027-02-01T0${version}:00:00Z`);
    expect(first).toMatchObject({ status, version });
    expect((await holder.setStatus(tag, status)).body).toEqual({ ...first, version: version + 1 });
  }
});

test('a late unblock cannot undo a newer block, while block and cancel are unconditional', async () => {
  const { version } = (await holder.setStatus(tag, 'blocked')).body;
  expect((await holder.setStatus(tag, 'blocked', 99)).status).toBe(200);
  expect(await holder.setStatus(tag, 'active', version)).toMatchObject({
    status: 409,
    body: { reason: 'tag_changed' },
  });
  expect(await till.buy(tag, 100)).toBe('tag_blocked');

  for (let sent = 0; sent < 2; sent += 1)
    expect((await holder.setStatus(tag, 'active', version + 1)).status).toBe(200);
  expect((await holder.setStatus(tag, 'cancelled', 99)).body.status).toBe('cancelled');
});

test('a cancelled tag takes no other write', async () => {
  const cancelled = (await holder.setStatus(tag, 'cancelled')).body;
  for (const write of writesTo(tag)) expect((await holder.send(...write)).body.reason).toBe('tag_cancelled');
  expect(await holder.tag(tag.id)).toEqual(cancelled);
});

test("another holder's tag looks like one that does not exist", async () => {
  const stranger = await operator.newHolder();
  for (const write of [...writesTo(tag), ...writesTo({ id: 'no-such-tag' })]) {
    expect(await stranger.send(...write)).toMatchObject({
      status: 404,
      body: { detail: 'There is no such tag.' },
    });
  }
  expect(await holder.tag(tag.id)).toEqual(tag);
});

test('a limit may go below what is spent, and holds at once', async () => {
  await till.buy(tag, 1500);
  expect(await holder.ok('PATCH', `/tags/${tag.id}`, { dailyLimitCents: 1000 })).toMatchObject({
    name: 'Blue band',
    spentTodayCents: 1500,
    remainingTodayCents: 0,
  });
  expect(await till.buy(tag, 1)).toBe('daily_limit');
});

test('a vendor block is for one tag, can be repeated, and can be lifted', async () => {
  const sibling = await holder.link();
  await holder.blockVendor(tag, till.vendorId);
  expect((await holder.blockVendor(tag, till.vendorId)).body.blockedVendorIds).toEqual([till.vendorId]);
  expect([await till.buy(tag, 1), await till.buy(sibling, 1)]).toEqual(['vendor_blocked', 'approved']);
  expect((await holder.blockVendor(tag, till.vendorId, false)).body.blockedVendorIds).toEqual([]);
  expect(await till.buy(tag, 1)).toBe('approved');
  expect((await holder.blockVendor(tag, 'no-such-vendor')).status).toBe(404);
});
