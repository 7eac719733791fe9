import { BANK_DETAILS, newEmail, stockTag } from './support/actors';
import { expect, test } from './support/fixtures';

test('1. first sign-in shows an empty account', async ({ app, page }) => {
  await page.goto('/');
  await app.useHostedPage('Continue', newEmail(), { signUp: true });

  await expect(app.figure('Balance')).toContainText('AUD 0.00');
  await expect(app.text('0 points')).toBeVisible();
  await expect(app.text('No tags linked yet')).toBeVisible();
});

test('2. a linked tag is active, with nothing spent', async ({ app, holder, server }) => {
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag((await stockTag(server)).code);
  await app.tap('Link tag');

  await expect(app.heading('Blue band')).toBeVisible();
  await expect(app.text('Active')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('0.00 / 20.00 spent today')).toBeVisible();
  await expect(app.text('1 of 10')).toBeVisible();
});

test('3. an eleventh tag is refused', async ({ app, holder }) => {
  await holder.linkTags(10);
  await app.open(holder);
  await expect(app.text('10 of 10')).toBeVisible();
  await app.tap('Add tag');

  await expect(app.text('The maximum of 10 tags is reached')).toBeVisible();
  await expect(app.text(/To free a place.*cancel it/)).toBeVisible();
  await expect(app.button('Link tag')).toBeHidden();
  expect((await holder.account()).tags).toHaveLength(10);
});

test('4. a purchase over the daily limit is declined and notified', async ({ app, holder, tag, canteen }) => {
  await holder.fund(1_500);
  await canteen.sell(tag, 1_500);
  const notifications = await app.watchNotifications();
  await app.open(holder);

  expect(await canteen.tryToSell(tag, 600)).toBe('daily_limit');
  await expect
    .poll(() => notifications)
    .toEqual(['Declined: AUD 6.00 at Canteen A | Blue band · Over daily limit']);
  await expect(app.row('Canteen A, AUD 6.00, Declined, Over daily limit')).toBeVisible();
  await expect(app.figure('Balance')).toContainText('AUD 100.00');
});

test('5. a blocked vendor is declined, and another is not', async ({
  app,
  page,
  holder,
  tag,
  canteen,
  bookStall,
}) => {
  await app.open(holder);
  await app.openTag();
  await app.tap('Vendor blocks');
  await app.fill({ 'Search vendors': 'canteen a' });
  await page.getByRole('switch', { name: 'Block Canteen A' }).click();
  await expect(page.getByRole('switch', { name: 'Block Canteen A' })).toBeChecked();

  expect(await canteen.tryToSell(tag, 300)).toBe('vendor_blocked');
  expect(await bookStall.tryToSell(tag, 300)).toBe('approved');
});

test('6. a block takes three taps and applies at once, until it is lifted', async ({
  app,
  holder,
  tag,
  canteen,
}) => {
  await app.open(holder);
  await app.row('Blue band, Active').click();
  await app.tap('Temporarily block');
  await app.tap('Block tag');
  await expect(app.text('Blocked')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('tag_blocked');

  await app.tap('Unblock');
  await expect(app.text('Active')).toBeVisible();
  expect(await canteen.tryToSell(tag, 300)).toBe('approved');
});

test('7. a cancelled tag can be neither unblocked nor linked again', async ({ app, holder, tag }) => {
  await app.open(holder);
  await app.openTag();
  await app.cancel();
  await expect(app.text('Cancelled')).toBeVisible();
  await expect(app.button('Unblock')).toBeHidden();
  await expect(holder.setStatus(tag, 'active')).rejects.toThrow('tag_cancelled');

  await app.tap('Back');
  await app.tap('Add tag');
  await app.fillNewTag(tag.code);
  await app.tap('Link tag');
  await expect(app.text('This tag was cancelled, and can never be used again.')).toBeVisible();
});

test('8. three wrong PINs lock the tag for 30 minutes', async ({ app, holder, tag, canteen, server }) => {
  await server.stopClockAt(new Date('2030-03-05T12:00:00+11:00'));
  await app.open(holder);
  for (let tries = 0; tries < 3; tries++) expect(await canteen.tryToSell(tag, 300, '9999')).toBe('bad_pin');
  expect(await canteen.tryToSell(tag, 300)).toBe('pin_locked');

  await expect(app.text('PIN locked until 12:30')).toBeVisible();
  await app.openTag();
  await expect(app.text(/Change the PIN to clear the lock now/)).toBeVisible();

  await server.stopClockAt(new Date('2030-03-05T12:29:59+11:00'));
  expect(await canteen.tryToSell(tag, 300)).toBe('pin_locked');
  await server.stopClockAt(new Date('2030-03-05T12:30:00+11:00'));
  expect(await canteen.tryToSell(tag, 300)).toBe('approved');
  await expect(app.text(/^PIN locked until/)).toBeHidden();
});

test('9. points are pooled across vendors', async ({ app, page, holder, canteen, bookStall }) => {
  await holder.fund();
  const tag = await holder.linkTag('Blue band', 5_000);
  await app.open(holder);
  await canteen.sell(tag, 1_250);
  await bookStall.sell(tag, 799);

  await expect(app.text('19 points')).toBeVisible();
  await app.tap('Points');
  await expect(page.getByRole('img', { name: 'Canteen A: 12 points' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Book stall: 7 points' })).toBeVisible();
});

test('10. a top-up is pending until the bank confirms it', async ({ app, page, holder, server }) => {
  await app.open(holder);
  await app.tap('Top up');
  await app.fill({ Amount: '50' });
  await app.tap('Next: set up bank debit');
  const { accountName, bsb, accountNumber } = BANK_DETAILS;
  await app.fill({ 'Account name': accountName, BSB: bsb, 'Account number': accountNumber });
  await page.getByRole('checkbox').click();
  await app.tap('Save mandate');
  await app.tap('Top up');

  await expect(app.text('AUD 50.00 top-up pending')).toBeVisible();
  await expect(app.row('Top-up, AUD 50.00, Pending')).toBeVisible();
  await expect(app.figure('Balance')).toContainText('AUD 0.00');

  await server.settle((await holder.transactions())[0].id, 'confirmed');
  await expect(app.figure('Balance')).toContainText('AUD 50.00');
  await expect(app.text(/top-up pending/)).toBeHidden();
});

test('11. offline shows stored data, refuses a block and queues nothing', async ({
  app,
  holder,
  tag,
  canteen,
}) => {
  await canteen.sell(tag, 450);
  await app.open(holder);
  await app.setOffline(true);

  await expect(app.figure('Balance')).toContainText('AUD 95.50');
  await expect(app.button('Top up')).toBeDisabled();
  await expect(app.button('Add tag')).toBeDisabled();
  await app.openTag();
  await expect(app.offlineBanner).toBeVisible();
  await expect(app.row('Canteen A, AUD 4.50')).toBeVisible();
  for (const write of ['Name and limit', 'Change PIN', 'Vendor blocks'])
    await expect(app.button(write)).toBeDisabled();
  await app.tap('Temporarily block');
  await expect(app.text('Connect to block this tag')).toBeVisible();
  await app.tap('Cancel tag');
  await expect(app.text('Connect to cancel this tag')).toBeVisible();

  await app.setOffline(false);
  expect((await holder.account()).tags).toMatchObject([{ status: 'active', version: tag.version }]);
});
