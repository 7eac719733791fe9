import * as z from 'zod';

export const CURRENCY = 'AUD';

/** 123456 as "1,234.56", or as "1234.56" with an empty separator. */
export function formatCents(cents: number, thousandsSeparator = ','): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, thousandsSeparator);
  return `${cents < 0 ? '-' : ''}${dollars}.${digits.slice(-2)}`;
}

export function formatAud(cents: number): string {
  return `${CURRENCY} ${formatCents(cents)}`;
}

const CURRENCY_MARK = /^(?:aud ?\$?|au?\$|\$)\s*|\s*(?:aud|\$)$/gi;
const GROUPED = /^([1-9]\d{0,2}(?:[, ]\d{3}){1,3})(?:\.(\d{0,2}))?$/;
const UNGROUPED = /^(?=.*\d)(\d{0,12})(?:[.,](\d{0,2}))?$/;

/** Reads an amount as people type it, digit by digit so that it never passes through a float. */
export function parseAmount(typed: string): number | null {
  const text = typed.normalize('NFKC').trim().replace(CURRENCY_MARK, '');
  const match = GROUPED.exec(text) ?? UNGROUPED.exec(text);
  if (!match) return null;
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Typed text in, cents out. Pipe it into the range that applies: `typedAmount.pipe(topupCents)`. */
export const typedAmount = z
  .string()
  .transform(parseAmount)
  .pipe(z.number('Enter an amount in dollars and cents, such as 20 or 12.50'));

export function centsBetween(min: number, max: number): z.ZodInt {
  const error = `Must be between ${formatAud(min)} and ${formatAud(max)}`;
  return z.int('Must be a whole number of cents').min(min, error).max(max, error);
}

/** One point for each whole dollar. */
export function pointsFor(amountCents: number): number {
  return Math.floor(amountCents / 100);
}
