import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const SOURCE = join(import.meta.dirname, 'src');

/** Writes main.js, the workers and any other entry points side by side. */
export async function bundleServer(outdir: string, otherEntries: string[] = []): Promise<void> {
  const workers = (await readdir(SOURCE, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: [...['main.ts', ...workers].map((file) => join(SOURCE, file)), ...otherEntries],
    outdir,
    entryNames: '[name]',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // core is TypeScript source, so it goes into the bundle. The other packages load from node_modules.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@zestover/core'),
  });
}
