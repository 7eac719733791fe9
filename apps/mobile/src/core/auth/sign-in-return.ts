import { APP_REDIRECT_URI } from '@prepaid-tag/contract/accounts';

export const RETURN_URI: string = APP_REDIRECT_URI;

/** On a phone the system hands the hosted page's answer to the running app. */
export function handBackSignIn(): boolean {
  return false;
}
