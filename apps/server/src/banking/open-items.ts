import { OPEN_STATES, type OpenItem, type OpenState } from '@prepaid-tag/contract/bank-files';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { accounts } from '../database/schema/accounts';
import { bankItems } from '../database/schema/banking';
import { transactions } from '../database/schema/books';
import { users } from '../database/schema/sign-in';
import { ITS_TRANSACTION } from './files';

const IS_IN_STATE = {
  unsent: and(isNull(bankItems.outcome), isNull(bankItems.fileId)),
  sent: and(isNull(bankItems.outcome), isNotNull(bankItems.fileId)),
  short: gt(bankItems.shortfallCents, 0),
};

/** All that still needs the bank or the operator. */
export function listOpenItems(database: Database, only?: OpenState): Promise<OpenItem[]> {
  return database.snapshot(async (db) => {
    const lists: OpenItem[][] = [];
    for (const state of only ? [only] : OPEN_STATES) {
      lists.push(await (state === 'owed' ? owedToDeletedAccounts(db) : itemsIn(db, state)));
    }
    return lists.flat();
  }, 'reports');
}

async function itemsIn(db: Queries, state: keyof typeof IS_IN_STATE): Promise<OpenItem[]> {
  const { kind, reference, transactionId, accountId, fileId, shortfallCents } = bankItems;
  const amountCents = state === 'short' ? shortfallCents : transactions.amountCents;
  const rows = await db
    .select({
      kind,
      reference,
      transactionId,
      accountId,
      fileId,
      amountCents,
      email: users.email,
      localDay: transactions.localDay,
    })
    .from(bankItems)
    .innerJoin(transactions, ITS_TRANSACTION)
    .leftJoin(users, eq(users.id, accountId))
    .where(IS_IN_STATE[state])
    .orderBy(bankItems.position);
  return rows.map((row) => ({ state, ...row }));
}

async function owedToDeletedAccounts(db: Queries): Promise<OpenItem[]> {
  const rows = await db
    .select({ accountId: accounts.id, amountCents: accounts.balanceCents })
    .from(accounts)
    .where(and(isNotNull(accounts.deletedAt), gt(accounts.balanceCents, 0)))
    .orderBy(accounts.deletedAt);
  const noItem = {
    kind: null,
    reference: null,
    transactionId: null,
    email: null,
    fileId: null,
    localDay: null,
  };
  return rows.map((row) => ({ state: 'owed', ...noItem, ...row }));
}
