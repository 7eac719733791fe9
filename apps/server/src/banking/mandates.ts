import type { BankDetails, Mandate } from '@prepaid-tag/contract/banking';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/database';
import { onlyRow } from '../database/rows';
import { mandates } from '../database/schema/banking';
import type { Keyring } from '../keyring';
import { withOpenAccount } from '../ledger/account-lock';
import { found } from '../refusal';

type MandateRow = typeof mandates.$inferSelect;

export function unsealBankDetails(keyring: Keyring, sealed: Buffer): BankDetails {
  return JSON.parse(keyring.unseal(sealed)) as BankDetails;
}

export async function findMandate(db: Queries, accountId: string): Promise<MandateRow | undefined> {
  const [row] = await db.select().from(mandates).where(eq(mandates.accountId, accountId));
  return row;
}

export async function readMandate({ database, keyring }: Context, accountId: string): Promise<Mandate> {
  return toMandate(keyring, found(await findMandate(database.queries, accountId), 'mandate'));
}

export function replaceMandate(context: Context, accountId: string, details: BankDetails): Promise<Mandate> {
  const { bsb, accountNumber, accountName } = details;
  const sealedDetails = context.keyring.seal(JSON.stringify({ bsb, accountNumber, accountName }));
  return withOpenAccount(context, accountId, async ({ db, moment }) => {
    await db.delete(mandates).where(eq(mandates.accountId, accountId));
    const rows = await db
      .insert(mandates)
      .values({ accountId, sealedDetails, acceptedAt: moment.now })
      .returning();
    return toMandate(context.keyring, onlyRow(rows));
  });
}

export async function cancelMandate(context: Context, accountId: string): Promise<void> {
  await withOpenAccount(context, accountId, ({ db }) =>
    db.delete(mandates).where(eq(mandates.accountId, accountId)),
  );
}

function toMandate(keyring: Keyring, { id, sealedDetails }: MandateRow): Mandate {
  const { accountName, accountNumber } = unsealBankDetails(keyring, sealedDetails);
  return { id, accountName, last3: accountNumber.slice(-3) };
}
