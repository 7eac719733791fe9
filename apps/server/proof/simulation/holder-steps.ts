import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { randomStockTag } from '../../test/actors';
import * as model from './model';
import { PINS, type World } from './world';

const LIMITS_CENTS = [100, 2000, 2000, 12_345, 50_000];
const REFUSED_LINKS_ALLOWED = 19;

function someHolder(world: World) {
  const [account, holder] = world.pick(world.holders);
  return { account, holder };
}

export async function link(world: World) {
  const { account, holder } = someHolder(world);
  const refused = world.refusedLinks.get(account) ?? 0;
  const isNew = refused >= REFUSED_LINKS_ALLOWED || !world.oneIn(3);
  if (isNew) world.stock.push(...(await world.server.operator.stock()));
  else world.refusedLinks.set(account, refused + 1);
  const stock = isNew ? world.stock.at(-1) : world.oneIn(4) ? undefined : world.pick(world.stock);
  const { uid, code } = stock ?? randomStockTag();
  const [dailyLimitCents, pin] = [world.pick(LIMITS_CENTS), world.pick(PINS)];
  const answer = await holder.tryLink({
    ...(world.oneIn(2) ? { code } : { tagUid: uid }),
    dailyLimitCents,
    pin,
  });
  const expected = model.link(account, stock, dailyLimitCents, pin);
  world.agree('link', answer, expected);
  if (expected === 'ok') stock!.linked!.id = answer.body.id;
}

type TagRequest = [method: string, path: string, body: object, change: Partial<model.Tag>];

const tagStep =
  (action: string, plan: (world: World, tag: model.Tag) => TagRequest) => async (world: World) => {
    const { account, holder } = someHolder(world);
    const tag = world.pick(world.oneIn(5) ? account.tags : account.liveTags.slice(0, 3));
    if (!tag) return;
    const [method, path, body, change] = plan(world, tag);
    world.agree(
      action,
      await holder.send(method, `/tags/${tag.id}${path}`, body),
      model.changeTag(tag, change),
    );
  };

const statusStep = (action: string, status: string) =>
  tagStep(action, () => ['POST', '/status', { status }, { status }]);

export const block = statusStep('block', 'blocked');
export const unblock = statusStep('unblock', 'active');
export const cancel = statusStep('cancel', 'cancelled');

export const setLimit = tagStep('limit', (world) => {
  const limitCents = world.pick(LIMITS_CENTS);
  return ['PATCH', '', { dailyLimitCents: limitCents }, { limitCents }];
});

export const changePin = tagStep('pin', (world) => {
  const pin = world.pick(PINS);
  return ['POST', '/pin', { pin }, { pin }];
});

export const blockVendor = tagStep('vendor block', (world, tag) => {
  const vendor = world.pick([...world.tills.keys()].filter(({ participating }) => participating));
  const blocked = world.oneIn(2);
  const others = [...tag.blockedVendors].filter((other) => other !== vendor);
  const blockedVendors = new Set(blocked ? [...others, vendor] : others);
  return ['PUT', `/blocks/${world.till(vendor).vendorId}`, { blocked }, { blockedVendors }];
});

async function askBank(world: World, account: model.Account, path: string, amountCents?: number) {
  const body = { requestId: randomUUID(), amountCents };
  const send = () => world.holders.get(account)!.send('POST', path, body);
  const item = amountCents ? model.askBank(account, 'topup', amountCents) : model.requestRefund(account);
  const answer = await send();
  world.agree(path, answer, item);
  if (typeof item === 'string') return;
  assert.deepEqual([answer.body.status, answer.body.amountCents], ['pending', item.amountCents]);
  if (world.oneIn(3)) assert.deepEqual((await send()).body, answer.body);
  item.id = answer.body.id;
  world.bankItems.push(item);
  return item;
}

async function tellOfBank(world: World, item: model.BankItem, word: string) {
  const isShort = item.status === 'approved' && item.account.balanceCents < item.amountCents;
  const expected = model.settle(item, word);
  const answer = await world.server.operator.bankSays(item.id!, word);
  world.agree(`${item.type} ${word}`, answer, expected);
  if (expected !== 'ok') return;
  assert.equal(answer.body.status, item.status);
  if (isShort && word === 'returned') world.reached.add('shortfall');
}

export async function topUp(world: World) {
  const amountCents = world.pick([1000, 1999, 5000, 5000, 100_000]);
  const item = await askBank(world, someHolder(world).account, '/topups', amountCents);
  if (!world.oneIn(4)) await tellOfBank(world, item!, 'confirmed');
}

export async function requestRefund(world: World) {
  await askBank(world, someHolder(world).account, '/account/refund-request');
}

export async function bankEvent(world: World) {
  const item = world.recent(world.bankItems);
  if (item) await tellOfBank(world, item, world.pick(['confirmed', 'failed', 'returned']));
}

export async function deleteAccount(world: World) {
  const { account, holder } = someHolder(world);
  const preparation = world.below(3);
  if (preparation === 2) {
    const pending = account.bankItems.filter(({ status }) => status === 'pending');
    for (const item of pending) await tellOfBank(world, item, world.pick(['confirmed', 'failed']));
    await world.compareEvents(account);
  }
  if (preparation > 0) await askBank(world, account, '/account/refund-request');
  const expected = model.deleteAccount(account);
  world.agree('delete', await holder.send('DELETE', '/account'), expected);
  if (expected !== 'ok') return;
  assert.equal((await holder.send('GET', '/account')).status, 401);
  world.holders.delete(account);
  await world.addHolder();
}

export const inspect = (world: World) => world.compareAccount(someHolder(world).account);
