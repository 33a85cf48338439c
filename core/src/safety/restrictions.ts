/** The 14 that EU law has labelled. */
export const ALLERGENS = [
  'gluten',
  'crustacean',
  'egg',
  'fish',
  'peanut',
  'soy',
  'milk',
  'tree-nut',
  'celery',
  'mustard',
  'sesame',
  'sulphite',
  'lupin',
  'mollusc',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const INTOLERANCES = ['lactose', 'gluten'] as const;
export type Intolerance = (typeof INTOLERANCES)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten-free',
  'dairy-free',
  'pork-free',
  'alcohol-free',
] as const;
export type Diet = (typeof DIETS)[number];

/** What a food holds that a diet or an intolerance can rule out, beyond what its allergens already say. */
export type DietClass =
  /** From a slaughtered land animal, gelatine and stock included. */
  | 'meat'
  /** Always listed together with meat. */
  | 'pork'
  /** Cheese that is always made with animal rennet. */
  | 'rennet'
  /** Honey and other animal products that no allergen reveals. */
  | 'animal'
  | 'alcohol'
  | 'lactose';

/** The hard limits among a user's preferences. Any string that is not a known id is the user's own term. */
export interface Restrictions {
  diets?: readonly string[];
  allergies?: readonly string[];
  intolerances?: readonly string[];
}
