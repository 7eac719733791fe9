import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { storedValue } from '@/core/storage/stored-value';

const stored = storedValue(AsyncStorage, 'installation-id', z.string());

/** Stands in for a push token, since every real one comes from a push vendor. */
export async function installationId(): Promise<string> {
  const id = (await stored.read()) ?? randomUUID();
  await stored.write(id);
  return id;
}
