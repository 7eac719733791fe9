import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

async function confirm(app: App, name: string): Promise<void> {
  await app.tap(name);
  await app.dialog.getByRole('button', { name }).click();
}

test('Settings shows whether notifications are allowed', async ({ app, holder }) => {
  await app.open(holder);
  await app.tap('Settings');
  await expect(app.text('Allowed')).toBeVisible();

  await app.denyNotifications();
  await app.page.reload();
  await app.tap('Settings');
  await expect(app.text('Denied')).toBeVisible();
});

test('signing out clears the stored data and ends the sign-in', async ({
  app,
  page,
  holder,
  server,
  tag,
}) => {
  const token = await app.open(holder);
  await app.tap('Settings');
  await app.tap('Sign out');

  await expect(app.button('Continue')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  for (const secret of [token, holder.email, tag.name]) expect(stored).not.toContain(secret);
  await expect(() => expect(server.call('GET', '/account', token)).rejects.toThrow('401')).toPass();
});

test('an account with money is deleted only after a refund request', async ({
  app,
  holder,
  tag,
  canteen,
}) => {
  await app.open(holder);
  await app.tap('Settings');
  await app.row('Delete account').click();
  await expect(app.text('Your balance is AUD 100.00')).toBeVisible();
  await expect(app.button('Delete account')).toBeDisabled();

  await app.tap('Request a refund');
  await confirm(app, 'Request refund');
  await expect(app.row('Refund to your bank, AUD 100.00, Pending')).toBeVisible();
  await app.tap('Back');
  await confirm(app, 'Delete account');

  await expect(app.text('Your account has been deleted.')).toBeVisible();
  expect(await canteen.tryToSell(tag, 100)).toBe('tag_cancelled');
});

test('a pending top-up holds up deleting', async ({ app, holder, server }) => {
  const topup = await holder.startTopup(1_000);
  await app.open(holder);
  await app.tap('Settings');
  await app.row('Delete account').click();
  await expect(app.button('Delete account')).toBeDisabled();

  await server.settle(topup.id, 'failed');
  await expect(app.button('Delete account')).toBeEnabled();
});

test('a refund request whose reply is lost is made once', async ({ app, page, holder, server }) => {
  await holder.fund();
  await app.open(holder);
  await app.tap('Settings');
  await app.row('Request a refund').click();
  await server.addFault({ method: 'POST', path: '/account/refund-request', dropResponse: true });
  await confirm(app, 'Request refund');
  await expect(app.dialog).toContainText('The server did not answer');
  await inspect(page, 'refund-failed');

  await server.clearFaults();
  await app.dialog.getByRole('button', { name: 'Request refund' }).click();
  await expect(app.text('Refund of AUD 100.00 requested')).toBeVisible();
  expect(await holder.transactions()).toMatchObject([{ type: 'refund' }, { type: 'topup' }]);
});

test('offline, deleting is disabled and signing out still works', async ({ app, page, holder }) => {
  await app.open(holder);
  await app.setOffline(true);
  await app.tap('Settings');
  await inspect(page, 'settings-offline');
  await app.row('Delete account').click();
  await expect(app.button('Delete account')).toBeDisabled();

  await app.tap('Back');
  await app.tap('Sign out');
  await expect(app.button('Continue')).toBeVisible();
});
