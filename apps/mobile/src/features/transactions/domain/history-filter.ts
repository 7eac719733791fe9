import { type DayRange, dayRange } from '@prepaid-tag/contract/fields';
import type { TransactionQuery, TransactionType } from '@prepaid-tag/contract/transactions';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { shortDate } from '@/core/time';

export type HistoryFilter = Pick<TransactionQuery, 'tagId' | 'vendorId' | 'type' | 'from' | 'to'>;

export const TYPE_CHOICES: { id: TransactionType; name: string }[] = [
  { id: 'purchase', name: 'Purchases' },
  { id: 'topup', name: 'Top-ups' },
  { id: 'refund', name: 'Refunds' },
];

export const dayRangeForm = z
  .object({ from: z.string(), to: z.string() })
  .transform(({ from, to }): DayRange => ({ from: from || undefined, to: to || undefined }))
  .pipe(dayRange);

export function isFiltering(filter: HistoryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function describeRange(range: DayRange): string | undefined {
  const [from, to] = [range.from, range.to].map((day) => day && shortDate(parseISO(day)));
  if (from && to) return from === to ? from : `${from} – ${to}`;
  return (from && `From ${from}`) ?? (to && `Until ${to}`);
}
