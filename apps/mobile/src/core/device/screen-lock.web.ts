import type { UnlockResult } from './screen-lock';

export async function askToUnlock(): Promise<UnlockResult> {
  return 'no_lock';
}
