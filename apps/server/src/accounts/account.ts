import type { Account, DeviceRegistration } from '@prepaid-tag/contract/accounts';
import { CURRENCY } from '@prepaid-tag/contract/money';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment } from '../database/clock';
import { accounts, devices } from '../database/schema/accounts';
import { mandates } from '../database/schema/banking';
import { users } from '../database/schema/sign-in';
import { tags } from '../database/schema/tags';
import { withOpenAccount } from '../ledger/account-lock';
import { Refusal } from '../refusal';
import { readTags } from '../tags/view';

export async function openAccountIfNew({ database, clock }: Context, userId: string): Promise<void> {
  const { now } = await readMoment(database.queries, clock);
  await database.queries.insert(accounts).values({ id: userId, createdAt: now }).onConflictDoNothing();
}

export function readAccount({ database, clock }: Context, accountId: string): Promise<Account> {
  return database.snapshot(async (db) => {
    const moment = await readMoment(db, clock);
    const [row] = await db
      .select({ account: accounts, email: users.email, mandateId: mandates.id })
      .from(accounts)
      .innerJoin(users, eq(users.id, accounts.id))
      .leftJoin(mandates, eq(mandates.accountId, accounts.id))
      .where(eq(accounts.id, accountId));
    if (!row) throw new Refusal('unauthorized');
    const { account, email, mandateId } = row;
    return {
      id: account.id,
      email,
      balanceCents: account.balanceCents,
      pointsBalance: account.pointsBalance,
      currency: CURRENCY,
      mandateId,
      createdAt: account.createdAt.toISOString(),
      tags: await readTags(db, moment, eq(tags.accountId, accountId)),
      lastEventId: account.lastEventId,
      localDay: moment.localDay,
    };
  });
}

/** A phone belongs to whoever signed in on it last. */
export function registerDevice(
  context: Context,
  accountId: string,
  device: DeviceRegistration,
): Promise<void> {
  return withOpenAccount(context, accountId, async ({ db, moment }) => {
    const row = { ...device, userId: accountId, updatedAt: moment.now };
    await db.insert(devices).values(row).onConflictDoUpdate({ target: devices.pushToken, set: row });
  });
}
