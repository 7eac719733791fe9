import { fileURLToPath } from 'node:url';

let bundled: Promise<string> | undefined;

/** The till's script, bundled on first use. Packing replaces this module with the finished text. */
export function tillScript(): Promise<string> {
  bundled ??= import('esbuild').then(async ({ build }) => {
    const entryPoints = [fileURLToPath(new URL('../../till/main.ts', import.meta.url))];
    const { outputFiles } = await build({
      entryPoints,
      bundle: true,
      minify: true,
      target: 'es2020',
      write: false,
    });
    return outputFiles.map(({ text }) => text).join('');
  });
  return bundled;
}
