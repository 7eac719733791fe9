import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

// The packaged server in dist/ lies as deep as this file, so these hold for both.
const besideSource = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = besideSource('../migrations');
export const PAGES_DIR = besideSource('../pages');
export const WEB_APP_DIR = besideSource('../../mobile/dist');
export const FONTS_DIR = dirname(createRequire(import.meta.url).resolve('@fontsource/inter/400.css'));
