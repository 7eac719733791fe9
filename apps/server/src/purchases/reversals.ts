import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../database/rows';
import { purchaseAnswers, transactions } from '../database/schema/books';
import { withAccount, type AccountScope } from '../ledger/account-lock';
import { Refusal } from '../refusal';
import { refundedCents } from './refunds';

/** Makes sure that a request moves no money, whether its purchase has come, is under way, or never comes. */
export async function reverseRequest(context: Context, vendorId: string, requestId: string): Promise<void> {
  const { database } = context;
  const isRequest = and(eq(purchaseAnswers.vendorId, vendorId), eq(purchaseAnswers.requestId, requestId));

  // Of this insert and the purchase's own, only one can succeed. If ours does, the purchase finds it.
  const first = await database.transaction((db) =>
    db
      .insert(purchaseAnswers)
      .values({ vendorId, requestId, reversed: true })
      .onConflictDoNothing()
      .returning(),
  );
  if (first.length > 0) return;

  const [charged] = await database.queries
    .select({ id: transactions.id, accountId: transactions.accountId })
    .from(purchaseAnswers)
    .innerJoin(transactions, eq(transactions.id, purchaseAnswers.transactionId))
    .where(isRequest);
  if (!charged) {
    await database.transaction((db) => db.update(purchaseAnswers).set({ reversed: true }).where(isRequest));
    return;
  }
  await withAccount(context, charged.accountId, async (scope) => {
    await undoPurchase(scope, eq(transactions.id, charged.id));
    await scope.db.update(purchaseAnswers).set({ reversed: true }).where(isRequest);
  });
}

async function undoPurchase({ db, account, journal }: AccountScope, isPurchase: SQL): Promise<void> {
  const purchase = onlyRow(await db.select().from(transactions).where(isPurchase));
  if (purchase.status !== 'approved' || purchase.tagId === null) return;
  if ((await refundedCents(db, purchase.id)) > 0) throw new Refusal('already_refunded');

  const undone = { status: 'failed', pointsEarned: 0 } as const;
  await db.update(transactions).set(undone).where(isPurchase);
  journal.move(account, purchase, 'vendor', 'holder', purchase.amountCents);
  journal.addPoints(account, purchase, -purchase.pointsEarned);
  journal.addSpending(purchase.tagId, purchase.localDay, -purchase.amountCents);
  journal.notify(account, { ...purchase, ...undone });
}
