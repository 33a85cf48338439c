import { INGREDIENTS, type Ingredient } from '../ingredients';
import { slotNamesIn } from '../writing/template';
import { COMMON_SLOTS } from './common-slots';
import type { Dish, Slot } from './dish';
import { BOWLS } from './bowls';
import { CURRIES } from './curries';
import { DESSERTS } from './desserts';
import { EGG_DISHES } from './eggs';
import { FRITTERS, PANCAKES } from './fritters-and-pancakes';
import { GRATINS } from './gratins';
import { NOODLE_DISHES } from './noodles';
import { PAN_DINNERS } from './pan-dinners';
import { PASTA_WITH_TOMATO } from './pasta-with-tomato';
import { PASTA_DISHES } from './pasta';
import { RICE_DISHES } from './rice';
import { SALADS_WITH_FRUIT } from './salads-with-fruit';
import { SALADS } from './salads';
import { SIMPLE_SUPPERS } from './simple-suppers';
import { BLENDED_SOUPS } from './soups-blended';
import { SOUPS } from './soups';
import { STEWS } from './stews';
import { STIR_FRIES } from './stir-fries';
import { TARTS, PIZZAS } from './tarts-and-pizzas';
import { TOASTS } from './toasts';
import { TRAYBAKES } from './traybakes';
import { WRAP_DISHES } from './wraps';

export interface ReadyDish extends Dish {
  /** In the order in which they are filled and listed. The first is the dish's main food. */
  slotList: readonly Slot[];
}

function withCommonSlots(dish: Dish): ReadyDish {
  const steps = dish.steps.map((step) => step.replaceAll('{seasoning}', '{bare salt+pepper}'));
  const named = new Set(steps.flatMap(slotNamesIn));
  const common = Object.entries(COMMON_SLOTS).filter(([name]) => named.has(name) && !(name in dish.slots));
  const slots = { ...dish.slots, ...Object.fromEntries(common) };
  const { id, kind, title, oven, minutesPerServing } = dish;
  return { id, kind, title, oven, minutesPerServing, steps, slots, slotList: Object.values(slots) };
}

export const DISHES: readonly ReadyDish[] = [
  BOWLS,
  CURRIES,
  DESSERTS,
  EGG_DISHES,
  FRITTERS,
  PANCAKES,
  GRATINS,
  NOODLE_DISHES,
  PAN_DINNERS,
  PASTA_WITH_TOMATO,
  PASTA_DISHES,
  RICE_DISHES,
  SALADS_WITH_FRUIT,
  SALADS,
  SIMPLE_SUPPERS,
  BLENDED_SOUPS,
  SOUPS,
  STEWS,
  STIR_FRIES,
  TARTS,
  PIZZAS,
  TOASTS,
  TRAYBAKES,
  WRAP_DISHES,
]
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
