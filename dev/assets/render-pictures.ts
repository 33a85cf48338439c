// Renders the food pictures that the app ships: npx tsx dev/assets/render-pictures.ts
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { PICTURES, type Picture } from '../../core/src/food/pictures';

const SIZE_PX = 192;
const APP_FOLDER = path.join(import.meta.dirname, '../../app');

async function renderPicture(picture: Picture): Promise<void> {
  const emoji = emojiSet.icons[picture];
  if (!emoji) throw new Error(`Fluent Emoji has no picture called ${picture}.`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}"
    viewBox="0 0 ${emojiSet.width} ${emojiSet.height}">${emoji.body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true, colours: 128, dither: 0, effort: 10 })
    .toFile(path.join(APP_FOLDER, 'assets/pictures', `${picture}.png`));
}

function importName(picture: Picture): string {
  return picture.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Metro bundles only the assets that a source file imports by name. */
async function writeImports(): Promise<void> {
  const filepath = path.join(APP_FOLDER, 'src/components/picture-files.ts');
  const source = [
    '// Written by dev/assets/render-pictures.ts.',
    "import type { Picture } from '@zestover/core';",
    "import type { ImageSourcePropType } from 'react-native';",
    ...PICTURES.map((name) => `import ${importName(name)} from '../../assets/pictures/${name}.png';`),
    '',
    'export const PICTURE_FILES: Record<Picture, ImageSourcePropType> = {',
    ...PICTURES.map((name) => (name.includes('-') ? `'${name}': ${importName(name)},` : `${name},`)),
    '};',
  ].join('\n');
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

await Promise.all([...PICTURES.map(renderPicture), writeImports()]);
