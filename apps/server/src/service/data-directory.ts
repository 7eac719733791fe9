import { closeSync, existsSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { publishDurably } from '../database/durable-files';
import { randomToken } from '../keyring';
import { StartRefusal } from '../refusal';

export type SecretName = 'secret-key' | 'operator-token';

export const databaseDirOf = (dataDir: string): string => join(dataDir, 'database');

/** The operating system holds the lock, so a crash gives it back at once. Returns the way to unlock. */
export function lockDataDirectory(dataDir: string): () => void {
  let descriptor: number;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    descriptor = openSync(join(dataDir, 'lock'), 'a', 0o600);
  } catch (error) {
    throw new StartRefusal(`DATA_DIR cannot be used: ${(error as Error).message}`);
  }
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new StartRefusal(`Another server is using the data directory ${dataDir}. Stop it, or set DATA_DIR.`);
}

export function readSecret(dataDir: string, name: SecretName): string | undefined {
  const path = join(dataDir, name);
  return existsSync(path) ? readFileSync(path, 'utf8').trim() : undefined;
}

export function generateSecret(dataDir: string, name: SecretName): string {
  const secret = randomToken();
  const draft = join(dataDir, `${name}.new`);
  writeFileSync(draft, `${secret}\n`, { mode: 0o600 });
  publishDurably(draft, join(dataDir, name));
  return secret;
}
