import { MAX_LIVE_TAGS } from '@prepaid-tag/contract/limits';
import type { Tag, TagLink } from '@prepaid-tag/contract/tags';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/database';
import { decideAgainOnConflict } from '../database/retry';
import { onlyRow } from '../database/rows';
import { stock, stockImports, tags } from '../database/schema/tags';
import { withOpenAccount, type AccountScope } from '../ledger/account-lock';
import { Refusal } from '../refusal';
import { countAttempt, forgiveAttempt, type AttemptLimit } from '../sign-in/failed-attempts';
import { hashPin } from './pin';
import { readTag } from './view';

const REFUSED_LINKS: AttemptLimit = { attempts: 20, windowMinutes: 60 };
const PLACES = Array.from({ length: MAX_LIVE_TAGS }, (_, index) => index + 1);

export async function linkTag(context: Context, accountId: string, link: TagLink): Promise<Tag> {
  const pinHash = hashPin(context.keyring, link.pin);
  // Two accounts racing for one code hold different locks. The unique UID settles it.
  const result = await decideAgainOnConflict(() =>
    withOpenAccount(context, accountId, (scope) => linkUnderLock(scope, link, pinHash)),
  );
  if (result instanceof Refusal) throw result;
  return result;
}

/** A refusal for the code is returned, not thrown, so that the failed attempt is committed. */
async function linkUnderLock(
  { db, account, moment }: AccountScope,
  link: TagLink,
  pinHash: Buffer,
): Promise<Tag | Refusal> {
  const place = await freePlace(db, account.id);
  if (place === undefined) throw new Refusal('tag_cap');

  const attempt = `link:${account.id}`;
  await countAttempt(db, attempt, REFUSED_LINKS);
  const [stocked] = await db
    .select({ tagUid: stock.uid, status: tags.status })
    .from(stock)
    .innerJoin(stockImports, and(eq(stockImports.id, stock.importId), stockImports.finished))
    .leftJoin(tags, eq(tags.tagUid, stock.uid))
    .where(link.tagUid ? eq(stock.uid, link.tagUid) : eq(stock.code, link.code ?? ''));
  if (!stocked) return new Refusal('unknown_code');
  if (stocked.status === 'cancelled') return new Refusal('tag_cancelled');
  if (stocked.status !== null) return new Refusal('tag_already_linked');
  await forgiveAttempt(db, attempt);

  const linked = await db
    .insert(tags)
    .values({
      accountId: account.id,
      tagUid: stocked.tagUid,
      place,
      name: link.name,
      dailyLimitCents: link.dailyLimitCents,
      pinHash,
      linkedAt: moment.now,
      statusChangedAt: moment.now,
    })
    .returning({ id: tags.id });
  return readTag(db, moment, onlyRow(linked).id);
}

async function freePlace(db: Queries, accountId: string): Promise<number | undefined> {
  const live = await db
    .select({ place: tags.place })
    .from(tags)
    .where(and(eq(tags.accountId, accountId), ne(tags.status, 'cancelled')));
  return PLACES.find((place) => !live.some((tag) => tag.place === place));
}
