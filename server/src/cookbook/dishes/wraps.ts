import { dishesOf, need, nice, spare, star } from './dish';
import {
  CHICKEN,
  COOL_TOPPINGS,
  CORN,
  DARK_BEANS,
  FISH_FILLETS,
  MAYONNAISES,
  MELTING_CHEESE,
  MINCE,
  ONIONS,
  SALAD_LEAVES,
  SALAD_VEG,
  TOMATOES,
  WRAPS,
  YOGURTS,
} from './families';

const SLICED = { cut: 'slices' } as const;
const wraps = need(WRAPS);
const flatbread = need('pitta gluten-free-wrap flatbread naan tortilla-wrap');
const salad = need(`${TOMATOES} cucumber lettuce red-cabbage salad-leaves radish`, 1.5, {
  upTo: 3,
  ...SLICED,
});
const sauce = nice(`${YOGURTS} tzatziki hummus garlic-sauce`);
const mexicanToppings = spare('sour-cream avocado guacamole salsa cheddar creme-fraiche yogurt', 1.5, {
  upTo: 2,
});
const IN_A_BUN = {
  buns: need('burger-bun gluten-free-bread bread-roll english-muffin', 1, SLICED),
  salad: need(`${TOMATOES} lettuce salad-leaves rocket avocado`, 0.8, { upTo: 2, ...SLICED }),
  cheese: spare('cheddar blue-cheese reblochon', 0.7),
  sauce: spare(`ketchup burger-sauce barbecue-sauce ${MAYONNAISES} mustard`),
  pickles: spare('gherkin'),
};
const WARM_WRAPS = 'Warm {wraps} in a dry pan for 2 minutes.';

