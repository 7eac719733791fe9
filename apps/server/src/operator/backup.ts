import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { publishDurably } from '../database/durable-files';
import { StartRefusal } from '../refusal';
import { databaseDirOf, lockDataDirectory, readSecret, type SecretName } from '../service/data-directory';
import type { Settings } from '../service/settings';

/** Copies the embedded database and its secrets into a new folder. The lock keeps it from copying a live one. */
export function backUp(settings: Settings, folder: string): void {
  const { dataDir, secretKey, operatorToken } = embeddedOnly(settings);
  if (!existsSync(databaseDirOf(dataDir)))
    throw new StartRefusal(`There is no database in ${dataDir}. Check DATA_DIR and --demo.`);
  if (existsSync(folder)) throw new StartRefusal(`${folder} already exists. Name a new folder.`);
  if (folder.startsWith(dataDir + sep)) throw new StartRefusal(`Name a folder outside ${dataDir}.`);

  whileLocked(dataDir, () =>
    publishFolder(folder, (draft) => {
      copySecrets(dataDir, draft, { 'secret-key': secretKey, 'operator-token': operatorToken });
      cpSync(databaseDirOf(dataDir), databaseDirOf(draft), { recursive: true });
    }),
  );
}

/** Never replaces a database: the one that is there may hold purchases that the backup lacks. */
export function restore(settings: Settings, folder: string): void {
  const { dataDir } = embeddedOnly(settings);
  if (!existsSync(join(databaseDirOf(folder), 'PG_VERSION')))
    throw new StartRefusal(`${folder} is not a backup.`);

  whileLocked(dataDir, () => {
    if (existsSync(databaseDirOf(dataDir))) {
      throw new StartRefusal(
        `${dataDir} already has a database. Move it aside, or set DATA_DIR to a new folder.`,
      );
    }
    // The database comes last, so a restore that was cut short can be run again.
    copySecrets(folder, dataDir);
    publishFolder(databaseDirOf(dataDir), (draft) =>
      cpSync(databaseDirOf(folder), draft, { recursive: true }),
    );
  });
}

function embeddedOnly(settings: Settings): Settings {
  if (!settings.databaseUrl) return settings;
  throw new StartRefusal(
    'DATABASE_URL is set. For PostgreSQL use pg_dump and pg_restore, as docs/operator.md shows.',
  );
}

function whileLocked(dataDir: string, work: () => void): void {
  const unlock = lockDataDirectory(dataDir);
  try {
    work();
  } finally {
    unlock();
  }
}

function publishFolder(target: string, fill: (draft: string) => void): void {
  const draft = mkdtempSync(`${target}.unfinished-`);
  try {
    fill(draft);
    publishDurably(draft, target);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

/** A secret that is given as a setting wins over its file, as it does when the server starts. */
function copySecrets(from: string, to: string, given: Partial<Record<SecretName, string>> = {}): void {
  for (const name of ['secret-key', 'operator-token'] as const) {
    const secret = given[name] ?? readSecret(from, name);
    if (secret) writeFileSync(join(to, name), `${secret}\n`, { mode: 0o600, flush: true });
    else if (name === 'secret-key') {
      throw new StartRefusal(
        `${from} has no secret-key file. A backup needs SECRET_KEY, or no PIN would work after it.`,
      );
    }
  }
}
