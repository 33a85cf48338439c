import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PICTURES, type Picture } from '@zestover/core';
import sharp from 'sharp';

const { resolve } = createRequire(import.meta.url);

export const FONT_FACES = ['400-normal', '800-normal', '800-italic'] as const;

export function readFont(face: (typeof FONT_FACES)[number]): Promise<Buffer> {
  return readFile(resolve(`@fontsource/rubik/files/rubik-latin-${face}.woff2`));
}

/** The set is large, so it is read when first needed and only our pictures are kept. */
async function readDrawings(): Promise<Map<Picture, string | undefined>> {
  const set = await readFile(resolve('@iconify-json/fluent-emoji-flat/icons.json'), 'utf8');
  const { icons } = JSON.parse(set) as { icons: Record<string, { body: string }> };
  return new Map(PICTURES.map((picture) => [picture, icons[picture]?.body]));
}

let drawings: ReturnType<typeof readDrawings> | undefined;
const drawingOf = async (picture: Picture) => (await (drawings ??= readDrawings())).get(picture) ?? '';

export async function pictureSvg(picture: Picture): Promise<string> {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${await drawingOf(picture)}</svg>`;
}

async function drawCover(picture: Picture): Promise<Buffer> {
  const drawing = await drawingOf(picture);
  const cover = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
    <rect width="900" height="600" fill="#E0F7F1"/>
    <circle cx="60" cy="40" r="220" fill="#00C896" opacity=".12"/>
    <circle cx="450" cy="300" r="205" fill="#FFF" opacity=".7"/>
    <g opacity=".08" transform="translate(540 310) rotate(-15) scale(14)">${drawing}</g>
    <g transform="translate(314 164) scale(8.5)">${drawing}</g>
  </svg>`;
  return sharp(Buffer.from(cover)).png().toBuffer();
}

const covers = new Map<Picture, Promise<Buffer>>();

/** Stands in for a recipe's image. A PNG, since link previews show no SVG. */
export function coverPng(picture: Picture): Promise<Buffer> {
  const cover = covers.get(picture) ?? drawCover(picture);
  covers.set(picture, cover);
  return cover;
}
