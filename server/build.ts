import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer } from './bundle';

const outdir = join(import.meta.dirname, 'dist');
await rm(outdir, { recursive: true, force: true });
await bundleServer(outdir);
console.log('Built server/dist/main.js');
