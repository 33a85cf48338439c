import { dishesOf, need, nice, spare, star } from './dish';
import { CHICKEN, PRAWNS, WOK_VEG } from './families';

const SLICED = { cut: 'slices' } as const;
const veg = need(WOK_VEG, 1.7, { upTo: 3, ...SLICED });
const wokOil = need('vegetable-oil oil groundnut-oil coconut-oil', 2);
const COOK_RICE = '{cook rice}. Cover to keep warm{if rice}.';
const SEAR_MAIN = 'Heat half of {wokOil} in a wok over a high heat. {stir-fry main}. Lift onto a plate.';

export const STIR_FRIES = dishesOf('stir-fry', {
  'ginger-stir-fry': {
    title: '{main} and {one veg} stir-fry',
    slots: {
      main: need(
        `${CHICKEN} tofu steak pork-loin duck-breast ${PRAWNS} squid scallop cooked-chicken cooked-pork`,
        1,
        SLICED,
      ),
      veg,
      wokOil,
    },
    steps: [
      COOK_RICE,
      SEAR_MAIN,
      'Heat the rest of {wokOil}. {stir-fry veg}.',
      'Return {main} to the wok with {anyGarlic+ginger+anyChilli+soy} and a splash of water, and toss for 1 minute.',
      'Serve[ over {rice}| at once][, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'vegetable-stir-fry': {
    title: '{veg} stir-fry[ with {some nuts}]',
    slots: {
      veg: need(`${WOK_VEG} celery brussels-sprout kale red-cabbage`, 1.8, { upTo: 4, ...SLICED }),
      nuts: nice('cashew peanut almond', 2),
    },
    steps: [
      COOK_RICE,
      'Toast {nuts} in a dry wok for 2 minutes, then tip out.',
      'Heat {wokOil} in [the{if nuts}|a] wok over a high heat. {stir-fry veg}.',
      'Add {garlic+anyGinger+chilli+soy} with a splash of water and toss for 1 minute.',
      'Serve[ over {rice}| at once][, scattered with {nuts+anySpringOnion}].',
    ],
  },
  'sweet-and-sour': {
    title: ['Sweet and sour {some main} with {fruit}', '{main} and {fruit} stir-fry'],
    slots: {
      fruit: star('pineapple tinned-pineapple', 0.9),
      main: need(`${CHICKEN} tofu pork-loin prawn`),
      veg: need('bell-pepper carrot mangetout baby-corn', 1, { upTo: 2, ...SLICED }),
      ketchup: need('ketchup tomato-puree', 1.5),
      vinegar: need('vinegar rice-vinegar lime', 1.5),
      wokOil,
    },
    steps: [
      COOK_RICE,
      'Stir together {ketchup+vinegar+soy+honey} with a splash of water.',
      SEAR_MAIN,
      'Heat the rest of {wokOil}. {stir-fry veg+fruit}.',
      'Return {main} to the wok, pour in the sauce and let it bubble for 2 minutes, until glossy. Serve[ over {rice}| at once].',
    ],
  },
  'mince-stir-fry': {
    title: 'Thai-style {main} with {some veg}',
    slots: {
      main: need('minced-pork minced-chicken minced-turkey minced-beef soya-mince'),
      veg: need('green-beans bell-pepper aubergine pak-choi cabbage mangetout baby-corn', 1.2, { upTo: 2 }),
      herb: spare('thai-basil basil coriander mint', 1.3),
    },
    steps: [
      COOK_RICE,
      'Heat {wokOil} in a wok over a high heat. {stir-fry main+veg}.',
      'Add {garlic+chilli+soy+honey} with a splash of water and toss for 2 minutes, until sticky.',
      'Take off the heat[ and stir in {herb+anyLime}]. Serve[ over {rice}| at once].',
    ],
  },
  'sticky-aubergine': {
    title: 'Sticky {main}[ with {one extra}| with {garlic}]',
    slots: {
      main: star('aubergine', 1.5),
      extra: spare('minced-pork minced-beef tofu', 0.7),
      vinegar: nice('vinegar rice-vinegar'),
      wokOil,
    },
    steps: [
      COOK_RICE,
      'Heat {wokOil} in a wok over a medium-high heat. {fry main+extra}.',
      'Stir in {garlic+anyGinger+chilli} and cook for 1 minute. Add {soy+vinegar+honey} with a good splash of water and simmer for 3 minutes, until glossy.',
      'Serve[ over {rice}| at once][, finished with {anySpringOnion+anySesame}].',
    ],
  },
  'bottled-sauce-stir-fry': {
    title: '{main} and {one veg} in {sauce}',
    slots: {
      main: need(`${CHICKEN} tofu steak pork-loin prawn`, 1, SLICED),
      sauce: star(
        'stir-fry-sauce hoisin-sauce black-bean-sauce oyster-sauce teriyaki-sauce sweet-and-sour-sauce satay-sauce',
      ),
      veg,
      wokOil,
    },
    steps: [
      COOK_RICE,
      SEAR_MAIN,
      'Heat the rest of {wokOil}. {stir-fry veg}.',
      'Return {main} to the wok with {sauce} and a splash of water, and let it bubble for 2 minutes.',
      'Serve[ over {rice}| at once][, scattered with {anySpringOnion}].',
    ],
  },
  'orange-stir-fry': {
    title: 'Sticky orange {main} with {some veg}',
    slots: {
      main: need(`${CHICKEN} tofu duck-breast pork-loin`, 1, SLICED),
      juice: star('orange-juice', 1.5),
      veg: need('broccoli carrot mangetout bell-pepper pak-choi green-beans', 1.3, { upTo: 2, ...SLICED }),
      wokOil,
    },
    steps: [
      COOK_RICE,
      SEAR_MAIN,
      'Heat the rest of {wokOil}. {stir-fry veg}. Add to the plate.',
      'Boil {juice+soy+honey+anyGinger+anyGarlic} in the wok for 4 minutes, until syrupy. Tip everything back in and toss for 1 minute.',
      'Serve[ over {rice}| at once][, finished with {anySpringOnion+anySesame}].',
    ],
  },
});
