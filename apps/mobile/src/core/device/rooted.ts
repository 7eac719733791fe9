import { isRootedExperimentalAsync } from 'expo-device';
import { create } from 'zustand';

export const useRooted = create<boolean>(() => false);

/** The check is a heuristic that can throw. A phone that it cannot judge counts as sound. */
export async function checkRooted(): Promise<void> {
  useRooted.setState(await isRootedExperimentalAsync().catch(() => false), true);
}
