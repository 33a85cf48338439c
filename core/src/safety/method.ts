import { isKindOf } from '../food/matching/kinds';
import { within } from '../food/matching/phrase-book';
import { remember } from '../food/matching/remember';
import { keyOf, splitWords, stemSet } from '../food/matching/words';
import { ingredientNames, type CheckedRecipe } from './checked-recipe';
import { DAIRY, type Content } from './contents';
import { findClaims } from './free-from';
import { readName, readProse, type Sighting } from './reading';

/**
 * Words too wide to be a food of their own, so that "the stock" can only be the listed stock. Butter, milk,
 * cream, flour and nuts are not here: "the butter" beside peanut butter may well be butter.
 */
const SHORT_NAMES =
  stemSet(`stock broth bouillon meat mince steak chop cutlet escalope tenderloin shank breast thigh
  wing drumstick liver sausage burger noodles vermicelli pasta tortilla viande côtelette saucisse nouilles vermicelles`);

const NEEDS_FLOUR = new Set(['batter', 'pastry']);
const FLOURS = stemSet('flour cornflour farine');

function essentials(dishIds: string, contents: readonly Content[]) {
  return dishIds.split(/\s+/).map((id) => [id, contents] as const);
}

/** What a dish holds whoever makes it. A bought one may hold more, but a recipe for it lists the rest. */
const HOMEMADE = new Map([
  ...essentials(
    `paella jambalaya biryani thai-curry gazpacho minestrone caponata coleslaw stuffed-tomatoes sorbet chips crisps
      hash-brown taco kebab jelly stock vegetable-stock sweets pate`,
    [],
  ),
  ...essentials('omelette scrambled-eggs macaroon', ['egg']),
  ...essentials(
    'pasta-salad croutons dumpling sandwich burrito samosa spring-roll burger cracker pie tart porridge',
    ['gluten'],
  ),
  ...essentials('gratin chowder ice-cream sundae chocolate-truffle', DAIRY),
  ...essentials('lasagne cannelloni ravioli', ['gluten', ...DAIRY]),
  ...essentials('brownie cookie muffin waffle biscotti trifle cheesecake carrot-cake banana-bread', [
    'gluten',
    'egg',
    ...DAIRY,
  ]),
  ...essentials('meatball kofta meatloaf cottage-pie chilli-con-carne beef-burger', ['meat']),
  ...essentials('fishcake fish-pie fish-soup', ['fish']),
]);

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
  const dishes = new Set(inTitle.map(({ food }) => food));

  function standsForListed({ food, key, isMixture, refersBack }: Sighting): boolean {
    if (isMixture) {
      return (refersBack || dishes.has(food)) && (listsFlour || !NEEDS_FLOUR.has(food.id));
    }
    if (!refersBack) return false;
    if (listed.some(({ plainKey }) => plainKey === key)) return true;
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
      const certain = listed.length > 1 && dishes.has(sighting.food) && HOMEMADE.get(sighting.food.id);
      return certain
        ? { ...sighting, contents: sighting.contents.filter((each) => certain.includes(each)) }
        : sighting;
    });
}
