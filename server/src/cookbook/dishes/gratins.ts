import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  BUTTERS,
  CORN,
  CREAMS,
  FISH_FILLETS,
  FLOURS,
  MELTING_CHEESE,
  MILKS,
  MINCE,
  POTATOES,
  SALAD_LEAVES,
  SHORT_PASTA,
  SUMMER_VEG,
  TOMATOES,
} from './families';

const cheese = need(MELTING_CHEESE, 1.3);
const topping = nice('cheddar mozzarella parmesan');
const WHITE_SAUCE = {
  milk: need(MILKS, 2, { exact: true }),
  flour: need(FLOURS, 0.5, { exact: true }),
  butter: need(`olive-oil ${BUTTERS}`, 1.5, { exact: true }),
};
const MAKE_SAUCE =
  'Heat {butter} in a saucepan and stir in {flour} for 1 minute. Whisk in {milk} little by little and simmer for 4 minutes, until thick.';
const SERVE = 'Serve with {anyLeaves}.';

export const GRATINS = dishesOf('gratin', {
  'vegetable-gratin': {
    title: ['{veg+meat} gratin', '{veg} bake'],
    oven: 200,
    slots: {
      veg: star(
        'cauliflower broccoli leek fennel chard brussels-sprout chicory marrow salsify kohlrabi',
        2.2,
        { upTo: 2, cut: 'chunks' },
      ),
      meat: spare('ham sliced-chicken sliced-turkey'),
      cheese,
      ...WHITE_SAUCE,
      crumbs: spare(`${BREADS} breadcrumbs`, 0.3, { cut: 'grated' }),
    },
    steps: [
      'Bring a large pan of water to the boil. {boil veg}. Drain very well and tip into a baking dish[ with {meat}].',
      `${MAKE_SAUCE} Stir in half of {cheese}. Season with {bare anyMustard+salt+pepper}.`,
      `Pour the sauce into the dish and scatter with [{crumbs} and ]the rest of {cheese}. Bake for 20 minutes, until golden and bubbling. ${SERVE}`,
    ],
  },
  'cheese-pasta-bake': {
    title: '{pasta} and {cheese} bake[ with {some meat+veg}]',
    oven: 200,
    slots: {
      cheese: need('cheddar vegan-cheese reblochon', 1.6),
      pasta: need(`${SHORT_PASTA} cooked-pasta`, 0.9),
      veg: spare('broccoli cauliflower leek peas spinach squash', 1.2, { upTo: 2 }),
      meat: spare('ham cooked-chicken tinned-tuna', 0.8),
      ...WHITE_SAUCE,
    },
    steps: [
      'Bring a large pan of water to the boil. {boil pasta+veg}. Drain.',
      `${MAKE_SAUCE} Stir in most of {cheese}. Season with {bare anyMustard+salt+pepper}.`,
      `Mix the sauce with {pasta+veg+meat} in a baking dish and top with the rest of {cheese}. Bake for 20 minutes, until golden and piping hot. ${SERVE}`,
    ],
  },
  'tomato-pasta-bake': {
    title: 'Baked {pasta} with {some main+veg}',
    oven: 200,
    slots: {
      veg: need(`${SUMMER_VEG} mushroom spinach ${CORN}`, 1.3, { upTo: 3 }),
      main: spare('tinned-tuna sausage chorizo cooked-chicken ham minced-beef', 0.8),
      pasta: need(`${SHORT_PASTA} cooked-pasta gnocchi ravioli`, 0.9),
      tomatoes: need('tinned-tomatoes tomato-sauce'),
      topping,
    },
    steps: [
      'Heat {oil} in a wide pan over a medium heat. {fry main+anyOnion+veg}. Add {tomatoes+anyGarlic+oregano} and simmer for 8 minutes. Season with {seasoning}.',
      'Meanwhile, {precook pasta}.',
      'Mix {pasta} with the sauce in a baking dish. Scatter with {topping}. Bake for 15 minutes, until browned and piping hot.',
    ],
  },
  'potato-gratin': {
    title: ['{potato+roots} gratin[ with {some meat}]', 'Layered {potato+roots} bake'],
    oven: 180,
    slots: {
      potato: need('potato sweet-potato', 1.6, { cut: 'slices' }),
      roots: spare('celeriac parsnip turnip swede jerusalem-artichoke leek fennel squash kohlrabi', 1, {
        cut: 'slices',
      }),
      cream: need('cream creme-fraiche oat-cream soya-cream', 1.5),
      milk: need(MILKS, 1.2, { exact: true }),
      meat: spare('ham smoked-salmon'),
      topping: spare('cheddar parmesan'),
      leaves: nice(SALAD_LEAVES),
    },
    steps: [
      'Warm {cream+milk+anyGarlic+thyme+salt+pepper} in a large saucepan. Add {potato+roots} and simmer gently for 8 minutes, stirring so that nothing sticks.',
      'Tip into a baking dish[, tuck in {meat}] and press level. Scatter with {topping}.',
      'Bake for 40 minutes, until golden and a knife slides in easily. Serve[ with {leaves}| hot].',
    ],
  },
  'mountain-bake': {
    title: '{potato}[ and {one extra}] bake with melted {cheese}',
    oven: 200,
    slots: {
      cheese: star('reblochon brie', 1.5),
      potato: need(`${POTATOES} cooked-potato`, 1.6),
      extra: nice('bacon mushroom ham leek', 1.2, { upTo: 2 }),
      cream: spare(CREAMS, 0.7),
    },
    steps: [
      'Heat {oil} in a large frying pan over a medium heat. {fry potato+slicedOnion+extra}.',
      'Stir in {anyWine+cream+pepper}. Tip into a baking dish and cover with {cheese}.',
      `Bake for 18 minutes, until golden and bubbling. ${SERVE}`,
    ],
  },
  'mash-topped-mince': {
    title: ['{mince} and {one veg} cottage pie', '{mince} and {one veg} bake with a mash top'],
    oven: 200,
    slots: {
      mince: need(`minced-beef cooked-lentils ${MINCE} soya-mince duck-confit roast-beef`),
      veg: need('carrot mushroom leek celery peas frozen-vegetables', 1.2, { upTo: 3 }),
      potato: need('potato sweet-potato', 1.5, { cut: 'chunks' }),
      roots: spare('parsnip celeriac swede', 0.6),
      puree: nice('tomato-puree'),
      stock: need('water beef-stock vegetable-stock', 1, { exact: true }),
      cheese: spare('cheddar', 0.7),
      milk: spare(MILKS, 0.4),
    },
    steps: [
      'Heat {oil} in a wide pan over a medium-high heat. {fry mince+onion+veg}. Stir in {puree+thyme+stock} and simmer for 12 minutes. Season with {seasoning}.',
      'Meanwhile, bring a pan of water to the boil. {boil potato+roots}. Drain and mash[ with {milk}].',
      'Spoon the filling into a baking dish, cover with the mash and rough it up with a fork. Scatter with {cheese}. Bake for 25 minutes, until golden.',
    ],
  },
  'fish-pie': {
    title: ['{fish} pie[ with {some veg}]', '{fish} bake with a mash top'],
    oven: 200,
    slots: {
      fish: star('white-fish salmon smoked-haddock prawn seafood', 1, { upTo: 3 }),
      veg: spare('peas spinach sweetcorn', 0.8),
      potato: need('potato', 1.5, { cut: 'chunks' }),
      ...WHITE_SAUCE,
      cheese: spare('cheddar', 0.6),
    },
    steps: [
      'Bring a pan of water to the boil. {boil potato}. Drain and mash.',
      `${MAKE_SAUCE} Season with {bare anyMustard+salt+pepper}.`,
      'Fold in {fish+veg+anyDill} and spoon into a baking dish. Cover with the mash[ and {cheese}].',
      'Bake for 30 minutes, until golden on top and cooked through in the middle.',
    ],
  },
  lasagne: {
    title: ['{mince+veg} lasagne', 'Layered {mince+veg} bake'],
    oven: 190,
    slots: {
      veg: need(`${SUMMER_VEG} mushroom spinach squash`, 1.4, { upTo: 3 }),
      base: spare('carrot celery', 0.4),
      mince: spare(`${MINCE} cooked-lentils soya-mince`, 0.8),
      sheets: need('lasagne-sheet'),
      tomatoes: need('tinned-tomatoes tomato-sauce'),
      white: need('ricotta creme-fraiche mascarpone cottage-cheese cheese-sauce oat-cream'),
      topping,
    },
    steps: [
      'Heat {oil} in a wide pan over a medium-high heat. {fry mince+anyOnion+base+veg}.',
      'Add {tomatoes+anyGarlic+oregano} with a good splash of water and simmer for 10 minutes. Season with {seasoning}.',
      'Layer the sauce, {sheets} and spoonfuls of {white} in a baking dish, ending with {white}. Scatter with {topping}.',
      `Bake for 35 minutes, until a knife slides through. ${SERVE}`,
    ],
  },
  parmigiana: {
    title: '{one veg} baked with {tomatoes} and {cheese}',
    oven: 200,
    slots: {
      veg: star('aubergine courgette', 2, { upTo: 2, cut: 'slices' }),
      tomatoes: need('tinned-tomatoes tomato-sauce'),
      cheese: need('mozzarella vegan-cheese feta goat-s-cheese'),
    },
    steps: [
      'Brush {veg} with {moreOil}, spread over baking trays and roast for 20 minutes, until soft.',
      'Meanwhile, simmer {tomatoes+anyGarlic+oregano+salt} for 10 minutes, until thick.',
      'Layer the slices in a baking dish with the sauce and {cheese+anyBasil}. Top with {anyParmesan}.',
      'Bake for 25 minutes, until bubbling. Serve[ with {bread}| hot].',
    ],
  },
  'savoury-bread-bake': {
    title: '{bread} baked with {some extra+cheese}',
    oven: 180,
    slots: {
      bread: star(
        `${BREADS} croissant brioche challah bagel english-muffin burger-bun hot-dog-bun milk-roll`,
        1.2,
      ),
      extra: need('leek mushroom spinach ham bacon asparagus', 1.1, { upTo: 2 }),
      cheese: need('cheddar vegan-cheese goat-s-cheese brie reblochon'),
      eggs: need('egg', 1.3, { exact: true }),
      milk: need(MILKS, 1.5, { exact: true }),
    },
    steps: [
      'Beat {eggs+milk+anyMustard+salt+pepper} in a baking dish. Press in {bread} and leave to soak for 10 minutes.',
      'Meanwhile, heat {fat} in a frying pan over a medium heat. {fry extra}.',
      `Fold {extra} into the dish and top with {cheese}. Bake for 30 minutes, until puffed and set. ${SERVE}`,
    ],
  },
  'crusted-fish': {
    title: 'Crisp-topped {fish} on {some veg}',
    oven: 200,
    slots: {
      fish: star(FISH_FILLETS, 1, { cut: 'whole' }),
      crumbs: need(`breadcrumbs gluten-free-breadcrumbs ${BREADS}`, 0.6, { cut: 'grated' }),
      veg: need(`leek courgette ${TOMATOES} spinach fennel`, 1.5, { upTo: 2 }),
      beans: nice('white-beans'),
    },
    steps: [
      'Heat half of {moreOil} in an ovenproof pan over a medium heat. {fry veg+beans}. Season with {seasoning}.',
      'Rub {crumbs+anyDill} with the rest of {moreOil}. Lay {fish} in the pan and press the mixture on top.',
      'Bake for 14 minutes, until golden above and opaque in the middle. Sprinkle with {anyLemon}.',
    ],
  },
});
