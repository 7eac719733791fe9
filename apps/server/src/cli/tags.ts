import { readFile, stat } from 'node:fs/promises';
import { MAX_STOCK_FILE_BYTES } from '@prepaid-tag/contract/limits';
import { formatCents } from '@prepaid-tag/contract/money';
import type { StockImport } from '@prepaid-tag/contract/operator';
import { formatTagCode, tagCode } from '@prepaid-tag/contract/tag-identity';
import type { Tag } from '@prepaid-tag/contract/tags';
import type { Command } from 'commander';
import { CommandFailure } from './operator-api';
import { apiFor, operatorCommand, print, typed, withProgress } from './operator-command';
import { localTime, table } from './text';

export function addTagCommands(program: Command): void {
  const tags = operatorCommand(program, 'tags', 'import stock, or block a tag for a caller');

  tags
    .command('import')
    .description("add the supplier's list to the stock: all of it or nothing; repeating it is harmless")
    .argument('<file>', 'CSV with the columns uid and code')
    .action(async (file: string) => {
      if ((await stat(file)).size > MAX_STOCK_FILE_BYTES) {
        throw new CommandFailure(
          `${file} is over the limit of ${MAX_STOCK_FILE_BYTES / 2 ** 20} MiB. Split it.`,
        );
      }
      const importing = apiFor(tags).json<StockImport>('POST', '/tags', await readFile(file));
      print(
        tags,
        await withProgress('Importing', importing),
        ({ imported, unchanged }) => `Imported ${imported}. Already in stock: ${unchanged}.`,
      );
    });

  tags
    .command('block')
    .description('block a tag at once; its holder can unblock it in the app')
    .argument('<code...>', 'the printed code, which "holders show" also lists')
    .action(async (groups: string[]) => {
      const code = typed('code', tagCode)(groups.join(' '));
      print(tags, await apiFor(tags).json<Tag>('POST', '/tag-blocks', { code }), (tag) => tagTable([tag]));
    });
}

export function tagTable(tags: Tag[]): string {
  return table(
    tags,
    {
      Code: ({ code }) => formatTagCode(code),
      Name: ({ name }) => name,
      Status: ({ status }) => status,
      'Daily limit': ({ dailyLimitCents }) => formatCents(dailyLimitCents),
      'Spent today': ({ spentTodayCents }) => formatCents(spentTodayCents),
      'PIN locked until': ({ pinLockedUntil }) => localTime(pinLockedUntil),
    },
    'No tags.',
  );
}
