import type { Allergen, DietClass } from '../safety/restrictions';
import type { Picture } from './pictures';
import type { Unit } from './units';

export const CATEGORIES = [
  'dairy',
  'meat',
  'fish',
  'vegetables',
  'fruit',
  'bread',
  'dry-goods',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** In the order of a walk through a supermarket. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'fish',
  'dairy',
  'chilled',
  'grains',
  'tins',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'drinks',
  'frozen',
  'household',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

/** Per 100 g. */
export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  sugarsG: number;
  fatG: number;
  saturatesG: number;
  fibreG: number;
  saltG: number;
}

export type FoodTrait =
  /** Salt, oil and the like, which most kitchens hold. */
  | 'basic'
  /** Still cooked when it is only past an estimated date. */
  | 'condiment'
  /** Counts towards the Nutri-Score's share of fruit, vegetables and legumes. */
  | 'fruit-veg-legume'
  | 'red-meat'
  /** A sauce or dish whose contents depend on its maker, so that its allergens are only the usual ones. */
  | 'varies';

export interface Food {
  /** The English name in kebab case, without accents: `spring-onion`, `creme-fraiche`. */
  id: string;
  /** British English, singular where the food can be counted, as written mid-sentence. */
  name: string;
  /** Missing on foods that are not counted, such as rice. */
  plural?: string;
  french: string;
  synonyms: readonly string[];
  /** The id of the wider food that this one can stand in for: spaghetti is a kind of pasta. */
  kindOf?: string;
  /** The ids of the foods that it is usually made from: ketchup is made with tomato. */
  madeWith?: readonly string[];
  category: Category;
  aisle: Aisle;
  picture: Picture;
  /** What a recipe means by one: a clove of garlic, a slice of ham, a bunch of parsley. */
  pieceGrams: number;
  /** What a household usually buys at once. */
  pack: { quantity: number; unit: Unit };
  /** As bought. */
  nutrients: Nutrients;
  /** As served, where cooking changes them. */
  cooked?: Nutrients;
  /** How much of a tin's weight is left once it is drained, where recipes go by the tin. */
  drainedShare?: number;
  allergens: readonly Allergen[];
  dietClasses: readonly DietClass[];
  traits: readonly FoodTrait[];
  /** Days in the fridge once opened. */
  openedDays?: number;
}
