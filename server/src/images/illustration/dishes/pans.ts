import { friedEgg } from '../cuts/meat-and-fish';
import { crumb } from '../cuts/plain';
import { partFrom, type Dish } from '../dish';
import { darken, lighten, mix, TOASTED } from '../drawing/colour';
import { fill, setDown, stroke, thing, turn } from '../drawing/paint';
import { roundPatch, type Patch } from '../drawing/patch';
import { around, CENTRE, line, polar, times } from '../drawing/paths';
import { fork, knife } from '../table/cutlery';
import type { Serve, Serving } from '../table/lay-table';
import type { Setting } from '../table/settings';
import { fryingPan, plate } from '../table/vessels';
import { browning, inset, mottle, pool, puddle, pureeColour, starchBed, stewed } from './beds';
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

function inFryingPan(dish: Dish, setting: Setting, layers: readonly string[]): Serving {
  return { art: fryingPan(setting) + layers.join('') + finish(dish, roundPatch(168)), cutlery: [] };
}

export const panFry: Serve = (dish, setting) =>
  inFryingPan(dish, setting, [
    pool(dish.chance, roundPatch(198), dish.sauce ?? OILED_IRON),
    starchBed(dish, roundPatch(185), dish.sauce),
    portionsAmongPieces(dish, roundPatch(162), dish.holds('sausage') ? 4 : 2, dish.sauce ? 0.6 : 1.1),
    dish.isCalled(/\beggs?\b/) ? friedEggs(dish, 2) : '',
  ]);

export const stirFry: Serve = (dish, setting) => {
  const isTossed = dish.holds('noodles');
  const bed = starchBed(dish, roundPatch(196), isTossed ? dish.sauce : undefined);
  return inFryingPan(dish, setting, [
    bed,
    isTossed ? '' : pool(dish.chance, roundPatch(bed ? 146 : 192), dish.sauce ?? PAN_JUICES),
    strew(dish.chance, dish.filling, roundPatch(bed ? 132 : 162), isTossed ? 0.7 : 1.35, 1.25),
  ]);
};

export const frittata: Serve = (dish, setting) => {
  const { chance } = dish;
  const patch = roundPatch(206);
  const outline = puddle(chance, patch, 0.02);
  return inFryingPan(dish, setting, [
    stroke(outline, SET_EGG, 12),
    fill(outline, BEATEN_EGG),
    fill(mottle(chance, inset(patch, 34), 22, 24), lighten(BEATEN_EGG, 0.45)),
    browning(chance, inset(patch, 28)),
    strew(chance, dish.filling, inset(patch, 38), 0.42, 1.15),
    sliceMarks(200, 6, chance.angle()),
  ]);
};

const CURDS = partFrom({ role: 'piece', cut: crumb, flesh: lighten(BEATEN_EGG, 0.2), skin: '#F7CA45' });

export const scramble: Serve = (dish, setting) =>
  inFryingPan(dish, setting, [
    fill(puddle(dish.chance, roundPatch(172)), SET_EGG),
    strew(dish.chance, [CURDS], roundPatch(166), 1.8, 2.2),
    strew(dish.chance, dish.filling, roundPatch(150), 0.35, 1.15),
  ]);

export const eggsInSauce: Serve = (dish, setting) =>
  inFryingPan(dish, setting, [
    stewed(dish, roundPatch(204), dish.sauce ?? mix(pureeColour(dish) ?? TOASTED, TOASTED, 0.55)),
    friedEggs(dish, 4),
  ]);

export const omelette: Serve = (dish, setting) => {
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
  return { art: plate(setting) + turn(art, chance.between(-35, -10)), cutlery: [fork, knife] };
};
