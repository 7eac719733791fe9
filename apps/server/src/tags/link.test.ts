import { expect, test } from 'vitest';
import { randomStockTag } from '../../test/actors';
import { serverForTests } from '../../test/server';

const { operator, sql } = await serverForTests();
const reasonOf = async (answer: Promise<any>) => (await answer).body.reason;

async function holderWithTenTags() {
  const holder = await operator.newHolder();
  const tags = [];
  for (const { code } of await operator.stock(10)) tags.push((await holder.tryLink({ code })).body);
  return { holder, tags };
}

test('a code or UID links as people type it', async () => {
  await operator.importStock('uid,code\n04A1B2C3D4E5F6,AB01CD01EF01GH01\n0A0B0C0D,2222333344445555');
  const holder = await operator.newHolder();
  expect((await holder.tryLink({ code: ' ab-OI cdol-efo1 gh0L', name: '  Zoë 🦘 ' })).body).toMatchObject({
    tagUid: '04A1B2C3D4E5F6',
    name: 'Zoë 🦘',
  });
  expect((await holder.tryLink({ tagUid: '0a:0b:0c:0d' })).body.code).toBe('2222333344445555');
});

test('the cap counts blocked tags, and a cancel frees one place', async () => {
  const { holder, tags } = await holderWithTenTags();
  const [next, afterNext] = await operator.stock(2);
  await holder.setStatus(tags[3], 'blocked');
  expect(await reasonOf(holder.tryLink({ code: next.code }))).toBe('tag_cap');
  await holder.setStatus(tags[3], 'cancelled');
  expect((await holder.tryLink({ code: next.code })).status).toBe(201);
  expect(await reasonOf(holder.tryLink({ code: afterNext.code }))).toBe('tag_cap');
  expect((await holder.account()).tags).toHaveLength(11);
});

test('refusals come in order: the cap, then what is wrong with the tag', async () => {
  const owner = await operator.newHolder();
  const [linked, cancelled] = [await owner.link(), await owner.link()];
  await owner.setStatus(cancelled, 'cancelled');
  const codes = [randomStockTag().code, cancelled.code, linked.code];
  const reasonsFor = (holder: any) => Promise.all(codes.map((code) => reasonOf(holder.tryLink({ code }))));

  expect(await reasonsFor((await holderWithTenTags()).holder)).toEqual(['tag_cap', 'tag_cap', 'tag_cap']);
  for (const holder of [owner, await operator.newHolder()]) {
    expect(await reasonsFor(holder)).toEqual(['unknown_code', 'tag_cancelled', 'tag_already_linked']);
  }
});

test('links sent at once stop at 10, and one code goes to one account', async () => {
  const holders = [await operator.newHolder(), await operator.newHolder(), await operator.newHolder()];
  const [contested, ...stock] = await operator.stock(26);
  const rivals = await Promise.all(
    holders.slice(1).map((holder) => reasonOf(holder.tryLink({ code: contested.code }))),
  );
  expect(rivals.toSorted()).toEqual(['tag_already_linked', undefined]);

  const answers = await Promise.all(stock.map(({ code }) => reasonOf(holders[0].tryLink({ code }))));
  expect(answers.toSorted()).toEqual([...Array(15).fill('tag_cap'), ...Array(10).fill(undefined)]);
});

test('after 20 refused codes an account waits an hour, but can still block and cancel', async () => {
  const { holder, tags } = await holderWithTenTags();
  const guess = () => holder.tryLink({ code: randomStockTag().code });
  for (let tries = 0; tries < 25; tries += 1) expect(await reasonOf(guess())).toBe('tag_cap');
  await holder.setStatus(tags[0], 'cancelled');
  for (let tries = 0; tries < 20; tries += 1) expect(await reasonOf(guess())).toBe('unknown_code');

  const [{ code }] = await operator.stock();
  const limited = await holder.tryLink({ code });
  expect(limited.status).toBe(429);
  expect(Number(limited.headers['retry-after'])).toBeGreaterThan(3000);
  expect((await holder.setStatus(tags[1], 'blocked')).status).toBe(200);
  await sql('update failed_attempts set expires_at = now()');
  expect((await holder.tryLink({ code })).status).toBe(201);
});

test('the database itself refuses an eleventh live tag and the return of a cancelled one', async () => {
  const { holder, tags } = await holderWithTenTags();
  const stray = await (await operator.newHolder()).link();
  for (const place of [1, 11]) {
    await expect(
      sql('update tags set account_id = $1, place = $2 where id = $3', [holder.id, place, stray.id]),
    ).rejects.toThrow(/tags_one_per_place|tags_cap/);
  }
  await holder.setStatus(tags[0], 'cancelled');
  await expect(sql(`update tags set status = 'active' where id = $1`, [tags[0].id])).rejects.toThrow(
    'stays cancelled',
  );
});
