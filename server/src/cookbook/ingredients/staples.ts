import { g, pcs, type Handling, type HandlingTable } from './handling';

function boiled(grams: number, simmer: number, like?: string): Handling {
  return {
    like,
    portion: g(grams),
    simmer,
    punctual: true,
    done: 'just tender',
    cook: `boil # in plenty of water for ${simmer} minutes, until just tender, then drain`,
  };
}

const REHEATED = {
  leftover: true,
  fry: 5,
  simmer: 3,
  mustBe: 'piping hot',
  cook: 'heat # with a splash of water in a covered pan for 5 minutes, until piping hot',
};
const LOAF = {
  dice: 'tear # into bite-sized pieces',
  chunks: 'tear # into chunks',
  slices: 'slice # if need be',
  grated: 'chop # very finely',
};

const PASTA: HandlingTable = {
  pasta: boiled(90, 10),
  'spaghetti linguine bucatini squid-ink-pasta': boiled(90, 10, 'spaghetti'),
  'tagliatelle pappardelle egg-pasta': boiled(90, 8, 'spaghetti'),
  vermicelli: boiled(90, 5, 'spaghetti'),
  'fresh-pasta': boiled(130, 3, 'spaghetti'),
  'orzo soup-pasta': boiled(80, 9, 'orzo'),
  'ravioli tortellini cheese-ravioli spinach-and-ricotta-tortellini': boiled(140, 4, 'ravioli'),
  'gnocchi spatzle': { ...boiled(200, 3, 'gnocchi'), fry: 8, roast: 25, done: 'golden' },
  'lasagne-sheet': { portion: pcs(3), indivisible: true },
  'cooked-pasta': { portion: g(200), ...REHEATED },
  noodles: boiled(80, 4),
};

const GRAINS: HandlingTable = {
  rice: boiled(70, 12),
  'short-grain-rice sticky-rice': boiled(70, 15, 'short-grain-rice'),
  'risotto-rice': boiled(80, 18),
  'brown-rice red-rice': boiled(70, 30, 'brown-rice'),
  'wild-rice': boiled(70, 45, 'brown-rice'),
  'cooked-rice microwave-rice': { like: 'cooked-rice', portion: g(170), ...REHEATED },
  'cooked-quinoa': { portion: g(160), ...REHEATED },
  couscous: {
    portion: g(65),
    cook: 'just cover # with boiling water, leave under a plate for 5 minutes, then fluff with a fork',
  },
  'bulgur giant-couscous': boiled(65, 10, 'bulgur'),
  'quinoa buckwheat millet': boiled(65, 15, 'quinoa'),
  'pearl-barley spelt freekeh': boiled(65, 30, 'pearl-barley'),
  polenta: { portion: g(55), hardToFind: true },
  oats: { portion: g(30) },
  flour: { portion: g(30) },
  'gram-flour buckwheat-flour': { portion: g(30), hardToFind: true },
};

/** Beans are weighed as their tin is. Dried beans and chickpeas need a night's soaking, so they have no line here. */
const PULSES: HandlingTable = {
  'beans chickpeas white-beans kidney-beans black-beans': {
    portion: g(170),
    prep: 'drain and rinse #',
    fry: 4,
    simmer: 8,
    roast: 20,
    done: 'hot through',
  },
  'borlotti-beans flageolet-beans': {
    like: 'white-beans',
    portion: g(170),
    prep: 'drain and rinse #',
    fry: 4,
    simmer: 8,
    roast: 20,
    done: 'hot through',
  },
  'cooked-lentils': { portion: g(125), prep: 'drain and rinse #', fry: 3, simmer: 8, done: 'hot through' },
  lentils: { ...boiled(60, 25), prep: 'rinse #' },
  'red-lentils': { portion: g(65), prep: 'rinse #', simmer: 20, done: 'soft' },
  'split-peas': { portion: g(65), prep: 'rinse #', simmer: 60, done: 'soft' },
  'tofu tempeh seitan': {
    like: 'tofu',
    portion: g(130),
    prep: {
      dice: 'pat # dry and cut into cubes',
      chunks: 'pat # dry and cut into cubes',
      slices: 'pat # dry and cut into strips',
      whole: 'pat # dry and cut into thick slices',
    },
    fry: 7,
    sear: 4,
    simmer: 6,
    roast: 25,
    done: 'golden',
  },
  'silken-tofu': { portion: g(130), prep: 'drain # and cut into cubes', simmer: 3, done: 'hot through' },
};

const BREADS: HandlingTable = {
  'bread brioche challah raisin-bread': { portion: g(65), prep: LOAF },
  'baguette ciabatta focaccia fougasse cornbread': {
    like: 'bread',
    portion: g(65),
    prep: { ...LOAF, slices: 'split # and cut into lengths' },
  },
  'sandwich-bread': { like: 'bread', portion: g(65), prep: { ...LOAF, slices: undefined } },
  'bread-roll bagel english-muffin burger-bun hot-dog-bun': {
    portion: pcs(1),
    indivisible: true,
    prep: { ...LOAF, slices: 'split #' },
  },
  'croissant milk-roll': { portion: pcs(1.5), indivisible: true, prep: { ...LOAF, slices: 'split #' } },
  'panettone hot-cross-bun pain-au-chocolat pain-aux-raisins almond-croissant danish-pastry cinnamon-roll': {
    like: 'raisin-bread',
    portion: g(70),
    prep: LOAF,
  },
  'sweet-pastry': { portion: g(60) },
  crumpet: { portion: pcs(2), indivisible: true },
  'tortilla-wrap buckwheat-pancake pancake waffle': { portion: pcs(2), indivisible: true },
  'corn-tortilla': { like: 'tortilla-wrap', portion: pcs(3), indivisible: true },
  'flatbread pitta turkish-bread': { like: 'flatbread', portion: pcs(1), indivisible: true },
  'naan peshwari-naan chapati': { like: 'naan', portion: pcs(1), indivisible: true },
  blini: { portion: g(60) },
  'breadcrumbs croutons': { portion: g(35) },
  'pastry puff-pastry shortcrust-pastry gluten-free-pastry': { portion: g(90) },
  'filo-pastry brick-pastry': { like: 'filo-pastry', portion: g(60) },
  'pizza-dough': { portion: g(150) },
};

export const STAPLES = { ...PASTA, ...GRAINS, ...PULSES, ...BREADS };
