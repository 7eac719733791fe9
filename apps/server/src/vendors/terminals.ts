import type { IssuedTerminal, Terminal } from '@prepaid-tag/contract/vendors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { hasId, onlyRow } from '../database/rows';
import { terminals, vendors } from '../database/schema/vendors';
import { hashToken, randomToken } from '../keyring';
import { recordAction } from '../operator/action-log';
import { found, Refusal } from '../refusal';
import { readVendor } from './vendors';

export async function listTerminals(db: Queries): Promise<Terminal[]> {
  const rows = await db
    .select({ terminal: terminals, vendorName: vendors.name })
    .from(terminals)
    .innerJoin(vendors, eq(vendors.id, terminals.vendorId))
    .orderBy(vendors.name, terminals.createdAt);
  return rows.map(({ terminal: { id, name, vendorId, createdAt, revokedAt }, vendorName }) => ({
    id,
    name,
    vendorId,
    vendorName,
    createdAt: createdAt.toISOString(),
    revokedAt: revokedAt?.toISOString() ?? null,
  }));
}

export function issueTerminal(database: Database, vendorId: string, name: string): Promise<IssuedTerminal> {
  const key = `till_${randomToken()}`;
  return database.transaction(async (db) => {
    await readVendor(db, vendorId);
    const { id } = onlyRow(
      await db
        .insert(terminals)
        .values({ vendorId, name, keyHash: hashToken(key) })
        .returning(),
    );
    await recordAction(db, 'terminal added', id);
    return { id, key };
  });
}

export function revokeTerminal(database: Database, terminalId: string): Promise<void> {
  return database.transaction(async (db) => {
    const [terminal] = await db
      .update(terminals)
      .set({ revokedAt: sql`coalesce(${terminals.revokedAt}, now())` })
      .where(hasId(terminals.id, terminalId))
      .returning();
    await recordAction(db, 'terminal revoked', found(terminal, 'terminal').id);
  });
}

export async function vendorIdForKey(db: Queries, key: string): Promise<string> {
  const [terminal] = await db
    .select({ vendorId: terminals.vendorId })
    .from(terminals)
    .where(and(eq(terminals.keyHash, hashToken(key)), isNull(terminals.revokedAt)));
  if (!terminal) throw new Refusal('unauthorized');
  return terminal.vendorId;
}
