import type { Food } from '@zestover/core';
import { splitIds } from './handling';

interface Name {
  one: string;
  several: string;
}

export interface Names {
  counted?: Name;
  called: Name;
  titled: Name;
}

/** Each name is written `singular/plural` where the two differ. */
function namesById(table: Record<string, string>): Map<string, Name> {
  return new Map(
    Object.entries(table).flatMap(([name, ids]) => {
      const [one = name, several = one] = name.split('/');
      return splitIds(ids).map((id) => [id, { one, several }] as const);
    }),
  );
}

/** Where a list would mislead by counting the catalogue's name: 2 garlic. */
const WHEN_COUNTED = namesById({ 'garlic clove/garlic cloves': 'garlic' });

/** What a food is called once a step has named it in full. */
const IN_LATER_STEPS = namesById({
  chicken:
    'chicken-breast chicken-thigh chicken-leg chicken-drumstick whole-chicken cooked-chicken minced-chicken',
  turkey: 'turkey-breast turkey-leg cooked-turkey minced-turkey',
  duck: 'duck-breast duck-leg',
  pork: 'pork-loin pork-tenderloin pork-shoulder cooked-pork minced-pork',
  beef: 'beef-fillet stewing-beef beef-joint minced-beef',
  lamb: 'leg-of-lamb lamb-shoulder minced-lamb',
  'potato/potatoes': 'new-potato cooked-potato roast-potato',
  'mushroom/mushrooms': 'chestnut-mushroom portobello-mushroom',
  'prawn/prawns': 'cooked-prawn',
  lettuce: 'romaine-lettuce iceberg-lettuce little-gem-lettuce',
  squash: 'butternut-squash red-kuri-squash acorn-squash',
  broccoli: 'tenderstem-broccoli frozen-broccoli',
  beetroot: 'beetroot cooked-beetroot',
  steak: 'steak',
  crab: 'crab',
  avocado: 'avocado',
  yogurt: 'yogurt greek-yogurt fruit-yogurt',
  cream: 'double-cream single-cream whipping-cream',
  cauliflower: 'cauliflower',
  melon: 'melon',
  tuna: 'tinned-tuna',
  bread: 'sandwich-bread white-bread wholemeal-bread seeded-bread country-bread baguette',
  'sausage/sausages': 'toulouse-sausage italian-sausage',
  spinach: 'frozen-spinach',
  rice: 'cooked-rice microwave-rice basmati-rice jasmine-rice risotto-rice short-grain-rice',
  quinoa: 'cooked-quinoa',
  lentils: 'cooked-lentils',
  pasta: 'cooked-pasta',
  'lemon juice': 'lemon',
  'lime juice': 'lime',
  kernels: 'corn-on-the-cob',
});

/** Where a title differs from that. The singular goes before a noun: pea soup. */
const IN_TITLES = namesById({
  lemon: 'lemon lemon-juice',
  lime: 'lime lime-juice',
  sweetcorn: 'corn-on-the-cob frozen-sweetcorn',
  cheese: 'grated-cheese processed-cheese hard-cheese',
  chicken: 'sliced-chicken',
  turkey: 'sliced-turkey',
  bacon: 'lardons',
  sausage: 'sausage-meat',
  salmon: 'tinned-salmon',
  mackerel: 'tinned-mackerel',
  fish: 'white-fish',
  bread: 'bread-roll',
  falafel: 'falafel',
  'smoked sausage': 'smoked-sausage',
  pineapple: 'pineapple tinned-pineapple',
  'sardine/sardines': 'tinned-sardines',
  'pepper/peppers': 'bell-pepper',
  'tomato/tomatoes':
    'cherry-tomato plum-tomato beef-tomato tinned-tomatoes passata tomato-sauce pasta-sauce vodka-sauce puttanesca',
  'pea/peas': 'peas frozen-peas tinned-peas',
  'sugar snap/sugar snaps': 'sugar-snap-peas',
  'bean/beans': 'beans',
  'green bean/green beans': 'green-beans frozen-green-beans tinned-green-beans',
  'lentil/lentils': 'lentils cooked-lentils green-lentils brown-lentils',
  'vegetable/vegetables':
    'frozen-vegetables stir-fry-vegetables tinned-mixed-vegetables peas-and-carrots soffritto',
  'mushroom/mushrooms': 'tinned-mushrooms',
  'artichoke/artichokes': 'artichoke-heart',
  'berry/berries': 'mixed-berries frozen-berries',
  'raspberry/raspberries': 'frozen-raspberries',
  'blueberry/blueberries': 'frozen-blueberries',
  'strawberry/strawberries': 'frozen-strawberries',
  'peach/peaches': 'tinned-peaches',
  'pear/pears': 'tinned-pears',
  'apricot/apricots': 'tinned-apricots',
  'herb/herbs': 'herbs',
  'mixed leaf/mixed leaves': 'salad-leaves',
});

/** Foods that the catalogue names only in the plural. */
const PLURAL_ONLY = /(?<=bean|pea|lentil|noodle|sprout|nut|seed|chive|caper|raisin|almond)s$/;
/** A food this large is served by the spoonful: with cabbage, not with cabbages. */
const UNCOUNTED_FROM_GRAMS = 280;

export function isSpokenOfInPieces({ id, category, pieceGrams }: Food): boolean {
  return pieceGrams < UNCOUNTED_FROM_GRAMS && category !== 'dairy' && !id.endsWith('beetroot');
}

export function namesOf(food: Food): Names {
  const { id, name, plural = name } = food;
  const short = IN_LATER_STEPS.get(id);
  const inTitle = {
    one: name.replace(PLURAL_ONLY, ''),
    several: isSpokenOfInPieces(food) || id.endsWith('egg') ? plural : name,
  };
  return {
    counted: WHEN_COUNTED.get(id),
    called: short ?? { one: name, several: plural },
    titled: IN_TITLES.get(id) ?? short ?? inTitle,
  };
}
