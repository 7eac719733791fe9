import * as z from 'zod';
import { DEFAULT_PAGE_ROWS, MAX_PAGE_ROWS } from './limits';

export const TIME_ZONE = 'Australia/Sydney';

export const id = z.string();
export const instant = z.iso.datetime();

export const localDay = z.iso
  .date('Must be a date written as YYYY-MM-DD')
  .refine((day) => !day.startsWith('0000'), 'Must be a date written as YYYY-MM-DD');

export const requestId = z.guid('Must be a UUID');

// Lone surrogates cannot be stored, and direction overrides would rearrange the text around a name.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u;

/** One trimmed line in any script. Length counts code points, so an emoji is one character. */
export function lineOfText(maxLength: number): z.ZodString {
  return z
    .string('Must be text')
    .trim()
    .refine((text) => text !== '' && [...text].length <= maxLength, `Must be 1 to ${maxLength} characters`)
    .refine((text) => !UNPRINTABLE.test(text), 'Must not contain control characters');
}

const PAGE_ROWS_ERROR = `Must be a whole number from 1 to ${MAX_PAGE_ROWS}`;

export const CURSOR_ERROR = 'Must be the nextCursor of an earlier page';
export const position = z.string().regex(/^[1-9]\d{0,14}$/, CURSOR_ERROR);

export const pageQuery = z.object({
  cursor: position.optional(),
  limit: z.coerce
    .number<number>(PAGE_ROWS_ERROR)
    .int(PAGE_ROWS_ERROR)
    .min(1, PAGE_ROWS_ERROR)
    .max(MAX_PAGE_ROWS, PAGE_ROWS_ERROR)
    .default(DEFAULT_PAGE_ROWS),
});
export type PageQuery = z.output<typeof pageQuery>;

export const nextCursor = z.string().nullable();

/** Sydney days, both included. */
export const dayRange = z
  .object({ from: localDay.optional(), to: localDay.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before the start date',
  });
export type DayRange = z.output<typeof dayRange>;
