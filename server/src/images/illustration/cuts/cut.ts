import type { Chance } from '../drawing/chance';
import { WHITE } from '../drawing/colour';
import { stroke, type Thing } from '../drawing/paint';

export interface Colours {
  flesh: string;
  skin: string;
}

/** A way to cut a food for the plate. */
export interface Cut {
  /** The radius of a disc that covers as much of the plate. */
  size: number;
  draw(colours: Colours, chance: Chance): Thing;
}

export function cut(size: number, draw: Cut['draw']): Cut {
  return { size, draw };
}

export function gloss(path: string, width = 2.5): string {
  return stroke(path, WHITE, width, 0.5);
}
