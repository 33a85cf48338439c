import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';
import { edit, findText } from './find-text';
import { readText } from './read-text';
import { angleOf, isLong, lengthOf, median, type ReadBox, type TextBox } from './text-box';
import { tidyBoxes } from './tidy-boxes';

const GLANCE_PIXELS = 500_000;
const MOST_SEARCH_PIXELS = 1_300_000;
/** The height, in pixels, at which lines are found best and at which they are read. */
const LINE_HEIGHT = { finding: 26, reading: 48 };
const MARGIN_LINES = 5;
const SAMPLE_BOXES = 4;
const LEAST_CONFIDENCE = 0.55;

async function toPicture(edited: Sharp): Promise<Image> {
  const { data, info } = await edited.greyscale().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, 1, data);
}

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

function areaAround(picture: Image, boxes: readonly TextBox[], margin: number) {
  function span(axis: 'x' | 'y', size: number) {
    const places = boxes.flatMap(({ start, end }) => [start[axis], end[axis]]);
    const from = Math.max(0, Math.floor(Math.min(...places) - margin));
    return [from, Math.min(size, Math.ceil(Math.max(...places) + margin)) - from] as const;
  }
  const [left, width] = span('x', picture.width);
  const [top, height] = span('y', picture.height);
  return { left, top, width, height };
}

/** A glance finds the print and its angle. It is then cut out, turned upright and searched closely. */
export async function readPage(photo: Buffer): Promise<ReadBox[]> {
  const whole = await toPicture(sharp(photo));
  const glanced = await findText(whole, GLANCE_PIXELS, 'any-way');
  const lines = glanced.filter(isLong);
  if (lines.length === 0) return [];

  const lineHeight = median(lines.map((box) => box.height));
  const area = areaAround(whole, glanced, MARGIN_LINES * lineHeight);
  const scale = Math.min(1, LINE_HEIGHT.reading / lineHeight);
  const cut = await toPicture(
    edit(whole)
      .extract(area)
      .resize(Math.ceil(area.width * scale)),
  );
  const degrees = Math.round(((await readingAngle(whole, lines)) * 180) / Math.PI);
  const page = await toPicture(edit(cut).rotate(-degrees, { background: 'white' }));

  const zoom = LINE_HEIGHT.finding / (lineHeight * scale);
  const pixels = Math.min(MOST_SEARCH_PIXELS, page.width * page.height * zoom ** 2);
  const read: ReadBox[] = [];
  for (const box of tidyBoxes(page, await findText(page, pixels, 'level'))) {
    const { text, confidence } = await readText(page, box);
    if (confidence >= LEAST_CONFIDENCE) read.push({ ...box, text });
  }
  return read;
}
