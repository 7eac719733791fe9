import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { dismissAllNotificationsAsync, requestPermissionsAsync } from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { storedSnapshot } from '@/features/account/application/account-store';
import { launch, launchSignedIn, settle, tap } from './holder';
import { finishHostedPage, keychain } from './phone';
import { ACCOUNT } from './samples';
import { refusal, type ScriptedServer, scriptServer } from './scripted-server';

let server: ScriptedServer;
beforeEach(() => void (server = scriptServer()));

const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('signing in uses PKCE and the app’s scheme, and keeps the token only in the keychain', async () => {
  await launch();
  await tap('Continue');

  const [url, returnUri, options] = jest.mocked(openAuthSessionAsync).mock.calls[0];
  const [{ code, codeVerifier }] = server.bodies('POST /session');
  expect(url).toMatch(/^https:\/\/tags\.example\.com\/sign-in\?/);
  expect(url).toContain(`code_challenge=${createHash('sha256').update(codeVerifier).digest('base64url')}`);
  expect([returnUri, code, options]).toEqual([
    'prepaidtag://signed-in',
    'one-time',
    { preferEphemeralSession: true },
  ]);

  expect(screen.getByText('12.50 / 20.00 spent today')).toBeOnTheScreen();
  expect(server.sent('GET /account')[0].headers.Authorization).toBe('Bearer new-token');
  expect(keychain.get('token')).toContain('new-token');
  expect(await plainStorage()).not.toContain('new-token');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('an answer with another state is not exchanged', async () => {
  finishHostedPage('forged');
  await launch();
  await tap('Continue');

  expect(screen.getByText('Sign-in could not be completed. Try again.')).toBeOnTheScreen();
  expect(server.sent('POST /session')).toEqual([]);
});

test('a token left in the keychain by an earlier install is dropped', async () => {
  keychain.set('token', JSON.stringify('left behind'));
  await launch();

  expect(screen.getByText('Continue')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});

test('the stored Home shows without an answer from the server', async () => {
  await storedSnapshot.write({ account: ACCOUNT, activity: null, readAt: ACCOUNT.createdAt });
  server.routes['GET /account'] = () => new Promise(() => undefined);
  await launchSignedIn();

  expect(screen.getByText('Blue band')).toBeOnTheScreen();
});

test('a damaged stored copy is loaded afresh, with a retry where that fails', async () => {
  await AsyncStorage.setItem('snapshot', '{"account":');
  const working = server.routes['GET /account'];
  server.routes['GET /account'] = () => refusal('internal_error');
  await launchSignedIn();
  expect(screen.getByText('Could not load your account')).toBeOnTheScreen();

  server.routes['GET /account'] = working;
  await tap('Try again');
  expect(screen.getByText('Blue band')).toBeOnTheScreen();
});

test('a 401 clears the token, the stored copy and the notifications on show', async () => {
  await launchSignedIn();
  expect(await plainStorage()).toContain('Blue band');

  server.routes['GET /account'] = () => refusal('unauthorized');
  await settle(21_000);

  expect(screen.getByText('Your sign-in has expired. Sign in again.')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
  expect(await plainStorage()).not.toContain('Blue band');
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});
