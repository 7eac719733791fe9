import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Answer } from '../../test/client';
import { hoursInDay, nextMidnight, sydneyDay } from './calendar';
import * as model from './model';
import { PINS, type World } from './world';

/** Most purchases go to a few tags, so that limits fill and PINs lock. */
function busyTag(world: World, account = world.pick(world.holders.keys())) {
  const tag = world.pick(account.liveTags.slice(0, 3));
  return tag && world.stock.find(({ linked }) => linked === tag);
}

function newAttempt(world: World, stock: model.StockTag): model.Attempt {
  const tag = stock.linked;
  const remainingCents = tag ? tag.limitCents - tag.spentOn(sydneyDay(world.nowMs)) : 0;
  const boundary = world.pick([remainingCents, tag?.account.balanceCents ?? 0, 100]);
  return {
    requestId: randomUUID(),
    vendor: world.pick(world.tills.keys()),
    stock,
    pin: !tag || world.oneIn(tag.wrongPins > 0 ? 2 : 8) ? world.pick(PINS) : tag.pin,
    amountCents: world.oneIn(2) ? world.around(boundary) : 1 + world.below(700),
  };
}

const send = (world: World, { vendor, stock, amountCents, requestId, pin }: model.Attempt) =>
  world.till(vendor).authorize({ tagUid: stock.uid }, amountCents, { requestId, pin });

function noteBoundaries({ reached, nowMs }: World, { tag, outcome, day, amountCents }: model.Purchase) {
  if (!tag) return void reached.add('unlinked tag');
  const overLimitCents = tag.spentOn(day) + amountCents - tag.limitCents;
  const approved = outcome === 'approved';
  const boundaries = {
    [outcome]: true,
    'exact limit': approved && tag.spentOn(day) === tag.limitCents,
    'a cent over the limit': outcome === 'daily_limit' && overLimitCents === 1,
    'exact balance': approved && tag.account.balanceCents === 0,
    'a cent over the balance':
      outcome === 'insufficient_funds' && amountCents === tag.account.balanceCents + 1,
    'last instant of a lock': outcome === 'pin_locked' && nowMs === tag.lockedUntilMs - 1,
    'end of a lock': approved && nowMs === tag.lockedUntilMs,
    'last instant of a day': approved && nowMs + 1 === nextMidnight(nowMs),
    midnight: approved && sydneyDay(nowMs - 1) !== day,
    [`day of ${hoursInDay(nowMs)} hours`]: approved,
  };
  for (const [name, isReached] of Object.entries(boundaries)) if (isReached) reached.add(name);
}

function compare(world: World, attempt: model.Attempt, answer: Answer) {
  const isNew = !attempt.vendor.requests.has(attempt.requestId);
  const purchase = model.authorize(attempt, world.nowMs);
  world.agree(isNew ? 'purchase' : 'retry', answer, purchase);
  if (typeof purchase === 'string') return;
  if (isNew) {
    purchase.id = answer.body.transactionId;
    world.attempts.push(attempt);
    noteBoundaries(world, purchase);
  }
  const approved = purchase.outcome === 'approved';
  assert.equal(purchase.id === null, !purchase.tag, 'Only an unlinked tag leaves no transaction');
  assert.deepEqual(answer.body, {
    requestId: attempt.requestId,
    status: approved ? 'approved' : 'declined',
    declineReason: approved ? null : purchase.outcome,
    transactionId: purchase.id,
    amountCents: attempt.amountCents,
    pointsEarned: purchase.points,
  });
}

async function authorize(world: World, attempt: model.Attempt) {
  compare(world, attempt, await send(world, attempt));
}

export async function purchase(world: World, stock = world.oneIn(10) ? undefined : busyTag(world)) {
  await authorize(world, newAttempt(world, stock ?? world.pick(world.stock)));
}

/** Purchases at once, with duplicates. The server may take them in any order: its history says which it took. */
export async function burst(world: World) {
  const [account, holder] = world.pick(world.holders);
  if (account.liveTags.length === 0) return;
  const distinct = Array.from({ length: 2 + world.below(14) }, () =>
    newAttempt(world, busyTag(world, account)!),
  );
  const attempts = [...distinct, world.pick(distinct), world.pick(distinct)];
  const answers = await Promise.all(attempts.map((attempt) => send(world, attempt)));
  const newestFirst = (await holder.history(`limit=${attempts.length}`)).map(({ id }: any) => id);
  const age = (index: number) => newestFirst.indexOf(answers[index].body.transactionId);
  for (const index of [...attempts.keys()].sort((a, b) => age(b) - age(a)))
    compare(world, attempts[index], answers[index]);
  // The order taken must not steer later choices, or a seed would stray further than it has to.
  const accepted = distinct.filter(({ vendor, requestId }) => vendor.requests.has(requestId));
  world.attempts.splice(world.attempts.length - accepted.length, accepted.length, ...accepted);
}

