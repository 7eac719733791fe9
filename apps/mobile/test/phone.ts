import NetInfo from '@react-native-community/netinfo';
import { isRootedExperimentalAsync } from 'expo-device';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import NfcManager from 'react-native-nfc-manager';

export const keychain = new Map<string, string>();
export const nfc = jest.mocked(NfcManager);

const networkListeners = new Set<(state: any) => void>();

export function setAirplaneMode(on: boolean): void {
  networkListeners.forEach((listener) => listener({ isConnected: !on }));
}

export function setNotificationPermission(status: 'granted' | 'denied'): void {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status } as any);
}

/** The hosted page signs someone in and returns to the app, with the state that it was given unless told another. */
export function finishHostedPage(state?: string): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUri) => ({
    type: 'success',
    url: `${returnUri}?code=one-time&state=${state ?? new URL(url).searchParams.get('state')}`,
  }));
}

/** A sound phone, online, with a passcode, NFC switched on and notifications allowed. */
export function resetPhone(): void {
  jest.mocked(getItemAsync).mockImplementation(async (key) => keychain.get(key) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (key, text) => void keychain.set(key, text));
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    return () => void networkListeners.delete(listener);
  });
  jest.mocked(isRootedExperimentalAsync).mockResolvedValue(false);
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  jest.mocked(getLastNotificationResponse).mockReturnValue(null);
  setNotificationPermission('granted');
  finishHostedPage();
  nfc.isSupported.mockResolvedValue(true);
  nfc.isEnabled.mockResolvedValue(true);
  nfc.requestTechnology.mockResolvedValue(null);
  nfc.cancelTechnologyRequest.mockResolvedValue();
  nfc.getTag.mockResolvedValue({ id: '04a23b1c558001', ndefMessage: [] });
}
