import Constants from 'expo-constants';
import { Platform } from 'react-native';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const configured: unknown = Platform.OS === 'web' ? location.origin : Constants.expoConfig?.extra?.apiUrl;

export const SERVER_URL = typeof configured === 'string' ? configured.replace(/\/+$/, '') : '';

/** Why the app must not talk to this address, or null where it may. */
export function addressProblem(url: string, inDevelopment: boolean): string | null {
  if (url === '') return 'This build has no server address. Build it again with API_URL set.';
  if (url.startsWith('https://') || LOOPBACK.test(url) || inDevelopment) return null;
  return `${url} is not an https address, so it is not safe to sign in there.`;
}
