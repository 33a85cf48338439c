import { splitList, stemSet } from '../words';

/** Spelt exactly so, these are not the food that shares their stem: sucré is sweet, and sucre is sugar. */
export const FALSE_FRIENDS = new Set(
  splitList(`the, glacé, glacés, sucré, sucrés, poivré, poivrés, épicé, épicés, beurré, beurrés, fariné,
    farinés, moulé, moulés, pêché, pêchés, fruité, fruités, râpé, râpés, vanillé, vanillés, mâché`),
);

/** Meat when alone, but only a cut beside an animal's name. */
export const CUTS = stemSet(`steak mince meat rib chop escalope cutlet breast thigh wing drumstick shank
  tenderloin viande côtelette rôti`);

/** Only a shape or a piece beside another food's name: a chocolate bar, cloves of garlic. */
export const SHAPES = stemSet('bar clove seed berry fruit greens vegetable herb spice grain');

export const SAUCE_FORMS = stemSet('sauce paste dressing dip spread');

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
  [/almond|walnut|hazelnut|cashew|pecan|pistach|pralin/, 'nuts'],
  [/sesam/, 'sesame-seeds'],
  [/shrimp|prawn|lobster/, 'shellfish'],
  [/^(?!selfish).+fish$/, 'fish'],
  [/.bread$|^wheat/, 'bread'],
  [/.cake$/, 'cake'],
  [/cheese(?!cloth)/, 'cheese'],
  [/.milk$|^milk(?!ing)./, 'milk'],
  [/wurst/, 'sausage'],
  [/.burger$/, 'burger'],
];
