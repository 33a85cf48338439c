import { dishesOf, need, nice, spare, star } from './dish';
import {
  BOILED_EGGS,
  BREADS,
  CHICKEN,
  LEAFY_GREENS,
  MAYONNAISES,
  PALE_BEANS,
  POTATOES,
  RICE,
  SALAD_LEAVES,
  SALAD_VEG,
  SIDE_VEG,
  WOK_VEG,
} from './families';

const SLICED = { cut: 'slices' } as const;
const salad = need(`${SALAD_LEAVES} ${SALAD_VEG} chicory fennel`, 1.8, { upTo: 3, ...SLICED });
const greens = need(SIDE_VEG, 1.5, { upTo: 2 });
const DRESS_SALAD = 'Just before serving, toss {salad} with {oil+acid+salt}.';
const BOIL_GREENS =
  'Meanwhile, bring a pan of water to the boil. {boil greens}. Drain and toss with {fat+pepper}.';
const BAKE_POTATOES =
  'Rub {potato} with {oil+salt} and bake for 1 hour, until crisp outside and soft within.';
const bakingPotato = need('potato sweet-potato', 1.8, { cut: 'whole' });

/** Ready-made food, with something fresh beside it. */
export const SIMPLE_SUPPERS = dishesOf('other', {
  'warmed-with-salad': {
    title: '{some main} with {salad} salad',
    oven: 190,
    slots: { main: star('quiche pizza lasagne fishcake'), salad },
    steps: ['{cook main}.', DRESS_SALAD],
  },
  'warmed-with-greens': {
    title: '{some main} with {some greens}',
    oven: 190,
    slots: { main: star('cottage-pie lasagne quiche'), greens },
    steps: ['{cook main}.', BOIL_GREENS, 'Leave {main} to settle for 3 minutes, then serve with {greens}.'],
  },
  'crumbed-with-wedges': {
    title: '{some main} with roast {some potato+greens}',
    oven: 200,
    slots: {
      main: star('fishcake chicken-nugget schnitzel'),
      potato: need(`${POTATOES} sweet-potato`, 1.4, { cut: 'chunks' }),
      greens,
      dip: spare(`ketchup tartare-sauce ${MAYONNAISES}`),
    },
    steps: [
      'Mix {oil+paprika+salt} in a roasting tin. {roast potato}.',
      'Meanwhile, on a second tray, {cook main}.',
      'Meanwhile, bring a pan of water to the boil. {boil greens}. Drain.',
      'Serve everything together[, with {dip}].',
    ],
  },
  'stew-with-potatoes': {
    title: '{main} with {some potato+greens}',
    slots: { main: star('stew'), potato: need(POTATOES, 1.2, { cut: 'chunks' }), greens: spare(SIDE_VEG) },
    steps: [
      'Bring a pan of water to the boil. {boil potato+greens}. Drain.',
      'Meanwhile, {cook main}.',
      'Serve together[, scattered with {anyParsley}].',
    ],
  },
  'curry-with-rice': {
    title: '{main} with {rice}[ and {some greens}]',
    slots: { main: star('curry'), rice: need(`${RICE} naan`), greens: spare('spinach peas green-beans') },
    steps: [
      '{cook main}. {simmer greens}.',
      'Meanwhile, {cook rice}.',
      'Serve with {rice}[, topped with {anyYogurt+anyCoriander}].',
    ],
  },
  'pan-warmed-with-salad': {
    title: '{main} with {salad} salad',
    slots: { main: star('cassoulet'), salad },
    steps: ['{cook main}.', DRESS_SALAD],
  },
  'takeaway-refreshed': {
    title: '{main} with extra {some veg}',
    slots: { main: star('fried-rice'), veg: need(WOK_VEG, 1, { upTo: 2, ...SLICED }) },
    steps: [
      'Heat {wokOil} in a wok over a high heat. {stir-fry veg}.',
      '{stir-fry main}.',
      'Serve at once[, finished with {anySpringOnion+anyLime}].',
    ],
  },
  'soup-and-toast': {
    title: '{soup} with [{cheese} on ]{bread}',
    slots: {
      soup: star('soup'),
      bread: need(BREADS, 1.2, SLICED),
      cheese: nice('cheddar goat-s-cheese brie reblochon'),
    },
    steps: [
      '{cook soup}.',
      'Toast {bread}. Top with {cheese} and grill for 3 minutes, until bubbling.',
      'Ladle {soup} into bowls[, scatter with {anyParsley}] and serve with {bread}.',
    ],
  },
  'beans-with-garlic-bread': {
    title: '{some beans} and {some greens} in {tomatoes} sauce, with {bread}',
    oven: 200,
    slots: {
      bread: star('garlic-bread'),
      beans: need(PALE_BEANS),
      greens: need(`${LEAFY_GREENS} courgette`),
      tomatoes: need('tinned-tomatoes tomato-sauce'),
    },
    steps: [
      'Simmer {tomatoes+oil+oregano} in a wide pan for 8 minutes. {simmer beans+greens}. Season with {seasoning}.',
      'Meanwhile, {cook bread}.',
      'Serve in bowls, with {bread} for scooping.',
    ],
  },
  'topped-salad': {
    title: '{salad} with golden {some main}',
    slots: { salad: star('greek-salad'), main: need(`${CHICKEN} chickpeas prawn`) },
    steps: [
      'Toss {main} with {oil+oregano+salt}. Heat a frying pan over a medium-high heat. {fry main}.',
      'Share {salad} between plates and top with {main}. Serve with {bread}.',
    ],
  },
  'cold-soup-supper': {
    title: '{soup} with {some topping+salad}',
    slots: {
      soup: star('gazpacho ajo-blanco'),
      salad: need('cucumber bell-pepper avocado', 0.8),
      topping: spare('feta prosciutto hard-boiled-egg'),
      bread: need(BREADS, 1.2, SLICED),
    },
    steps: [
      'Toast {bread} and drizzle with {oil}.',
      'Pour {soup} into cold bowls, top with {salad+topping+anyBasil} and serve with {bread}.',
    ],
  },
  'jacket-potatoes': {
    title: 'Baked {some potato} with {some filling}',
    oven: 200,
    slots: {
      filling: star(
        'coleslaw cottage-cheese egg-mayonnaise cream-cheese garlic-and-herb-cheese sour-cream hummus guacamole tzatziki',
        1.3,
      ),
      potato: bakingPotato,
      salad,
    },
    steps: [
      BAKE_POTATOES,
      'Split open, fluff the insides with a fork and spoon in {filling}. Scatter with {anySpringOnion+anyParsley}. Season with {bare pepper}.',
      'Serve with {salad}.',
    ],
  },
  'loaded-potatoes': {
    title: 'Jacket {some potato} with {some beans+cheese}',
    oven: 200,
    slots: { beans: need('baked-beans chilli-con-carne'), potato: bakingPotato, cheese: nice('cheddar') },
    steps: [
      BAKE_POTATOES,
      '{cook beans}.',
      'Split {potato} and top with {beans+cheese}. Serve with {anyLeaves}.',
    ],
  },
  mezze: {
    title: '{dip} with {some dippers} and warm {bread}',
    slots: {
      dip: star('hummus tzatziki taramasalata guacamole dip', 1.6),
      dippers: need('carrot cucumber bell-pepper radish celery cherry-tomato', 1.8, {
        upTo: 3,
        cut: 'chunks',
      }),
      bread: need(`pitta gluten-free-bread flatbread ${BREADS}`, 1.3, { cut: 'whole' }),
      extra: spare('feta hard-boiled-egg olive', 1.5, { upTo: 2 }),
    },
    steps: [
      'Brush {bread} with {oil+oregano} and grill for 3 minutes, until warm and crisp at the edges.',
      'Spoon {dip} into a bowl and set it on a board with {dippers+extra+bread} around it.',
    ],
  },
  'cold-plate': {
    title: '{some main} with {some salad} and {bread}',
    slots: {
      main: star('pate potato-salad salami prosciutto', 1.2),
      salad,
      bread: need(BREADS, 1.2, SLICED),
      cheese: spare('brie goat-s-cheese blue-cheese hard-boiled-egg'),
      pickles: spare('gherkin olive'),
    },
    steps: ['Toast {bread}.', DRESS_SALAD, 'Set out with {main+cheese+pickles}.'],
  },
  'snacks-with-salad': {
    title: '{some main} with {rice} and {one salad} salad',
    oven: 200,
    slots: {
      main: star('samosa spring-roll'),
      salad: need('cucumber carrot lettuce red-cabbage radish', 1.6, { upTo: 3, ...SLICED }),
      rice: need(RICE),
      dip: spare('sweet-chilli-sauce chutney'),
    },
    steps: [
      '{cook main}.',
      'Meanwhile, {cook rice}.',
      'Toss {salad+lime+anyMint+salt} together and serve with {main+rice+dip}.',
    ],
  },
  'eggs-and-chips': {
    title: '{some eggs} and {some chips} with {some greens}',
    oven: 220,
    slots: {
      chips: star('chips'),
      eggs: need('egg', 2),
      greens: need('frozen-peas peas green-beans broccoli'),
      ham: spare('ham', 1, { cut: 'whole' }),
    },
    steps: [
      '{cook chips}.',
      'Meanwhile, bring a small pan of water to the boil. {boil greens}. Drain.',
      'Fry {eggs} in {oil} for 3 minutes, until the whites are set. Serve with {ham+chips+greens}.',
    ],
  },
  artichokes: {
    title: 'Whole {some artichokes} with a sharp dressing[ and {some eggs}]',
    slots: { artichokes: star('artichoke'), eggs: nice(BOILED_EGGS, 1.5), oil: need('olive-oil', 3) },
    steps: [
      'Bring a large pan of water to the boil. {boil artichokes}. Drain upside down.',
      'Meanwhile, {cook eggs}.',
      'Whisk {oil+acid+mustard+salt} in a small bowl. Pull off the leaves to dip, then scrape away the hairy choke and eat the heart. Serve with {eggs+bread}.',
    ],
  },
});
