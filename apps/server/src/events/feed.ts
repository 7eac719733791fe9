import type { Transaction } from '@prepaid-tag/contract/transactions';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { isAnyOf, onlyRow } from '../database/rows';
import { accounts } from '../database/schema/accounts';
import { events, transactions } from '../database/schema/books';
import { sessions } from '../database/schema/sign-in';
import { NAMED_TRANSACTION, toTransaction } from '../history/transactions';

const MAX_EVENTS_PER_LISTENER = 200;
const MAX_EVENTS_PER_READ = 2000;

export interface Listener {
  sessionId: string;
  accountId: string;
  lastEventId: number;
  /** False while the client is behind, so that a slow one costs no memory. */
  isReady(): boolean;
  send(eventId: number, transaction: Transaction): void;
  end(): void;
}

/** Delivers from the events table, so a listener hears of every server's commits. All share one poll. */
export class EventFeed {
  readonly listeners = new Set<Listener>();

  constructor(private readonly db: Queries) {}

  /** An id beyond the account's last, as after a restore from backup, would otherwise hide the next events. */
  async startingPoint(accountId: string, lastSeenId = Infinity): Promise<number> {
    const account = onlyRow(await this.db.select().from(accounts).where(eq(accounts.id, accountId)));
    return Math.min(lastSeenId, account.lastEventId);
  }

  /** Resolves to true where more is waiting. */
  async poll(): Promise<boolean> {
    const listeners = [...this.listeners];
    if (listeners.length === 0) return false;
    const newestBySession = await this.#newestEventIds(listeners);

    const upTo = new Map<Listener, number>();
    let room = MAX_EVENTS_PER_READ;
    let moreWaiting = false;
    for (const listener of listeners) {
      const newest = newestBySession.get(listener.sessionId);
      if (newest === undefined) listener.end();
      else if (newest > listener.lastEventId && listener.isReady()) {
        const count = Math.min(newest - listener.lastEventId, MAX_EVENTS_PER_LISTENER, room);
        if (count > 0) upTo.set(listener, listener.lastEventId + count);
        room -= count;
        moreWaiting ||= listener.lastEventId + count < newest;
      }
    }
    if (upTo.size > 0) await this.#deliver(upTo);
    return moreWaiting;
  }

  /** Lacks the sign-ins that have ended. */
  async #newestEventIds(listeners: Listener[]): Promise<Map<string, number>> {
    const sessionIds = listeners.map(({ sessionId }) => sessionId);
    const live = await this.db
      .select({ sessionId: sessions.id, lastEventId: accounts.lastEventId })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.userId))
      .where(and(isAnyOf(sessions.id, sessionIds), gt(sessions.expiresAt, new Date())));
    return new Map(live.map(({ sessionId, lastEventId }) => [sessionId, lastEventId]));
  }

  async #deliver(upTo: Map<Listener, number>): Promise<void> {
    const wanted = [...upTo].flatMap(([listener, last]) =>
      Array.from({ length: last - listener.lastEventId }, (_, index) => ({
        listener,
        eventId: listener.lastEventId + index + 1,
      })),
    );
    const accountIds = sql.param(wanted.map(({ listener }) => listener.accountId));
    const eventIds = sql.param(wanted.map(({ eventId }) => eventId));
    const rows = await this.db
      .select({ ...NAMED_TRANSACTION, event: events, place: sql<number>`wanted.place::int4` })
      .from(
        sql`unnest(${accountIds}::uuid[], ${eventIds}::int8[]) with ordinality as wanted (account_id, id, place)`,
      )
      .innerJoin(events, sql`(${events.accountId}, ${events.id}) = (wanted.account_id, wanted.id)`)
      .innerJoin(transactions, eq(transactions.id, events.transactionId))
      .orderBy(sql`wanted.place`);

    for (const { event, place, ...named } of rows) {
      const listener = wanted[place - 1]?.listener;
      if (!listener || !this.listeners.has(listener)) continue;
      listener.lastEventId = event.id;
      listener.send(event.id, {
        ...toTransaction(named),
        status: event.status,
        pointsEarned: event.pointsEarned,
      });
    }
  }
}
