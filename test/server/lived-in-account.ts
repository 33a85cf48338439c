import { randomUUID } from 'node:crypto';
import { estimateExpiry, type Category } from '@zestover/core';
import type { ReceiptReader } from '../../server/src/parts/photo-readers';
import type { Client } from './client';
import { plainPhoto, recipeWith } from './samples';

const PRODUCTS: [name: string, category: Category, price: number][] = [
  ['chicken breast', 'meat', 6],
  ['milk', 'dairy', 1.2],
  ['tomato', 'vegetables', 2.3],
  ['pasta', 'dry-goods', 1.1],
  ['carrier bag', 'other', 0.2],
];

/** Reads every photo as the same five lines, for tests that are not about reading. */
export const fixedReceiptReader: ReceiptReader = {
  read: async (_photo, today) => ({
    store: 'Corner shop',
    purchasedOn: today,
    dateDoubt: null,
    currency: 'EUR',
    total: 10.8,
    addsUp: true,
    lines: PRODUCTS.map(([name, category, price]) => ({
      id: randomUUID(),
      name,
      printed: name.toUpperCase(),
      quantity: 500,
      unit: 'g',
      weightGrams: 500,
      category,
      price,
      priceEur: price,
      estExpiresOn: estimateExpiry(category, today),
      included: category !== 'other',
    })),
  }),
  close: async () => undefined,
};

/** Gives a subscriber one record of every kind. */
export async function liveIn(cook: Client) {
  const photo = await plainPhoto();
  const item = await cook.addItem({ body: { name: 'Leeks', quantity: 900, unit: 'g' }, key: randomUUID() });
  const recipe = await cook.addRecipe({ body: recipeWith([{ name: 'leek', quantity: 200, unit: 'g' }]) });
  const params = { id: recipe.id };
  await cook.takePortion({
    params: { id: item.id },
    body: { id: randomUUID(), grams: 100, status: 'wasted' },
  });
  await cook.linkToExport();
  return {
    item,
    meal: await cook.cookRecipe({ params }),
    recipe: await cook.illustrateRecipe({ params }),
    link: await cook.shareRecipe({ params }),
    receipt: await cook.scanReceipt({ photo }),
    dishScan: await cook.scanDish({ photo }),
    row: await cook.addShoppingItem({ body: { name: 'Lemons' } }),
    plan: await cook.planWeek(),
  };
}
