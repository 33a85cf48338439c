import type { FoodPhotoReader } from '../../server/src/parts/photo-readers';

/** Gives the same answer for every photo, so that the scan screens can be tried without a vision model. */
export const samplePhotoReader: FoodPhotoReader = {
  readFridge: async () => [
    { name: 'milk', quantity: 1, unit: 'l' },
    { name: 'eggs', quantity: 6, unit: 'pcs' },
    { name: 'tomato', quantity: 4, unit: 'pcs' },
    { name: 'courgette', quantity: 2, unit: 'pcs' },
    { name: 'cheddar', quantity: 200, unit: 'g' },
  ],
  readDish: async () => ({
    title: 'Chicken with rice and broccoli',
    components: [
      { name: 'chicken breast', grams: 140 },
      { name: 'rice', grams: 180 },
      { name: 'broccoli', grams: 110 },
      { name: 'olive oil', grams: 8 },
    ],
  }),
};
