import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { PostgresCluster } from '../test/postgres-cluster';
import { atOnce, IS_LONG, startFleet, tally, times } from './fleet';
import { Traffic } from './traffic';

const ROUNDS = IS_LONG ? 20 : 4;
const BLOCK_ROUNDS = IS_LONG ? 1000 : 40;

const cluster = await PostgresCluster.create();
const fleet = await startFleet(3, { DATABASE_URL: cluster.url });
const { operator, via } = fleet;
afterAll(async () => {
  const audit = await operator.audit().finally(async () => {
    await fleet.stop();
    await cluster.remove();
  });
  expect(audit).toEqual({ ok: true, problems: [] });
});
const till = await operator.newTill();

const inRounds = (name: string, round: () => Promise<void>) =>
  test(name, async () => {
    for (let count = 0; count < ROUNDS; count++) await round();
  });

const outcomeOf = ({ status, body }: { status: number; body: any }) => (status < 300 ? 'ok' : body.reason);

/** A 503 decides nothing, and a busy machine may cause one. A terminal resends the same request. */
async function authorize(turn: number, tag: { tagUid: string }, amountCents: number, fields: object = {}) {
  const request = { requestId: randomUUID(), ...fields };
  for (let sends = 1; ; sends++) {
    const { status, body } = await via(turn, till).authorize(tag, amountCents, request);
    if (status !== 503 || sends === 20) return body;
  }
}

async function buy(...request: Parameters<typeof authorize>): Promise<string> {
  const body = await authorize(...request);
  return body.reason ?? body.declineReason ?? body.status;
}

async function newWearer(balanceCents = 10_000, dailyLimitCents = 50_000) {
  const holder = await operator.newHolder(balanceCents);
  return { holder, tag: await holder.link({ dailyLimitCents }) };
}

inRounds('many links at once never pass 10', async () => {
  const holder = await operator.newHolder();
  const stock = await operator.stock(24);
  const answers = await atOnce(24, (turn) => via(turn, holder).tryLink({ code: stock[turn].code }));
  expect(tally(answers.map(outcomeOf))).toEqual({ ok: 10, tag_cap: 14 });
  expect((await holder.account()).tags).toHaveLength(10);
});

test('one code goes to one account', async () => {
  for (let round = 0; round < ROUNDS / 4; round++) {
    const holders = await atOnce(6, () => operator.newHolder());
    for (const { code } of await operator.stock(8)) {
      const answers = await atOnce(6, (turn) => via(turn, holders[turn]).tryLink({ code }));
      expect(tally(answers.map(outcomeOf))).toEqual({ ok: 1, tag_already_linked: 5 });
    }
  }
});

inRounds('sibling tags never overdraw', async () => {
  const holder = await operator.newHolder(1000);
  const tags = await atOnce(5, () => holder.link());
  const outcomes = await atOnce(45, (turn) => buy(turn, tags[turn % 5], 100));
  expect(tally(outcomes)).toEqual({ approved: 10, insufficient_funds: 35 });
  expect(await holder.account()).toMatchObject({ balanceCents: 0, pointsBalance: 10 });
});

inRounds('a limit is never overshot', async () => {
  const { holder, tag } = await newWearer(10_000, 1000);
  expect(tally(await atOnce(45, (turn) => buy(turn, tag, 100)))).toEqual({ approved: 10, daily_limit: 35 });
  expect((await holder.account()).balanceCents).toBe(9000);
});

inRounds('parallel guesses get exactly three tries', async () => {
  const { tag } = await newWearer();
  const outcomes = await atOnce(30, (turn) => buy(turn, tag, 100, { pin: String(5000 + turn) }));
  expect(tally(outcomes)).toEqual({ bad_pin: 3, pin_locked: 27 });
});

inRounds('duplicates charge once', async () => {
  const { holder, tag } = await newWearer();
  const requestId = randomUUID();
  const answers = await atOnce(18, (turn) => authorize(turn, tag, 700, { requestId }));
  expect(answers).toEqual(times(18, () => ({ ...answers[0], status: 'approved' })));
  expect(await holder.account()).toMatchObject({ balanceCents: 9300, lastEventId: 2 });
});

inRounds('one request id sent for two accounts charges one of them', async () => {
  const wearers = await atOnce(2, () => newWearer());
  const requestId = randomUUID();
  const outcomes = await atOnce(12, (turn) => buy(turn, wearers[turn % 2].tag, 700, { requestId }));
  expect(tally(outcomes)).toEqual({ approved: 6, request_mismatch: 6 });
  const accounts = await atOnce(2, (index) => wearers[index].holder.account());
  expect(accounts[0].balanceCents + accounts[1].balanceCents).toBe(19_300);
});

inRounds('a racing reversal leaves no charge', async () => {
  const { holder, tag } = await newWearer();
  await atOnce(12, async (turn) => {
    const requestId = randomUUID();
    const reverse = (server: number) =>
      expect.poll(async () => outcomeOf(await via(server, till).reverse(requestId))).toBe('ok');
    const [outcome] = await Promise.all([
      buy(turn, tag, 150, { requestId }),
      reverse(turn + 1),
      reverse(turn + 2),
    ]);
    expect(['approved', 'request_reversed']).toContain(outcome);
  });
  const untouched = { balanceCents: 10_000, pointsBalance: 0, tags: [{ spentTodayCents: 0 }] };
  expect(await holder.account()).toMatchObject(untouched);
});

