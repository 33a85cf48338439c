import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/expo';

const API_URL = 'https://api.example.com';
const LARGEST_BYTES = 6_000_000;
const DEV_ONLY_TEXT = [
  'zestover.test',
  '/dev/billing',
  '/dev/status',
  'preview/phone',
  'Sample answer',
  'localhost:4000',
];

const folder = mkdtempSync(join(tmpdir(), 'zestover-bundles-'));
const read = (path: string) => readFileSync(join(folder, path), 'latin1');

beforeAll(async () => {
  const args = [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    folder,
  ];
  const [exitCode] = await once(
    runExpo('app', args, { API_URL, NODE_ENV: 'production' }, ['ignore', 'ignore', 'inherit']),
    'exit',
  );
  expect(exitCode).toBe(0);
}, 15 * 60_000);
afterAll(() => rmSync(folder, { recursive: true }));

describe.each(['android', 'ios'])('The %s bundle of the production entry', (platform) => {
  const exported = (): { bundle: string; assets: { path: string; ext: string }[] } =>
    JSON.parse(read('metadata.json')).fileMetadata[platform];

  test('holds the real phone parts, and no file from dev/ or test/', () => {
    const sources: string[] = JSON.parse(read(`${exported().bundle}.map`)).sources;
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours).toContainEqual(expect.stringContaining('app/src/device/phone-alerts.ts'));
    expect(ours.filter((source) => /^\/?(dev|test|server)\//.test(source))).toEqual([]);
  });

  test('holds no stand-in and no test login', () => {
    const bundle = read(exported().bundle);
    expect(bundle.includes('Nothing urgent.')).toBe(true);
    expect(DEV_ONLY_TEXT.filter((text) => bundle.includes(text))).toEqual([]);
  });

  test('ships our typefaces and one icon font', () => {
    const typefaces = readdirSync('app/assets/fonts').filter((file) => file.endsWith('.ttf'));
    expect(exported().assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(typefaces.length + 1);
  });

  test('weighs at most 6 MB with its fonts and pictures', () => {
    const { bundle, assets } = exported();
    const [code = 0, ...files] = [...new Set([bundle, ...assets.map(({ path }) => path)])].map(
      (path) => statSync(join(folder, path)).size,
    );
    const bytes = files.reduce((sum, size) => sum + size, code);
    console.log(`${platform}: ${code} bytes of bytecode, ${bytes} with assets`);
    expect(bytes).toBeLessThanOrEqual(LARGEST_BYTES);
  });
});
