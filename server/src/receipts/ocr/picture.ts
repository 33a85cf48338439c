import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';
import type { TextBox } from './text-box';

export const pixelsIn = ({ width, height }: { width: number; height: number }) => width * height;

export async function toGrey(edited: Sharp): Promise<Image> {
  const { data, info } = await edited.greyscale().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, 1, data);
}

export function edit({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export function turnBack(picture: Image, angle: number): Promise<Image> {
  return toGrey(edit(picture).rotate(-Math.round((angle * 180) / Math.PI), { background: 'grey' }));
}

/** The part that holds the boxes, with a share of their extent to spare on each side. */
export function areaAround(picture: Image, boxes: readonly TextBox[], spare: number) {
  function span(axis: 'x' | 'y', size: number) {
    const places = boxes.flatMap(({ start, end, height }) =>
      [start, end].flatMap((point) => [point[axis] - height, point[axis] + height]),
    );
    const margin = spare * (Math.max(...places) - Math.min(...places));
    const from = Math.max(0, Math.floor(Math.min(...places) - margin));
    return [from, Math.min(size, Math.ceil(Math.max(...places) + margin)) - from] as const;
  }
  const [left, width] = span('x', picture.width);
  const [top, height] = span('y', picture.height);
  return { left, top, width, height };
}
