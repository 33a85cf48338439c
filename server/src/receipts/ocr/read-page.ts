import type { Image } from 'paddleocr';
import sharp from 'sharp';
import { findText } from './find-text';
import { areaAround, edit, pixelsIn, toGrey, turnBack } from './picture';
import { readText } from './read-text';
import { angleOf, isLong, lengthOf, median, type ReadBox, type TextBox } from './text-box';
import { tidyBoxes } from './tidy-boxes';

const GLANCE_PIXELS = 500_000;
const SEARCH_PIXELS = { least: 700_000, most: 1_300_000 };
const READING_PIXELS = 4_000_000;
/** In pixels. */
const BEST_LINE_HEIGHT = 26;
/** A glance misses more print than a search, so more is kept around what it found. */
const SPARE = { glance: 0.2, search: 0.04 };
const MOST_TILT = Math.PI / 60;
const SAMPLE_BOXES = 4;
const LEAST_CONFIDENCE = 0.55;

const lineHeightOf = (lines: readonly TextBox[]) => median(lines.map((box) => box.height));

/** Angles are doubled for the average, so that a line counts the same from either end. */
function commonAngle(boxes: readonly TextBox[]): number {
  const pull = (part: (angle: number) => number) =>
    boxes.reduce((sum, box) => sum + lengthOf(box) * part(2 * angleOf(box)), 0);
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
}

/** The lines give the angle up to a half turn. Reading a few of them both ways settles that. */
async function readingAngle(picture: Image, lines: readonly TextBox[]): Promise<number> {
  const angle = commonAngle(lines);
  const stride = Math.ceil(lines.length / SAMPLE_BOXES);
  let lead = 0;
  for (const box of lines.filter((_, place) => place % stride === Math.floor(stride / 2))) {
    const asFound = await readText(picture, box);
    const reversed = await readText(picture, { ...box, start: box.end, end: box.start });
    lead += (asFound.confidence - reversed.confidence) * Math.cos(angleOf(box) - angle);
  }
  return lead >= 0 ? angle : angle + Math.PI;
}

/** Cuts out the print and turns it upright. Print that was small in the picture gets a second glance. */
async function glance(
  picture: Image,
  mayRepeat = true,
): Promise<{ page: Image; lineHeight: number } | undefined> {
  const boxes = await findText(picture, GLANCE_PIXELS, 'any-way');
  if (boxes.length === 0) return undefined;
  const area = areaAround(picture, boxes, SPARE.glance);
  const cut = edit(picture).extract(area);
  if (mayRepeat && pixelsIn(area) < pixelsIn(picture) / 2) return glance(await toGrey(cut), false);

  const lines = boxes.filter(isLong);
  if (lines.length === 0) return undefined;
  const scale = Math.min(1, Math.sqrt(READING_PIXELS / pixelsIn(area)));
  const lineHeight = scale * lineHeightOf(lines);
  const print = await toGrey(cut.resize(Math.ceil(area.width * scale)));
  return { page: await turnBack(print, await readingAngle(picture, lines)), lineHeight };
}

/** Searches once more if the glance has left the print tilted or small. */
async function search(
  page: Image,
  lineHeight: number,
  mayRepeat = true,
): Promise<{ page: Image; boxes: TextBox[] }> {
  const wanted = pixelsIn(page) * (BEST_LINE_HEIGHT / lineHeight) ** 2;
  const pixels = Math.max(SEARCH_PIXELS.least, Math.min(SEARCH_PIXELS.most, wanted));
  const boxes = await findText(page, pixels, 'level');
  const lines = boxes.filter(isLong);
  if (!mayRepeat || lines.length === 0) return { page, boxes };

  const area = areaAround(page, boxes, SPARE.search);
  const bestZoom = Math.min(
    BEST_LINE_HEIGHT / lineHeightOf(lines),
    Math.sqrt(SEARCH_PIXELS.most / pixelsIn(area)),
  );
  const isSmall = Math.sqrt(pixels / pixelsIn(page)) < 0.8 * bestZoom;
  if (!isSmall && Math.abs(commonAngle(lines)) < MOST_TILT) return { page, boxes };
  const closer = await turnBack(await toGrey(edit(page).extract(area)), commonAngle(lines));
  return search(closer, lineHeightOf(lines), false);
}

export async function readPage(photo: Buffer): Promise<ReadBox[]> {
  const glanced = await glance(await toGrey(sharp(photo)));
  if (!glanced) return [];
  const { page, boxes } = await search(glanced.page, glanced.lineHeight);

  const lineHeight = lineHeightOf(boxes);
  const read: ReadBox[] = [];
  for (const box of tidyBoxes(page, boxes)) {
    const { text, confidence } = await readText(page, box, lineHeight);
    if (confidence >= LEAST_CONFIDENCE) read.push({ ...box, text });
  }
  return read;
}
