import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  CHICKEN,
  DARK_BEANS,
  GRAINS,
  LEAFY_GREENS,
  ORANGE_VEG,
  RICE,
  TOMATOES,
  YOGURTS,
} from './families';

const SLICED = { cut: 'slices' } as const;

export const BOWLS = dishesOf('bowl', {
  'roast-vegetable-bowl': {
    title: 'Roast {one veg}, {main} and {grain} bowl',
    oven: 200,
    slots: {
      veg: need(`${ORANGE_VEG} cauliflower broccoli beetroot brussels-sprout parsnip`, 1.3, {
        upTo: 3,
        cut: 'chunks',
      }),
      main: need('chickpeas tofu halloumi chicken-breast', 0.8, { cut: 'chunks' }),
      grain: need(`quinoa ${GRAINS} pearl-barley brown-rice`),
      sauce: nice(`${YOGURTS} hummus tahini tzatziki`),
      fresh: spare('avocado spinach rocket salad-leaves', 0.8),
    },
    steps: [
      'Mix {oil+cumin+paprika+salt} in a large roasting tin. {roast veg+main}.',
      'Meanwhile, {cook grain}.',
      'Loosen {sauce} with [{anyLemon} and ]a spoonful of water.',
      'Share {grain+fresh} between bowls and pile on everything from the tin. Spoon over {sauce}.',
    ],
  },
  'burrito-bowl': {
    title: 'Mexican {main+beans} bowl with {some fresh}',
    slots: {
      beans: need(DARK_BEANS),
      main: spare(`${CHICKEN} minced-beef minced-turkey cooked-chicken cooked-pork steak prawn`, 0.8),
      fresh: need(`${TOMATOES} avocado sweetcorn lettuce radish`, 1.4, { upTo: 3 }),
      peppers: spare('bell-pepper poblano-pepper', 0.8),
      rice: need(RICE),
      topping: spare('sour-cream guacamole salsa cheddar feta', 1.4, { upTo: 2 }),
    },
    steps: [
      '{cook rice}.',
      'Meanwhile, heat {oil} in a frying pan over a medium-high heat. {fry main+anyOnion+peppers}. Stir in {beans+cumin+paprika+salt} with a splash of water and simmer for 4 minutes.',
      'Toss {fresh} with {lime+anyCoriander+anyChilli}.',
      'Share {rice} between bowls and top with {main+beans+fresh}. Finish with {topping}.',
    ],
  },
  'korean-bowl': {
    title: 'Korean rice bowl with {some main+veg}',
    slots: {
      veg: need('carrot spinach courgette mushroom bean-sprouts pak-choi daikon cabbage', 1.8, {
        upTo: 4,
        ...SLICED,
      }),
      main: spare('minced-beef steak tofu minced-pork', 0.7, SLICED),
      eggs: nice('egg'),
      rice: need(RICE),
      heat: nice('chilli-flakes gochujang hot-sauce'),
      kimchi: spare('kimchi cucumber', 0.7, SLICED),
      wokOil: need('vegetable-oil oil', 2),
    },
    steps: [
      '{cook rice}. Cover to keep warm.',
      'Heat {wokOil} in a wide pan over a high heat. {stir-fry main+veg}. Toss with {soy+anyGarlic} for 1 minute.',
      'Share {rice} between bowls and heap everything on top. Fry {eggs} in the same pan for 3 minutes, until the whites are set, and add to the bowls.',
      'Finish with {kimchi+heat+anySesame}. Stir it all together at the table.',
    ],
  },
  'sushi-bowl': {
    title: '{main} and {one fresh} rice bowl',
    slots: {
      main: need('smoked-salmon smoked-tofu cooked-prawn surimi crab tinned-tuna smoked-mackerel'),
      fresh: star('avocado cucumber radish mango carrot red-cabbage daikon', 1.8, { upTo: 3, ...SLICED }),
      rice: need('rice short-grain-rice brown-rice'),
      vinegar: need('rice-vinegar vinegar lime', 1.5),
      shoots: spare('cress pea-shoots alfalfa-sprouts'),
    },
    steps: [
      '{cook rice}. Stir in {vinegar+honey} and spread out for 5 minutes to cool a little.',
      'Share between bowls and arrange {main+fresh} on top.',
      'Spoon over {soy}[ and finish with {shoots+anySpringOnion+anySesame}].',
    ],
  },
  'glazed-bowl': {
    title: 'Glazed {main} with {some veg} and {rice}',
    slots: {
      main: need('salmon tofu chicken-breast mackerel tuna pork-loin', 1, { cut: 'whole' }),
      veg: need('broccoli pak-choi green-beans mangetout edamame asparagus spinach', 1.3),
      rice: need(RICE),
      miso: spare('miso', 0.5),
    },
    steps: [
      '{cook rice}. Cover to keep warm.',
      'Heat {wokOil} in a frying pan over a medium-high heat. {sear main}.',
      'Meanwhile, bring a small pan of water to the boil. {boil veg}. Drain.',
      'Add {soy+honey+miso+anyGinger} to the frying pan with a splash of water. Let it bubble for 1 minute, turning {main} until glossy.',
      'Serve on {rice} with {veg}[, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'hummus-bowl': {
    title: '{dip} topped with spiced {some main}',
    slots: {
      dip: star('hummus', 1.4),
      main: need(`chickpeas minced-lamb minced-beef aubergine mushroom cauliflower ${CHICKEN}`),
      salad: nice(`${TOMATOES} cucumber radish bell-pepper`, 1, { upTo: 2 }),
      bread: need(`pitta gluten-free-bread flatbread ${BREADS}`, 1, { cut: 'whole' }),
      topping: spare('pine-nuts pomegranate feta', 0.7),
    },
    steps: [
      'Heat {oil} in a frying pan over a medium-high heat. {fry main+anyOnion}. Stir in {cumin+paprika+salt} and cook for 1 minute.',
      'Spread {dip} over shallow bowls and spoon {main} into the middle. Scatter with {salad+topping+anyMint}.',
      'Warm {bread} and serve alongside for scooping.',
    ],
  },
  'soft-polenta': {
    title: 'Soft {polenta} with {some meat+veg}',
    slots: {
      veg: need(`mushroom ${LEAFY_GREENS} cherry-tomato leek bell-pepper`, 1.7, { upTo: 2 }),
      meat: spare('sausage bacon', 0.8),
      polenta: need('polenta', 1, { exact: true }),
      cheese: nice('parmesan cheddar blue-cheese reblochon mascarpone'),
      water: need('water milk vegetable-stock', 2.7, { exact: true }),
    },
    steps: [
      'Heat {moreOil} in a frying pan over a medium-high heat. {fry meat+veg}. Stir in {anyGarlic+thyme} and keep warm.',
      'Bring {water} to a simmer, whisk in {polenta} and stir over a low heat for 8 minutes or as the pack says, until thick. Beat in {cheese}. Season with {seasoning}.',
      'Spoon into bowls and top with {meat+veg}.',
    ],
  },
  'tropical-bowl': {
    title: 'Spiced {some main} with {fruit} salsa',
    slots: {
      fruit: need('mango pineapple kiwi papaya peach', 1.1),
      main: need(`${CHICKEN} black-beans prawn salmon white-fish pork-loin halloumi tofu`),
      fresh: spare('avocado cucumber bell-pepper passion-fruit pomegranate', 0.8),
      rice: need(RICE),
    },
    steps: [
      '{cook rice}. Cover to keep warm.',
      'Chop {fruit} a little finer[ and toss with {fresh+anyRawOnion+lime+chilli+anyCoriander}].',
      'Toss {main} with {paprika+cumin+salt}. Heat {oil} in a frying pan over a medium-high heat. {fry main}.',
      'Serve on {rice}, with the salsa spooned over.',
    ],
  },
});
