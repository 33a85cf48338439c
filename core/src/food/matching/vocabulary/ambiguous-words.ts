import { splitList, stemSet } from '../words';

/** Spelt exactly so, these are not the food that shares their stem: sucré is sweet, and sucre is sugar. */
export const FALSE_FRIENDS = new Set(
  splitList(`the, glacé, glacés, sucré, sucrés, poivré, poivrés, épicé, épicés, beurré, beurrés, fariné,
    farinés, moulé, moulés, pêché, pêchés, fruité, fruités, râpé, râpés, vanillé, vanillés, mâché, caillé, rôti, rôtis,
    crunchy`),
);

/** Measures and tins, which turn up in a list of ingredients as well as in a step. */
export const NEVER_FOOD = splitList(`à soupe, à café, à thé, à dessert, à moka, dessert spoon, soup spoon,
  verre à moutarde, al dente, wafer thin, le moule, un moule, pour les moules,
  beurrez les moules, beurrer les moules, dans des moules, cake tin, cake pan, loaf tin, loaf pan,
  muffin tin, muffin pan, pie dish, pie plate, pie tin, pie pan, tart tin, tart pan, cookie sheet, plastic wrap`);

/** "Un beau bar" is a sea bass, and "a nutty bar" is not. */
export const BEFORE_FRENCH_BAR = stemSet('un le les de à et ou avec deux beau gros petit');

/** Meat when alone, but only a cut beside an animal's name. */
export const CUTS = stemSet(`steak mince meat rib chop escalope cutlet breast thigh wing drumstick shank
  tenderloin viande côtelette rôti`);

/** Only a shape or a piece beside another food's name: fenugreek seeds, cloves of garlic. */
export const SHAPES = stemSet('clove seed berry fruit greens vegetable herb spice grain');

function hints(foodId: string, words: string) {
  return [...stemSet(words)].map((stem) => [stem, foodId] as const);
}

/** Words that bring a food in without naming it. */
export const HINTS = new Map([
  ...hints('butter', 'buttered buttering beurré beurrée beurrer beurrez meunière'),
  ...hints('flour', 'floured flouring fariné farinée fariner farinez'),
  ...hints('breadcrumbs', 'breaded breading crumbed crumb pané panée paner panez'),
  ...hints('batter', 'battered'),
  ...hints('cheese', 'cheesy cheesey gratiné gratinée fromager fromagère'),
  ...hints('milk', 'milky lacté lactée laitier laitière vache'),
  ...hints('egg', 'eggy'),
  ...hints('honey', 'honeyed miellé'),
  ...hints('brandy', 'brandied flambé flambée flambéed flamber flambez boozy'),
  ...hints('barley', 'malted malté maltée'),
  ...hints('mustard', 'mustardy moutardé devilled deviled'),
  ...hints('garlic', 'garlicky aillé aillée'),
  ...hints('lemon', 'lemony citronné citronnée'),
  ...hints('ginger', 'gingery gingered'),
  ...hints('mint', 'minted minty'),
  ...hints('peanut', 'peanutty'),
  ...hints('almond', 'amandine almondine'),
  ...hints('chocolate', 'chocolatey chocolaty chocolatée'),
]);

/** Parts of a word that give away a food which the catalogue lacks: lionfish, currywurst, "peanutbutter". */
export const ROOTS: readonly (readonly [root: RegExp, foodId: string])[] = [
  [/pea?nut|cacah|arachid/, 'peanut'],
  [/almond|wal+nut|haz[ael]+nut|cashew|pecan|pista[cs]|pralin|noiset|macadam|giandu/, 'nuts'],
  [/sea?sam/, 'sesame-seeds'],
  [/shrimp|prawn|lobster|^crab(?!apple)/, 'shellfish'],
  [/^(?!selfish).+fish$/, 'fish'],
  [/^fish(ball|pie|paste|sauce)/, 'surimi'],
  [/fleisch/, 'meat'],
  [/^ovo|^egg(?!pl)./, 'egg'],
  [/.bread$|^wheat/, 'bread'],
  [/.cake$/, 'cake'],
  [/cheese(?!cloth)/, 'cheese'],
  [/.milk$|^milk(?!ing)./, 'milk'],
  [/wurst/, 'sausage'],
  [/.burger$/, 'burger'],
];

/** A step may end "until creamy" with no cream in sight, but creamy mushrooms hold some. */
export const HINTS_IN_NAMES = new Map([
  ...hints('cream', 'creamy creamed crémeux crémeuse'),
  ...hints('butter', 'buttery'),
  ...hints('nuts', 'nutty'),
]);

/** Meat, in a name that has no animal: "bones", "jarret demi-sel". */
export const BODY_PARTS = stemSet(`bone boneless carcass loin leg shoulder belly shin hock knuckle carcasse
  désossé désossée cuisse épaule jarret poitrine aiguillette manchon palette`);

/** What a word means in a name that has no food: "a roast", "2 jaunes", anything "scaled and gutted". */
export const HINTS_WHEN_ALONE = new Map([
  ...hints(
    'meat',
    `blood heart fat skin neck saddle rack joint roast flank skirt tenders brochette tartare carpaccio confit
      buffalo os sang carré fond rôti côte collier pilon cœur langue ris rosette sheep horse brain game travers
      devon fritz kebob kabob fryer smokies allumettes canette pied`,
  ),
  ...hints('fish', 'fillet darne julienne maigre scaled gutted filleted écaillé écaillée vidé vidée'),
  ...hints('shellfish', 'debearded shucked deveined claw tentacle steamers muscles couteau'),
  ...hints('egg', 'whites jaunes blancs'),
  ...hints('cheese', 'swiss jack fondue tasty oaxaca râpé tome cottage rind grated crumbled'),
  ...hints('mixed-drink', 'cocktail punch spirits shot jigger cl verre bouteille fizz'),
  ...hints('pasta', 'shells elbows spirals'),
  ...hints('milk', 'condensed evaporated skim skimmed whipping'),
  ...hints('pastry', 'crust croûte'),
  ...hints('corn-puffs', 'curly'),
]);

/** Everyday words that sound like a food. */
export const NOT_MISSPELT = `absolute barely crumbly delicate place current friend desert desire funnel mandolin maroon organ pressure sandy stack
  creamier fruitier lavish winner poison barbe basque batteur broche compte craquette forme lavage longue marteau
  maillet molle panier raison roulette sulfate trèfle`;
