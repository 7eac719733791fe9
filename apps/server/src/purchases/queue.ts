import type { PurchaseAnswer } from '@prepaid-tag/contract/terminal';
import { isContention, isDatabaseAway } from '../database/errors';
import { Refusal } from '../refusal';
import type { Outcome } from './batch';
import type { Purchase } from './batch-facts';

export const MAX_WAITING_PURCHASES = 10_000;
const MAX_BATCH_SIZE = 256;
/** How long a purchase keeps trying for an account that another transaction holds. */
const PATIENCE_MS = 1500;
const RETRY_DELAY_MS = 2;

type RunBatch = (purchases: Purchase[]) => Promise<Outcome[]>;

interface Ticket {
  purchase: Purchase;
  giveUpAt?: number;
  resolve(answer: PurchaseAnswer): void;
  reject(error: unknown): void;
}

/** Purchases that arrive while a commit is in flight form the next batch. There is no timer to wait for. */
export class PurchaseQueue {
  readonly #lanes: Lane[];
  #waiting = 0;

  constructor(runBatch: RunBatch, laneCount: number) {
    this.#lanes = Array.from({ length: laneCount }, () => new Lane(runBatch));
  }

  async authorize(purchase: Purchase): Promise<PurchaseAnswer> {
    // Split by tag, so that lanes seldom want the same account.
    const lane = this.#lanes[parseInt(purchase.tagUid.slice(-6), 16) % this.#lanes.length];
    if (!lane || this.#waiting >= MAX_WAITING_PURCHASES) throw new Refusal('unavailable');
    this.#waiting += 1;
    try {
      return await new Promise((resolve, reject) => lane.add([{ purchase, resolve, reject }]));
    } finally {
      this.#waiting -= 1;
    }
  }
}

class Lane {
  readonly #tickets: Ticket[] = [];
  #draining = false;

  constructor(private readonly runBatch: RunBatch) {}

  add(tickets: Ticket[]): void {
    this.#tickets.push(...tickets);
    if (this.#draining) return;
    this.#draining = true;
    setImmediate(() => void this.#drain());
  }

  async #drain(): Promise<void> {
    while (this.#tickets.length > 0) {
      const batch = this.#tickets.splice(0, MAX_BATCH_SIZE);
      try {
        await this.#attempt(batch);
      } catch (error) {
        // The database is away. Those behind would only wait to learn the same.
        for (const ticket of [...batch, ...this.#tickets.splice(0)]) ticket.reject(error);
      }
    }
    this.#draining = false;
  }

  async #attempt(batch: Ticket[]): Promise<void> {
    const giveUpAt = performance.now() + PATIENCE_MS;
    for (const ticket of batch) ticket.giveUpAt ??= giveUpAt;
    try {
      this.#deliver(batch, await this.runBatch(batch.map(({ purchase }) => purchase)));
    } catch (error) {
      if (isDatabaseAway(error)) throw error;
      if (batch.length > 1) await this.#attemptSingly(batch);
      else if (isContention(error)) this.#retrySoon(batch);
      else batch[0]?.reject(error);
    }
  }

  /** So that one purchase cannot fail the others. */
  async #attemptSingly(batch: Ticket[]): Promise<void> {
    for (const ticket of batch) if (!givesUp(ticket)) await this.#attempt([ticket]);
  }

  #deliver(batch: Ticket[], outcomes: Outcome[]): void {
    const held: Ticket[] = [];
    batch.forEach((ticket, index) => {
      const outcome = outcomes[index];
      if (outcome === 'held') held.push(ticket);
      else if (typeof outcome === 'object') ticket.resolve(outcome);
      else ticket.reject(new Refusal(outcome ?? 'internal_error'));
    });
    this.#retrySoon(held);
  }

  #retrySoon(tickets: Ticket[]): void {
    const patient = tickets.filter((ticket) => !givesUp(ticket));
    if (patient.length > 0) setTimeout(() => this.add(patient), RETRY_DELAY_MS);
  }
}

/** Refuses a purchase whose time is up. */
function givesUp(ticket: Ticket): boolean {
  const late = performance.now() > (ticket.giveUpAt ?? Infinity);
  if (late) ticket.reject(new Refusal('unavailable'));
  return late;
}
