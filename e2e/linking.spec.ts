import { Holder, stockTag } from './support/actors';
import { expect, test } from './support/fixtures';

test('bad input is explained beside its field, and what was typed stays', async ({ app, holder }) => {
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag('ABC', {
    Name: 'x'.repeat(31),
    'Daily limit': '500.01',
    PIN: '123',
    'PIN again': '1243',
  });
  await app.tap('Link tag');

  await expect(app.page.getByRole('alert')).toHaveText([
    'Must be the 16 letters and digits printed on the tag',
    'Must be 1 to 30 characters',
    'Must be between AUD 1.00 and AUD 500.00',
    'Must be 4 to 6 digits',
    'PINs do not match',
  ]);
  await expect(app.field('Tag code')).toBeFocused();
  await expect(app.field('Daily limit')).toHaveValue('500.01');
  await expect(app.field('PIN')).toHaveAttribute('type', 'password');
});

test('an unknown code and one linked elsewhere are refused inline', async ({ app, holder, server }) => {
  const elsewhere = await (await Holder.signUp(server)).linkTag();
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag('ZZZZ-ZZZZ-ZZZZ-ZZZZ');
  await app.tap('Link tag');
  await expect(app.text(/^Unknown code/)).toBeVisible();

  await app.fill({ 'Tag code': elsewhere.code.toLowerCase() });
  await app.tap('Link tag');
  await expect(app.text(/^This tag is already linked/)).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Blue band');
});

test('leaving a filled form asks first', async ({ app, holder }) => {
  await app.open(holder);
  await app.tap('Add tag');
  await app.fill({ Name: 'Blue band' });
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Blue band');

  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('No tags linked yet')).toBeVisible();
});

test('after a lost reply the linked tag opens, and its PIN is stored nowhere', async ({
  app,
  page,
  holder,
  server,
}) => {
  await holder.linkTags(9);
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag((await stockTag(server)).code, { PIN: '907315', 'PIN again': '907315' });
  await server.addFault({ method: 'POST', path: '/tags', dropResponse: true });
  await app.tap('Link tag');

  await expect(app.heading('Blue band')).toBeVisible();
  expect((await holder.account()).tags).toHaveLength(10);
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toMatch(/\b907315\b/);
});

test('a server error keeps the form for another try', async ({ app, holder, server }) => {
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag((await stockTag(server)).code);
  await server.addFault({ method: 'POST', path: '/tags', times: 1, status: 500 });
  await app.tap('Link tag');
  await expect(app.text('Something went wrong on the server. Try again.')).toBeVisible();

  await app.tap('Link tag');
  await expect(app.heading('Blue band')).toBeVisible();
});

test('the cap is shown inline where another phone took the last place', async ({ app, holder, server }) => {
  await holder.linkTags(9);
  await app.open(holder);
  await app.tap('Add tag');
  await app.fillNewTag((await stockTag(server)).code);
  await holder.linkTag('Last place');
  await app.tap('Link tag');

  await expect(app.text('The maximum of 10 tags is reached. Cancel a tag to free a place.')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Blue band');
  expect((await holder.account()).tags).toHaveLength(10);
});

test('a blocked tag holds its place, and a cancelled one frees it and sits apart', async ({
  app,
  holder,
}) => {
  const [first] = await holder.linkTags(10);
  await holder.setStatus(first, 'blocked');
  await app.open(holder);
  await expect(app.text('10 of 10')).toBeVisible();

  await app.openTag('Band 1');
  await app.cancel('Band 1');
  await expect(app.text('Cancelled')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('9 of 10')).toBeVisible();
  await expect(app.row('Band 1, ')).toBeHidden();
  await app.tap('Show 1');
  await expect(app.row('Band 1, Cancelled')).toBeVisible();
  await app.tap('Add tag');
  await expect(app.field('Tag code')).toBeVisible();
});
