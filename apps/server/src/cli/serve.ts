import type { Command } from 'commander';
import type { Mode } from '../context';
import { StartRefusal } from '../refusal';
import { checkSafeToServe, readSettings } from '../service/settings';
import type { Service } from '../service/start';

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('run the service: migrate the database, then listen')
    .option('--demo', 'with sample vendors and tags and a simulated bank; its data is kept apart')
    .option('--share', 'let the demo listen off loopback')
    .action(({ demo, share }: { demo?: boolean; share?: boolean }) => {
      if (share && !demo) throw new StartRefusal('--share goes with --demo.');
      return serve(demo ? 'demo' : 'real', share);
    });

  program
    .command('fake')
    .description('run the same server, empty and in memory, with /fake/* controls for tests')
    .action(() => serve('fake'));
}

async function serve(mode: Mode, share = false): Promise<void> {
  const settings = readSettings(mode, process.env);
  checkSafeToServe(settings, share);
  // Loaded here, so that the operator's commands start without the server.
  const [{ startService }, { openStorage }] = await Promise.all([
    import('../service/start'),
    import('../service/storage'),
  ]);
  const service = await startService(settings, await openStorage(settings));

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= service.stop()));
  console.log(greeting(service));
}

function greeting({ site: { settings, publicUrl, operatorToken } }: Service): string {
  const title = { real: 'Prepaid Tag', demo: 'The Prepaid Tag demo', fake: 'The fake Prepaid Tag server' }[
    settings.mode
  ];
  const lines = [
    `${title} is ready.`,
    `  App       ${publicUrl}`,
    `  Terminal  ${publicUrl}/terminal${settings.mode === 'demo' ? '  (lists the sample tags and their codes)' : ''}`,
    `  API docs  ${publicUrl}/docs`,
  ];
  if (settings.mode === 'fake' && !settings.operatorToken) lines.push(`  OPERATOR_TOKEN=${operatorToken}`);
  return lines.join('\n');
}
