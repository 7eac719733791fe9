import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Operator } from './actors';

export const SECRETS = {
  SECRET_KEY: 'a-secret-key-for-tests-only-0123456789',
  OPERATOR_TOKEN: 'an-operator-token-for-tests-0123456789',
};

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const COMMAND = ['--import', 'tsx', 'apps/server/src/cli/main.ts'];

type Variables = Record<string, string | undefined>;

/** None of the developer's own settings, so that a test can never reach a real database. */
const optionsWith = (env: Variables) => ({ cwd: ROOT, env: { PATH: process.env.PATH, PORT: '0', ...env } });

export const scratchDirectory = () => mkdtempSync(join(tmpdir(), 'prepaid-tag-'));

/** Runs `prepaid-tag ARGS` to its end. */
export function runCommand(args: string[], env: Variables = {}) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [...COMMAND, ...args],
      { ...optionsWith(env), maxBuffer: 2 ** 28 },
      (error, stdout, stderr) => resolve({ exitCode: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Starts `prepaid-tag ARGS` as users do, and resolves once it says that it is ready. */
export function spawnServer(args: string[], env: Variables, nodeOptions: string[] = []) {
  return whenReady(spawn(process.execPath, [...nodeOptions, ...COMMAND, ...args], optionsWith(env)), env);
}

export async function whenReady(child: ChildProcessWithoutNullStreams, env: Variables) {
  const exited = once(child, 'exit');
  const output = { stdout: '', stderr: '' };
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output.stdout += chunk;
      const address = /App +(\S+)/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    child.on('close', () => reject(new Error(`The server did not start: ${output.stderr}`)));
  });
  return {
    url,
    child,
    output,
    operator: new Operator(url, env.OPERATOR_TOKEN),
    /** Resolves to the exit code. SIGKILL is a crash. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
