import { createContext, use } from 'react';
import type { Snapshot } from '../domain/snapshot';

/** Signed-in screens exist only while there is a snapshot, so none of them has to allow for its absence. */
export const SnapshotContext = createContext<Snapshot | null>(null);

export function useSnapshot(): Snapshot {
  const snapshot = use(SnapshotContext);
  if (!snapshot) throw new Error('useSnapshot is for signed-in screens');
  return snapshot;
}
