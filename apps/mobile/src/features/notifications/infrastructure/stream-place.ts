import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { type StoredValue, storedValue } from '@/core/storage/stored-value';

/** The last event shown. It outlives an expired sign-in, so that nothing which happened meanwhile is missed. */
export function streamPlace(accountId: string): StoredValue<number> {
  return storedValue(AsyncStorage, `stream-place:${accountId}`, z.int());
}
