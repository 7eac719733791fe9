import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TextStorage } from './stored-value';

const THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const INSTALL_MARKER = 'installed';

export const secretStorage: TextStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(INSTALL_MARKER)) return SecureStore.getItemAsync(key, THIS_DEVICE);
    // The iOS keychain outlives a reinstall, and what it holds may be an earlier owner's.
    await SecureStore.deleteItemAsync(key, THIS_DEVICE);
    return null;
  },
  async setItem(key, text) {
    await SecureStore.setItemAsync(key, text, THIS_DEVICE);
    await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};

export const copyStorage: TextStorage = AsyncStorage;
