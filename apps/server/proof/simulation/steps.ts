import { nextClockChange, nextMidnight } from './calendar';
import * as holder from './holder-steps';
import * as vendor from './vendor-steps';
import type { World } from './world';

type Step = (world: World) => Promise<void>;

async function passTime(world: World) {
  world.setTime(world.nowMs + world.pick([1, 60_000, 1_800_000, 5 * 3_600_000]));
}

async function crossMidnight(world: World) {
  const midnight = nextMidnight(world.nowMs);
  for (const timeMs of [midnight - 1, midnight]) {
    world.setTime(timeMs);
    await vendor.purchase(world);
    await holder.inspect(world);
  }
}

async function changeClocks(world: World) {
  world.setTime(nextClockChange(world.nowMs));
  await vendor.burst(world);
  await crossMidnight(world);
}

const WEIGHTS: Record<string, [number, Step]> = {
  purchase: [40, vendor.purchase],
  burst: [8, vendor.burst],
  guessPin: [3, vendor.guessPin],
  retry: [8, vendor.retry],
  reverse: [6, vendor.reverse],
  refund: [8, vendor.refund],
  payOut: [3, vendor.payOut],
  setParticipation: [2, vendor.setParticipation],
  link: [12, holder.link],
  block: [3, holder.block],
  unblock: [7, holder.unblock],
  cancel: [2, holder.cancel],
  setLimit: [4, holder.setLimit],
  changePin: [4, holder.changePin],
  blockVendor: [4, holder.blockVendor],
  topUp: [8, holder.topUp],
  bankEvent: [8, holder.bankEvent],
  requestRefund: [2, holder.requestRefund],
  deleteAccount: [1, holder.deleteAccount],
  inspect: [12, holder.inspect],
  passTime: [3, passTime],
  crossMidnight: [4, crossMidnight],
  changeClocks: [1, changeClocks],
};

/** Each step as many times as its weight. */
export const STEPS = Object.entries(WEIGHTS).flatMap(([name, [weight, run]]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);

/** A simulation that never met one of these has not tested it. */
export const OUTCOMES = Object.values({
  decisions: 'approved, tag_cancelled, tag_blocked, pin_locked, bad_pin, vendor_blocked, daily_limit',
  refusals: 'insufficient_funds, unlinked tag, purchase vendor_not_participating',
  amounts: 'exact limit, a cent over the limit, exact balance, a cent over the balance',
  locks: 'last instant of a lock, end of a lock',
  days: 'last instant of a day, midnight, day of 23 hours, day of 25 hours',
  retries: 'retry ok, retry request_mismatch, retry request_reversed',
  reversals: 'reversal ok, early reversal ok, reversal already_refunded',
  refunds: 'refund ok, refund not_refundable, refund exceeds_purchase, refund request_mismatch',
  links: 'link ok, link tag_cap, link unknown_code, link tag_cancelled, link tag_already_linked',
  controls: 'block ok, unblock ok, cancel ok, unblock tag_cancelled, limit ok, pin ok, vendor block ok',
  topUps: 'topup confirmed ok, topup failed ok, topup returned ok, shortfall',
  unfitWords: 'topup failed already_settled, topup returned not_confirmed',
  refundRequests: 'refund confirmed ok, refund failed ok, /account/refund-request nothing_to_refund',
  deletions: 'delete ok, delete balance_not_zero, delete topup_pending',
  payouts: 'payout ok, payout exceeds_owed, payout request_mismatch',
}).flatMap((names) => names.split(', '));
