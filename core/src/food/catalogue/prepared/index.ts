import type { Food } from '../../food';
import { ASIAN_SAUCES } from './asian-sauces';
import { BISCUITS_AND_SNACKS } from './biscuits-and-snacks';
import { CAKES_AND_PASTRIES } from './cakes-and-pastries';
import { CHOCOLATE_AND_SWEETS } from './chocolate-and-sweets';
import { COOKING_SAUCES } from './cooking-sauces';
import { DESSERTS } from './desserts';
import { DIPS_AND_SPREADS } from './dips-and-spreads';
import { MAIN_DISHES } from './main-dishes';
import { PASTA_DISHES_AND_PIES } from './pasta-dishes-and-pies';
import { SOUPS_AND_SALADS } from './soups-and-salads';
import { STOCKS } from './stocks';
import { STREET_FOOD } from './street-food';
import { TABLE_SAUCES } from './table-sauces';

export const PREPARED_FOODS: readonly Food[] = [
  ...TABLE_SAUCES,
  ...ASIAN_SAUCES,
  ...COOKING_SAUCES,
  ...STOCKS,
  ...DIPS_AND_SPREADS,
  ...SOUPS_AND_SALADS,
  ...MAIN_DISHES,
  ...PASTA_DISHES_AND_PIES,
  ...STREET_FOOD,
  ...CAKES_AND_PASTRIES,
  ...DESSERTS,
  ...CHOCOLATE_AND_SWEETS,
  ...BISCUITS_AND_SNACKS,
];
