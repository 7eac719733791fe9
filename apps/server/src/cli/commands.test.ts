import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { MANDATE, Till } from '../../test/actors';
import { BANK_SETTINGS } from '../../test/bank';
import { freePort } from '../../test/postgres-cluster';
import { serverForTests } from '../../test/server';
import { runCommand, scratchDirectory, SECRETS } from '../../test/server-process';

const { url, operator, sql } = await serverForTests({ env: BANK_SETTINGS });
const env = { PUBLIC_URL: url, OPERATOR_TOKEN: SECRETS.OPERATOR_TOKEN };
const scratch = scratchDirectory();
afterAll(() => rmSync(scratch, { recursive: true }));

async function run(...args: string[]) {
  const { exitCode, stdout, stderr } = await runCommand(args, env);
  expect(exitCode, stderr).toBe(0);
  return stdout;
}

async function expectOneLine(args: string[], words: string, variables: object = {}) {
  const { exitCode, stdout, stderr } = await runCommand(args, { ...env, ...variables });
  expect({ exitCode, stdout, stderr }).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*\n$/),
  });
  expect(stderr).toContain(words);
}

test('a real-mode day, with the operator using the commands alone', { timeout: 180_000 }, async () => {
  const vendor = JSON.parse(await run('vendors', 'add', '=Café, "A"', '--category', 'Food', '--json'));
  const terminal = JSON.parse(await run('terminals', 'add', '=CAFÉ, "a"', '--json'));
  const till = new Till(url, terminal.key, vendor.id, terminal.id);
  const [stockFile, bankFile, copy] = ['stock.csv', 'debits.aba', 'copy.aba'].map((name) =>
    join(scratch, name),
  );
  writeFileSync(stockFile, 'uid,code\n04A23B1C558001,ABCD-2345-EFGH-6789\n');
  expect(await run('tags', 'import', stockFile)).toContain('Imported 1.');

  const holder = await operator.newHolder();
  const { body: tag } = await holder.tryLink({ code: 'ABCD2345EFGH6789' });
  await holder.ok('PUT', '/mandate', MANDATE);
  const [paid, bounced] = [await holder.topUp(5000), await holder.topUp(1000)];
  await expectOneLine(['bank', 'export', '--out', stockFile], 'already exists');
  await expectOneLine(['bank', 'export', '--out', join(scratch, 'missing/debits.aba')], 'no such file');
  expect(await run('bank', 'list')).toMatch(new RegExp(`unsent +topup +${paid.externalRef} .* 50.00`));
  expect(await run('bank', 'export', '--out', bankFile)).toContain('AUD 60.00');
  expect(readFileSync(bankFile, 'ascii')).toMatch(/^([ -~]{120}\r\n){5}$/);
  expect(statSync(bankFile).mode & 0o777).toBe(0o600);
  await run('bank', 'fail', bounced.externalRef);
  expect(await run('bank', 'confirm', '--file', '1')).toContain('Confirmed 1.');
  await run('bank', 'fetch', '1', '--out', copy);
  expect(readFileSync(copy)).toEqual(readFileSync(bankFile));

  const { body: sale } = await till.authorize(tag, 1250);
  await till.refund(sale.transactionId, 250);
  expect(await run('vendors', 'statement', vendor.id)).toMatch(/Owed to vendor +AUD 10.00/);
  await run('vendors', 'paid', vendor.id, '$10', '--reference', '0012');
  await till.refund(sale.transactionId, 100);
  const csv = await run('vendors', 'statement', vendor.id, '--csv');
  expect(csv).toContain(",payout,'0012,1,,,10.00,");
  expect(csv).toContain(`"'=Café, ""A""",,total,,,12.50,3.50,10.00,-1.00\r\n`);

  expect(await run('holders', 'show', holder.email.toUpperCase())).toMatch(
    /AUD 41.00[^]*ABCD-2345-EFGH-6789/,
  );
  expect(await run('holders', 'reset-link', holder.email)).toContain(`${url}/reset-password?token=`);
  await run('tags', 'block', 'abcd', '2345', 'efgh', '6789');
  expect(await till.buy(tag, 100)).toBe('tag_blocked');
  await run('vendors', 'edit', vendor.id, '--participating', 'no');
  expect(await till.buy(tag, 100)).toBe('vendor_not_participating');
  await run('terminals', 'revoke', terminal.id);
  expect(await till.buy(tag, 100)).toBe('unauthorized');
  await run('bank', 'return', paid.externalRef);
  expect(await run('bank', 'list', '--state', 'short')).toContain(' 9.00 ');
  expect(await run('actions')).toContain('vendor paid');
  expect(await run('audit')).toBe('The books balance.\n');
});

test('a failure is one line that names its cause', async () => {
  await Promise.all([operator.newTill('Twin'), operator.newTill('twin')]);
  await expectOneLine(['vendors', 'statement', 'twin'], 'Several vendors');
  await expectOneLine(['vendors', 'statement', '\u001b[2Jnobody'], 'no vendor " [2Jnobody"');
  await expectOneLine(['vendors', 'paid', 'twin', '12.345', '--reference', 'A'], 'dollars and cents');
  await expectOneLine(['bank', 'confirm'], 'either a reference or --file');
  await expectOneLine(['tags', 'import', join(scratch, 'absent.csv')], 'no such file');
  await expectOneLine(['audit'], 'not running', { PUBLIC_URL: `http://127.0.0.1:${await freePort()}` });
  await expectOneLine(['audit'], 'refuses this operator token', { OPERATOR_TOKEN: 'x'.repeat(32) });
  await expectOneLine(['audit'], '--demo', { OPERATOR_TOKEN: undefined, DATA_DIR: scratch });
});

test('audit exits with 1 when the books do not balance', async () => {
  const { id } = await operator.newHolder();
  await sql('update accounts set balance_cents = 1 where id = $1', [id]);
  const answer = await runCommand(['audit'], env);
  await sql('update accounts set balance_cents = 0 where id = $1', [id]);
  expect(answer).toMatchObject({ exitCode: 1, stdout: expect.stringContaining(id) });
});
