import { existsSync } from 'node:fs';
import type { Driver } from '../database/database';
import { postgresDriver } from '../database/postgres';
import { randomToken } from '../keyring';
import { StartRefusal } from '../refusal';
import { databaseDirOf, generateSecret, lockDataDirectory, readSecret } from './data-directory';
import type { Settings } from './settings';

/** A database and the secrets that go with it. */
export interface Storage {
  driver: Driver;
  secretKey: string;
  operatorToken: string;
}

export async function openStorage(settings: Settings): Promise<Storage> {
  const { mode, databaseUrl, secretKey, operatorToken } = settings;
  if (databaseUrl && secretKey && operatorToken)
    return { driver: postgresDriver(databaseUrl), secretKey, operatorToken };

  // Loaded only here, so that a server on PostgreSQL does not carry it.
  const { embeddedDriver, memoryDriver } = await import('../database/embedded');
  if (mode === 'fake') {
    return {
      driver: await memoryDriver(),
      secretKey: randomToken(),
      operatorToken: operatorToken ?? randomToken(),
    };
  }

  const unlock = lockDataDirectory(settings.dataDir);
  try {
    const secrets = secretsInDataDirectory(settings);
    const driver = await embeddedDriver(databaseDirOf(settings.dataDir));
    return { ...secrets, driver: { ...driver, close: () => driver.close().finally(unlock) } };
  } catch (error) {
    unlock();
    throw error;
  }
}

function secretsInDataDirectory({ dataDir, secretKey, operatorToken }: Settings): Omit<Storage, 'driver'> {
  const knownKey = secretKey ?? readSecret(dataDir, 'secret-key');
  if (!knownKey && existsSync(databaseDirOf(dataDir))) {
    throw new StartRefusal(
      `${dataDir} has a database but no secret-key file. Set SECRET_KEY to the database's own.`,
    );
  }
  return {
    secretKey: knownKey ?? generateSecret(dataDir, 'secret-key'),
    operatorToken:
      operatorToken ?? readSecret(dataDir, 'operator-token') ?? generateSecret(dataDir, 'operator-token'),
  };
}
