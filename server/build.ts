import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

const source = join(import.meta.dirname, 'src');
const outdir = join(import.meta.dirname, 'dist');
const workers = (await readdir(source, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['main.ts', ...workers].map((file) => join(source, file)),
  outdir,
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // core is TypeScript source, so it goes into the bundle. The other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@zestover/core'),
  logLevel: 'info',
});
