import { g, ml, pcs, pinch, tbsp, tsp, type HandlingTable } from './handling';

const FRESH: HandlingTable = {
  'parsley coriander mint dill herbs': { portion: g(8), prep: 'chop #' },
  chervil: { like: 'parsley', portion: g(5), prep: 'chop #' },
  lovage: { like: 'thyme', portion: g(1.5), prep: 'finely chop #' },
  tarragon: { portion: g(3), prep: 'chop #' },
  chives: { portion: g(6), prep: 'snip #' },
  'basil thai-basil shiso': { portion: g(8), prep: 'tear the leaves from #' },
  'thyme rosemary sage': { portion: g(2), prep: 'pick and chop the leaves of #' },
  'fresh-oregano marjoram': { like: 'thyme', portion: g(2), prep: 'pick and chop the leaves of #' },
  'ginger galangal': { like: 'ginger', portion: g(8), prep: 'peel and finely chop #' },
  'lime-leaf': { like: 'lemongrass', portion: pcs(1), indivisible: true, prep: 'very finely shred #' },
  'curry-leaf': { portion: pcs(4), indivisible: true },
  'lemon-balm': { portion: g(3), prep: 'chop #' },
  'horseradish-root': { like: 'horseradish-sauce', portion: g(5), prep: 'peel and finely grate #' },
  lemongrass: { portion: g(10), prep: 'trim and very finely chop #' },
  chilli: { portion: pcs(0.5), prep: 'deseed and finely chop #' },
  'scotch-bonnet': { portion: pcs(0.125), prep: 'deseed and finely chop #' },
  lemon: { portion: pcs(0.25), prep: 'squeeze #' },
  lime: { portion: pcs(0.5), prep: 'squeeze #' },
  'lemon-juice lime-juice': { portion: tbsp(0.5) },
};

const SPICES: HandlingTable = {
  'salt black-pepper saffron': { portion: pinch(0.5) },
  'chilli-flakes chilli-powder cinnamon five-spice': { portion: tsp(0.25) },
  'cumin paprika mixed-herbs oregano dried-thyme dried-rosemary': {
    portion: tsp(0.5),
  },
  'garam-masala ras-el-hanout cajun-seasoning fajita-seasoning za-atar baking-powder': { portion: tsp(1) },
  'curry-powder tandoori-spice': { portion: tsp(1.5) },
};

const JARS_AND_BOTTLES: HandlingTable = {
  'oil olive-oil vegetable-oil coconut-oil groundnut-oil': { portion: tbsp(0.5) },
  'sesame-oil mustard horseradish-sauce hot-sauce vinegar balsamic-vinegar rice-vinegar': { portion: tsp(1) },
  'soy-sauce coconut-aminos oyster-sauce miso curry-paste thai-curry-paste mayonnaise vegan-mayonnaise aioli':
    { portion: tbsp(1) },
  'tahini chutney tartare-sauce ketchup tapenade sweet-chilli-sauce': { portion: tbsp(1) },
  'fish-sauce tomato-puree harissa chipotle-paste gochujang capers honey maple-syrup sugar nduja': {
    portion: tbsp(0.5),
  },
  'peanut-butter caesar-dressing ranch-dressing garlic-sauce burger-sauce': {
    portion: tbsp(1.5),
  },
  'pesto teriyaki-sauce hoisin-sauce black-bean-sauce barbecue-sauce': { portion: tbsp(2) },
  'stir-fry-sauce sweet-and-sour-sauce satay-sauce': { portion: g(60) },
  'tomato-sauce pasta-sauce puttanesca vodka-sauce': { like: 'tomato-sauce', portion: g(160) },
  'bolognese-sauce curry-sauce': { portion: g(170) },
  'cheese-sauce bechamel alfredo-sauce carbonara-sauce': { like: 'cheese-sauce', portion: g(130) },
  'olive sun-dried-tomato gherkin': { portion: g(20), prep: 'roughly chop #' },
  'water stock vegetable-stock chicken-stock fish-stock dashi': { portion: ml(100) },
  'beef-stock lamb-stock veal-stock': { like: 'beef-stock', portion: ml(100) },
  'white-wine red-wine cider beer apple-juice orange-juice': { portion: ml(50) },
};

const NUTS_AND_SWEETS: HandlingTable = {
  'walnut pecan hazelnut almond cashew peanut pistachio nuts': { portion: g(15), prep: 'roughly chop #' },
  'flaked-almonds': { like: 'almond', portion: g(12) },
  'pine-nuts mixed-seeds': { portion: g(10) },
  'sesame-seeds': { portion: tsp(1) },
  chestnut: { portion: g(35), prep: 'crumble #' },
  'raisins dried-cranberries': { like: 'raisins', portion: g(15) },
  'dried-apricot date prune': { portion: g(25), prep: 'roughly chop #' },
  'granola muesli': { like: 'granola', portion: g(30) },
  'biscuit meringue amaretti': { like: 'biscuit', portion: g(20), prep: 'crumble #' },
  chocolate: { portion: g(20), prep: 'roughly chop #' },
};

export const FLAVOURINGS = { ...FRESH, ...SPICES, ...JARS_AND_BOTTLES, ...NUTS_AND_SWEETS };
