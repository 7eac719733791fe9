import { expect, test } from 'vitest';
import { randomStockTag } from '../../test/actors';
import { BANK_SETTINGS } from '../../test/bank';
import { serverForTests } from '../../test/server';

const { operator } = await serverForTests({ env: BANK_SETTINGS });

test('every operator write is recorded, without personal details', async () => {
  const holder = await operator.newHolder(5000);
  const till = await operator.newTill();
  const tag = await holder.link();
  await till.authorize(tag, 500);
  const [first, second] = [await holder.topUp(1000), await holder.topUp(1000), await holder.topUp(1000)];
  const { uid, code } = randomStockTag();

  const writes: [call: string, action: string, body?: unknown, id?: string][] = [
    ['POST /vendors', 'vendor added', { name: 'Stall', category: 'Books' }],
    ['PATCH /vendors/{id}', 'vendor edited', { name: 'Canteen B' }, till.vendorId],
    ['POST /vendors/{id}/terminals', 'terminal added', { name: 'Spare' }, till.vendorId],
    ['POST /vendors/{id}/payouts', 'vendor paid', { reference: 'A', amountCents: 1 }, till.vendorId],
    ['DELETE /terminals/{id}', 'terminal revoked', undefined, till.id],
    ['POST /tags', 'stock imported', `uid,code\n${uid},${code}`],
    ['POST /tag-blocks', 'tag blocked', { code: tag.code }],
    ['POST /bank-files', 'bank file exported', { kind: 'topup' }],
    ['POST /bank-events', 'bank item failed', { transactionId: first.id, outcome: 'failed' }],
    ['POST /bank-outcomes', 'bank item confirmed', { reference: second.externalRef, outcome: 'confirmed' }],
    ['POST /bank-files/{id}/confirmation', 'bank file confirmed', undefined, '1'],
    ['POST /reset-links', 'reset link issued', { email: holder.email }],
  ];
  const latest = async () => (await operator.ok('GET', '/operator/actions?limit=1')).items[0];
  for (const [call, action, body, id = ''] of writes) {
    const [method, path] = call.split(' ');
    const before = await latest();
    await operator.ok(method, `/operator${path.replace('{id}', id)}`, body);
    const recorded = await latest();
    expect(recorded).toMatchObject({ id: before.id + 1, action, createdAt: expect.any(String) });
    expect(recorded.subject).not.toContain('@');
  }

  const { paths } = await operator.ok('GET', '/openapi.json');
  const offered = Object.entries<object>(paths)
    .filter(([path]) => path.startsWith('/operator/') && path !== '/operator/holder-lookups')
    .flatMap(([path, calls]) =>
      Object.keys(calls).map((method) => `${method.toUpperCase()} ${path.replace('/operator', '')}`),
    )
    .filter((call) => !call.startsWith('GET'));
  expect(offered.sort()).toEqual(writes.map(([call]) => call).sort());
});
