import { Holder } from './support/actors';
import { expect, test } from './support/fixtures';

const NEW_PIN = { 'New PIN': '024680', 'New PIN again': '024680' };

test.beforeEach(async ({ app, holder, tag }) => {
  await app.open(holder);
  await app.openTag(tag.name);
});

test('the name and limit are edited, even to below what is spent', async ({ app, tag, canteen }) => {
  await canteen.sell(tag, 1_250);
  await expect(app.figure('Spent today')).toContainText('AUD 12.50');
  await expect(app.figure('Remaining today')).toContainText('AUD 7.50');

  await app.tap('Name and limit');
  await app.fill({ Name: ' Red band ', 'Daily limit': '$9,99' });
  await app.tap('Save');
  await expect(app.heading('Red band')).toBeVisible();
  await expect(app.figure('Daily limit')).toContainText('AUD 9.99');
  await expect(app.figure('Remaining today')).toContainText('AUD 0.00');
});

test('a PIN changes after signing in again, which clears its lock', async ({ app, holder, tag, canteen }) => {
  for (let tries = 0; tries < 3; tries++) await canteen.sell(tag, 100, '0000');
  await expect(app.text(/^PIN locked until/)).toBeVisible();

  await app.tap('Change PIN');
  await app.fill(NEW_PIN);
  await app.useHostedPage('Save PIN', holder.email);
  await expect(app.heading('Blue band')).toBeVisible();
  await expect(app.text(/^PIN locked until/)).toBeHidden();
  expect(await canteen.tryToSell(tag, 100)).toBe('bad_pin');
  expect(await canteen.tryToSell(tag, 100, '024680')).toBe('approved');
});

test('a PIN stays where the check is closed or passed by someone else', async ({
  app,
  page,
  server,
  tag,
  canteen,
}) => {
  await app.tap('Change PIN');
  await app.fill(NEW_PIN);
  const [hosted] = await Promise.all([page.waitForEvent('popup'), app.tap('Save PIN')]);
  await hosted.close();
  await expect(app.text(/not confirmed that this is you/)).toBeVisible();

  await app.useHostedPage('Save PIN', (await Holder.signUp(server)).email);
  await expect(app.text('That was a different account, so nothing was changed.')).toBeVisible();
  expect(await canteen.tryToSell(tag, 100)).toBe('approved');
});

test('a vendor’s switch moves only when it is saved', async ({ app, page, server, tag, canteen }) => {
  await server.addFault({ method: 'GET', path: '/vendors', status: 500 });
  await app.tap('Vendor blocks');
  await expect(app.text('Could not load the vendors')).toBeVisible();
  await server.clearFaults();
  await app.tap('Try again');
  await app.fill({ 'Search vendors': 'no such shop' });
  await expect(app.text('No vendors match')).toBeVisible();

  await app.fill({ 'Search vendors': 'canteen' });
  const toggle = page.getByRole('switch', { name: 'Block Canteen A' });
  await server.addFault({
    method: 'PUT',
    path: `/tags/${tag.id}/blocks/${canteen.vendorId}`,
    times: 1,
    status: 500,
  });
  await toggle.click();
  await expect(app.text(/^Not saved/)).toBeVisible();
  await expect(toggle).not.toBeChecked();

  await toggle.click();
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  expect(await canteen.tryToSell(tag, 100)).toBe('approved');

  await app.setOffline(true);
  await expect(toggle).toBeDisabled();
});

test('a save that fails after its screen was left is still reported', async ({
  app,
  page,
  server,
  tag,
  canteen,
}) => {
  const path = `/tags/${tag.id}/blocks/${canteen.vendorId}`;
  await server.addFault({ method: 'PUT', path, status: 500 });
  const release = await app.holdRequests(`**${path}`);
  await app.tap('Vendor blocks');
  await page.getByRole('switch', { name: 'Block Canteen A' }).click();
  await app.tap('Back');
  release();

  await expect(app.text('Your last change was not confirmed')).toBeVisible();
});
