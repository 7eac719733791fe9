import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { WEB_BUILD } from '../scripts/checkout.js';
import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

test('a failed sign-in shows the error and can be tried again', async ({ app, page, holder, server }) => {
  await page.goto('/');
  await server.addFault({ method: 'POST', path: '/session', times: 1, status: 500 });
  await app.useHostedPage('Continue', holder.email);
  await expect(app.text('Something went wrong on the server. Try again.')).toBeVisible();
  await inspect(page, 'sign-in-failed');

  await app.useHostedPage('Try again', holder.email);
  await expect(app.figure('Balance')).toBeVisible();
});

test('a returning holder sees the stored Home before any answer', async ({ app, page, holder, tag }) => {
  await app.open(holder);
  await app.holdRequests('**/{account,transactions,events,devices}*');
  await page.reload();

  await expect(app.row(`${tag.name}, Active`)).toBeVisible();
  await expect(app.row('Top-up, AUD 100.00')).toBeVisible();
});

test('Home shows the last five transactions', async ({ app, holder, tag, canteen }) => {
  for (let dollars = 1; dollars <= 5; dollars++) await canteen.sell(tag, dollars * 100);
  await app.open(holder);

  await expect(app.transactionRows).toContainText(['−5.00', '−4.00', '−3.00', '−2.00', '−1.00']);
  await expect(app.transactionRows).toHaveCount(5);
  await expect(app.row('Blue band').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '75');
});

test('an expired sign-in clears the data, and what was missed is announced once', async ({
  app,
  page,
  holder,
  server,
  tag,
  canteen,
}) => {
  const notifications = await app.watchNotifications();
  const token = await app.open(holder);
  await canteen.sell(tag, 100);
  await expect.poll(() => notifications).toHaveLength(1);

  await server.call('DELETE', '/session', token);
  await page.reload();
  await expect(app.text('Your sign-in has expired. Sign in again.')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);

  await canteen.sell(tag, 200);
  await canteen.sell(tag, 300, '0000');
  await app.useHostedPage('Continue', holder.email);
  await expect
    .poll(() => notifications)
    .toEqual([
      'Approved: AUD 1.00 at Canteen A | Blue band · 1 point',
      'Approved: AUD 2.00 at Canteen A | Blue band · 2 points',
      'Declined: AUD 3.00 at Canteen A | Blue band · Wrong PIN',
    ]);
});

test('a tap on a notification opens its transaction', async ({ app, page, holder, tag, canteen }) => {
  const notifications = await app.watchNotifications();
  await app.open(holder);
  await canteen.sell(tag, 450);
  await expect.poll(() => notifications).toHaveLength(1);

  await page.evaluate(`lastNotification.dispatchEvent(new Event('click'))`);
  await expect(app.dialog).toContainText('AUD 4.50');
});

test('without permission Home has a banner, and the app announces by itself', async ({
  app,
  holder,
  tag,
  canteen,
}) => {
  await app.denyNotifications();
  await app.open(holder);
  await expect(app.text('Notifications are off')).toBeVisible();

  await canteen.sell(tag, 450);
  await app.tap(/^Approved: AUD 4.50 at Canteen A/);
  await expect(app.dialog).toContainText('Blue band');
});

test('spending resets on screen at midnight in Sydney', async ({
  app,
  page,
  holder,
  server,
  tag,
  canteen,
}) => {
  const midnight = new Date('2030-03-06T00:00:00+11:00');
  const justBefore = new Date(midnight.getTime() - 5_000);
  await server.stopClockAt(justBefore);
  await page.clock.setFixedTime(justBefore);
  await canteen.sell(tag, 1_500);
  await app.open(holder);
  await expect(app.text('15.00 / 20.00 spent today')).toBeVisible();

  await server.stopClockAt(midnight);
  await expect(app.text('0.00 / 20.00 spent today')).toBeVisible();
});

test('the web build’s code is under 700 KB gzipped', () => {
  const folder = join(WEB_BUILD, '_expo/static/js/web');
  const scripts = readdirSync(folder).filter((name) => name.endsWith('.js'));
  const bytes = scripts.reduce((sum, name) => sum + gzipSync(readFileSync(join(folder, name))).length, 0);

  expect(scripts).not.toEqual([]);
  expect(bytes).toBeLessThan(700_000);
});
