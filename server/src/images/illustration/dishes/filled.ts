import { sausage } from '../cuts/meat-and-fish';
import { impliedPart, type Dish } from '../dish';
import { CREAM, darken, lighten, WHITE } from '../drawing/colour';
import { fill, setDown, stroke, thing, turn, type Thing } from '../drawing/paint';
import { dashes, roundPatch } from '../drawing/patch';
import { arc, around, blob, box, CENTRE, disc, oval, polar } from '../drawing/paths';
import { fork, knife } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { plate } from '../table/vessels';
import { PASTRY } from './bakes';
import { puddle, starchBed } from './beds';
import { coveredPot } from './bowls';
import { onPaperedBoard } from './breads';
import { garnish, gratedCheese, strew } from './strew';

const PATTY = '#7A3C1C';

function openBurger(dish: Dish): Thing {
  const { chance } = dish;
  const [leaf] = dish.parts('leaf');
  const [cheese] = dish.parts('cheese');
  const toppings = dish.parts('piece', 'aromatic').filter(({ isPlant }) => isPlant);
  const sear = stroke('M-56 -44V44M-20 -70V70M20 -70V70M56 -44V44', darken(PATTY, 0.5), 8);
  return thing(
    disc(104),
    PASTRY,
    leaf
      ? around(9, (degrees) => setDown(leaf.cut.draw(leaf, chance), { at: polar(76, degrees), degrees }))
      : '',
    setDown(thing(blob(chance, 90, { corners: 20, roughness: 0.04 }), PATTY, sear)),
    cheese ? setDown(thing(box(60, 60, 10), cheese.flesh), { degrees: 28 }) : '',
    strew(chance, toppings, roundPatch(40), 1.3, 1.45),
  );
}

function bunLid(dish: Dish): Thing {
  return thing(
    disc(104),
    darken(PASTRY, 0.18),
    fill(disc(95, { x: -4, y: -5 }), darken(PASTRY, 0.05)),
    dish.holds('burger-bun') ? stroke(dashes(dish.chance, roundPatch(74), 44, 4), CREAM, 4) : '',
    stroke(arc(80, 195, 50), WHITE, 8, 0.3),
  );
}

export const burger: Serve = (dish) =>
  onPaperedBoard(dish, [
    setDown(bunLid(dish), { at: { x: 118, y: -26 }, scale: 1.1, height: 12 }),
    setDown(openBurger(dish), { at: { x: -92, y: 10 }, scale: 1.25, height: 10 }),
  ]);

function filledRoll(dish: Dish): Thing {
  const { chance } = dish;
  const sausages = impliedPart('sausage').map((part) =>
    setDown(sausage.draw(part, chance), { degrees: 90, scale: 1.8 }),
  );
  const toppings = dish.filling.filter(({ isPlant }) => isPlant);
  return thing(
    box(70, 140, 66),
    darken(PASTRY, 0.08),
    fill(box(46, 128, 44), lighten(PASTRY, 0.65)),
    ...sausages,
    strew(chance, toppings, roundPatch(24, CENTRE, 100), 0.6),
  );
}

export const hotDogs: Serve = (dish) =>
  onPaperedBoard(
    dish,
    [-100, 100].map((x) => setDown(filledRoll(dish), { at: { x, y: 0 }, degrees: 16, height: 9 })),
  );

/** Two halves of the main vegetable, or two lettuce leaves, heaped with everything else. */
export const stuffedHalves: Serve = (dish, setting) => {
  const { chance, filling } = dish;
  const candidates = dish.kind === 'wrap' ? dish.parts('leaf') : filling.filter(({ whole }) => whole);
  const shell = candidates[0] ?? filling[0];
  if (!shell) return coveredPot(dish, setting);
  const inside = roundPatch(52, CENTRE, 96);
  const halves = [-1, 1].map((side) => {
    const half = thing(
      puddle(chance, roundPatch(92, CENTRE, 142), shell.role === 'leaf' ? 0.12 : 0.03),
      shell.skin,
      fill(oval(78, 127), shell.flesh),
      dish.sauce ? fill(puddle(chance, roundPatch(62, CENTRE, 106)), dish.sauce) : '',
      starchBed(dish, roundPatch(66, CENTRE, 112), dish.sauce),
      strew(
        chance,
        filling.filter((part) => part !== shell),
        inside,
        0.9,
      ),
      gratedCheese(dish, inside),
      garnish(dish, inside),
    );
    return setDown(half, { at: { x: side * 94, y: side * 14 }, height: 8 });
  });
  return { art: plate(setting) + turn(halves.join(''), chance.wobble(25)), cutlery: [fork, knife] };
};
