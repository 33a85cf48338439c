import type { Aisle, Food } from '../food/food';
import { isFlesh, isKindOf } from '../food/matching/kinds';
import { within } from '../food/matching/phrase-book';
import { FRENCH_LINKS, stemSet, type Word } from '../food/matching/words';
import type { Sighting } from './reading';

/** Thai basil is a herb, but Thai chicken is a dish, and crispy cod is coated in something. */
const WAYS_WITH_FLESH = stemSet(`thai chinese indian korean japanese vietnamese mexican moroccan caribbean
  jamaican asian oriental normande style fried crispy crunchy flavour flavor flavoured flavored meal bowl pot`);

/** Hot or mild wings come in a sauce, while a sausage is hot or mild by itself. */
const HEATS = stemSet('hot mild');

/** A date ball or an oat bar is held together by something. */
const SNACK_SHAPES = stemSet('ball bite bar');
const SOLD_IN_SHAPES = ['chocolate', 'mozzarella', 'burrata', 'melon', 'stem-ginger'];

/** Beside another food, these name a dish: tuna salad, mushroom pasta. */
const STAPLES = ['salad-leaves', 'lettuce', 'bread', 'tortilla-wrap', 'pasta', 'noodles', 'rice', 'couscous'];

function makers(aisles: readonly Aisle[], brands: string) {
  return [...stemSet(brands)].map((brand) => [brand, aisles] as const);
}

/** Beside a food that its maker does not sell, a brand names a flavour: "Müller strawberry", "Knorr poulet". */
const SOLD_BY = new Map([
  ...makers(
    ['dairy'],
    `président lactel candia vire galbani arla müller fage yeo anchor onken entremont bridel
      laitière nestlé soignon amul bega devondale tillamook fairlife alpro`,
  ),
  ...makers(
    ['condiments', 'grains', 'tins', 'dairy'],
    'knorr heinz amora kraft panzani barilla lustucru kellogg quaker bjorg',
  ),
  ...makers(['produce', 'frozen'], 'findus birds birdseye'),
]);

function isGrain({ aisle, category }: Food): boolean {
  return aisle === 'grains' || category === 'bread';
}

function makeDish(first: Food, second: Food): boolean {
  const pair = [first, second];
  // Venison sausages, spelt bread and rocket salad are one food each.
  if (pair.every(isFlesh) || pair.every(isGrain)) return false;
  if (isKindOf(first, second.id) || isKindOf(second, first.id)) return false;
  return pair.some((food) => isFlesh(food) || STAPLES.some((id) => isKindOf(food, id)));
}

/** Whether known words add up to a dish, which holds more than its name says. */
export function namesDish(words: readonly Word[], named: readonly Sighting[]): boolean {
  const isNamed = within(named);
  const spareWords = words.filter((_, from) => !isNamed({ from, to: from + 1 })).map(({ stem }) => stem);
  const foods = named.map(({ food }) => food);
  if (foods.some(isFlesh) && spareWords.some((stem) => WAYS_WITH_FLESH.has(stem))) return true;
  if (foods.some((food) => isKindOf(food, 'chicken-wing')) && spareWords.some((stem) => HEATS.has(stem)))
    return true;

  const isFlavour = (brand: string) =>
    foods.every(({ aisle }) => SOLD_BY.get(brand)?.includes(aisle) === false);
  if (spareWords.some(isFlavour)) return true;

  const isShaped = spareWords.some(
    (stem, place) => SNACK_SHAPES.has(stem) && !spareWords[place + 1]?.startsWith('size'),
  );
  if (isShaped && !foods.every((food) => SOLD_IN_SHAPES.some((id) => isKindOf(food, id)))) return true;

  return named.some((second, place) => {
    const first = named[place - 1];
    if (!first || first.to > second.from || words[first.to]?.afterBreak) return false;
    const isCompound = words.slice(first.to, second.from).every(({ stem }) => FRENCH_LINKS.has(stem));
    return isCompound && makeDish(first.food, second.food);
  });
}
