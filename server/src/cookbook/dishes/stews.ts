import { dishesOf, need, nice, spare, star } from './dish';
import {
  CHICKEN,
  CHICKEN_PIECES,
  CORN,
  CREAMS,
  DARK_BEANS,
  GRAINS,
  LEAFY_GREENS,
  ONIONS,
  ORANGE_VEG,
  PALE_BEANS,
  POTATOES,
  PRAWNS,
  RICE,
  ROOTS,
  SALTY_CHEESE,
  SAUCE_CREAMS,
  STOCKS,
  SUMMER_VEG,
  TOMATOES,
} from './families';

const CHUNKS = { cut: 'chunks' } as const;
const tomatoes = need('tinned-tomatoes');
const START = 'Heat {oil} in a heavy pot over a medium-high heat.';

export const STEWS = dishesOf('stew', {
  'slow-stew': {
    title: 'Slow-cooked {meat} stew with {some roots}',
    slots: {
      meat: star('stewing-beef lamb pork-shoulder duck-leg rabbit'),
      roots: need(`${ROOTS} mushroom celery leek pearl-onion quince`, 1.4, { upTo: 3, ...CHUNKS }),
      potato: nice(POTATOES, 1.2, CHUNKS),
      wine: spare('red-wine beer', 1.5),
      puree: spare('tomato-puree'),
      stock: need(`beef-stock ${STOCKS}`, 2.5, { exact: true }),
    },
    steps: [
      `${START} {brown meat}. {fry onion}.`,
      'Stir in {anyGarlic+puree+thyme}. Pour in {wine+stock}, scraping the bottom of the pot, and turn the heat down low.',
      '{simmer meat+potato+roots}.',
      'Uncover and let it bubble for 10 minutes to thicken. Season with {seasoning}. Serve in bowls[, scattered with {anyParsley}].',
    ],
  },
  'chicken-casserole': {
    title: '{meat} and {one veg} casserole',
    slots: {
      meat: need(`${CHICKEN_PIECES} chicken-breast rabbit pork-shoulder`, 1, CHUNKS),
      veg: need('leek carrot mushroom fennel celery turnip peas', 1.4, { upTo: 3 }),
      potato: need(POTATOES, 1.2),
      wine: spare('white-wine cider'),
      stock: need(`chicken-stock ${STOCKS}`, 2, { exact: true }),
      cream: spare(CREAMS),
    },
    steps: [
      `${START} {brown meat}. {fry anyOnion}.`,
      'Add {thyme+wine+stock} and bring to a gentle simmer. {simmer meat+potato+veg}.',
      'Stir in {cream+anyMustard} and warm through. Season with {seasoning}. Serve in bowls[, scattered with {anyDill}].',
    ],
  },
  'hunters-stew': {
    title: '{some meat} braised with {some tomatoes+veg}',
    slots: {
      meat: need(`${CHICKEN_PIECES} chicken-breast rabbit meatball`, 1, CHUNKS),
      veg: need('bell-pepper mushroom courgette fennel aubergine', 1.3, { upTo: 2 }),
      tomatoes,
      side: nice('rice pasta brown-rice'),
    },
    steps: [
      `${START} {brown meat}. {fry anyOnion+veg}.`,
      'Stir in {anyGarlic+oregano+anyWine+tomatoes+anyOlives}. {simmer meat}.',
      'Meanwhile, {cook side}.',
      'Season the sauce with {seasoning}. Serve[ with {side}| in bowls][, scattered with {anyBasil}].',
    ],
  },
  'chilli-pot': {
    title: ['{mince+beans} chilli[ with {some veg}]', 'Smoky {mince+beans} stew'],
    slots: {
      mince: spare('minced-beef minced-pork minced-turkey minced-chicken soya-mince', 0.9),
      beans: need(`kidney-beans ${DARK_BEANS}`),
      veg: nice(`bell-pepper sweet-potato squash carrot courgette mushroom poblano-pepper ${CORN}`, 1.2, {
        upTo: 3,
      }),
      celery: spare('celery', 0.7),
      tomatoes,
      heat: nice('chilli-flakes chilli-powder chilli chipotle-paste'),
      topping: spare('sour-cream cheddar avocado guacamole creme-fraiche yogurt', 1.3, { upTo: 2 }),
    },
    steps: [
      `${START} {fry onion+celery}. {brown mince}, breaking it up.`,
      'Stir in {anyGarlic+heat+cumin+paprika} and cook for 1 minute. Add {tomatoes} and a good splash of water.',
      '{simmer mince+veg+beans}. Season with {bare salt}.',
      'Meanwhile, {cook rice}.',
      'Serve[ over {rice}| in bowls][, topped with {topping+anyCoriander}].',
    ],
  },
  tagine: {
    title: '{main} and {one veg} tagine[ with {some fruit}]',
    slots: {
      main: need(`chickpeas ${CHICKEN_PIECES} chicken-breast lamb merguez`, 1, CHUNKS),
      veg: need(`carrot ${ORANGE_VEG} ${SUMMER_VEG} turnip parsnip cauliflower ${TOMATOES}`, 1.7, {
        upTo: 4,
      }),
      fruit: spare('dried-apricot prune date raisins'),
      spice: nice('paprika ras-el-hanout harissa'),
      stock: need('water vegetable-stock chicken-stock', 1.5, { exact: true }),
    },
    steps: [
      `${START} {brown main}. {fry onion}. Stir in {anyGarlic+anyGinger+spice+cumin+cinnamon} and cook for 1 minute.`,
      'Add {fruit+stock} and bring to a gentle simmer. {simmer main+veg}. Season with {bare anyLemon+salt}.',
      'Meanwhile, {cook couscous}.',
      'Serve[ over {couscous}| in bowls][, scattered with {anyMint}].',
    ],
  },
  'sausage-and-beans': {
    title: '{sausage} and {beans} stew',
    slots: {
      sausage: need('sausage chorizo smoked-sausage merguez'),
      beans: need(`${PALE_BEANS} cooked-lentils`),
      veg: spare(`carrot celery leek bell-pepper fennel ${LEAFY_GREENS}`, 1.2, { upTo: 3 }),
      tomatoes,
    },
    steps: [
      `${START} {fry sausage+onion}.`,
      'Stir in {anyGarlic+thyme+tomatoes} with a good splash of water. {simmer veg+beans}.',
      'Season with {bare pepper}. Scatter with {anyParsley}. Serve in bowls[, with {anyBread}].',
    ],
  },
  ratatouille: {
    title: 'Provençal {veg} stew[ with {side}]',
    slots: {
      veg: star(`${SUMMER_VEG} marrow fennel`, 2.4, { upTo: 3 }),
      tomatoes: need(`tinned-tomatoes ${TOMATOES}`, 1.1),
      side: nice(`${RICE} ${GRAINS}`),
      cheese: spare(`${SALTY_CHEESE} mozzarella`),
    },
    steps: [
      'Heat {moreOil} in a wide, heavy pot over a medium-high heat. {fry onion+veg}.',
      'Stir in {garlic+thyme+tomatoes}. Half cover and simmer gently for 20 minutes, until thick and silky. Season with {seasoning}.',
      'Meanwhile, {cook side}.',
      'Serve[ with {side}| in bowls][, topped with {cheese+anyBasil}].',
    ],
  },
  'fish-stew': {
    title: '{fish} stew with {some tomatoes+veg}',
    slots: {
      fish: need(`white-fish ${PRAWNS} seafood squid octopus tuna sea-bass scallop`, 1.1, { upTo: 2 }),
      veg: spare('fennel leek bell-pepper celery', 1, { upTo: 2 }),
      base: nice(`${POTATOES} ${PALE_BEANS}`),
      tomatoes,
      stock: need('water fish-stock vegetable-stock', 1.3, { exact: true }),
    },
    steps: [
      `${START} {fry onion+veg}. Stir in {anyGarlic+paprika} and cook for 1 minute.`,
      'Add {anyWine+tomatoes+stock} and bring to a gentle simmer. {simmer base+fish}.',
      'Season with {bare anyLemon+salt+pepper}. Scatter with {anyParsley}. Serve in bowls[, with {anyBread}].',
    ],
  },
  'braised-lentils': {
    title: 'Braised {some lentils} with {some meat+veg}',
    slots: {
      lentils: need('lentils', 1.2),
      veg: need(`${ROOTS} leek celery mushroom squash ${LEAFY_GREENS}`, 1.5, { upTo: 3 }),
      meat: spare('smoked-sausage sausage bacon duck-confit'),
      stock: need('water vegetable-stock chicken-stock', 2.7, { exact: true }),
    },
    steps: [
      `${START} {fry meat+onion}.`,
      'Add {anyGarlic+thyme+stock} and bring to the boil. {simmer lentils+veg}.',
      'Sharpen with {anyMustard+acid}. Season with {seasoning}. Serve in bowls[, scattered with {anyParsley}].',
    ],
  },
  goulash: {
    title: '{main} and {one veg} goulash',
    slots: {
      main: star('stewing-beef pork-shoulder minced-beef smoked-sausage pork-loin'),
      veg: need('bell-pepper carrot cabbage roasted-pepper', 1.2, { upTo: 2 }),
      potato: need(POTATOES, 1.2),
      tomatoes: need('tinned-tomatoes', 0.8),
      paprika: need('paprika', 3),
      water: need('water', 1.5),
      cream: spare('sour-cream creme-fraiche yogurt'),
    },
    steps: [
      `${START} {brown main}. {fry onion}.`,
      'Stir in {anyGarlic+paprika}, then {tomatoes+water}, and turn the heat down low.',
      '{simmer main+potato+veg}.',
      'Season with {seasoning}. Serve in bowls[, topped with {cream+anyParsley}].',
    ],
  },
  'peanut-stew': {
    title: 'West African {main+veg} stew',
    slots: {
      veg: need('sweet-potato squash carrot aubergine okra yam', 1.6, { upTo: 2 }),
      main: spare(`${CHICKEN} chickpeas`),
      greens: spare(LEAFY_GREENS),
      peanutButter: need('peanut-butter', 1.3),
      tomatoes: need('tinned-tomatoes', 0.8),
      heat: nice('chilli-flakes scotch-bonnet chilli'),
      water: need('water', 1.5),
    },
    steps: [
      `${START} {brown main}. {fry onion}. Stir in {anyGarlic+anyGinger+heat+cumin} and cook for 1 minute.`,
      'Stir in {peanutButter+tomatoes+water} until smooth. {simmer main+veg+greens}.',
      'Meanwhile, {cook rice}.',
      'Season the stew with {bare anyLime+salt}. Serve[ over {rice}| in bowls].',
    ],
  },
  'beans-and-greens': {
    title: 'Braised {some beans} with {some greens}',
    slots: {
      greens: need(`${LEAFY_GREENS} leek cabbage fennel courgette`, 1.6, { upTo: 2 }),
      beans: need(PALE_BEANS, 1.15),
      cream: spare(SAUCE_CREAMS, 0.8),
      stock: need('water vegetable-stock chicken-stock', 1, { exact: true }),
    },
    steps: [
      'Heat {moreOil} in a wide pan over a medium heat. {fry anyOnion+greens}. Stir in {garlic+chilli} and cook for 1 minute.',
      'Add {beans+stock} and simmer for 8 minutes, crushing a few spoonfuls to thicken the juices.',
      'Stir in {cream}. Season with {bare anyLemon+salt+pepper}. Top with {anyParmesan}. Serve in bowls[, with {bread}].',
    ],
  },
  'cabbage-hotpot': {
    title: 'Braised {cabbage} with {some meat+potato}',
    slots: {
      cabbage: star('cabbage red-cabbage sauerkraut', 1.6),
      meat: need('smoked-sausage sausage bacon'),
      potato: need(POTATOES, 1.2),
      apple: spare('apple cooking-apple'),
      liquid: need('water cider apple-juice white-wine', 1.3, { exact: true }),
    },
    steps: [
      `${START} {fry meat+anyOnion}.`,
      'Stir in {cabbage+apple+thyme+liquid} and bring to a simmer. {simmer potato}.',
      'Uncover and cook for 5 minutes to reduce the juices. Season with {bare pepper}. Serve in bowls[, with {anyMustard}].',
    ],
  },
  mussels: {
    title: 'Steamed {some mussels} with {some base}',
    slots: {
      mussels: star('mussel'),
      base: need(`shallot ${ONIONS} leek fennel celery`, 1, { upTo: 2 }),
      wine: need('white-wine water cider', 1.3, { exact: true }),
      cream: spare(CREAMS),
    },
    steps: [
      'Heat {fat} in your largest pot over a medium heat. {fry base+anyGarlic}.',
      'Pour in {wine} and bring to the boil. {simmer mussels}. Throw away any that stay shut.',
      'Stir in {cream+anyParsley}. Season with {bare pepper}. Serve in deep bowls with the juices[, and {bread} for mopping].',
    ],
  },
});
