import { CREAM, darken, lighten, mix, SHADE, WHITE } from '../drawing/colour';
import { fill, setDown, stroke, thing, turn } from '../drawing/paint';
import { anywhereIn, squarePatch } from '../drawing/patch';
import { blob, box, disc, times, type Point } from '../drawing/paths';
import type { Setting } from './settings';

/** Far enough from the centre to fill the picture at any angle. */
const REACH = 560;

function stripes(reach: number, gap: number, width: number): string {
  const count = Math.floor((reach * 2 - width) / gap) + 1;
  const first = -((count - 1) * gap + width) / 2;
  return times(count, (index) => `M${-reach} ${first + index * gap}H${reach}v${width}H${-reach}Z`).join('');
}

function crossed(art: string): string {
  return art + turn(art, 90);
}

function planks({ chance, table }: Setting): string {
  const grain = times(
    70,
    () => `M${chance.wobble(REACH) - 150} ${chance.wobble(REACH)}q90 ${chance.wobble(9)} 180 0t180 0`,
  );
  const art =
    fill(stripes(REACH, 260, 130), WHITE, 0.07) +
    stroke(grain.join(''), darken(table, 0.4), 1.6, 0.16) +
    fill(stripes(REACH - 65, 130, 3), darken(table, 0.5), 0.35);
  return turn(art, chance.pick([0, 90, -18, 24]));
}

function tiles({ chance, table }: Setting): string {
  const grout = crossed(fill(stripes(REACH, 104, 5), lighten(table, 0.4)));
  return turn(crossed(fill(stripes(REACH + 60, 208, 104), WHITE, 0.06)) + grout, chance.pick([0, 45, 12]));
}

function terrazzo({ chance, table, cloth, glaze }: Setting): string {
  const chip = () =>
    blob(chance, chance.between(3, 13), {
      at: anywhereIn(chance, squarePatch(450, 300)),
      corners: 5,
      roughness: 0.45,
    });
  return [cloth, glaze, WHITE]
    .map((colour) => fill(times(60, chip).join(''), mix(table, colour, 0.3)))
    .join('');
}

function linen({ chance, table }: Setting): string {
  const threads = () =>
    times(
      220,
      () =>
        `M${Math.round(chance.wobble(480))} ${Math.round(chance.wobble(480))}h${Math.round(chance.between(20, 90))}`,
    ).join('');
  return stroke(threads(), lighten(table, 0.2), 1.6) + turn(stroke(threads(), darken(table, 0.07), 1.6), 90);
}

export function tableTop(setting: Setting): string {
  const texture = setting.chance.pick([planks, planks, tiles, terrazzo, linen]);
  return fill(box(REACH, REACH, 0), setting.table) + texture(setting);
}

export function napkin({ chance, cloth }: Setting, at: Point): string {
  const half = 170;
  const square = box(half, half, 5);
  const dots = times(100, (index) =>
    disc(5, { x: (index % 10) * 33 - 148, y: Math.floor(index / 10) * 33 - 148 }),
  );
  const fold = fill(box(5, half, 0, { x: -40, y: 0 }), SHADE, 0.07);
  const weave = chance.pick([
    thing(square, CREAM, crossed(fill(stripes(half, 44, 22), cloth, 0.5)), fold),
    thing(square, CREAM, fill(stripes(half, 22, 8), cloth), fold),
    thing(
      square,
      cloth,
      stroke(box(half - 16, half - 16, 2) + box(half - 26, half - 26, 2), CREAM, 3, 0.8),
      fold,
    ),
    thing(square, cloth, crossed(fill(stripes(half, 48, 3), CREAM, 0.7)), fold),
    thing(square, cloth, fill(dots.join(''), CREAM, 0.85), fold),
  ]);
  return setDown(weave, { at, degrees: chance.between(10, 35) * chance.pick([-1, 1]), height: 4 });
}
