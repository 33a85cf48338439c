import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  CHICKEN,
  CORN,
  LEAFY_GREENS,
  MILKS,
  ONIONS,
  ORANGE_VEG,
  PALE_BEANS,
  POTATOES,
  SHORT_PASTA,
  STOCKS,
  TOMATOES,
} from './families';

export const stock = need(STOCKS, 3, { exact: true });
export const SOFTEN_ONION = 'Heat {fat} in a large saucepan over a medium heat. {fry onion}.';

export const SOUPS = dishesOf('soup', {
  minestrone: {
    title: ['Minestrone with {some veg}', 'Italian {one veg} and {beans} soup'],
    slots: {
      veg: need(
        `carrot courgette celery leek green-beans cabbage fennel peas marrow soffritto frozen-vegetables ${LEAFY_GREENS}`,
        1.3,
        { upTo: 4 },
      ),
      beans: need(`${PALE_BEANS} kidney-beans`, 0.7),
      tomatoes: need(`tinned-tomatoes ${TOMATOES}`, 0.8),
      pasta: nice(`${SHORT_PASTA} orzo cooked-pasta`, 0.45),
      stock: need(STOCKS, 3.5, { exact: true }),
    },
    steps: [
      'Heat {oil} in a large saucepan over a medium heat. {fry onion}. Stir in {anyGarlic+tomatoes+oregano} and cook for 3 minutes.',
      'Pour in {stock} and bring to the boil. {simmer veg+pasta+beans}.',
      'Season with {seasoning}. Ladle into bowls[ and top with {anyParmesan+anyBasil}].',
    ],
  },
  'chicken-broth': {
    title: '{chicken} and {one veg} soup with {some starch}',
    slots: {
      chicken: need(`${CHICKEN} cooked-chicken`, 0.8),
      veg: need('carrot leek celery parsnip turnip swede cabbage peas', 1.5, { upTo: 3 }),
      starch: need(`${POTATOES} rice orzo pearl-barley`, 0.8),
      stock: need(`chicken-stock ${STOCKS}`, 4, { exact: true }),
    },
    steps: [
      'Heat {fat} in a large saucepan over a medium heat. {brown chicken}. {fry onion}.',
      'Add {thyme+stock} and bring to a gentle simmer. {simmer chicken+starch+veg}.',
      'Season with {bare anyLemon+salt+pepper}. Ladle into bowls[ and scatter with {anyDill}].',
    ],
  },
  'lentil-soup': {
    title: '{lentils}[ and {one veg}] soup',
    slots: {
      lentils: need('red-lentils lentils'),
      veg: spare(`${ORANGE_VEG} ${TOMATOES} bell-pepper celery spinach`, 1.2, { upTo: 2 }),
      stock: need(STOCKS, 4, { exact: true }),
    },
    steps: [
      'Heat {oil} in a large saucepan over a medium heat. {fry onion}. Stir in {anyGarlic+cumin+paprika} and cook for 1 minute.',
      'Pour in {stock} and bring to the boil. {simmer lentils+veg}.',
      'Blend about half, to thicken the rest. Season with {bare anyLemon+salt+pepper}.',
      'Ladle into bowls[, top with {anyYogurt+anyMint}] and serve[ with {anyBread}| hot].',
    ],
  },
  'split-pea-soup': {
    title: '{peas} and {meat} soup',
    slots: {
      meat: star('ham-hock smoked-sausage ham'),
      peas: need('split-peas'),
      veg: spare('carrot celery leek', 1, { upTo: 2 }),
      water: need('water', 5),
    },
    steps: [
      SOFTEN_ONION,
      'Add {thyme+water} and bring to the boil. {simmer meat+peas+veg}.',
      'Stir hard to thicken, breaking up any large pieces. Season with {bare pepper}. Serve hot[, with {anyBread}].',
    ],
  },
  chowder: {
    title: ['{fish+corn} chowder', '{fish+corn} soup with {some potato}'],
    slots: {
      fish: spare('smoked-haddock white-fish salmon prawn cooked-prawn seafood', 0.8),
      corn: need(CORN, 1.2),
      potato: need(POTATOES),
      milk: need(MILKS, 2),
      onion: nice(`${ONIONS} leek celery`),
      water: need('water', 1),
    },
    steps: [
      SOFTEN_ONION,
      'Pour in {milk+water} and bring to a bare simmer, without letting it boil. {simmer potato+corn+fish}.',
      'Crush some of {potato} against the pan to thicken the soup. Season with {seasoning}. Ladle into bowls[ and scatter with {anyParsley}].',
    ],
  },
  'onion-soup': {
    title: 'Slow-cooked {onions} soup with melted {cheese}',
    slots: {
      onions: star(ONIONS, 4, { cut: 'slices' }),
      bread: need(BREADS, 1, { cut: 'slices' }),
      cheese: need('cheddar vegan-cheese', 1.2),
      stock: need(`beef-stock ${STOCKS}`, 3, { exact: true }),
    },
    steps: [
      'Heat {fat} in a large saucepan. Add {onions+thyme} and cook over a low heat for 35 minutes, stirring often, until deep brown and sweet.',
      'Pour in {anyWine+stock} and simmer for 15 minutes. Season with {seasoning}.',
      'Toast {bread}, pile on {cheese} and grill for 2 minutes, until bubbling. Float on top of each bowl.',
    ],
  },
  'bread-soup': {
    title: 'Tuscan {beans} and {one greens} soup',
    slots: {
      bread: star(BREADS, 0.9),
      greens: need(`kale cabbage ${LEAFY_GREENS}`),
      beans: need('white-beans'),
      tomatoes: need(`tinned-tomatoes ${TOMATOES}`, 0.8),
      base: spare('carrot celery', 0.7, { upTo: 2 }),
      water: need('water vegetable-stock chicken-stock', 2.5, { exact: true }),
    },
    steps: [
      'Heat {moreOil} in a large saucepan over a medium heat. {fry onion+base}. Stir in {anyGarlic+tomatoes+thyme} and cook for 5 minutes.',
      'Pour in {water} and bring to the boil. {simmer beans+greens}.',
      'Stir in {bread} and simmer for 5 minutes, until thick enough to hold a spoon. Season with {seasoning}. Serve hot[, topped with {anyParmesan}].',
    ],
  },
  'beetroot-soup': {
    title: '{beetroot}[ and {one veg}] soup[ with {anyYogurt}]',
    slots: {
      beetroot: star('beetroot cooked-beetroot', 1.5),
      veg: spare(`cabbage red-cabbage carrot ${POTATOES}`, 1, { upTo: 2 }),
      stock,
    },
    steps: [
      SOFTEN_ONION,
      'Pour in {stock} and bring to the boil. {simmer beetroot+veg}.',
      'Sharpen with {acid}. Season with {seasoning}.',
      'Ladle into bowls[, top with {anyYogurt+anyDill}] and serve[ with {bread}| hot].',
    ],
  },
  'greens-and-sausage-soup': {
    title: '{one greens}, {potato} and {sausage} soup',
    slots: {
      greens: need('kale cabbage spring-greens chard turnip-tops brussels-sprout'),
      sausage: need('chorizo smoked-sausage bacon'),
      potato: need(POTATOES, 1.3),
      stock: need(STOCKS, 3.5, { exact: true }),
    },
    steps: [
      'Heat {oil} in a large saucepan over a medium heat. {fry anyOnion+sausage}. Stir in {anyGarlic+paprika}.',
      'Pour in {stock} and bring to the boil. {simmer potato+greens}.',
      'Crush lightly with a masher to thicken it. Season with {bare pepper}. Serve hot[, with {anyBread}].',
    ],
  },
  'dumpling-soup': {
    title: '{dumplings} soup with {some veg}',
    slots: {
      dumplings: star('gyoza silken-tofu'),
      veg: need('pak-choi chinese-cabbage spinach mushroom mangetout carrot', 1.2, {
        upTo: 2,
        cut: 'slices',
      }),
      noodles: nice('rice-noodles noodles', 0.6),
      stock: need(`${STOCKS} dashi`, 4, { exact: true }),
      miso: spare('miso'),
    },
    steps: [
      'Put {ginger+soy+stock} in a large saucepan and simmer for 5 minutes.',
      '{simmer dumplings+veg+noodles}.',
      'Take off the heat[ and stir in {miso}]. Ladle into deep bowls[ and finish with {anySpringOnion+anySesame}].',
    ],
  },
});
