#!/usr/bin/env node
import { Command } from 'commander';
import { StartRefusal } from '../refusal';
import { addServeCommands } from './serve';

const program = new Command('prepaid-tag').description('A prepaid account for NFC tags and bracelets');
addServeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartRefusal)) throw error;
  program.error(`error: ${error.message}`);
}
