import { formatAud, pointsFor } from '@prepaid-tag/contract/money';
import type { VendorRefundAnswer, VendorRefundRequest } from '@prepaid-tag/contract/terminal';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/database';
import { decideAgainOnConflict } from '../database/retry';
import { hasId, onlyRow, total } from '../database/rows';
import { transactions, vendorRefunds } from '../database/schema/books';
import { withAccount, type AccountScope } from '../ledger/account-lock';
import { found, Refusal } from '../refusal';

type StoredRefund = typeof vendorRefunds.$inferSelect;

export async function refundedCents(db: Queries, purchaseId: string): Promise<number> {
  const sums = await db
    .select({ cents: total(vendorRefunds.amountCents) })
    .from(vendorRefunds)
    .where(eq(vendorRefunds.purchaseId, purchaseId));
  return onlyRow(sums).cents;
}

export async function refundPurchase(
  context: Context,
  vendorId: string,
  request: VendorRefundRequest,
): Promise<VendorRefundAnswer> {
  const { transactionId, amountCents, pointsReversed } = await decideAgainOnConflict(async () => {
    const { queries } = context.database;
    const earlier = await findEarlier(queries, vendorId, request);
    if (earlier) return earlier;

    const [sale] = await queries
      .select({ accountId: transactions.accountId })
      .from(transactions)
      .where(and(hasId(transactions.id, request.transactionId), eq(transactions.vendorId, vendorId)));
    return withAccount(
      context,
      found(sale, 'sale').accountId,
      // A duplicate may have been booked while this one waited for the lock.
      async (scope) =>
        (await findEarlier(scope.db, vendorId, request)) ?? bookRefund(scope, vendorId, request),
    );
  });
  return { requestId: request.requestId, status: 'approved', transactionId, amountCents, pointsReversed };
}

async function findEarlier(
  db: Queries,
  vendorId: string,
  { requestId, transactionId, amountCents }: VendorRefundRequest,
): Promise<StoredRefund | undefined> {
  const [earlier] = await db
    .select()
    .from(vendorRefunds)
    .where(and(eq(vendorRefunds.vendorId, vendorId), eq(vendorRefunds.requestId, requestId)));
  if (
    earlier &&
    (earlier.purchaseId !== transactionId.toLowerCase() || earlier.amountCents !== amountCents)
  ) {
    throw new Refusal('request_mismatch');
  }
  return earlier;
}

async function bookRefund(
  { db, account, journal }: AccountScope,
  vendorId: string,
  { requestId, transactionId, amountCents }: VendorRefundRequest,
): Promise<StoredRefund> {
  const purchase = onlyRow(await db.select().from(transactions).where(eq(transactions.id, transactionId)));
  if (purchase.type !== 'purchase' || purchase.status !== 'approved') throw new Refusal('not_refundable');
  const leftCents = purchase.amountCents - (await refundedCents(db, purchase.id));
  if (amountCents > leftCents) {
    throw new Refusal('exceeds_purchase', `Only ${formatAud(leftCents)} is left of this purchase.`);
  }

  // The purchase keeps the points of what is left, however the refunds are split.
  const pointsReversed = pointsFor(leftCents) - pointsFor(leftCents - amountCents);
  const refund = journal.record(account, {
    type: 'refund',
    status: 'approved',
    amountCents,
    vendorId,
    tagId: purchase.tagId,
    originalTransactionId: purchase.id,
  });
  journal.move(account, refund, 'vendor', 'holder', amountCents);
  journal.addPoints(account, refund, -pointsReversed);

  const stored = {
    vendorId,
    requestId,
    purchaseId: purchase.id,
    transactionId: refund.id,
    amountCents,
    pointsReversed,
  };
  await db.insert(vendorRefunds).values(stored);
  return stored;
}
