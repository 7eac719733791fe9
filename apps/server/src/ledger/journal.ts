import type { DeclineReason, TransactionStatus, TransactionType } from '@prepaid-tag/contract/transactions';
import type pg from 'pg';
import { v7 as timeOrderedId } from 'uuid';
import type { Moment } from '../database/clock';
import { RowSet } from '../database/row-set';
import type { Book } from '../database/schema/books';

/** An account's row, read under its lock. Only a Journal changes it. */
export interface LockedAccount {
  id: string;
  balanceCents: number;
  pointsBalance: number;
  lastEventId: number;
}

/** What the journal needs to know of a transaction, new or old, to book against it. */
export interface Booked {
  id: string;
  vendorId: string | null;
  status: TransactionStatus;
  pointsEarned: number;
}

export interface NewTransaction {
  type: TransactionType;
  status: TransactionStatus;
  amountCents: number;
  tagId?: string | null;
  vendorId?: string;
  declineReason?: DeclineReason | null;
  pointsEarned?: number;
  originalTransactionId?: string;
  externalRef?: string;
}

interface Entry {
  accountId: string;
  transactionId: string;
}

type TransactionRow = Omit<NewTransaction, keyof Booked> & Booked & { accountId: string };
type LedgerRow = Entry & { vendorId: string | null; fromBook: Book; toBook: Book; amountCents: number };
type PointsRow = Entry & { vendorId: string | null; points: number };
type EventRow = Entry & { id: number; status: TransactionStatus; pointsEarned: number };
type SpendingRow = { tagId: string; localDay: string; spentCents: number };

const ENTRY = { accountId: 'uuid', transactionId: 'uuid' };
const ACCOUNTS = new RowSet<LockedAccount>(3, {
  id: 'uuid',
  balanceCents: 'int8',
  pointsBalance: 'int8',
  lastEventId: 'int8',
});
const TRANSACTIONS = new RowSet<TransactionRow>(ACCOUNTS.nextParameter, {
  id: 'uuid',
  accountId: 'uuid',
  tagId: 'uuid',
  vendorId: 'uuid',
  type: 'transaction_type',
  status: 'transaction_status',
  declineReason: 'decline_reason',
  amountCents: 'int8',
  pointsEarned: 'int4',
  originalTransactionId: 'uuid',
  externalRef: 'text',
});
const LEDGER = new RowSet<LedgerRow>(TRANSACTIONS.nextParameter, {
  ...ENTRY,
  vendorId: 'uuid',
  fromBook: 'book',
  toBook: 'book',
  amountCents: 'int8',
});
const POINTS = new RowSet<PointsRow>(LEDGER.nextParameter, { ...ENTRY, vendorId: 'uuid', points: 'int4' });
const EVENTS = new RowSet<EventRow>(POINTS.nextParameter, {
  ...ENTRY,
  id: 'int8',
  status: 'transaction_status',
  pointsEarned: 'int4',
});
const SPENDING = new RowSet<SpendingRow>(EVENTS.nextParameter, {
  tagId: 'uuid',
  localDay: 'date',
  spentCents: 'int4',
});

// The last condition repeats the join, so that no plan can read all accounts.
const WRITE_JOURNAL = `
  with new_transactions as (
    insert into transactions (${TRANSACTIONS.names}, created_at, local_day)
    select *, $1::timestamptz, $2::date from ${TRANSACTIONS.table}
  ), new_ledger as (
    insert into ledger (${LEDGER.names}, created_at) select *, $1 from ${LEDGER.table}
  ), new_points as (
    insert into points_entries (${POINTS.names}, created_at) select *, $1 from ${POINTS.table} returning *
  ), new_vendor_points as (
    insert into vendor_points select account_id, vendor_id, sum(points) from new_points group by 1, 2
    on conflict (account_id, vendor_id) do update set points = vendor_points.points + excluded.points
  ), new_events as (
    insert into events (${EVENTS.names}) select * from ${EVENTS.table}
  ), new_spending as (
    insert into daily_spending (${SPENDING.names}) select * from ${SPENDING.table}
    on conflict (tag_id, local_day) do update set spent_cents = daily_spending.spent_cents + excluded.spent_cents
  )
  update accounts
  set balance_cents = given.balance_cents, points_balance = given.points_balance, last_event_id = given.last_event_id
  from ${ACCOUNTS.table} where accounts.id = given.id and accounts.id = any ($3)`;

/**
 * Collects what one database transaction adds to the books, and writes it in one statement.
 * A balance moves only together with its ledger row, and points only with their entry.
 */
export class Journal {
  readonly #accounts = new Set<LockedAccount>();
  readonly #transactions: TransactionRow[] = [];
  readonly #ledger: LedgerRow[] = [];
  readonly #points: PointsRow[] = [];
  readonly #events: EventRow[] = [];
  readonly #spending = new Map<string, SpendingRow>();

  constructor(readonly moment: Moment) {}

  /** Adds a transaction, and notifies the holder unless it is still pending. */
  record(account: LockedAccount, fields: NewTransaction): Booked {
    const row = { id: timeOrderedId(), accountId: account.id, vendorId: null, pointsEarned: 0, ...fields };
    this.#transactions.push(row);
    this.#accounts.add(account);
    if (row.status !== 'pending') this.notify(account, row);
    return row;
  }

  notify(account: LockedAccount, { id: transactionId, status, pointsEarned }: Booked): void {
    account.lastEventId += 1;
    this.#accounts.add(account);
    this.#events.push({
      accountId: account.id,
      id: account.lastEventId,
      transactionId,
      status,
      pointsEarned,
    });
  }

  move(account: LockedAccount, booked: Booked, fromBook: Book, toBook: Book, amountCents: number): void {
    if (amountCents === 0) return;
    if (fromBook === 'holder') account.balanceCents -= amountCents;
    if (toBook === 'holder') account.balanceCents += amountCents;
    this.#accounts.add(account);
    const { id: transactionId, vendorId } = booked;
    this.#ledger.push({ accountId: account.id, transactionId, vendorId, fromBook, toBook, amountCents });
  }

  addPoints(account: LockedAccount, { id: transactionId, vendorId }: Booked, points: number): void {
    if (points === 0) return;
    account.pointsBalance += points;
    this.#accounts.add(account);
    this.#points.push({ accountId: account.id, transactionId, vendorId, points });
  }

  addSpending(tagId: string, localDay: string, cents: number): void {
    const key = tagId + localDay;
    this.#spending.set(key, {
      tagId,
      localDay,
      spentCents: (this.#spending.get(key)?.spentCents ?? 0) + cents,
    });
  }

  /** The statement that writes it all, or none where nothing was added. */
  statements(): pg.QueryConfig[] {
    if (this.#accounts.size === 0) return [];
    return [
      {
        name: 'write-journal',
        text: WRITE_JOURNAL,
        values: [
          this.moment.now,
          this.moment.localDay,
          ...ACCOUNTS.values([...this.#accounts]),
          ...TRANSACTIONS.values(this.#transactions),
          ...LEDGER.values(this.#ledger),
          ...POINTS.values(this.#points),
          ...EVENTS.values(this.#events),
          ...SPENDING.values([...this.#spending.values()]),
        ],
      },
    ];
  }
}
