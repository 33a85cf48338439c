import { wedge } from '../cuts/plain';
import { partFrom, type Dish } from '../dish';
import { CREAM, darken, lighten, TOASTED, WHITE } from '../drawing/colour';
import { fill, move, setDown, stroke, thing, type Thing } from '../drawing/paint';
import { dashes, roundPatch } from '../drawing/patch';
import { arc, around, blob, CENTRE, disc, polar, times } from '../drawing/paths';
import { fork, knife, spoon } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { plate, ramekin, twoHandledPan } from '../table/vessels';
import { mottle, pool, puddle, starchBed, starchOf, swirl } from './beds';
import { friedEggs, portionsAmongPieces } from './pans';
import { citrusSlices, finish, garnish, strew } from './strew';

const BATTER = '#F6D488';
const GOLDEN = '#E0A043';
const SYRUP = '#B9620F';
const BREAD_WEDGES = partFrom({ role: 'piece', cut: wedge, flesh: BATTER, skin: GOLDEN });

export const pasta: Serve = (dish, setting) => {
  const { chance, sauce } = dish;
  const isLadled =
    sauce !== undefined && starchOf(dish)?.role !== 'shape' && dish.holds('tinned-tomatoes', 'tomato-sauce');
  return {
    art: [
      plate(setting),
      sauce && !isLadled ? fill(puddle(chance, roundPatch(184)), sauce) : '',
      starchBed(dish, roundPatch(186), isLadled ? undefined : sauce),
      isLadled ? pool(chance, roundPatch(120), sauce, 0.16) : '',
      strew(chance, dish.filling, roundPatch(isLadled ? 96 : 142), isLadled ? 0.7 : 0.36, isLadled ? 1 : 1.1),
      finish(dish, roundPatch(isLadled ? 105 : 150)),
    ].join(''),
    cutlery: [fork, spoon],
  };
};

export const rice: Serve = (dish, setting) => {
  const isInPan = dish.isCalled(/paella|jambalaya|biryani|pilaf|pilau|one pot|one pan/);
  return {
    art: [
      isInPan ? twoHandledPan(dish.chance) : plate(setting, { forPaleFood: true }),
      starchBed(dish, roundPatch(isInPan ? 206 : 180), dish.sauce ?? '#F8E2A0'),
      strew(dish.chance, dish.filling, roundPatch(isInPan ? 170 : 146), 0.5, 1.25),
      dish.isCalled(/nasi|bibimbap|fried/) ? friedEggs(dish, 1) : '',
      finish(dish, roundPatch(160)),
    ].join(''),
    cutlery: isInPan ? [spoon] : [fork, spoon],
  };
};

function fritter(dish: Dish): Thing {
  const { chance, filling } = dish;
  const flecks = [...filling, ...dish.parts('herb')].map(({ flesh, skin, cut }) =>
    [flesh, skin]
      .map((colour) =>
        stroke(dashes(chance, roundPatch(52), 22 / (filling.length + 1), cut.size * 0.55), colour, 4.5),
      )
      .join(''),
  );
  return thing(
    blob(chance, 70, { corners: 22, roughness: 0.09 }),
    darken(GOLDEN, 0.18),
    fill(blob(chance, 62, { at: { x: -2, y: -2 }, corners: 16, roughness: 0.08 }), lighten(GOLDEN, 0.2)),
    fill(mottle(chance, roundPatch(42), 8, 15), TOASTED, 0.45),
    ...flecks,
  );
}

export const fritters: Serve = (dish, setting) => {
  const { chance } = dish;
  const start = chance.angle();
  const dip = ramekin(58, setting.cloth) + fill(disc(45), CREAM) + garnish(dish, roundPatch(28));
  return {
    art: [
      plate(setting),
      around(6, (degrees) => setDown(fritter(dish), { at: polar(128, start + degrees), height: 6 })),
      dish.isCreamy ? dip : setDown(fritter(dish), { height: 8 }),
      citrusSlices(dish, roundPatch(200)),
      garnish(dish, roundPatch(150)),
    ].join(''),
    cutlery: [fork, knife],
  };
};

export const pancakes: Serve = (dish, setting) => {
  const { chance } = dish;
  const stack = times(4, (index) => {
    const pancake = thing(
      puddle(chance, roundPatch(156), 0.025),
      BATTER,
      fill(puddle(chance, roundPatch(140), 0.04), GOLDEN),
      fill(mottle(chance, roundPatch(112), 16, 18), TOASTED, 0.25),
    );
    return setDown(pancake, { at: polar(44 - index * 22, 50 + index * 12), height: 6 });
  });
  const syrup =
    fill(blob(chance, 104, { corners: 14, roughness: 0.32 }), SYRUP, 0.7) +
    stroke(arc(76, 190, 45), WHITE, 4, 0.45);
  const topping = [
    dish.holds('honey', 'maple-syrup', 'golden-syrup') ? syrup : '',
    dish.isCreamy ? setDown(thing(blob(chance, 56), CREAM)) : '',
    strew(chance, dish.filling, roundPatch(92), 0.65, 1.2),
    finish(dish, roundPatch(115)),
  ];
  return {
    art:
      plate(setting) +
      stack.join('') +
      move(topping.join(''), { x: 0, y: -20 }) +
      strew(chance, dish.filling, roundPatch(30, polar(165, 160), 46), 1, 1.1),
    cutlery: [fork, knife],
  };
};

export const dipAndDippers: Serve = (dish, setting) => {
  const { chance } = dish;
  const dip = dish.sauce ?? CREAM;
  const dippers = [...dish.filling, ...(dish.holds('bread', 'flatbread') ? [BREAD_WEDGES] : [])];
  const heaps = times(6, (index) => {
    const part = dippers[index % dippers.length];
    return part ? strew(chance, [part], roundPatch(42, polar(150, index * 60)), 1.9, 1.25) : '';
  });
  const bowlOfDip =
    ramekin(104, setting.cloth) + fill(disc(88), dip) + swirl(chance, CENTRE, 80, darken(dip, 0.2));
  return {
    art: plate(setting) + heaps.join('') + bowlOfDip + garnish(dish, roundPatch(62)),
    cutlery: [spoon],
  };
};

/** For a dish of no particular kind: its food on a plate, beside any rice or pasta. */
export const platter: Serve = (dish, setting) => {
  const side = starchBed(dish, roundPatch(100, { x: -84, y: -20 }, 124));
  const patch = side ? roundPatch(88, { x: 66, y: 14 }, 122) : roundPatch(142, CENTRE);
  return {
    art: [
      plate(setting, { forPaleFood: side !== '' }),
      dish.sauce ? pool(dish.chance, { ...patch, rx: patch.rx + 30, ry: patch.ry + 30 }, dish.sauce) : '',
      side,
      portionsAmongPieces(dish, patch, 1, 1.1),
      finish(dish, roundPatch(155)),
    ].join(''),
    cutlery: [fork, knife],
  };
};
