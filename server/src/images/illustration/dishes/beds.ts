import type { DishKind } from '@zestover/core';
import { impliedPart, type Dish, type Part } from '../dish';
import type { Chance } from '../drawing/chance';
import { CREAM, darken, lighten, mix, SHADE, TOASTED, WHITE } from '../drawing/colour';
import { fill, setDown, stroke, thing } from '../drawing/paint';
import { anywhereIn, areaOf, dashes, spreadOver, type Patch } from '../drawing/patch';
import { arc, blob, curve, disc, polar, times, type Point } from '../drawing/paths';
import { strew } from './strew';

const GOLD = '#FFC93A';

export function puddle(chance: Chance, patch: Patch, roughness = 0.05): string {
  return blob(chance, patch.rx, { at: patch, squash: patch.ry / patch.rx, roughness, corners: 18 });
}

export function inset(patch: Patch, margin: number): Patch {
  return { ...patch, rx: patch.rx - margin, ry: patch.ry - margin };
}

/** Uneven spots as one path, such as the browning on melted cheese. */
export function mottle(chance: Chance, patch: Patch, count: number, radius: number): string {
  return spreadOver(chance, patch, count)
    .map((at) => blob(chance, radius * chance.between(0.5, 1.2), { at, roughness: 0.35 }))
    .join('');
}

/** The ripples, beads of oil and shine on a sauce. */
export function simmer(chance: Chance, patch: Patch, colour: string): string {
  const inner = inset(patch, 26);
  const count = areaOf(patch) / 6000;
  const beads = times(count * 1.5, () => disc(chance.between(1.5, 5), anywhereIn(chance, inset(patch, 10))));
  const shine = times(count, () => arc(chance.between(7, 16), 190, 70, anywhereIn(chance, inner)));
  return (
    fill(mottle(chance, inner, count, 22), darken(colour, 0.2), 0.25) +
    fill(mottle(chance, inner, count, 18), lighten(colour, 0.3), 0.3) +
    fill(beads.join(''), mix(colour, GOLD, 0.6), 0.8) +
    stroke(shine.join(''), WHITE, 2.5, 0.3)
  );
}

export function pool(chance: Chance, patch: Patch, colour: string, roughness?: number): string {
  const outline = puddle(chance, patch, roughness);
  return (
    stroke(outline, darken(colour, 0.15), 6, 0.6) + fill(outline, colour) + simmer(chance, patch, colour)
  );
}

export function swirl(chance: Chance, at: Point, radius: number, colour = CREAM): string {
  const start = chance.angle();
  const steps = 26;
  const along = (step: number, side: number) => {
    const width = Math.sin((step / (steps - 1)) * Math.PI) * radius * (0.05 + 0.025 * Math.sin(step));
    return polar((radius * (step + 1)) / steps + side * width, start + step * 32, at);
  };
  const edge = [
    ...times(steps, (step) => along(step, 1)),
    ...times(steps, (step) => along(steps - 1 - step, -1)),
  ];
  return fill(curve(edge), colour, 0.92);
}

export function browning(chance: Chance, patch: Patch): string {
  const count = areaOf(patch) / 4200;
  return (
    fill(mottle(chance, patch, count, 24), '#F0A62E', 0.45) +
    fill(mottle(chance, patch, count, 11), TOASTED, 0.4) +
    fill(mottle(chance, patch, count, 4.5), darken(TOASTED, 0.25), 0.55)
  );
}

function grains(chance: Chance, patch: Patch, { flesh, skin, cut }: Part): string {
  const length = cut.size > 10 ? 9 : 1;
  const count = areaOf(patch) / (170 + length * 20);
  const layers = [mix(flesh, skin, 0.5), flesh, lighten(flesh, 0.45)].map((colour) => {
    const layer = dashes(chance, patch, count, length);
    return stroke(layer, colour, 5);
  });
  const mound = puddle(chance, patch);
  return stroke(mound, SHADE, 12, 0.1) + fill(mound, skin) + layers.join('');
}

