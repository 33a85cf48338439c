import { dishesOf, need, nice, spare, star } from './dish';
import {
  CHICKEN,
  CREAMS,
  LEAFY_GREENS,
  ONIONS,
  PASTRIES,
  SALTY_CHEESE,
  SAUCE_CREAMS,
  TOMATOES,
} from './families';

const SLICED = { cut: 'slices' } as const;
const pastry = need(PASTRIES);
const SERVE = 'Serve[ with {anyLeaves}| warm].';
const PIZZA = {
  veg: need(
    `mushroom bell-pepper courgette ${TOMATOES} red-onion artichoke-heart roasted-pepper sweetcorn`,
    0.9,
    { upTo: 2, ...SLICED },
  ),
  meat: spare('ham salami chorizo prosciutto cooked-chicken tinned-tuna anchovy nduja', 0.8),
  sauce: need('passata tinned-tomatoes tomato-sauce', 0.4),
  cheese: nice('mozzarella cheddar goat-s-cheese vegan-cheese', 1.2),
  leaves: spare('basil rocket', 0.7),
};

export const TARTS = dishesOf('tart', {
  quiche: {
    title: ['{meat+veg} quiche', '{meat+veg} tart', '{some meat+veg} baked in {pastry}'],
    oven: 190,
    slots: {
      veg: need(
        'leek spinach mushroom broccoli asparagus courgette onion chard watercress bell-pepper sorrel',
        1.2,
        { upTo: 2 },
      ),
      meat: spare('bacon ham smoked-salmon salmon tinned-tuna', 0.7),
      pastry: need(`shortcrust-pastry ${PASTRIES}`, 0.7),
      eggs: need('egg', 1, { exact: true }),
      cream: need(`${CREAMS} milk`, 1, { exact: true }),
      cheese: spare(`cheddar ${SALTY_CHEESE}`, 0.8),
    },
    steps: [
      'Line a snug tart tin with {pastry}, prick all over and bake for 12 minutes.',
      'Meanwhile, heat {fat} in a frying pan over a medium heat. {fry meat+veg}. Drain in a sieve.',
      'Beat {eggs+cream+salt+pepper} together. Spread {meat+veg+cheese} in the case and pour the mixture over.',
      `Bake for 30 minutes, until golden and set. ${SERVE}`,
    ],
  },
  'open-tart': {
    title: ['{veg+cheese} tart', '{some veg+cheese} on crisp {pastry}'],
    oven: 200,
    slots: {
      veg: need(`${TOMATOES} courgette asparagus mushroom bell-pepper red-onion`, 1.3, {
        upTo: 2,
        ...SLICED,
      }),
      pastry,
      cheese: nice(`goat-s-cheese feta mozzarella brie cheddar`),
      spread: spare('pesto mustard ricotta cream-cheese garlic-and-herb-cheese tapenade', 0.8),
    },
    steps: [
      'Unroll {pastry} onto a lined baking tray and score a border a finger wide. Spread {spread} inside it.',
      'Toss {veg} with {oil+thyme+salt+pepper} and arrange inside the border. Dot with {cheese}.',
      `Bake for 25 minutes, until deep golden and crisp underneath. ${SERVE}`,
    ],
  },
  'fruit-and-cheese-tart': {
    title: ['{fruit} and {cheese} tart', '{some fruit} and {cheese} on crisp {pastry}'],
    oven: 200,
    slots: {
      fruit: star('pear apple fig grape cooked-beetroot', 1.2, SLICED),
      cheese: need('goat-s-cheese blue-cheese brie reblochon'),
      onion: need(`${ONIONS} leek`, 1, SLICED),
      pastry,
    },
    steps: [
      'Fry {onion} gently in {oil} for 10 minutes, until golden.',
      'Unroll {pastry} onto a lined baking tray. Cover with {onion+fruit+cheese+thyme}, leaving a border.',
      `Bake for 25 minutes, until deep golden. Scatter with {anyNuts}. ${SERVE}`,
    ],
  },
  'greens-pie': {
    title: ['Crisp {one greens} and {cheese} pie', '{some greens} and {cheese} in crisp {pastry}'],
    oven: 190,
    slots: {
      greens: need(`${LEAFY_GREENS} leek`, 1.9, { upTo: 2 }),
      cheese: need(`${SALTY_CHEESE} ricotta cottage-cheese`, 1.2),
      pastry: need('filo-pastry puff-pastry'),
      eggs: need('egg', 0.5, { exact: true }),
      herb: spare('dill mint parsley'),
    },
    steps: [
      'Heat half of {moreOil} in a wide pan over a medium heat. {fry anyOnion+anySpringOnion+greens}. Press out the liquid in a sieve.',
      'Mix with {cheese+eggs+herb+pepper}.',
      'Line a small baking dish with {pastry}, letting it hang over the sides. Spoon in the filling, fold the edges over and brush with the rest of {moreOil}.',
      `Bake for 30 minutes, until crisp and golden. ${SERVE}`,
    ],
  },
  'pot-pie': {
    title: ['{main} and {one veg} pot pie', '{some main} and {some veg} under {pastry}'],
    oven: 200,
    slots: {
      main: need(`${CHICKEN} white-beans cooked-chicken ham`),
      veg: need('leek mushroom carrot peas broccoli celery', 1.3, { upTo: 2 }),
      cream: need(SAUCE_CREAMS, 1.2),
      pastry: need(PASTRIES, 0.8),
    },
    steps: [
      'Heat {fat} in a wide pan over a medium heat. {fry main+anyOnion+veg}.',
      'Stir in {cream+anyMustard+thyme} with a good splash of water. Season with {seasoning}. Tip into a pie dish.',
      'Cover with {pastry}, press down the edges and cut a slit in the middle. Bake for 25 minutes, until golden.',
    ],
  },
});

