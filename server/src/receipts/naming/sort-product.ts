import { findFood, foldText, isHouseholdGood, isRecognised, type Aisle, type Category } from '@zestover/core';
import type { PrintedLine } from '../printed-receipt';
import { sectionKind } from '../sections';

type NamedLine = PrintedLine & { name: string };

const CHARGE =
  /\b(deposit|consignes?|crv|redemp|pfand|livraison|delivery|frais de|fee|levy|donation|dons?|arrondi|rounding|eco part)\b/;
/** Words that the catalogue leaves out because a recipe may use them. A till means the goods. */
const GOODS_ON_A_TILL = new RegExp(
  '^(sacs?|bags?)( \\S+)?$|\\b(gain|tide|dawn|dove|bounce|cascade|crest|equate|always|axe|fairy|finish|comfort|skip|' +
    'signal|lotus|okay|nana|piles?|fleurs|flowers|bouquet|roses|cards?|livres?|books?|foil|pads?)\\b',
);
const PET_FOOD = /\b(felix|(?<!langues? de )chats?|chiens?|fido|kitekat|ultima)\b/;
const BOTTLE_OF_DRINK = /\b(25|33|70|75) ?cl\b|\b(ao[cp]|igp|chateau|brut)\b/;
/** Most countries tax some of these like other goods. */
const TAXED_AISLES: readonly (Aisle | undefined)[] = ['drinks', 'snacks', 'frozen', 'baking', 'bakery'];

const LONG_LIFE = /\b(uht|long ?life|sterilisee?|tinned|canned|en conserve)\b/;
/** Too weak a sign for meat, where CAN is canard. */
const TINNED_PLANT = /\b((?<!sans )conserves?|bocal|tins?|cans?|jar|4 4|au sirop|in syrup|in brine)\b/;
/** A boîte can also be a box, as of eggs or fish fingers. */
const TINNED_FISH = /^(?=.*\b(bte|boite)\b).*\b(thon|sardines?|maquereaux?)\b/;
const FROZEN = /\b(surgelee?s?|frozen)\b/;

/** Where all groceries bear the same tax, its code says nothing. */
export function taxTellsFood(lines: readonly NamedLine[]): boolean {
  const staples = lines.filter(({ name }) => findFood(name) && !TAXED_AISLES.includes(findFood(name)?.aisle));
  return staples.filter(({ taxedAs }) => taxedAs === 'other').length <= staples.length / 2;
}

/** The surest sign decides. A product that nothing is known about is food, as most in a supermarket are. */
export function isFood({ name, label, section, isFood, taxedAs }: NamedLine, trustsTax: boolean): boolean {
  const food = findFood(name);
  const shelf = sectionKind(section);
  if (isHouseholdGood(name) || isHouseholdGood(label) || PET_FOOD.test(foldText(name))) return false;
  if (isFood !== undefined) return isFood;
  if (!food && CHARGE.test(foldText(label))) return false;
  if (shelf === 'household') return taxedAs !== 'other' && isRecognised(name);
  if (!food && taxedAs !== 'food' && GOODS_ON_A_TILL.test(foldText(name))) return false;
  if (shelf !== 'mixed' || taxedAs !== 'other' || !trustsTax) return true;
  return TAXED_AISLES.includes(food?.aisle) || isRecognised(name) || BOTTLE_OF_DRINK.test(foldText(label));
}

/** Tins and UHT are dry goods. A heading can be misread, so none makes meat, fish or dairy keep longer. */
export function categoryOf({ name, label, section }: NamedLine): Category {
  const words = foldText(`${name} ${label}`);
  const category = findFood(name)?.category;
  const shelf = FROZEN.test(words) ? 'frozen' : sectionKind(section);
  if (LONG_LIFE.test(words) || TINNED_FISH.test(words)) return 'dry-goods';
  if (category === 'fruit' || category === 'vegetables') {
    if (shelf === 'dry-goods' || shelf === 'frozen' || TINNED_PLANT.test(words)) return 'dry-goods';
    // Under these headings the fruit is only the flavour.
    if (shelf === 'dairy' || shelf === 'meat' || shelf === 'fish') return shelf;
  }
  if (category) return category;
  return shelf === 'household' || shelf === 'frozen' || shelf === 'food' || shelf === 'mixed'
    ? 'other'
    : shelf;
}
