import { g, pcs, type Handling, type HandlingTable } from './handling';

const BONELESS = {
  dice: 'cut # into bite-sized pieces',
  slices: 'cut # into thin strips',
  chunks: 'cut # into large chunks',
};
const COOKED_THROUGH = { isRaw: true, mustBe: 'cooked through with no pink left' };
const ON_THE_BONE = { isRaw: true, mustBe: 'cooked through with no pink at the bone' };
/** A whole cut of red meat may stay pink inside. */
const SEALED = { isRaw: true, mustBe: 'well browned all over' };
const FALLING_APART = { isRaw: true, mustBe: 'cooked through and tender enough to pull apart' };
const REHEATED = { leftover: true, fry: 4, simmer: 5, mustBe: 'piping hot' };

const joint = (roast: number, roastPerKg: number, sign: Partial<Handling>): Handling => ({
  portion: pcs(1 / 6),
  indivisible: true,
  roast,
  roastPerKg,
  ...sign,
});

const POULTRY: HandlingTable = {
  'chicken-breast chicken turkey-breast turkey poultry': {
    like: 'chicken-breast',
    portion: g(150),
    prep: { ...BONELESS, whole: 'flatten # to the thickness of a finger' },
    fry: 7,
    sear: 6,
    simmer: 12,
    roast: 22,
    ...COOKED_THROUGH,
  },
  'chicken-thigh': {
    portion: g(160),
    prep: {
      dice: 'cut # off any bones and into bite-sized pieces',
      slices: 'cut # off any bones and into thin strips',
    },
    fry: 9,
    simmer: 30,
    roast: 40,
    ...COOKED_THROUGH,
  },
  'chicken-leg chicken-drumstick': {
    like: 'chicken-leg',
    portion: g(240),
    simmer: 40,
    roast: 45,
    ...ON_THE_BONE,
  },
  'chicken-wing': { portion: g(280), roast: 40, ...ON_THE_BONE },
  'whole-chicken guinea-fowl capon turkey-leg': {
    like: 'whole-chicken',
    ...joint(20, 45, ON_THE_BONE),
  },
  'poussin pheasant': { like: 'poussin', portion: g(400), roast: 55, ...ON_THE_BONE },
  'quail pigeon game-bird': { like: 'poussin', portion: g(320), roast: 35, ...ON_THE_BONE },
  'duck-breast duck': {
    like: 'duck-breast',
    portion: g(150),
    prep: { ...BONELESS, whole: 'score the skin of #' },
    fry: 6,
    sear: 9,
    ...COOKED_THROUGH,
  },
  'duck-leg': { portion: g(220), simmer: 90, roast: 70, ...ON_THE_BONE },
  'rabbit hare': { like: 'rabbit', portion: g(250), prep: 'joint #', simmer: 90, ...FALLING_APART },
};

const CUTS: HandlingTable = {
  'pork-loin pork pork-tenderloin filet-mignon': {
    like: 'pork-loin',
    portion: g(150),
    prep: { ...BONELESS, whole: 'cut # into slices as thick as a finger' },
    fry: 6,
    sear: 4,
    simmer: 12,
    roast: 22,
    ...COOKED_THROUGH,
  },
  'pork-chop': { portion: pcs(1), indivisible: true, sear: 6, roast: 25, ...COOKED_THROUGH },
  gammon: { portion: g(150), prep: 'cut # into slices as thick as a finger', sear: 5, ...COOKED_THROUGH },
  'veal-escalope veal': {
    like: 'veal-escalope',
    portion: g(130),
    prep: { ...BONELESS, whole: 'beat # out thin' },
    fry: 5,
    sear: 3,
    ...COOKED_THROUGH,
  },
  'steak beef beef-fillet venison bison ostrich horse-meat': {
    like: 'steak',
    portion: g(160),
    prep: BONELESS,
    fry: 3,
    sear: 3,
    ...SEALED,
  },
  'lamb-chop': { portion: pcs(2), indivisible: true, sear: 4, roast: 18, ...SEALED },
  'stewing-beef brisket wild-boar': {
    like: 'stewing-beef',
    portion: g(170),
    prep: BONELESS.chunks,
    simmer: 150,
    ...FALLING_APART,
  },
  'short-rib oxtail veal-shank': { like: 'stewing-beef', portion: g(280), simmer: 180, ...FALLING_APART },
  'lamb mutton goat-meat': {
    like: 'lamb',
    portion: g(160),
    prep: BONELESS.dice,
    simmer: 90,
    ...FALLING_APART,
  },
  'lamb-shank': { like: 'lamb', portion: pcs(1), indivisible: true, simmer: 150, ...FALLING_APART },
  'pork-shoulder pork-belly pork-cheek': {
    like: 'pork-shoulder',
    portion: g(160),
    prep: BONELESS.chunks,
    simmer: 90,
    ...FALLING_APART,
  },
  'ham-hock': { portion: g(300), simmer: 150, ...FALLING_APART },
  'pork-rib': { portion: g(320), simmer: 90, ...FALLING_APART },
  'beef-joint': joint(20, 40, SEALED),
  'leg-of-lamb': joint(20, 45, SEALED),
  'lamb-shoulder': { like: 'leg-of-lamb', ...joint(30, 60, COOKED_THROUGH) },
  'liver calf-s-liver lamb-s-liver pork-liver chicken-liver kidney': {
    like: 'liver',
    portion: g(130),
    prep: 'trim and thickly slice #',
    fry: 7,
    ...COOKED_THROUGH,
  },
};

