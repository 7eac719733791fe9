import type { IssuedTerminal, Terminal } from '@prepaid-tag/contract/vendors';
import type { Command } from 'commander';
import { apiFor, operatorCommand, print } from './operator-command';
import { facts, localTime, table } from './text';
import { VENDOR_ARGUMENT, vendorIdOf } from './vendors';

export function addTerminalCommands(program: Command): void {
  const terminals = operatorCommand(program, 'terminals', "issue and revoke terminals' keys");

  terminals
    .command('list')
    .description('list terminals, revoked ones included')
    .argument('[vendor]', "only this vendor's")
    .action(async (vendor?: string) => {
      const api = apiFor(terminals);
      const vendorId = vendor === undefined ? undefined : await vendorIdOf(api, vendor);
      const all = await api.json<{ items: Terminal[] }>('GET', '/terminals');
      const items = all.items.filter((terminal) => !vendorId || terminal.vendorId === vendorId);
      print(terminals, { items }, () =>
        table(
          items,
          {
            Id: ({ id }) => id,
            Vendor: ({ vendorName }) => vendorName,
            Name: ({ name }) => name,
            Added: ({ createdAt }) => localTime(createdAt),
            Revoked: ({ revokedAt }) => localTime(revokedAt),
          },
          'No terminals yet. Add one with "terminals add".',
        ),
      );
    });

  terminals
    .command('add')
    .description('add a terminal and show its key, once')
    .argument(...VENDOR_ARGUMENT)
    .option('--name <name>', 'to tell it from the others', 'Till')
    .action(async (vendor: string, { name }: { name: string }) => {
      const api = apiFor(terminals);
      const path = `/vendors/${await vendorIdOf(api, vendor)}/terminals`;
      print(
        terminals,
        await api.json<IssuedTerminal>('POST', path, { name }),
        ({ id, key }) => `${facts({ Id: id, Key: key })}\n\nKeep the key now: it cannot be shown again.`,
      );
    });

  terminals
    .command('revoke')
    .description("stop a terminal's key, at once and for good")
    .argument('<id>', 'from "terminals list"')
    .action(async (id: string) => {
      await apiFor(terminals).json('DELETE', `/terminals/${encodeURIComponent(id.trim())}`);
      print(terminals, { id, revoked: true }, () => 'The key is revoked.');
    });
}
