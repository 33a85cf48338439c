import type { Food } from '../../food';
import { ASIAN_SAUCES } from './asian-sauces';
import { BISCUITS } from './biscuits';
import { BUNS_AND_BREAKFASTS } from './buns-and-breakfasts';
import { CAKES } from './cakes';
import { CHILLI_AND_BEAN_PASTES } from './chilli-and-bean-pastes';
import { CHOCOLATE } from './chocolate';
import { CHUTNEYS_AND_DRESSINGS } from './chutneys-and-dressings';
import { COOKING_PASTES } from './cooking-pastes';
import { COOKING_SAUCES } from './cooking-sauces';
import { CURRIES_AND_RICE_DISHES } from './curries-and-rice-dishes';
import { CURRY_PASTES } from './curry-pastes';
import { DESSERTS } from './desserts';
import { DIPS } from './dips';
import { EGG_DISHES } from './egg-dishes';
import { FILLED_PASTA } from './filled-pasta';
import { FRIED_FOODS_AND_DUMPLINGS } from './fried-foods-and-dumplings';
import { ICES } from './ices';
import { MIXED_DRINKS } from './mixed-drinks';
import { MUSTARDS } from './mustards';
import { OVEN_DISHES } from './oven-dishes';
import { PASTA_DISHES } from './pasta-dishes';
import { PIZZAS_AND_PIES } from './pizzas-and-pies';
import { SALADS } from './salads';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import { SPREADS } from './spreads';
import { STEWS } from './stews';
import { STOCKS } from './stocks';
import { STREET_FOOD } from './street-food';
import { SWEETS } from './sweets';
import { TABLE_SAUCES } from './table-sauces';
import { TARTS_AND_PASTRIES } from './tarts-and-pastries';
import { WHITE_AND_BROWN_SAUCES } from './white-and-brown-sauces';

export const PREPARED_FOODS: readonly Food[] = [
  ...TABLE_SAUCES,
  ...MUSTARDS,
  ...CHUTNEYS_AND_DRESSINGS,
  ...ASIAN_SAUCES,
  ...CHILLI_AND_BEAN_PASTES,
  ...CURRY_PASTES,
  ...COOKING_SAUCES,
  ...WHITE_AND_BROWN_SAUCES,
  ...STOCKS,
  ...DIPS,
  ...SPREADS,
  ...SOUPS,
  ...SALADS,
  ...STEWS,
  ...CURRIES_AND_RICE_DISHES,
  ...OVEN_DISHES,
  ...EGG_DISHES,
  ...PASTA_DISHES,
  ...PIZZAS_AND_PIES,
  ...STREET_FOOD,
  ...FRIED_FOODS_AND_DUMPLINGS,
  ...CAKES,
  ...TARTS_AND_PASTRIES,
  ...DESSERTS,
  ...ICES,
  ...CHOCOLATE,
  ...SWEETS,
  ...BISCUITS,
  ...SNACKS,
  ...FILLED_PASTA,
  ...BUNS_AND_BREAKFASTS,
  ...COOKING_PASTES,
  ...MIXED_DRINKS,
];
