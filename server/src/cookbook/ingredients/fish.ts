import { g, type HandlingTable } from './handling';

const FILLET = {
  portion: g(140),
  prep: { dice: 'cut # into large chunks, leaving out any skin and bones', whole: 'pat # dry' },
  isRaw: true,
  mustBe: 'opaque and starting to flake',
};
const OPAQUE = { isRaw: true, mustBe: 'opaque right through' };
const READY_TO_EAT = { fry: 2, simmer: 2, mustBe: 'piping hot' };

export const FISH: HandlingTable = {
  'white-fish fish': { like: 'white-fish', fry: 5, sear: 4, simmer: 6, roast: 14, ...FILLET },
  'smoked-haddock': { fry: 5, sear: 4, simmer: 6, roast: 14, ...FILLET },
  'sole lemon-sole plaice dab sea-bass sea-bream red-mullet john-dory skate': {
    like: 'sea-bass',
    fry: 4,
    sear: 3,
    simmer: 4,
    roast: 12,
    ...FILLET,
  },
  'salmon trout sea-trout arctic-char': { like: 'salmon', fry: 5, sear: 4, simmer: 6, roast: 14, ...FILLET },
  'tuna bonito swordfish yellowtail eel sturgeon': {
    like: 'tuna',
    fry: 4,
    sear: 3,
    simmer: 5,
    roast: 12,
    ...FILLET,
  },
  'mackerel horse-mackerel sardine herring': { like: 'mackerel', sear: 3, roast: 12, ...FILLET },
  whitebait: { portion: g(130), prep: 'pat # dry', sear: 2, ...OPAQUE },
  'prawn langoustine': {
    like: 'prawn',
    portion: g(110),
    prep: 'peel # if need be',
    fry: 4,
    simmer: 4,
    roast: 8,
    ...OPAQUE,
  },
  seafood: { portion: g(130), fry: 5, simmer: 5, ...OPAQUE },
  scallop: { portion: g(110), prep: 'pat # dry', fry: 4, sear: 2, simmer: 4, ...OPAQUE },
  'squid cuttlefish': {
    like: 'squid',
    portion: g(130),
    prep: 'clean and thinly slice #',
    fry: 3,
    simmer: 3,
    ...OPAQUE,
  },
  octopus: {
    portion: g(180),
    prep: 'clean # and cut into chunks',
    simmer: 60,
    isRaw: true,
    mustBe: 'tender',
  },
  'mussel clam cockle': {
    like: 'mussel',
    portion: g(450),
    prep: 'scrub #, throwing away any that are cracked or stay open when tapped',
    simmer: 5,
    isRaw: true,
    mustBe: 'wide open',
  },
  'cooked-prawn brown-shrimp crayfish': { like: 'cooked-prawn', portion: g(90), ...READY_TO_EAT },
  crab: { portion: g(80), prep: 'pick over # for bits of shell', ...READY_TO_EAT },
  surimi: { portion: g(80), prep: 'slice #', ...READY_TO_EAT },
  'smoked-salmon gravlax smoked-trout': {
    like: 'smoked-salmon',
    portion: g(55),
    prep: 'tear # into ribbons',
    ...READY_TO_EAT,
  },
  'smoked-mackerel kipper': { portion: g(80), prep: 'skin and flake #', ...READY_TO_EAT, simmer: 5 },
  'fish-roe': { portion: g(15) },
  rollmop: { portion: g(90), prep: 'drain and slice #' },
  'tinned-tuna tinned-salmon tinned-sardines tinned-mackerel': {
    portion: g(70),
    prep: 'drain and flake #',
    ...READY_TO_EAT,
  },
  anchovy: { portion: g(12), prep: 'chop #', fry: 1, done: 'melted' },
};
