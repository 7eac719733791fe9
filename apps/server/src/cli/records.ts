import type { ActionPage, Audit } from '@prepaid-tag/contract/operator';
import type { Command } from 'commander';
import { apiFor, operatorCommand, print, withProgress } from './operator-command';
import { localTime, table } from './text';

export function addRecordCommands(program: Command): void {
  const audit = operatorCommand(program, 'audit', 'recompute the books; exits with 1 if they do not balance');
  audit.action(async () => {
    const result = await withProgress('Auditing', apiFor(audit).json<Audit>('GET', '/audit'));
    print(audit, result, ({ ok, problems }) => (ok ? 'The books balance.' : problems.join('\n')));
    if (!result.ok) process.exitCode = 1;
  });

  const actions = operatorCommand(program, 'actions', "list the operator's writes, newest first");
  actions
    .option('--limit <rows>', 'up to 100', '50')
    .option('--before <id>', 'only those older than this one')
    .action(async ({ limit, before }: { limit: string; before?: string }) => {
      const query = new URLSearchParams({ limit, ...(before && { cursor: before }) });
      print(
        actions,
        await apiFor(actions).json<ActionPage>('GET', `/actions?${query.toString()}`),
        actionsText,
      );
    });
}

function actionsText({ items, nextCursor }: ActionPage): string {
  const rows = table(
    items,
    {
      Id: ({ id }) => id,
      Time: ({ createdAt }) => localTime(createdAt),
      Action: ({ action }) => action,
      Subject: ({ subject }) => subject,
    },
    'Nothing is recorded yet.',
  );
  return nextCursor ? `${rows}\n\nFor older ones, add --before ${nextCursor}.` : rows;
}
