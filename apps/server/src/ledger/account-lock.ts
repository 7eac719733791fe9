import type { Context } from '../context';
import { momentQuery, type Moment } from '../database/clock';
import { BEGIN_WRITING, type Queries } from '../database/database';
import { inOneRoundTrip } from '../database/round-trip';
import { onlyRow } from '../database/rows';
import { found, Refusal } from '../refusal';
import { Journal, type LockedAccount } from './journal';

export interface AccountScope {
  db: Queries;
  account: LockedAccount & { deletedAt: Date | null };
  moment: Moment;
  journal: Journal;
}

/** Selects a LockedAccount. As float8, because pg returns a bigint as text; the values stay far below 2^53. */
export const ACCOUNT_FIELDS = `
  id, balance_cents::float8 as "balanceCents", points_balance::float8 as "pointsBalance",
  last_event_id::float8 as "lastEventId"`;

const LOCK_ACCOUNT = `
  select ${ACCOUNT_FIELDS}, deleted_at as "deletedAt" from accounts where id = $1 for no key update`;

/**
 * The one lock rule: every write to an account or its tags takes the account's row first, and only then reads.
 * That gives the cap, the immediate block and gap-free event ids, over any number of servers.
 */
export function withAccount<T>(
  { database, clock }: Context,
  accountId: string,
  work: (scope: AccountScope) => Promise<T>,
): Promise<T> {
  return database.borrow('general', async (db) => {
    const [, [account], moments] = (await inOneRoundTrip(db, [
      { text: BEGIN_WRITING },
      { name: 'lock-account', text: LOCK_ACCOUNT, values: [accountId] },
      momentQuery(clock),
    ])) as [unknown, AccountScope['account'][], Moment[]];
    const moment = onlyRow(moments);
    const journal = new Journal(moment);
    const result = await work({ db, account: found(account, 'account'), moment, journal });
    await inOneRoundTrip(db, [...journal.statements(), { text: 'commit' }]);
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
