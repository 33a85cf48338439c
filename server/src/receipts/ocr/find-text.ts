import * as onnx from 'onnxruntime-node';
import { DetectionService, Image, type OrtInferenceSession, type OrtModule } from 'paddleocr';
import { textFinder } from './networks';
import { edit } from './picture';
import { distance, midpoint, type Point, type TextBox } from './text-box';

/** The network takes sides that are multiples of this. */
const TILE = 32;
const LONGEST_SIDE = 250 * TILE;

/** A bent line fills little of its box, and at a glance even a blur of small print is of use. */
const CERTAINTY = {
  level: { boxScoreThreshold: 0.3 },
  'any-way': { boxScoreThreshold: 0.15, textPixelThreshold: 0.2, minimumAreaThreshold: 8 },
};

const detection = new DetectionService(onnx as OrtModule, textFinder as OrtInferenceSession, {
  maxSideLength: LONGEST_SIDE,
  maxSideLimit: LONGEST_SIDE,
  unclipRatio: 1.6,
});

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

  const found = await detection.run(new Image(width, height, 3, rgb), CERTAINTY[lines]);
  return found.flatMap(({ points }) =>
    points ? [toBox(points.map(restore) as typeof points, lines === 'any-way')] : [],
  );
}
