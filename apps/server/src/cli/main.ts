#!/usr/bin/env node
import { Command } from 'commander';
import { StartRefusal } from '../refusal';
import { addBackupCommands } from './backup';
import { addBankCommands } from './bank';
import { addHolderCommands } from './holders';
import { addRecordCommands } from './records';
import { addServeCommands } from './serve';
import { addTagCommands } from './tags';
import { addTerminalCommands } from './terminals';
import { printable } from './text';
import { addVendorCommands } from './vendors';

const program = new Command('prepaid-tag')
  .description('A prepaid account for NFC tags and bracelets')
  .configureHelp({ showGlobalOptions: true });
addServeCommands(program);
addVendorCommands(program);
addTerminalCommands(program);
addTagCommands(program);
addBankCommands(program);
addHolderCommands(program);
addRecordCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // The system's own words on a missing or unwritable file name both the cause and the path.
  const isFromSystem = error instanceof Error && 'syscall' in error;
  if (!(error instanceof StartRefusal || isFromSystem)) throw error;
  program.error(`error: ${printable(error.message)}`);
}
