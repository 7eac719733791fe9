import type { Audit } from '@prepaid-tag/contract/operator';
import type { Context } from '../context';

const PROBLEMS_PER_CHECK = 20;

/** Lists each key whose two figures differ. Both queries give rows of (key, figure), which are summed by key. */
const disagreements = (what: string, kept: string, recomputed: string): string => `
  select format('${what}: %s is kept, but the records give %s', key, sum(kept), sum(recomputed))
  from (
    select key, figure as kept, 0 as recomputed from (${kept}) as kept (key, figure)
    union all select key, 0, figure from (${recomputed}) as recomputed (key, figure)
  ) as figures group by key having sum(kept) <> sum(recomputed)`;

const BALANCES = 'select id, balance_cents from accounts';
const POINTS = 'select id, points_balance from accounts';
const APPROVED_PURCHASE = `type = 'purchase' and status = 'approved'`;

const inBook = (book: string, key: string): string => `
  select ${key}, case to_book when '${book}' then amount_cents else -amount_cents end
  from ledger where '${book}' in (from_book, to_book)`;

const CHECKS = [
  disagreements('Balance of account %s, by the ledger', BALANCES, inBook('holder', 'account_id')),
  disagreements(
    'Balance of account %s, by its transactions',
    BALANCES,
    `select account_id, case when type = 'topup' or type = 'refund' and vendor_id is not null
       then amount_cents else -amount_cents end
     from transactions where status = 'approved' or type = 'refund' and status = 'pending'
     union all select account_id, shortfall_cents from bank_items`,
  ),
  disagreements(
    'Points of account %s, by its entries',
    POINTS,
    'select account_id, points from points_entries',
  ),
  disagreements(
    'Points of account %s, by its purchases',
    POINTS,
    `select account_id, points_earned from transactions where ${APPROVED_PURCHASE}
     union all select account_id, -points_reversed from vendor_refunds join transactions on id = purchase_id`,
  ),
  disagreements(
    'Points of account and vendor %s',
    `select account_id || ' ' || vendor_id, points from vendor_points`,
    `select account_id || ' ' || vendor_id, sum(points) from points_entries group by account_id, vendor_id`,
  ),
  disagreements(
    'Spending of tag and day %s',
    `select tag_id || ' ' || local_day, spent_cents from daily_spending`,
    `select tag_id || ' ' || local_day, sum(amount_cents) from transactions where ${APPROVED_PURCHASE}
     group by tag_id, local_day`,
  ),
  disagreements(
    'Owed to vendor %s',
    inBook('vendor', 'vendor_id'),
    `select vendor_id, case type when 'purchase' then amount_cents else -amount_cents end
     from transactions where status = 'approved' and vendor_id is not null
     union all select vendor_id, -amount_cents from payouts`,
  ),
  disagreements(
    'Refunds payable to account %s',
    inBook('refunds_payable', 'account_id'),
    `select account_id, amount_cents from transactions where type = 'refund' and status = 'pending'`,
  ),
  disagreements(
    'Shortfall of account %s',
    inBook('shortfall', 'account_id'),
    'select account_id, -shortfall_cents from bank_items',
  ),
  disagreements(
    'Events of account %s',
    'select id, last_event_id from accounts',
    'select account_id, 1 from events',
  ),
  disagreements(
    'Answers for purchase %s',
    'select transaction_id, 1 from purchase_answers where transaction_id is not null',
    `select id, 1 from transactions where type = 'purchase'`,
  ),
  `select format('Purchase %s is refunded for more than it cost', id)
   from vendor_refunds left join transactions on id = purchase_id
   group by id having sum(vendor_refunds.amount_cents) > coalesce(min(transactions.amount_cents), 0)`,
  `select format('Transaction %s names a tag or vendor that is missing, or another account''s tag', transactions.id)
   from transactions left join tags on tags.id = tag_id left join vendors on vendors.id = vendor_id
   where tag_id is not null and (tags.account_id is distinct from transactions.account_id or vendors.id is null)`,
];

/** Recomputes every kept figure from the records. Each check is one statement, so it holds while purchases go on. */
export async function auditBooks({ database }: Context): Promise<Audit> {
  const problems: string[] = [];
  for (const check of CHECKS) {
    const { rows } = await database.borrow('reports', (db) =>
      db.$client.query<[string]>({ text: `${check} limit ${PROBLEMS_PER_CHECK}`, rowMode: 'array' }),
    );
    problems.push(...rows.flat());
  }
  return { ok: problems.length === 0, problems };
}
