import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp, restore } from '../operator/backup';
import { readSettings } from '../service/settings';

const COMMANDS = [
  {
    name: 'backup',
    work: backUp,
    description: 'copy the embedded database and its secrets to a new folder; stop the server first',
    done: 'The backup is complete. It holds the secrets, so keep it private.',
  },
  {
    name: 'restore',
    work: restore,
    description: 'fill a DATA_DIR that has no database from a backup',
    done: 'Restored. Start the server, then run "audit".',
  },
];

export function addBackupCommands(program: Command): void {
  for (const { name, work, description, done } of COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument('<folder>', 'the backup')
      .option('--demo', "the demo's data")
      .action((folder: string, { demo }: { demo?: boolean }) => {
        work(readSettings(demo ? 'demo' : 'real', process.env), resolve(folder));
        console.log(done);
      });
  }
}
