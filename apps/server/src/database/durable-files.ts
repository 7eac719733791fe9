import fs from 'node:fs';
import { dirname, join } from 'node:path';

export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Moves a finished file or folder into place, so that after a power cut it is there whole or not at all. */
export function publishDurably(draft: string, target: string): void {
  const inside = fs.statSync(draft).isDirectory()
    ? fs.readdirSync(draft, { recursive: true, encoding: 'utf8' })
    : [];
  for (const entry of [...inside, '.']) syncPath(join(draft, entry));
  fs.renameSync(draft, target);
  syncPath(dirname(target));
}
