import { Till } from './support/actors';
import { expect, test } from './support/fixtures';
import { inspect } from './support/quality';

const LONGEST_NAME = 'W'.repeat(30);

const LOOKS = [
  { colorScheme: 'light', width: 390, height: 844, name: 'Blue band', limitCents: 2_000 },
  { colorScheme: 'dark', width: 390, height: 844, name: 'Blue band', limitCents: 2_000 },
  { colorScheme: 'light', width: 320, height: 568, name: LONGEST_NAME, limitCents: 50_000 },
] as const;

for (const { colorScheme, width, height, name, limitCents } of LOOKS) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height } });
    test.slow();

    test('a new account’s screens are accessible and fit', async ({ app, page, holder }) => {
      await page.goto('/');
      await expect(app.button('Continue')).toBeVisible();
      await inspect(page, 'sign-in');

      await app.denyNotifications();
      await app.open(holder);
      await expect(app.text('No transactions yet')).toBeVisible();
      await inspect(page, 'home-empty');

      await app.tap('Add tag');
      await inspect(page, 'add-tag');
      await app.fill({ PIN: '1234', 'PIN again': '12' });
      await app.tap('Link tag');
      await inspect(page, 'add-tag-errors');
      await app.tap('Back');
      await inspect(page, 'discard-dialog');
      await app.tap('Discard');

      await app.tap('History');
      await expect(app.text('No transactions yet')).toBeVisible();
      await inspect(page, 'history-empty');
      await app.tap('Points');
      await expect(app.text('No points yet')).toBeVisible();
      await inspect(page, 'points-empty');
      await app.tap('Settings');
      await app.row('Bank debit').click();
      await inspect(page, 'mandate-empty');
      await app.tap('Set up bank debit');
      await inspect(page, 'mandate-form');
    });

    test('a tag’s screens are accessible and fit', async ({
      app,
      page,
      holder,
      server,
      canteen,
      bookStall,
    }) => {
      await holder.fund(limitCents * 2);
      const tag = await holder.linkTag(name, limitCents);
      const other = await holder.linkTag('School bag', 1_000);
      await holder.setStatus(await holder.linkTag('Old band'), 'cancelled');
      await bookStall.sell(other, 300);
      for (let tries = 0; tries < 3; tries++) await bookStall.sell(other, 100, '0000');
      await holder.setStatus(other, 'blocked');
      await canteen.sell(tag, limitCents * 0.625);
      await canteen.sell(tag, limitCents * 0.45);
      await holder.call('PUT', `/tags/${tag.id}/blocks/${bookStall.vendorId}`, { blocked: true });

      await app.open(holder);
      await inspect(page, 'home');
      await app.openTag(name);
      await inspect(page, 'tag');
      for (const screen of ['Name and limit', 'Change PIN', 'Vendor blocks']) {
        await app.tap(screen);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await inspect(page, screen.toLowerCase().replaceAll(' ', '-'));
        await app.tap('Back');
      }
      await app.tap('Cancel tag');
      await inspect(page, 'cancel-dialog');
      await app.tap('Keep tag');
      await app.tap('Temporarily block');
      await inspect(page, 'block-dialog');
      await server.addFault({ method: 'POST', path: `/tags/${tag.id}/status`, status: 500 });
      await app.tap('Block tag');
      await expect(app.text('Block not confirmed')).toBeVisible();
      await expect(app.dialog).toBeHidden();
      await inspect(page, 'tag-unconfirmed');

      await app.tap('Back');
      await app.openTag('School bag');
      await inspect(page, 'tag-blocked');
      await app.tap('Back');
      await app.setOffline(true);
      await inspect(page, 'home-offline');
      await app.setOffline(false);
      await app.tap('Show 1');
      await app.openTag('Old band');
      await inspect(page, 'tag-cancelled');
    });

    test('the money screens are accessible and fit', async ({
      app,
      page,
      holder,
      server,
      canteen,
      bookStall,
    }) => {
      await holder.fund(limitCents * 2);
      const tag = await holder.linkTag(name, limitCents);
      await (await Till.open(server, 'Riverside Community Swimming Centre Kiosk', 'Sport')).sell(tag, 350);
      await bookStall.refund(await bookStall.sell(tag, 799), 200);
      await canteen.sell(tag, 850);
      await canteen.sell(tag, limitCents);
      await holder.startTopup(5_000);

      await app.open(holder);
      await app.tap('Top up');
      await inspect(page, 'top-up');
      await app.row('Bank debit').click();
      await expect(app.text('Ending 678')).toBeVisible();
      await inspect(page, 'mandate');
      await app.tap('Back');
      await app.tap('Back');

      await app.tap('History');
      await expect(app.transactionRows).toHaveCount(7);
      await inspect(page, 'history');
      await app.transactionRows.nth(1).click();
      await inspect(page, 'transaction');
      await app.tap('Close');
      for (const filter of ['Tag', 'Vendor', 'Dates']) {
        await app.tap(`${filter} filter: all`);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await inspect(page, `filter-${filter.toLowerCase()}`);
        await app.tap('Close');
      }

      await app.tap('Points');
      await expect(app.heading('By vendor')).toBeVisible();
      await inspect(page, 'points');
      await app.tap('Settings');
      await inspect(page, 'settings');
      await app.row('Delete account').click();
      await inspect(page, 'delete-account');
      await app.tap('Request a refund');
      await inspect(page, 'refund');
    });
  });
}