function nest(chance: Chance, patch: Patch, { flesh, skin, cut }: Part): string {
  const width = cut.size * 0.55;
  const skein = (at: Point, radius: number, sweep: number) => {
    const start = chance.angle();
    const strands = times(Math.min(4, radius / (width + 2) - 1), (index) =>
      arc(radius - index * (width + 1.5), start + chance.wobble(16), sweep, at),
    ).join('');
    return stroke(strands, skin, width + 3) + stroke(strands, lighten(flesh, chance.between(0, 0.22)), width);
  };
  const radius = Math.min(patch.rx, patch.ry);
  return [
    fill(puddle(chance, inset(patch, 12)), skin),
    ...times(3, (index) => skein(polar(radius * 0.1, index * 120, patch), radius * 0.88, 310)),
    ...spreadOver(chance, inset(patch, radius * 0.42), 14).map((at) =>
      skein(at, radius * chance.between(0.28, 0.44), 220),
    ),
    ...[0.5, 0.34, 0.2].map((share) => skein(patch, radius * share, 300)),
  ].join('');
}

function mash(chance: Chance, patch: Patch, { flesh, skin }: Part): string {
  const ridges = spreadOver(chance, inset(patch, 44), areaOf(patch) / 4000)
    .map((at) => arc(chance.between(18, 32), chance.angle(), 130, at))
    .join('');
  return setDown(thing(puddle(chance, patch, 0.08), flesh, stroke(ridges, skin, 4)), { height: 6 });
}

function coated(starch: Part, sauce: string): Part {
  // Grains soak a sauce up, where pasta only wears it.
  const share = starch.role === 'grain' ? 0.45 : 0.22;
  const stain = mix(sauce, GOLD, 0.35);
  return {
    ...starch,
    flesh: mix(starch.flesh, stain, share),
    skin: mix(starch.skin, darken(stain, 0.1), 0.75),
  };
}

const STARCH_OF_KIND: Partial<Record<DishKind, string>> = {
  pasta: 'pasta',
  noodles: 'noodles',
  rice: 'rice',
};

export function starchOf(dish: Dish): Part | undefined {
  return dish.parts('grain', 'strand', 'shape', 'mash')[0] ?? impliedPart(STARCH_OF_KIND[dish.kind] ?? '')[0];
}

/** The recipe's rice, noodles or pasta, if it has any. */
export function starchBed(dish: Dish, patch: Patch, sauce?: string): string {
  const plain = starchOf(dish);
  if (!plain) return '';
  const starch = sauce ? coated(plain, sauce) : plain;
  if (starch.role === 'grain') return grains(dish.chance, patch, starch);
  if (starch.role === 'mash') return mash(dish.chance, patch, plain);
  if (starch.role === 'strand') return nest(dish.chance, patch, starch);
  return (
    fill(puddle(dish.chance, inset(patch, 12)), darken(starch.skin, 0.1)) +
    strew(dish.chance, [starch], inset(patch, 20), 1.5, 1.3)
  );
}

/** Pieces in a sauce, some sunk and some on top. */
export function stewed(dish: Dish, patch: Patch, sauce: string, cover = 0.5): string {
  const { chance, filling } = dish;
  const sunk = filling.map((part) => ({
    ...part,
    flesh: mix(part.flesh, sauce, 0.65),
    skin: mix(part.skin, sauce, 0.65),
  }));
  return (
    pool(chance, patch, sauce, 0.025) +
    strew(chance, sunk, inset(patch, 28), cover * 0.6) +
    strew(chance, filling, inset(patch, 34), cover, 1.15)
  );
}

/** The colour of the dish's fruit or vegetables once they are blended. */
export function pureeColour(dish: Dish): string | undefined {
  const [boldest] = dish.filling.toSorted((one, other) => staining(other) - staining(one));
  return boldest && mix(boldest.flesh, boldest.skin, 0.25);
}

/** Leaves and deep colours tint a purée far more than their weight of potato does. */
function staining({ flesh, grams, role }: Part): number {
  const depth = 255 - parseInt(flesh.slice(5), 16);
  return Math.sqrt(grams) * depth ** 3 * (role === 'leaf' ? 2 : 1);
}
