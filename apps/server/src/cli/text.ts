import { TIME_ZONE } from '@prepaid-tag/contract/fields';

export type Cell = string | number | null;

const FIGURE = /^(-?[\d,]+(\.\d\d)?)?$/;

/** Text that a terminal shows and never acts on. */
export function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu, ' ');
}

/** Columns of figures are aligned to the right. */
export function table<Row>(
  rows: Row[],
  columns: Record<string, (row: Row) => Cell>,
  whenEmpty: string,
): string {
  if (rows.length === 0) return whenEmpty;
  const padded = Object.entries(columns).map(([heading, cellOf]) => {
    const cells = rows.map((row) => printable(String(cellOf(row) ?? '')));
    const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), heading.length);
    const isFigures = cells.every((cell) => FIGURE.test(cell));
    return [heading, ...cells].map((cell) => (isFigures ? cell.padStart(width) : cell.padEnd(width)));
  });
  return Array.from({ length: rows.length + 1 }, (_, line) =>
    padded
      .map((column) => column[line])
      .join('  ')
      .trimEnd(),
  ).join('\n');
}

export function facts(values: Record<string, Cell>): string {
  const width = Math.max(...Object.keys(values).map((label) => label.length));
  return Object.entries(values)
    .map(([label, value]) => `${label.padEnd(width)}  ${printable(String(value ?? ''))}`)
    .join('\n');
}

/** 2026-03-14 09:30:00, in Sydney. */
export function localTime(instant: string | null): string {
  return instant ? new Date(instant).toLocaleString('sv-SE', { timeZone: TIME_ZONE }) : '';
}
