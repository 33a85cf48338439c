import type { Dish } from '../dish';
import { CREAM, darken, lighten, TOASTED } from '../drawing/colour';
import { fill, move, setDown, stroke, thing, turn, type Thing } from '../drawing/paint';
import { dashes, roundPatch, squarePatch, type Patch } from '../drawing/patch';
import { around, box, CENTRE, oval, polar } from '../drawing/paths';
import { knife } from '../table/cutlery';
import type { Serve, Serving } from '../table/lay-table';
import type { Setting } from '../table/settings';
import { board, plate } from '../table/vessels';
import { browning, mottle, pool, puddle } from './beds';
import { friedEggs } from './pans';
import { citrusSlices, garnish, gratedCheese, strew } from './strew';

const CRUST = '#B4692A';
const CRUMB = '#F3D08A';
const TORTILLA = '#F3D596';
const SLICE = 'M-96 -62C-134 -150 134 -150 96 -62L102 112Q102 132 82 132H-82Q-102 132 -102 112Z';

function spreadOn(dish: Dish, patch: Patch): string {
  const { chance, sauce } = dish;
  if (dish.holds('avocado')) return pool(chance, patch, '#A9CB55', 0.1);
  if (sauce) return pool(chance, patch, sauce, 0.1);
  return dish.parts('cheese').length > 0
    ? fill(puddle(chance, patch, 0.12), '#FDDC78') + browning(chance, patch)
    : '';
}

function toppedSlice(dish: Dish): Thing {
  const { chance } = dish;
  return thing(
    SLICE,
    CRUST,
    move(fill(SLICE, CRUMB), CENTRE, 0, 0.91),
    stroke(dashes(chance, squarePatch(84, 108), 90, 3), TOASTED, 3, 0.35),
    spreadOn(dish, roundPatch(84, CENTRE, 108)),
    strew(chance, dish.filling, squarePatch(56, 80), 0.8, 1.25),
    dish.isCalled(/\beggs?\b|madame/) ? friedEggs(dish, 1) : '',
    garnish(dish, squarePatch(62, 84)),
  );
}

export const toast: Serve = (dish) => {
  const { chance } = dish;
  const slices = [-1, 1].map((side) =>
    setDown(toppedSlice(dish), {
      at: { x: side * 124, y: side * 8 },
      degrees: chance.wobble(10),
      scale: 1.1,
      height: 8,
    }),
  );
  return { art: turn(board(chance) + slices.join(''), chance.wobble(6)), cutlery: [], isWide: true };
};

function griddled(dish: Dish, outline: string, patch: Patch, colour = TORTILLA): Thing {
  return thing(
    outline,
    colour,
    fill(mottle(dish.chance, patch, 9, 8), TOASTED, 0.4),
    stroke(outline, darken(colour, 0.15), 2),
  );
}

function stuffing(dish: Dish, patch: Patch): string {
  return (
    fill(puddle(dish.chance, patch), dish.sauce ?? darken(TORTILLA, 0.25)) +
    strew(dish.chance, dish.filling, patch, 1.7) +
    gratedCheese(dish, patch) +
    garnish(dish, patch)
  );
}

/** Folded over from both sides, open at the top and held by a paper band. */
function rolledWrap(dish: Dish, { cloth }: Setting): Thing {
  return thing(
    'M-92 -70C-104 -196 104 -196 92 -70L62 146Q0 170 -62 146Z',
    darken(TORTILLA, 0.08),
    stuffing(dish, roundPatch(60, { x: 0, y: -72 }, 66)),
    setDown(
      griddled(dish, 'M93 -78Q50 -10 -70 30L-62 146Q0 170 62 146Z', roundPatch(24, { x: 46, y: 10 }, 44)),
    ),
    setDown(
      griddled(
        dish,
        'M-93 -78Q-20 -30 56 70L62 146Q0 170 -62 146Z',
        roundPatch(36, { x: -32, y: 34 }, 56),
        lighten(TORTILLA, 0.25),
      ),
    ),
    fill('M-74 72H74L67 126H-67Z', cloth),
    stroke('M-71 84H71M-67 114H67', CREAM, 2.5),
  );
}

function taco(dish: Dish): Thing {
  const shell = '#F6CF72';
  return thing(
    oval(88, 148),
    darken(shell, 0.1),
    stuffing(dish, roundPatch(44, { x: -14, y: 0 }, 112)),
    setDown(
      griddled(
        dish,
        'M0 -148C118 -140 118 140 0 148Q34 0 0 -148Z',
        roundPatch(22, { x: 52, y: 0 }, 88),
        shell,
      ),
    ),
  );
}

function quesadillaQuarter(dish: Dish): Thing {
  const quarter = 'M0 0L122 -112Q206 0 122 112Z';
  return thing(
    quarter,
    '#FBD060',
    strew(dish.chance, dish.filling, roundPatch(14, { x: 138, y: 0 }, 80), 1.5, 0.65),
    setDown(griddled(dish, 'M0 0L112 -104Q176 0 112 104Z', roundPatch(36, { x: 92, y: 0 }, 52), '#F3CF86')),
    stroke('M48 -30V30M78 -58V58M108 -80V80', TOASTED, 7, 0.5),
  );
}

export function onPaperedBoard(dish: Dish, foods: readonly string[]): Serving {
  const paper = setDown(thing(box(228, 160, 2), CREAM), { degrees: -5, height: 2 });
  const citrus = citrusSlices(dish, roundPatch(0, { x: 210, y: 116 }));
  const art = board(dish.chance) + paper + foods.join('') + citrus;
  return { art: turn(art, dish.chance.wobble(6)), cutlery: [], isWide: true };
}

export const wraps: Serve = (dish, setting) =>
  onPaperedBoard(
    dish,
    [-108, 108].map((x) =>
      setDown(rolledWrap(dish, setting), {
        at: { x, y: 4 },
        degrees: 14 + dish.chance.wobble(5),
        scale: 1.08,
        height: 8,
      }),
    ),
  );

export const tacos: Serve = (dish) =>
  onPaperedBoard(
    dish,
    [-158, 0, 158].map((x) => setDown(taco(dish), { at: { x, y: 0 }, degrees: 8, height: 8 })),
  );

export const quesadillas: Serve = (dish, setting) => {
  const quarters = around(4, (step) =>
    setDown(quesadillaQuarter(dish), { at: polar(16, step + 25), degrees: step + 25, height: 6 }),
  );
  return { art: plate(setting) + quarters + garnish(dish, roundPatch(140)), cutlery: [knife] };
};

function toastieHalf(dish: Dish): Thing {
  const { chance } = dish;
  const triangle = 'M-150 -52L-12 -178Q0 -188 12 -178L150 -52Z';
  const cutEdge = squarePatch(124, 6, { x: 0, y: -40 });
  return thing(
    'M-156 -16V-48L0 -180L156 -48V-16Z',
    CRUST,
    fill(mottle(chance, cutEdge, 12, 26), dish.parts('cheese')[0]?.flesh ?? CREAM),
    strew(chance, dish.filling, cutEdge, 2.6, 0.9),
    setDown(
      thing(
        triangle,
        darken(CRUMB, 0.06),
        stroke(triangle, CRUST, 7),
        stroke('M-84 -68V-92M-42 -68V-130M0 -68V-164M42 -68V-130M84 -68V-92', TOASTED, 11, 0.6),
      ),
    ),
  );
}

export const toasties: Serve = (dish, setting) => ({
  art:
    plate(setting) +
    around(2, (step) => setDown(toastieHalf(dish), { degrees: step - 24, scale: 1.08, height: 7 })),
  cutlery: [knife],
});
