import type { Tag } from '@prepaid-tag/contract/tags';
import { expect, test } from './support/fixtures';

const statusCall = (tag: Tag) => ({ method: 'POST', path: `/tags/${tag.id}/status` });
const STATUS_CALLS = '**/tags/*/status';
const MAY_STILL_WORK = /^The tag may still work/;

let token: string;

test.beforeEach(async ({ app, holder, tag }) => {
  token = await app.open(holder);
  await app.openTag(tag.name);
});

test('declining the confirmation changes nothing', async ({ app, holder, tag }) => {
  await app.tap('Temporarily block');
  await app.tap('Not now');
  await app.tap('Temporarily block');
  await app.page.mouse.click(5, 5);
  await app.tap('Cancel tag');
  await app.tap('Keep tag');

  await expect(app.dialog).toBeHidden();
  expect((await holder.account()).tags).toMatchObject([{ status: 'active', version: tag.version }]);
});

test('a slow block is not shown as done until the server answers', async ({ app }) => {
  const release = await app.holdRequests(STATUS_CALLS);
  await app.block();
  await expect(app.text('The tag is not blocked yet.')).toBeVisible();
  await expect(app.text('Active')).toBeVisible();

  release();
  await expect(app.text('Blocked')).toBeVisible();
  await expect(app.text('Blue band is blocked')).toBeVisible();
});

