import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIn, submitForm } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator, sql, dump } = await serverForTests();
const till = await operator.newTill();
const askRefund = (holder: any) => holder.ok('POST', '/account/refund-request', { requestId: randomUUID() });

test('deleting needs a zero balance and no pending top-up', async () => {
  const holder = await operator.newHolder(1000);
  expect((await holder.send('DELETE', '/account')).body.reason).toBe('balance_not_zero');
  await askRefund(holder);
  const topup = await holder.topUp(1000);
  expect((await holder.send('DELETE', '/account')).body.reason).toBe('topup_pending');
  await operator.bankSays(topup.id, 'failed');
  expect((await holder.send('DELETE', '/account')).status).toBe(204);
});

test('the email, password, devices, tag names and bank details go, and the books stay', async () => {
  const holder = await operator.newHolder(5000);
  const [tag, oldTag] = [await holder.link({ name: 'Kookaburra' }), await holder.link({ name: 'Wombat' })];
  await holder.setStatus(oldTag, 'cancelled');
  await holder.ok('PUT', '/devices', { pushToken: 'installation-of-leaver', platform: 'ios' });
  await operator.ok('POST', '/operator/reset-links', { email: holder.email });
  await submitForm(url, 'sign-in', holder.email, 'a wrong password');
  await till.buy(tag, 1250);
  const refund = await askRefund(holder);
  const stream = await holder.listen();
  const personal = [holder.email, 'Kookaburra', 'Wombat', 'installation-of-leaver'];
  const stillStored = async () => dump().then((rows) => personal.filter((text) => rows.includes(text)));
  expect(await stillStored()).toEqual(personal);

  await holder.ok('DELETE', '/account');

  await stream.ended;
  expect((await holder.send('GET', '/account')).status).toBe(401);
  expect(await till.buy(tag, 1)).toBe('tag_cancelled');
  expect(await stillStored()).toEqual([]);
  expect(await sql('select from credentials where user_id = $1', [holder.id])).toEqual([]);
  const keptBankDetails = () =>
    sql(
      `select transaction_id as id from bank_items where account_id = $1 and sealed_details is not null
       union all select id from mandates where account_id = $1`,
      [holder.id],
    );
  expect(await keptBankDetails()).toEqual([{ id: refund.id }]);
  await operator.bankSays(refund.id, 'confirmed');
  expect(await keptBankDetails()).toEqual([]);
  expect(await operator.audit()).toEqual({ ok: true, problems: [] });
});

test('money that comes back stays with the deleted account, not with a new one of the same email', async () => {
  const holder = await operator.newHolder(1000);
  const sale = (await till.authorize(await holder.link(), 1000)).body;
  await holder.ok('DELETE', '/account');
  expect((await till.refund(sale.transactionId, 400)).status).toBe(200);

  const { account } = await signIn(url, 'sign-up', holder.email);
  expect(account).toMatchObject({ balanceCents: 0, pointsBalance: 0, tags: [] });
  expect(await sql('select balance_cents::int4 from accounts where id = $1', [holder.id])).toEqual([
    { balance_cents: 400 },
  ]);
});
