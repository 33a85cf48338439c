import { cuts, g, pcs, type HandlingTable } from './handling';

const PEELED = cuts('peel');
const TRIMMED = cuts('trim');
const ONION = {
  dice: 'peel and finely chop #',
  chunks: 'peel # and cut into wedges',
  slices: 'peel and thinly slice #',
  grated: 'peel and finely chop #',
};
const TOMATO = { dice: 'chop #', chunks: 'cut # into wedges', slices: 'slice #', grated: 'finely chop #' };
export const SLICED = 'trim and thinly slice #';
export const HOT = 'hot through';

const ONIONS: HandlingTable = {
  'onion red-onion': {
    portion: pcs(0.5),
    prep: ONION,
    forgiving: true,
    fry: 6,
    simmer: 12,
    roast: 30,
    done: 'soft',
  },
  shallot: { portion: pcs(1), prep: ONION, forgiving: true, fry: 5, simmer: 10, roast: 25, done: 'soft' },
  'pearl-onion': { portion: g(60), prep: 'peel and halve #', fry: 8, simmer: 15, roast: 30, done: 'soft' },
  'spring-onion': { portion: pcs(2), indivisible: true, prep: SLICED, fry: 2, simmer: 2, done: 'soft' },
  leek: {
    portion: pcs(1),
    prep: {
      dice: 'trim, slice and rinse #',
      slices: 'trim, slice and rinse #',
      chunks: 'trim and rinse #, then cut into thick rounds',
    },
    fry: 8,
    simmer: 12,
    roast: 25,
    done: 'soft',
  },
  garlic: { portion: pcs(1), indivisible: true, prep: 'peel and finely chop #', fry: 1, done: 'fragrant' },
};

const ROOTS: HandlingTable = {
  potato: {
    portion: g(150),
    prep: { ...PEELED, whole: 'scrub and prick #' },
    fry: 15,
    simmer: 15,
    roast: 40,
  },
  'new-potato': {
    portion: g(150),
    prep: { ...cuts('scrub'), chunks: 'scrub and halve #' },
    fry: 15,
    simmer: 15,
    roast: 35,
  },
  'sweet-potato': {
    portion: g(150),
    prep: { ...PEELED, whole: 'scrub and prick #' },
    fry: 12,
    simmer: 15,
    roast: 30,
  },
  'yam plantain taro': { like: 'yam', portion: g(150), prep: PEELED, simmer: 25, roast: 40 },
  'cooked-potato roast-potato': {
    like: 'cooked-potato',
    portion: g(150),
    leftover: true,
    prep: { ...cuts(), slices: 'slice #', grated: 'crush # with a fork' },
    fry: 8,
    simmer: 5,
    roast: 20,
    mustBe: 'piping hot',
  },
  carrot: { portion: pcs(1.5), prep: PEELED, fry: 8, simmer: 15, roast: 35 },
  'parsnip turnip kohlrabi': { portion: g(110), prep: PEELED, fry: 10, simmer: 15, roast: 35 },
  'swede celeriac jerusalem-artichoke salsify': {
    portion: g(120),
    prep: PEELED,
    fry: 12,
    simmer: 20,
    roast: 40,
  },
  beetroot: { portion: g(110), prep: PEELED, simmer: 30, roast: 45 },
  'cooked-beetroot': { portion: g(100), prep: cuts(), simmer: 8, roast: 15, done: HOT },
  'lotus-root': {
    like: 'water-chestnut',
    portion: g(70),
    prep: 'peel and thinly slice #',
    fry: 8,
    simmer: 10,
  },
  radish: { portion: g(50), prep: SLICED, fry: 4 },
  'daikon jicama': { like: 'daikon', portion: g(80), prep: PEELED, fry: 6, simmer: 10 },
  squash: { portion: g(150), needsSteam: true, prep: cuts('peel', 'deseed'), fry: 12, simmer: 15, roast: 35 },
};

