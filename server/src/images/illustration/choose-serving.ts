import type { DishKind, Picture } from '@zestover/core';
import type { Dish } from './dish';
import { gratin, liddedPie, pizza, tart, traybake } from './dishes/bakes';
import { coveredPot, curry, grainBowl, noodles, salad, soup, stew } from './dishes/bowls';
import { quesadillas, tacos, toast, toasties, wraps } from './dishes/breads';
import { bakedPudding, cake, spoonPudding } from './dishes/desserts';
import { burger, hotDogs, stuffedHalves } from './dishes/filled';
import { eggsInSauce, frittata, omelette, panFry, scramble, stirFry } from './dishes/pans';
import { dipAndDippers, fritters, pancakes, pasta, platter, rice } from './dishes/plates';
import type { Serve } from './table/lay-table';

type Servings = readonly [usual: Serve, ...byTitle: (readonly [RegExp, Serve])[]];

const SERVINGS: Record<DishKind, Servings> = {
  soup: [soup],
  stew: [stew],
  curry: [curry],
  pasta: [pasta],
  noodles: [noodles],
  rice: [rice],
  bowl: [grainBowl],
  salad: [salad],
  'stir-fry': [stirFry],
  pan: [panFry, [/\bmash/, platter]],
  traybake: [traybake, [/stuffed/, stuffedHalves]],
  gratin: [gratin],
  tart: [tart, [/\b(pie|under|in crisp)\b/, liddedPie]],
  pizza: [pizza],
  eggs: [
    eggsInSauce,
    [/frittata|tortilla\b|spanish|grilled|wedges/, frittata],
    [/omelet|folded/, omelette],
    [/scrambl|softly|chinese|bhurji/, scramble],
  ],
  fritters: [fritters],
  pancakes: [pancakes],
  toast: [toast, [/toastie|pressed|sandwich|croque/, toasties]],
  wrap: [
    wraps,
    [/quesadilla|folded/, quesadillas],
    [/taco|fajita|pitta|pita/, tacos],
    [/enchilada|^baked/, gratin],
    [/burger|patties/, burger],
    [/hot dog|\b(buns?|rolls?|baguette)$/, hotDogs],
    [/lettuce (cup|wrap)|on crisp/, stuffedHalves],
    [/kofta|^spiced .* salad$/, platter],
  ],
  dessert: [
    spoonPudding,
    [/crumble|crisp\b|cobbler|(bread|brioche|croissant).* pudding/, bakedPudding],
    [/layered|trifle|stewed|caramelised/, spoonPudding],
    [/tart|\bpie\b|galette/, tart],
    [/pancake|fritter|crepe/, pancakes],
    [/toast\b|pain perdu/, toast],
    [/cake|bread|loaf|brownie|muffin|clafoutis|sponge|baked .* pudding/, cake],
  ],
  other: [
    platter,
    [/stuffed|^(baked|jacket) .*potato/, stuffedHalves],
    [/^(hummus|guacamole|tzatziki|baba ganoush)|\bdip\b/, dipAndDippers],
  ],
};

/** A supper built round a bought dish is served as that dish would be. */
const READY_DISHES: Partial<Record<Picture, Serve>> = {
  burrito: wraps,
  'cooked-rice': rice,
  cooking: frittata,
  'curry-rice': curry,
  'green-salad': salad,
  pie: liddedPie,
  pizza,
  'pot-of-food': stew,
  'shallow-pan-of-food': panFry,
  spaghetti: pasta,
  'steaming-bowl': soup,
  'takeout-box': stirFry,
};

function servingOfReadyDish(dish: Dish): Serve | undefined {
  if (dish.holds('quiche')) return tart;
  if (dish.isCalled(/lasagne|cannelloni|moussaka|gratin|tartiflette|(cottage|fish) pie/)) return gratin;
  return dish.mainFood && READY_DISHES[dish.mainFood.picture];
}

export function chooseServing(dish: Dish): Serve {
  const [usual, ...byTitle] = SERVINGS[dish.kind];
  const serve = byTitle.find(([pattern]) => dish.isCalled(pattern))?.[1] ?? usual;
  const ready = serve === platter ? servingOfReadyDish(dish) : undefined;
  if (ready) return ready;
  // A lid is better than an empty plate, or than food that the recipe does not hold.
  const wouldBeEmpty = dish.filling.length === 0 && [platter, panFry, salad, traybake].includes(serve);
  return wouldBeEmpty || !dish.mainFood ? coveredPot : serve;
}
