import { dishesOf, need, nice, spare, star } from './dish';
import { BERRIES, BUTTERS, FLOURS, MILKS, STONE_FRUIT, TROPICAL_FRUIT, YOGURTS } from './families';

const EXACT = { exact: true };
const BAKING_FRUIT = `apple pear cooking-apple rhubarb ${STONE_FRUIT} ${BERRIES} blackcurrant redcurrant gooseberry cranberry frozen-berries`;
const RAW_FRUIT = `banana ${BERRIES} ${STONE_FRUIT} ${TROPICAL_FRUIT} fig grape orange clementine pomegranate`;
const sugar = need('sugar', 2, EXACT);
const syrup = nice('sugar honey maple-syrup');
const egg = need('egg', 0.5, EXACT);

export const DESSERTS = dishesOf('dessert', {
  crumble: {
    title: ['{fruit} crumble', 'Baked {some fruit} with a crisp top'],
    oven: 190,
    slots: {
      fruit: need(BAKING_FRUIT, 1.8, { upTo: 2 }),
      flour: need(FLOURS, 1.3, EXACT),
      butter: need(BUTTERS, 2.5, EXACT),
      sugar: need('sugar', 4, EXACT),
      crunch: spare('oats almond hazelnut walnut', 0.6),
    },
    steps: [
      'Toss {fruit+cinnamon} with half of {sugar} in a small baking dish.',
      'Rub {butter} into {flour} until sandy, with a few larger lumps. Stir in [{crunch} and ]the rest of {sugar} and scatter over the dish.',
      'Bake for 30 minutes, until golden and bubbling.',
    ],
  },
  compote: {
    title: 'Warm stewed {some fruit}[ with {topping}]',
    slots: {
      fruit: need(`${BAKING_FRUIT} quince fig`, 2, { upTo: 2 }),
      topping: nice(`${YOGURTS} custard rice-pudding semolina-pudding ice-cream`, 1.2),
      sugar,
      water: need('water', 0.25),
    },
    steps: [
      'Warm {sugar+cinnamon+water} in a saucepan. {simmer fruit}.',
      'Leave to cool for 5 minutes, then spoon into bowls[ with {topping}].',
    ],
  },
  'fruit-layers': {
    title: '{some fruit} layered with {some crunch+base}',
    slots: {
      fruit: need(
        `${RAW_FRUIT} fruit-salad fruit-cocktail apple-compote fruit-compote tinned-peaches tinned-pears tinned-apricots`,
        1.3,
        { upTo: 2 },
      ),
      base: need(
        `${YOGURTS} fruit-yogurt custard pastry-cream rice-pudding semolina-pudding mascarpone whipped-cream clotted-cream ice-cream`,
        1.6,
      ),
      crunch: spare('granola biscuit cake'),
    },
    steps: ['Spoon {crunch+base+fruit} into glasses in layers.', 'Chill for 10 minutes before serving.'],
  },
  'fruit-bowl': {
    title: '{fruit} salad with {sour+herb}',
    slots: {
      fruit: need(`pineapple ${RAW_FRUIT} apple pear melon watermelon grapefruit`, 1.6, { upTo: 4 }),
      sour: need('lime lemon orange-juice'),
      herb: spare('mint lemon-balm', 0.4),
      syrup,
    },
    steps: [
      'Stir {sour+syrup} in a serving bowl and gently turn {fruit} in it.',
      'Leave for 10 minutes to draw out the juices. Scatter with {herb}.',
    ],
  },
  'banana-pancakes': {
    title: ['{banana} pancakes', '{banana} fritters'],
    minutesPerServing: 3,
    slots: {
      banana: star('banana', 1, { cut: 'grated' }),
      flour: need(FLOURS, 1.7, EXACT),
      milk: need(`${MILKS} buttermilk`, 0.6, EXACT),
      raising: need('baking-powder gluten-free-baking-powder', 0.7, EXACT),
      berries: spare(BERRIES),
      butter: need('vegetable-oil butter'),
    },
    steps: [
      'Whisk {banana+milk+flour+raising+cinnamon} to a thick batter.',
      'Heat {butter} in a non-stick frying pan over a medium heat. Cook spoonfuls in batches for 2 minutes on each side, until puffed and golden.',
      'Serve warm[, with {berries}].',
    ],
  },
  clafoutis: {
    title: ['{fruit} clafoutis', 'Baked {fruit} pudding'],
    oven: 180,
    slots: {
      fruit: star(`${STONE_FRUIT} pear raspberry blueberry blackberry fig`, 1.4),
      egg: need('egg', 1, EXACT),
      milk: need(MILKS, 1, EXACT),
      flour: need(FLOURS, 0.7, EXACT),
      sugar,
      butter: need('vegetable-oil butter', 0.5, EXACT),
    },
    steps: [
      'Grease a small baking dish with {butter} and spread {fruit} in it.',
      'Whisk {egg+sugar+flour}, then {milk}, until smooth. Pour into the dish.',
      'Bake for 30 minutes, until puffed and just set. Serve warm.',
    ],
  },
  'fruit-tart': {
    title: ['Rustic {fruit} tart', '{some fruit} baked in {pastry}'],
    oven: 190,
    slots: {
      pastry: star('sweet-pastry'),
      fruit: need(`apple pear cooking-apple rhubarb ${STONE_FRUIT}`, 1.3),
      sugar,
    },
    steps: [
      'Unroll {pastry} onto a lined baking tray.',
      'Toss {fruit} with {sugar+cinnamon}, heap in the middle and fold the edges in.',
      'Bake for 35 minutes, until golden and bubbling.',
    ],
  },
  'pudding-with-fruit': {
    title: '{pudding} with {some fruit}',
    slots: {
      pudding: star('cheesecake'),
      fruit: need(`strawberry ${BERRIES} orange cherry mango`, 0.8),
      sugar: nice('sugar', 0.5),
    },
    steps: [
      'Toss {fruit} in a bowl[ with {sugar}] and leave for 10 minutes, until juicy.',
      'Share out {pudding} and spoon {fruit} alongside.',
    ],
  },
  'bread-pudding': {
    title: 'Baked {bread} pudding[ with {some extra}]',
    oven: 180,
    slots: {
      bread: star('brioche challah raisin-bread croissant milk-roll', 1),
      milk: need(MILKS, 1.4, EXACT),
      egg,
      sugar,
      extra: spare('raisins chocolate banana apple pear blueberry raspberry'),
    },
    steps: [
      'Whisk {egg+milk+sugar+cinnamon} in a small baking dish.',
      'Press in {bread+extra} and leave to soak for 15 minutes.',
      'Bake for 25 minutes, until golden and just set.',
    ],
  },
  'caramelised-fruit': {
    title: 'Caramelised {some fruit}[ with {some side}]',
    slots: {
      fruit: need('banana pineapple apple pear peach plum apricot fig', 1.3, { cut: 'chunks' }),
      side: nice(`${YOGURTS} ice-cream waffle pancake cake custard creme-fraiche`),
      sugar,
      butter: need(BUTTERS),
    },
    steps: [
      'Melt {butter+sugar} in a frying pan over a medium heat for 2 minutes, until bubbling.',
      '{fry fruit}.',
      'Dust with {cinnamon}. Serve warm[ with {side}], spooning over the juices.',
    ],
  },
});
