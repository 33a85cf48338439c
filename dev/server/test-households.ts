import type { NewRecipe, Unit } from '@zestover/core';

/** Without `daysLeft`, the date is the estimate. */
export type Stocked = [
  name: string,
  quantity: number,
  unit: Unit,
  priceEur: number,
  boughtDaysAgo: number,
  daysLeft?: number,
];

export const SMALL_FRIDGE: Stocked[] = [
  ['Chicken breast', 400, 'g', 5.4, 2, 1],
  ['Spinach', 200, 'g', 1.89, 4],
  ['Mushrooms', 250, 'g', 1.75, 3],
  ['Crème fraîche', 200, 'ml', 1.29, 5, 3],
  ['Tomatoes', 4, 'pcs', 1.6, 1],
  ['Carrots', 5, 'pcs', 0.95, 0],
  ['Milk', 1, 'l', 1.15, 2],
  ['Apples', 4, 'pcs', 1.8, 0],
  ['Eggs', 6, 'pcs', 2.1, 2, 14],
  ['Emmental', 200, 'g', 2.45, 2, 18],
  ['Pasta', 500, 'g', 1.1, 20],
];

export const FAMILY_FRIDGE: Stocked[] = [
  ['Salmon', 300, 'g', 7.9, 1, 1],
  ['Strawberries', 250, 'g', 3.2, 5],
  ['Minced beef', 350, 'g', 4.95, 1, 2],
  ['Broccoli', 400, 'g', 1.7, 3],
  ['Baguette', 1, 'pcs', 1.2, 2],
  ['Leeks', 3, 'pcs', 2.1, 2],
  ['Courgettes', 2, 'pcs', 1.35, 1],
  ['Red pepper', 2, 'pcs', 1.9, 1],
  ['Cherry tomatoes', 250, 'g', 1.99, 0],
  ['Mozzarella', 125, 'g', 1.15, 2, 6],
  ['Lemons', 2, 'pcs', 0.9, 0],
  ['Greek yoghurt', 450, 'g', 2.3, 2, 9],
  ['Feta', 200, 'g', 2.6, 2, 12],
  ['Eggs', 10, 'pcs', 3.2, 2, 16],
  ['Potatoes', 1, 'kg', 1.8, 2, 21],
  ['Onions', 4, 'pcs', 0.85, 2, 24],
  ['Butter', 250, 'g', 2.75, 9, 30],
  ['Rice', 1, 'kg', 2.2, 30],
  ['Tinned chickpeas', 400, 'g', 0.89, 12],
];

export const THROWN_AWAY: [name: string, daysAgo: number][] = [
  ['Lettuce', 80],
  ['Baguette', 52],
  ['Lettuce', 31],
  ['Parsley', 11],
];

export const OLD_FAVOURITES = [
  {
    title: 'Leek and potato soup',
    kind: 'soup',
    minutes: 35,
    servings: 2,
    favourite: true,
    haveIngredients: [],
    addIngredients: [
      { name: 'leek', quantity: 2, unit: 'pcs' },
      { name: 'potato', quantity: 300, unit: 'g' },
      { name: 'milk', quantity: 200, unit: 'ml' },
      { name: 'butter', quantity: 20, unit: 'g' },
      { name: 'salt', quantity: 3, unit: 'g' },
    ],
    steps: [
      'Slice and rinse the leeks. Peel the potatoes and cut them into cubes.',
      'Soften the leeks in the butter over a low heat for 8 minutes.',
      'Add the potatoes, the salt and enough water to cover. Simmer for 18 minutes.',
      'Pour in the milk, blend until smooth and warm through.',
    ],
  },
  {
    title: 'Mushroom omelette',
    kind: 'eggs',
    minutes: 15,
    servings: 2,
    favourite: true,
    haveIngredients: [],
    addIngredients: [
      { name: 'egg', quantity: 4, unit: 'pcs' },
      { name: 'mushroom', quantity: 200, unit: 'g' },
      { name: 'emmental', quantity: 50, unit: 'g' },
      { name: 'olive oil', quantity: 15, unit: 'ml' },
      { name: 'salt', quantity: 2, unit: 'g' },
    ],
    steps: [
      'Slice the mushrooms and fry them in the oil over a high heat for 6 minutes, until browned.',
      'Beat the eggs with the salt, lower the heat and pour them into the pan.',
      'When the eggs have nearly set, grate the emmental over them, fold and serve.',
    ],
  },
  {
    title: 'Chicken and carrot traybake',
    kind: 'traybake',
    minutes: 50,
    servings: 2,
    favourite: false,
    haveIngredients: [],
    addIngredients: [
      { name: 'chicken thigh', quantity: 400, unit: 'g' },
      { name: 'carrot', quantity: 4, unit: 'pcs' },
      { name: 'onion', quantity: 1, unit: 'pcs' },
      { name: 'olive oil', quantity: 30, unit: 'ml' },
      { name: 'salt', quantity: 3, unit: 'g' },
    ],
    steps: [
      'Heat the oven to 200 °C. Cut the carrots into batons and the onion into wedges.',
      'Toss them in a tin with the oil and the salt, and lay the chicken on top.',
      'Roast for 40 minutes, until the chicken is golden and no pink is left inside.',
    ],
  },
] satisfies NewRecipe[];
