// The rules as the specification states them. It shares no code with the server or the contract.
import { sydneyDay } from './calendar';

const LOCK_MS = 30 * 60_000;
const pointsFor = (cents: number) => Math.floor(cents / 100);

export class Vendor {
  participating = true;
  owedCents = 0;
  /** By request id. Null is a reversal that overtook its purchase. */
  requests = new Map<string, Purchase | null>();
}

export class Account {
  balanceCents = 0;
  points = 0;
  deleted = false;
  tags: Tag[] = [];
  bankItems: BankItem[] = [];
  events: { record: { id?: string }; status: string }[] = [];

  get liveTags() {
    return this.tags.filter(({ status }) => status !== 'cancelled');
  }

  notify(record: { id?: string; status: string }) {
    this.events.push({ record, status: record.status });
  }
}

export class Tag {
  id = '';
  status = 'active';
  wrongPins = 0;
  lockedUntilMs = 0;
  blockedVendors = new Set<Vendor>();
  spentByDay = new Map<string, number>();

  constructor(
    readonly account: Account,
    public limitCents: number,
    public pin: string,
  ) {}

  spentOn(day: string) {
    return this.spentByDay.get(day) ?? 0;
  }
}

export interface StockTag {
  uid: string;
  code: string;
  linked?: Tag;
}

export interface Attempt {
  requestId: string;
  vendor: Vendor;
  stock: StockTag;
  pin: string;
  amountCents: number;
}

export interface Purchase extends Attempt {
  id?: string;
  tag?: Tag;
  day: string;
  outcome: string;
  status: string;
  points: number;
  refundedCents: number;
  reversed: boolean;
}

export interface BankItem {
  id?: string;
  account: Account;
  type: 'topup' | 'refund';
  amountCents: number;
  status: string;
  lastWord?: string;
}

export function link(account: Account, stock: StockTag | undefined, limitCents: number, pin: string) {
  if (account.liveTags.length >= 10) return 'tag_cap';
  if (!stock) return 'unknown_code';
  if (stock.linked) return stock.linked.status === 'cancelled' ? 'tag_cancelled' : 'tag_already_linked';
  stock.linked = new Tag(account, limitCents, pin);
  account.tags.push(stock.linked);
  return 'ok';
}

export function changeTag(tag: Tag, change: Partial<Tag>) {
  if (tag.status === 'cancelled') return change.status === 'cancelled' ? 'ok' : 'tag_cancelled';
  Object.assign(tag, change, change.pin && { wrongPins: 0, lockedUntilMs: 0 });
  return 'ok';
}

function judge({ stock: { linked: tag }, vendor, pin, amountCents }: Attempt, nowMs: number) {
  if (!tag || tag.status === 'cancelled') return 'tag_cancelled';
  if (tag.status === 'blocked') return 'tag_blocked';
  if (nowMs < tag.lockedUntilMs) return 'pin_locked';
  if (pin !== tag.pin) {
    if (++tag.wrongPins === 3) Object.assign(tag, { wrongPins: 0, lockedUntilMs: nowMs + LOCK_MS });
    return 'bad_pin';
  }
  tag.wrongPins = 0;
  if (tag.blockedVendors.has(vendor)) return 'vendor_blocked';
  if (tag.spentOn(sydneyDay(nowMs)) + amountCents > tag.limitCents) return 'daily_limit';
  if (tag.account.balanceCents < amountCents) return 'insufficient_funds';
  return 'approved';
}

function pay({ tag, vendor }: Purchase, cents: number, points: number) {
  tag!.account.balanceCents -= cents;
  tag!.account.points += points;
  vendor.owedCents += cents;
}

/** The purchase, new or stored, or the reason why the request is refused. */
export function authorize(attempt: Attempt, nowMs: number): Purchase | string {
  const { vendor, requestId, stock, amountCents } = attempt;
  const stored = vendor.requests.get(requestId);
  if (stored === null || stored?.reversed) return 'request_reversed';
  if (stored)
    return stored.stock === stock && stored.amountCents === amountCents ? stored : 'request_mismatch';
  if (!vendor.participating) return 'vendor_not_participating';

  const outcome = judge(attempt, nowMs);
  const approved = outcome === 'approved';
  const tag = stock.linked;
  const day = sydneyDay(nowMs);
  const status = approved ? 'approved' : 'declined';
  const points = approved ? pointsFor(amountCents) : 0;
  const purchase = { ...attempt, tag, day, outcome, status, points, refundedCents: 0, reversed: false };
  vendor.requests.set(requestId, purchase);
  tag?.account.notify(purchase);
  if (approved) {
    pay(purchase, amountCents, points);
    tag!.spentByDay.set(day, tag!.spentOn(day) + amountCents);
  }
  return purchase;
}

export function reverse(vendor: Vendor, requestId: string) {
  const purchase = vendor.requests.get(requestId);
  if (!purchase) {
    vendor.requests.set(requestId, null);
    return 'ok';
  }
  if (purchase.refundedCents > 0) return 'already_refunded';
  purchase.reversed = true;
  if (purchase.status === 'approved') {
    const { tag, day, amountCents, points } = purchase;
    pay(purchase, -amountCents, -points);
    tag!.spentByDay.set(day, tag!.spentOn(day) - amountCents);
    purchase.status = 'failed';
    tag!.account.notify(purchase);
  }
  return 'ok';
}

export function refund(purchase: Purchase, amountCents: number) {
  const leftCents = purchase.amountCents - purchase.refundedCents;
  if (purchase.status !== 'approved') return 'not_refundable';
  if (amountCents > leftCents) return 'exceeds_purchase';
  const pointsReversed = pointsFor(leftCents) - pointsFor(leftCents - amountCents);
  const record = { id: '', status: 'approved', pointsReversed };
  purchase.refundedCents += amountCents;
  pay(purchase, -amountCents, -pointsReversed);
  purchase.tag!.account.notify(record);
  return record;
}

export function askBank(account: Account, type: BankItem['type'], amountCents: number) {
  const item: BankItem = { account, type, amountCents, status: 'pending' };
  account.bankItems.push(item);
  return item;
}

export function requestRefund(account: Account) {
  if (account.balanceCents === 0) return 'nothing_to_refund';
  const item = askBank(account, 'refund', account.balanceCents);
  account.balanceCents = 0;
  return item;
}

export function settle(item: BankItem, word: string) {
  const { account, type, amountCents } = item;
  if (word === item.lastWord) return 'ok';
  if (word === 'returned') {
    if (type !== 'topup' || item.lastWord !== 'confirmed') return 'not_confirmed';
    account.balanceCents -= Math.min(account.balanceCents, amountCents);
  } else {
    if (item.lastWord) return 'already_settled';
    if (word === (type === 'topup' ? 'confirmed' : 'failed')) account.balanceCents += amountCents;
  }
  item.lastWord = word;
  item.status = word === 'confirmed' ? 'approved' : 'failed';
  account.notify(item);
  return 'ok';
}

export function deleteAccount(account: Account) {
  if (account.balanceCents !== 0) return 'balance_not_zero';
  if (account.bankItems.some(({ type, status }) => type === 'topup' && status === 'pending'))
    return 'topup_pending';
  account.deleted = true;
  for (const tag of account.tags) tag.status = 'cancelled';
  return 'ok';
}

export function payOut(vendor: Vendor, amountCents: number) {
  if (amountCents > vendor.owedCents) return 'exceeds_owed';
  vendor.owedCents -= amountCents;
  return 'ok';
}