test('after a time-out the tag may still work, and a retry blocks it', async ({
  app,
  server,
  tag,
  canteen,
}) => {
  await server.addFault({ ...statusCall(tag), times: 1, delayMs: 600_000 });
  await app.block();
  await expect(app.text(MAY_STILL_WORK)).toBeVisible({ timeout: 30_000 });
  await expect(app.text('Active')).toBeVisible();

  await app.tap('Try again');
  await expect(app.text('Blocked')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('tag_blocked');
});

test('a block whose reply is lost is confirmed by the reload', async ({ app, server, tag }) => {
  await server.addFault({ ...statusCall(tag), dropResponse: true });
  await app.block();

  await expect(app.text('Blocked')).toBeVisible();
  await expect(app.text(MAY_STILL_WORK)).toBeHidden();
});

test('a cancel whose reply is lost is confirmed by the reload', async ({ app, server, tag }) => {
  await server.addFault({ ...statusCall(tag), dropResponse: true });
  await app.cancel();

  await expect(app.text('Blue band is cancelled')).toBeVisible();
  await expect(app.text('Cancelled')).toBeVisible();
});

test('after a server error the warning follows the tag to Home', async ({ app, server, tag }) => {
  await server.addFault({ ...statusCall(tag), times: 1, status: 500 });
  await app.cancel();
  await expect(app.text(MAY_STILL_WORK)).toBeVisible();

  await app.tap('Back');
  await expect(app.row('Blue band, Active')).toContainText('Cancellation not confirmed');
  await app.openTag();
  await app.tap('Try again');
  await expect(app.text('Cancelled')).toBeVisible();
});

test('the second tap of a double tap neither repeats the block nor lands on Unblock', async ({
  app,
  page,
  holder,
  tag,
}) => {
  const beneath = (await app.button('Temporarily block').boundingBox())!;
  await app.tap('Temporarily block');
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('Block tag').dblclick();
  await expect(app.text('Blocked')).toBeVisible();
  await expect(app.dialog).toBeVisible();
  await page.mouse.click(beneath.x + beneath.width / 2, beneath.y + beneath.height / 2);
  await page.clock.resume();

  await expect(app.dialog).toBeHidden();
  expect((await holder.account()).tags).toMatchObject([{ status: 'blocked', version: tag.version + 1 }]);
});

test('an expired sign-in says that the tag was not blocked', async ({ app, server, holder }) => {
  await app.tap('Temporarily block');
  const release = await app.holdRequests(STATUS_CALLS);
  await app.tap('Block tag');
  await server.call('DELETE', '/session', token);
  release();

  await expect(app.text(/expired before the block was confirmed.*may still work/)).toBeVisible();
  await expect(app.button('Continue')).toBeVisible();
  expect((await holder.account()).tags).toMatchObject([{ status: 'active' }]);
});

test('going offline before confirming sends nothing, then or later', async ({ app, holder, tag }) => {
  await app.tap('Temporarily block');
  await app.setOffline(true);
  await app.tap('Block tag');
  await expect(app.text('Connect to block this tag')).toBeVisible();

  await app.setOffline(false);
  expect((await holder.account()).tags).toMatchObject([{ status: 'active', version: tag.version }]);
});

test('going offline midway leaves a warning, and nothing is sent later', async ({
  app,
  page,
  holder,
  tag,
}) => {
  await page.route(STATUS_CALLS, (route) => app.setOffline(true).then(() => route.abort()), { times: 1 });
  await app.block();
  await expect(app.text(MAY_STILL_WORK)).toBeVisible();

  await app.setOffline(false);
  await expect(app.text(MAY_STILL_WORK)).toBeVisible();
  expect((await holder.account()).tags).toMatchObject([{ status: 'active', version: tag.version }]);
});

test('a block is tried while the connection is merely in doubt', async ({ app, page, tag, canteen }) => {
  await page.route('**/account', (route) => route.abort());
  await canteen.sell(tag, 100);
  await expect(app.offlineBanner).toBeVisible();

  await app.block();
  await expect(app.text('Blocked')).toBeVisible();
});

test('a block made on another phone shows by itself', async ({ app, holder, tag }) => {
  await holder.setStatus(tag, 'blocked');
  await expect(app.text('Blocked')).toBeVisible({ timeout: 40_000 });
});

test('a late unblock cannot undo another phone’s newer block', async ({ app, holder, tag, canteen }) => {
  await app.block();
  await expect(app.text('Blocked')).toBeVisible();
  const release = await app.holdRequests(STATUS_CALLS);
  await app.tap('Unblock');
  await holder.setStatus(tag, 'blocked');
  release();

  await expect(app.text(/changed from somewhere else/)).toBeVisible();
  await expect(app.text('Blocked')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('tag_blocked');
});

test('an unconfirmed unblock can be called off', async ({ app, server, holder, tag }) => {
  await app.block();
  await expect(app.text('Blocked')).toBeVisible();
  await server.addFault({ ...statusCall(tag), times: 1, status: 503 });
  await app.tap('Unblock');
  await app.tap('Keep it blocked');

  await expect.poll(async () => (await holder.account()).tags[0].version).toBe(tag.version + 2);
  await expect(app.text('Unblock not confirmed')).toBeHidden();
  await expect(app.text('Blocked')).toBeVisible();
});

test('blocking a tag that another phone has just cancelled shows it as cancelled', async ({
  app,
  holder,
  tag,
}) => {
  const release = await app.holdRequests(STATUS_CALLS);
  await app.block();
  await holder.setStatus(tag, 'cancelled');
  release();

  await expect(app.text('Cancelled')).toBeVisible();
  await expect(app.text('Blue band is blocked')).toBeHidden();
});

test('a stale read does not overwrite a newer status', async ({ app, page, holder, tag, canteen }) => {
  const stale = await holder.account();
  await app.block();
  await expect(app.text('Blocked')).toBeVisible();
  await page.route('**/account', (route) => route.fulfill({ json: stale }));

  await canteen.sell(tag, 300);
  await expect(app.row('Canteen A, AUD 3.00, Declined')).toBeVisible();
  await expect(app.text('Blocked')).toBeVisible();
});

test('cancelling needs the name, case and outer spaces aside', async ({ app, tag, canteen }) => {
  await app.cancel('Blue');
  await expect(app.text('Type “Blue band” to cancel it')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('approved');

  await app.fill({ "Type the tag's name to confirm": '  BLUE BAND ' });
  await app.tap('Cancel tag for good');
  await expect(app.text('Cancelled')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('tag_cancelled');
});
