import {
  bankFileAddress,
  bankReference,
  OPEN_STATES,
  type BankFile,
  type FileConfirmation,
  type OpenItem,
} from '@prepaid-tag/contract/bank-files';
import type { BankOutcome } from '@prepaid-tag/contract/banking';
import { formatAud, formatCents } from '@prepaid-tag/contract/money';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import { Option, type Command } from 'commander';
import { exportFile, fetchFile } from './bank-export';
import { CommandFailure } from './operator-api';
import { apiFor, operatorCommand, print, typed, withProgress } from './operator-command';
import { facts, localTime, table } from './text';

const fileNumber = typed('file', bankFileAddress.shape.id);
const REFERENCE = ['from "bank list" or the bank statement', typed('reference', bankReference)] as const;
const OUT = ['-o, --out <path>', 'a new file to write (default: bank-file-NUMBER.aba)'] as const;

export function addBankCommands(program: Command): void {
  const bank = operatorCommand(program, 'bank', "write bank files and report the bank's word");

  bank
    .command('list')
    .description('list what is unsent, sent, short or owed')
    .addOption(new Option('--state <state>', 'only these').choices(OPEN_STATES))
    .action(async (query: Record<string, string>) => {
      const list = await apiFor(bank).json<{ items: OpenItem[] }>(
        'GET',
        `/bank-items?${new URLSearchParams(query).toString()}`,
      );
      print(bank, list, ({ items }) => itemTable(items));
    });

  bank
    .command('export')
    .description('put the unsent top-ups in a new Direct Entry (ABA) file')
    .option('--refunds', 'the unsent refund requests instead')
    .option(...OUT)
    .action(async ({ refunds, out }: { refunds?: boolean; out?: string }) => {
      const exporting = exportFile(apiFor(bank), refunds ? 'refund' : 'topup', out);
      print(
        bank,
        await withProgress('Exporting', exporting),
        ({ id, itemCount, totalCents, path, unsentCount }) =>
          facts({
            File: id,
            Items: itemCount,
            Total: formatAud(totalCents),
            'Written to': path,
            'Still unsent': unsentCount,
          }),
      );
    });

  bank
    .command('files')
    .description('list the bank files, newest first')
    .action(async () =>
      print(bank, await apiFor(bank).json<{ items: BankFile[] }>('GET', '/bank-files'), ({ items }) =>
        fileTable(items),
      ),
    );

  bank
    .command('fetch')
    .description('write an earlier file again, byte for byte')
    .argument('<file>', 'its number, from "bank files"', fileNumber)
    .option(...OUT)
    .action(async (id: number, { out }: { out?: string }) => {
      const path = await withProgress('Fetching', fetchFile(apiFor(bank), id, out));
      print(
        bank,
        { id, path },
        () => `File ${id} is written to ${path}. Upload it only if the bank does not have it.`,
      );
    });

  bank
    .command('confirm')
    .description("the bank paid an item, or all of a file's items that are still pending")
    .argument('[reference]', ...REFERENCE)
    .option('--file <number>', 'a whole file; report its failures first', fileNumber)
    .action(async (reference: string | undefined, { file }: { file?: number }) => {
      if ((reference === undefined) === (file === undefined))
        throw new CommandFailure('Give either a reference or --file.');
      if (reference) return report(bank, reference, 'confirmed');
      const confirming = apiFor(bank).json<FileConfirmation>('POST', `/bank-files/${file}/confirmation`);
      print(
        bank,
        await withProgress('Confirming', confirming),
        ({ confirmed }) => `Confirmed ${confirmed}. Nothing in file ${file} is pending.`,
      );
    });

  bank
    .command('fail')
    .description('the bank refused a pending item')
    .argument('<reference>', ...REFERENCE)
    .action((reference: string) => report(bank, reference, 'failed'));

  bank
    .command('return')
    .description('the bank took back a top-up that was confirmed')
    .argument('<reference>', ...REFERENCE)
    .action((reference: string) => report(bank, reference, 'returned'));
}

async function report(bank: Command, reference: string, outcome: BankOutcome): Promise<void> {
  const settled = await apiFor(bank).json<Transaction>('POST', '/bank-outcomes', { reference, outcome });
  print(
    bank,
    settled,
    ({ type, amountCents }) => `${reference} (${type}, ${formatAud(amountCents)}): ${outcome}.`,
  );
}

function itemTable(items: OpenItem[]): string {
  return table(
    items,
    {
      State: ({ state }) => state,
      Kind: ({ kind }) => kind,
      Reference: ({ reference }) => reference,
      Day: ({ localDay }) => localDay,
      File: ({ fileId }) => fileId,
      Amount: ({ amountCents }) => formatCents(amountCents),
      Holder: ({ email, accountId }) => email ?? `deleted account ${accountId}`,
    },
    'Nothing to list.',
  );
}

function fileTable(files: BankFile[]): string {
  return table(
    files,
    {
      File: ({ id }) => id,
      Kind: ({ kind }) => kind,
      Made: ({ createdAt }) => localTime(createdAt),
      Items: ({ itemCount }) => itemCount,
      Pending: ({ pendingCount }) => pendingCount,
      Total: ({ totalCents }) => formatCents(totalCents),
    },
    'No bank files yet. Make one with "bank export".',
  );
}
