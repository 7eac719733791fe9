import { useEffect, useState } from 'react';
import { feelSuccess } from '@/core/device/haptics';
import type { ScanResult } from '../domain/scan-result';
import { nfcReader } from '../infrastructure/nfc-reader';

export type ScanPhase = 'unsupported' | 'ready' | 'scanning' | Exclude<ScanResult['outcome'], 'read'>;

interface TagScan {
  phase: ScanPhase;
  start: () => void;
  stop: () => void;
  openSettings: () => void;
}

export function useTagScan(onRead: (tagUid: string) => void): TagScan {
  const [phase, setPhase] = useState<ScanPhase>('unsupported');
  const [running, setRunning] = useState<AbortController | null>(null);

  useEffect(() => {
    void nfcReader.isSupported().then((supported) => supported && setPhase('ready'));
  }, []);
  useEffect(() => () => running?.abort(), [running]);

  async function start(): Promise<void> {
    const scan = new AbortController();
    setRunning(scan);
    setPhase('scanning');
    const result = await nfcReader.scan(scan.signal);
    if (result.outcome !== 'read') return setPhase(result.outcome);
    setPhase('ready');
    feelSuccess();
    onRead(result.tagUid);
  }

  return {
    phase,
    start: () => void start(),
    stop: () => running?.abort(),
    openSettings: () => nfcReader.openSettings(),
  };
}
