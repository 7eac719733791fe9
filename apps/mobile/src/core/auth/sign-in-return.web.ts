import { WEB_REDIRECT_PATH } from '@prepaid-tag/contract/accounts';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export const RETURN_URI = location.origin + WEB_REDIRECT_PATH;

/** True in the sign-in pop-up, which passes its answer to the tab that opened it instead of starting the app. */
export function handBackSignIn(): boolean {
  if (location.pathname !== WEB_REDIRECT_PATH) return false;
  if (window.opener && maybeCompleteAuthSession().type === 'success') return true;
  history.replaceState(null, '', '/');
  return false;
}
