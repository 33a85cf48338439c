import { isKindOf } from '../food/matching/kinds';
import { within } from '../food/matching/phrase-book';
import { remember } from '../food/matching/remember';
import { keyOf, splitWords, stemSet } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { findClaims } from './free-from';
import { homemadeDishes } from './homemade';
import { readName, readProse, type Sighting } from './reading';

/**
 * Words too wide to be a food of their own, so that "the stock" can only be the listed stock. Butter, milk,
 * cream, flour and nuts are not here: "the butter" beside peanut butter may well be butter.
 */
const SHORT_NAMES =
  stemSet(`stock broth bouillon meat mince steak chop cutlet escalope tenderloin shank breast thigh
  wing drumstick liver sausage burger noodles vermicelli pasta tortilla viande côtelette saucisse nouilles vermicelles`);

/** Foods in their own right, but short for a listed one: "les noix" beside noix de Saint-Jacques. */
const SHORT_FOR = new Map([
  ['noix', 'scallop'],
  ['noisette', 'lamb'],
  ['chestnut', 'water-chestnut'],
  ['curry paste', 'curry-paste'],
  ['pate de curry', 'curry-paste'],
  ['cereal', 'breakfast-cereal'],
]);

const NEEDS_FLOUR = new Set(['batter', 'pastry']);
const FLOURS = stemSet('flour cornflour farine');

const readListed = remember((name) => {
  const words = splitWords(name);
  const foods = readName(name).map(({ food }) => food);
  const isClaim = within(findClaims(words));
  const unclaimed = words.filter((_, from) => !isClaim({ from, to: from + 1 }));
  // "Vegan butter" may be called "the butter", but "vegan peanut butter" may not.
  const plainKey = unclaimed.length < words.length ? keyOf(unclaimed) : undefined;
  return { foods, stems: words.map(({ stem }) => stem), plainKey };
});

/** What the title and the steps bring in, leaving out words that only stand for listed ingredients. */
export function readMethod(recipe: CheckedRecipe): Sighting[] {
  const listed = ingredientNames(recipe).map(readListed);
  const listsFlour = listed.some(({ stems }) => stems.some((stem) => FLOURS.has(stem)));
  const inTitle = readProse(recipe.title ?? '').map((sighting) => ({ ...sighting, refersBack: true }));
  const ingredients = listed.flatMap(({ foods }) => foods);
  const homemade = homemadeDishes(recipe.title ?? '', ingredients);
  const dishes = new Set(inTitle.map(({ food }) => food));

  function standsForListed({ food, key, namesakes, isHint, isMixture, refersBack }: Sighting): boolean {
    if (isMixture) {
      return (refersBack || dishes.has(food)) && (listsFlour || !NEEDS_FLOUR.has(food.id));
    }
    if (!refersBack) return false;
    if (listed.some(({ plainKey }) => plainKey === key)) return true;
    // The list settles a word for two foods: "the rye" beside rye flour is no whiskey.
    if (isHint && namesakes.length > 0 && listed.some(({ stems }) => stems.includes(key))) return true;
    const meant = SHORT_FOR.get(key);
    if (meant) {
      return listed.some(
        ({ stems, foods }) => stems.join(' ').includes(key) && foods.some((each) => isKindOf(each, meant)),
      );
    }
    return (
      SHORT_NAMES.has(key) &&
      listed.some(
        ({ stems, foods }) =>
          foods.some((each) => isKindOf(each, food.id)) || stems[stems.length - 1] === key,
      )
    );
  }

  return [...inTitle, ...(recipe.steps ?? []).flatMap((step) => readProse(step))]
    .filter((sighting) => !standsForListed(sighting))
    .map((sighting) => {
      const held = homemade.get(sighting.food) ?? sighting.contents;
      return { ...sighting, contents: sighting.contents.filter((each) => held.includes(each)) };
    });
}
