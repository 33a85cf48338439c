import type { Food } from '../../food';
import { BEEF_AND_LAMB } from './beef-and-lamb';
import { EGGS_AND_FATS } from './eggs-and-fats';
import { FIRM_CHEESES } from './firm-cheeses';
import { FRESH_CHEESES } from './fresh-cheeses';
import { HAMS_AND_PATES } from './hams-and-pates';
import { MILKS_AND_CREAMS } from './milks-and-creams';
import { OFFAL_AND_EXTRACTS } from './offal-and-extracts';
import { OILY_AND_RIVER_FISH } from './oily-and-river-fish';
import { PORK_CUTS } from './pork-cuts';
import { POULTRY_AND_GAME } from './poultry-and-game';
import { PRESERVED_FISH } from './preserved-fish';
import { SAUSAGES } from './sausages';
import { SHELLFISH } from './shellfish';
import { SOFT_CHEESES } from './soft-cheeses';
import { WHITE_FISH } from './white-fish';
import { YOGURTS } from './yogurts';

export const ANIMAL_FOODS: readonly Food[] = [
  ...MILKS_AND_CREAMS,
  ...YOGURTS,
  ...EGGS_AND_FATS,
  ...FIRM_CHEESES,
  ...SOFT_CHEESES,
  ...FRESH_CHEESES,
  ...BEEF_AND_LAMB,
  ...PORK_CUTS,
  ...POULTRY_AND_GAME,
  ...OFFAL_AND_EXTRACTS,
  ...HAMS_AND_PATES,
  ...SAUSAGES,
  ...WHITE_FISH,
  ...OILY_AND_RIVER_FISH,
  ...PRESERVED_FISH,
  ...SHELLFISH,
];
