import { g, type HandlingTable } from './handling';
import { HOT, SLICED } from './vegetables';

const FLORETS = 'cut # into small florets';

const CABBAGES: HandlingTable = {
  'cabbage red-cabbage': { portion: g(110), prep: 'core and finely shred #', fry: 8, simmer: 8 },
  'chinese-cabbage': { portion: g(110), prep: 'core and finely shred #', fry: 4, simmer: 3 },
  'pak-choi': { portion: g(100), prep: 'trim and roughly slice #', fry: 4, simmer: 3 },
  'kale spring-greens mustard-greens turnip-tops': {
    portion: g(70),
    prep: 'strip the tough stalks from # and shred the leaves',
    needsSteam: true,
    fry: 5,
    simmer: 5,
  },
  broccoli: { portion: g(120), prep: FLORETS, needsSteam: true, fry: 8, simmer: 5, roast: 20 },
  'tenderstem-broccoli': {
    like: 'broccoli',
    portion: g(100),
    prep: 'trim and halve #',
    fry: 7,
    simmer: 4,
    roast: 15,
  },
  'frozen-broccoli': { like: 'broccoli', portion: g(120), fry: 8, simmer: 5, roast: 20 },
  cauliflower: { portion: g(140), prep: FLORETS, needsSteam: true, fry: 10, simmer: 8, roast: 30 },
  'brussels-sprout': {
    portion: g(110),
    prep: { dice: SLICED, slices: SLICED, chunks: 'trim and halve #' },
    fry: 7,
    simmer: 7,
    roast: 25,
  },
};

const LEAVES: HandlingTable = {
  spinach: { portion: g(70), prep: 'rinse #', fry: 2, simmer: 2, done: 'wilted' },
  'water-spinach amaranth-leaves': {
    like: 'chard',
    portion: g(80),
    prep: 'rinse and shred #',
    fry: 3,
    simmer: 3,
  },
  'frozen-spinach': { portion: g(70), fry: 6, simmer: 5, done: HOT },
  'chard beet-greens escarole': { portion: g(90), prep: 'rinse and shred #', fry: 5, simmer: 5 },
  'sorrel wild-garlic': { portion: g(25), prep: 'rinse and shred #', fry: 1, simmer: 1, done: 'wilted' },
  nettles: {
    portion: g(40),
    prep: 'wearing gloves, rinse # and pick off the leaves',
    simmer: 3,
    done: 'wilted',
  },
  lettuce: { portion: g(80), prep: 'rinse and shred #', fry: 2, simmer: 3, done: 'wilted' },
  'salad-leaves rocket watercress frisee': {
    portion: g(35),
    prep: 'rinse #',
    fry: 1,
    simmer: 2,
    done: 'wilted',
  },
  'cress pea-shoots alfalfa-sprouts dandelion-leaves': { portion: g(15), prep: 'rinse #' },
  'chicory radicchio': {
    portion: g(90),
    prep: { dice: SLICED, slices: SLICED, chunks: 'quarter # lengthways' },
    fry: 6,
    simmer: 10,
    roast: 20,
  },
};

export const GREENS = { ...CABBAGES, ...LEAVES };
