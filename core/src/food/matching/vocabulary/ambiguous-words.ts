import { splitList, stemSet } from '../words';

/** Spelt exactly so, these are not the food that shares their stem: sucré is sweet, and sucre is sugar. */
export const FALSE_FRIENDS = new Set(
  splitList(`the, glacé, glacés, sucré, sucrés, poivré, poivrés, épicé, épicés, beurré, beurrés, fariné,
    farinés, moulé, moulés, pêché, pêchés, fruité, fruités, râpé, râpés, vanillé, vanillés, mâché, caillé, rôti, rôtis`),
);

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
  [/peanut|cacahu|arachid/, 'peanut'],
  [/almond|walnut|hazelnut|cashew|pecan|pistac|pralin|noisett/, 'nuts'],
  [/sesam/, 'sesame-seeds'],
  [/shrimp|prawn|lobster|^crab(?!apple)/, 'shellfish'],
  [/^(?!selfish).+fish$/, 'fish'],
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

/** What a word means in a name that has no other food: "bones", "a loin", "2 jaunes". */
export const HINTS_WHEN_ALONE = new Map([
  ...hints(
    'meat',
    `bone carcass blood heart fat skin loin leg shoulder neck belly saddle rack joint roast flank skirt tenders
      brochette tartare carpaccio confit buffalo os carcasse sang carré fond rôti côte cuisse épaule jarret collier
      poitrine aiguillette pilon manchon cœur langue ris rosette sheep horse brain game`,
  ),
  ...hints('fish', 'fillet darne julienne maigre'),
  ...hints('egg', 'whites jaunes'),
  ...hints('cheese', 'swiss jack fondue'),
  ...hints('mixed-drink', 'cocktail punch spirits'),
  ...hints('pasta', 'shells elbows'),
]);
