import { friedEgg } from '../cuts/meat-and-fish';
import type { Dish } from '../dish';
import { darken, lighten, TOASTED } from '../drawing/colour';
import { fill, setDown, stroke, thing, turn } from '../drawing/paint';
import { roundPatch, type Patch } from '../drawing/patch';
import { around, CENTRE, line, polar, times } from '../drawing/paths';
import { fork, knife } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { fryingPan, plate } from '../table/vessels';
import { browning, inset, mottle, pool, puddle, starchBed, stewed } from './beds';
import { finish, garnish, strew } from './strew';

const PAN_JUICES = '#9A5F22';
const BEATEN_EGG = '#FBD75B';

/** Whole portions of the recipe's meat or fish on its vegetables, or everything in pieces. */
export function portionsAmongPieces(dish: Dish, patch: Patch, count: number, cover: number): string {
  const { chance, filling } = dish;
  const main = dish.isCalled(/hash|stroganoff|strips|bites/)
    ? undefined
    : filling.find(({ portion }) => portion);
  const pieces = strew(
    chance,
    filling.filter((part) => part !== main),
    patch,
    cover,
    1.3,
  );
  if (!main?.portion) return pieces;

  const { portion } = main;
  const start = chance.angle();
  const portions = times(count, (index) => {
    const degrees = start + (index * 360) / count;
    const { x, y } = polar(count > 1 ? 0.56 : 0, degrees);
    return setDown(portion.draw(main, chance), {
      at: { x: patch.x + x * patch.rx, y: patch.y + y * patch.ry },
      degrees: (patch.isRound ? degrees + 90 : -25) + chance.wobble(14),
      scale: count > 2 ? 1.1 : 1.35,
      height: 7,
    });
  });
  return pieces + portions.join('');
}

export function friedEggs(dish: Dish, count: number): string {
  const [egg] = dish.parts('egg');
  if (!egg) return '';
  const start = dish.chance.angle();
  return around(count, (degrees) =>
    setDown(friedEgg.draw(egg, dish.chance), {
      at: polar(count > 1 ? 25 * count : 0, start + degrees),
      scale: 1.15,
      height: 2,
    }),
  );
}

export function sliceMarks(radius: number, slices: number, start: number): string {
  const marks = around(slices, (degrees) => line(CENTRE, polar(radius, start + degrees)));
  return stroke(marks, darken(TOASTED, 0.45), 3, 0.5);
}

export const panFry: Serve = (dish, setting) => ({
  art: [
    fryingPan(setting),
    pool(dish.chance, roundPatch(198), dish.sauce ?? PAN_JUICES),
    starchBed(dish, roundPatch(185), dish.sauce),
    portionsAmongPieces(dish, roundPatch(162), dish.holds('sausage') ? 4 : 2, dish.sauce ? 0.6 : 1.1),
    dish.isCalled(/egg|hash/) ? friedEggs(dish, 2) : '',
    finish(dish, roundPatch(170)),
  ].join(''),
  cutlery: [],
});

export const stirFry: Serve = (dish, setting) => {
  const bed = starchBed(dish, roundPatch(196), dish.holds('noodles') ? dish.sauce : undefined);
  return {
    art: [
      fryingPan(setting),
      bed,
      dish.holds('noodles') ? '' : pool(dish.chance, roundPatch(bed ? 146 : 192), dish.sauce ?? PAN_JUICES),
      strew(dish.chance, dish.filling, roundPatch(bed ? 132 : 162), 1.35, 1.25),
      finish(dish, roundPatch(155)),
    ].join(''),
    cutlery: [],
  };
};

function frittata(dish: Dish): string {
  const { chance } = dish;
  const patch = roundPatch(206);
  const outline = puddle(chance, patch, 0.02);
  return [
    stroke(outline, '#D9952E', 12),
    fill(outline, BEATEN_EGG),
    fill(mottle(chance, inset(patch, 34), 22, 24), lighten(BEATEN_EGG, 0.45)),
    browning(chance, inset(patch, 28)),
    strew(chance, dish.filling, inset(patch, 38), 0.42, 1.15),
    dish.isCalled(/scrambl|bhurji/) ? '' : sliceMarks(200, 6, chance.angle()),
  ].join('');
}

function omelette(dish: Dish): string {
  const { chance } = dish;
  const under = thing('M-186 -52Q0 -96 186 -52C190 170 -190 170 -186 -52Z', darken(BEATEN_EGG, 0.06));
  const top = roundPatch(130, { x: 0, y: -26 }, 42);
  const over = thing('M-188 -54Q0 -128 188 -54C160 84 -160 84 -188 -54Z', BEATEN_EGG, browning(chance, top));
  const filling = strew(chance, dish.filling, roundPatch(140, { x: 0, y: 48 }, 52), 1.5, 1.05);
  return turn(
    setDown(under) + filling + setDown(over, { height: 6 }) + garnish(dish, top),
    chance.between(-35, -10),
  );
}

export const eggs: Serve = (dish, setting) => {
  if (dish.isCalled(/(?<!spanish )omelet/))
    return { art: plate(setting) + omelette(dish), cutlery: [fork, knife] };
  const areWhole = dish.isCalled(/shakshuka|baked egg|fried egg|poached|eggs in|huevos|cocotte/);
  const food = areWhole
    ? stewed(dish, roundPatch(204), dish.sauce ?? PAN_JUICES) + friedEggs(dish, 4)
    : frittata(dish);
  return { art: fryingPan(setting) + food + finish(dish, roundPatch(175)), cutlery: [] };
};