/** Locks a tag, then tries it in the lock's last millisecond and as it ends. */
export async function guessPin(world: World) {
  const stock = busyTag(world);
  if (!stock) return;
  const tag = stock.linked!;
  const tryPin = (pin: string) => authorize(world, { ...newAttempt(world, stock), pin, amountCents: 1 });
  for (let guess = 0; guess < 3; guess++) await tryPin('0000');
  if (world.nowMs >= tag.lockedUntilMs || world.oneIn(3)) return;
  for (const timeMs of [tag.lockedUntilMs - 1, tag.lockedUntilMs]) {
    world.setTime(timeMs);
    await tryPin(tag.pin);
  }
}

export async function retry(world: World) {
  const attempt = world.recent(world.attempts);
  if (!attempt) return;
  const changes = [{}, {}, { pin: '0000' }, { amountCents: attempt.amountCents + 1 }];
  await authorize(world, { ...attempt, ...world.pick([...changes, { stock: world.pick(world.stock) }]) });
}

const stored = ({ vendor, requestId }: model.Attempt) => vendor.requests.get(requestId);

function recentSale(world: World) {
  const purchases = world.attempts.slice(-400).flatMap((attempt) => stored(attempt) ?? []);
  const anyOutcome = world.oneIn(5);
  return world.recent(purchases.filter(({ id, outcome }) => id && (anyOutcome || outcome === 'approved')));
}

export async function reverse(world: World) {
  const attempt = (!world.oneIn(5) && recentSale(world)) || newAttempt(world, world.pick(world.stock));
  const { vendor, requestId } = attempt;
  const action = stored(attempt) ? 'reversal' : 'early reversal';
  world.agree(action, await world.till(vendor).reverse(requestId), model.reverse(vendor, requestId));
  if (world.oneIn(2)) await authorize(world, attempt);
}

export async function refund(world: World) {
  const sale = recentSale(world);
  if (!sale) return;
  const leftCents = sale.amountCents - sale.refundedCents;
  const amountCents = world.oneIn(2) ? world.around(leftCents) : 1 + world.below(sale.amountCents);
  const requestId = randomUUID();
  const sendRefund = (cents: number) => world.till(sale.vendor).refund(sale.id!, cents, requestId);
  const answer = await sendRefund(amountCents);
  const expected = model.refund(sale, amountCents);
  world.agree('refund', answer, expected);
  if (typeof expected === 'string') return;
  expected.id = answer.body.transactionId;
  assert.equal(answer.body.pointsReversed, expected.pointsReversed);
  if (world.oneIn(3)) assert.deepEqual((await sendRefund(amountCents)).body, answer.body);
  if (world.oneIn(3)) world.agree('refund', await sendRefund(amountCents + 1), 'request_mismatch');
}

export async function payOut(world: World) {
  const vendor = world.pick(world.tills.keys());
  const path = `/operator/vendors/${world.till(vendor).vendorId}/payouts`;
  const reference = randomUUID().slice(0, 13);
  const pay = (amountCents: number) => world.server.operator.send('POST', path, { reference, amountCents });
  const amountCents = world.around(vendor.owedCents);
  const answer = await pay(amountCents);
  const expected = model.payOut(vendor, amountCents);
  world.agree('payout', answer, expected);
  if (expected !== 'ok') return;
  assert.deepEqual((await pay(amountCents)).body, answer.body);
  world.agree('payout', await pay(amountCents + 1), 'request_mismatch');
}

/** Only the last vendor comes and goes, so that there is always one to block. */
export async function setParticipation(world: World) {
  const vendor = [...world.tills.keys()].at(-1)!;
  const participating = (vendor.participating = !world.oneIn(3));
  const path = `/operator/vendors/${world.till(vendor).vendorId}`;
  world.agree('participation', await world.server.operator.send('PATCH', path, { participating }), 'ok');
}
