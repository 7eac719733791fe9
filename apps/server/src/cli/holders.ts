import { formatAud, formatCents } from '@prepaid-tag/contract/money';
import { email, type HolderFile, type ResetLink } from '@prepaid-tag/contract/operator';
import type { Command } from 'commander';
import { apiFor, operatorCommand, print, typed } from './operator-command';
import { tagTable } from './tags';
import { facts, localTime, table } from './text';

export function addHolderCommands(program: Command): void {
  const holders = operatorCommand(program, 'holders', 'help an account holder who calls');
  const byEmail = (name: string, description: string): Command =>
    holders
      .command(name)
      .description(description)
      .argument('<email>', "the account's", typed('email', email));

  byEmail('show', 'show an account, its tags and its latest transactions').action(async (address: string) =>
    print(
      holders,
      await apiFor(holders).json<HolderFile>('POST', '/holder-lookups', { email: address }),
      holderText,
    ),
  );

  byEmail('reset-link', 'make a one-time link to set a new password; identify the caller first').action(
    async (address: string) =>
      print(
        holders,
        await apiFor(holders).json<ResetLink>('POST', '/reset-links', { email: address }),
        ({ url, expiresAt }) => facts({ Link: url, Expires: localTime(expiresAt) }),
      ),
  );
}

function holderText(holder: HolderFile): string {
  const { mandate } = holder;
  return [
    facts({
      Account: holder.id,
      Email: holder.email,
      Opened: localTime(holder.createdAt),
      Balance: formatAud(holder.balanceCents),
      Points: holder.pointsBalance,
      Mandate: mandate ? `${mandate.accountName}, ending in ${mandate.last3}` : 'none',
    }),
    tagTable(holder.tags),
    table(
      holder.transactions,
      {
        Time: ({ createdAt }) => localTime(createdAt),
        Type: ({ type }) => type,
        Status: ({ status, declineReason }) => declineReason ?? status,
        Amount: ({ amountCents }) => formatCents(amountCents),
        Tag: ({ tagName }) => tagName,
        'Vendor or reference': ({ vendorName, externalRef }) => vendorName ?? externalRef,
      },
      'No transactions.',
    ),
  ].join('\n\n');
}
