import type { BankOutcome } from '@prepaid-tag/contract/banking';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId, onlyRow } from '../database/rows';
import { bankItems } from '../database/schema/banking';
import { transactions } from '../database/schema/books';
import { readTransaction } from '../history/transactions';
import { withAccount, type AccountScope } from '../ledger/account-lock';
import { recordAction } from '../operator/action-log';
import { found, Refusal } from '../refusal';

type BankItem = typeof bankItems.$inferSelect;

const DUE_ITEMS_PER_ROUND = 100;

/** Applies the bank's word, as the operator reports it. Hearing the same again changes nothing. */
export async function settle(
  context: Context,
  transactionId: string,
  outcome: BankOutcome,
): Promise<Transaction> {
  const { queries } = context.database;
  const [item] = await queries.select().from(bankItems).where(hasId(bankItems.transactionId, transactionId));
  const { accountId, reference } = found(item, 'top-up or refund request');
  await withAccount(context, accountId, async (scope) => {
    const current = await readItem(scope, transactionId);
    if (current.outcome === outcome) return;
    await applyOutcome(scope, current, outcome);
    await recordAction(scope.db, `bank item ${outcome}`, reference);
  });
  return readTransaction(queries, accountId, transactionId);
}

export async function settleByReference(
  context: Context,
  reference: string,
  outcome: BankOutcome,
): Promise<Transaction> {
  const [item] = await context.database.queries
    .select()
    .from(bankItems)
    .where(eq(bankItems.reference, reference));
  return settle(context, found(item, 'bank reference').transactionId, outcome);
}

/** The simulated bank. It works from due rows, so a restart strands none. Resolves to true where more are due. */
export async function settleDueItems(context: Context): Promise<boolean> {
  const due = await context.database.queries
    .select()
    .from(bankItems)
    .where(and(isNull(bankItems.outcome), lte(bankItems.dueAt, sql`now()`)))
    .orderBy(bankItems.dueAt)
    .limit(DUE_ITEMS_PER_ROUND);
  for (const { accountId, transactionId } of due) {
    await withAccount(context, accountId, async (scope) => {
      const item = await readItem(scope, transactionId);
      if (item.outcome === null && item.simulatedOutcome)
        await applyOutcome(scope, item, item.simulatedOutcome);
    });
  }
  return due.length === DUE_ITEMS_PER_ROUND;
}

async function readItem({ db }: AccountScope, transactionId: string): Promise<BankItem> {
  return onlyRow(await db.select().from(bankItems).where(eq(bankItems.transactionId, transactionId)));
}

async function applyOutcome(
  { db, account, journal }: AccountScope,
  item: BankItem,
  outcome: BankOutcome,
): Promise<void> {
  if (outcome === 'returned') {
    if (item.kind !== 'topup' || item.outcome !== 'confirmed') throw new Refusal('not_confirmed');
  } else if (item.outcome !== null) {
    throw new Refusal('already_settled', `This item is already ${item.outcome}.`);
  }

  const settled = onlyRow(
    await db
      .update(transactions)
      .set({ status: outcome === 'confirmed' ? 'approved' : 'failed' })
      .where(eq(transactions.id, item.transactionId))
      .returning(),
  );
  const shortfallCents = bookOutcome({ account, journal }, settled, outcome);

  const isPaidToDeletedAccount = account.deletedAt !== null && outcome === 'confirmed';
  await db
    .update(bankItems)
    .set({ outcome, shortfallCents, sealedDetails: isPaidToDeletedAccount ? null : item.sealedDetails })
    .where(eq(bankItems.transactionId, item.transactionId));
}

/** Moves the money that an outcome calls for and notifies the holder. Returns the shortfall. */
export function bookOutcome(
  { account, journal }: Pick<AccountScope, 'account' | 'journal'>,
  settled: typeof transactions.$inferSelect,
  outcome: BankOutcome,
): number {
  const { amountCents } = settled;
  const shortfallCents = outcome === 'returned' ? Math.max(0, amountCents - account.balanceCents) : 0;

  if (settled.type === 'refund') {
    journal.move(
      account,
      settled,
      'refunds_payable',
      outcome === 'confirmed' ? 'bank' : 'holder',
      amountCents,
    );
  } else if (outcome === 'confirmed') {
    journal.move(account, settled, 'bank', 'holder', amountCents);
  } else if (outcome === 'returned') {
    journal.move(account, settled, 'holder', 'bank', amountCents - shortfallCents);
    journal.move(account, settled, 'shortfall', 'bank', shortfallCents);
  }
  journal.notify(account, settled);
  return shortfallCents;
}
