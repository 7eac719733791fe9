import type { ListedVendor, NewVendor, Vendor, VendorEdit } from '@prepaid-tag/contract/vendors';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database, Queries } from '../database/database';
import { hasId, onlyRow } from '../database/rows';
import { terminals, vendors } from '../database/schema/vendors';
import { recordAction } from '../operator/action-log';
import { found } from '../refusal';

const BY_NAME = [sql`lower(${vendors.name})`, vendors.id];

export function listParticipating(db: Queries): Promise<ListedVendor[]> {
  return db
    .select({ id: vendors.id, name: vendors.name, category: vendors.category })
    .from(vendors)
    .where(eq(vendors.participating, true))
    .orderBy(...BY_NAME);
}

export function listVendors(db: Queries, which?: SQL): Promise<Vendor[]> {
  const terminalIds = sql<string[]>`array (
    select id from ${terminals} where vendor_id = vendors.id and revoked_at is null order by created_at)`;
  return db
    .select({ ...getTableColumns(vendors), terminalIds })
    .from(vendors)
    .where(which)
    .orderBy(...BY_NAME);
}

export async function readVendor(db: Queries, vendorId: string): Promise<Vendor> {
  const [vendor] = await listVendors(db, hasId(vendors.id, vendorId));
  return found(vendor, 'vendor');
}

export function addVendor(database: Database, fields: NewVendor): Promise<Vendor> {
  return database.transaction(async (db) => {
    const vendor = onlyRow(await db.insert(vendors).values(fields).returning());
    await recordAction(db, 'vendor added', vendor.id);
    return { ...vendor, terminalIds: [] };
  });
}

export function editVendor(database: Database, vendorId: string, edit: VendorEdit): Promise<Vendor> {
  return database.transaction(async (db) => {
    if (Object.keys(edit).length > 0) await db.update(vendors).set(edit).where(hasId(vendors.id, vendorId));
    const vendor = await readVendor(db, vendorId);
    await recordAction(db, 'vendor edited', vendor.id);
    return vendor;
  });
}
