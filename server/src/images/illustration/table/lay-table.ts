import type { Dish, Part } from '../dish';
import { strew } from '../dishes/strew';
import { move, setDown } from '../drawing/paint';
import { roundPatch } from '../drawing/patch';
import type { Point } from '../drawing/paths';
import type { Utensil } from './cutlery';
import type { Setting } from './settings';
import { napkin, tableTop } from './surfaces';
import { ramekin } from './vessels';

/** A dish in its vessel, drawn about the centre. */
export interface Serving {
  art: string;
  /** None where the vessel's own handle takes their place. */
  cutlery: readonly Utensil[];
  /** Trays and boards leave less of the table free. */
  isWide?: boolean;
}

export type Serve = (dish: Dish, setting: Setting) => Serving;

const METALS = ['#C5CCD3', '#DDB65E', '#C5CCD3', '#D9976A'] as const;

function besideTheDish(part: Part, at: Point, { chance, glaze }: Setting): string {
  if (part.whole)
    return setDown(part.whole(part), { at, degrees: chance.between(-80, -20), scale: 1.05, height: 8 });
  if (part.role === 'herb' || part.role === 'leaf')
    return strew(chance, [part], roundPatch(44, at), 1.2, 1.25);
  const scale = Math.min(1, 17 / part.cut.size);
  return move(ramekin(60, glaze) + strew(chance, [part], roundPatch(32), 2, scale), at);
}

/** Up to three of the ingredients. Cut meat and fish stay in the dish. */
function ingredientsToShow(dish: Dish): Part[] {
  const parts = [...dish.filling, ...dish.parts('citrus', 'cheese', 'egg', 'seasoning')];
  const [first, ...others] = parts.filter(({ whole }) => whole);
  const small = dish.parts('piece').filter(({ whole, isPlant }) => !whole && isPlant);
  const [loose, ...moreLoose] = [...dish.parts('herb', 'topping', 'leaf'), ...small];
  return [first, loose, ...others, ...moreLoose].filter((part) => part !== undefined).slice(0, 3);
}

export function layTable(dish: Dish, setting: Setting, { art, cutlery, isWide }: Serving): string {
  const { chance } = setting;
  const metal = chance.pick(METALS);
  const lean = chance.wobble(9);
  const spots = isWide
    ? [
        { x: -372, y: -165 },
        { x: -378, y: 160 },
        { x: 378, y: -170 },
      ]
    : [
        { x: -312, y: -160 },
        { x: -362, y: 10 },
        { x: -305, y: 172 },
      ];

  return [
    tableTop(setting),
    napkin(setting, { x: chance.between(250, 310), y: chance.between(-40, 130) }),
    ...cutlery.map((utensil, index) =>
      setDown(utensil(metal), {
        at: { x: (isWide ? 372 : 340 - cutlery.length * 18) + index * 62, y: isWide ? 90 : 16 },
        degrees: lean,
        height: 5,
      }),
    ),
    ...ingredientsToShow(dish).flatMap((part, index) =>
      spots[index] ? besideTheDish(part, spots[index], setting) : [],
    ),
    art,
  ].join('');
}
