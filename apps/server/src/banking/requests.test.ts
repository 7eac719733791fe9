import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MANDATE } from '../../test/actors';
import { serverForTests } from '../../test/server';
import { unsealBankDetails } from './mandates';

const { operator, context, sql, dump } = await serverForTests();
const till = await operator.newTill();
const askRefund = (holder: any, requestId = randomUUID()) =>
  holder.send('POST', '/account/refund-request', { requestId });

async function bankAccountOf({ id }: any) {
  const [item] = await sql('select sealed_details from bank_items where transaction_id = $1', [id]);
  return unsealBankDetails(context.keyring, item.sealed_details).accountNumber;
}

describe('a mandate', () => {
  test('shows only its last digits, and is stored encrypted', async () => {
    const holder = await operator.newHolder();
    const mandate = await holder.ok('PUT', '/mandate', { ...MANDATE, accountName: 'Zoë Example' });
    expect(mandate).toEqual({
      id: (await holder.account()).mandateId,
      accountName: 'Zoë Example',
      last3: '567',
    });
    expect(await holder.ok('GET', '/mandate')).toEqual(mandate);
    const stored = await dump();
    for (const secret of ['001234567', 'Example']) {
      expect(stored).not.toContain(secret);
      expect(stored).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });

  test('is needed for a top-up, which keeps the details that it was made with', async () => {
    const holder = await operator.newHolder(1000);
    const request = { requestId: randomUUID(), amountCents: 2000 };
    const topup = await holder.ok('POST', '/topups', request);
    await holder.ok('DELETE', '/mandate');

    expect((await holder.send('GET', '/mandate')).status).toBe(404);
    expect((await holder.send('POST', '/topups', { ...request, requestId: randomUUID() })).body.reason).toBe(
      'mandate_required',
    );
    expect(await holder.ok('POST', '/topups', request)).toEqual(topup);
    expect(await bankAccountOf(topup)).toBe('001234567');
  });
});

describe('a top-up', () => {
  test('is asked once and settles once, however often either is sent', async () => {
    const holder = await operator.newHolder(1000);
    const request = { requestId: randomUUID(), amountCents: 5000 };
    const copies = await Promise.all(Array.from({ length: 6 }, () => holder.ok('POST', '/topups', request)));
    expect(copies).toEqual(Array(6).fill(copies[0]));
    expect(copies[0].externalRef).toMatch(/^[0-9A-Z]{1,18}$/);
    expect((await holder.send('POST', '/topups', { ...request, amountCents: 5001 })).body.reason).toBe(
      'request_mismatch',
    );
    expect((await holder.account()).lastEventId).toBe(1);

    const words = await Promise.all(copies.map(({ id }) => operator.bankSays(id, 'confirmed')));
    expect(words.map(({ status }) => status)).toEqual(Array(6).fill(200));
    expect(await holder.account()).toMatchObject({ balanceCents: 6000, lastEventId: 2 });
  });

  test.each([
    [[], 'returned', 'not_confirmed', 1000],
    [['failed'], 'failed', 'failed', 1000],
    [['failed'], 'confirmed', 'already_settled', 1000],
    [['failed'], 'returned', 'not_confirmed', 1000],
    [['confirmed'], 'failed', 'already_settled', 3000],
    [['confirmed', 'returned'], 'returned', 'failed', 1000],
    [['confirmed', 'returned'], 'confirmed', 'already_settled', 1000],
  ])('after %j, answers %s with %s', async (earlier, outcome, expected, balanceCents) => {
    const holder = await operator.newHolder(1000);
    const { id } = await holder.topUp(2000);
    for (const word of earlier) await operator.bankSays(id, word);
    const { body } = await operator.bankSays(id, outcome);
    expect(body.reason ?? body.status).toBe(expected);
    expect(await holder.account()).toMatchObject({ balanceCents, lastEventId: 1 + earlier.length });
  });

  test('returned after some was spent takes what is left, and books the rest as a shortfall', async () => {
    const holder = await operator.newHolder(5000);
    const [topup] = await holder.history();
    const sale = (await till.authorize(await holder.link(), 1200)).body;
    await operator.bankSays(topup.id, 'returned');
    expect((await holder.account()).balanceCents).toBe(0);
    expect(
      await sql('select shortfall_cents::int4 from bank_items where transaction_id = $1', [topup.id]),
    ).toEqual([{ shortfall_cents: 1200 }]);
    expect((await operator.bankSays(sale.transactionId, 'confirmed')).status).toBe(404);
  });
});

describe('a refund request', () => {
  test('sets the whole balance aside, once', async () => {
    const holder = await operator.newHolder(5000);
    const requestId = randomUUID();
    const { status, body } = await askRefund(holder, requestId);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      type: 'refund',
      status: 'pending',
      amountCents: 5000,
      tagId: null,
      vendorId: null,
    });
    expect((await askRefund(holder, requestId)).body).toEqual(body);
    expect((await askRefund(holder)).body.reason).toBe('nothing_to_refund');
    expect((await operator.bankSays(body.id, 'confirmed')).body.status).toBe('approved');
    expect((await operator.bankSays(body.id, 'returned')).body.reason).toBe('not_confirmed');
    expect((await holder.account()).balanceCents).toBe(0);
  });

  test('goes where the money came from, and only after failing there to the current mandate', async () => {
    const holder = await operator.newHolder(5000);
    await holder.ok('PUT', '/mandate', { ...MANDATE, accountNumber: '999' });
    await holder.topUp(1000);
    const first = (await askRefund(holder)).body;
    expect(await bankAccountOf(first)).toBe('001234567');

    await operator.bankSays(first.id, 'failed');
    expect((await holder.account()).balanceCents).toBe(5000);
    expect(await bankAccountOf((await askRefund(holder)).body)).toBe('999');
  });
});
