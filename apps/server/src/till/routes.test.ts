import { expect, test } from 'vitest';
import { Client } from '../../test/client';
import { serverForTests } from '../../test/server';

const { url, operator } = await serverForTests();
const visitor = new Client(url);

test('in real mode the page and its script hold no key and no sample', async () => {
  const served = (await visitor.ok('GET', '/terminal')) + (await visitor.ok('GET', '/terminal.js'));
  expect(served).toContain('/authorize');
  expect(served).not.toMatch(/till_|TAGS-?2468/);
});

test('a key learns which vendor it belongs to', async () => {
  const till = await operator.newTill('Kiosk');
  expect(await till.ok('GET', '/vendor')).toEqual({
    id: till.vendorId,
    name: 'Kiosk',
    category: 'Food',
    participating: true,
  });
});
