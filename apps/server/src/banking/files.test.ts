import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MANDATE } from '../../test/actors';
import { BANK_SETTINGS } from '../../test/bank';
import { serverForTests } from '../../test/server';
import { claimForFile } from './files';

const { operator, context, sql, setClock } = await serverForTests({ env: BANK_SETTINGS });

const exportFile = (kind = 'topup') => operator.send('POST', '/operator/bank-files', { kind });
const contents = (id: number) => operator.send('GET', `/operator/bank-files/${id}`);
const confirm = (id: number) => operator.ok('POST', `/operator/bank-files/${id}/confirmation`);
const listed = async (state: string) =>
  (await operator.ok('GET', `/operator/bank-items?state=${state}`)).items;
const referencesIn = (file: string) => file.match(/PT[0-9A-F]{14}/g)!;

test('each item is in one file for good, also with several exports at once', async () => {
  const holder = await operator.newHolder(1000);
  const topups = await Promise.all(Array.from({ length: 12 }, () => holder.topUp(2000)));
  expect(await listed('unsent')).toHaveLength(12);
  const answers = await Promise.all([exportFile(), exportFile(), exportFile()]);
  expect(answers.map(({ body }) => body.reason).sort()).toEqual([
    'nothing_to_export',
    'nothing_to_export',
    undefined,
  ]);
  const { id } = answers.find(({ status }) => status === 201)!.body;
  const { body: file } = await contents(id);
  expect(referencesIn(file).sort()).toEqual(topups.map(({ externalRef }) => externalRef).sort());
  expect(await listed('sent')).toHaveLength(12);

  await operator.bankSays(topups[0].id, 'failed');
  await Promise.all([
    confirm(id),
    confirm(id),
    ...topups.slice(6).map((topup) => operator.bankSays(topup.id, 'confirmed')),
  ]);
  expect(await confirm(id)).toEqual({ confirmed: 0 });
  expect(await holder.account()).toMatchObject({ balanceCents: 23_000, lastEventId: 13 });

  await holder.ok('PUT', '/mandate', { ...MANDATE, accountNumber: '777' });
  setClock('2031-01-01T00:00:00Z');
  expect((await contents(id)).body).toBe(file);
  setClock(null);
});

test("a deleted account's refund is still paid, and then its file cannot be written again", async () => {
  const holder = await operator.newHolder(1500);
  const refund = await holder.ok('POST', '/account/refund-request', { requestId: randomUUID() });
  await holder.ok('DELETE', '/account');
  expect((await exportFile('topup')).body.reason).toBe('nothing_to_export');
  const { id } = (await exportFile('refund')).body;
  const { body: file } = await contents(id);
  expect(file).toContain('1062-000001234567 500000001500Test Holder');
  expect(referencesIn(file)).toEqual([refund.externalRef]);
  expect(await confirm(id)).toEqual({ confirmed: 1 });
  expect((await contents(id)).body.reason).toBe('file_erased');
});

test('the list shows what is short and what is owed', async () => {
  const holder = await operator.newHolder(1000);
  const [topup] = await holder.history();
  const till = await operator.newTill();
  const { body: sale } = await till.authorize(await holder.link(), 700);
  await operator.ok('POST', '/operator/bank-outcomes', {
    reference: topup.externalRef.toLowerCase(),
    outcome: 'returned',
  });
  expect(await listed('short')).toMatchObject([
    { reference: topup.externalRef, amountCents: 700, email: holder.email },
  ]);
  await holder.ok('DELETE', '/account');
  await till.refund(sale.transactionId, 200);
  expect(await listed('owed')).toMatchObject([{ accountId: holder.id, amountCents: 200 }]);
});

test('what would overflow the total waits for the next file', async () => {
  const holder = await operator.newHolder(1000);
  const ids = [(await holder.topUp(1000)).id, (await holder.topUp(1000)).id];
  await sql('update transactions set amount_cents = 6000000000 where id = any ($1)', [ids]);
  expect((await exportFile()).body).toMatchObject({ itemCount: 1, unsentCount: 1 });
  expect((await exportFile()).body).toMatchObject({ itemCount: 1, unsentCount: 0 });
});

test("the simulated bank's items reach no file", async () => {
  const holder = await operator.newHolder(1000);
  context.bank.simulation = { outcome: 'confirmed', delayMs: 60_000 };
  await holder.topUp(1000);
  context.bank.simulation = null;
  expect((await exportFile()).body.reason).toBe('nothing_to_export');
});

test('an export needs the bank settings', () => {
  expect(() => claimForFile(context, 'topup', undefined)).toThrow('BANK_CODE');
});
