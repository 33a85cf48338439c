import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  DARK_BEANS,
  MAYONNAISES,
  MELTING_CHEESE,
  MILKS,
  PALE_BEANS,
  SALAD_LEAVES,
  SAUCE_CREAMS,
  TOMATOES,
} from './families';

const SLICED = { cut: 'slices' } as const;
const bread = need(BREADS, 1.3, SLICED);
const sideSalad = spare(SALAD_LEAVES);

export const TOASTS = dishesOf('toast', {
  'grilled-cheese': {
    title: ['{cheese} and {one filling} toastie', 'Pan-pressed {bread} with {cheese} and {one filling}'],
    slots: {
      bread: need(BREADS, 1.5, SLICED),
      cheese: need(`${MELTING_CHEESE} brie reblochon`, 1.3),
      filling: need(
        `ham ${TOMATOES} sliced-chicken sliced-turkey prosciutto salami pastrami spinach roasted-pepper`,
        1.2,
        { upTo: 2, ...SLICED },
      ),
      spread: spare('mustard pesto chutney', 0.7),
      sideSalad,
    },
    steps: [
      'Spread {bread} with {spread}. Layer {cheese+filling} between pieces of {bread} and press together.',
      'Heat {fat} in a frying pan over a medium-low heat. Fry for 4 minutes on each side, pressing down, until golden outside and melted within.',
      'Cut in half and serve[ with {sideSalad}| hot].',
    ],
  },
  'mushrooms-on-toast': {
    title: ['{some veg} on toast[ with {cream}]', '{some veg} on {bread}'],
    slots: {
      veg: star('mushroom leek', 1.7, { upTo: 2 }),
      greens: spare('spinach kale chard wild-garlic', 0.7),
      bread,
      cream: spare(SAUCE_CREAMS),
      eggs: spare('egg', 1, { exact: true }),
    },
    steps: [
      'Heat {fat} in a large frying pan over a fairly high heat. {fry veg+greens}.',
      'Stir in {anyGarlic+thyme+cream} and cook for 1 minute. Season with {seasoning}.',
      'Meanwhile, poach {eggs} in barely simmering water for 4 minutes, until the whites are set.',
      'Toast {bread} and pile everything on top. Scatter with {anyParsley}.',
    ],
  },
  bruschetta: {
    title: ['{one tomatoes} and {main} bruschetta', '{some tomatoes} and {some main} on {bread}'],
    slots: {
      tomatoes: need(TOMATOES, 1.5, { upTo: 2 }),
      bread,
      main: need('mozzarella white-beans ricotta feta prosciutto tinned-sardines goat-s-cheese'),
    },
    steps: [
      'Toss {tomatoes} with {moreOil+anyGarlic+anyBasil+salt+pepper} and leave for 10 minutes.',
      'Toast {bread} until well browned.',
      'Top with {main}, then spoon over {tomatoes} and all the juices. Serve with {anyLeaves}.',
    ],
  },
  'avocado-toast': {
    title: ['Crushed {avocado} on toast[ with {some eggs+topping}]', 'Crushed {avocado} on {bread}'],
    slots: {
      avocado: star('avocado', 1.6),
      bread: need(`${BREADS} bagel`, 1.2, SLICED),
      eggs: nice('egg'),
      topping: spare(`feta smoked-salmon ${TOMATOES} radish cress`, 1.2, { upTo: 2 }),
      sour: nice('lemon lime lemon-juice lime-juice'),
    },
    steps: [
      'Crush {avocado} with a fork. Season with {bare sour+chilli+salt}.',
      'Poach {eggs} in barely simmering water for 4 minutes, until the whites are set.',
      'Toast {bread} and spread thickly with {avocado}. Top with {topping+eggs}.',
    ],
  },
  'smoky-beans': {
    title: ['Smoky {some beans} on toast[ with {some extra}]', 'Smoky {some beans} on {bread}'],
    slots: {
      beans: need(`${PALE_BEANS} ${DARK_BEANS}`),
      bread,
      tomatoes: need(`tinned-tomatoes tomato-sauce ${TOMATOES}`, 0.8),
      extra: spare('chorizo bacon smoked-sausage bell-pepper spinach mushroom', 1.2, { upTo: 2 }),
      cheese: spare('cheddar feta'),
    },
    steps: [
      'Heat {oil} in a saucepan over a medium heat. {fry anyOnion+extra}.',
      'Add {beans+tomatoes+anyGarlic+paprika} and simmer for 12 minutes, until thick. Season with {seasoning}.',
      'Toast {bread} and spoon {beans} over. Top with {cheese+anyParsley}.',
    ],
  },
  melt: {
    title: '{main} and {cheese} melts',
    slots: {
      main: star('tinned-tuna cooked-chicken tinned-salmon crab'),
      bread: need(`${BREADS} bagel english-muffin crumpet`, 1.2, SLICED),
      cheese: need(MELTING_CHEESE),
      crunch: spare('celery sweetcorn bell-pepper spring-onion gherkin', 0.7, { upTo: 2 }),
      binder: need(`${MAYONNAISES} yogurt creme-fraiche cream-cheese`),
      sideSalad,
    },
    steps: [
      'Mix {main+crunch+binder+pepper}.',
      'Toast {bread} lightly, pile on the mixture and cover with {cheese}.',
      'Grill for 5 minutes, until bubbling and piping hot. Serve[ with {sideSalad}| at once].',
    ],
  },
  'open-sandwiches': {
    title: '{some main} and {some crunch} on {some bread}',
    slots: {
      main: star(
        'smoked-salmon smoked-mackerel cooked-prawn rollmop roast-beef pastrami ham sliced-turkey sliced-chicken hard-boiled-egg tinned-sardines surimi',
      ),
      crunch: need('cucumber radish cooked-beetroot avocado watercress', 1, SLICED),
      bread: need(`${BREADS} bagel blini`, 1.3, SLICED),
      spread: need(`cream-cheese ${MAYONNAISES} cottage-cheese garlic-and-herb-cheese creme-fraiche butter`),
      shoots: spare('cress pea-shoots alfalfa-sprouts'),
      sideSalad,
    },
    steps: [
      'Toast {bread} lightly and cover with {spread}.',
      'Layer on {crunch+main}. Season with {bare anyLemon+pepper}. Finish with {shoots+anyDill}. Serve with {sideSalad}.',
    ],
  },
  'ricotta-toast': {
    title: ['{some veg} and {cheese} on toast', '{some veg} and {cheese} on {bread}'],
    slots: {
      cheese: star('ricotta goat-s-cheese cottage-cheese cream-cheese garlic-and-herb-cheese', 1.2),
      veg: need('courgette asparagus peas broad-beans cherry-tomato', 1.3, SLICED),
      bread,
      ham: spare('prosciutto'),
      herb: spare('mint basil'),
    },
    steps: [
      'Heat {oil} in a frying pan over a medium-high heat. {fry veg}. Season with {bare anyLemon+salt+pepper}.',
      'Toast {bread} and spread thickly with {cheese}.',
      'Spoon {veg} on top. Finish with {ham+herb+anyNuts}.',
    ],
  },
  'eggy-bread': {
    title: ['Savoury eggy bread with {some side}', '{eggs}-dipped {bread} with {some side}'],
    slots: {
      bread: star('bread brioche challah crumpet', 1.4, SLICED),
      eggs: need('egg', 1.5),
      milk: need(MILKS, 0.5, { exact: true }),
      side: need(`${TOMATOES} bacon mushroom spinach`, 1.4, { upTo: 2 }),
    },
    steps: [
      'Beat {eggs+milk+anyParmesan+salt+pepper} in a wide dish. Soak {bread} in it for 2 minutes on each side.',
      'Heat half of {moreOil} in a large frying pan over a medium heat. {fry side}. Keep warm.',
      'Fry {bread} in the rest of {moreOil} for 3 minutes on each side, until golden and set. Serve with {side}.',
    ],
  },
  'baked-cheese': {
    title: 'Baked {cheese} with {some dippers} and {bread}',
    oven: 190,
    slots: {
      cheese: star('brie reblochon', 2),
      bread,
      dippers: need('apple pear grape fig celery chicory', 1.2, SLICED),
      leaves: nice(SALAD_LEAVES),
      ham: spare('prosciutto salami'),
    },
    steps: [
      'Lay {cheese} in a small baking dish[ and scatter with {thyme+anyNuts}]. Bake for 12 minutes, until molten.',
      'Meanwhile, warm {bread} in the oven for 5 minutes.',
      'Serve from the dish, with {bread+dippers} for dipping[ and {ham+leaves} alongside].',
    ],
  },
});
