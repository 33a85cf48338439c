import type { Food } from '../../food';
import { FLAVOURINGS, RAISING_AND_SETTING } from './baking';
import { LOAVES } from './breads';
import { CAKE_TOPPINGS } from './cake-toppings';
import { CEREALS } from './cereals';
import { DOUGHS } from './doughs';
import { DRIED_HERBS } from './dried-herbs';
import { EGG_PASTA } from './egg-pasta';
import { FLATBREADS } from './flatbreads';
import { GLUTEN_FLOURS, OTHER_FLOURS } from './flours';
import { FROZEN_PRODUCE } from './frozen';
import { GLUTEN_GRAINS, OTHER_GRAINS } from './grains';
import { HOT_DRINKS } from './hot-drinks';
import { JAMS } from './jams';
import { JUICES } from './juices';
import { NOODLES } from './noodles';
import { OILS } from './oils';
import { PASTA } from './pasta';
import { PICKLES } from './pickles';
import { COOKED_GRAINS, RICE } from './rice';
import { DRY_BREADS, ROLLS } from './rolls';
import { DRIED_CHILLIES, SALT_AND_PEPPER } from './salt-and-pepper';
import { SOFT_DRINKS, WATERS } from './soft-drinks';
import { SPICE_BLENDS } from './spice-blends';
import { SPICES } from './spices';
import { LIQUEURS, SPIRITS } from './spirits';
import { SUGARS, SYRUPS } from './sugars';
import { TINNED_FRUIT } from './tinned-fruit';
import { TINNED_TOMATOES, TINNED_VEGETABLES } from './tinned-vegetables';
import { VEGETABLE_FATS } from './vegetable-fats';
import { VINEGARS } from './vinegars';
import { BEERS, WINES } from './wines-and-beers';

/** Nutrients are from Ciqual (Anses), taking its nearest food where it has no exact one. */
export const PANTRY_FOODS: readonly Food[] = [
  ...RICE,
  ...COOKED_GRAINS,
  ...GLUTEN_GRAINS,
  ...OTHER_GRAINS,
  ...CEREALS,
  ...PASTA,
  ...EGG_PASTA,
  ...NOODLES,
  ...LOAVES,
  ...ROLLS,
  ...DRY_BREADS,
  ...FLATBREADS,
  ...DOUGHS,
  ...GLUTEN_FLOURS,
  ...OTHER_FLOURS,
  ...OILS,
  ...VEGETABLE_FATS,
  ...VINEGARS,
  ...SUGARS,
  ...SYRUPS,
  ...JAMS,
  ...RAISING_AND_SETTING,
  ...FLAVOURINGS,
  ...CAKE_TOPPINGS,
  ...SALT_AND_PEPPER,
  ...DRIED_CHILLIES,
  ...SPICES,
  ...SPICE_BLENDS,
  ...DRIED_HERBS,
  ...TINNED_TOMATOES,
  ...TINNED_VEGETABLES,
  ...TINNED_FRUIT,
  ...PICKLES,
  ...FROZEN_PRODUCE,
  ...JUICES,
  ...WATERS,
  ...SOFT_DRINKS,
  ...HOT_DRINKS,
  ...WINES,
  ...BEERS,
  ...SPIRITS,
  ...LIQUEURS,
];
