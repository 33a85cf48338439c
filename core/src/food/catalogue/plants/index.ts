import type { Food } from '../../food';
import { TINNED_BEANS } from './beans';
import { BERRIES } from './berries';
import { CABBAGES } from './cabbages';
import { CITRUS } from './citrus';
import { DRIED_FRUIT } from './dried-fruit';
import { DRIED_PULSES } from './dried-pulses';
import { FRESH_HERBS } from './fresh-herbs';
import { COOKING_LEAVES, SALAD_LEAVES } from './leaves';
import { MEAT_SUBSTITUTES } from './meat-substitutes';
import { MUSHROOMS, SEAWEEDS } from './mushrooms';
import { NUTS, NUT_BUTTERS } from './nuts';
import { ONIONS } from './onions';
import { ORCHARD_FRUIT } from './orchard-fruit';
import { PLANT_MILKS, PLANT_YOGURTS_AND_CHEESES } from './plant-milks';
import { POTATOES } from './potatoes';
import { ROOTS } from './roots';
import { SEEDS } from './seeds';
import { SUMMER_VEGETABLES, WINTER_SQUASHES } from './squashes';
import { PODS, STALKS, VEGETABLE_MIXES } from './stalks-and-pods';
import { TOFU_AND_SEITAN } from './tofu';
import { CHILLIES, PEPPERS, TOMATOES } from './tomatoes-and-peppers';
import { TROPICAL_FRUIT } from './tropical-fruit';

/** Nutrients are from Ciqual (Anses), taking its nearest food where it has no exact one. */
export const PLANT_FOODS: readonly Food[] = [
  ...ONIONS,
  ...ROOTS,
  ...POTATOES,
  ...CABBAGES,
  ...SALAD_LEAVES,
  ...COOKING_LEAVES,
  ...TOMATOES,
  ...PEPPERS,
  ...CHILLIES,
  ...SUMMER_VEGETABLES,
  ...WINTER_SQUASHES,
  ...STALKS,
  ...PODS,
  ...VEGETABLE_MIXES,
  ...MUSHROOMS,
  ...SEAWEEDS,
  ...ORCHARD_FRUIT,
  ...BERRIES,
  ...CITRUS,
  ...TROPICAL_FRUIT,
  ...FRESH_HERBS,
  ...DRIED_FRUIT,
  ...TINNED_BEANS,
  ...DRIED_PULSES,
  ...TOFU_AND_SEITAN,
  ...PLANT_MILKS,
  ...PLANT_YOGURTS_AND_CHEESES,
  ...NUTS,
  ...NUT_BUTTERS,
  ...SEEDS,
  ...MEAT_SUBSTITUTES,
];
