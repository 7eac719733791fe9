import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment, type Moment } from '../database/clock';
import type { Queries } from '../database/database';
import { inOneRoundTrip } from '../database/round-trip';
import { accounts } from '../database/schema/accounts';
import { found, Refusal } from '../refusal';
import { Journal, type LockedAccount } from './journal';

export interface AccountScope {
  db: Queries;
  account: LockedAccount & { deletedAt: Date | null };
  moment: Moment;
  journal: Journal;
}

/**
 * The one lock rule: every write to an account or its tags takes the account's row first, and only then reads.
 * That gives the cap, the immediate block and gap-free event ids, over any number of servers.
 */
export function withAccount<T>(
  { database, clock }: Context,
  accountId: string,
  work: (scope: AccountScope) => Promise<T>,
): Promise<T> {
  return database.transaction(async (db) => {
    const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
    const moment = await readMoment(db, clock);
    const journal = new Journal(moment);
    const result = await work({ db, account: found(account, 'account'), moment, journal });
    await inOneRoundTrip(db, journal.statements());
    return result;
  });
}

/** For the holder's own writes, which may have waited for the lock while the account was being deleted. */
export function withOpenAccount<T>(
  context: Context,
  accountId: string,
  work: (scope: AccountScope) => Promise<T>,
): Promise<T> {
  return withAccount(context, accountId, (scope) => {
    if (scope.account.deletedAt) throw new Refusal('unauthorized');
    return work(scope);
  });
}
