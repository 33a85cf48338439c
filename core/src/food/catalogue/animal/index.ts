import type { Food } from '../../food';
import { ADDITIVES } from './additives';
import { BEEF } from './beef';
import { BLUE_CHEESES } from './blue-cheeses';
import { BUTTERS_AND_FATS } from './butters-and-fats';
import { CHICKEN } from './chicken';
import { COLD_MEATS } from './cold-meats';
import { CREAMS } from './creams';
import { CRUSTACEANS } from './crustaceans';
import { CURED_SAUSAGES } from './cured-sausages';
import { EGGS } from './eggs';
import { FISH_PRODUCTS } from './fish-products';
import { FRESH_CHEESES } from './fresh-cheeses';
import { GAME } from './game';
import { GOAT_CHEESES } from './goat-cheeses';
import { HAMS } from './hams';
import { HARD_CHEESES } from './hard-cheeses';
import { MILKS } from './milks';
import { MOLLUSCS } from './molluscs';
import { OFFAL } from './offal';
import { OILY_AND_RIVER_FISH } from './oily-and-river-fish';
import { PORK } from './pork';
import { PUDDINGS_AND_MEATBALLS } from './puddings-and-meatballs';
import { SAUSAGES } from './sausages';
import { SEMI_HARD_CHEESES } from './semi-hard-cheeses';
import { SMOKED_FISH } from './smoked-fish';
import { SOFT_CHEESES } from './soft-cheeses';
import { TINNED_FISH } from './tinned-fish';
import { TURKEY_AND_DUCK } from './turkey-and-duck';
import { VEAL_AND_LAMB } from './veal-and-lamb';
import { WHITE_FISH } from './white-fish';
import { YOGURTS } from './yogurts';

export const ANIMAL_FOODS: readonly Food[] = [
  ...MILKS,
  ...CREAMS,
  ...YOGURTS,
  ...EGGS,
  ...BUTTERS_AND_FATS,
  ...HARD_CHEESES,
  ...SEMI_HARD_CHEESES,
  ...SOFT_CHEESES,
  ...BLUE_CHEESES,
  ...GOAT_CHEESES,
  ...FRESH_CHEESES,
  ...BEEF,
  ...VEAL_AND_LAMB,
  ...PORK,
  ...CHICKEN,
  ...TURKEY_AND_DUCK,
  ...GAME,
  ...OFFAL,
  ...ADDITIVES,
  ...HAMS,
  ...COLD_MEATS,
  ...SAUSAGES,
  ...CURED_SAUSAGES,
  ...PUDDINGS_AND_MEATBALLS,
  ...WHITE_FISH,
  ...OILY_AND_RIVER_FISH,
  ...SMOKED_FISH,
  ...TINNED_FISH,
  ...FISH_PRODUCTS,
  ...CRUSTACEANS,
  ...MOLLUSCS,
];
