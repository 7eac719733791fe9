import { eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { failedAttempts, sessions, signInCodes, verifications } from '../database/schema/sign-in';
import { hashToken, randomToken } from '../keyring';
import { Refusal } from '../refusal';

const CODE_LIFETIME = sql`interval '60 seconds'`;

/** The token never travels in an address. The app gets a code, and trades it with its PKCE verifier. */
export async function issueCode(
  { database, keyring }: Context,
  token: string,
  codeChallenge: string,
): Promise<string> {
  const code = randomToken();
  await database.queries.insert(signInCodes).values({
    codeHash: hashToken(code),
    codeChallenge,
    sealedToken: keyring.seal(token),
    expiresAt: sql`now() + ${CODE_LIFETIME}`,
  });
  return code;
}

/** Any try uses the code up, a wrong one too. */
export async function redeemCode(
  { database, keyring }: Context,
  code: string,
  codeVerifier: string,
): Promise<string> {
  const [issued] = await database.queries
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, hashToken(code)))
    .returning({ ...getTableColumns(signInCodes), isFresh: sql<boolean>`${signInCodes.expiresAt} > now()` });
  // PKCE's S256 is the same SHA-256 in base64url.
  if (!issued?.isFresh || issued.codeChallenge !== hashToken(codeVerifier)) {
    throw new Refusal('unauthorized', 'The sign-in code is wrong, used or expired. Sign in again.');
  }
  return keyring.unseal(issued.sealedToken);
}

export async function sweepExpired({ database }: Context): Promise<void> {
  for (const table of [signInCodes, sessions, verifications, failedAttempts]) {
    await database.queries.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
}
