import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, sql } = await serverForTests();
const till = await operator.newTill();
const holder = await operator.newHolder(5000);
await till.refund((await till.authorize(await holder.link(), 1250)).body.transactionId, 60);

test.each([
  ['accounts', 'balance_cents', 'Balance of account'],
  ['accounts', 'points_balance', 'Points of account'],
  ['accounts', 'last_event_id', 'Events of account'],
  ['daily_spending', 'spent_cents', 'Spending of tag'],
  ['transactions', 'amount_cents', 'by its transactions'],
  ['points_entries', 'points', 'by its entries'],
  ['vendor_points', 'points', 'Points of account and vendor'],
  ['bank_items', 'shortfall_cents', 'Shortfall of account'],
])('the audit notices one too many in %s.%s', async (table, column, problem) => {
  await sql(`update ${table} set ${column} = ${column} + 1`);
  const audit = await operator.audit();
  await sql(`update ${table} set ${column} = ${column} - 1`);
  expect(audit).toEqual({ ok: false, problems: expect.arrayContaining([expect.stringContaining(problem)]) });
});

test.each([
  ['update accounts set balance_cents = -1', 'accounts_never_negative'],
  ['update accounts set points_balance = -1', 'accounts_never_negative'],
  ['update ledger set amount_cents = 1', 'append-only'],
  ['delete from ledger', 'append-only'],
  ['truncate ledger', 'append-only'],
])('the database refuses "%s"', (statement, message) => expect(sql(statement)).rejects.toThrow(message));
