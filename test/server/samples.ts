import type { NewRecipe } from '@zestover/core';
import sharp from 'sharp';

export function plainPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 320, height: 240, channels: 3, background: 'tomato' } })
    .jpeg()
    .toBuffer();
}

export function recipeWith(addIngredients: NewRecipe['addIngredients'], title = 'Supper') {
  return { title, minutes: 20, servings: 2, haveIngredients: [], addIngredients, steps: ['Cook it all.'] };
}

export function times<Result>(count: number, make: (index: number) => Result): Result[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
