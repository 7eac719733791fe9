import { localDay, type DayRange } from '@prepaid-tag/contract/fields';
import { formatAud, typedAmount } from '@prepaid-tag/contract/money';
import { payoutRequest, type Payout, type Statement } from '@prepaid-tag/contract/payouts';
import type { Vendor, VendorEdit } from '@prepaid-tag/contract/vendors';
import type { Command } from 'commander';
import { z } from 'zod';
import { CommandFailure, type OperatorApi } from './operator-api';
import { apiFor, operatorCommand, print, typed } from './operator-command';
import { statementCsv, statementText } from './statement';
import { table } from './text';

export const VENDOR_ARGUMENT = ['<vendor>', 'its id, or its name in any case'] as const;

const yesOrNo = z.stringbool('Must be yes or no');

export function addVendorCommands(program: Command): void {
  const vendors = operatorCommand(program, 'vendors', 'add vendors, see what they are owed, record payouts');

  vendors
    .command('list')
    .description('list all vendors')
    .action(async () =>
      print(vendors, { items: await allVendors(apiFor(vendors)) }, ({ items }) => vendorTable(items)),
    );

  vendors
    .command('add')
    .description('add a participating vendor')
    .argument('<name>', 'as holders will see it')
    .requiredOption('--category <category>', 'such as Food')
    .action(async (name: string, { category }: { category: string }) => {
      const added = await apiFor(vendors).json<Vendor>('POST', '/vendors', { name, category });
      print(vendors, added, () => vendorTable([added]));
    });

  vendors
    .command('edit')
    .description("change a vendor's name, category or participation")
    .argument(...VENDOR_ARGUMENT)
    .option('--name <name>', 'a new name')
    .option('--category <category>', 'a new category')
    .option('--participating <yes|no>', 'whether it can start purchases', typed('--participating', yesOrNo))
    .action(async (vendor: string, edit: VendorEdit) => {
      if (Object.keys(edit).length === 0)
        throw new CommandFailure('Give --name, --category or --participating.');
      const api = apiFor(vendors);
      const edited = await api.json<Vendor>('PATCH', `/vendors/${await vendorIdOf(api, vendor)}`, edit);
      print(vendors, edited, () => vendorTable([edited]));
    });

  vendors
    .command('statement')
    .description('show sales, refunds, payouts and what is owed')
    .argument(...VENDOR_ARGUMENT)
    .option('--from <YYYY-MM-DD>', 'the first Sydney day (default: the beginning)', typed('--from', localDay))
    .option('--to <YYYY-MM-DD>', 'the last Sydney day (default: today)', typed('--to', localDay))
    .option('--csv', 'print CSV for a spreadsheet')
    .action(async (vendor: string, { csv, ...days }: DayRange & { csv?: boolean }) => {
      if (csv && vendors.opts().json) throw new CommandFailure('Give --csv or --json, not both.');
      const api = apiFor(vendors);
      const path = `/vendors/${await vendorIdOf(api, vendor)}/statement?${new URLSearchParams(days).toString()}`;
      const statement = await api.json<Statement>('GET', path);
      if (csv) process.stdout.write(statementCsv(statement));
      else print(vendors, statement, statementText);
    });

  vendors
    .command('paid')
    .description('record a payment that you made to a vendor; repeating it is harmless')
    .argument(...VENDOR_ARGUMENT)
    .argument(
      '<amount>',
      'in dollars, such as 120.50',
      typed('amount', typedAmount.pipe(payoutRequest.shape.amountCents)),
    )
    .requiredOption('--reference <reference>', "the payment's own, such as the bank's receipt number")
    .action(async (vendor: string, amountCents: number, { reference }: { reference: string }) => {
      const api = apiFor(vendors);
      const path = `/vendors/${await vendorIdOf(api, vendor)}/payouts`;
      const payout = await api.json<Payout>('POST', path, { reference, amountCents });
      print(vendors, payout, () => `${formatAud(amountCents)} is recorded as paid on ${payout.localDay}.`);
    });
}

export async function vendorIdOf(api: OperatorApi, idOrName: string): Promise<string> {
  const plain = (text: string): string => text.normalize('NFKC').trim().toLowerCase();
  const [match, ...others] = (await allVendors(api)).filter(({ id, name }) =>
    [id, plain(name)].includes(plain(idOrName)),
  );
  if (!match) throw new CommandFailure(`There is no vendor "${idOrName}". "vendors list" shows them.`);
  if (others.length > 0) {
    const ids = [match, ...others].map(({ id }) => id).join(', ');
    throw new CommandFailure(`Several vendors are named "${idOrName}". Give one of their ids: ${ids}.`);
  }
  return match.id;
}

async function allVendors(api: OperatorApi): Promise<Vendor[]> {
  return (await api.json<{ items: Vendor[] }>('GET', '/vendors')).items;
}

function vendorTable(vendors: Vendor[]): string {
  return table(
    vendors,
    {
      Id: ({ id }) => id,
      Name: ({ name }) => name,
      Category: ({ category }) => category,
      Participating: ({ participating }) => (participating ? 'yes' : 'no'),
      Terminals: ({ terminalIds }) => terminalIds.length,
    },
    'No vendors yet. Add one with "vendors add".',
  );
}
