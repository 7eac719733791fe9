import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MANDATE } from '../../test/actors';
import { Client, PASSWORD } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator, logs, sql, dump } = await serverForTests({ expectsFaults: true });
const till = await operator.newTill();
const holder = await operator.newHolder(5000);
const tag = await holder.link({ pin: '864209' });
const callers: Record<string, Client> = { Holder: holder, Terminal: till, Operator: operator };

const purchase = { requestId: randomUUID(), tagUid: tag.tagUid, pin: '864209', amountCents: 100 };
const link = { code: tag.code, name: 'Red band', dailyLimitCents: 2000, pin: '864209' };

const { paths } = await new Client(url).ok('GET', '/openapi.json');
const guardedCalls = Object.entries<any>(paths).flatMap(([path, methods]) =>
  Object.entries<any>(methods)
    .filter(([, { security }]) => security)
    .map(([method, call]) => ({
      path,
      method: method.toUpperCase(),
      caller: Object.keys(call.security[0])[0],
      call,
    })),
);

test.each(
  [
    [till, 'POST /authorize', purchase, 'amountCents', ['100', 1.5, 0, -1, 100_000_001, null]],
    [till, 'POST /authorize', purchase, 'pin', [1234, '123', '1234567', undefined]],
    [till, 'POST /authorize', purchase, 'tagUid', ['04A2', '1234567890', 7]],
    [till, 'POST /authorize', purchase, 'requestId', ['1', undefined]],
    [holder, 'POST /tags', link, 'name', ['', ' ', 'x'.repeat(31), 'a\u0000']],
    [holder, 'POST /tags', link, 'dailyLimitCents', [99, 50_001, '2000']],
    [holder, 'POST /tags', link, 'code', ['short', undefined]],
    [holder, `POST /tags/${tag.id}/status`, {}, 'status', ['lost', undefined]],
    [holder, 'POST /topups', { requestId: randomUUID() }, 'amountCents', [999, 100_001]],
    [holder, 'PUT /mandate', MANDATE, 'accountNumber', ['1234567890', 1234, '']],
    [holder, 'PUT /mandate', MANDATE, 'accepted', [false]],
  ].map(([client, call, valid, field, values]: any) => ({ client, call, valid, field, values })),
)('a bad $field is named, and changes nothing (%#)', async ({ client, call, valid, field, values }) => {
  const before = await dump();
  for (const value of values) {
    const { status, headers, body } = await client.send(...call.split(' '), { ...valid, [field]: value });
    expect([status, body.reason]).toEqual([400, 'invalid_request']);
    expect(headers['content-type']).toContain('application/problem+json');
    expect(body.detail).toContain(field);
  }
  expect((await dump()).split('\n').length).toBe(before.split('\n').length);
});

test.each([
  'limit=101',
  'limit=0',
  'cursor=x',
  'from=2027-02-30',
  'from=0000-01-01',
  'to=2027-01-01&from=2027-01-02',
])('the query %s is named as bad', async (query) => {
  for (const answer of [
    await holder.send('GET', `/transactions?${query}`),
    await till.send('GET', `/sales?${query}`),
  ]) {
    expect(answer).toMatchObject({ status: 400, body: { errors: [{ field: query.split('=')[0] }] } });
  }
});

test('a body that is too large, broken or of another type is a problem too', async () => {
  const answers = [
    await till.send('POST', '/authorize', { ...purchase, padding: 'x'.repeat(16 * 1024) }),
    await till.send('POST', '/authorize', '{"pin": "864209'),
    await till.send('POST', '/authorize', '<xml/>', { 'content-type': 'application/xml' }),
    await holder.send('GET', '/transactions/%zz'),
    await holder.send('GET', `/transactions/${'x'.repeat(500)}`),
    await holder.send('PATCH', `/tags/${tag.id}`, { status: 'blocked' }),
    await holder.send('PUT', '/fake/clock', { now: '2027-01-01T00:00:00Z' }),
  ];
  expect(answers.map(({ body }) => body.status)).toEqual([413, 400, 415, 400, 404, 400, 404]);
});

test('every guarded call refuses a missing, wrong or other kind of token, before looking at the body', async () => {
  expect(guardedCalls.length).toBeGreaterThan(30);
  for (const { method, path, caller } of guardedCalls) {
    const others = [
      new Client(url),
      new Client(url, 'wrong.token'),
      ...Object.values(callers).filter((client) => client !== callers[caller]),
    ];
    for (const client of others) {
      const { status } = await client.send(
        method,
        path.replace(/\{\w+\}/g, tag.id),
        method === 'GET' || method === 'DELETE' ? undefined : {},
      );
      expect([method, path, status]).toEqual([method, path, 401]);
    }
  }
});

test('no odd value in any documented field, query or id causes a server error', async () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      '\u0000',
      'a\u0000',
      '',
      '9999-12-31',
      2 ** 53,
      100,
      true,
      randomUUID(),
      tag.id,
      till.vendorId,
      "'; --",
    ),
  );
  for (const { method, path, caller, call } of guardedCalls.filter(
    ({ method, path }) => method !== 'DELETE' && path !== '/events',
  )) {
    const fields = Object.keys(call.requestBody?.content['application/json']?.schema.properties ?? {});
    const parameters = (call.parameters ?? []).map(({ name }: any) => name);
    const values = fc.record(Object.fromEntries([...fields, ...parameters].map((name) => [name, odd])), {
      requiredKeys: [],
    });
    for (const sample of fc.sample(values, { seed: 1, numRuns: 25 })) {
      const target = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(String(sample[name])));
      const query = new URLSearchParams(method === 'GET' ? (sample as any) : {});
      const { status } = await callers[caller].send(
        method,
        `${target}?${query}`,
        method === 'GET' ? undefined : sample,
      );
      expect(status, `${method} ${path} ${JSON.stringify(sample)}`).toBeLessThan(500);
    }
  }
});

test('no secret reaches a log or an answer, even when the database fails', async () => {
  await sql(`alter table tags add constraint broken check (name <> 'Secret name')`);
  const [{ code }] = await operator.stock();
  const failed = await holder.tryLink({ code, name: 'Secret name', pin: '864209' });
  expect(failed.status).toBe(500);
  expect(logs.join()).toContain('SQLSTATE 23514 broken');

  const said = logs.join() + JSON.stringify(failed.body);
  for (const secret of [
    'Secret name',
    '"864209',
    PASSWORD,
    holder.email,
    holder.token,
    till.token,
    operator.token,
    '001234567',
  ]) {
    expect(said).not.toContain(secret);
  }
});
