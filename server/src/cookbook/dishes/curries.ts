import { dishesOf, need, nice, spare, star } from './dish';
import {
  BOILED_EGGS,
  CHICKEN,
  CREAMS,
  LEAFY_GREENS,
  MINCE,
  ORANGE_VEG,
  POTATOES,
  PRAWNS,
  TOMATOES,
} from './families';

const CURRY_VEG = `cauliflower sweet-potato squash aubergine bell-pepper courgette green-beans peas okra
  carrot mushroom spinach frozen-spinach frozen-vegetables marrow`;
const tomatoes = need(`tinned-tomatoes ${TOMATOES}`);
const coconut = need('coconut-milk', 1.1);
const water = need('water');
const START = 'Heat {wokOil} in a deep pan over a medium heat.';
const COOK_RICE = 'Meanwhile, {cook riceOrNaan}.';
const SERVE = 'Serve[ with {riceOrNaan}| in bowls][, topped with {anyYogurt+anyCoriander}].';

export const CURRIES = dishesOf('curry', {
  'home-curry': {
    title: '{main}[ and {one veg}] curry',
    slots: {
      main: need(
        `${CHICKEN} chickpeas chicken-leg lamb paneer ${PRAWNS} cooked-chicken stewing-beef pork-shoulder`,
      ),
      veg: spare(`${CURRY_VEG} ${POTATOES}`, 1.2, { upTo: 2 }),
      tomatoes,
      water,
    },
    steps: [
      `${START} {brown main}. {fry onion}.`,
      'Stir in {garlic+anyGinger+anyChilli+currySpice} and cook for 1 minute. Add {tomatoes+water} and cook for 5 minutes, crushing with a spoon.',
      '{simmer main+veg}. Season with {bare salt}.',
      COOK_RICE,
      SERVE,
    ],
  },
  'coconut-curry': {
    title: 'Mild {main+veg} curry',
    slots: {
      veg: need(`${CURRY_VEG} broccoli parsnip kale chard`, 1.35, { upTo: 3 }),
      potato: spare(`${POTATOES} yam`, 0.7),
      main: spare(`chickpeas tofu cooked-lentils ${CHICKEN} cooked-chicken`, 0.8),
      coconut,
    },
    steps: [
      `${START} {brown main}. {fry onion}. Stir in {garlic+anyGinger+anyChilli+currySpice} and cook for 1 minute.`,
      'Pour in {coconut} with half as much water and bring to a gentle simmer. {simmer main+potato+veg}. Season with {bare anyLime+salt}.',
      COOK_RICE,
      'Serve[ with {riceOrNaan}| in bowls][, scattered with {anyCoriander}].',
    ],
  },
  'thai-curry': {
    title: ['Thai {main} and {one veg} curry', '{main} and {one veg} in spiced {coconut}'],
    slots: {
      main: need(`${CHICKEN} tofu ${PRAWNS} white-fish salmon pork-loin cooked-chicken`),
      veg: need(
        'green-beans bell-pepper aubergine mangetout baby-corn courgette broccoli pak-choi squash bamboo-shoots mushroom stir-fry-vegetables',
        1.4,
        { upTo: 3 },
      ),
      coconut,
      paste: need('thai-curry-paste'),
      lemongrass: spare('lemongrass'),
      fishSauce: spare('fish-sauce'),
    },
    steps: [
      `${START} Fry {paste+lemongrass+anyGinger} for 1 minute, until fragrant.`,
      'Pour in {coconut} with half as much water and bring to a gentle simmer. {simmer main+veg}. Season with {bare fishSauce+anyLime}.',
      'Meanwhile, {cook rice}.',
      'Serve[ with {rice}| in bowls][, scattered with {anyAsianHerb+anyChilli}].',
    ],
  },
  'fish-curry': {
    title: 'South Indian {fish} curry[ with {some veg}]',
    slots: {
      fish: star(`white-fish salmon tuna ${PRAWNS} seafood squid`),
      veg: spare('spinach green-beans okra bell-pepper peas', 1),
      tomatoes: nice(TOMATOES, 0.8),
      coconut,
    },
    steps: [
      '{cook rice}. Cover to keep warm{if rice}.',
      `${START} {fry onion+tomatoes}. Stir in {anyGarlic+anyGinger+chilli+currySpice} and cook for 1 minute.`,
      'Pour in {coconut} with half as much water and let it bubble gently for 5 minutes. {simmer veg+fish}. Season with {bare anyLime+salt}.',
      'Serve[ with {rice}| in bowls][, scattered with {anyCoriander}].',
    ],
  },
  dal: {
    title: '{lentils} dal[ with {some veg}]',
    slots: {
      lentils: need('red-lentils split-peas', 1.1),
      veg: spare(`${LEAFY_GREENS} ${TOMATOES} ${ORANGE_VEG} cauliflower courgette`, 1.4, { upTo: 3 }),
      water: need('water', 3),
      coconut: spare('coconut-milk', 0.5),
      leaves: spare('curry-leaf'),
    },
    steps: [
      `${START} {fry onion}. Stir in {anyGarlic+anyGinger+leaves+chilli+currySpice} and cook for 1 minute.`,
      'Pour in {coconut+water} and bring to the boil. {simmer lentils+veg}.',
      COOK_RICE,
      `Stir the dal hard until thick. Season with {bare anyLemon+salt}. ${SERVE}`,
    ],
  },
  saag: {
    title: '{some main} in curried {some greens}',
    slots: {
      greens: star(LEAFY_GREENS, 2, { upTo: 2 }),
      main: need(`paneer chickpeas ${CHICKEN} tofu ${POTATOES} cooked-potato prawn`),
      cream: spare(`${CREAMS} coconut-milk`, 0.7),
    },
    steps: [
      `${START} {fry main+onion}.`,
      COOK_RICE,
      'Stir {garlic+anyGinger+anyChilli+currySpice} into the deep pan and cook for 1 minute. Pour in a splash of water. {simmer greens}.',
      'Stir in {cream} and warm through. Season with {bare anyLemon+salt}. Serve[ with {riceOrNaan}| in bowls].',
    ],
  },
  'dry-curry': {
    title: 'Dry-spiced {some potato} and {some veg}',
    slots: {
      veg: need('cauliflower cabbage green-beans okra peas brussels-sprout spinach', 1.3),
      potato: need(`${POTATOES} cooked-potato`, 1.2),
      tomatoes: spare(TOMATOES, 0.7),
      water: need('water', 0.6),
      bread: nice('naan flatbread'),
      wokOil: need('vegetable-oil oil ghee', 2),
    },
    steps: [
      `${START} {fry onion+tomatoes}. Stir in {anyGarlic+anyGinger+chilli+currySpice} and cook for 1 minute.`,
      'Pour in {water} and lower the heat. {simmer potato+veg}.',
      'Uncover and fry for 3 minutes, until dry and catching at the edges. Season with {bare anyLemon+salt}.',
      'Warm {bread}. Serve[ with {bread}| in bowls][, topped with {anyYogurt+anyCoriander}].',
    ],
  },
  keema: {
    title: ['{mince} keema with {some veg}', 'Curried {mince} with {some veg}'],
    slots: {
      mince: need(`minced-lamb ${MINCE} soya-mince`),
      veg: need(`frozen-peas peas ${POTATOES} spinach carrot green-beans`, 1.2, { upTo: 2 }),
      tomatoes: need(`${TOMATOES} tinned-tomatoes`, 0.8),
      water: need('water', 0.7),
    },
    steps: [
      `${START} {fry onion}. {brown mince}, breaking it up.`,
      'Stir in {garlic+anyGinger+anyChilli+currySpice} and cook for 1 minute, then add {tomatoes+water}.',
      '{simmer mince+veg}. Season with {bare salt}.',
      COOK_RICE,
      SERVE,
    ],
  },
  makhani: {
    title: '{some main} in a spiced sauce of {some tomatoes} and {cream}',
    slots: {
      main: need(`${CHICKEN} paneer tofu chickpeas cauliflower cooked-chicken prawn`),
      cream: star(CREAMS),
      tomatoes: need('tinned-tomatoes'),
      veg: spare('bell-pepper peas spinach mushroom', 0.8),
    },
    steps: [
      'Heat {fat} in a deep pan over a medium heat. {fry onion}. Stir in {anyGarlic+anyGinger+currySpice+paprika} and cook for 1 minute.',
      'Add {tomatoes} and simmer for 10 minutes. Blend until smooth, loosening with a little water.',
      '{simmer main+veg}.',
      COOK_RICE,
      'Stir {cream} into the sauce and warm through. Season with {bare salt}. Serve[ with {riceOrNaan}| in bowls][, scattered with {anyCoriander}].',
    ],
  },
  'jar-curry': {
    title: '{some main} and {some veg} in {sauce}',
    slots: {
      main: need(`${CHICKEN} chickpeas paneer ${PRAWNS} cooked-chicken`),
      sauce: star('curry-sauce'),
      veg: need(`bell-pepper ${CURRY_VEG}`, 1, { upTo: 2 }),
    },
    steps: [
      `${START} {brown main}. {fry anyOnion}.`,
      'Pour in {sauce} with a good splash of water and bring to a simmer. {simmer main+veg}.',
      COOK_RICE,
      SERVE,
    ],
  },
  'egg-curry': {
    title: '{eggs} curry[ with {some veg}]',
    slots: {
      eggs: star(BOILED_EGGS, 2),
      tomatoes,
      veg: spare(`peas spinach ${POTATOES} cooked-potato green-beans`),
      water,
    },
    steps: [
      '{cook eggs}.',
      `${START} {fry onion}. Stir in {anyGarlic+anyGinger+chilli+currySpice} and cook for 1 minute.`,
      'Add {tomatoes+water} and simmer for 10 minutes. {simmer veg}. Season with {bare salt}.',
      COOK_RICE,
      `Settle {eggs} into the sauce and heat for 3 minutes. ${SERVE}`,
    ],
  },
  'mango-curry': {
    title: '{main} and {fruit} curry',
    slots: {
      fruit: star('mango pineapple tinned-pineapple', 1.2),
      main: need(`${CHICKEN} chickpeas ${PRAWNS} tofu white-fish`),
      veg: spare('bell-pepper spinach green-beans', 0.8),
      coconut,
    },
    steps: [
      `${START} {brown main}. {fry onion}. Stir in {anyGinger+chilli+currySpice} and cook for 1 minute.`,
      'Pour in {coconut} with half as much water and bring to a gentle simmer. {simmer main+veg}.',
      'Meanwhile, {cook rice}.',
      'Stir {fruit} into the sauce and simmer for 4 minutes. Season with {bare anyLime+salt}. Serve[ with {rice}| in bowls][, scattered with {anyCoriander}].',
    ],
  },
});
