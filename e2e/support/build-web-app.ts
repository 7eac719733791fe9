import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const WEB_BUILD = join(ROOT, 'apps/mobile/dist');

const APP_SOURCES = [
  'src',
  'public',
  'assets',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'package.json',
];
const SOURCES = ['packages/contract/src', ...APP_SOURCES.map((name) => `apps/mobile/${name}`)];

function lastChangeMs(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  return Math.max(stats.mtimeMs, ...readdirSync(path).map((name) => lastChangeMs(join(path, name))));
}

export default function buildWebAppIfStale(): void {
  const builtMs = lastChangeMs(join(WEB_BUILD, 'index.html'));
  if (SOURCES.some((source) => lastChangeMs(join(ROOT, source)) > builtMs)) {
    execSync('npm run build:web', { cwd: ROOT, stdio: 'inherit' });
  }
}
