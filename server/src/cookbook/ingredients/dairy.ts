import { g, ml, pcs, type HandlingTable } from './handling';

const CHEESES: HandlingTable = {
  // Any firm cheese without a line of its own is handled as cheddar is.
  cheese: { like: 'cheddar', portion: g(35), prep: { dice: 'grate #', slices: 'thinly slice #' } },
  'grated-cheese': { like: 'cheddar', portion: g(35) },
  'processed-cheese': { like: 'cheddar', portion: g(35), prep: 'tear up #' },
  'vegan-cheese': { portion: g(35), hardToFind: true, prep: 'grate #' },
  'parmesan grana-padano pecorino hard-cheese': { like: 'parmesan', portion: g(18), prep: 'finely grate #' },
  'mozzarella burrata': { like: 'mozzarella', portion: g(60), prep: 'drain and tear #' },
  'feta queso-fresco cotija ricotta-salata wensleydale': { like: 'feta', portion: g(50), prep: 'crumble #' },
  'goat-s-cheese blue-cheese': { portion: g(40), prep: 'break # into small pieces' },
  'brie camembert coulommiers chaource neufchatel brillat-savarin saint-marcellin saint-felicien': {
    like: 'brie',
    portion: g(55),
    prep: 'slice #',
  },
  'reblochon raclette morbier saint-nectaire munster maroilles epoisses langres livarot pont-l-eveque mont-d-or taleggio':
    { like: 'reblochon', portion: g(60), prep: 'slice #' },
  cancoillotte: { like: 'reblochon', portion: g(60) },
  'halloumi paneer': {
    portion: g(100),
    prep: {
      dice: 'cut # into cubes',
      chunks: 'cut # into cubes',
      slices: 'thickly slice #',
      whole: 'thickly slice #',
    },
    fry: 5,
    sear: 2,
    simmer: 5,
    roast: 15,
    done: 'golden',
  },
  'ricotta cottage-cheese': { portion: g(70) },
  'cream-cheese garlic-and-herb-cheese mascarpone': { portion: g(45) },
};

const MILKS: HandlingTable = {
  'milk uht-milk': { like: 'milk', portion: ml(100) },
  'plant-milk soya-milk oat-milk almond-milk rice-milk': { like: 'plant-milk', portion: ml(100) },
  'buttermilk kefir': { like: 'buttermilk', portion: ml(100) },
  cream: { portion: ml(55) },
  'creme-fraiche sour-cream': { portion: g(50) },
  'oat-cream soya-cream plant-cream': { like: 'oat-cream', portion: ml(55) },
  'clotted-cream whipped-cream': { portion: g(40) },
  'yogurt labneh fromage-blanc quark petit-suisse': { like: 'yogurt', portion: g(60) },
  'plant-yogurt fruit-yogurt': { portion: g(60) },
  'coconut-milk': { portion: ml(100) },
  'coconut-cream': { like: 'coconut-milk', portion: ml(60) },
};

const EGGS_AND_FATS: HandlingTable = {
  egg: {
    portion: pcs(1),
    indivisible: true,
    cook: 'boil # for 8 minutes, then cool under the tap, peel and halve',
  },
  // Only for dishes that cook it firm.
  'duck-egg': { portion: pcs(0.75), indivisible: true },
  'quail-egg': {
    portion: pcs(3),
    indivisible: true,
    cook: 'boil # for 4 minutes, then cool under the tap, peel and halve',
  },
  'hard-boiled-egg': { portion: pcs(1), indivisible: true, leftover: true, prep: 'peel and halve #' },
  'egg-yolk egg-white': { portion: pcs(1.5), indivisible: true, leftover: true },
  'butter garlic-butter ghee margarine vegan-butter lard duck-fat goose-fat': { portion: g(10) },
};

export const DAIRY = { ...CHEESES, ...MILKS, ...EGGS_AND_FATS };