const MINCE_AND_SAUSAGES: HandlingTable = {
  'minced-beef minced-meat': {
    like: 'minced-beef',
    portion: g(125),
    fry: 8,
    sear: 6,
    simmer: 20,
    ...COOKED_THROUGH,
  },
  'minced-lamb minced-pork minced-chicken minced-turkey sausage-meat': {
    portion: g(125),
    fry: 8,
    sear: 6,
    simmer: 20,
    ...COOKED_THROUGH,
  },
  'beef-burger minced-steak-patty': {
    like: 'beef-burger',
    portion: pcs(1),
    indivisible: true,
    sear: 6,
    ...COOKED_THROUGH,
  },
  'meatball kofta': { like: 'meatball', portion: g(150), fry: 14, simmer: 15, roast: 22, ...COOKED_THROUGH },
  'sausage chipolata toulouse-sausage italian-sausage bratwurst chicken-sausage': {
    like: 'sausage',
    portion: g(140),
    prep: { dice: 'cut # into short lengths' },
    fry: 12,
    sear: 8,
    simmer: 20,
    roast: 30,
    ...COOKED_THROUGH,
  },
  merguez: {
    portion: g(130),
    prep: { dice: 'cut # into short lengths' },
    fry: 10,
    sear: 6,
    simmer: 15,
    roast: 25,
    ...COOKED_THROUGH,
  },
  'smoked-sausage frankfurter garlic-sausage': {
    like: 'smoked-sausage',
    portion: g(100),
    prep: 'thickly slice #',
    fry: 7,
    simmer: 12,
    roast: 20,
    mustBe: 'piping hot',
  },
  'black-pudding white-pudding haggis andouillette': {
    like: 'black-pudding',
    portion: g(110),
    prep: 'thickly slice #',
    fry: 8,
    sear: 4,
    mustBe: 'piping hot',
  },
};

const CURED_AND_COOKED: HandlingTable = {
  'bacon pancetta guanciale turkey-bacon': {
    like: 'bacon',
    portion: g(50),
    prep: 'snip # into small pieces',
    forgiving: true,
    fry: 5,
    isRaw: true,
    mustBe: 'golden and cooked through',
  },
  lardons: {
    like: 'bacon',
    portion: g(50),
    fry: 5,
    forgiving: true,
    isRaw: true,
    mustBe: 'golden and cooked through',
  },
  'chorizo sucuk': {
    like: 'chorizo',
    portion: g(45),
    prep: 'slice #',
    forgiving: true,
    fry: 5,
    simmer: 8,
    roast: 15,
    done: 'sizzling',
  },
  'chinese-sausage': { portion: g(45), prep: 'slice #', fry: 5, mustBe: 'cooked through' },
  'ham sliced-chicken sliced-turkey': {
    portion: g(50),
    prep: { dice: 'cut # into strips' },
    fry: 2,
    simmer: 2,
    done: 'hot through',
  },
  'prosciutto cured-ham coppa bresaola smoked-duck': {
    like: 'prosciutto',
    portion: g(35),
    prep: { dice: 'tear # into ribbons' },
    fry: 2,
    done: 'crisp',
  },
  'salami pepperoni saucisson mortadella charcuterie': {
    like: 'salami',
    portion: g(35),
    prep: 'thinly slice #',
    fry: 2,
    done: 'sizzling',
  },
  'corned-beef luncheon-meat pastrami': { portion: g(90), prep: 'chop #', ...REHEATED },
  'cooked-chicken cooked-turkey': { like: 'cooked-chicken', portion: g(110), prep: 'shred #', ...REHEATED },
  'cooked-pork duck-confit': { portion: g(110), prep: 'shred #', ...REHEATED },
  'char-siu': { like: 'cooked-pork', portion: g(100), prep: 'slice #', ...REHEATED },
  'roast-beef': { portion: g(100), prep: 'cut # into strips', ...REHEATED },
};

export const MEAT = { ...POULTRY, ...CUTS, ...MINCE_AND_SAUSAGES, ...CURED_AND_COOKED };
