// Builds the packaged command into apps/server/dist. The libraries stay dependencies, and the contract goes in.
import { build } from 'tsdown';
import { tillScript } from '../apps/server/src/till/script.ts';
import { ROOT } from './checkout.js';

// A checkout bundles the till's script on first use. The package carries it ready-made.
const builtTillScript = {
  name: 'built-till-script',
  load: async (id) =>
    /src[\\/]till[\\/]script\.ts$/.test(id)
      ? `export const tillScript = async () => ${JSON.stringify(await tillScript())};`
      : null,
};

await build({
  config: false,
  cwd: ROOT,
  entry: 'apps/server/src/cli/main.ts',
  outDir: 'apps/server/dist',
  fixedExtension: false,
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: [] },
  plugins: [builtTillScript],
});
