import * as z from 'zod';
import { id, instant, nextCursor } from './fields';

export const pointsEntry = z.object({
  id,
  accountId: id,
  vendorId: id,
  vendorName: z.string(),
  transactionId: id,
  points: z.int().describe('Negative where a refund or reversal took points back'),
  createdAt: instant,
});
export type PointsEntry = z.output<typeof pointsEntry>;

export const pointsPage = z.object({
  pointsBalance: z.int(),
  byVendor: z.array(z.object({ vendorId: id, vendorName: z.string(), points: z.int() })),
  items: z.array(pointsEntry),
  nextCursor,
});
export type PointsPage = z.output<typeof pointsPage>;
