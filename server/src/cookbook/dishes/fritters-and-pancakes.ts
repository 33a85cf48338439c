import { dishesOf, need, nice, spare, star } from './dish';
import {
  COOL_TOPPINGS,
  CORN,
  DARK_BEANS,
  FLOURS,
  MAYONNAISES,
  MILKS,
  SALAD_LEAVES,
  SALTY_CHEESE,
  TOMATOES,
  YOGURTS,
} from './families';

const GRATED = { cut: 'grated' } as const;
const EXACT = { exact: true };
const egg = need('egg', 1, EXACT);
const salad = nice(`${SALAD_LEAVES} ${TOMATOES} cucumber`, 1.2, { upTo: 2 });
const dip = spare(`${COOL_TOPPINGS} tzatziki`);
const HEAT_PAN = 'Heat {moreOil} in a large frying pan over a medium heat.';
const SERVE = 'Serve hot[, with {salad+dip}].';

export const FRITTERS = dishesOf('fritters', {
  'grated-fritters': {
    title: '{veg+cheese} fritters',
    minutesPerServing: 3,
    slots: {
      veg: star('courgette carrot parsnip beetroot sweet-potato celeriac kohlrabi squash marrow', 1.6, {
        upTo: 2,
        ...GRATED,
      }),
      egg,
      flour: need(`${FLOURS} gram-flour`, 1.3, EXACT),
      cheese: spare('feta cheddar parmesan goat-s-cheese', 0.8),
      salad,
      dip,
    },
    steps: [
      'Squeeze {veg} dry in a clean tea towel. Mix with {egg+flour+cheese+anySpringOnion+anyMint+cumin}. Season with {seasoning}.',
      `${HEAT_PAN} Drop in heaped spoonfuls, flatten and fry in batches for 4 minutes on each side, until golden and cooked in the middle.`,
      SERVE,
    ],
  },
  'corn-fritters': {
    title: '{veg} fritters[ with {some side}]',
    minutesPerServing: 3,
    slots: {
      veg: star(`${CORN} peas`, 1.8, { upTo: 2 }),
      egg,
      flour: need(FLOURS, 1.5, EXACT),
      milk: need(`water ${MILKS} buttermilk`, 0.3, EXACT),
      side: nice(`avocado ${TOMATOES} smoked-salmon salsa guacamole`),
      dip,
    },
    steps: [
      'Whisk {egg+flour+milk+paprika+salt} to a thick batter. Stir in {veg+anySpringOnion+anyChilli+anyCoriander}.',
      `${HEAT_PAN} Drop in heaped spoonfuls and fry in batches for 3 minutes on each side, until golden and piping hot in the middle.`,
      'Serve hot[, with {side+dip}].',
    ],
  },
  pakoras: {
    title: 'Spiced {veg} fritters',
    minutesPerServing: 3,
    slots: {
      veg: need('onion red-onion carrot cabbage spinach courgette potato kale', 1.3, { upTo: 3, ...GRATED }),
      flour: need('gram-flour', 2, EXACT),
      water: need('water', 0.5),
      oil: need('vegetable-oil oil', 3),
      dip: nice(`${YOGURTS} tzatziki chutney`),
      salad: spare(`cucumber ${TOMATOES}`, 1.2, { upTo: 2 }),
    },
    steps: [
      'Whisk {flour+cumin+chilli+salt+water} to a thick batter. Stir in {veg+anyCoriander}.',
      'Heat {oil} in a large frying pan over a medium heat. Drop in spoonfuls, flatten and fry in batches for 4 minutes on each side, until crisp and cooked in the middle.',
      SERVE,
    ],
  },
  fishcakes: {
    title: ['{fish} fishcakes', '{fish} and {potato} patties'],
    minutesPerServing: 2,
    slots: {
      fish: star(
        'tinned-tuna tinned-salmon smoked-mackerel smoked-salmon crab tinned-sardines tinned-mackerel',
      ),
      potato: need('potato sweet-potato', 1.4, { cut: 'chunks' }),
      flour: need(FLOURS, 0.5, EXACT),
      salad,
      dip: spare(`${MAYONNAISES} tartare-sauce ${COOL_TOPPINGS}`),
    },
    steps: [
      'Bring a pan of water to the boil. {boil potato}. Drain well, mash and leave to cool for 5 minutes.',
      'Mix in {fish+anySpringOnion+anyDill+pepper}. Shape into thick patties and dust with {flour}.',
      `${HEAT_PAN} Fry for 4 minutes on each side, until golden and piping hot. Sprinkle with {anyLemon}.`,
      SERVE,
    ],
  },
  'mash-patties': {
    title: '{mash} patties with {some greens}',
    slots: {
      mash: star('mashed-potato'),
      greens: need('cabbage leek brussels-sprout kale spring-onion peas spinach spring-greens', 0.9, {
        upTo: 2,
      }),
      flour: need(FLOURS, 0.6, EXACT),
      extra: spare('cheddar ham'),
      eggs: nice('egg'),
    },
    steps: [
      'Heat half of {moreOil} in a large frying pan over a medium heat. {fry greens}.',
      'Mix with {mash+extra+flour+pepper} and shape into patties.',
      'Fry in the rest of {moreOil} for 5 minutes on each side, until crusty and piping hot.',
      'Fry {eggs} in the same pan for 3 minutes, until the whites are set, and lay on top.',
    ],
  },
  rosti: {
    title: ['{potato+roots} rösti with {some topping}', 'Crisp grated {some potato} with {some topping}'],
    slots: {
      potato: star('potato', 1.8, GRATED),
      roots: spare('parsnip celeriac carrot swede turnip', 0.6, GRATED),
      topping: need('smoked-salmon avocado ham smoked-mackerel cottage-cheese'),
      salad: spare(SALAD_LEAVES),
      dip,
    },
    steps: [
      'Squeeze {potato+roots} dry in a clean tea towel. Season with {seasoning}.',
      `${HEAT_PAN} Press in the mixture in thin rounds and fry for 8 minutes on each side, until crisp outside and tender within.`,
      `Top with {topping+anyDill}. ${SERVE}`,
    ],
  },
  'bean-patties': {
    title: '{beans}[ and {one veg}] patties',
    minutesPerServing: 2,
    slots: {
      beans: need(`chickpeas ${DARK_BEANS} white-beans`, 1),
      veg: spare('carrot beetroot cooked-beetroot', 0.5, GRATED),
      herbs: nice('parsley coriander mint dill', 1.3, { upTo: 2 }),
      flour: need(`${FLOURS} gram-flour`, 0.6, EXACT),
      bread: nice('pitta flatbread burger-bun', 1, { cut: 'slices' }),
      salad,
      dip: nice(`${YOGURTS} hummus tzatziki`),
    },
    steps: [
      'Crush {beans} to a rough paste. Mix in {veg+herbs+anyGarlic+flour+cumin+salt} and press firmly into small patties.',
      `${HEAT_PAN} Fry for 4 minutes on each side, until crisp.`,
      'Serve hot[, with {bread+salad+dip}].',
    ],
  },
});

