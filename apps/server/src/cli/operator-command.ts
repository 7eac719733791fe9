import type { Command } from 'commander';
import type { z } from 'zod';
import { readSettings } from '../service/settings';
import { CommandFailure, OperatorApi } from './operator-api';

/** A command, or a group of them, that calls the running server. */
export function operatorCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--json', 'print JSON instead of a table')
    .option('--demo', "use the demo's operator token");
}

export function apiFor(command: Command): OperatorApi {
  const { demo } = command.optsWithGlobals<{ demo?: boolean }>();
  return new OperatorApi(readSettings(demo ? 'demo' : 'real', process.env));
}

export function print<T>(command: Command, result: T, toText: (result: T) => string): void {
  const { json } = command.optsWithGlobals<{ json?: boolean }>();
  console.log(json ? JSON.stringify(result, null, 2) : toText(result));
}

/** Checks a typed value before anything is sent, and names it as the command's help does. */
export function typed<T>(name: string, schema: z.ZodType<T>): (text: string) => T {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (error) throw new CommandFailure(`${name} ${JSON.stringify(text)}: ${error.issues[0]?.message}.`);
    return data;
  };
}

const PROGRESS_MS = 2000;

/** Says on standard error that long work is still going on. Short work says nothing. */
export async function withProgress<T>(what: string, work: Promise<T>): Promise<T> {
  const start = Date.now();
  const timer = setInterval(
    () => console.error(`${what}… ${Math.round((Date.now() - start) / 1000)} s`),
    PROGRESS_MS,
  );
  return work.finally(() => clearInterval(timer));
}
