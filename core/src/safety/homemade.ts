import type { Food } from '../food/food';
import { findFood } from '../food/matching/find-food';
import { isKindOf } from '../food/matching/kinds';
import { DAIRY, type Content } from './contents';
import { readProse } from './reading';

function essentials(dishIds: string, contents: readonly Content[]) {
  return dishIds.split(/\s+/).map((id) => [id, contents] as const);
}

/** What a dish holds whoever makes it. A bought one may hold more, but a recipe for it lists the rest. */
const HOMEMADE = new Map([
  ...essentials(
    `paella jambalaya biryani thai-curry gazpacho minestrone caponata coleslaw stuffed-tomatoes sorbet chips crisps
      hash-brown taco kebab jelly stock vegetable-stock sweets pate pistou stuffed-vine-leaves curry-sauce halva`,
    [],
  ),
  ...essentials('omelette scrambled-eggs macaroon', ['egg']),
  ...essentials(
    'pasta-salad croutons dumpling sandwich burrito samosa spring-roll burger cracker pie tart porridge',
    ['gluten'],
  ),
  ...essentials('gratin chowder ice-cream sundae chocolate-truffle', DAIRY),
  ...essentials('lasagne cannelloni ravioli', ['gluten', ...DAIRY]),
  ...essentials(
    'brownie cookie muffin waffle biscotti trifle cheesecake carrot-cake fruit-cake banana-bread panettone',
    ['gluten', 'egg', ...DAIRY],
  ),
  ...essentials('meatball kofta meatloaf cottage-pie chilli-con-carne beef-burger', ['meat']),
  ...essentials('granola muesli cereal-bar strudel', ['gluten']),
  ...essentials('korma tikka-masala kulfi rocky-road', DAIRY),
  ...essentials('butter-chicken', ['meat', ...DAIRY]),
  ...essentials('fishcake fish-pie fish-soup', ['fish']),
]);

/** A "berry granola bowl" is named after what goes on top. */
const TOPPINGS = ['granola', 'muesli'];

/** "Cod with coleslaw" makes its own coleslaw only if it lists cabbage. */
function isMade(dish: Food, title: string, ingredients: readonly Food[]): boolean {
  const [main = ''] = dish.madeWith ?? [];
  const isSubject = findFood(title) === dish && !TOPPINGS.includes(dish.id);
  return ingredients.length > 1 && (isSubject || ingredients.some((food) => isKindOf(food, main)));
}

/** The dishes of a title that the recipe makes, and what each must hold: nut-free pesto holds no nuts. */
export function homemadeDishes(title: string, ingredients: readonly Food[]): Map<Food, readonly Content[]> {
  const held = new Map<Food, readonly Content[]>();
  for (const { food, contents } of readProse(title)) {
    if (!isMade(food, title, ingredients)) continue;
    const certain = contents.filter((each) => HOMEMADE.get(food.id)?.includes(each) ?? true);
    held.set(food, [...(held.get(food) ?? []), ...certain]);
  }
  return held;
}
