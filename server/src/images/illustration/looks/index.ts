import { foodById, type Food, type Picture } from '@zestover/core';
import { ANIMAL_LOOKS } from './animal-foods';
import { FRUIT_LOOKS, PANTRY_LOOKS } from './fruit-and-pantry';
import type { Look } from './look';
import { READY_FOOD_LOOKS } from './ready-foods';
import { VEGETABLE_LOOKS } from './vegetables';

export const LOOKS = new Map([
  ...VEGETABLE_LOOKS,
  ...FRUIT_LOOKS,
  ...PANTRY_LOOKS,
  ...ANIMAL_LOOKS,
  ...READY_FOOD_LOOKS,
]);

/** Fresh food with no look of its own is drawn as the food that shares its picture. */
const LOOKALIKES: Partial<Record<Picture, string>> = {
  bacon: 'ham',
  blueberries: 'blueberry',
  broccoli: 'broccoli',
  'brown-mushroom': 'mushroom',
  carrot: 'carrot',
  'cut-of-meat': 'meat',
  fish: 'fish',
  herb: 'herbs',
  'hot-dog': 'sausage',
  'leafy-green': 'spinach',
  mango: 'mango',
  'meat-on-bone': 'meat',
  potato: 'potato',
  'poultry-leg': 'poultry',
  'red-apple': 'apple',
  'roasted-sweet-potato': 'squash',
  seedling: 'rocket',
  shrimp: 'prawn',
  tangerine: 'orange',
};

function lookOfKind(food: Food | undefined): Look | undefined {
  return food && (LOOKS.get(food.id) ?? lookOfKind(foodById(food.kindOf ?? '')));
}

export function lookOf(food: Food): Look | undefined {
  const isFresh = ['produce', 'meat', 'fish'].includes(food.aisle);
  return lookOfKind(food) ?? (isFresh ? LOOKS.get(LOOKALIKES[food.picture] ?? '') : undefined);
}

/** The foods that can be seen in a mixture such as coleslaw or a bought stew. Dips are blended smooth. */
export function foodsSeenIn(food: Food): Food[] {
  const isMixture =
    ['produce', 'chilled', 'frozen'].includes(food.aisle) && food.picture !== 'bowl-with-spoon';
  if (!isMixture || lookOfKind(food)) return [];
  const ids = food.madeWith ?? foodById(food.kindOf ?? '')?.madeWith ?? [];
  return ids.flatMap((id) => foodById(id) ?? []);
}
