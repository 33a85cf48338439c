import type { Image } from 'paddleocr';
import { lengthOf, median, pointIn, type TextBox } from './text-box';

/** Print this much fainter than the rest shows through from the back of the paper. */
const SHOW_THROUGH_SHARE = 0.33;

/** How much darker the ink is than the paper, from 0 to 1. A shadow changes this little. */
function inkOf({ data, width }: Image, box: TextBox): number {
  const shades: number[] = [];
  for (let along = -lengthOf(box) / 2; along <= lengthOf(box) / 2; along++) {
    for (const down of [-0.2, 0, 0.2]) {
      const { x, y } = pointIn(box, along, down * box.height);
      shades.push(data[Math.round(y) * width + Math.round(x)] ?? 255);
    }
  }
  shades.sort((a, b) => a - b);
  const shadeAt = (share: number) => shades[Math.floor(share * shades.length)] ?? 0;
  return 1 - shadeAt(0.04) / (shadeAt(0.9) + 1);
}

function runsInto(left: TextBox, right: TextBox): boolean {
  const [lower, taller] = [Math.min(left.height, right.height), Math.max(left.height, right.height)];
  const joined = { ...left, end: right.end };
  const seam = pointIn(joined, lengthOf(left) - lengthOf(joined) / 2, 0);
  const isStraight = [left.end, right.start].every(({ y }) => Math.abs(y - seam.y) < lower / 4);
  return right.start.x < left.end.x && right.end.x > left.end.x && taller < 1.8 * lower && isStraight;
}

/** Drops what shows through, and joins boxes that overlap, whose shared letter would be read twice. */
export function tidyBoxes(picture: Image, found: readonly TextBox[]): TextBox[] {
  const inks = found.map((box) => inkOf(picture, box));
  const faintest = SHOW_THROUGH_SHARE * median(inks.filter((ink) => ink >= Math.max(...inks) / 2));
  const printed = found.filter((_, place) => (inks[place] ?? 0) >= faintest);

  const boxes: TextBox[] = [];
  for (const box of printed.sort((a, b) => a.start.x - b.start.x)) {
    const left = boxes.find((other) => runsInto(other, box));
    if (left) Object.assign(left, { end: box.end, height: Math.max(left.height, box.height) });
    else boxes.push({ ...box });
  }
  return boxes;
}
