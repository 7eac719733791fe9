import assert from 'node:assert/strict';
import { expect } from 'vitest';
import { MANDATE, type Holder, type Operator, type Till } from '../../test/actors';
import type { Answer } from '../../test/client';
import { sydneyDay } from './calendar';
import { Account, Vendor, type Attempt, type BankItem, type StockTag } from './model';

export interface Server {
  operator: Operator;
  setClock(now: string): void;
}

export const PINS = ['1234', '01234', '0123', '999999'];

/** One run: the model's records beside the clients that reach the same records in the server. */
export class World {
  nowMs = 0;
  operations = 0;
  readonly holders = new Map<Account, Holder>();
  readonly tills = new Map<Vendor, Till[]>();
  readonly stock: StockTag[] = [];
  readonly attempts: Attempt[] = [];
  readonly bankItems: BankItem[] = [];
  readonly refusedLinks = new Map<Account, number>();

  constructor(
    readonly server: Server,
    /** A whole number below the bound, from the seeded generator. */
    readonly below: (bound: number) => number,
    readonly reached: Set<string>,
  ) {}

  async open() {
    const { operator } = this.server;
    this.setTime(Date.parse('2027-03-30T01:00:00Z'));
    for (const name of ['Canteen', 'Bookshop', 'Pool']) {
      const till = await operator.newTill(name);
      this.tills.set(new Vendor(), [till, await operator.anotherTill(till.vendorId)]);
    }
    await this.addHolder();
    await this.addHolder();
    this.stock.push(...(await operator.stock(2)));
  }

  async addHolder() {
    const holder = await this.server.operator.newHolder();
    await holder.ok('PUT', '/mandate', MANDATE);
    this.holders.set(new Account(), holder);
  }

  setTime(timeMs: number) {
    this.nowMs = timeMs;
    this.server.setClock(new Date(timeMs).toISOString());
  }

  oneIn(odds: number) {
    return this.below(odds) === 0;
  }

  pick<T>(items: Iterable<T>) {
    const list = [...items];
    return list[this.below(Math.max(list.length, 1))];
  }

  /** Usually one of the last few, now and then any. */
  recent<T>(items: T[]): T | undefined {
    return this.pick(this.oneIn(8) ? items : items.slice(-6));
  }

  /** An amount on a boundary, or a cent to either side of it. */
  around(cents: number) {
    return Math.max(1, cents + this.pick([-1, 0, 0, 1]));
  }

  till(vendor: Vendor) {
    return this.pick(this.tills.get(vendor)!);
  }

  /** The server must refuse for the model's reason, or accept where the model gives none. */
  agree(action: string, { status, body }: Answer, expected: string | object) {
    const outcome = typeof expected === 'string' ? expected : 'ok';
    assert.equal(
      status < 300 ? 'ok' : body.reason,
      outcome,
      `${action}: ${JSON.stringify(body)}, not ${outcome}`,
    );
    this.reached.add(`${action} ${outcome}`);
    this.operations++;
  }

  async compareAccount(account: Account) {
    const actual = await this.holders.get(account)!.account();
    assert.deepEqual(
      [actual.balanceCents, actual.pointsBalance, actual.lastEventId, actual.tags.length],
      [account.balanceCents, account.points, account.events.length, account.tags.length],
    );
    for (const tag of account.tags) {
      const shown = actual.tags.find(({ id }: any) => id === tag.id);
      const spentCents = tag.spentOn(sydneyDay(this.nowMs));
      assert.deepEqual([shown.status, shown.spentTodayCents], [tag.status, spentCents]);
      if (tag.status === 'cancelled') continue;
      assert.deepEqual(
        [shown.remainingTodayCents, shown.pinLockedUntil, shown.blockedVendorIds.toSorted()],
        [
          Math.max(0, tag.limitCents - spentCents),
          this.nowMs < tag.lockedUntilMs ? new Date(tag.lockedUntilMs).toISOString() : null,
          [...tag.blockedVendors].map((vendor) => this.tills.get(vendor)![0].vendorId).sort(),
        ],
      );
    }
  }

  async compareEvents(account: Account) {
    const { events, close } = await this.holders.get(account)!.listen(0);
    await expect
      .poll(() => events.length, { interval: 5 })
      .toBe(account.events.length)
      .finally(close);
    assert.deepEqual(
      events.map(({ id, transaction }) => [id, transaction.id, transaction.status]),
      account.events.map(({ record, status }, index) => [index + 1, record.id, status]),
    );
  }
}
