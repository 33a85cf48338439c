import { FOODS } from '../catalogue';
import type { Food } from '../food';
import { lazy } from './remember';

const foodsById = lazy(() => new Map(FOODS.map((food) => [food.id, food])));

export function foodById(id: string): Food | undefined {
  return foodsById().get(id);
}

/** Whether the food is the one with this id, or can stand in for it. */
export function isKindOf(food: Food, id: string): boolean {
  if (food.id === id) return true;
  const wider = food.kindOf === undefined ? undefined : foodById(food.kindOf);
  return wider !== undefined && isKindOf(wider, id);
}

export function isFlesh({ category }: Food): boolean {
  return category === 'meat' || category === 'fish';
}

export function namesOf({ name, plural, french, synonyms }: Food): string[] {
  return [name, ...(plural ? [plural] : []), french, ...synonyms];
}
