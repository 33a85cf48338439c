import { dishesOf, need, nice, spare, star } from './dish';
import { BREADS, CREAMS, MILKS, ONIONS, ORANGE_VEG, POTATOES, ROOTS, STOCKS, TOMATOES } from './families';

import { stock, SOFTEN_ONION } from './soups';

const cream = spare(CREAMS, 0.7);

export const BLENDED_SOUPS = dishesOf('soup', {
  'root-soup': {
    title: '{roots+apple} soup[ with {some anyParsley}]',
    slots: {
      roots: need(`${ROOTS} squash`, 2.2, { upTo: 2 }),
      apple: spare('apple cooking-apple pear', 1),
      stock,
      cream,
    },
    steps: [
      `${SOFTEN_ONION} Stir in {apple+thyme}.`,
      'Pour in {stock} and bring to the boil. {simmer roots}.',
      'Blend until smooth[, then stir in {cream}]. Season with {seasoning}.',
      'Ladle into bowls[, scatter with {anyParsley}] and serve[ with {bread}| hot].',
    ],
  },
  'spiced-coconut-soup': {
    title: 'Spiced {veg} soup with {coconut}',
    slots: {
      veg: need(`${ORANGE_VEG} parsnip cauliflower`, 2, { upTo: 2 }),
      coconut: need('coconut-milk'),
      stock: need(STOCKS, 2, { exact: true }),
    },
    steps: [
      'Heat {wokOil} in a large saucepan over a medium heat. {fry onion}. Stir in {anyGinger+anyChilli+currySpice} and cook for 1 minute.',
      'Pour in {coconut+stock} and bring to a simmer. {simmer veg}.',
      'Blend until smooth. Season with {bare anyLime+salt}.',
      'Ladle into bowls[, scatter with {anyCoriander}] and serve[ with {anyBread}| hot].',
    ],
  },
  'potato-soup': {
    title: '{one veg} and {potato} soup',
    slots: {
      veg: need('leek celery fennel watercress sorrel wild-garlic nettles', 1.5),
      potato: need(POTATOES, 1.2),
      stock,
      cream,
    },
    steps: [
      SOFTEN_ONION,
      'Pour in {stock} and bring to the boil. {simmer potato+veg}.',
      'Blend briefly, or crush with a masher for a chunkier bowl. Stir in {cream}. Season with {seasoning}.',
      'Ladle into bowls[, scatter with {anyParsley}] and serve[ with {bread}| hot].',
    ],
  },
  'cheese-soup': {
    title: '{one veg} and {cheese} soup',
    slots: {
      veg: need('broccoli cauliflower celery courgette leek', 1.8),
      cheese: need('cheddar blue-cheese cream-cheese garlic-and-herb-cheese'),
      potato: spare(POTATOES, 0.6),
      stock: need(STOCKS, 2.5, { exact: true }),
      milk: spare(MILKS),
    },
    steps: [
      SOFTEN_ONION,
      'Pour in {stock} and bring to the boil. {simmer potato+veg}.',
      'Add {milk} and warm through. Take off the heat, add {cheese} and blend until smooth. Season with {bare pepper}.',
      'Serve hot[, with {bread} for dipping].',
    ],
  },
  'green-soup': {
    title: '{peas} and {one leaves} soup[ with {some herb}]',
    slots: {
      leaves: star('lettuce spinach watercress rocket salad-leaves sorrel chard cucumber', 1.5, {
        upTo: 2,
        accent: true,
      }),
      peas: need('frozen-peas peas', 1.7),
      herb: spare('mint basil parsley chives dill'),
      stock,
      cream,
    },
    steps: [
      SOFTEN_ONION,
      'Pour in {stock} and bring to the boil. {simmer peas}. Add {leaves} and cook for 2 minutes more.',
      'Take off the heat[, add {herb}] and blend until smooth and bright green. Season with {seasoning}.',
      'Ladle into bowls[, swirl in {cream}] and serve[ with {bread}| hot].',
    ],
  },
  'roast-tomato-soup': {
    title: 'Roast {tomatoes+sweetPepper} soup',
    oven: 200,
    slots: {
      tomatoes: star(TOMATOES, 2.2, { cut: 'chunks', upTo: 2 }),
      sweetPepper: spare('bell-pepper roasted-pepper', 0.7, { cut: 'chunks' }),
      onion: nice(ONIONS, 1, { cut: 'chunks' }),
      stock: need(STOCKS, 1.5, { exact: true }),
      cream,
    },
    steps: [
      'Mix {moreOil+anyGarlic+oregano} in a roasting tin. {roast onion+sweetPepper+tomatoes}.',
      'Scrape everything into a saucepan, add {stock} and simmer for 5 minutes.',
      'Blend until smooth[, then stir in {cream}]. Season with {seasoning}.',
      'Ladle into bowls[, scatter with {anyBasil}] and serve[ with {bread}| hot].',
    ],
  },
  'mushroom-soup': {
    title: '{mushrooms} soup[ with {some chestnuts}]',
    slots: {
      mushrooms: star('mushroom', 2, { upTo: 2 }),
      chestnuts: spare('chestnut'),
      stock: need(STOCKS, 2.5, { exact: true }),
      cream: nice(CREAMS),
    },
    steps: [
      'Heat {fat} in a large saucepan over a fairly high heat. {fry onion+mushrooms}. Stir in {anyGarlic+thyme} and cook for 1 minute.',
      'Add {chestnuts+stock} and simmer for 10 minutes.',
      'Blend until almost smooth[, then stir in {cream} and warm through]. Season with {seasoning}.',
      'Ladle into bowls[, scatter with {anyParsley}] and serve[ with {bread}| hot].',
    ],
  },
  'chilled-soup': {
    title: 'Chilled {tomatoes} and {one veg} soup',
    slots: {
      tomatoes: star(TOMATOES, 2),
      veg: need('cucumber bell-pepper watermelon', 1, { upTo: 2 }),
      bread: need(BREADS, 1.2),
      topping: spare('feta prosciutto hard-boiled-egg'),
      garlic: nice('garlic', 0.5),
    },
    steps: [
      'Put {tomatoes+veg+garlic} in a blender with half of {bread}. Add {acid}. Pour in half of {moreOil} and blend until very smooth.',
      'Season with {seasoning}. Thin with a little cold water and chill for 30 minutes.',
      'Fry the rest of {bread} in the rest of {moreOil} for 4 minutes, until crisp, and scatter over the bowls[ with {topping+anyBasil}].',
    ],
  },
});