export const PANCAKES = dishesOf('pancakes', {
  'filled-pancakes': {
    title: ['{filling+cheese} pancakes', '{filling} parcels'],
    minutesPerServing: 4,
    slots: {
      milk: need(MILKS, 1.5, EXACT),
      filling: need('mushroom ham spinach leek bacon asparagus sliced-chicken', 1.4, { upTo: 2 }),
      cheese: nice('cheddar goat-s-cheese brie reblochon ricotta blue-cheese'),
      egg,
      flour: need(`${FLOURS} buckwheat-flour`, 2, EXACT),
    },
    steps: [
      'Whisk {flour+egg+milk+salt} until smooth.',
      'Heat half of {moreOil} in a non-stick frying pan over a medium heat. {fry filling}. Tip onto a plate.',
      'Wipe the pan with a little more of {moreOil}, swirl in a thin layer of the mixture and cook for 1 minute on each side. Repeat with the rest.',
      'Fill each with {filling+cheese}, fold and warm in the pan for 2 minutes. Serve[ with {anyLeaves}| hot].',
    ],
  },
  'cabbage-pancake': {
    title: ['Japanese pancake with {some cabbage+extra}', 'Crisp {cabbage} wedges'],
    slots: {
      cabbage: star('cabbage chinese-cabbage spring-greens kimchi', 1.3),
      carrot: spare('carrot', 0.4, GRATED),
      extra: spare('ham cooked-prawn surimi', 0.7),
      eggs: need('egg', 1.5, EXACT),
      flour: need(FLOURS, 1.7, EXACT),
      water: need('water', 0.5),
      mayonnaise: spare(MAYONNAISES),
    },
    steps: [
      'Whisk {eggs+flour+water} to a batter. Fold in {cabbage+carrot+extra+anySpringOnion+anyGinger}.',
      `${HEAT_PAN} Press in the mixture, no thicker than a thumb, cover and cook for 6 minutes on each side, until browned and set.`,
      'Drizzle with {soy+mayonnaise}, cut into wedges and serve.',
    ],
  },
  socca: {
    title: 'Socca with {some veg}',
    slots: {
      veg: need(`courgette bell-pepper cherry-tomato mushroom spinach red-onion chard`, 1.5, {
        upTo: 2,
        cut: 'slices',
      }),
      flour: need('gram-flour', 2.4, EXACT),
      water: need('water', 1.3),
      cheese: spare(SALTY_CHEESE),
      oil: need('olive-oil', 3),
    },
    steps: [
      'Whisk {flour+thyme+salt+water} until smooth and leave for 15 minutes.',
      'Meanwhile, heat half of {oil} in a large ovenproof frying pan. {fry veg}. Tip onto a plate.',
      'Heat the rest of {oil}, pour in the batter and cook for 5 minutes, then grill for 5 minutes, until set and blistered.',
      'Top with {veg+cheese+anyOlives} and cut into wedges. Serve with {anyLeaves}.',
    ],
  },
  'soft-cheese-pancakes': {
    title: ['{base} pancakes with {some topping}', '{base} fritters with {some topping}'],
    minutesPerServing: 3,
    slots: {
      base: star('ricotta cottage-cheese buttermilk yogurt', 1.3),
      topping: need(`smoked-salmon avocado ham ${TOMATOES}`),
      egg,
      flour: need(FLOURS, 1.8, EXACT),
      raising: need('baking-powder gluten-free-baking-powder', 0.5, EXACT),
    },
    steps: [
      'Beat {base+egg+anyDill}, then fold in {flour+raising+salt}. Add a splash of water if the batter will not drop from a spoon.',
      'Heat {fat} in a non-stick frying pan over a medium heat. Cook spoonfuls in batches for 2 minutes on each side, until puffed and golden.',
      'Serve warm with {topping+anyLeaves}.',
    ],
  },
  galettes: {
    title: '{some pancakes} with {some filling+cheese}',
    minutesPerServing: 3,
    slots: {
      pancakes: star('buckwheat-pancake pancake'),
      filling: need('ham mushroom spinach leek bacon', 1.2, { upTo: 2 }),
      cheese: nice('cheddar goat-s-cheese reblochon brie', 1.2),
    },
    steps: [
      'Heat {fat} in a large frying pan over a medium heat. {fry filling}. Tip onto a plate.',
      'Lay {pancakes} in the pan one at a time, top with {filling+cheese} and heat for 3 minutes, until crisp underneath.',
      'Fold in the edges and serve[ with {anyLeaves}| hot].',
    ],
  },
});