inRounds('racing refunds never pass the purchase', async () => {
  const { holder, tag } = await newWearer();
  const { transactionId } = await authorize(0, tag, 1000);
  const answers = await atOnce(9, (turn) => via(turn, till).refund(transactionId, 300));
  expect(tally(answers.map(outcomeOf))).toEqual({ ok: 3, exceeds_purchase: 6 });
  expect(await holder.account()).toMatchObject({ balanceCents: 9900, pointsBalance: 1 });
});

inRounds('a top-up settles once, and purchases beside it lose no cent', async () => {
  const { holder, tag } = await newWearer();
  const { id } = await holder.topUp(5000);
  await atOnce(9, (turn) =>
    Promise.all([via(turn, operator).bankSays(id, 'confirmed'), buy(turn, tag, 100)]),
  );
  expect(await holder.account()).toMatchObject({ balanceCents: 14_100, lastEventId: 11 });
});

inRounds('a refund request takes exactly what purchases leave', async () => {
  const { holder, tag } = await newWearer();
  const [outcomes, request] = await Promise.all([
    atOnce(30, (turn) => buy(turn, tag, 100)),
    holder.ok('POST', '/account/refund-request', { requestId: randomUUID() }),
  ]);
  expect(request.amountCents + 100 * (tally(outcomes).approved ?? 0)).toBe(10_000);
  expect((await holder.account()).balanceCents).toBe(0);
});

inRounds('racing payouts never pass what is owed', async () => {
  const shop = await operator.newTill();
  expect(await shop.buy((await newWearer()).tag, 1000)).toBe('approved');
  const path = `/operator/vendors/${shop.vendorId}/payouts`;
  const answers = await atOnce(9, (turn) =>
    via(turn, operator).send('POST', path, { reference: `payout ${turn}`, amountCents: 300 }),
  );
  expect(tally(answers.map(outcomeOf))).toEqual({ ok: 3, exceeds_owed: 6 });
});

inRounds('events arrive once each and in order, whichever server holds the stream', async () => {
  const { holder, tag } = await newWearer(10_000, 2000);
  const streams = await atOnce(3, (turn) => via(turn, holder).listen(1));
  onTestFinished(() => streams.forEach(({ close }) => close()));
  const answers = await atOnce(45, (turn) => authorize(turn, tag, 100));
  // A repeat of an earlier event would arrive before this one.
  answers.push(await authorize(0, tag, 1));
  for (const { events, close } of streams) {
    await expect.poll(() => events.at(-1)?.transaction.id).toBe(answers[45].transactionId);
    close();
    expect(events.map(({ id }) => id)).toEqual(times(46, (index) => index + 2));
    expect(events.map(({ transaction }) => transaction.id).sort()).toEqual(
      answers.map(({ transactionId }) => transactionId).sort(),
    );
  }
});

// Rival purchases also collide on their event ids. A block writes no event, so here only the lock stands guard.
inRounds('a purchase that meets a block in mid-commit is judged after it', async () => {
  const { holder, tag } = await newWearer();
  const blocker = new pg.Client(cluster.url);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query('begin');
  await blocker.query('select from accounts where id = $1 for no key update', [holder.id]);
  await blocker.query(`update tags set status = 'blocked' where id = $1`, [tag.id]);
  const outcomes = atOnce(3, (turn) => buy(turn, tag, 100));
  await sleep(150);
  await blocker.query('commit');
  expect(tally(await outcomes)).toEqual({ tag_blocked: 3 });
});

test(`no purchase sent after a block or cancel is approved, in ${BLOCK_ROUNDS} rounds under load`, async () => {
  const traffic = await Traffic.start(fleet);
  onTestFinished(() => traffic.abandon());
  const holder = await operator.newHolder(100_000);
  let tag = await holder.link({ dailyLimitCents: 50_000 });

  for (let round = 0; round < BLOCK_ROUNDS; round++) {
    const status = round % 4 === 3 ? 'cancelled' : 'blocked';
    // Every server has just seen the tag active, and has more of its purchases under way.
    expect(tally(await atOnce(3, (turn) => buy(turn, tag, 1)))).toEqual({ approved: 3 });
    const underWay = atOnce(6, (turn) => buy(turn, tag, 1));
    expect((await via(round, holder).setStatus(tag, status)).status).toBe(200);

    const [after, { balanceCents }] = await Promise.all([
      atOnce(6, (turn) => buy(turn, tag, 1)),
      holder.account(),
    ]);
    expect(tally(after)).toEqual({ [`tag_${status}`]: 6 });
    await underWay;
    expect((await holder.account()).balanceCents, 'a charge after the answer').toBe(balanceCents);

    if (status === 'cancelled') tag = await holder.link({ dailyLimitCents: 50_000 });
    else await via(round + 1, holder).setStatus(tag, 'active');
  }
  await traffic.stopAndVerify();
});
