import { ExplainedError } from '@/core/api/failure';
import { revokeToken, signInOnHostedPage } from '@/core/auth/hosted-sign-in';
import { beginSession, currentToken, endSession, storedToken } from '@/core/auth/session-store';
import { askToUnlock } from '@/core/device/screen-lock';
import { forgetOpenRequests } from '@/features/banking/application/open-requests';
import { askPermissionAtSignIn } from '@/features/notifications/application/permission-store';
import { streamPlace } from '@/features/notifications/infrastructure/stream-place';
import { deleteAccount } from '../infrastructure/account-calls';
import { acceptAccount, heldAccount, refreshAccount, storedSnapshot, useAccountStore } from './account-store';

/** Picks up the last sign-in from the device alone, so that Home never waits for the network. */
export async function restoreSession(): Promise<void> {
  const [token, snapshot] = await Promise.all([storedToken.read(), storedSnapshot.read()]);
  if (token === null) return storedSnapshot.clear();
  useAccountStore.setState({ snapshot });
  beginSession(token);
}

export async function signIn(): Promise<void> {
  const session = await signInOnHostedPage();
  if (!session) throw new ExplainedError('Sign-in was closed before it finished.');
  await storedToken.write(session.token);
  acceptAccount(session.account, null);
  beginSession(session.token);
  void askPermissionAtSignIn();
}

export function signOut(accountId: string): void {
  const token = currentToken();
  endSession(null);
  void streamPlace(accountId).clear();
  if (token) void revokeToken(token);
}

export async function closeAccount(accountId: string): Promise<void> {
  try {
    await deleteAccount();
  } catch (error) {
    void refreshAccount();
    throw error;
  }
  endSession('Your account has been deleted.');
  await Promise.allSettled([streamPlace(accountId).clear(), forgetOpenRequests(accountId)]);
}

/** Throws unless the person at the phone passes its lock or, where it has none, signs in as this account. */
export async function confirmHolder(prompt: string): Promise<void> {
  const unlock = await askToUnlock(prompt);
  if (unlock === 'unlocked') return;

  const session = unlock === 'no_lock' ? await signInOnHostedPage() : null;
  if (!session) throw new ExplainedError('It was not confirmed that this is you, so nothing was changed.');
  void revokeToken(session.token);
  if (session.account.id !== heldAccount()?.id) {
    throw new ExplainedError('That was a different account, so nothing was changed.');
  }
}
