import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

test('an amount outside AUD 10 to 1,000, or unreadable, is explained and sends nothing', async ({
  app,
  holder,
}) => {
  await holder.setUpMandate();
  await app.open(holder);
  await app.tap('Top up');
  await expect(app.text(/A bank debit takes up to 3 business days/)).toBeVisible();

  for (const [Amount, message] of [
    ['9.99', /^Must be between AUD 10.00 and AUD 1,000.00/],
    ['12.345', /^Enter an amount in dollars and cents/],
    ['1,000.01', /^Must be between/],
  ] as const) {
    await app.fill({ Amount });
    await app.tap('Top up');
    await expect(app.text(message)).toBeVisible();
  }
  expect(await holder.transactions()).toEqual([]);
});

test('a pending top-up shows on the form, and its failure is notified', async ({
  app,
  page,
  holder,
  server,
}) => {
  const topup = await holder.startTopup(5_000);
  const notifications = await app.watchNotifications();
  await app.open(holder);
  await app.tap('Top up');
  await expect(app.row('Top-up, AUD 50.00, Pending')).toBeVisible();

  await server.settle(topup.id, 'failed');
  await expect(app.text('Top-up of AUD 50.00 failed')).toBeVisible();
  await expect(app.figure('Balance')).toContainText('AUD 0.00');
  expect(notifications).toEqual([expect.stringMatching(/^Failed: AUD 50.00 top-up/)]);
  await inspect(page, 'top-up-failed');
});

test('a lost reply makes no second debit, even after a restart', async ({ app, page, holder, server }) => {
  await holder.setUpMandate();
  await app.open(holder);
  await app.tap('Top up');
  await app.tap('AUD 50.00');
  await server.addFault({ method: 'POST', path: '/topups', dropResponse: true });
  await app.tap('Top up');
  await expect(app.text('Your top-up of AUD 50.00 was not confirmed')).toBeVisible();
  await inspect(page, 'top-up-unconfirmed');

  await server.clearFaults();
  await page.reload();
  await app.tap('Top up');
  await app.tap('Try again');
  await expect(app.text('AUD 50.00 top-up pending')).toBeVisible();
  expect(await holder.transactions()).toHaveLength(1);

  await app.tap('Top up');
  await app.tap('AUD 20.00');
  await app.button('Top up').dblclick();
  await expect(app.text('AUD 70.00 top-up pending')).toBeVisible();
  expect(await holder.transactions()).toHaveLength(2);
});

test('offline, a top-up cannot be sent', async ({ app, page, holder }) => {
  await holder.setUpMandate();
  await app.open(holder);
  await app.tap('Top up');
  await app.fill({ Amount: '50' });
  await app.setOffline(true);
  await expect(app.button('Top up')).toBeDisabled();
  await app.field('Amount').press('Enter');
  await inspect(page, 'top-up-offline');

  await app.setOffline(false);
  await expect(app.field('Amount')).toHaveValue('50');
  expect(await holder.transactions()).toEqual([]);
});

test('the mandate can be viewed, replaced and cancelled', async ({ app, page, holder }) => {
  await holder.setUpMandate();
  await app.open(holder);
  await app.tap('Settings');
  await app.row('Bank debit, Everyday account, ending 678').click();
  await app.tap('Use another account');
  await app.fill({ 'Account name': 'Savings', BSB: '12345', 'Account number': '000111222' });
  await app.tap('Save mandate');
  await expect(page.getByRole('alert')).toHaveText([/^Must be 6 digits/, /must be accepted$/]);

  await app.fill({ BSB: '123 456' });
  await page.getByRole('checkbox').click();
  await app.tap('Save mandate');
  await expect(app.text('Ending 222')).toBeVisible();

  await app.tap('Cancel mandate');
  await app.dialog.getByRole('button', { name: 'Cancel mandate' }).click();
  await expect(app.text('No bank debit mandate')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Bank debit, Not set up')).toBeVisible();
  expect((await holder.account()).mandateId).toBeNull();
});

test('a mandate that cannot be loaded can be tried again', async ({ app, holder, server }) => {
  await holder.setUpMandate();
  await server.addFault({ method: 'GET', path: '/mandate', status: 500 });
  await app.open(holder);
  await app.tap('Top up');
  await app.row('Bank debit, Set up').click();
  await expect(app.text('Could not load your mandate')).toBeVisible();

  await server.clearFaults();
  await app.tap('Try again');
  await expect(app.text('Ending 678')).toBeVisible();
});
