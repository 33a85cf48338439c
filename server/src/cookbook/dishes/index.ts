import { INGREDIENTS, type Ingredient } from '../ingredients';
import { slotNamesIn } from '../writing/template';
import { COMMON_SLOTS } from './common-slots';
import type { Dish, Slot } from './dish';
import { EGG_DISHES } from './eggs';
import { PASTA_DISHES } from './pasta';
import { SOUPS } from './soups';
import { STIR_FRIES } from './stir-fries';
import { TRAYBAKES } from './traybakes';

export interface ReadyDish extends Dish {
  /** In the order in which they are filled and listed. The first is the dish's main food. */
  slotList: readonly Slot[];
}

function withCommonSlots(dish: Dish): ReadyDish {
  const steps = dish.steps.map((step) => step.replaceAll('{seasoning}', '{bare salt+pepper}'));
  const named = new Set(steps.flatMap(slotNamesIn));
  const common = Object.entries(COMMON_SLOTS).filter(([name]) => named.has(name) && !(name in dish.slots));
  const slots = { ...dish.slots, ...Object.fromEntries(common) };
  return { ...dish, steps, slots, slotList: Object.values(slots) };
}

export const DISHES: readonly ReadyDish[] = [EGG_DISHES, PASTA_DISHES, SOUPS, STIR_FRIES, TRAYBAKES]
  .flat()
  .map(withCommonSlots);

export const DINNERS: readonly ReadyDish[] = DISHES.filter(({ kind }) => kind !== 'dessert');

const SLOTS = [...new Set(DISHES.flatMap(({ slotList }) => slotList))];

export const SLOTS_FOR = new Map<Ingredient, readonly Slot[]>(
  [...INGREDIENTS.values()].map((ingredient) => [
    ingredient,
    SLOTS.filter(({ roles }) => roles.includes(ingredient.role) || roles.includes(ingredient.food.id)),
  ]),
);