export const PIZZAS = dishesOf('pizza', {
  pizza: {
    title: ['{meat+veg} pizza', '{meat+veg} flatbread', '{base} baked with {some meat+veg}'],
    oven: 240,
    slots: { base: need('pizza-dough'), ...PIZZA },
    steps: [
      'Stretch {base} thin on lined baking trays. Mix {sauce+oregano+salt}, crushing any lumps, and spread almost to the edge.',
      'Toss {veg} in {oil} and scatter over[ with {meat+cheese}].',
      'Bake for 12 minutes, until the crust is browned and the top is piping hot. Finish with {leaves+anyOlives}.',
    ],
  },
  'flatbread-pizza': {
    title: ['Quick {base} pizzas with {some meat+veg}', 'Crisp {some base} with {some meat+veg}'],
    oven: 220,
    slots: {
      base: star('flatbread naan tortilla-wrap baguette ciabatta english-muffin bagel', 0.9, SLICED),
      ...PIZZA,
    },
    steps: [
      'Heat {oil} in a frying pan over a medium-high heat. {fry veg}.',
      'Lay {base} on baking trays, spread with {sauce} and top with {veg+meat+cheese+oregano}.',
      'Bake for 8 minutes, until crisp at the edges and piping hot. Finish with {leaves+anyOlives}.',
    ],
  },
  'white-pizza': {
    title: ['White pizza with {some topping+slicedOnion}', '{base} baked with {some topping}'],
    oven: 240,
    slots: {
      cream: star('creme-fraiche sour-cream ricotta mascarpone cream-cheese'),
      topping: need('bacon mushroom leek courgette ham', 1.3, { upTo: 2, ...SLICED }),
      base: need('pizza-dough'),
      cheese: spare('cheddar reblochon goat-s-cheese mozzarella', 0.8),
    },
    steps: [
      'Heat {oil} in a frying pan over a medium heat. {fry slicedOnion+topping}.',
      'Stretch {base} very thin on lined baking trays and spread with {cream}. Scatter with {slicedOnion+topping+cheese+pepper}.',
      `Bake for 12 minutes, until crisp and browned at the edges. ${SERVE}`,
    ],
  },
});
