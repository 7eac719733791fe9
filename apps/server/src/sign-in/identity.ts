import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@prepaid-tag/contract/limits';
import type { ResetLink } from '@prepaid-tag/contract/operator';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import { betterAuth } from 'better-auth/minimal';
import { eq } from 'drizzle-orm';
import limitConcurrency from 'p-limit';
import type { Context } from '../context';
import { credentials, sessions, users, verifications } from '../database/schema/sign-in';
import { hashToken, randomToken } from '../keyring';
import { recordAction } from '../operator/action-log';
import { found, Refusal } from '../refusal';
import { countAttempt, forgiveAttempt, type AttemptLimit } from './failed-attempts';
import { bearerTokenFor, SESSION_SECONDS } from './sessions';

const RESET_LINK_MS = 3600_000;
const FAILED_SIGN_INS: AttemptLimit = { attempts: 10, windowMinutes: 15 };

// Of Node's four threads one stays free, so that a rush of sign-ins cannot hold up files and name look-ups.
const onHashingThread = limitConcurrency(3);

export interface Credentials {
  email: string;
  password: string;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the library derives it from the options
function createAuth({ database, keyring }: Context) {
  return betterAuth({
    // We call the library directly and mount none of its routes, so it never builds an address.
    baseURL: 'http://localhost',
    secret: keyring.digest('sessions'),
    database: drizzleAdapter(database.queries, {
      provider: 'pg',
      schema: { user: users, session: sessions, account: credentials, verification: verifications },
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      revokeSessionsOnPasswordReset: true,
      password: {
        hash: (password) => onHashingThread(hashPassword, password),
        verify: (attempt) => onHashingThread(verifyPassword, attempt),
      },
    },
    session: { expiresIn: SESSION_SECONDS },
    advanced: { database: { generateId: false } },
    telemetry: { enabled: false },
    // Its messages quote emails and bound values.
    logger: { disabled: true },
  });
}

/** Passwords, and the sign-ins that they start, kept by better-auth in our own database. */
export class Identity {
  readonly #auth: ReturnType<typeof createAuth>['api'];

  constructor(private readonly context: Context) {
    this.#auth = createAuth(context).api;
  }

  /** Resolves to the new sign-in's token. */
  async signUp(details: Credentials): Promise<string> {
    try {
      const { token } = await this.#auth.signUpEmail({ body: { ...details, name: '' } });
      if (!token) throw new Error('The sign-up made no sign-in');
      return bearerTokenFor(this.context.keyring, token);
    } catch (error) {
      const isTaken = await this.context.database.queries.$count(users, eq(users.email, details.email));
      throw isAPIError(error) && isTaken ? new Refusal('email_taken') : error;
    }
  }

  /** Resolves to the new sign-in's token. */
  async signIn(details: Credentials, clientAddress: string): Promise<string> {
    const { database, keyring } = this.context;
    const attempt = keyring.digest('sign-in', `${clientAddress} ${details.email}`);
    await countAttempt(database.queries, attempt, FAILED_SIGN_INS);
    const signedIn = await this.#auth
      .signInEmail({ body: details })
      .catch(refusingAs(new Refusal('unauthorized', 'The email or password is wrong.')));
    await forgiveAttempt(database.queries, attempt);
    return bearerTokenFor(keyring, signedIn.token);
  }

  /** A newer link replaces the one before. Only a hash of its token is stored. */
  issueResetLink(email: string, publicUrl: string): Promise<ResetLink> {
    const token = randomToken();
    const now = new Date();
    const expiresAt = new Date(now.getTime() + RESET_LINK_MS);
    return this.context.database.transaction(async (db) => {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      const { id } = found(user, 'holder');
      await db.delete(verifications).where(eq(verifications.value, id));
      await db
        .insert(verifications)
        .values({ identifier: resetIdentifier(token), value: id, expiresAt, createdAt: now, updatedAt: now });
      await recordAction(db, 'reset link issued', id);
      return { url: `${publicUrl}/reset-password?token=${token}`, expiresAt: expiresAt.toISOString() };
    });
  }

  async checkResetLink(token: string): Promise<void> {
    const [link] = await this.context.database.queries
      .select()
      .from(verifications)
      .where(eq(verifications.identifier, resetIdentifier(token)));
    if (!link || link.expiresAt <= new Date()) throw new Refusal('link_expired');
  }

  /** Ends all of the holder's sign-ins. */
  async resetPassword(token: string, newPassword: string): Promise<void> {
    await this.#auth
      .resetPassword({ body: { token: hashToken(token), newPassword } })
      .catch(refusingAs(new Refusal('link_expired')));
  }
}

/** Where better-auth's resetPassword looks for the token that it is given. */
const resetIdentifier = (token: string): string => `reset-password:${hashToken(token)}`;

/** A database fault must stay a fault, and not pass for a wrong password or link. */
function refusingAs(refusal: Refusal): (error: unknown) => never {
  return (error) => {
    throw isAPIError(error) && error.statusCode < 500 ? refusal : error;
  };
}
