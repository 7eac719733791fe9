import { pointsFor } from '@prepaid-tag/contract/money';
import type { RefusalReason } from '@prepaid-tag/contract/problems';
import type { PurchaseAnswer } from '@prepaid-tag/contract/terminal';
import type pg from 'pg';
import type { Context } from '../context';
import { inOneRoundTrip } from '../database/round-trip';
import { RowSet } from '../database/row-set';
import type { Keyring } from '../keyring';
import { Journal, type LockedAccount } from '../ledger/journal';
import { pinMatches } from '../tags/pin';
import {
  lockAndRead,
  type BatchFacts,
  type LinkedTag,
  type Purchase,
  type PurchaseFacts,
  type StoredAnswer,
} from './batch-facts';
import { decide, pinStateAfter, type PinState } from './decide';

/** `held` means that another transaction has the account, and nothing was decided. */
export type Outcome = PurchaseAnswer | RefusalReason | 'held';

type Decision = Pick<StoredAnswer, 'declineReason' | 'transactionId' | 'pointsEarned'>;
type AnswerRow = StoredAnswer & { vendorId: string; requestId: string };

const UNLINKED: Decision = { declineReason: 'tag_cancelled', transactionId: null, pointsEarned: 0 };

const ANSWERS = new RowSet<Omit<AnswerRow, 'reversed'>>(1, {
  vendorId: 'uuid',
  requestId: 'uuid',
  tagUid: 'text',
  amountCents: 'int4',
  declineReason: 'decline_reason',
  transactionId: 'uuid',
  pointsEarned: 'int4',
});
const PINS = new RowSet<PinState & { id: string }>(1, {
  id: 'uuid',
  pinFailCount: 'int2',
  pinLockedUntil: 'timestamptz',
});

// A conflict here means that a duplicate or a reversal got in first. It must fail, so that we decide again.
const STORE_ANSWERS = `insert into purchase_answers (${ANSWERS.names}) select * from ${ANSWERS.table}`;

const STORE_PINS = `
  update tags set pin_fail_count = given.pin_fail_count, pin_locked_until = given.pin_locked_until
  from ${PINS.table} where tags.id = given.id and tags.id = any ($1)`;

/** Decides the purchases in turn, in one database transaction. It resolves only once that is on disk. */
export function runBatch({ database, clock, keyring }: Context, purchases: Purchase[]): Promise<Outcome[]> {
  return database.borrow('purchases', async (db) => {
    const facts = await lockAndRead(db, clock, purchases);
    const batch = new Batch(facts, keyring);
    const outcomes = facts.purchases.map((purchase) => batch.answer(purchase));
    await inOneRoundTrip(db, [...batch.statements(), { text: 'commit' }]);
    return outcomes;
  });
}

class Batch {
  readonly #journal: Journal;
  readonly #answers = new Map<string, AnswerRow>();
  readonly #changedPins = new Set<LinkedTag>();

  constructor(
    private readonly facts: BatchFacts,
    private readonly keyring: Keyring,
  ) {
    this.#journal = new Journal(facts.moment);
  }

  answer(facts: PurchaseFacts): Outcome {
    const { purchase, vendorId, tag } = facts;
    if (vendorId === null) return 'unauthorized';

    const requestKey = vendorId + purchase.requestId.toLowerCase();
    const earlier = facts.stored ?? this.#answers.get(requestKey);
    if (earlier) return replay(purchase, earlier);
    if (!facts.participating) return 'vendor_not_participating';

    const account = tag && this.facts.accounts.get(tag.accountId);
    if (tag && !account) return 'held';
    const decision = tag && account ? this.#decideAndBook(facts, vendorId, tag, account) : UNLINKED;

    const { requestId, tagUid, amountCents } = purchase;
    const stored = { vendorId, requestId, tagUid, amountCents, reversed: false, ...decision };
    this.#answers.set(requestKey, stored);
    return replay(purchase, stored);
  }

  statements(): pg.QueryConfig[] {
    const pins = [...this.#changedPins];
    return [
      ...this.#journal.statements(),
      { name: 'store-answers', text: STORE_ANSWERS, values: ANSWERS.values([...this.#answers.values()]) },
      ...(pins.length > 0 ? [{ name: 'store-pins', text: STORE_PINS, values: PINS.values(pins) }] : []),
    ];
  }

  #decideAndBook(facts: PurchaseFacts, vendorId: string, tag: LinkedTag, account: LockedAccount): Decision {
    const { now, localDay } = this.facts.moment;
    const { amountCents, pin } = facts.purchase;
    const attempt = {
      amountCents,
      pinMatches: pinMatches(this.keyring, pin, tag.pinHash),
      vendorBlocked: facts.vendorBlocked,
    };
    const declineReason = decide(attempt, tag, account.balanceCents, now);

    const pinState = pinStateAfter(declineReason, tag, now);
    if (pinState) this.#changedPins.add(Object.assign(tag, pinState));

    const pointsEarned = declineReason ? 0 : pointsFor(amountCents);
    const booked = this.#journal.record(account, {
      type: 'purchase',
      status: declineReason ? 'declined' : 'approved',
      declineReason,
      amountCents,
      pointsEarned,
      tagId: tag.id,
      vendorId,
    });
    if (!declineReason) {
      tag.spentTodayCents += amountCents;
      this.#journal.addSpending(tag.id, localDay, amountCents);
      this.#journal.move(account, booked, 'holder', 'vendor', amountCents);
      this.#journal.addPoints(account, booked, pointsEarned);
    }
    return { declineReason, transactionId: booked.id, pointsEarned };
  }
}

function replay({ requestId, tagUid, amountCents }: Purchase, stored: StoredAnswer): Outcome {
  if (stored.reversed) return 'request_reversed';
  if (stored.tagUid !== tagUid || stored.amountCents !== amountCents) return 'request_mismatch';
  const { declineReason, transactionId, pointsEarned } = stored;
  const status = declineReason ? 'declined' : 'approved';
  return { requestId, status, declineReason, transactionId, amountCents, pointsEarned };
}
