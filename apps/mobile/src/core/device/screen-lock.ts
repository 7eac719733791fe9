import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type UnlockResult = 'unlocked' | 'cancelled' | 'failed' | 'no_lock';

const CANCELS = ['user_cancel', 'app_cancel', 'system_cancel'];
const NO_LOCK = ['not_enrolled', 'not_available', 'passcode_not_set'];

/** Asks for the device's biometrics or passcode. */
export async function askToUnlock(promptMessage: string): Promise<UnlockResult> {
  // isEnrolledAsync knows only biometrics, and would miss a phone with just a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
  const result = await authenticateAsync({ promptMessage });
  if (result.success) return 'unlocked';
  if (NO_LOCK.includes(result.error)) return 'no_lock';
  return CANCELS.includes(result.error) ? 'cancelled' : 'failed';
}
