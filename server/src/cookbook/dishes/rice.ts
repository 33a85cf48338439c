import { dishesOf, need, nice, spare, star } from './dish';
import {
  BOILED_EGGS,
  CHICKEN,
  CORN,
  DARK_BEANS,
  ONIONS,
  PRAWNS,
  RICE,
  SALTY_CHEESE,
  STOCKS,
  TOMATOES,
} from './families';

const risottoRice = need('risotto-rice short-grain-rice', 1, { exact: true });
const hotStock = need(STOCKS, 3.5, { exact: true });
const cheese = nice('parmesan cheddar goat-s-cheese blue-cheese mascarpone cream-cheese');
const longRice = need('rice', 1, { exact: true });
const steamingWater = need('water vegetable-stock chicken-stock', 1.5, { exact: true });
const START_RISOTTO = 'Stir in {rice} and cook for 1 minute[, then add {anyWine} and let it bubble away].';
const LADLE =
  'Add the hot liquid a ladleful at a time, stirring often, for 18 minutes, until {rice} is tender with a little bite.';
const REST = 'Take off the heat[, beat in {cheese}] and leave covered for 2 minutes.';
const STEAM =
  'Cover tightly and cook over a low heat for 12 minutes. Leave off the heat, still covered, for 5 minutes.';
const COOL_RICE = '{precook rice} and leave to cool for 5 minutes.';