const FRUITING: HandlingTable = {
  tomato: {
    portion: pcs(1),
    prep: { ...TOMATO, whole: 'slice the tops off # and scoop out the seeds' },
    fry: 4,
    simmer: 10,
    roast: 20,
    done: 'soft',
  },
  'plum-tomato': { portion: pcs(2), prep: TOMATO, fry: 4, simmer: 10, roast: 20, done: 'soft' },
  'cherry-tomato': { portion: g(100), prep: 'halve #', fry: 3, simmer: 8, roast: 15, done: 'soft' },
  'green-tomato tomatillo': { portion: g(90), prep: 'rinse and chop #', fry: 6, simmer: 12, done: 'soft' },
  'bell-pepper poblano-pepper': {
    portion: pcs(0.75),
    prep: { ...cuts('deseed'), whole: 'halve and deseed #' },
    fry: 7,
    simmer: 12,
    roast: 25,
  },
  'padron-pepper': { portion: g(60), prep: 'trim and halve #', fry: 5, simmer: 8, roast: 12 },
  courgette: {
    portion: g(130),
    prep: { ...TRIMMED, whole: 'halve # lengthways and scoop out the seeds' },
    fry: 6,
    simmer: 8,
    roast: 25,
  },
  'marrow chayote bottle-gourd spaghetti-squash': {
    like: 'marrow',
    portion: g(150),
    prep: cuts('peel', 'deseed'),
    fry: 8,
    simmer: 12,
    roast: 30,
  },
  aubergine: { portion: pcs(0.5), prep: TRIMMED, fry: 12, simmer: 20, roast: 30, done: 'soft right through' },
  okra: { portion: g(90), prep: 'trim and halve #', fry: 8, simmer: 12, roast: 20 },
  cucumber: { portion: pcs(0.3), prep: cuts() },
  avocado: {
    portion: pcs(0.5),
    prep: {
      dice: 'stone, peel and dice #',
      chunks: 'stone, peel and dice #',
      slices: 'stone, peel and slice #',
    },
  },
};

const STALKS_AND_PODS: HandlingTable = {
  'green-beans': {
    portion: g(90),
    prep: 'trim # and cut into short lengths',
    needsSteam: true,
    fry: 9,
    simmer: 6,
    roast: 15,
  },
  asparagus: { portion: g(100), prep: 'trim # and cut into short lengths', fry: 5, simmer: 4, roast: 12 },
  'frozen-green-beans': { like: 'green-beans', portion: g(90), fry: 7, simmer: 6, roast: 15 },
  'frozen-vegetables mixed-vegetables': { like: 'frozen-vegetables', portion: g(100), fry: 7, simmer: 6 },
  'peas frozen-peas': { like: 'peas', portion: g(70), fry: 4, simmer: 3 },
  'broad-beans edamame': { portion: g(70), needsSteam: true, fry: 6, simmer: 5 },
  'mangetout baby-corn': { portion: g(75), prep: 'halve #', fry: 4, simmer: 3 },
  'frozen-sweetcorn': { portion: g(70), fry: 4, simmer: 4, mustBe: 'piping hot' },
  'corn-on-the-cob': { portion: pcs(0.5), prep: 'slice the kernels off #', fry: 5, simmer: 5 },
  'bean-sprouts': { portion: g(80), prep: 'rinse #', fry: 3, simmer: 3, mustBe: 'piping hot' },
  'stir-fry-vegetables': { portion: g(110), fry: 7, simmer: 4 },
  soffritto: { portion: g(60), fry: 7, simmer: 15, done: 'soft' },
  celery: { portion: g(50), prep: SLICED, fry: 7, simmer: 15 },
  fennel: {
    portion: g(110),
    prep: { dice: SLICED, slices: SLICED, chunks: 'trim # and cut into wedges' },
    fry: 8,
    simmer: 15,
    roast: 30,
  },
  artichoke: { portion: pcs(1), indivisible: true, prep: 'snap the stalk off #', simmer: 35 },
  enoki: { portion: g(60), prep: 'trim # and pull apart', fry: 6, simmer: 5, mustBe: 'piping hot' },
  samphire: { portion: g(40), prep: 'rinse #', fry: 3, simmer: 2 },
  mushroom: {
    portion: g(100),
    prep: {
      dice: 'wipe and slice #',
      slices: 'wipe and slice #',
      chunks: 'wipe and halve #',
      grated: 'wipe and finely chop #',
    },
    fry: 7,
    simmer: 8,
    roast: 20,
  },
};

const DRAINED = { portion: g(70), prep: 'drain #', fry: 2, simmer: 3, done: HOT };

const TINNED: HandlingTable = {
  'tinned-tomatoes': { portion: g(175), fry: 5, simmer: 10, done: 'thickened' },
  sweetcorn: DRAINED,
  'tinned-peas': { like: 'peas', ...DRAINED },
  'tinned-green-beans tinned-mixed-vegetables peas-and-carrots': { like: 'frozen-vegetables', ...DRAINED },
  'artichoke-heart roasted-pepper palm-heart': {
    portion: g(60),
    prep: 'drain and slice #',
    fry: 2,
    simmer: 3,
    roast: 12,
    done: HOT,
  },
  'bamboo-shoots water-chestnut': { portion: g(50), prep: 'drain and slice #', fry: 3, simmer: 3, done: HOT },
  sauerkraut: { portion: g(150), prep: 'drain #', fry: 5, simmer: 15, done: HOT },
  kimchi: { portion: g(60), prep: 'chop #', fry: 3, simmer: 5, done: HOT },
};

export const VEGETABLES = {
  ...ONIONS,
  ...ROOTS,
  ...FRUITING,
  ...STALKS_AND_PODS,
  ...TINNED,
};
