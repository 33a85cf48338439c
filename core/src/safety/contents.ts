import type { Food } from '../food/food';
import { ALLERGENS, type Allergen, type Diet, type DietClass } from './restrictions';

/** Something in a food that a restriction can rule out. */
export type Content = Allergen | DietClass;

export const SEAFOOD: readonly Content[] = ['fish', 'crustacean', 'mollusc'];
export const DAIRY: readonly Content[] = ['milk', 'lactose'];
const MEAT: readonly Content[] = ['meat', 'pork'];

export const RULED_OUT_BY_DIET: Record<Diet, readonly Content[]> = {
  vegetarian: [...MEAT, ...SEAFOOD, 'rennet'],
  vegan: [...MEAT, ...SEAFOOD, ...DAIRY, 'rennet', 'egg', 'animal'],
  pescatarian: MEAT,
  'gluten-free': ['gluten'],
  'dairy-free': DAIRY,
  'pork-free': ['pork'],
  'alcohol-free': ['alcohol'],
};

/** By restriction id. Any other restriction is the user's own term. */
export const RULED_OUT = new Map<string, readonly Content[]>([
  ...ALLERGENS.map((allergen) => [allergen, [allergen]] as const),
  ['lactose', ['lactose']],
  ...Object.entries(RULED_OUT_BY_DIET),
]);

export function contentsOf(food: Food): Content[] {
  return [...food.allergens, ...food.dietClasses];
}
