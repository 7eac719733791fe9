import { describe, expect, test } from 'vitest';
import { authorizationQuery, call, Client, PASSWORD, signIn, submitForm } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator, sql, dump } = await serverForTests({
  env: {
    REDIRECT_URIS: 'https://app.example/back',
    SUPPORT_CONTACT: 'the school <office>',
    TRUST_PROXY: 'loopback',
  },
});
const exchange = ({ code, codeVerifier }: any) =>
  new Client(url).send('POST', '/session', { code, codeVerifier });
const post = (path: string, fields: Record<string, string>, from = '203.0.113.1') =>
  call(url + path, 'POST', new URLSearchParams(fields), { 'x-forwarded-for': from });

describe('the hosted pages', () => {
  test('are plain forms that link to each other, keep no session, and say whom to ask', async () => {
    const page = await call(`${url}/sign-in?${authorizationQuery('v', { state: '"><script>' })}`, 'GET');
    expect(page.body).toMatch(
      /<form method="post"[^]*name="email"[^]*name="password"[^]*href="\/sign-up\?redirect_uri/,
    );
    expect(page.body).toContain('Ask the school &lt;office&gt;');
    expect(page.body).not.toContain('<script');

    const { headers } = await submitForm(url, 'sign-up', 'cookies@example.com');
    expect(headers['set-cookie']).toBeUndefined();
    expect(new URL(headers.location).searchParams.get('state')).toBe('some state');
  });

  test.each([
    [{ redirect_uri: `${url}/signed-in` }, 200],
    [{ redirect_uri: 'https://app.example/back' }, 200],
    [{ redirect_uri: 'https://app.example/back/more' }, 400],
    [{ redirect_uri: 'prepaidtag://signed-in@elsewhere' }, 400],
    [{ code_challenge_method: 'plain' }, 400],
    [{ code_challenge: 'short' }, 400],
  ])('answer the request %# with its status', async (overrides, status) => {
    expect((await call(`${url}/sign-up?${authorizationQuery('v', overrides)}`, 'GET')).status).toBe(status);
  });

  test('explain a bad entry, and keep the email as text', async () => {
    const short = await submitForm(url, 'sign-up', '"><b>', 'short');
    expect(short.status).toBe(400);
    for (const text of [
      'Must be 8 characters or more',
      'Must be an email address',
      'value="&quot;&gt;&lt;b&gt;"',
    ]) {
      expect(short.body).toContain(text);
    }
    const { email } = await operator.newHolder();
    expect(await submitForm(url, 'sign-up', email)).toMatchObject({
      status: 409,
      body: expect.stringContaining('already an account'),
    });
  });

  test('reach the same account whatever the case of the email', async () => {
    const holder = await operator.newHolder();
    expect((await signIn(url, 'sign-in', ` ${holder.email.toUpperCase()} `)).account.id).toBe(holder.id);
  });

  test('make one account from sign-ups sent at once', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => submitForm(url, 'sign-up', 'twice@example.com')));
    expect(answers.map(({ status }) => status).toSorted()).toEqual([303, 409, 409]);
  });
});

test('a code works once, for 60 seconds, and only with its verifier', async () => {
  const { email } = await operator.newHolder();
  const newCode = () => submitForm(url, 'sign-in', email);
  const [used, guessed] = [await newCode(), await newCode()];
  expect([(await exchange(used)).status, (await exchange(used)).status]).toEqual([200, 401]);
  expect((await exchange({ ...guessed, codeVerifier: used.codeVerifier })).status).toBe(401);

  const late = await newCode();
  await sql(`update sign_in_codes set expires_at = expires_at - interval '60 seconds'`);
  expect((await exchange(late)).status).toBe(401);
});

test('a sign-in lasts 30 days from its last use, and nothing in the database is a token', async () => {
  const holder = await operator.newHolder();
  const age = (days: number) =>
    sql(`update sessions set expires_at = expires_at - make_interval(days => $2) where user_id = $1`, [
      holder.id,
      days,
    ]);
  const [{ token }] = await sql('select token from sessions where user_id = $1', [holder.id]);
  expect((await new Client(url, token).send('GET', '/account')).status).toBe(401);
  expect(await dump()).not.toContain(PASSWORD);

  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ]) {
    await age(days);
    expect((await holder.send('GET', '/account')).status).toBe(status);
  }
});

test('ten failures close one email to one address for 15 minutes', async () => {
  const { email } = await operator.newHolder();
  const path = `/sign-in?${authorizationQuery('v')}`;
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => post(path, { email, password: 'wrong password' })),
  );
  expect(guesses.map(({ status }) => status).toSorted()).toEqual([...Array(10).fill(401), 429, 429]);

  const refused = await post(path, { email, password: PASSWORD });
  expect([refused.status, Math.ceil(refused.headers['retry-after'] / 60)]).toEqual([429, 15]);
  expect((await post(path, { email, password: PASSWORD }, '203.0.113.2')).status).toBe(303);
  await sql('update failed_attempts set expires_at = now()');
  expect((await post(path, { email, password: PASSWORD })).status).toBe(303);
});

test('one address gets 300 posts a minute over both pages, and can still block a tag', async () => {
  const holder = await operator.newHolder();
  const tag = await holder.link();
  const pages = Array.from({ length: 301 }, (_, index) => (index % 2 ? '/sign-in' : '/sign-up'));
  const answers = await Promise.all(pages.map((page) => post(page, {}, '203.0.113.9')));
  expect(answers.filter(({ status }) => status === 429)).toMatchObject([
    { headers: { 'retry-after': expect.any(String) } },
  ]);
  const block = await holder.send(
    'POST',
    `/tags/${tag.id}/status`,
    { status: 'blocked' },
    { 'x-forwarded-for': '203.0.113.9' },
  );
  expect(block.status).toBe(200);
});

describe('a reset link', () => {
  const linkFor = async (email: string) =>
    (await operator.ok('POST', '/operator/reset-links', { email })).url.replace(url, '');

  test('works once, and ends every sign-in', async () => {
    const holder = await operator.newHolder();
    const link = await linkFor(holder.email);
    const unusedCode = await submitForm(url, 'sign-in', holder.email);
    expect(await dump()).not.toContain(link.split('=')[1]);
    expect((await call(url + link, 'GET')).body).toContain('name="password"');
    expect((await post(link, { password: 'short' })).status).toBe(400);
    expect((await post(link, { password: 'a new password' })).body).toContain('Password changed');
    expect((await post(link, { password: 'yet another one' })).status).toBe(410);

    expect([(await holder.send('GET', '/account')).status, (await exchange(unusedCode)).status]).toEqual([
      401, 401,
    ]);
    expect((await submitForm(url, 'sign-in', holder.email)).status).toBe(401);
    expect((await signIn(url, 'sign-in', holder.email, 'a new password')).account.id).toBe(holder.id);
  });

  test('ends after an hour, or when a newer one is made', async () => {
    const { email } = await operator.newHolder();
    const [older, newer] = [await linkFor(email), await linkFor(email)];
    expect([(await call(url + older, 'GET')).status, (await call(url + newer, 'GET')).status]).toEqual([
      410, 200,
    ]);
    await sql(`update verifications set expires_at = expires_at - interval '1 hour'`);
    expect((await post(newer, { password: 'a new password' })).status).toBe(410);
  });
});
