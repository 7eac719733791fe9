import type { HolderFile } from '@prepaid-tag/contract/operator';
import type { Tag } from '@prepaid-tag/contract/tags';
import { eq } from 'drizzle-orm';
import { readAccount } from '../accounts/account';
import { readMandate } from '../banking/mandates';
import type { Context } from '../context';
import { onlyRow } from '../database/rows';
import { accounts } from '../database/schema/accounts';
import { users } from '../database/schema/sign-in';
import { stock, tags } from '../database/schema/tags';
import { listTransactions } from '../history/transactions';
import { withAccount } from '../ledger/account-lock';
import { found } from '../refusal';
import { applyStatus } from '../tags/controls';
import { readTag } from '../tags/view';
import { recordAction } from './action-log';

const RECENT_TRANSACTIONS = 10;

export async function readHolder(context: Context, email: string): Promise<HolderFile> {
  const { queries } = context.database;
  const [holder] = await queries
    .select({ id: accounts.id })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(eq(users.email, email));
  const account = await readAccount(context, found(holder, 'holder').id);
  const { items } = await listTransactions(queries, account.id, { limit: RECENT_TRANSACTIONS });
  const mandate = account.mandateId ? await readMandate(context, account.id) : null;
  return { ...account, mandate, transactions: items };
}

/** For a holder who has lost both tag and phone. Only the holder can unblock it. */
export async function blockTagByCode(context: Context, code: string): Promise<Tag> {
  const [linked] = await context.database.queries
    .select({ id: tags.id, accountId: tags.accountId })
    .from(stock)
    .innerJoin(tags, eq(tags.tagUid, stock.uid))
    .where(eq(stock.code, code));
  const { id, accountId } = found(linked, 'linked tag');
  return withAccount(context, accountId, async (scope) => {
    const tag = onlyRow(await scope.db.select().from(tags).where(eq(tags.id, id)));
    await applyStatus(scope, tag, { status: 'blocked' });
    await recordAction(scope.db, 'tag blocked', id);
    return readTag(scope.db, scope.moment, id);
  });
}
