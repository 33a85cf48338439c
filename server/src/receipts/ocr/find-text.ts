import * as onnx from 'onnxruntime-node';
import { DetectionService, Image, type OrtInferenceSession, type OrtModule } from 'paddleocr';
import sharp from 'sharp';
import { textFinder } from './networks';
import { distance, midpoint, type Point, type TextBox } from './text-box';

/** The network takes sides that are multiples of this. */
const TILE = 32;
const LONGEST_SIDE = 250 * TILE;

const detection = new DetectionService(onnx as OrtModule, textFinder as OrtInferenceSession, {
  maxSideLength: LONGEST_SIDE,
  maxSideLimit: LONGEST_SIDE,
  boxScoreThreshold: 0.45,
  scoreMode: 'slow',
  unclipRatio: 1.6,
});

export function edit({ data, width, height }: Image) {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

function toBox([a, b, c, d]: readonly [Point, Point, Point, Point], mayStand: boolean): TextBox {
  const lying = { start: midpoint(a, d), end: midpoint(b, c), height: distance(a, d) };
  const standing = { start: midpoint(a, b), end: midpoint(d, c), height: distance(a, b) };
  return mayStand && standing.height < lying.height ? standing : lying;
}

/** Finds the print in a grey picture, looking at a copy of about `pixels` pixels. */
export async function findText(picture: Image, pixels: number, lines: 'level' | 'any-way') {
  const scale = Math.sqrt(pixels / (picture.width * picture.height));
  const fit = (side: number) => Math.min(LONGEST_SIDE, TILE * Math.max(1, Math.round((side * scale) / TILE)));
  const [width, height] = [fit(picture.width), fit(picture.height)];
  const rgb = await edit(picture).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  const restore = ({ x, y }: Point) => ({ x: (x * picture.width) / width, y: (y * picture.height) / height });

  const found = await detection.run(new Image(width, height, 3, rgb));
  return found.flatMap(({ points }) =>
    points ? [toBox(points.map(restore) as typeof points, lines === 'any-way')] : [],
  );
}
