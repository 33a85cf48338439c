import type { Chance } from '../drawing/chance';
import { darken, lighten, mix, SHADE, WHITE } from '../drawing/colour';
import { fill, move, setDown, stroke, thing } from '../drawing/paint';
import { dashes, roundPatch } from '../drawing/patch';
import { arc, around, box, disc, fluted, line, polar, times } from '../drawing/paths';
import type { Setting } from './settings';

export const WOOD = '#D29B5A';
const IRON = '#33363D';
const STEEL = '#B9C0C7';
const CHINA = '#FFFDF8';

/** A second, longer shadow softens the first. */
function standing(outline: string, colour: string, ...details: string[]): string {
  return (
    move(fill(outline, SHADE, 0.09), { x: 15, y: 21 }) +
    setDown(thing(outline, colour, ...details), { height: 11 })
  );
}

/** The inside of a round vessel, shaded by its near wall. */
function hollow(radius: number, colour: string): string {
  return fill(disc(radius), darken(colour, 0.13)) + fill(disc(radius - 6, { x: 3.5, y: 4.5 }), colour);
}

function rimShine(radius: number): string {
  return stroke(arc(radius, 200, 42) + arc(radius, 247, 5), WHITE, 4, 0.5);
}

function rimPattern(chance: Chance, radius: number, colour: string): string {
  return chance.pick([
    () => stroke(disc(radius + 6), colour, 5) + stroke(disc(radius - 4), colour, 1.8),
    () =>
      fill(
        around(40, (degrees) => disc(4, polar(radius, degrees))),
        colour,
      ),
    () =>
      stroke(
        around(72, (degrees) => line(polar(radius - 7, degrees), polar(radius + 7, degrees))),
        colour,
        3,
      ),
    () => stroke(fluted(radius, 26, 9), colour, 3),
    () => stroke(dashes(chance, roundPatch(radius + 10), 700, 0.5), colour, 2.2, 0.6),
  ])();
}

/** Pale food would be lost on white china. */
export function plate({ chance, glaze }: Setting, { forPaleFood = false } = {}): string {
  const isGlazed = forPaleFood || chance.pick([true, false]);
  const [body, pattern] = isGlazed ? [glaze, lighten(glaze, 0.6)] : [CHINA, glaze];
  return standing(disc(246), body, rimPattern(chance, 226, pattern), hollow(204, body), rimShine(241));
}

export function bowl({ chance, glaze }: Setting): string {
  return standing(
    disc(236),
    glaze,
    rimPattern(chance, 222, lighten(glaze, 0.65)),
    hollow(208, mix(CHINA, glaze, 0.12)),
    rimShine(232),
  );
}

export function woodenBowl(chance: Chance): string {
  const grain = times(14, () => arc(chance.between(192, 236), chance.angle(), chance.between(30, 90)));
  return standing(
    disc(240),
    WOOD,
    hollow(222, darken(WOOD, 0.22)),
    stroke(grain.join(''), SHADE, 1.6, 0.2),
    rimShine(232),
  );
}

export function ramekin(radius: number, colour: string): string {
  const art = thing(disc(radius), colour, hollow(radius - 7, mix(CHINA, colour, 0.15)), rimShine(radius - 4));
  return setDown(art, { height: radius / 7 });
}

function loopHandles(reach: number, colour: string, degrees: number): string {
  const loop = `M${reach - 16} -58h38q26 0 26 26v64q0 26 -26 26h-38v-19h32q13 0 13 -13v-52q0 -13 -13 -13h-32Z`;
  return around(2, (side) => setDown(thing(loop, colour), { degrees: degrees + side, height: 11 }));
}

export function casserole({ chance, glaze }: Setting): string {
  return (
    loopHandles(234, darken(glaze, 0.12), chance.wobble(24)) +
    standing(disc(234), glaze, stroke(disc(219), IRON, 5), hollow(216, '#F6EBD3'), rimShine(228))
  );
}

export function lid({ glaze }: Setting): string {
  const ridges = stroke(disc(176) + disc(132) + disc(88), lighten(glaze, 0.22), 5);
  return (
    setDown(thing(disc(224), glaze, ridges, rimShine(204))) +
    setDown(thing(disc(36), STEEL, rimShine(26)), { height: 10 })
  );
}

export function twoHandledPan(chance: Chance): string {
  const metal = chance.pick([STEEL, '#CC7F4B', IRON]);
  return (
    loopHandles(232, '#C9A04A', chance.wobble(24)) +
    standing(disc(234), lighten(metal, 0.15), hollow(223, metal), rimShine(229))
  );
}

export function fryingPan({ chance, glaze }: Setting): string {
  const grip = chance.pick([IRON, darken(WOOD, 0.15), glaze]);
  const handle = thing(
    box(120, 17, 14, { x: 335, y: 0 }),
    IRON,
    fill(box(95, 25, 24, { x: 370, y: 0 }), grip),
    fill(disc(8, { x: 440, y: 0 }), SHADE, 0.55),
    stroke('M298 -14H410', WHITE, 3.5, 0.3),
  );
  return (
    setDown(handle, { degrees: chance.between(14, 30), height: 14 }) +
    standing(
      disc(234),
      grip === glaze ? glaze : lighten(IRON, 0.14),
      hollow(222, IRON),
      stroke(disc(196), WHITE, 2, 0.08),
      rimShine(228),
    )
  );
}

export function bakingTray(chance: Chance): string {
  const metal = chance.pick([STEEL, lighten(IRON, 0.12)]);
  const paper = thing(
    box(268, 178, 3),
    '#F7E9CE',
    stroke('M-268 -40L268 -52M-70 -178L-52 178M120 -178L104 178', SHADE, 1.5, 0.07),
  );
  return (
    standing(box(300, 208, 28), metal, fill(box(285, 193, 18), darken(metal, 0.2))) +
    setDown(paper, { degrees: chance.wobble(2), height: 2 })
  );
}

export function ovenDish({ glaze }: Setting): string {
  return (
    standing(box(318, 70, 30), darken(glaze, 0.1), stroke('M-301 -36V36M301 -36V36', SHADE, 9, 0.25)) +
    standing(
      box(284, 202, 76),
      glaze,
      fill(box(268, 186, 62), CHINA),
      stroke('M-276 -110V-126Q-272 -190 -206 -194H-150', WHITE, 4, 0.5),
    )
  );
}

function woodGrain(chance: Chance, rx: number, ry: number): string {
  const lines = times(
    22,
    () => `M${chance.between(-rx, 0)} ${chance.wobble(ry)}q${rx / 2} ${chance.wobble(8)} ${rx} 0`,
  );
  return stroke(lines.join(''), SHADE, 1.8, 0.13);
}

export function board(chance: Chance): string {
  const wood = darken(WOOD, chance.between(0.2, 0.45));
  const outline = box(280, 196, 36) + box(60, 36, 30, { x: 310, y: 0 }) + disc(11, { x: 340, y: 0 });
  return standing(outline, wood, woodGrain(chance, 262, 184), stroke(box(262, 178, 24), SHADE, 4, 0.16));
}

export function roundBoard(chance: Chance): string {
  const wood = darken(WOOD, chance.between(0.25, 0.45));
  const handle = thing(box(90, 30, 28, { x: 310, y: 0 }) + disc(10, { x: 372, y: 0 }), wood);
  return (
    setDown(handle, { degrees: chance.between(14, 30), height: 11 }) +
    standing(disc(250), wood, woodGrain(chance, 180, 165))
  );
}
