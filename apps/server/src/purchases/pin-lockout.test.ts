import { beforeEach, expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock, sql } = await serverForTests();
const [till, otherTill] = [await operator.newTill(), await operator.newTill('Book stall')];
const WRONG = { pin: '9999' };
beforeEach(() => setClock('2027-02-01T01:00:00Z'));

async function tagWithWrongTries(count: number, fields = {}) {
  const holder = await operator.newHolder(1000);
  const tag = await holder.link(fields);
  for (let tries = 0; tries < count; tries += 1) expect(await till.buy(tag, 1, WRONG)).toBe('bad_pin');
  return { holder, tag, lockedUntil: async () => (await holder.tag(tag.id)).pinLockedUntil };
}

test('leading zeros are part of a PIN', async () => {
  const { tag } = await tagWithWrongTries(0, { pin: '01234' });
  expect([await till.buy(tag, 1, { pin: '1234' }), await till.buy(tag, 1, { pin: '01234' })]).toEqual([
    'bad_pin',
    'approved',
  ]);
});

test('tries during the lock neither count nor extend it, and three fresh ones follow', async () => {
  const { tag, lockedUntil } = await tagWithWrongTries(3);
  setClock('2027-02-01T01:29:00Z');
  expect([await till.buy(tag, 1, WRONG), await till.buy(tag, 1, WRONG)]).toEqual([
    'pin_locked',
    'pin_locked',
  ]);
  expect(await lockedUntil()).toBe('2027-02-01T01:30:00.000Z');

  setClock('2027-02-01T01:30:00Z');
  for (let tries = 0; tries < 3; tries += 1) {
    expect(await lockedUntil()).toBeNull();
    expect(await till.buy(tag, 1, WRONG)).toBe('bad_pin');
  }
  expect(await lockedUntil()).toBe('2027-02-01T02:00:00.000Z');
});

test('the count is per tag, over all terminals', async () => {
  const { holder, tag } = await tagWithWrongTries(2);
  const sibling = await holder.link();
  expect(await otherTill.buy(tag, 1, WRONG)).toBe('bad_pin');
  expect([await till.buy(tag, 1), await till.buy(sibling, 1)]).toEqual(['pin_locked', 'approved']);
});

test('a right PIN resets the count even where a later check declines', async () => {
  const { tag } = await tagWithWrongTries(2);
  expect(await till.buy(tag, 99_999)).toBe('daily_limit');
  await till.buy(tag, 1, WRONG);
  await till.buy(tag, 1, WRONG);
  expect(await till.buy(tag, 1)).toBe('approved');
});

test('a blocked tag counts nothing, and unblocking leaves the count and the lock alone', async () => {
  const { holder, tag } = await tagWithWrongTries(2);
  await holder.setStatus(tag, 'blocked');
  expect([await till.buy(tag, 1, WRONG), await till.buy(tag, 1)]).toEqual(['tag_blocked', 'tag_blocked']);
  await holder.setStatus(tag, 'active');
  expect(await till.buy(tag, 1, WRONG)).toBe('bad_pin');
  await holder.setStatus(tag, 'blocked');
  await holder.setStatus(tag, 'active');
  expect(await till.buy(tag, 1)).toBe('pin_locked');
});

test('changing the PIN clears the lock and retires the old PIN', async () => {
  const { holder, tag } = await tagWithWrongTries(3);
  expect((await holder.ok('POST', `/tags/${tag.id}/pin`, { pin: '246810' })).pinLockedUntil).toBeNull();
  expect([await till.buy(tag, 1), await till.buy(tag, 1, { pin: '246810' })]).toEqual([
    'bad_pin',
    'approved',
  ]);
});

test('a malformed PIN is no try', async () => {
  const { tag } = await tagWithWrongTries(2);
  expect(await till.buy(tag, 1, { pin: '123' })).toBe('invalid_request');
  expect(await till.buy(tag, 1)).toBe('approved');
});

test('guesses sent at once get exactly three tries', async () => {
  const { tag } = await tagWithWrongTries(0);
  const answers = await Promise.all(Array.from({ length: 30 }, () => till.buy(tag, 1, WRONG)));
  expect(answers.toSorted()).toEqual([...Array(3).fill('bad_pin'), ...Array(27).fill('pin_locked')]);
});

test('equal PINs are stored as different hashes', async () => {
  const { holder } = await tagWithWrongTries(0);
  await holder.link();
  expect(await sql('select distinct pin_hash from tags where account_id = $1', [holder.id])).toHaveLength(2);
});
