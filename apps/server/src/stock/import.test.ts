import { MAX_STOCK_FILE_BYTES } from '@prepaid-tag/contract/limits';
import { expect, test } from 'vitest';
import { randomStockTag } from '../../test/actors';
import { serverForTests } from '../../test/server';

const { operator, sql } = await serverForTests();

const newTags = (count: number) => Array.from({ length: count }, randomStockTag);
const send = (tags: { uid: string; code: string }[]) =>
  operator.importStock(['uid,code', ...tags.map(({ uid, code }) => `${uid},${code}`)].join('\n'));

test('importing twice is harmless, also at the same time', async () => {
  const tags = newTags(2500);
  const answers = await Promise.all([send(tags), send(tags.toReversed())]);
  expect(answers.map(({ body }) => body)).toEqual(
    expect.arrayContaining([
      { imported: 2500, unchanged: 0 },
      { imported: 0, unchanged: 2500 },
    ]),
  );
});

test('a conflict with the stock, however late in the file, imports nothing', async () => {
  const [stocked, other] = await operator.stock(2);
  const tags = newTags(1500);
  const { status, body } = await send([
    ...tags,
    { ...randomStockTag(), uid: stocked.uid },
    { ...randomStockTag(), code: other.code },
  ]);
  expect(status).toBe(400);
  expect(body.errors.map(({ field }: any) => field)).toEqual(['line 1502', 'line 1503']);
  expect((await send(tags)).body).toEqual({ imported: 1500, unchanged: 0 });
});

test("an abandoned import's tags cannot be linked, and the next import clears them", async () => {
  const tag = randomStockTag();
  const [{ id }] = await sql(
    `insert into stock_imports (touched_at) values (now() - interval '1 minute') returning id`,
  );
  await sql('insert into stock values ($1, $2, $3)', [tag.uid, tag.code, id]);
  const holder = await operator.newHolder();
  expect((await holder.tryLink({ code: tag.code })).body.reason).toBe('unknown_code');
  expect((await send([{ ...randomStockTag(), uid: tag.uid }])).body.imported).toBe(1);
});

test('a file over the limit is 413', async () => {
  const headers = { 'content-type': 'text/csv', 'content-length': String(MAX_STOCK_FILE_BYTES + 1) };
  expect((await operator.send('POST', '/operator/tags', 'uid,code', headers)).status).toBe(413);
});
