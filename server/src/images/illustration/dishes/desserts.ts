import type { Dish } from '../dish';
import { darken, lighten, mix, TOASTED, WHITE } from '../drawing/colour';
import { fill, move, setDown, stroke, thing, turn } from '../drawing/paint';
import { dashes, roundPatch, squarePatch } from '../drawing/patch';
import { box, CENTRE, disc, polar, times } from '../drawing/paths';
import { fork, knife, spoon } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { bowl, ovenDish, plate } from '../table/vessels';
import { CUSTARD, PASTRY, rosette } from './bakes';
import { mottle, pureeColour, swirl } from './beds';
import { sliceMarks } from './pans';
import { garnish, strew } from './strew';

const CHOCOLATE = '#6E3B22';

function isChocolate(dish: Dish): boolean {
  return dish.holds('cocoa-powder') || dish.isCalled(/chocolate (?!chip)|brownie/);
}

function crumbleTop({ chance }: Dish): string {
  const patch = squarePatch(206, 126);
  const crumbs = [0.15, 0.35, 0.6].map((paleness, index) => {
    const layer = dashes(chance, patch, 200, 2);
    const size = 17 - index * 5;
    return (
      move(stroke(layer, TOASTED, size, 0.5), { x: 1.5, y: 2.5 }) +
      stroke(layer, lighten(PASTRY, paleness), size)
    );
  });
  return fill(mottle(chance, squarePatch(194, 114), 60, 34), PASTRY) + crumbs.join('');
}

function breadTriangles({ chance }: Dish): string {
  const outline = 'M-44 -70L52 0L-44 70Z';
  return times(12, (index) => {
    const slice = thing(
      outline,
      lighten(PASTRY, 0.1),
      fill(mottle(chance, roundPatch(24), 4, 14), TOASTED, 0.3),
      stroke('M-44 -70L52 0L-44 70', TOASTED, 9),
    );
    return setDown(slice, {
      at: { x: 176 - (index % 6) * 70, y: index < 6 ? -74 : 74 },
      degrees: chance.wobble(9),
    });
  }).join('');
}

export const bakedPudding: Serve = (dish, setting) => {
  const { chance, filling } = dish;
  const juices = dish.holds('egg') ? CUSTARD : mix(pureeColour(dish) ?? PASTRY, TOASTED, 0.25);
  const art = [
    ovenDish(setting),
    fill(box(258, 176, 56), juices),
    strew(chance, filling, squarePatch(222, 142), 0.7, 1.25),
    dish.holds('bread', 'brioche', 'croissant') ? breadTriangles(dish) : crumbleTop(dish),
    strew(chance, filling, squarePatch(190, 115), 0.12, 1.1),
    garnish(dish, squarePatch(190, 115)),
  ];
  return { art: turn(art.join(''), chance.wobble(6)), cutlery: [spoon], isWide: true };
};

export const cake: Serve = (dish, setting) => {
  const { chance } = dish;
  const sponge = isChocolate(dish) ? CHOCOLATE : PASTRY;
  const top = thing(
    disc(192),
    darken(sponge, 0.22),
    fill(disc(180, { x: -2, y: -2 }), sponge),
    fill(mottle(chance, roundPatch(145), 18, 26), mix(sponge, TOASTED, 0.18)),
  );
  const art = [
    plate(setting),
    setDown(top, { height: 12 }),
    sliceMarks(188, 8, chance.angle()),
    rosette(dish, [128, 52]),
    garnish(dish, roundPatch(150)),
    stroke(dashes(chance, roundPatch(176), 420, 0.3), WHITE, 2, 0.75),
  ];
  return { art: art.join(''), cutlery: [fork, knife] };
};

/** Anything eaten with a spoon: fruit rippled through a cream, or blended smooth. */
export const spoonPudding: Serve = (dish, setting) => {
  const { chance } = dish;
  const fruit = pureeColour(dish) ?? PASTRY;
  const isMilky = dish.isCreamy || dish.holds('milk', 'plant-milk', 'egg');
  const isBlended = dish.isCalled(/smoothie|sorbet|\bice\b|lassi|mousse/);
  const base = isChocolate(dish) ? CHOCOLATE : lighten(fruit, isBlended || !isMilky ? 0.35 : 0.93);
  const start = chance.angle();
  const heaps =
    isMilky || isBlended
      ? times(4, (index) => roundPatch(44, polar(112, start + index * 38)))
      : [roundPatch(156)];
  const art = [
    bowl(setting),
    fill(disc(192), darken(base, 0.12)),
    fill(disc(186, { x: 3, y: 4 }), base),
    swirl(chance, CENTRE, 160, isBlended ? lighten(base, 0.4) : fruit),
    ...heaps.map((heap) => strew(chance, dish.filling, heap, 1.3, 1.2)),
    garnish(dish, roundPatch(135)),
  ];
  return { art: art.join(''), cutlery: [spoon] };
};
