import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  CHICKEN,
  GREEN_VEG,
  LONG_PASTA,
  NUTS,
  PASTA,
  PRAWNS,
  SAUCE_CREAMS,
  STOCKS,
  TOMATOES,
} from './families';

export const pasta = need(PASTA);
export const longPasta = need(LONG_PASTA);
const cream = need(SAUCE_CREAMS);
const DRAIN = 'Drain, keeping a mugful of the water.';
export const BOIL = `Bring a large pan of water to the boil. {boil pasta}. ${DRAIN}`;
export const BOIL_ALONGSIDE = `Meanwhile, bring a large pan of water to the boil. {boil pasta}. ${DRAIN}`;

export const PASTA_DISHES = dishesOf('pasta', {
  carbonara: {
    title: ['{pasta} carbonara with {some main}', '{pasta} with {some main} and {eggs}'],
    slots: {
      main: need('bacon mushroom courgette leek asparagus ham', 1.2, { upTo: 2 }),
      pasta: longPasta,
      eggs: need('egg egg-yolk', 1, { exact: true }),
      cheese: need('parmesan cheddar', 1.3),
    },
    steps: [
      'Beat {eggs} with most of {cheese}[ and plenty of {bare pepper}].',
      BOIL,
      'Meanwhile, heat {oil} in a wide pan over a medium heat. {fry main}.',
      'Take the pan off the heat and add {pasta}. Pour in the beaten mixture with a splash of the hot water and toss for 1 minute, until thick and glossy. Top with the rest of {cheese}.',
    ],
  },
  'green-pasta': {
    title: '{pasta} with {some veg}[ in a {lemon} sauce]',
    slots: {
      veg: need(`${GREEN_VEG} spinach`, 1.3, { upTo: 2 }),
      pasta,
      cream,
      ham: spare('ham prosciutto'),
    },
    steps: [
      `Bring a large pan of water to the boil. {boil pasta+veg}. ${DRAIN}`,
      'Return everything to the pan over a low heat. Stir in {cream+ham} with enough of the water to make a silky sauce, and heat for 2 minutes.',
      'Take off the heat. Season with {bare lemon+salt+pepper}. Serve[ topped with {anyParmesan+anyBasil}| at once].',
    ],
  },
  'mushroom-pasta': {
    title: '{pasta} with {some meat+veg} in {cream}',
    slots: {
      veg: need('mushroom leek', 1.3, { upTo: 2 }),
      meat: spare(`${CHICKEN} bacon ham cooked-chicken`, 0.8),
      greens: spare('spinach rocket', 0.7),
      pasta,
      cream,
    },
    steps: [
      'Heat {fat} in a wide pan over a fairly high heat. {fry meat+veg}. Stir in {garlic+thyme} and cook for 1 minute.',
      BOIL_ALONGSIDE,
      'Stir {cream+greens} into the wide pan with a splash of the water and let it bubble gently for 2 minutes. Season with {seasoning}.',
      'Toss {pasta} through the sauce. Serve[ topped with {anyParmesan+anyParsley}| at once].',
    ],
  },
  'pesto-pasta': {
    title: '{pasta} with {pesto} and {some veg}',
    slots: {
      pesto: star('pesto', 1.2),
      veg: need(`${GREEN_VEG} spinach`, 1.2, { upTo: 2 }),
      pasta,
      fresh: spare('cherry-tomato mozzarella rocket', 1, { upTo: 2 }),
    },
    steps: [
      `Bring a large pan of water to the boil. {boil pasta+veg}. ${DRAIN}`,
      'Off the heat, stir in {pesto} and enough of the water to coat everything. Fold in {fresh}.',
      'Season with {bare pepper}. Serve[ topped with {anyParmesan+anyBasil}| at once].',
    ],
  },
  'leaf-pesto-pasta': {
    title: ['{pasta} with {leaves} pesto', '{pasta} with pounded {leaves}'],
    slots: {
      leaves: star('basil parsley rocket watercress spinach wild-garlic', 1.4, { upTo: 2 }),
      nuts: need(`sunflower-seeds ${NUTS} cashew`, 1.3),
      cheese: nice('parmesan cheddar'),
      pasta,
      garlic: nice('garlic', 0.5),
      oil: need('olive-oil', 3),
    },
    steps: [
      'Toast {nuts} in a dry pan for 3 minutes, until golden.',
      'Blend with {leaves+cheese+garlic+oil} to a rough paste. Season with {bare anyLemon+salt+pepper}.',
      BOIL,
      'Off the heat, toss {pasta} with the paste and enough of the water to make it glossy.',
    ],
  },
  'salmon-pasta': {
    title: '{pasta} with {some fish+veg}',
    slots: {
      fish: star('smoked-salmon salmon smoked-mackerel tinned-salmon', 0.9),
      veg: nice(`${GREEN_VEG} spinach watercress`),
      pasta,
      cream,
    },
    steps: [
      `Bring a large pan of water to the boil. {boil pasta+veg}. ${DRAIN}`,
      'Warm {cream} in a wide pan over a low heat with a good splash of the water. {simmer fish}.',
      'Gently fold in {pasta+veg}. Season with {bare anyLemon+pepper}. Serve[ scattered with {anyDill}| at once].',
    ],
  },
  'seafood-pasta': {
    title: '{pasta} with {some seafood}[ and {some tomatoes}| and {garlic}]',
    slots: {
      seafood: star(`${PRAWNS} squid scallop crab seafood`),
      tomatoes: spare(`${TOMATOES} courgette`),
      pasta: longPasta,
    },
    steps: [
      BOIL,
      'Meanwhile, warm {moreOil+garlic+chilli} in a wide pan over a medium heat. {fry tomatoes+seafood}. Add {anyWine} and let it bubble for 1 minute.',
      'Toss in {pasta} with a splash of the water. Season with {bare lemon+salt}. Serve[ scattered with {anyBasil}| at once].',
    ],
  },
  'crumb-pasta': {
    title: '{pasta} with {some veg} and crisp {bread}',
    slots: {
      veg: need('broccoli cauliflower kale chard turnip-tops brussels-sprout spring-greens', 1.3),
      bread: star(`${BREADS} breadcrumbs`, 0.5, { cut: 'grated' }),
      pasta,
      anchovy: spare('anchovy'),
      oil: need('olive-oil', 3),
    },
    steps: [
      `Bring a large pan of water to the boil. {boil pasta+veg}. ${DRAIN}`,
      'Meanwhile, fry {bread} in half of {oil} for 4 minutes, until crisp, and tip onto a plate.',
      'Warm the rest of {oil} in the same pan[ with {garlic+anchovy+chilli}] for 1 minute. Toss in {pasta+veg} with a splash of the water. Season with {bare anyLemon+salt}.',
      'Serve topped with {bread}[ and {anyParmesan}].',
    ],
  },
  'melted-cheese-pasta': {
    title: '{pasta} with {cheese} and {some veg}',
    slots: {
      cheese: star('blue-cheese goat-s-cheese ricotta garlic-and-herb-cheese cream-cheese brie', 1.1),
      veg: need('spinach leek courgette radicchio mushroom chard'),
      pasta,
      nuts: spare('walnut hazelnut pecan pine-nuts'),
    },
    steps: [
      BOIL,
      'Meanwhile, heat {oil} in a wide pan over a medium heat. {fry veg}.',
      'Lower the heat, add {cheese} and a good splash of the water, and stir for 2 minutes to make a sauce. Season with {bare pepper}.',
      'Toss {pasta} through it. Serve[ scattered with {nuts}| at once].',
    ],
  },
  'crisp-gnocchi': {
    title: 'Pan-fried {gnocchi} with {some meat+veg}',
    slots: {
      gnocchi: star('gnocchi'),
      veg: need('cherry-tomato mushroom courgette spinach asparagus leek kale brussels-sprout squash', 1.4, {
        upTo: 2,
      }),
      meat: spare('bacon chorizo prosciutto', 0.8),
      cheese: nice('parmesan cheddar goat-s-cheese feta'),
    },
    steps: [
      'Heat half of {moreOil} in a wide non-stick pan over a medium heat. {fry gnocchi}. Tip onto a plate.',
      'Heat the rest of {moreOil}. {fry meat+veg}. Stir in {garlic+thyme} and cook for 1 minute.',
      'Return {gnocchi} to the pan and toss together. Season with {seasoning}. Serve[ topped with {cheese}| at once].',
    ],
  },
  'filled-pasta': {
    title: '{pasta} with {some veg}',
    slots: {
      pasta: star('ravioli'),
      veg: need(`spinach ${TOMATOES} courgette mushroom peas asparagus`, 1.3, { upTo: 2 }),
      cream: spare(SAUCE_CREAMS, 0.7),
    },
    steps: [
      'Heat {fat} in a wide pan over a medium heat. {fry veg}. Stir in {cream}. Season with {seasoning}.',
      BOIL,
      'Turn {pasta} gently in the wide pan with a splash of the water. Serve[ topped with {anyParmesan+anyBasil}| at once].',
    ],
  },
  'one-pan-orzo': {
    title: 'One-pan {orzo} with {some main+veg}',
    slots: {
      veg: need(`courgette ${TOMATOES} bell-pepper leek asparagus fennel`, 1.3, { upTo: 2 }),
      main: spare(`${CHICKEN} chorizo chickpeas`, 0.9),
      orzo: need('orzo'),
      stock: need(STOCKS, 2.3, { exact: true }),
      cheese: spare('feta parmesan goat-s-cheese'),
    },
    steps: [
      'Heat {oil} in a deep frying pan over a medium heat. {fry main+anyOnion+veg}.',
      'Stir in {orzo+anyGarlic+oregano}, pour in {stock} and simmer for 10 minutes, stirring often, until tender and still a little loose.',
      'Season with {bare anyLemon+salt+pepper}. Serve[ topped with {cheese+anyBasil}| at once].',
    ],
  },
  'jar-sauce-pasta': {
    title: '{pasta} with {some veg} in {sauce}',
    slots: {
      sauce: star('bolognese-sauce cheese-sauce'),
      veg: need('mushroom courgette leek spinach', 1, { upTo: 2 }),
      pasta,
    },
    steps: [
      BOIL,
      'Meanwhile, heat {oil} in a wide pan over a medium heat. {fry veg}. Add {sauce} and simmer for 5 minutes, until piping hot.',
      'Toss {pasta} through it with a splash of the water. Serve[ topped with {anyParmesan}| at once].',
    ],
  },
});
