import { dishesOf, need, nice, spare, star } from './dish';
import {
  BOILED_EGGS,
  BREADS,
  CHICKEN,
  COOL_TOPPINGS,
  CRUNCHY_VEG,
  DARK_BEANS,
  GRAINS,
  MAYONNAISES,
  PALE_BEANS,
  POTATOES,
  SALAD_LEAVES,
  SALAD_VEG,
  SALTY_CHEESE,
  SHORT_PASTA,
  SOY_SAUCES,
  TOMATOES,
  YOGURTS,
} from './families';

export const SLICED = { cut: 'slices' } as const;
export const leaves = need(SALAD_LEAVES, 1.2, { upTo: 2 });
export const DRESSING = 'Whisk {moreOil+acid+anyMustard+salt+pepper} in a large bowl.';
export const WITH_BREAD = 'Serve[ with {bread}| at once].';

export const SALADS = dishesOf('salad', {
  'village-salad': {
    title: '{one tomatoes} and {one veg} salad with {some main}',
    slots: {
      tomatoes: need(TOMATOES, 1.2, { upTo: 2, cut: 'chunks' }),
      veg: need('cucumber bell-pepper', 1.3, { upTo: 2, cut: 'chunks' }),
      main: need('feta chickpeas', 1.3),
      leaves: spare('lettuce', 0.7),
      bread: nice(`${BREADS} flatbread`, 1, { cut: 'whole' }),
    },
    steps: [
      'Whisk {moreOil+acid+oregano+pepper} in a large bowl.',
      'Add {tomatoes+veg+anyRawOnion+anyOlives}, toss and leave for 5 minutes to draw out the juices.',
      `Fold in {leaves}. Top with {main+anyMint}. ${WITH_BREAD}`,
    ],
  },
  panzanella: {
    title: 'Tuscan {one tomatoes} and {bread} salad',
    slots: {
      bread: star(BREADS, 1.3),
      tomatoes: need(TOMATOES, 1.6, { upTo: 2, cut: 'chunks' }),
      veg: spare('cucumber bell-pepper roasted-pepper celery', 1, { upTo: 2 }),
      main: nice('mozzarella white-beans tinned-tuna feta'),
      oil: need('olive-oil', 3),
    },
    steps: [
      'Toss {tomatoes+anyRawOnion+acid+salt} with half of {oil} and leave for 10 minutes, until juicy.',
      'Meanwhile, fry {bread} in the rest of {oil} for 5 minutes, until golden at the edges.',
      'Toss {bread+veg+anyOlives} through {tomatoes} and leave for 5 minutes to soak. Serve[ topped with {main+anyBasil}| at room temperature].',
    ],
  },
  'riviera-salad': {
    title: '{fish}, {potato} and {one green} salad',
    slots: {
      fish: need('tinned-tuna tinned-sardines tinned-mackerel tinned-salmon'),
      potato: need(`new-potato ${POTATOES}`, 1.2, { cut: 'chunks' }),
      green: need('green-beans asparagus broad-beans'),
      eggs: spare(BOILED_EGGS),
      veg: spare(`${TOMATOES} bell-pepper radish cucumber`, 1, { upTo: 2, ...SLICED }),
    },
    steps: [
      'Bring a pan of water to the boil. {boil potato+green}. Drain and leave to cool a little.',
      'Meanwhile, {cook eggs}.',
      `${DRESSING} Toss in {potato+green+veg+anyLeaves}.`,
      'Top with {fish+eggs+anyOlives} and serve.',
    ],
  },
  'crouton-salad': {
    title: '{main} and {one leaves} salad with crisp {bread}',
    slots: {
      leaves: need(`lettuce ${SALAD_LEAVES}`, 1.5),
      main: need(`${CHICKEN} chickpeas bacon cooked-chicken prawn`, 1, SLICED),
      bread: need(BREADS, 0.7),
      dressing: need(`${YOGURTS} ${MAYONNAISES} caesar-dressing ranch-dressing`),
      anchovy: spare('anchovy', 0.5),
    },
    steps: [
      'Fry {bread} in half of {moreOil} for 4 minutes, until crisp. Tip onto a plate.',
      'Heat the rest of {moreOil} in the same pan. {fry main}.',
      'In a large bowl, whisk {dressing+anchovy+acid+mustard} with a spoonful of water. Season with {seasoning}. Toss in {leaves}.',
      'Top with {main+bread+anyParmesan} and serve at once.',
    ],
  },
  'bistro-salad': {
    title: 'Warm {one leaves} salad with {some hot} and poached {some eggs}',
    slots: {
      leaves: star(`${SALAD_LEAVES} dandelion-leaves escarole chicory`, 1.4, { upTo: 2 }),
      hot: need('bacon mushroom black-pudding asparagus chorizo'),
      eggs: need('egg', 1.5),
      bread: need(BREADS, 0.8),
    },
    steps: [
      'Heat half of {moreOil} in a frying pan over a medium heat. {fry hot}. Add {bread} and fry for 3 minutes, until crisp.',
      'Meanwhile, poach {eggs} in barely simmering water for 4 minutes, until the whites are set.',
      'Toss {leaves} with the rest of {moreOil+acid+anyMustard}. Tip over everything from the frying pan and top with {eggs+anyParsley}.',
    ],
  },
  'herb-and-grain-salad': {
    title: '{grain} salad with {one veg} and lots of {some herbs}',
    slots: {
      herbs: star('parsley mint coriander dill herbs', 3, { upTo: 2 }),
      grain: need(`bulgur ${GRAINS}`),
      veg: need(`${TOMATOES} cucumber bell-pepper radish pomegranate`, 1.6, { upTo: 3 }),
      main: nice('chickpeas feta cooked-chicken tinned-tuna', 0.8),
    },
    steps: [
      '{precook grain} and leave to cool for 5 minutes.',
      'Whisk {moreOil+lemon+salt+pepper} in a large bowl.',
      'Toss in {grain+veg+anyRawOnion+herbs}. Fold in {main}. Leave for 5 minutes before serving.',
    ],
  },
  'lentil-salad': {
    title: '{lentils} and {one veg} salad[ with {some topping}]',
    slots: {
      veg: need(`cooked-beetroot ${TOMATOES} celery bell-pepper roasted-pepper cucumber radish`, 1.4, {
        upTo: 2,
      }),
      lentils: need('cooked-lentils lentils', 1.2),
      topping: nice(`${SALTY_CHEESE} avocado smoked-mackerel ham hard-boiled-egg`),
    },
    steps: [
      '{cook lentils}.',
      `${DRESSING} Stir in {lentils+anyRawOnion} and leave for 5 minutes to drink it up.`,
      'Fold in {veg+anyLeaves+anyParsley}. Top with {topping+anyNuts}. Serve[ with {anyBread}| at room temperature].',
    ],
  },
  'potato-salad': {
    title: '{potato} and {one veg} salad with {some main}',
    slots: {
      main: need(
        'smoked-mackerel ham white-beans smoked-salmon rollmop roast-beef pastrami cooked-chicken hard-boiled-egg surimi',
      ),
      potato: need(`new-potato ${POTATOES} cooked-potato`, 1.5, { cut: 'chunks' }),
      veg: need('cucumber radish celery cooked-beetroot apple fennel watercress', 1.2, {
        upTo: 2,
        ...SLICED,
      }),
      dressing: need(`${COOL_TOPPINGS} ${MAYONNAISES} buttermilk`),
      sharp: nice('mustard vinegar horseradish-sauce'),
      pickles: spare('gherkin capers'),
    },
    steps: [
      'Bring a pan of water to the boil. {boil potato}. Drain and leave to cool for 5 minutes.',
      'Mix {dressing+sharp+pickles+salt+pepper} in a large bowl. Fold in {potato+veg+anyRawOnion}.',
      'Top with {main+anyDill} and serve just warm.',
    ],
  },
  'pasta-salad': {
    title: '{base} tossed with {some main+veg}',
    slots: {
      base: need(`${SHORT_PASTA} cooked-pasta orzo`),
      veg: need(
        `${TOMATOES} cucumber bell-pepper sweetcorn artichoke-heart roasted-pepper sun-dried-tomato rocket`,
        1.7,
        { upTo: 3 },
      ),
      main: need(
        'mozzarella white-beans feta tinned-tuna ham salami cooked-chicken sliced-chicken sliced-turkey surimi',
      ),
    },
    steps: [
      '{precook base} and leave to cool for 5 minutes.',
      `${DRESSING} Toss in {base+veg+anyOlives}.`,
      'Fold in {main+anyBasil} and serve cool.',
    ],
  },
  'bean-salad': {
    title: '[{main} and ]{beans} salad with {some veg}',
    slots: {
      beans: need(`${PALE_BEANS} ${DARK_BEANS}`, 1.2),
      veg: need(`${SALAD_VEG} celery sweetcorn palm-heart`, 1.8, { upTo: 3 }),
      main: spare('tinned-tuna feta tinned-sardines cooked-chicken hard-boiled-egg'),
    },
    steps: [
      `${DRESSING} Stir in {beans+anyRawOnion+oregano} and leave for 5 minutes.`,
      'Fold in {veg+anyLeaves+anyMint}. Top with {main}. Serve with {bread}.',
    ],
  },
  'chopped-salad': {
    title: 'Big {one leaves} salad with {some main+eggs+cheese}',
    slots: {
      leaves: star(SALAD_LEAVES, 1.6, { upTo: 2 }),
      main: need('ham chickpeas cooked-chicken sliced-chicken sliced-turkey roast-beef prosciutto salami'),
      veg: nice(`${TOMATOES} ${SALAD_VEG} sweetcorn`, 1.5, { upTo: 3 }),
      eggs: spare(BOILED_EGGS),
      cheese: spare('cheddar blue-cheese feta cottage-cheese', 1, SLICED),
      shoots: spare('cress pea-shoots alfalfa-sprouts croutons'),
    },
    steps: [
      '{cook eggs}.',
      `${DRESSING} Toss in {leaves+veg}.`,
      `Arrange {main+eggs+cheese+shoots} on top. ${WITH_BREAD}`,
    ],
  },
  'thai-salad': {
    title: 'Thai-style {main} and {one fruit+veg} salad',
    slots: {
      main: need(`steak tofu ${CHICKEN} prawn duck-breast minced-pork minced-chicken squid`, 1, SLICED),
      veg: need(`cucumber ${CRUNCHY_VEG} lettuce`, 1.6, { upTo: 3, ...SLICED }),
      fruit: spare('mango papaya pineapple grapefruit lychee'),
      sauce: need(`${SOY_SAUCES} fish-sauce`),
      lime: need('lime lime-juice'),
      nuts: spare('peanut cashew'),
    },
    steps: [
      '{cook rice}. Cover to keep warm{if rice}.',
      'Stir together {lime+sauce+honey+chilli} in a large bowl. Toss in {veg+fruit+anyRawOnion}.',
      'Heat {wokOil} in a wok over a high heat. {stir-fry main}.',
      'Toss {main+anyAsianHerb+nuts} through the salad. Serve[ with {rice}| at once].',
    ],
  },
  'warm-cheese-salad': {
    title: '{one leaves} salad with grilled {cheese}',
    slots: {
      cheese: star('goat-s-cheese brie', 1.5),
      leaves,
      bread: need(BREADS, 1, SLICED),
      extra: spare(`${TOMATOES} apple pear fig cooked-beetroot grape`, 1, SLICED),
      drizzle: spare('honey'),
    },
    steps: [
      'Toast {bread}, top with {cheese+drizzle} and grill for 3 minutes, until melting and browned.',
      `${DRESSING} Toss in {leaves+extra+anyNuts}.`,
      'Pile onto plates and lay the hot slices on top.',
    ],
  },
});
