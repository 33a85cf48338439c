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
const OILED_IRON = '#54452F';
const SET_EGG = '#D9952E';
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
  const scale = count > 2 ? 1.25 : 1.45;
  const gap = Math.min(portion.size * scale * 1.65, (patch.rx * 2) / count);
  const portions = times(count, (index) => {
    const stagger = patch.isRound ? chance.wobble(12) : (index % 2 ? 0.4 : -0.4) * patch.ry;
    return setDown(portion.draw(main, chance), {
      at: { x: patch.x + (index - (count - 1) / 2) * gap, y: patch.y + stagger },
      degrees: (patch.isRound ? -75 : -40) + chance.wobble(8),
      scale,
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
    pool(dish.chance, roundPatch(198), dish.sauce ?? OILED_IRON),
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
    stroke(outline, SET_EGG, 12),
    fill(outline, BEATEN_EGG),
    fill(mottle(chance, inset(patch, 34), 22, 24), lighten(BEATEN_EGG, 0.45)),
    browning(chance, inset(patch, 28)),
    strew(chance, dish.filling, inset(patch, 38), 0.42, 1.15),
    dish.isCalled(/scrambl|bhurji/) ? '' : sliceMarks(200, 6, chance.angle()),
  ].join('');
}

function omelette(dish: Dish): string {
  const { chance } = dish;
  const under = thing('M-190 -66Q0 -110 190 -66C206 196 -206 196 -190 -66Z', lighten(BEATEN_EGG, 0.2));
  const top = roundPatch(136, { x: 0, y: -34 }, 52);
  const fold = 'M-192 -68Q0 -150 192 -68C180 104 -180 104 -192 -68Z';
  const over = thing(
    fold,
    BEATEN_EGG,
    stroke(fold, SET_EGG, 4, 0.6),
    ...times(2, () => browning(chance, inset(top, 8))),
  );
  const filling = strew(chance, dish.filling, roundPatch(128, { x: 0, y: 54 }, 44), 1.3);
  const art =
    setDown(under) + filling + setDown(over, { height: 6 }) + garnish(dish, roundPatch(150, CENTRE, 90));
  return turn(art, chance.between(-35, -10));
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
