import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../database/schema/sign-in';
import { isSameSecret, type Keyring } from '../keyring';
import { Refusal } from '../refusal';

export const SESSION_SECONDS = 30 * 24 * 3600;
/** So that a run of calls writes the new expiry once. */
const EXTENSION_STEP_MS = 60_000;

export interface Holder {
  accountId: string;
  sessionId: string;
  expiresAt: Date;
}

/** Signed, so that what is in the database is not enough to sign in. */
export function bearerTokenFor(keyring: Keyring, storedToken: string): string {
  return `${storedToken}.${keyring.digest('session', storedToken)}`;
}

/**
 * Checks a token and extends its sign-in. Every block waits for this, so it is one query:
 * better-auth's own check takes six turns of a busy event loop.
 */
export async function holderOf({ database: { queries }, keyring }: Context, token: string): Promise<Holder> {
  const [storedToken = ''] = token.split('.');
  const [holder] = isSameSecret(token, bearerTokenFor(keyring, storedToken))
    ? await queries
        .select({ accountId: sessions.userId, sessionId: sessions.id, expiresAt: sessions.expiresAt })
        .from(sessions)
        .where(and(eq(sessions.token, storedToken), gt(sessions.expiresAt, new Date())))
    : [];
  if (!holder) throw new Refusal('unauthorized', 'Your sign-in has ended. Sign in again.');

  const expiresAt = new Date(Date.now() + SESSION_SECONDS * 1000);
  if (expiresAt.getTime() - holder.expiresAt.getTime() < EXTENSION_STEP_MS) return holder;
  await queries.update(sessions).set({ expiresAt }).where(eq(sessions.id, holder.sessionId));
  return { ...holder, expiresAt };
}

export async function signOut({ database }: Context, { sessionId }: Holder): Promise<void> {
  await database.queries.delete(sessions).where(eq(sessions.id, sessionId));
}
