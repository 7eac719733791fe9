import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';

const { operator, setClock } = await serverForTests();
const [canteen, bookStall] = [await operator.newTill('Canteen A'), await operator.newTill('Book stall')];

setClock('2027-02-01T01:00:00Z');
const holder = await operator.newHolder(5000);
const [blue, red] = [await holder.link(), await holder.link({ name: 'Red band' })];
await canteen.buy(blue, 101);
setClock('2027-02-01T13:00:00Z');
await bookStall.buy(blue, 102);
await canteen.buy(red, 103);
await canteen.buy(red, 9104);

test.each([
  ['', [9104, 103, 102, 101, 5000]],
  [`tagId=${blue.id}`, [102, 101]],
  [`vendorId=${canteen.vendorId}`, [9104, 103, 101]],
  ['type=topup', [5000]],
  ['status=declined', [9104]],
  ['from=2027-02-02', [9104, 103, 102]],
  ['from=2027-02-01&to=2027-02-01', [101, 5000]],
  [`tagId=${blue.id}&vendorId=${canteen.vendorId}&type=purchase`, [101]],
  ['tagId=no-such-tag%00', []],
])('the filter %j lists its transactions newest first', async (query, amounts) => {
  expect((await holder.history(query)).map(({ amountCents }: any) => amountCents)).toEqual(amounts);
});

test.each([
  ['/transactions', 5],
  ['/points', 3],
])('the pages of %s join up, also where times are equal', async (path, count) => {
  const pages = [await holder.ok('GET', `${path}?limit=1`)];
  while (pages.at(-1).nextCursor)
    pages.push(await holder.ok('GET', `${path}?limit=1&cursor=${pages.at(-1).nextCursor}`));
  expect(pages).toHaveLength(count);
  expect(pages.flatMap(({ items }) => items)).toEqual((await holder.ok('GET', path)).items);
});

test('a transaction has all its fields, and only its holder sees it', async () => {
  const [{ id }] = await holder.history('limit=1');
  expect(await holder.ok('GET', `/transactions/${id}`)).toEqual({
    id,
    type: 'purchase',
    status: 'declined',
    declineReason: 'daily_limit',
    amountCents: 9104,
    pointsEarned: 0,
    tagId: red.id,
    tagName: 'Red band',
    vendorId: canteen.vendorId,
    vendorName: 'Canteen A',
    originalTransactionId: null,
    localDay: '2027-02-02',
    createdAt: '2027-02-01T13:00:00.000Z',
    externalRef: null,
  });
  const stranger = await operator.newHolder();
  expect((await stranger.send('GET', `/transactions/${id}`)).status).toBe(404);
  expect(await stranger.history(`tagId=${red.id}`)).toEqual([]);
});
