import { dishesOf, need, nice, spare, star } from './dish';
import {
  CHICKEN_PIECES,
  FISH_FILLETS,
  ONIONS,
  ORANGE_VEG,
  POTATOES,
  ROOTS,
  SALTY_CHEESE,
  SIDE_VEG,
  SUMMER_VEG,
  TOMATOES,
  YOGURTS,
} from './families';

const CHUNKS = { cut: 'chunks' } as const;
const WHOLE = { cut: 'whole' } as const;
const potato = need(`${POTATOES} sweet-potato`, 1.4, CHUNKS);
const wedges = spare(ONIONS, 1, CHUNKS);

export const TRAYBAKES = dishesOf('traybake', {
  'chicken-traybake': {
    title: '{chicken} traybake with {some potato+veg}',
    oven: 200,
    slots: {
      chicken: need(`${CHICKEN_PIECES} chicken-breast chicken-wing poussin`, 1.1, CHUNKS),
      potato,
      veg: need(
        `bell-pepper courgette ${TOMATOES} fennel carrot leek broccoli green-beans asparagus mushroom`,
        1.3,
        { upTo: 2, ...CHUNKS },
      ),
      wedges,
    },
    steps: [
      'Mix {moreOil+paprika+thyme+salt} in a large roasting tin.',
      '{roast chicken+potato+wedges+veg}.',
      'Finish with {anyLemon+anyParsley}. Serve with the juices from the tin spooned over.',
    ],
  },
  'sausage-traybake': {
    title: 'Roast {some meat} with {some roots+fruit}',
    oven: 200,
    slots: {
      meat: need('sausage pork-chop duck-leg', 1, WHOLE),
      roots: need(`${ROOTS} squash brussels-sprout leek`, 1.4, { upTo: 2, ...CHUNKS }),
      potato: nice(`${POTATOES} sweet-potato`, 1.1, CHUNKS),
      fruit: spare('apple pear grape plum', 1, CHUNKS),
      wedges,
    },
    steps: [
      'Mix {oil+thyme+salt+pepper} in a large roasting tin.',
      '{roast potato+roots+wedges+meat+fruit}.',
      'Serve straight from the tin[, with {anyMustard} on the side].',
    ],
  },
  'fish-traybake': {
    title: 'Roast {some fish} with {some potato+veg}',
    oven: 200,
    slots: {
      fish: need(`${FISH_FILLETS} mackerel tuna`, 1, WHOLE),
      potato: need(POTATOES, 1.4, CHUNKS),
      veg: need(
        `cherry-tomato ${TOMATOES} courgette bell-pepper fennel asparagus green-beans broccoli leek`,
        1.3,
        { upTo: 2, ...CHUNKS },
      ),
    },
    steps: [
      'Mix {moreOil+oregano+salt+pepper} in a large roasting tin.',
      '{roast potato+veg+fish}.',
      'Finish with {anyOlives+lemon+anyDill}. Serve straight from the tin.',
    ],
  },
  'summer-traybake': {
    title: 'Roast {some veg} with {some main}',
    oven: 200,
    slots: {
      veg: need(`${SUMMER_VEG} fennel`, 1.7, { upTo: 3, ...CHUNKS }),
      tomatoes: spare(TOMATOES, 0.8, CHUNKS),
      main: need('halloumi chickpeas merguez', 1, CHUNKS),
      wedges,
      dip: spare(`hummus tzatziki ${YOGURTS}`),
    },
    steps: [
      'Mix {moreOil+anyGarlic+oregano+salt+pepper} in a large roasting tin.',
      '{roast wedges+veg+tomatoes+main}.',
      'Meanwhile, {cook couscous}.',
      'Finish with {anyLemon+anyMint}. Serve[ over {couscous}| hot][, with {dip} on the side].',
    ],
  },
  'spiced-traybake': {
    title: 'Spice-roasted {some veg} with {some chickpeas}',
    oven: 200,
    slots: {
      veg: need(`cauliflower ${ORANGE_VEG} parsnip aubergine broccoli`, 1.7, { upTo: 2, ...CHUNKS }),
      chickpeas: need('chickpeas'),
      wedges,
      base: nice(`${YOGURTS} hummus tzatziki`, 1.2),
      spice: nice('paprika ras-el-hanout harissa za-atar'),
      topping: spare('pomegranate feta almond pistachio'),
      flatbread: spare('flatbread naan'),
    },
    steps: [
      'Mix {moreOil+cumin+spice+salt} in a large roasting tin.',
      '{roast veg+wedges+chickpeas}.',
      '[Spread {base} over the plates and pile everything on top|Pile onto plates]. Finish with {topping+anyLemon+anyMint}. Serve with {flatbread}.',
    ],
  },
  'roots-and-cheese-traybake': {
    title: 'Roast {some roots} with {some lentils+cheese}',
    oven: 200,
    slots: {
      roots: star(`${ROOTS} beetroot squash sweet-potato`, 2.2, { upTo: 3, ...CHUNKS }),
      cheese: need(`${SALTY_CHEESE} blue-cheese`),
      lentils: nice('cooked-lentils', 0.9),
      wedges,
    },
    steps: [
      'Mix {moreOil+thyme+salt+pepper} in a large roasting tin. {roast roots+wedges}.',
      'Stir in {lentils+acid}. Scatter with {cheese} and return to the oven for 5 minutes.',
      'Top with {anyNuts+anyParsley}. Serve warm[, on {anyLeaves}].',
    ],
  },
  'sticky-traybake': {
    title: 'Sticky roast {some main} with {some veg}',
    oven: 200,
    slots: {
      main: need(`salmon ${CHICKEN_PIECES} tofu chicken-wing mackerel`, 1, WHOLE),
      veg: need(
        'broccoli green-beans bell-pepper asparagus carrot sweet-potato brussels-sprout mushroom',
        1.4,
        { upTo: 2, ...CHUNKS },
      ),
    },
    steps: [
      'Pour {wokOil} into a large roasting tin. {roast main+veg}.',
      'Meanwhile, {cook rice}.',
      'Stir together {soy+honey+anyGinger+anyGarlic}, spoon over {main} and roast for 3 minutes more, until sticky.',
      'Serve[ over {rice}| hot][, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'tandoori-traybake': {
    title: [
      'Tandoori-style {some main} with roast {some veg}',
      'Spice-marinated {some main} with roast {some veg}',
    ],
    oven: 200,
    slots: {
      main: need(`${CHICKEN_PIECES} chicken-breast paneer tofu lamb-chop`, 1, CHUNKS),
      yogurt: star(YOGURTS, 1.8),
      veg: need('cauliflower bell-pepper sweet-potato courgette aubergine', 1.4, { upTo: 2, ...CHUNKS }),
      wedges,
      spice: need('curry-powder garam-masala cumin tandoori-spice'),
    },
    steps: [
      'Set aside half of {yogurt} for serving. Mix the rest with {spice+anyGarlic+anyGinger+salt}, coat {main} in it and leave for 10 minutes.',
      'Pour {wokOil} into a large roasting tin. {roast main+wedges+veg}.',
      'Meanwhile, {cook riceOrNaan}.',
      'Scatter with {anyMint}. Serve with [{riceOrNaan} and ]the reserved {bare yogurt}.',
    ],
  },
  'gnocchi-traybake': {
    title: 'Crisp {gnocchi} traybake with {some tomatoes+veg}',
    oven: 200,
    slots: {
      gnocchi: need('gnocchi'),
      tomatoes: need(`cherry-tomato ${TOMATOES}`, 1.2, CHUNKS),
      veg: spare(`${SUMMER_VEG} mushroom`, 1.2, { upTo: 2, ...CHUNKS }),
      wedges,
      cheese: spare('mozzarella feta ricotta parmesan'),
    },
    steps: [
      'Mix {moreOil+oregano+salt+pepper} in a large roasting tin. There is no need to boil {gnocchi} first.',
      '{roast wedges+veg+gnocchi+tomatoes}.',
      'Stir well, so that the juices coat everything. Serve[ topped with {cheese+anyBasil}| straight from the tin].',
    ],
  },
  'sunday-roast': {
    title: 'Roast {joint} with {some potato+roots}',
    oven: 190,
    slots: {
      joint: star('whole-chicken beef-joint leg-of-lamb'),
      potato: need(POTATOES, 1.5, CHUNKS),
      roots: nice(ROOTS, 1.2, { upTo: 2, ...CHUNKS }),
      wedges,
      greens: spare(SIDE_VEG),
      dripping: need('olive-oil vegetable-oil duck-fat goose-fat lard', 2),
    },
    steps: [
      'Put {dripping+thyme+salt+pepper} in a large roasting tin.',
      '{roast joint+potato+roots+wedges}.',
      'Rest {joint} on a board for 15 minutes, keeping the tin warm.',
      'Meanwhile, bring a pan of water to the boil{if greens}. {boil greens}. Drain{if greens}.',
      'Carve, and serve with the juices from the tin. Cool what is left and put it in the fridge promptly.',
    ],
  },
  'stuffed-vegetables': {
    title: '{some shells} stuffed with {some filling} and {grain}',
    oven: 200,
    slots: {
      shells: star('bell-pepper courgette tomato', 1.8, WHOLE),
      filling: need(
        'minced-beef chickpeas minced-lamb minced-pork minced-turkey sausage-meat cooked-lentils mushroom soya-mince',
        0.8,
      ),
      grain: need('rice couscous bulgur quinoa cooked-rice cooked-quinoa', 0.7),
      cheese: spare(`cheddar mozzarella parmesan ${SALTY_CHEESE}`),
      puree: spare('tomato-puree'),
    },
    steps: [
      'Rub {shells} with half of {moreOil} and bake in a dish, hollow side up, for 15 minutes.',
      'Meanwhile, {cook grain}.',
      'Heat the rest of {moreOil} in a frying pan over a medium heat. {fry onion+filling}. Stir in {grain+anyGarlic+puree+oregano}. Season with {seasoning}.',
      'Pack into {shells}, spooning any extra around. Top with {cheese}. Bake for 15 minutes, until tender and browned.',
    ],
  },
});
