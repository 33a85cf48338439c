import { dishesOf, need, nice, spare, star } from './dish';
import {
  BREADS,
  CREAMS,
  DARK_BEANS,
  LEAFY_GREENS,
  MILKS,
  POTATOES,
  SALTY_CHEESE,
  TOMATOES,
  WRAPS,
} from './families';

const eggs = need('egg', 2);
const moreEggs = need('egg', 2.25);
const toast = need(`${BREADS} bagel english-muffin crumpet`, 1, { cut: 'slices' });
const cheese = spare(`cheddar ${SALTY_CHEESE} parmesan mozzarella ricotta`);

export const EGG_DISHES = dishesOf('eggs', {
  frittata: {
    title: ['{meat+veg+cheese} frittata', 'Italian-style {some eggs} with {some meat+veg}'],
    slots: {
      veg: need(
        `courgette bell-pepper leek mushroom asparagus broccoli peas cherry-tomato spring-onion artichoke-heart roasted-pepper broad-beans padron-pepper ${LEAFY_GREENS}`,
        1.3,
        { upTo: 2 },
      ),
      eggs: need('egg duck-egg', 2.25),
      whites: spare('egg-white egg-yolk', 0.7),
      potato: spare('cooked-potato', 0.7),
      meat: spare('ham bacon chorizo', 0.8),
      cheese,
    },
    steps: [
      'Beat {eggs+whites}[ with {anyParsley}]. Season with {seasoning}.',
      'Heat {oil} in an ovenproof frying pan over a medium heat. {fry potato+meat+veg}.',
      'Pour in {eggs}[, scatter with {cheese}] and cook over a low heat for 6 minutes, until almost set. Finish under a hot grill for 3 minutes, until firm and golden.',
      'Cut into wedges and serve[ with {anyLeaves+anyBread}| warm].',
    ],
  },
  omelette: {
    title: ['{filling+cheese} omelette', 'Folded {some eggs} with {some filling+cheese}'],
    minutesPerServing: 2,
    slots: {
      eggs: moreEggs,
      filling: need(`mushroom ham spinach ${TOMATOES} bacon spring-onion asparagus sorrel wild-garlic`, 0.9, {
        upTo: 2,
      }),
      cheese: spare(`cheddar ${SALTY_CHEESE} brie reblochon garlic-and-herb-cheese cottage-cheese`),
    },
    steps: [
      'Heat half of {fat} in a non-stick frying pan over a medium heat. {fry filling}. Tip onto a plate.',
      'Beat {eggs}[ with {anyDill}]. Season with {seasoning}.',
      'For each person, heat a little more of {fat}, pour in a share of {eggs} and cook for 3 minutes, drawing the edges to the middle, until just set.',
      'Spoon a share of {filling+cheese} over one half and fold. Serve[ with {anyLeaves+bread}| at once].',
    ],
  },
  'potato-omelette': {
    title: ['Spanish omelette[ with {some extra}]', 'Spanish {some eggs} with {some potato}'],
    slots: {
      potato: need(`${POTATOES} cooked-potato`, 1.2, { cut: 'slices' }),
      eggs: need('egg duck-egg', 2.25),
      extra: spare('chorizo bell-pepper roasted-pepper spinach', 0.7, { cut: 'slices' }),
      oil: need('olive-oil vegetable-oil', 3),
    },
    steps: [
      'Heat {oil} in a non-stick frying pan over a medium-low heat. {fry potato+slicedOnion+extra}.',
      'Beat {eggs} in a large bowl and fold in everything from the pan. Season with {seasoning}.',
      'Pour back into the pan and cook gently for 8 minutes. Turn out onto a plate, slide back in and cook for 4 minutes more, until set.',
      'Cut into wedges and serve[ with {anyLeaves}| warm].',
    ],
  },
  shakshuka: {
    title: [
      'Shakshuka with {some veg+cheese}',
      '{some eggs} poached in spiced {some tomatoes} with {some veg}',
    ],
    slots: {
      eggs,
      veg: need('bell-pepper courgette aubergine spinach chard roasted-pepper poblano-pepper', 1, {
        upTo: 2,
      }),
      tomatoes: need('tinned-tomatoes'),
      fresh: spare(TOMATOES, 0.7),
      cheese: spare(SALTY_CHEESE, 0.7),
      harissa: spare('harissa'),
      bread: nice(`${BREADS} flatbread`, 1, { cut: 'whole' }),
    },
    steps: [
      'Heat {oil} in a wide pan over a medium heat. {fry anyOnion+veg}. Stir in {anyGarlic+harissa+cumin+paprika} and cook for 1 minute.',
      'Add {fresh+tomatoes} and simmer for 10 minutes, until thick. Season with {seasoning}.',
      'Make hollows in the sauce and crack in {eggs}. Cover and cook gently for 7 minutes, until the whites are set.',
      'Scatter with {cheese+anyMint}. Serve from the pan[, with {bread}].',
    ],
  },
  'green-baked-eggs': {
    title: 'Baked {some eggs} with {some greens+extra}',
    oven: 180,
    slots: {
      greens: need(`${LEAFY_GREENS} leek mushroom watercress`, 1.4, { upTo: 2 }),
      eggs,
      cream: need(CREAMS),
      extra: spare('ham smoked-salmon', 0.8),
    },
    steps: [
      'Heat {fat} in an ovenproof pan over a medium heat. {fry greens}. Stir in {cream+extra}. Season with {seasoning}.',
      'Make hollows and crack in {eggs}. Scatter with {anyParmesan}. Bake for 12 minutes, until the whites are set.',
      'Serve from the pan[, with {bread} for dipping].',
    ],
  },
  'scrambled-eggs': {
    title: ['Scrambled {some eggs} with {some topping}', 'Softly set {some eggs} with {some topping}'],
    slots: {
      topping: star('smoked-salmon avocado ham prosciutto smoked-mackerel cress fish-roe'),
      eggs: moreEggs,
      toast,
      milk: spare(`${MILKS} cream creme-fraiche`, 0.3),
    },
    steps: [
      'Beat {eggs}[ with {milk}]. Season with {seasoning}. Toast {toast}.',
      'Heat {fat} in a non-stick pan over a low heat. Pour in {eggs} and stir slowly for 4 minutes, until just set.',
      'Pile onto {toast} and top with {topping+anyDill}. Serve with {anyLeaves}.',
    ],
  },
  'spiced-scramble': {
    title: 'Spiced {main} scramble with {some veg}',
    slots: {
      main: need('egg', 2.25),
      veg: need(`${TOMATOES} bell-pepper spinach peas`, 1.2, { upTo: 2 }),
      bread: need(`${BREADS} naan flatbread`, 1, { cut: 'whole' }),
    },
    steps: [
      'Heat {fat} in a frying pan over a medium heat. {fry onion+veg}. Stir in {anyGinger+chilli+cumin} and cook for 1 minute.',
      'Beat {main}, pour into the pan and stir over a low heat for 3 minutes, until just set. Season with {bare salt}.',
      'Scatter with {anyCoriander}. Warm {bread} and serve alongside.',
    ],
  },
  'ranch-eggs': {
    title: 'Mexican {some eggs} with {some beans}',
    slots: {
      eggs,
      beans: need(DARK_BEANS, 0.8),
      tomatoes: need(`${TOMATOES} tomatillo green-tomato`),
      wraps: need(WRAPS, 0.6),
      topping: spare('avocado guacamole salsa feta cheddar sour-cream', 1.4, { upTo: 2 }),
    },
    steps: [
      'Heat half of {moreOil} in a saucepan over a medium heat. {fry anyOnion+tomatoes}. Add {beans+cumin+chilli} with a splash of water and simmer for 5 minutes, crushing lightly. Season with {bare anyLime+salt}.',
      'Warm {wraps} in a dry frying pan and put on plates. Heat the rest of {moreOil} and fry {eggs} for 3 minutes, until the whites are set.',
      'Spoon {beans} over {wraps} and top with {eggs+topping+anyCoriander}.',
    ],
  },
  'eggs-on-yogurt': {
    title: 'Turkish {some eggs} on {yogurt}',
    slots: {
      yogurt: star('yogurt', 2.2),
      eggs,
      garlic: nice('garlic', 0.5),
      bread: need(`${BREADS} flatbread`, 1.2, { cut: 'slices' }),
      herb: spare('dill mint parsley'),
    },
    steps: [
      'Beat {yogurt}[ with {garlic+salt}] until smooth, spread over shallow bowls and leave to lose its chill.',
      'Crack {eggs} into a pan of barely simmering water and poach for 4 minutes, until the whites are set. Drain well and lay on {yogurt}.',
      'Warm {fat+paprika+chilli} in a small pan for 1 minute and spoon over. Scatter with {herb}. Toast {bread} for scooping.',
    ],
  },
  'tomato-eggs': {
    title: 'Chinese-style {some tomatoes} and {some eggs}[ with {rice}]',
    slots: {
      tomatoes: star(TOMATOES, 1.5, { cut: 'chunks' }),
      eggs,
      sugar: nice('sugar', 0.3),
      soy: spare('soy-sauce', 0.5),
    },
    steps: [
      '{cook rice}.',
      'Beat {eggs}[ with {salt}]. Heat half of {wokOil} in a wok, pour in {eggs} and stir for 1 minute, until barely set. Tip onto a plate.',
      'Heat the rest of {wokOil}. Add {tomatoes+anyGinger+sugar+soy} and cook for 4 minutes, until juicy. Fold {eggs} back in and cook for 1 minute.',
      'Serve[ over {rice}| at once][, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'pasta-frittata': {
    title: ['Leftover {pasta} frittata[ with {some veg}]', 'Crisp {pasta} and {eggs} wedges'],
    slots: {
      pasta: star('cooked-pasta', 0.7),
      eggs,
      veg: spare('peas spinach courgette cherry-tomato ham bacon', 1, { upTo: 2 }),
      cheese: nice('parmesan cheddar mozzarella'),
    },
    steps: [
      'Beat {eggs}[ with {cheese}]. Season with {seasoning}.',
      'Heat {oil} in an ovenproof frying pan over a medium heat. {fry veg+pasta}.',
      'Pour in {eggs} and cook gently for 6 minutes, until crisp underneath. Finish under a hot grill for 3 minutes, until firm.',
      'Cut into wedges and serve[ with {anyLeaves}| warm].',
    ],
  },
  'eggs-in-ratatouille': {
    title: '{some eggs} poached in {stew}',
    slots: { stew: star('ratatouille'), eggs, cheese: spare(SALTY_CHEESE, 0.7) },
    steps: [
      'Simmer {stew} in a wide pan with a splash of water for 5 minutes, until piping hot.',
      'Make hollows and crack in {eggs}. Cover and cook gently for 7 minutes, until the whites are set.',
      'Scatter with {cheese+anyBasil}. Serve from the pan[, with {bread}].',
    ],
  },
});
