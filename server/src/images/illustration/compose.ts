import type { DishKind } from '@zestover/core';
import { Dish, type IllustratedRecipe } from './dish';
import { gratin, pizza, tart, traybake } from './dishes/bakes';
import { coveredPot, curry, grainBowl, noodles, salad, soup, stew } from './dishes/bowls';
import { toast, wrap } from './dishes/breads';
import { dessert } from './dishes/desserts';
import { eggs, panFry, stirFry } from './dishes/pans';
import { fritters, pancakes, pasta, platter, rice } from './dishes/plates';
import { layTable, type Serve } from './table/lay-table';
import { chooseSetting } from './table/settings';

const SERVE: Record<DishKind, Serve> = {
  soup,
  stew,
  curry,
  pasta,
  noodles,
  rice,
  bowl: grainBowl,
  salad,
  'stir-fry': stirFry,
  pan: panFry,
  traybake,
  gratin,
  tart,
  pizza,
  eggs,
  fritters,
  pancakes,
  toast,
  wrap,
  dessert,
  other: platter,
};

/** The recipe's words only choose among our own drawings: none of them enters the SVG. */
export function composeSvg(recipe: IllustratedRecipe): string {
  const dish = new Dish(recipe);
  const setting = chooseSetting(dish.chance);
  const serve = dish.isUnknown ? coveredPot : SERVE[recipe.kind];
  const facing = dish.chance.pick([1, -1]);
  const scene = `<g transform="scale(${facing} 1)">${layTable(dish, setting, serve(dish, setting))}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="-450 -300 900 600"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${scene}</svg>`;
}
