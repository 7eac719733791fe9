export type ScanResult =
  | { outcome: 'read'; tagUid: string }
  | { outcome: 'cancelled' | 'switched_off' | 'timed_out' | 'not_a_tag' | 'failed' };

export interface TagReader {
  isSupported(): Promise<boolean>;
  scan(signal: AbortSignal): Promise<ScanResult>;
  openSettings(): void;
}
