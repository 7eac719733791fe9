import type { FileConfirmation } from '@prepaid-tag/contract/bank-files';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment } from '../database/clock';
import { isAnyOf } from '../database/rows';
import { inOneRoundTrip } from '../database/round-trip';
import { accounts } from '../database/schema/accounts';
import { bankItems } from '../database/schema/banking';
import { transactions } from '../database/schema/books';
import { Journal } from '../ledger/journal';
import { recordAction } from '../operator/action-log';
import { findFile } from './files';
import { bookOutcome } from './settlement';

const ITEMS_PER_COMMIT = 200;

interface PendingItem {
  id: string;
  accountId: string;
}

/** Confirms what is still pending in a file, in groups so that purchases get in between. A repeat finishes the rest. */
export async function confirmFile(context: Context, fileId: number): Promise<FileConfirmation> {
  const { queries } = context.database;
  await findFile(queries, fileId);
  const pending = await queries
    .select({ id: bankItems.transactionId, accountId: bankItems.accountId })
    .from(bankItems)
    .where(and(eq(bankItems.fileId, fileId), isNull(bankItems.outcome)))
    .orderBy(bankItems.position);
  let confirmed = 0;
  for (let start = 0; start < pending.length; start += ITEMS_PER_COMMIT) {
    confirmed += await confirmGroup(context, fileId, pending.slice(start, start + ITEMS_PER_COMMIT));
  }
  return { confirmed };
}

function confirmGroup({ database, clock }: Context, fileId: number, items: PendingItem[]): Promise<number> {
  return database.transaction(async (db) => {
    // In id order, as a batch of purchases locks them.
    const locked = await db
      .select()
      .from(accounts)
      .where(
        isAnyOf(
          accounts.id,
          items.map(({ accountId }) => accountId),
        ),
      )
      .orderBy(accounts.id)
      .for('no key update');
    const journal = new Journal(await readMoment(db, clock));
    const settled = await db
      .update(transactions)
      .set({ status: 'approved' })
      .where(
        and(
          isAnyOf(
            transactions.id,
            items.map(({ id }) => id),
          ),
          eq(transactions.status, 'pending'),
        ),
      )
      .returning();
    if (settled.length === 0) return 0;

    const paidToDeleted: string[] = [];
    for (const account of locked) {
      for (const transaction of settled.filter(({ accountId }) => accountId === account.id)) {
        bookOutcome({ account, journal }, transaction, 'confirmed');
        if (account.deletedAt) paidToDeleted.push(transaction.id);
      }
    }
    const settledIds = settled.map(({ id }) => id);
    await db
      .update(bankItems)
      .set({ outcome: 'confirmed' })
      .where(isAnyOf(bankItems.transactionId, settledIds));
    await db
      .update(bankItems)
      .set({ sealedDetails: null })
      .where(isAnyOf(bankItems.transactionId, paidToDeleted));
    await recordAction(db, 'bank file confirmed', `${settled.length} of file ${fileId}`);
    await inOneRoundTrip(db, journal.statements());
    return settled.length;
  });
}
