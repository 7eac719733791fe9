// Runs `expo export` offline and without telemetry. An npm script cannot set variables on Windows.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [expo, 'export', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exit(status ?? 1);