export const RICE_DISHES = dishesOf('rice', {
  risotto: {
    title: '{meat+veg} risotto',
    slots: {
      veg: need('mushroom leek squash courgette fennel radicchio', 1.4, { upTo: 2 }),
      meat: spare('bacon chorizo', 0.8),
      rice: risottoRice,
      stock: hotStock,
      cheese,
    },
    steps: [
      'Bring {stock} to a simmer. Heat {fat} in a wide pan over a medium heat. {fry meat+anyOnion+veg}.',
      `${START_RISOTTO} ${LADLE}`,
      `${REST} Season with {seasoning}. Serve[ scattered with {anyParsley}| at once].`,
    ],
  },
  'green-risotto': {
    title: '{extra+veg} risotto',
    slots: {
      veg: need('peas asparagus broad-beans spinach watercress wild-garlic', 1.3, { upTo: 2 }),
      extra: spare(`${PRAWNS} ham cooked-chicken scallop`, 0.8),
      rice: risottoRice,
      stock: hotStock,
      cheese: nice('parmesan mascarpone cream-cheese'),
    },
    steps: [
      'Bring {stock} to a simmer. Heat {fat} in a wide pan over a medium heat. {fry onion}.',
      `${START_RISOTTO} Add the hot liquid a ladleful at a time, stirring often, for 15 minutes, until {rice} is nearly done.`,
      '{simmer veg+extra}.',
      `${REST} Season with {bare anyLemon+salt+pepper}. Serve[ scattered with {anyBasil}| at once].`,
    ],
  },
  'fried-rice': {
    title: 'Fried rice with {some main+veg}',
    slots: {
      rice: need(RICE),
      veg: need(
        `frozen-peas peas carrot bell-pepper ${CORN} cabbage chinese-cabbage mushroom broccoli green-beans mangetout pak-choi edamame bean-sprouts frozen-vegetables stir-fry-vegetables leek`,
        1.4,
        { upTo: 3 },
      ),
      main: spare(
        `ham ${PRAWNS} ${CHICKEN} cooked-chicken cooked-pork bacon tofu chinese-sausage luncheon-meat surimi crab sliced-chicken sliced-turkey`,
        0.8,
      ),
      eggs: nice('egg'),
      wokOil: need('vegetable-oil oil groundnut-oil', 2),
    },
    steps: [
      COOL_RICE,
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+veg}.',
      'Add {rice+garlic+anyGinger} and toss for 5 minutes, until piping hot right through.',
      'Push everything aside, crack in {eggs} and scramble for 1 minute, until set. Toss with {soy+anySpringOnion+anySesame} and serve at once.',
    ],
  },
  'kimchi-rice': {
    title: '{kimchi} fried rice[ with {some main+eggs}]',
    slots: {
      kimchi: star('kimchi', 1.3),
      rice: need(RICE),
      main: spare('bacon tofu cooked-pork luncheon-meat ham mushroom', 0.8),
      eggs: nice('egg'),
      paste: spare('gochujang'),
      wokOil: need('vegetable-oil oil', 2),
    },
    steps: [
      COOL_RICE,
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+kimchi}.',
      'Add {rice+paste+soy} and toss for 5 minutes, until piping hot right through. Spoon into bowls.',
      'Fry {eggs} in the wok for 3 minutes, until the whites are set, and lay on top. Finish with {anySpringOnion+anySesame}.',
    ],
  },
  pilaf: {
    title: 'Spiced {main+veg} pilaf',
    slots: {
      veg: need('carrot cauliflower squash aubergine bell-pepper green-beans leek mushroom peas', 1.3, {
        upTo: 2,
      }),
      main: nice(`chickpeas ${CHICKEN} minced-lamb minced-beef cooked-chicken cooked-lentils`, 0.9),
      rice: longRice,
      water: steamingWater,
      fruit: spare('raisins dried-apricot date'),
      nuts: spare('almond pistachio cashew pine-nuts'),
    },
    steps: [
      'Heat {fat} in a lidded pan over a medium heat. {fry main+onion+veg}.',
      `Stir in {rice+fruit+anyGarlic+cumin+cinnamon+salt}, then pour in {water} and bring to the boil. ${STEAM}`,
      'Fluff with a fork[ and scatter with {nuts+anyMint}]. Serve[ with {anyYogurt}| hot].',
    ],
  },
  'spanish-rice': {
    title: 'Spanish rice with {some meat+seafood+veg}',
    slots: {
      meat: spare(`${CHICKEN} chorizo pork-loin`, 0.75, { upTo: 2 }),
      seafood: spare(`${PRAWNS} seafood squid white-fish`, 0.7),
      veg: need('bell-pepper green-beans courgette artichoke-heart fennel roasted-pepper', 1.2, { upTo: 2 }),
      tomatoes: need(`${TOMATOES} tinned-tomatoes`, 0.7),
      peas: spare('peas broad-beans', 0.7),
      rice: need('risotto-rice short-grain-rice rice', 1, { exact: true }),
      stock: need(STOCKS, 2.2, { exact: true }),
      saffron: spare('saffron'),
    },
    steps: [
      'Heat {moreOil} in a wide frying pan over a medium-high heat. {fry meat+anyOnion+veg}.',
      'Add {tomatoes+anyGarlic+paprika+saffron+salt} and cook for 3 minutes. Stir in {rice+stock} and simmer for 14 minutes, without stirring.',
      '{simmer seafood+peas}.',
      'Leave off the heat, covered, for 5 minutes. Finish with {anyLemon+anyParsley}. Serve from the pan.',
    ],
  },
  'creole-rice': {
    title: ['{meat} jambalaya', 'Creole rice with {some meat}'],
    slots: {
      meat: need(`smoked-sausage ${CHICKEN} kidney-beans chorizo sausage cooked-chicken`, 1, { upTo: 2 }),
      veg: need('bell-pepper celery okra', 1.3, { upTo: 3 }),
      tomatoes: need('tinned-tomatoes', 0.6),
      rice: longRice,
      water: steamingWater,
      spice: nice('paprika cajun-seasoning'),
    },
    steps: [
      'Heat {oil} in a lidded pan over a medium-high heat. {fry meat+anyOnion+veg}.',
      `Stir in {rice+anyGarlic+spice+chilli+thyme}, then add {tomatoes+water} and bring to the boil. ${STEAM}`,
      'Season with {bare salt}. Fluff with a fork and serve[ scattered with {anySpringOnion}| hot].',
    ],
  },
  kedgeree: {
    title: ['{fish} kedgeree', 'Spiced rice with {fish}'],
    slots: {
      fish: star('smoked-haddock smoked-mackerel kipper salmon tinned-mackerel', 0.9),
      rice: longRice,
      eggs: nice(BOILED_EGGS),
      veg: spare('peas spinach'),
      water: need('water', 1.7),
    },
    steps: [
      'Heat {fat} in a lidded pan over a medium heat. {fry onion}.',
      'Stir in {rice+currySpice}, pour in {water}, cover and cook over a low heat for 8 minutes.',
      '{simmer fish+veg}. Leave covered off the heat for 3 minutes.',
      'Meanwhile, {cook eggs}.',
      'Fork {fish} gently through {rice}. Season with {bare anyLemon+pepper}. Serve[ topped with {eggs+anyParsley}| hot].',
    ],
  },
  mujaddara: {
    title: '{some lentils} and {rice} with sweet fried {some onions}',
    slots: {
      onions: star(ONIONS, 2.5, { cut: 'slices' }),
      lentils: need('lentils cooked-lentils', 0.8),
      rice: need('rice brown-rice bulgur', 0.7),
      salad: spare(`cucumber ${TOMATOES}`, 1, { upTo: 2 }),
      oil: need('olive-oil vegetable-oil', 3),
    },
    steps: [
      'Fry {onions} in {oil} over a medium heat for 25 minutes, stirring often, until deep brown. Lift out half.',
      'Meanwhile, bring a pan of water to the boil. {boil lentils+rice}. Drain well.',
      'Stir {lentils+rice+cumin+cinnamon+salt} into the frying pan and cook for 2 minutes.',
      'Top with the rest of {onions}. Serve[ with {salad+anyYogurt}| hot].',
    ],
  },
  'cuban-rice': {
    title: 'Cuban-style rice with {some main} and fried {banana}',
    slots: {
      banana: star('banana', 1, { cut: 'chunks' }),
      main: need(DARK_BEANS),
      rice: need(RICE),
      tomatoes: need(`${TOMATOES} tinned-tomatoes`, 0.8),
      eggs: spare('egg', 1, { exact: true }),
    },
    steps: [
      'Heat half of {moreOil} in a saucepan over a medium heat. {fry onion}. Add {main+tomatoes+anyGarlic+cumin+salt} and simmer for 10 minutes, until thick.',
      'Meanwhile, {cook rice}.',
      'Heat the rest of {moreOil} in a frying pan and fry {banana} for 2 minutes on each side, until golden. Fry {eggs} in the same pan for 3 minutes, until the whites are set.',
      'Serve {main} over {rice}, with {banana+eggs} on top.',
    ],
  },
  'greek-rice': {
    title: 'Greek {one greens} rice[ with {cheese}]',
    slots: {
      greens: star('spinach chard leek cabbage frozen-spinach sorrel', 1.8),
      rice: longRice,
      cheese: nice(SALTY_CHEESE),
      herb: spare('dill mint parsley', 1.5, { upTo: 2 }),
      water: need('water vegetable-stock', 1.8, { exact: true }),
    },
    steps: [
      'Heat {moreOil} in a lidded pan over a medium heat. {fry anyOnion+anySpringOnion+greens}.',
      `Stir in {rice+salt}, pour in {water} and bring to the boil. ${STEAM}`,
      'Stir in {lemon+herb+pepper}. Serve[ topped with {cheese}| warm].',
    ],
  },
});
