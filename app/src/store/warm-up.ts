import { findConflicts, findFood, findUnrecognised, searchFoods } from '@zestover/core';

const PAUSE_MS = 400;
const SAMPLE = { title: 'Soup', haveIngredients: [{ name: 'garden tomatoes' }] };

/** Each builds some of the catalogue's tables. */
const FIRST_USES = [
  () => findFood('garden tomatoes'),
  () => searchFoods('to'),
  () => findConflicts(SAMPLE, { allergies: ['peanut'] }),
  () => findUnrecognised(SAMPLE),
];

/** Works while the cook reads the first screen, so that no later tap or key waits for a table. */
export function warmUpCatalogue(): void {
  FIRST_USES.forEach((use, turn) => setTimeout(use, PAUSE_MS * (turn + 1)));
}