export const WRAP_DISHES = dishesOf('wrap', {
  fajitas: {
    title: ['{main} and {one veg} fajitas', 'Sizzling {some main+veg} in {some wraps}'],
    slots: {
      main: need(`${CHICKEN} black-beans steak prawn halloumi pork-loin tofu cooked-chicken`, 0.9, SLICED),
      veg: need('bell-pepper mushroom courgette poblano-pepper', 1.4, { upTo: 2, ...SLICED }),
      wraps,
      toppings: mexicanToppings,
      spice: nice('paprika fajita-seasoning'),
    },
    steps: [
      'Heat {oil} in a large frying pan over a high heat. {fry main+slicedOnion+veg}.',
      'Stir in {anyGarlic+spice+cumin+salt} and cook for 1 minute. Sprinkle with {anyLime+anyCoriander}.',
      `${WARM_WRAPS} Fill at the table[, adding {toppings}].`,
    ],
  },
  tacos: {
    title: ['{main} tacos with {some fresh}', 'Spiced {some main} in {some wraps}'],
    slots: {
      main: need(
        `minced-beef black-beans ${MINCE} ${DARK_BEANS} cooked-pork cooked-chicken soya-mince sweet-potato`,
      ),
      fresh: need(`${TOMATOES} lettuce sweetcorn radish red-cabbage`, 1.4, { upTo: 3 }),
      wraps,
      toppings: mexicanToppings,
    },
    steps: [
      'Heat {oil} in a frying pan over a medium-high heat. {fry main+anyOnion}.',
      'Stir in {anyGarlic+cumin+paprika+chilli+salt} with a good splash of water and simmer for 3 minutes.',
      `${WARM_WRAPS} Fill with {main+fresh}. Finish with {toppings+anyLime+anyCoriander}.`,
    ],
  },
  'fish-tacos': {
    title: ['{fish} tacos with {one slaw} slaw', 'Spiced {some fish} and {one slaw} slaw in {some wraps}'],
    slots: {
      fish: star(`${FISH_FILLETS} prawn tuna`, 0.9),
      slaw: need('red-cabbage cabbage chinese-cabbage carrot radish', 1, { upTo: 2, cut: 'grated' }),
      wraps,
      fresh: spare('avocado mango pineapple'),
      sauce: spare(`${COOL_TOPPINGS} ${MAYONNAISES}`),
    },
    steps: [
      'Scrunch {slaw} with {lime+salt}.',
      'Dust {fish} with {paprika+cumin}. Heat {oil} in a non-stick frying pan over a medium-high heat. {fry fish}.',
      `${WARM_WRAPS} Fill with {slaw+fish}. Finish with {fresh+sauce+anyCoriander}.`,
    ],
  },
  quesadillas: {
    title: ['{main+veg} quesadillas', 'Crisp folded {some wraps} with {some main+veg}'],
    minutesPerServing: 3,
    slots: {
      wraps,
      veg: need(`bell-pepper mushroom spinach courgette spring-onion ${CORN}`, 1, { upTo: 2 }),
      main: nice(`${DARK_BEANS} cooked-chicken ham chorizo cooked-pork sliced-chicken`, 0.7),
      cheese: need(MELTING_CHEESE, 1.4),
      dip: spare('salsa guacamole sour-cream avocado'),
    },
    steps: [
      'Heat {oil} in a large frying pan over a medium heat. {fry main+veg}. Stir in {cumin}. Tip into a bowl and wipe the pan.',
      'Spread the filling and {cheese} over one side of {wraps} and fold over.',
      'Cook in the dry pan, in batches, for 2 minutes on each side, until crisp and melted. Cut into wedges[ and serve with {dip}].',
    ],
  },
  enchiladas: {
    title: ['{main} and {one veg} enchiladas', 'Baked {some wraps} with {some main+veg}'],
    oven: 200,
    slots: {
      wraps: star(WRAPS),
      main: need(`${DARK_BEANS} ${CHICKEN} minced-beef cooked-chicken cooked-pork`, 0.9),
      veg: need(`bell-pepper courgette sweet-potato spinach mushroom ${CORN}`, 1.1, { upTo: 2 }),
      tomatoes: need('passata tinned-tomatoes tomato-sauce', 0.8),
      cheese: nice(MELTING_CHEESE),
    },
    steps: [
      'Heat {oil} in a large frying pan over a medium heat. {fry main+anyOnion+veg}. Stir in [{cumin+paprika+chilli+salt} with ]a third of {tomatoes}.',
      'Roll the filling up in {wraps} and pack into a baking dish. Cover with the rest of {tomatoes}[, then {cheese}].',
      'Bake for 20 minutes, until bubbling. Serve[ topped with {anyYogurt+anyCoriander}| hot].',
    ],
  },
  souvlaki: {
    title: 'Greek-style {main} in warm {some wraps}',
    slots: {
      main: need(`${CHICKEN} halloumi mushroom pork-loin cooked-chicken`),
      salad,
      wraps: flatbread,
      sauce,
    },
    steps: [
      'Toss {main} with {oil+oregano+anyGarlic+anyLemon+salt+pepper} and leave for 10 minutes.',
      'Heat a frying pan over a medium-high heat. {fry main}.',
      `${WARM_WRAPS} Spread with {sauce}. Pile in {main+salad+anyRawOnion} and fold.`,
    ],
  },
  koftas: {
    title: ['{mince} koftas with {one salad} salad', 'Spiced {mince} with {one salad} salad'],
    minutesPerServing: 2,
    slots: {
      mince: star('minced-lamb minced-beef minced-turkey minced-chicken'),
      salad,
      wraps: flatbread,
      sauce,
    },
    steps: [
      'Knead {mince+anyGarlic+anyMint+cumin+cinnamon+salt} together and shape into small, flat ovals.',
      'Heat {oil} in a frying pan over a medium-high heat. Fry for 5 minutes on each side, until cooked through with no pink left.',
      `${WARM_WRAPS} Serve everything together, with {salad+sauce}.`,
    ],
  },
  burgers: {
    title: ['{mince} burgers[ with {cheese}]', 'Patties of {mince} in {some buns}'],
    slots: { mince: star(MINCE), ...IN_A_BUN },
    steps: [
      'Press {mince} into one patty for each person, no thicker than a finger. Season with {seasoning}.',
      'Heat {oil} in a frying pan over a medium-high heat. Fry for 6 minutes on each side, until cooked through with no pink left. Top with {cheese} and cover for 1 minute to melt.',
      'Toast {buns}[, spread with {sauce}] and fill with the patties and {salad+pickles}.',
    ],
  },
  'ready-burgers': {
    title: '{some burgers} with {some cheese+salad}',
    slots: { burgers: star('beef-burger'), ...IN_A_BUN },
    steps: [
      'Heat {oil} in a frying pan over a medium-high heat. {sear burgers}. Top with {cheese} and cover for 1 minute to melt.',
      'Toast {buns}[, spread with {sauce}] and fill with {burgers+salad+pickles}.',
    ],
  },
  'lettuce-cups': {
    title: '{some main+veg} on crisp {lettuce}',
    slots: {
      lettuce: star('lettuce', 1.3),
      main: need('minced-pork minced-chicken tofu minced-turkey minced-beef cooked-chicken'),
      veg: need('carrot mushroom bell-pepper water-chestnut celery', 0.9, { upTo: 2 }),
      nuts: spare('peanut cashew'),
    },
    steps: [
      '{cook rice}. Cover to keep warm{if rice}.',
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+veg}. Add {anyGarlic+anyGinger+chilli+soy+honey} and toss for 1 minute.',
      'Heap {lettuce+rice} on plates and spoon the hot mixture over. Finish with {nuts+anyLime+anyAsianHerb}.',
    ],
  },
  'cold-wraps': {
    title: '{some wraps} with {some main+salad}',
    slots: {
      wraps: star('tortilla-wrap flatbread'),
      main: need(
        'ham smoked-tofu cooked-chicken sliced-chicken sliced-turkey tinned-tuna smoked-salmon cooked-prawn roast-beef',
        1.2,
      ),
      salad: need(`${SALAD_VEG} carrot`, 0.9, { upTo: 2, ...SLICED }),
      leaves: nice(`${SALAD_LEAVES} alfalfa-sprouts`, 0.7),
      spread: need(`cream-cheese ${MAYONNAISES} garlic-and-herb-cheese tzatziki`, 0.8),
    },
    steps: [
      `${WARM_WRAPS} Spread with {spread}.`,
      'Lay {main+salad+leaves} down the middle. Season with {bare anyLemon+pepper}.',
      'Fold up tightly and cut in half.',
    ],
  },
  'crisp-filling-wraps': {
    title: '{some main} in warm {some wraps} with {one salad}',
    oven: 200,
    slots: {
      main: star('falafel fish-finger chicken-nugget meat-skewer'),
      salad,
      wraps: flatbread,
      sauce: nice(`${YOGURTS} tzatziki garlic-sauce ${MAYONNAISES}`),
    },
    steps: [
      '{cook main}.',
      `${WARM_WRAPS} Spread with {sauce}.`,
      'Pile in {main+salad}, fold and eat at once.',
    ],
  },
  'hot-dogs': {
    title: '{some sausages} and fried {some onions} in {some buns}',
    slots: {
      buns: star('hot-dog-bun baguette bread-roll', 1.5, SLICED),
      sausages: need('sausage merguez smoked-sausage', 1, { cut: 'whole' }),
      onions: need(`${ONIONS} bell-pepper`, 1.5, SLICED),
      sauce: nice('mustard ketchup'),
      side: spare('coleslaw sauerkraut salad-leaves lettuce', 0.8),
    },
    steps: [
      'Heat {oil} in a large frying pan over a medium heat. {fry sausages+onions}.',
      'Warm {buns}[, spread with {sauce}] and fill with {sausages+onions}.',
      'Serve hot[, with {side}].',
    ],
  },
});
