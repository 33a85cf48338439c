import { dishesOf, need, nice, spare, star } from './dish';
import { LEAFY_GREENS, MINCE, SHORT_PASTA, SUMMER_VEG, TOMATOES } from './families';

import { pasta, longPasta, BOIL, BOIL_ALONGSIDE } from './pasta';

const tomatoes = need('tinned-tomatoes tomato-sauce');

export const PASTA_WITH_TOMATO = dishesOf('pasta', {
  'vegetable-and-tomato-pasta': {
    title: '{pasta} with {some veg} in {tomatoes} sauce',
    slots: {
      veg: need(`${SUMMER_VEG} mushroom fennel roasted-pepper artichoke-heart`, 1.3, { upTo: 2 }),
      pasta,
      tomatoes,
      cheese: spare('parmesan mozzarella ricotta feta cheddar'),
    },
    steps: [
      'Heat {moreOil} in a wide pan over a medium heat. {fry anyOnion+veg}. Stir in {garlic+oregano} and cook for 1 minute.',
      'Add {tomatoes} and simmer for 12 minutes, until thick. Season with {seasoning}.',
      BOIL_ALONGSIDE,
      'Toss {pasta} through the sauce with a splash of the water. Serve[ topped with {cheese+anyBasil}| at once].',
    ],
  },
  'fresh-tomato-pasta': {
    title: '{pasta} with fresh {some tomatoes}[ and {one cheese+anyBasil}]',
    slots: {
      tomatoes: star(TOMATOES, 1.7, { upTo: 2 }),
      pasta: longPasta,
      cheese: spare('mozzarella ricotta feta parmesan goat-s-cheese'),
    },
    steps: [
      BOIL,
      'Meanwhile, warm {moreOil+garlic+chilli} in a wide pan over a medium heat. Add {tomatoes} and cook for 8 minutes, pressing with a spoon, until collapsed and saucy. Season with {seasoning}.',
      'Toss {pasta} through the sauce with a splash of the water. Serve[ topped with {cheese+anyBasil}| at once].',
    ],
  },
  ragu: {
    title: ['{pasta} with {mince} ragù', '{pasta} with slow-cooked {some mince}'],
    slots: {
      mince: need(`${MINCE} cooked-lentils soya-mince sausage-meat`),
      veg: spare('carrot celery mushroom bell-pepper courgette soffritto', 0.8, { upTo: 2 }),
      pasta: longPasta,
      tomatoes,
      wine: spare('red-wine white-wine'),
      puree: spare('tomato-puree'),
    },
    steps: [
      'Heat {oil} in a wide pan over a medium heat. {fry onion+veg}.',
      'Turn up the heat. {fry mince}. Stir in {anyGarlic+puree+oregano}.',
      'Add {wine+tomatoes}, half cover and simmer gently for 20 minutes. Season with {seasoning}.',
      BOIL_ALONGSIDE,
      'Toss {pasta} through the sauce with a splash of the water. Serve[ topped with {anyParmesan+anyBasil}| at once].',
    ],
  },
  'harbour-pasta': {
    title: '{pasta} with {some fish}[, {some tomatoes} and {some olives}| and {some tomatoes}]',
    slots: {
      fish: need('tinned-tuna tinned-sardines tinned-mackerel tuna'),
      pasta: longPasta,
      tomatoes,
      olives: spare('olive capers'),
      anchovy: spare('anchovy', 0.5),
    },
    steps: [
      'Warm {oil+garlic+anchovy+chilli} in a wide pan for 2 minutes. Add {tomatoes+olives} and simmer for 10 minutes, until thick.',
      BOIL_ALONGSIDE,
      'Turn the sauce down low. {simmer fish}.',
      'Fold in {pasta} with a splash of the water. Serve[ scattered with {anyBasil}| at once].',
    ],
  },
  'sausage-pasta': {
    title: '{pasta} with {sausage} and {some veg}',
    slots: {
      sausage: star('sausage sausage-meat chorizo bacon meatball salami', 0.9),
      veg: need(`bell-pepper fennel courgette mushroom ${LEAFY_GREENS}`),
      pasta: need(SHORT_PASTA),
      tomatoes,
      heat: nice('chilli-flakes chilli nduja'),
    },
    steps: [
      'Heat {oil} in a wide pan over a medium heat. {fry sausage+anyOnion+veg}.',
      'Stir in {anyGarlic+heat+tomatoes} and simmer for 10 minutes, until thick.',
      BOIL_ALONGSIDE,
      'Toss {pasta} through the sauce with a splash of the water. Serve[ topped with {anyParmesan}| at once].',
    ],
  },
  'baked-feta-pasta': {
    title: '{pasta} with baked {cheese} and {some tomatoes}',
    oven: 200,
    slots: {
      tomatoes: star(TOMATOES, 1.7, { cut: 'chunks' }),
      cheese: need('feta goat-s-cheese garlic-and-herb-cheese', 1.4),
      veg: spare('bell-pepper courgette red-onion', 0.7),
      pasta: need(SHORT_PASTA),
    },
    steps: [
      'Toss {tomatoes+veg} with {moreOil+anyGarlic+oregano} in a baking dish and heap {cheese} in the middle. Bake for 30 minutes, until soft and browned.',
      BOIL_ALONGSIDE,
      'Crush everything in the dish with a fork, then stir in {pasta} and a splash of the water. Season with {bare pepper}. Serve[ scattered with {anyBasil}| at once].',
    ],
  },
});
