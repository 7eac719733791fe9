import { screen } from '@testing-library/react-native';
import { isRootedExperimentalAsync } from 'expo-device';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { fill, launchSignedIn, tap } from './holder';
import { keychain } from './phone';
import { BLUE_BAND } from './samples';
import { refusal, type ScriptedServer, scriptServer } from './scripted-server';

const PIN_CALL = `POST /tags/${BLUE_BAND.id}/pin`;

let server: ScriptedServer;
beforeEach(() => {
  server = scriptServer();
  server.routes[PIN_CALL] = () => ({ data: BLUE_BAND });
});

async function openChangePin(): Promise<void> {
  await launchSignedIn();
  await tap(/^Blue band, Active/);
  await tap('Change PIN');
}

async function saveNewPin(): Promise<void> {
  await openChangePin();
  await fill({ 'New PIN': '024680', 'New PIN again': '024680' });
  await tap('Save PIN');
}

test('a phone with only a passcode confirms with it', async () => {
  await saveNewPin();

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Change the PIN of Blue band' });
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
  expect(server.bodies(PIN_CALL)).toEqual([{ pin: '024680' }]);
});

test.each(['user_cancel', 'lockout'] as const)('after %s the PIN is not sent', async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  await saveNewPin();

  expect(screen.getByText(/not confirmed that this is you/)).toBeOnTheScreen();
  expect(server.sent(PIN_CALL)).toEqual([]);
});

test('a phone without a lock signs in again, and that extra sign-in is ended', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  await saveNewPin();

  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(server.sent('DELETE /session')[0].headers.Authorization).toBe('Bearer new-token');
  expect(server.sent(PIN_CALL)[0].headers.Authorization).toBe('Bearer token');
  expect(keychain.get('token')).toBe('"token"');
});

test('after a server error it says that the old PIN may still apply', async () => {
  server.routes[PIN_CALL] = () => refusal('internal_error');
  await saveNewPin();

  expect(screen.getByText(/the old one may still apply/)).toBeOnTheScreen();
});

test('a rooted phone is warned, and cannot change a PIN', async () => {
  jest.mocked(isRootedExperimentalAsync).mockResolvedValue(true);
  await openChangePin();

  const warnings = screen.getAllByText('This device is rooted or jailbroken', {
    includeHiddenElements: true,
  });
  expect(warnings).toHaveLength(2);
  expect(screen.queryByLabelText('New PIN')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save PIN' })).toBeDisabled();
});

test('a root check that throws locks nobody out', async () => {
  jest.mocked(isRootedExperimentalAsync).mockRejectedValue(new Error('Cannot tell'));
  await saveNewPin();

  expect(server.sent(PIN_CALL)).toHaveLength(1);
});
