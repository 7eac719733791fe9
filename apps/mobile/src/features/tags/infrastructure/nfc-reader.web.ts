import type { TagReader } from '../domain/scan-result';

/** In a browser a tag is linked by its printed code. */
export const nfcReader: TagReader = {
  isSupported: async () => false,
  scan: async () => ({ outcome: 'failed' }),
  openSettings: () => undefined,
};
