import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { accounts } from '../database/schema/accounts';
import { bankItems, mandates } from '../database/schema/banking';
import { users, verifications } from '../database/schema/sign-in';
import { tags } from '../database/schema/tags';
import { withOpenAccount } from '../ledger/account-lock';
import { Refusal } from '../refusal';

const ERASED_TAG_NAME = 'Deleted tag';

/** Erases the person and keeps the books. */
export function deleteAccount(context: Context, accountId: string): Promise<void> {
  return withOpenAccount(context, accountId, async ({ db, account, moment }) => {
    const isOwnItem = eq(bankItems.accountId, accountId);
    const isOwnTag = eq(tags.accountId, accountId);
    if (account.balanceCents !== 0) throw new Refusal('balance_not_zero');
    if (await db.$count(bankItems, and(isOwnItem, eq(bankItems.kind, 'topup'), isNull(bankItems.outcome)))) {
      throw new Refusal('topup_pending');
    }

    await db
      .update(tags)
      .set({ status: 'cancelled', statusChangedAt: moment.now, version: sql`${tags.version} + 1` })
      .where(and(isOwnTag, ne(tags.status, 'cancelled')));
    await db.update(tags).set({ name: ERASED_TAG_NAME }).where(isOwnTag);

    // A refund request that is still to be paid keeps its details until it is.
    await db
      .update(bankItems)
      .set({ sealedDetails: null })
      .where(and(isOwnItem, isNotNull(bankItems.outcome)));
    await db.delete(mandates).where(eq(mandates.accountId, accountId));

    // The password, sign-ins and devices go with the user.
    await db.delete(users).where(eq(users.id, accountId));
    await db.delete(verifications).where(eq(verifications.value, accountId));
    await db.update(accounts).set({ deletedAt: moment.now }).where(eq(accounts.id, accountId));
  });
}
