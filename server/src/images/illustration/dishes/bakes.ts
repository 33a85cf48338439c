import type { Dish } from '../dish';
import { darken, lighten, mix, TOASTED } from '../drawing/colour';
import { fill, setDown, stroke, thing, turn } from '../drawing/paint';
import { dashes, roundPatch, squarePatch } from '../drawing/patch';
import { arc, around, blob, box, disc, fluted, line, polar, times } from '../drawing/paths';
import { knife, spoon } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { bakingTray, board, ovenDish, plate, roundBoard } from '../table/vessels';
import { browning, mottle, pool, puddle } from './beds';
import { portionsAmongPieces, sliceMarks } from './pans';
import { finish, garnish, strew } from './strew';

export const PASTRY = '#E9AE55';
export const CUSTARD = '#FBE08A';
const MELTED_CHEESE = '#FDE59A';

export const traybake: Serve = (dish) => {
  const { chance } = dish;
  const patch = squarePatch(232, 142);
  const art = [
    bakingTray(chance),
    fill(mottle(chance, patch, 26, 30), dish.sauce ?? '#E3A63C', 0.35),
    portionsAmongPieces(dish, patch, 4, 0.85),
    finish(dish, patch),
  ];
  return { art: turn(art.join(''), chance.wobble(5)), cutlery: [], isWide: true };
};

export const gratin: Serve = (dish, setting) => {
  const { chance } = dish;
  const patch = squarePatch(214, 134);
  const sauce = dish.sauce ?? CUSTARD;
  const inside = [...dish.filling, ...dish.parts('shape')];
  const art = [
    ovenDish(setting),
    fill(box(260, 178, 56), mix(sauce, TOASTED, 0.6)),
    fill(box(252, 170, 52), sauce),
    strew(chance, inside, squarePatch(222, 142), 0.8, 1.3),
    fill(mottle(chance, squarePatch(195, 115), 26, 46), '#FBD36E', 0.92),
    ...times(2, () => browning(chance, squarePatch(226, 146))),
    strew(chance, inside, patch, 0.16, 1.2),
    stroke(dashes(chance, patch, 130, dish.holds('breadcrumbs', 'bread') ? 1 : 14), '#F7C653', 4),
    garnish(dish, squarePatch(170, 105)),
  ];
  return { art: turn(art.join(''), chance.wobble(6)), cutlery: [spoon], isWide: true };
};

/** Slices laid in overlapping rings, as on a fruit tart. */
export function rosette(dish: Dish, radii: readonly number[]): string {
  const parts = dish.parts('piece');
  const rings = radii.map((radius, index) => {
    const part = parts[index % parts.length];
    if (!part) return '';
    return around(Math.round((radius * 3.9) / part.cut.size), (degrees) =>
      setDown(part.cut.draw(part, dish.chance), {
        at: polar(radius, degrees),
        degrees: degrees + 25,
        scale: 1.15,
        height: 2,
      }),
    );
  });
  return rings.join('');
}

function crimpedCrust(): string {
  const crimps = around(30, (degrees) => line(polar(194, degrees), polar(208, degrees)));
  const crust = thing(
    fluted(214, 30, 8),
    PASTRY,
    stroke(crimps, TOASTED, 4, 0.45),
    fill(disc(188), darken(PASTRY, 0.22)),
  );
  return setDown(crust, { height: 6 });
}

/** A lattice, so that the filling still shows. */
export const liddedPie: Serve = (dish, setting) => {
  const { chance } = dish;
  const strips = [-126, -42, 42, 126]
    .map((y) => box(Math.round(Math.sqrt(196 ** 2 - y ** 2)), 17, 8, { x: 0, y }))
    .join('');
  const lattice = thing(strips, lighten(PASTRY, 0.12), stroke(strips, TOASTED, 2.5, 0.5));
  const start = chance.angle();
  const art = [
    plate(setting),
    crimpedCrust(),
    fill(disc(184), dish.sauce ?? TOASTED),
    strew(chance, dish.filling, roundPatch(156), 1.2, 1.15),
    ...[start, start + 90].map((degrees) => setDown(lattice, { degrees })),
  ];
  return { art: art.join(''), cutlery: [spoon] };
};

function roundTart(dish: Dish): string {
  const { chance } = dish;
  const isSweet = dish.holds('sugar', 'honey', 'jam') && !dish.holds('black-pepper', 'cheese', 'onion');
  return [
    crimpedCrust(),
    fill(disc(183, { x: 2, y: 2 }), CUSTARD),
    browning(chance, roundPatch(156)),
    isSweet
      ? rosette(dish, [146, 92, 38])
      : strew(chance, dish.filling, roundPatch(150), 0.6, 1.15) + sliceMarks(208, 6, chance.angle()),
    garnish(dish, roundPatch(150)),
  ].join('');
}

function slabTart(dish: Dish): string {
  const { chance } = dish;
  const patch = squarePatch(176, 98);
  const scores = times(15, (index) => `M${index * 30 - 216} -134l12 -16M${index * 30 - 216} 150l12 -16`);
  const crust = thing(
    box(242, 160, 16),
    PASTRY,
    stroke(box(228, 144, 10), lighten(PASTRY, 0.3), 14),
    stroke(scores.join(''), TOASTED, 3.5, 0.55),
  );
  return [
    setDown(crust, { height: 6 }),
    stroke(box(208, 126, 12), TOASTED, 6, 0.6),
    fill(box(208, 126, 12), dish.sauce ?? CUSTARD),
    browning(chance, patch),
    strew(chance, dish.filling, patch, 1.05, 1.25),
    finish(dish, patch),
  ].join('');
}

export const tart: Serve = (dish, setting) =>
  dish.holds('puff-pastry', 'filo-pastry') && !dish.isCalled(/quiche|tatin/)
    ? { art: turn(board(dish.chance) + slabTart(dish), dish.chance.wobble(6)), cutlery: [], isWide: true }
    : { art: plate(setting) + roundTart(dish), cutlery: [knife] };

export const pizza: Serve = (dish) => {
  const { chance } = dish;
  const blisters = around(19, (degrees) =>
    blob(chance, chance.between(3, 9), { at: polar(208, degrees + chance.wobble(8)), roughness: 0.4 }),
  );
  const crust = thing(
    puddle(chance, roundPatch(228), 0.02),
    PASTRY,
    stroke(arc(208, 150, 200), lighten(PASTRY, 0.4), 13),
    fill(blisters, darken(TOASTED, 0.3), 0.6),
  );
  const melted = dish.holds('cheese', 'vegan-cheese')
    ? fill(mottle(chance, roundPatch(152), 24, 34), lighten(MELTED_CHEESE, 0.4)) +
      fill(mottle(chance, roundPatch(150), 30, 7), TOASTED, 0.35)
    : '';
  const art = [
    roundBoard(chance),
    setDown(crust, { height: 5 }),
    pool(chance, roundPatch(191), dish.sauce ?? (dish.holds('tomato') ? '#D63E1E' : CUSTARD), 0.03),
    melted,
    strew(chance, dish.filling, roundPatch(162), 0.4, 1.2),
    sliceMarks(222, 8, chance.angle()),
    garnish(dish, roundPatch(160)),
  ];
  return { art: art.join(''), cutlery: [] };
};
