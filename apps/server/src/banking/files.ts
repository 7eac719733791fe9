import { setImmediate } from 'node:timers/promises';
import type { BankFile, ExportedBankFile } from '@prepaid-tag/contract/bank-files';
import { and, count, desc, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { readMoment } from '../database/clock';
import type { Queries } from '../database/database';
import { isAnyOf, onlyRow, total } from '../database/rows';
import { bankFiles, bankItems, type BankItemKind } from '../database/schema/banking';
import { transactions } from '../database/schema/books';
import { recordAction } from '../operator/action-log';
import { found, Refusal } from '../refusal';
import { MAX_FILE_CENTS, writeAba, type AbaEntry } from './aba';
import { unsealBankDetails } from './mandates';
import type { Originator } from './originator';

const MAX_FILE_ITEMS = 100_000;
const ENTRIES_PER_TURN = 500;

export const ITS_TRANSACTION = eq(transactions.id, bankItems.transactionId);

/** Puts the unsent items of one kind in a new file, for good. Those that don't fit wait for the next. */
export function claimForFile(
  { database, clock }: Context,
  kind: BankItemKind,
  originator: Originator | undefined,
): Promise<ExportedBankFile> {
  if (!originator) throw new Refusal('bank_not_set_up');
  // An item with a due time is the simulated bank's to settle.
  const isUnsent = and(
    eq(bankItems.kind, kind),
    isNull(bankItems.outcome),
    isNull(bankItems.fileId),
    isNull(bankItems.dueAt),
  );

  return database.transaction(async (db) => {
    // Locked in one order, so a second export waits, and then passes over what was claimed or settled meanwhile.
    const unsent = await db
      .select({ id: bankItems.transactionId, amountCents: transactions.amountCents })
      .from(bankItems)
      .innerJoin(transactions, ITS_TRANSACTION)
      .where(and(isUnsent, lte(transactions.amountCents, MAX_FILE_CENTS)))
      .orderBy(bankItems.position)
      .limit(MAX_FILE_ITEMS)
      .for('no key update', { of: bankItems });
    if (unsent.length === 0) throw new Refusal('nothing_to_export');

    let totalCents = 0;
    const ids: string[] = [];
    for (const { id, amountCents } of unsent) {
      if (totalCents + amountCents > MAX_FILE_CENTS) break;
      totalCents += amountCents;
      ids.push(id);
    }

    const { now, localDay } = await readMoment(db, clock);
    const { id } = onlyRow(
      await db.insert(bankFiles).values({ kind, originator, localDay, createdAt: now }).returning(),
    );
    await db.update(bankItems).set({ fileId: id }).where(isAnyOf(bankItems.transactionId, ids));
    await recordAction(db, 'bank file exported', `file ${id}`);
    const counts = {
      itemCount: ids.length,
      pendingCount: ids.length,
      unsentCount: await db.$count(bankItems, isUnsent),
    };
    return { id, kind, localDay, createdAt: now.toISOString(), totalCents, ...counts };
  });
}

export async function listFiles(db: Queries): Promise<BankFile[]> {
  const { id, kind, localDay, createdAt } = bankFiles;
  const rows = await db
    .select({
      id,
      kind,
      localDay,
      createdAt,
      itemCount: count(),
      pendingCount: total(sql`(${bankItems.outcome} is null)::int`),
      totalCents: total(transactions.amountCents),
    })
    .from(bankFiles)
    .innerJoin(bankItems, eq(bankItems.fileId, id))
    .innerJoin(transactions, ITS_TRANSACTION)
    .groupBy(id)
    .orderBy(desc(id));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function findFile(db: Queries, fileId: number): Promise<typeof bankFiles.$inferSelect> {
  const [file] = await db.select().from(bankFiles).where(eq(bankFiles.id, fileId));
  return found(file, 'bank file');
}

/** Written anew from the items each time, so that no copy outlives a deleted account's bank details. */
export async function fileContents({ database, keyring }: Context, fileId: number): Promise<string> {
  const file = await findFile(database.queries, fileId);
  const items = await database.borrow('reports', (db) =>
    db
      .select({
        reference: bankItems.reference,
        sealed: bankItems.sealedDetails,
        amountCents: transactions.amountCents,
      })
      .from(bankItems)
      .innerJoin(transactions, ITS_TRANSACTION)
      .where(eq(bankItems.fileId, fileId))
      .orderBy(bankItems.position),
  );
  const entries: AbaEntry[] = [];
  for (const { reference, sealed, amountCents } of items) {
    if (!sealed) throw new Refusal('file_erased');
    entries.push({ reference, amountCents, ...unsealBankDetails(keyring, sealed) });
    // Lets purchases be answered while a large file is unsealed.
    if (entries.length % ENTRIES_PER_TURN === 0) await setImmediate();
  }
  return writeAba({ ...file, originator: file.originator as Originator }, entries);
}
