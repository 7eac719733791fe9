import { rmSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { Holder, MANDATE } from '../apps/server/test/actors';
import { signIn } from '../apps/server/test/client';
import { scratchDirectory, spawnServer } from '../apps/server/test/server-process';
import { PIN, Till } from './support/actors';
import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const result = (page: Page) => page.getByRole('status');

async function connect(page: Page, key: string) {
  await page.getByLabel('Terminal key').fill(key);
  await button(page, 'Connect').click();
  await expect(button(page, 'Disconnect')).toBeVisible();
}

async function open(page: Page, { key }: Till) {
  await page.goto('/terminal');
  await connect(page, key);
}

async function fill(page: Page, tagUid: string, amount: string, pin = PIN) {
  await page.getByLabel('Amount (AUD)', { exact: true }).fill(amount);
  await page.getByLabel('Tag UID').fill(tagUid);
  await page.getByLabel('PIN').fill(pin);
}

async function charge(page: Page, tagUid: string, amount: string, pin = PIN) {
  await fill(page, tagUid, amount, pin);
  await button(page, 'Charge').click();
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 1100],
] as const) {
  test(`sells, declines and refunds, ${colorScheme} at ${width} wide`, async ({
    page,
    server,
    holder,
    tag,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await open(page, await Till.open(server, 'Fish & <b>chips</b>'));
    await expect(page.getByRole('heading', { name: 'Fish & <b>chips</b>' })).toBeVisible();

    await charge(page, '12345', '1.234', '12');
    await expect(page.locator('[aria-invalid=true]')).toHaveCount(3);
    await charge(page, tag.tagUid, '5', '9999');
    await expect(result(page)).toHaveText('DeclinedWrong PIN');

    // As a reader types: each value ends in Enter.
    await page.keyboard.type(`12,50\n${tag.tagUid}\n${PIN}\n\n`);
    await expect(result(page)).toHaveText('ApprovedAUD 12.50');
    await inspect(page, 'terminal-approved');

    await page.getByRole('button', { name: /^Refund the sale/ }).click();
    await page.getByLabel('Amount to refund').fill('2.50');
    await inspect(page, 'terminal-refund');
    await button(page, 'Refund').click();
    await expect(result(page)).toHaveText('RefundedAUD 2.50');
    await expect(page.locator('#net')).toHaveText('AUD 10.00');
    expect((await holder.account()).balanceCents).toBe(9000);
  });
}

test('charges once when an answer is lost and the button is pressed twice', async ({
  page,
  canteen,
  holder,
  tag,
}) => {
  const requestIds: string[] = [];
  await page.route('**/authorize', async (route) => {
    const response = await route.fetch();
    const isFirst = requestIds.push(route.request().postDataJSON().requestId) === 1;
    await (isFirst ? route.abort() : route.fulfill({ response }));
  });
  await open(page, canteen);
  await fill(page, tag.tagUid, '4');
  await button(page, 'Charge').dblclick();
  await expect(result(page)).toContainText('Approved');
  expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
  expect((await holder.account()).balanceCents).toBe(9600);
});

test('reverses a purchase that it gave up on, across a reload and a new key', async ({
  page,
  server,
  holder,
  tag,
}) => {
  const till = await Till.open(server, 'Kiosk');
  const addTerminal = () =>
    server.asOperator('POST', `/vendors/${till.vendorId}/terminals`, { name: 'Spare' });
  const first = await addTerminal();
  await server.addFault({ method: 'POST', path: '/authorize', dropResponse: true });
  await server.addFault({ method: 'POST', path: '/reversals', status: 503 });
  await page.goto('/terminal');
  await connect(page, first.key);
  await charge(page, tag.tagUid, '4');
  await expect(result(page)).toContainText('No answer');
  expect((await holder.account()).balanceCents).toBe(9600);
  expect(
    await page.evaluate(() => Object.values(localStorage).map((text) => Object.keys(JSON.parse(text)))),
  ).toEqual([['kind', 'vendorId', 'requestId', 'amountCents']]);

  await page.reload();
  await expect(result(page)).toContainText('No answer');
  await server.asOperator('DELETE', `/terminals/${first.id}`);
  await server.clearFaults();
  await expect(result(page)).toContainText('This key no longer works');
  await connect(page, till.key);
  await expect(result(page)).toContainText('Not charged');
  expect((await holder.account()).balanceCents).toBe(10_000);
});

test('refunds once when the answer is lost and the page is reloaded', async ({
  page,
  server,
  holder,
  tag,
}) => {
  const till = await Till.open(server, 'Kiosk');
  await till.sell(tag, 1000);
  await server.addFault({ method: 'POST', path: '/refunds', dropResponse: true });
  await open(page, till);
  await page.getByRole('button', { name: /^Refund the sale/ }).click();
  await page.getByLabel('Amount to refund').fill('3');
  await button(page, 'Refund').click();
  await expect.poll(async () => (await holder.account()).balanceCents).toBe(9300);
  await page.reload();
  await expect(result(page)).toContainText('Refunding');
  await server.clearFaults();
  await expect(result(page)).toHaveText('RefundedAUD 3.00');
  expect((await holder.account()).balanceCents).toBe(9300);
});

test('never shows Approved for a purchase that a second tab reversed', async ({
  page,
  context,
  canteen,
  holder,
  tag,
}) => {
  // As on plain http off loopback.
  await context.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  const secondTab = await context.newPage();
  await secondTab.goto('/terminal');
  await page.route(
    '**/authorize',
    async (route) => {
      const response = await route.fetch();
      await connect(secondTab, canteen.key);
      await expect(result(secondTab)).toContainText('Not charged');
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await open(page, canteen);
  await charge(page, tag.tagUid, '4');
  await expect(result(page)).toContainText('Not charged');
  expect((await holder.account()).balanceCents).toBe(10_000);
});

test('the demo approves a sample tag, declines it once blocked, and keeps it all over a restart', async ({
  page,
}) => {
  const env = { DATA_DIR: scratchDirectory() };
  let demo = await spawnServer(['serve', '--demo'], env);
  const tapSample = async () => {
    await page.getByLabel('Amount (AUD)', { exact: true }).fill('4.50');
    await page.getByRole('button', { name: /^TAGS-2468-ABCD-0001/ }).click();
    await page.keyboard.type(`${PIN}\n`);
  };
  const openDemo = async () => {
    await page.goto(`${demo.url}/terminal`);
    await inspect(page, 'terminal-demo');
    await button(page, 'Canteen A').click();
  };
  try {
    const { token, account } = await signIn(demo.url, 'sign-up', 'demo@example.com');
    const holder = new Holder(demo.operator, token, account.id, account.email);
    await holder.ok('PUT', '/mandate', MANDATE);
    await holder.topUp(5000);
    const { body: tag } = await holder.tryLink({ code: 'TAGS-2468-ABCD-0001' });
    await expect.poll(async () => (await holder.account()).balanceCents).toBe(5000);

    await openDemo();
    await tapSample();
    await expect(result(page)).toHaveText('ApprovedAUD 4.50');
    await holder.setStatus(tag, 'blocked');
    await tapSample();
    await expect(result(page)).toHaveText('DeclinedTag blocked');

    await demo.stop();
    demo = await spawnServer(['serve', '--demo'], env);
    holder.url = demo.url;
    await openDemo();
    await expect(page.locator('#net')).toHaveText('AUD 4.50');
    await tapSample();
    await expect(result(page)).toHaveText('DeclinedTag blocked');
    expect((await holder.account()).balanceCents).toBe(4550);
  } finally {
    await demo.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  }
});
