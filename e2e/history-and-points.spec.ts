import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('History filters by tag, vendor, type and dates', async ({
  app,
  page,
  holder,
  server,
  tag,
  canteen,
  bookStall,
}) => {
  const other = await holder.linkTag('School bag');
  await server.stopClockAt(new Date('2030-03-04T23:59:00+11:00'));
  await canteen.sell(tag, 100);
  await server.stopClockAt(new Date('2030-03-05T00:01:00+11:00'));
  await canteen.sell(other, 200);
  await bookStall.sell(other, 300);
  await app.open(holder);
  await app.tap('History');
  await expect(app.transactionRows).toHaveCount(4);

  await app.tap('Tag filter: all');
  await choose(page, 'School bag');
  await expect(app.transactionRows).toHaveText([/3\.00/, /2\.00/]);
  await app.tap('Vendor filter: all');
  await app.fill({ 'Search vendors': 'canteen' });
  await choose(page, 'Canteen A');
  await expect(app.transactionRows).toHaveText([/2\.00/]);
  await app.tap('Type filter: all');
  await choose(page, 'Top-ups');
  await expect(app.text('No transactions match')).toBeVisible();

  await app.tap('Clear filters');
  await app.tap('Dates filter: all');
  await app.fill({ From: '2030-03-04', To: '2030-03-03' });
  await app.tap('Show these dates');
  await expect(app.text('Must not be before the start date')).toBeVisible();
  await app.fill({ To: '2030-03-04' });
  await app.tap('Show these dates');
  await expect(app.transactionRows).toHaveText([/1\.00/]);
});

test('a tag’s See all opens History for that tag', async ({ app, holder, tag, canteen }) => {
  await canteen.sell(tag, 100);
  await app.open(holder);
  await app.openTag();
  await app.tap('See all');

  await expect(app.button('Tag filter: Blue band')).toBeVisible();
  await expect(app.transactionRows).toHaveCount(1);
  await app.tap('Back');
  await expect(app.heading('Blue band')).toBeVisible();
});

test('the detail gives vendor, tag, amount, points, status and reason', async ({
  app,
  holder,
  tag,
  canteen,
}) => {
  const sale = await canteen.sell(tag, 1_250);
  await canteen.sell(tag, 900);
  await app.open(holder);
  await app.tap('History');

  await app.row('Canteen A, AUD 9.00').click();
  await expect(app.dialog).toContainText(
    /AUD 9\.00Declined.*Nothing was charged.*Decline reasonOver daily limit/,
  );
  await app.tap('Close');
  await app.row('Canteen A, AUD 12.50').click();
  await expect(app.dialog).toContainText('AUD 12.50ApprovedVendorCanteen ATagBlue bandPoints12');

  await canteen.reverse(sale);
  await expect(app.dialog).toContainText(/Reversed.*Points0/);
});

test('History loads a page at a time as it is scrolled', async ({ app, page, holder, tag, canteen }) => {
  await Promise.all(Array.from({ length: 160 }, () => canteen.sell(tag, 1)));
  const cursors = new Set<string>();
  page.on('request', (request) => /cursor=/.test(request.url()) && cursors.add(request.url()));
  await app.open(holder);
  await app.tap('History');
  await app.transactionRows.first().hover();
  expect(cursors.size).toBe(0);

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(app.row('Top-up, AUD 100.00')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(cursors.size).toBe(3);
  expect(await app.transactionRows.count()).toBeLessThan(161);
});

test('Points shows the rule and the history, and a refund takes points back', async ({
  app,
  page,
  holder,
  tag,
  canteen,
}) => {
  const sale = await canteen.sell(tag, 1_250);
  await app.open(holder);
  await app.tap('Points');
  await expect(app.text('1 point per whole AUD spent at any participating vendor.')).toBeVisible();
  await expect(app.row('Canteen A, 12 points, Earned')).toBeVisible();

  await canteen.refund(sale, 60);
  await expect(app.figure('Points balance')).toContainText('11');
  await expect(app.row('Canteen A, 1 point, Taken back')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Canteen A: 11 points' })).toBeVisible();
});

for (const { screen, path, subject } of [
  { screen: 'History', path: '/transactions', subject: 'your transactions' },
  { screen: 'Points', path: '/points', subject: 'your points history' },
]) {
  test(`${screen} explains a server error and recovers`, async ({
    app,
    page,
    holder,
    server,
    tag,
    canteen,
  }) => {
    await canteen.sell(tag, 500);
    await app.open(holder);
    await server.addFault({ method: 'GET', path, status: 500 });
    await app.tap(screen);
    await expect(app.text(`Could not load ${subject}`)).toBeVisible();
    await inspect(page, `${screen.toLowerCase()}-error`);

    await server.clearFaults();
    await app.tap('Try again');
    await expect(app.row('Canteen A')).toBeVisible();
  });
}

test('offline, History and Points show what is stored, and fill in afterwards', async ({
  app,
  page,
  holder,
  tag,
  canteen,
}) => {
  await canteen.sell(tag, 500);
  await app.open(holder);
  await app.setOffline(true);

  await app.tap('History');
  await expect(app.transactionRows).toHaveCount(2);
  await expect(app.text('Connect to see older transactions')).toBeVisible();
  await inspect(page, 'history-offline');
  await app.tap('Points');
  await expect(app.figure('Points balance')).toContainText('5');
  await expect(app.text('Connect to see your points history')).toBeVisible();
  await inspect(page, 'points-offline');

  await app.setOffline(false);
  await expect(app.row('Canteen A, 5 points')).toBeVisible();
});
