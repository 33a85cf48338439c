import type { Food } from '../food';
import { ANIMAL_FOODS } from './animal';
import { PANTRY_FOODS } from './pantry';
import { PLANT_FOODS } from './plants';
import { PREPARED_FOODS } from './prepared';

export { HOUSEHOLD_GOODS } from './household-goods';

export const FOODS: readonly Food[] = [...ANIMAL_FOODS, ...PLANT_FOODS, ...PANTRY_FOODS, ...PREPARED_FOODS];
