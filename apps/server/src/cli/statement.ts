import { formatAud, formatCents } from '@prepaid-tag/contract/money';
import type { Statement, StatementLine } from '@prepaid-tag/contract/payouts';
import { stringify } from 'csv-stringify/sync';
import { facts, table } from './text';

export function statementText(statement: Statement): string {
  const { vendorName, from, to, lines, owedCents } = statement;
  const amountOf = (kind: StatementLine['kind']) => (line: StatementLine) =>
    line.kind === kind ? formatCents(line.amountCents) : null;
  const columns = {
    Day: ({ localDay }: StatementLine) => localDay,
    Count: ({ count }: StatementLine) => count,
    Sales: amountOf('sales'),
    Refunds: amountOf('refunds'),
    Payouts: amountOf('payout'),
    Owed: (line: StatementLine) => formatCents(line.owedCents),
    Reference: ({ reference }: StatementLine) => reference,
  };
  return [
    facts({ Vendor: vendorName, Days: `${from ?? 'the beginning'} to ${to ?? 'today'}` }),
    table(lines, columns, 'Nothing in these days.'),
    facts({
      'Owed before': formatAud(statement.openingCents),
      Sales: formatAud(statement.salesCents),
      Refunds: formatAud(statement.refundsCents),
      Payouts: formatAud(statement.payoutsCents),
      [owedCents < 0 ? 'Vendor owes us' : 'Owed to vendor']: formatAud(Math.abs(owedCents)),
    }),
  ].join('\n\n');
}

export function statementCsv(statement: Statement): string {
  const { vendorName, from, to, openingCents, salesCents, refundsCents, payoutsCents, owedCents } = statement;
  const row = (
    day: string | null,
    entry: string,
    reference: string | null,
    count: number | null,
    cents: (number | null)[],
  ): unknown[] => [
    asText(vendorName),
    day,
    entry,
    reference && asText(reference),
    count,
    ...cents.map((value) => (value === null ? null : formatCents(value, ''))),
  ];
  const lines = statement.lines.map(({ localDay, kind, reference, count, amountCents, owedCents }) =>
    row(localDay, kind, reference, count, [
      ...['sales', 'refunds', 'payout'].map((column) => (column === kind ? amountCents : null)),
      owedCents,
    ]),
  );
  return stringify(
    [
      ['vendor', 'day', 'entry', 'reference', 'count', 'sales', 'refunds', 'payouts', 'owed'],
      row(from, 'opening', null, null, [null, null, null, openingCents]),
      ...lines,
      row(to, 'total', null, null, [salesCents, refundsCents, payoutsCents, owedCents]),
    ],
    { bom: true, record_delimiter: 'windows', quoted_match: /[;\t]/ },
  );
}

/**
 * Keeps a spreadsheet from running a name as a formula, or dropping a reference's digits.
 * The library's own option would also mark negative amounts as text.
 */
function asText(text: string): string {
  return /^[=+\-@]|^[\d\s.,/:eE-]+$/.test(text.normalize('NFKC')) ? `'${text}` : text;
}
