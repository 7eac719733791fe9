import type { Context, Mode } from '../context';
import { causesOf, isDatabaseAway, sqlState } from '../database/errors';
import { applyMigrations } from '../database/migrate';
import { onlyRow } from '../database/rows';
import { installation } from '../database/schema/service';
import { StartRefusal } from '../refusal';

/** Migrates the database, and makes sure that it is this server's: the same mode, and the same key. */
export async function prepareDatabase({ database, keyring }: Context, mode: Mode): Promise<void> {
  await applyMigrations(database).catch((error: unknown) => {
    if (!isDatabaseAway(error) && !sqlState(error)) throw error;
    const cause: NodeJS.ErrnoException | undefined = causesOf(error).at(-1);
    throw new StartRefusal(
      `The database cannot be used (check DATABASE_URL): ${cause?.message || cause?.code}.`,
    );
  });

  const keyFingerprint = keyring.digest('fingerprint');
  await database.queries.insert(installation).values({ mode, keyFingerprint }).onConflictDoNothing();
  const made = onlyRow(await database.queries.select().from(installation));
  if (made.mode !== mode) {
    throw new StartRefusal(`This database holds ${made.mode} money, so it cannot be served in ${mode} mode.`);
  }
  if (made.keyFingerprint !== keyFingerprint) {
    throw new StartRefusal(
      "SECRET_KEY is not this database's own. With another key, no PIN or bank detail can be read.",
    );
  }
}
