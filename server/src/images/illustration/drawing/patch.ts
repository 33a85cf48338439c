import type { Chance } from './chance';
import { CENTRE, line, polar, times, type Point } from './paths';

/** A part of the picture to spread things over, given half its width and height. */
export interface Patch extends Point {
  rx: number;
  ry: number;
  isRound: boolean;
}

export function roundPatch(rx: number, at = CENTRE, ry = rx): Patch {
  return { x: at.x, y: at.y, rx, ry, isRound: true };
}

export function squarePatch(rx: number, ry: number, at = CENTRE): Patch {
  return { x: at.x, y: at.y, rx, ry, isRound: false };
}

export function areaOf({ rx, ry, isRound }: Patch): number {
  return rx * ry * (isRound ? Math.PI : 4);
}

export function anywhereIn(chance: Chance, patch: Patch): Point {
  const { x, y } = patch.isRound
    ? polar(Math.sqrt(chance.between(0, 1)), chance.angle())
    : { x: chance.wobble(1), y: chance.wobble(1) };
  return { x: patch.x + x * patch.rx, y: patch.y + y * patch.ry };
}

const TRIES_PER_SPOT = 10;

/** Spots spread as a hand would: each is the roomiest of a few tries. */
export function spreadOver(chance: Chance, patch: Patch, count: number): Point[] {
  const spots: Point[] = [];
  const roomAt = ({ x, y }: Point) =>
    spots.reduce((room, spot) => Math.min(room, (spot.x - x) ** 2 + (spot.y - y) ** 2), Infinity);
  while (spots.length < count) {
    const tries = times(TRIES_PER_SPOT, () => anywhereIn(chance, patch));
    const rooms = tries.map(roomAt);
    spots.push(tries[rooms.indexOf(Math.max(...rooms))] ?? patch);
  }
  return spots;
}

/** Short dashes lying every way, as one path: stroked, they are grains, shreds or specks. */
export function dashes(chance: Chance, patch: Patch, count: number, length: number): string {
  return times(count, () => {
    const [middle, degrees] = [anywhereIn(chance, patch), chance.angle()];
    return line(polar(length / 2, degrees, middle), polar(-length / 2, degrees, middle));
  }).join('');
}
