import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  CHICKEN,
  CREAMS,
  FISH_FILLETS,
  GRAINS,
  GREEN_VEG,
  LONG_PASTA,
  MILKS,
  MINCE,
  ONIONS,
  PASTA,
  POTATOES,
  RICE,
  SAUCE_CREAMS,
  SIDE_VEG,
  STONE_FRUIT,
  TOMATOES,
} from './families';

const WHOLE = { cut: 'whole' } as const;
const potato = need(POTATOES, 1.4, { cut: 'chunks' });
const mashable = need('potato sweet-potato', 1.5, { cut: 'chunks' });
const side = need(SIDE_VEG, 1.3, { upTo: 2 });
const BOIL_SIDES =
  'Bring a large pan of water to the boil. {boil potato+side}. Drain and cover to keep warm.';
const HEAT_PAN = 'Heat {fat} in a large frying pan over a medium-high heat.';

export const PAN_DINNERS = dishesOf('pan', {
  'pan-fried-fish': {
    title: 'Pan-fried {some fish} with {some potato+side}',
    slots: {
      fish: need(`${FISH_FILLETS} mackerel tuna scallop smoked-haddock whitebait`, 1, WHOLE),
      potato,
      side: need(`${GREEN_VEG} spinach samphire carrot`, 1.3, { upTo: 2 }),
      capers: spare('capers'),
    },
    steps: [
      BOIL_SIDES,
      `Season {fish} with {seasoning}. ${HEAT_PAN} {sear fish}.`,
      'Take off the heat[ and add {lemon+capers+anyDill} to the pan]. Serve with {potato+side}, spooning over the juices.',
    ],
  },
  'fish-on-soft-vegetables': {
    title: '{some fish} on soft {some veg}[ with {rice}]',
    slots: {
      fish: star(`${FISH_FILLETS} smoked-haddock`, 1, WHOLE),
      veg: need(`leek courgette fennel bell-pepper spinach ${TOMATOES}`, 1.6, { upTo: 2, cut: 'slices' }),
      cream: spare(CREAMS),
    },
    steps: [
      'Heat {fat} in a wide, lidded pan over a medium heat. {fry anyOnion+veg}. Season with {seasoning}.',
      'Meanwhile, {cook rice}.',
      'Stir [{anyWine+cream} and ]a splash of water into the wide pan and lower the heat. {simmer fish}.',
      'Finish with {anyLemon+anyDill}. Serve[ with {rice}| at once].',
    ],
  },
  'steak-and-potatoes': {
    title: '{some meat} with crushed {some potato+side}',
    slots: {
      meat: star('steak lamb-chop duck-breast gammon beef-burger veal-escalope pork-chop', 1, WHOLE),
      potato,
      side,
      butter: spare('garlic-butter butter'),
    },
    steps: [
      BOIL_SIDES,
      'Rub {meat} with {oil+thyme+pepper}. Heat a heavy frying pan until hot. {sear meat}. Rest on a warm plate for 5 minutes.',
      'Crush {potato} lightly in the frying pan[ with {butter+anyParsley}]. Season with {bare salt}. Serve with {meat+side+anyMustard}.',
    ],
  },
  'cream-sauce-supper': {
    title: '{some meat} with {some veg} in {cream}',
    slots: {
      meat: need('chicken-breast pork-chop pork-loin veal-escalope', 1, WHOLE),
      veg: need('mushroom leek spinach chicory asparagus', 1.2, { upTo: 2 }),
      cream: need(SAUCE_CREAMS, 1.2),
      starch: need(`${RICE} ${PASTA}`),
      herb: spare('tarragon parsley chives'),
    },
    steps: [
      `${HEAT_PAN} {sear meat}. Lift onto a plate.`,
      'Meanwhile, {cook starch}.',
      'Lower the heat under the frying pan. {fry anyOnion+veg}. Stir in {anyWine+cream+anyMustard} with a splash of water.',
      'Return {meat} to the pan and simmer for 2 minutes. Season with {seasoning}. Serve with {starch}[, scattered with {herb}].',
    ],
  },
  'meat-with-fruit': {
    title: '{some meat} with pan-fried {some fruit}',
    slots: {
      fruit: star(`apple pear cooking-apple ${STONE_FRUIT} fig grape`, 1.3, { cut: 'chunks', accent: true }),
      meat: need('pork-chop duck-breast pork-loin sausage black-pudding gammon', 1, WHOLE),
      potato,
      side: spare('green-beans cabbage kale broccoli spring-greens brussels-sprout'),
      liquid: spare('cider apple-juice white-wine'),
    },
    steps: [
      BOIL_SIDES,
      `${HEAT_PAN} {sear meat}. Rest on a warm plate.`,
      '{fry anyOnion+fruit}. Add [{thyme+liquid} and ]a splash of water, scraping the pan, and let it bubble for 1 minute. Season with {seasoning}.',
      'Spoon over {meat} and serve with {potato+side}.',
    ],
  },
  'sausages-and-mash': {
    title: '{some meat} with [{roots} ]mash and soft {some onions}',
    slots: {
      meat: need('sausage black-pudding', 1, WHOLE),
      potato: mashable,
      roots: spare('celeriac swede parsnip carrot', 0.7),
      onions: need(ONIONS, 1.6, { cut: 'slices' }),
      greens: spare('peas cabbage kale broccoli green-beans'),
      milk: spare(`${MILKS} cream`, 0.4),
    },
    steps: [
      'Bring a large pan of water to the boil. {boil potato+roots}. Drain and mash[ with {milk}]. Season with {seasoning}.',
      'Meanwhile, heat {fat} in a frying pan over a medium heat. {sear meat}. Keep warm.',
      'Fry {onions} in the same pan for 10 minutes, until golden, then loosen with [{anyMustard} and ]a good splash of water.',
      'Meanwhile, bring a small pan of water to the boil{if greens}. {boil greens}. Drain{if greens}.',
      'Serve {meat+greens} with the mash and spoon over {onions}.',
    ],
  },
  hash: {
    title: '{meat+veg+potato} hash[ with {some eggs}]',
    slots: {
      potato: need(`${POTATOES} sweet-potato cooked-potato`, 1.5),
      meat: spare(
        'bacon chorizo ham corned-beef pastrami roast-beef cooked-pork cooked-chicken duck-confit smoked-sausage black-pudding luncheon-meat',
      ),
      veg: nice(
        'bell-pepper cabbage brussels-sprout leek mushroom kale spinach courgette spring-greens',
        1.2,
        { upTo: 2 },
      ),
      eggs: nice('egg'),
    },
    steps: [
      'Heat {moreOil} in a large frying pan over a medium heat. {fry potato+onion+meat+veg}.',
      'Stir in {paprika+salt+pepper}. Press everything down and leave for 4 minutes, until crisp underneath.',
      'Make hollows, crack in {eggs}, cover and cook for 4 minutes, until the whites are set.',
      'Serve from the pan[, scattered with {anyParsley}].',
    ],
  },
  stroganoff: {
    title: ['{main+mushrooms} stroganoff', '{some main+mushrooms} in {cream}'],
    slots: {
      mushrooms: need('mushroom', 1.5),
      main: spare(`steak pork-loin ${CHICKEN} roast-beef`, 0.8, { cut: 'slices' }),
      cream: need(`sour-cream ${CREAMS}`, 1.3),
      starch: need(`${RICE} ${PASTA}`),
    },
    steps: [
      '{cook starch}. Cover to keep warm.',
      `${HEAT_PAN} {fry main}. Lift onto a plate{if main}. {fry slicedOnion+mushrooms}.`,
      'Lower the heat and stir in {main+anyGarlic+paprika+anyMustard+cream} with a splash of water. Warm for 2 minutes without boiling. Season with {seasoning}.',
      'Serve over {starch}[, scattered with {anyDill}].',
    ],
  },
  meatballs: {
    title: ['{mince} meatballs in {tomatoes} sauce', 'Little balls of {mince} in {tomatoes} sauce'],
    minutesPerServing: 2,
    slots: {
      mince: star(`${MINCE} sausage-meat`),
      bread: spare(`${BREADS} breadcrumbs`, 0.3, { cut: 'grated' }),
      tomatoes: need('tinned-tomatoes tomato-sauce'),
      veg: spare('courgette bell-pepper spinach mushroom', 0.8),
      starch: need(`${LONG_PASTA} ${RICE}`),
    },
    steps: [
      'Moisten {bread} with a little water. Knead {mince+bread+garlic+oregano+salt+pepper} together and roll into small balls.',
      'Heat {oil} in a wide pan and brown the balls for 6 minutes. {fry anyOnion+veg}.',
      'Add {tomatoes}, cover and simmer for 15 minutes, until the balls are cooked through with no pink left.',
      'Meanwhile, {cook starch}.',
      'Serve over {starch}[, topped with {anyParmesan+anyBasil}].',
    ],
  },
  'lemon-escalopes': {
    title: '{lemon} {main} with {some veg}',
    slots: {
      main: need('chicken-breast halloumi veal-escalope pork-loin tofu', 1, WHOLE),
      veg: need(`courgette asparagus bell-pepper fennel spinach ${TOMATOES}`, 1.5, { upTo: 2 }),
      lemon: need('lemon', 2),
      grain: need(`${GRAINS} ${RICE} orzo`),
    },
    steps: [
      '{cook grain}. Cover to keep warm.',
      'Heat {moreOil} in a large frying pan over a medium-high heat. {sear main}. Lift onto a plate.',
      '{fry veg}. Return {main} to the pan with {anyGarlic+lemon+oregano+anyOlives} and let it bubble for 1 minute. Season with {seasoning}.',
      'Serve on {grain}[, scattered with {anyBasil}].',
    ],
  },
  'liver-and-onions': {
    title: '{some liver} with soft {some onions} and mash',
    slots: {
      liver: star('liver'),
      onions: need(ONIONS, 1.6, { cut: 'slices' }),
      potato: mashable,
      bacon: spare('bacon', 0.6),
    },
    steps: [
      'Bring a large pan of water to the boil. {boil potato}. Drain and mash. Season with {seasoning}.',
      'Meanwhile, fry {onions+bacon+thyme} in {moreOil} for 12 minutes, until golden and cooked through. Push to the side of the pan.',
      'Turn up the heat. {fry liver}. Splash in {acid}. Stir together and serve on the mash.',
    ],
  },
  'sticky-ribs': {
    title: 'Sticky braised {some meat} with {some veg}',
    slots: {
      meat: star('pork-rib pork-shoulder'),
      veg: need('pak-choi broccoli green-beans cabbage mangetout', 1.2),
      water: need('water', 2),
      sugar: need('sugar honey', 2),
      spice: spare('five-spice'),
    },
    steps: [
      'Heat {wokOil} in a deep pan over a medium-high heat. {brown meat}.',
      'Add {soy+sugar+ginger+anyGarlic+spice+water}. {simmer meat}.',
      'Uncover and boil for 10 minutes, turning, until the sauce clings.',
      'Meanwhile, bring a pan of water to the boil. {boil veg}. {cook rice}.',
      'Serve {meat} with {veg+rice}[, scattered with {anySpringOnion}].',
    ],
  },
  'tofu-scramble': {
    title: 'Spiced {tofu} scramble with {some veg}',
    slots: {
      tofu: star('tofu silken-tofu', 1.2),
      veg: need(`bell-pepper spinach mushroom ${TOMATOES} kale`, 1.4, { upTo: 3 }),
      bread: need(BREADS, 1, { cut: 'slices' }),
      avocado: spare('avocado'),
    },
    steps: [
      `${HEAT_PAN} {fry anyOnion+veg}.`,
      'Add {tofu+cumin+paprika} and cook for 5 minutes, breaking it up with a fork, until hot and lightly browned. Season with {seasoning}.',
      'Toast {bread} and pile everything on top. Finish with {avocado+anyParsley}.',
    ],
  },
  migas: {
    title: 'Spanish fried {bread} with {some meat+veg}',
    slots: {
      bread: star(BREADS, 1.5),
      veg: need('bell-pepper mushroom spinach padron-pepper cherry-tomato', 1.2, { upTo: 2 }),
      meat: nice('chorizo chickpeas bacon'),
      eggs: spare('egg', 1, { exact: true }),
    },
    steps: [
      'Sprinkle {bread} with a little water and leave for 5 minutes to soften.',
      'Heat half of {moreOil} in a large frying pan over a medium heat. {fry meat+veg}. Tip onto a plate.',
      'Fry {bread} in the rest of {moreOil} for 6 minutes, until crisp outside. Stir in {meat+veg+anyGarlic+paprika} and cook for 1 minute. Spoon out of the pan to serve.',
      'Fry {eggs} in the same pan for 3 minutes, until the whites are set, and lay on top.',
    ],
  },
});
