import { dishesOf, need, nice, spare, star } from './dish';
import { CITRUS, GRAINS, NUTS, SALAD_LEAVES, SALTY_CHEESE, STONE_FRUIT, TOMATOES } from './families';

import { SLICED, leaves, DRESSING, WITH_BREAD } from './salads';

export const SALADS_WITH_FRUIT = dishesOf('salad', {
  caprese: {
    title: '{cheese} with {some fruit}[ and {ham}]',
    slots: {
      cheese: star('mozzarella', 1.4),
      fruit: need(`${TOMATOES} peach fig melon`, 1.4, SLICED),
      ham: spare('prosciutto'),
      leaves: spare('rocket salad-leaves', 0.7),
      herb: nice('basil'),
    },
    steps: [
      'Arrange {leaves+fruit+cheese+ham} on a large plate.',
      'Spoon over {moreOil+acid}. Season with {seasoning}. Leave for 5 minutes to lose the chill of the fridge.',
      `Scatter with {herb}. ${WITH_BREAD}`,
    ],
  },
  'orchard-salad': {
    title: '{one fruit}, {cheese} and {one leaves} salad',
    slots: {
      fruit: need('pear apple grape fig persimmon', 1.3, { upTo: 2, ...SLICED }),
      leaves: need(`${SALAD_LEAVES} chicory radicchio`, 1.2, { upTo: 2 }),
      cheese: need('blue-cheese goat-s-cheese brie feta cheddar parmesan', 1.2, SLICED),
      nuts: nice(`${NUTS} pumpkin-seeds`),
      celery: spare('celery fennel', 0.6),
      ham: spare('prosciutto'),
    },
    steps: [
      'Toast {nuts} in a dry pan for 3 minutes, until fragrant.',
      `${DRESSING} Toss in {fruit+celery+leaves}.`,
      `Top with {cheese+ham+nuts}. ${WITH_BREAD}`,
    ],
  },
  'summer-fruit-salad': {
    title: '{one fruit}, {main} and {one leaves} salad',
    slots: {
      fruit: star(`strawberry raspberry blueberry blackberry mixed-berries ${STONE_FRUIT}`, 1.1, {
        upTo: 2,
        accent: true,
      }),
      main: need(`${SALTY_CHEESE} avocado mozzarella`, 1.2),
      leaves,
      herb: spare('basil mint'),
    },
    steps: [
      'Toast {anyNuts} in a dry pan for 3 minutes, until fragrant.',
      'Whisk {moreOil+acid+salt+pepper} in a large bowl. Turn {fruit} gently in it and leave for 5 minutes.',
      `Fold in {leaves+herb} and top with {main+anyNuts}. ${WITH_BREAD}`,
    ],
  },
  'berry-and-grain-salad': {
    title: '{grain} salad with {some berries} and {main}',
    slots: {
      berries: star('strawberry blueberry blackberry cherry pomegranate', 0.8, { accent: true }),
      grain: need('quinoa cooked-quinoa pearl-barley'),
      main: need(`${SALTY_CHEESE} avocado cooked-chicken`),
      leaves: need('spinach rocket salad-leaves watercress cucumber', 0.7),
      herb: spare('mint basil'),
    },
    steps: [
      '{precook grain} and leave to cool for 5 minutes.',
      `${DRESSING} Toss in {grain+leaves+herb}.`,
      'Top with {berries+main+anyNuts} and serve.',
    ],
  },
  'melon-salad': {
    title: '{melon} salad with {some main}',
    slots: {
      melon: star('melon watermelon', 1.1, { accent: true }),
      main: need('feta avocado prosciutto mozzarella cooked-prawn', 1.3),
      cucumber: nice('cucumber'),
      leaves: spare('rocket salad-leaves watercress', 0.7),
      herb: spare('mint basil'),
      sour: nice('vinegar lime lemon'),
    },
    steps: [
      'Whisk {moreOil+sour+pepper} in a large bowl.',
      'Gently toss in {melon+cucumber+leaves+anyRawOnion}.',
      `Top with {main+herb}. ${WITH_BREAD}`,
    ],
  },
  'citrus-salad': {
    title: '{one citrus} and {one veg} salad with {some main}',
    slots: {
      citrus: star(CITRUS, 1.3, { upTo: 2, accent: true }),
      veg: need('fennel cooked-beetroot chicory radicchio avocado watercress rocket carrot radish', 1.2, {
        upTo: 2,
        ...SLICED,
      }),
      main: need(
        `${SALTY_CHEESE} chickpeas smoked-mackerel cooked-prawn smoked-salmon cooked-chicken crab`,
        1.1,
      ),
    },
    steps: [
      'Whisk {moreOil+acid+salt+pepper} in a large bowl with any juice from the board.',
      'Toss in {veg+anyRawOnion}, then spread over a plate with {citrus}.',
      `Top with {main+anyMint}. ${WITH_BREAD}`,
    ],
  },
  'fruit-and-grain-salad': {
    title: '{grain} salad with {some main} and {some fruit}',
    slots: {
      fruit: star(`apple pear grape pomegranate fig persimmon ${STONE_FRUIT} clementine mango`, 0.9, {
        accent: true,
      }),
      grain: need(`${GRAINS} pearl-barley`),
      main: need(`chickpeas ${SALTY_CHEESE} cooked-chicken`),
      leaves: nice(`rocket ${SALAD_LEAVES} celery`, 0.8),
    },
    steps: [
      '{precook grain} and leave to cool for 5 minutes.',
      `${DRESSING} Toss in {grain+fruit+anyRawOnion}.`,
      'Fold in {main+leaves+anyMint}. Serve[ scattered with {anyNuts}| at room temperature].',
    ],
  },
});
