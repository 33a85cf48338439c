import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../preview/build';

export default async function buildOnce() {
  const folder = await mkdtemp(join(tmpdir(), 'zestover-preview-'));
  process.env.PREVIEW_BUILD = await buildPreview(folder);
  return () => rm(folder, { recursive: true });
}
