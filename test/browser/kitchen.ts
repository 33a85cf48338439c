import type { NewItem, NewRecipe } from '@zestover/core';
import sharp from 'sharp';
import type { Cook } from '../preview/start-preview';
import { inDays } from './fixtures';
import type { Phone } from '../preview/phone';

export const CHICKEN = {
  name: 'Chicken breast',
  quantity: 500,
  unit: 'g',
  pricePaidEur: 6,
  expiresOn: inDays(1),
} satisfies NewItem;

export const PAN_FRIED_CHICKEN = {
  title: 'Pan-fried chicken',
  kind: 'pan',
  favourite: false,
  minutes: 20,
  servings: 2,
  haveIngredients: [],
  addIngredients: [{ name: 'chicken breast', quantity: 500, unit: 'g' }],
  steps: ['Fry the chicken until no pink is left inside.'],
} satisfies NewRecipe;

export const PESTO_PASTA = {
  title: 'Green pasta',
  kind: 'pasta',
  favourite: false,
  minutes: 15,
  servings: 2,
  haveIngredients: [],
  addIngredients: [
    { name: 'pasta', quantity: 200, unit: 'g' },
    { name: 'pesto', quantity: 60, unit: 'g' },
  ],
  steps: ['Boil the pasta for 10 minutes.', 'Drain it and stir in the pesto.'],
} satisfies NewRecipe;

export const allergicTo = (...allergies: string[]) => ({ preferences: { allergies } });

export const due = (name: string, days: number): NewItem => ({ name, expiresOn: inDays(days) });

export async function stock(cook: Cook, ...foods: NewItem[]) {
  const items = [];
  for (const body of foods) items.push(await cook.addItem({ body }));
  return items;
}

/** Reads the fridge as the server has it, for `expect.poll`. */
export const fridgeOf = (cook: Cook) => async () => (await cook.listItems()).items;

export const anyPhoto = () =>
  sharp({ create: { width: 320, height: 240, channels: 3, background: 'tomato' } })
    .jpeg()
    .toBuffer();

export async function openRecipe(phone: Phone, { title }: { title: string }) {
  await phone.openTab('Cook');
  await phone.tap(new RegExp(`^${title}`));
}

export async function openDishCamera(phone: Phone) {
  await phone.tap('Add or scan');
  await phone.tap(/^Scan dish/);
}
