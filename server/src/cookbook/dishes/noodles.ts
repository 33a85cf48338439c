import { dishesOf, need, spare, star } from './dish';
import { CHICKEN, CORN, CRUNCHY_VEG, NOODLES, PRAWNS, SOY_SAUCES, STOCKS, WOK_VEG } from './families';

const SLICED = { cut: 'slices' } as const;
const noodles = need(NOODLES);
const COOK_NOODLES = '{cook noodles}. Rinse under the cold tap.';
const MAINS = `${CHICKEN} tofu ${PRAWNS} pork-loin steak cooked-chicken cooked-pork`;
const SOUP_VEG =
  'pak-choi mushroom chinese-cabbage spinach mangetout broccoli carrot baby-corn bean-sprouts enoki';

export const NOODLE_DISHES = dishesOf('noodles', {
  'fried-noodles': {
    title: 'Fried {some noodles} with {some main+veg}',
    slots: {
      veg: need(`cabbage ${WOK_VEG}`, 1.7, { upTo: 3, ...SLICED }),
      main: spare(`${MAINS} duck-breast roast-beef squid`, 0.9, SLICED),
      noodles,
      wokOil: need('vegetable-oil oil groundnut-oil', 2),
    },
    steps: [
      COOK_NOODLES,
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+veg}.',
      'Add {noodles+garlic+anyGinger+soy} and toss for 2 minutes, until hot and lightly scorched.',
      'Serve at once[, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'lime-noodles': {
    title: 'Thai-style {some noodles} with {some main}',
    slots: {
      main: need(`tofu ${PRAWNS} ${CHICKEN} cooked-chicken`, 0.8, SLICED),
      veg: need('bean-sprouts carrot chinese-cabbage bell-pepper mangetout', 1.2, { upTo: 2, ...SLICED }),
      noodles: need('rice-noodles glass-noodles'),
      eggs: spare('egg'),
      sauce: need(`fish-sauce ${SOY_SAUCES}`, 1.5),
      lime: need('lime lime-juice'),
      nuts: spare('peanut cashew'),
    },
    steps: [
      `${COOK_NOODLES} Stir together {sauce+lime+honey+chilli}.`,
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+veg}. Push everything aside, crack in {eggs} and scramble for 1 minute, until set.',
      'Add {noodles} and the sauce and toss for 2 minutes. Serve at once[, scattered with {nuts+anySpringOnion+anyCoriander}].',
    ],
  },
  'noodle-soup': {
    title: '{main+veg} soup with {some noodles}',
    slots: {
      veg: need(`${SOUP_VEG} ${CORN}`, 1.3, { upTo: 3, ...SLICED }),
      main: spare(
        `chicken-breast tofu silken-tofu ${PRAWNS} salmon cooked-chicken cooked-pork roast-beef`,
        0.8,
      ),
      noodles,
      eggs: spare('egg hard-boiled-egg'),
      stock: need(`${STOCKS} dashi miso-soup`, 4, { exact: true }),
      miso: spare('miso'),
    },
    steps: [
      '{cook noodles}. Share between deep bowls.',
      'Meanwhile, {cook eggs}.',
      'Simmer {ginger+anyGarlic+soy+stock} in the empty pan for 5 minutes. {simmer main+veg}.',
      'Take off the heat[, stir in {miso}] and ladle over {noodles}. Top with {eggs+anySpringOnion+anyChilli}.',
    ],
  },
  laksa: {
    title: '{some main} and {some noodles} in spiced {coconut}',
    slots: {
      main: need(`tofu ${PRAWNS} chicken-breast white-fish cooked-chicken seafood`, 0.8),
      veg: spare(`${SOUP_VEG} green-beans squash`, 1.3, { upTo: 3, ...SLICED }),
      noodles: need(`rice-noodles ${NOODLES}`, 0.8),
      coconut: need('coconut-milk'),
      paste: need('thai-curry-paste curry-powder curry-paste'),
      lemongrass: spare('lemongrass'),
      water: need('water', 2),
    },
    steps: [
      '{cook noodles}. Share between deep bowls.',
      'Heat {wokOil} in the empty pan and fry {paste+lemongrass+anyGinger} for 1 minute. Pour in {coconut+water} and bring to a simmer.',
      '{simmer main+veg}. Season with {bare anyLime+salt}.',
      'Ladle over {noodles}[ and top with {anyAsianHerb+anyChilli}].',
    ],
  },
  'peanut-noodles': {
    title: 'Cold {some noodles} with {one veg} and {paste} dressing',
    slots: {
      veg: need(`cucumber ${CRUNCHY_VEG}`, 1.5, { upTo: 3, ...SLICED }),
      main: spare('cooked-chicken cooked-prawn smoked-tofu', 0.8),
      noodles,
      paste: need('peanut-butter tahini', 1.3),
      sour: need('vinegar lime rice-vinegar'),
    },
    steps: [
      COOK_NOODLES,
      'Whisk {paste+soy+sour+chilli} with enough warm water to make a pourable dressing.',
      'Toss with {noodles+veg+main}. Serve cold[, scattered with {anySpringOnion+anyAsianHerb}].',
    ],
  },
  'spicy-mince-noodles': {
    title: 'Spicy {mince} with {some noodles+greens}',
    slots: {
      mince: need('minced-pork minced-beef minced-chicken minced-turkey soya-mince', 0.9),
      greens: need('pak-choi chinese-cabbage spinach broccoli cabbage green-beans spring-greens'),
      noodles,
      paste: spare('peanut-butter tahini', 0.7),
    },
    steps: [
      'Heat {wokOil} in a wok over a high heat. {stir-fry mince}.',
      'Stir in {garlic+anyGinger+chilli+soy+paste} with a good splash of water and simmer for 2 minutes.',
      'Meanwhile, bring a pan of water to the boil. {boil noodles+greens}. Drain and share between bowls.',
      'Spoon {mince} over the top[ and finish with {anySpringOnion+anySesame}].',
    ],
  },
  'noodle-salad': {
    title: 'Vietnamese {main} with {some noodles+veg}',
    slots: {
      main: need(MAINS, 0.9, SLICED),
      veg: need('carrot cucumber lettuce radish daikon chinese-cabbage', 1.6, { upTo: 3, ...SLICED }),
      herb: star('mint coriander thai-basil shiso', 1.5, { upTo: 2 }),
      noodles: need('rice-noodles glass-noodles'),
      sauce: need(`fish-sauce ${SOY_SAUCES}`, 1.5),
      lime: need('lime lime-juice rice-vinegar'),
    },
    steps: [
      `${COOK_NOODLES} Share between bowls with {veg}.`,
      'Stir together {sauce+lime+honey+chilli} with a splash of water.',
      'Heat {wokOil} in a wok over a high heat. {stir-fry main}.',
      'Pile onto the bowls, pour over the dressing and finish with {herb}.',
    ],
  },
});
