import { formatAud } from '@prepaid-tag/contract/money';
import type { Payout, PayoutRequest } from '@prepaid-tag/contract/payouts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment } from '../database/clock';
import { hasId, onlyRow } from '../database/rows';
import { ledger } from '../database/schema/books';
import { payouts, vendors } from '../database/schema/vendors';
import { recordAction } from '../operator/action-log';
import { found, Refusal } from '../refusal';
import { owedToVendor } from './statement';

/**
 * Books a payment that the operator made to a vendor. The vendor's row makes payouts take turns.
 * Refunds and reversals don't wait for it: the holder is always repaid, even if the vendor then owes us.
 */
export async function recordPayout(
  { database, clock }: Context,
  vendorId: string,
  { reference, amountCents }: PayoutRequest,
): Promise<Payout> {
  const payout = await database.transaction(async (db) => {
    const [vendor] = await db.select().from(vendors).where(hasId(vendors.id, vendorId)).for('no key update');
    found(vendor, 'vendor');
    const [earlier] = await db
      .select()
      .from(payouts)
      .where(and(eq(payouts.vendorId, vendorId), eq(payouts.reference, reference)));
    if (earlier) return earlier;

    const owedCents = await owedToVendor(db, vendorId);
    if (amountCents > owedCents) {
      throw new Refusal('exceeds_owed', `That is more than is owed to this vendor: ${formatAud(owedCents)}.`);
    }
    const { now: createdAt, localDay } = await readMoment(db, clock);
    await db.insert(ledger).values({ fromBook: 'vendor', toBook: 'bank', vendorId, amountCents, createdAt });
    await recordAction(db, 'vendor paid', vendorId);
    return onlyRow(
      await db.insert(payouts).values({ vendorId, reference, amountCents, localDay, createdAt }).returning(),
    );
  });
  if (payout.amountCents !== amountCents) {
    throw new Refusal(
      'request_mismatch',
      `This reference is already recorded, for ${formatAud(payout.amountCents)}.`,
    );
  }
  return { ...payout, createdAt: payout.createdAt.toISOString() };
}
