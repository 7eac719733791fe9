import { type Session, session } from '@prepaid-tag/contract/accounts';
import { AuthRequest } from 'expo-auth-session';
import { z } from 'zod';
import { callServer } from '../api/client';
import { ExplainedError, isRefusal } from '../api/failure';
import { addressProblem, SERVER_URL } from '../config/server-address';
import { RETURN_URI } from './sign-in-return';

const UNFINISHED = 'Sign-in could not be completed. Try again.';
const NOT_OPENED = 'The sign-in page could not be opened. Allow pop-ups, then try again.';

/** Runs the server's own sign-in page, with PKCE. Null where the holder closed it. */
export async function signInOnHostedPage(): Promise<Session | null> {
  const problem = addressProblem(SERVER_URL, __DEV__);
  if (problem) throw new ExplainedError(problem);

  const request = new AuthRequest({ clientId: 'prepaid-tag', redirectUri: RETURN_URI });
  const result = await request
    .promptAsync({ authorizationEndpoint: `${SERVER_URL}/sign-in` }, { preferEphemeralSession: true })
    .catch((cause: unknown) => {
      throw new ExplainedError(NOT_OPENED, { cause });
    });
  if (result.type === 'error') throw new ExplainedError(UNFINISHED);
  if (result.type !== 'success') return null;

  const data = { code: result.params.code, codeVerifier: request.codeVerifier };
  try {
    return await callServer(session, { method: 'POST', url: '/session', data, token: null });
  } catch (error) {
    throw isRefusal(error) ? new ExplainedError(UNFINISHED) : error;
  }
}

/** Best effort: a token that nobody holds any more expires by itself. */
export async function revokeToken(token: string): Promise<void> {
  await callServer(z.unknown(), { method: 'DELETE', url: '/session', token }).catch(() => undefined);
}
