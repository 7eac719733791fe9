import * as z from 'zod';
import { id, instant, lineOfText } from './fields';

export const listedVendor = z.object({ id, name: z.string(), category: z.string() });
export type ListedVendor = z.output<typeof listedVendor>;

export const vendorList = z.object({ items: z.array(listedVendor) });

export const vendor = listedVendor.extend({ participating: z.boolean(), terminalIds: z.array(id) });
export type Vendor = z.output<typeof vendor>;

export const newVendor = z.object({ name: lineOfText(80), category: lineOfText(40) });
export type NewVendor = z.output<typeof newVendor>;

export const vendorEdit = z.strictObject({ ...newVendor.shape, participating: z.boolean() }).partial();
export type VendorEdit = z.output<typeof vendorEdit>;

export const newTerminal = z.object({ name: lineOfText(80) });

export const issuedTerminal = z.object({
  id,
  key: z.string().describe('Shown once, and stored only as a hash'),
});
export type IssuedTerminal = z.output<typeof issuedTerminal>;

export const terminal = z.object({
  id,
  name: z.string(),
  vendorId: id,
  vendorName: z.string(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});
export type Terminal = z.output<typeof terminal>;

export const terminalList = z.object({ items: z.array(terminal) });
