import { chooseServing } from './choose-serving';
import { Dish, type IllustratedRecipe } from './dish';
import { layTable } from './table/lay-table';
import { chooseSetting } from './table/settings';

/** The recipe's words only choose among our own drawings: none of them enters the SVG. */
export function composeSvg(recipe: IllustratedRecipe): string {
  const dish = new Dish(recipe);
  const setting = chooseSetting(dish.chance);
  const serve = chooseServing(dish);
  const facing = dish.chance.pick([1, -1]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="-450 -300 900 600"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    <g transform="scale(${facing} 1)">${layTable(dish, setting, serve(dish, setting))}</g>
  </svg>`;
}
