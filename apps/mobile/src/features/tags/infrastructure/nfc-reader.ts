import { isRandomUid, parseTagUid } from '@prepaid-tag/contract/tag-identity';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import type { ScanResult, TagReader } from '../domain/scan-result';

// Android has no time-out of its own.
const SCAN_TIMEOUT_MS = 30_000;

const REQUEST_OPTIONS = {
  alertMessage: 'Hold the tag against the top of your phone.',
  // Reader mode keeps Android from opening a link that is written on the tag.
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

let started: Promise<void> | null = null;
/** The radio takes one request at a time, and Android needs a second to let go of the last. */
let radioFree: Promise<unknown> = Promise.resolve();

async function scanOnce(signal: AbortSignal): Promise<ScanResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // Each start registers another receiver on Android.
    await (started ??= NfcManager.start());
    if (!(await NfcManager.isEnabled())) return { outcome: 'switched_off' };
    if (signal.aborted) return { outcome: 'cancelled' };
    const givenUp = new Promise<ScanResult>((resolve) => {
      timer = setTimeout(() => resolve({ outcome: 'timed_out' }), SCAN_TIMEOUT_MS);
      signal.addEventListener('abort', () => resolve({ outcome: 'cancelled' }));
    });
    return await Promise.race([readUid(), givenUp]);
  } catch {
    started = null;
    return { outcome: 'failed' };
  } finally {
    clearTimeout(timer);
  }
}

async function readUid(): Promise<ScanResult> {
  try {
    await NfcManager.requestTechnology(NfcTech.NfcA, REQUEST_OPTIONS);
    const tagUid = parseTagUid((await NfcManager.getTag())?.id ?? '');
    return tagUid && !isRandomUid(tagUid) ? { outcome: 'read', tagUid } : { outcome: 'not_a_tag' };
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return { outcome: 'cancelled' };
    return { outcome: error instanceof NfcError.Timeout ? 'timed_out' : 'failed' };
  }
}

export const nfcReader: TagReader = {
  isSupported: () => NfcManager.isSupported().catch(() => false),
  scan(signal) {
    const result = radioFree.then(() => scanOnce(signal));
    radioFree = result.then(() => NfcManager.cancelTechnologyRequest());
    return result;
  },
  openSettings: () => void NfcManager.goToNfcSetting(),
};
