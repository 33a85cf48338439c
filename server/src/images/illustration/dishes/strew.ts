import type { Dish, Part } from '../dish';
import type { Chance } from '../drawing/chance';
import { SHADE } from '../drawing/colour';
import { setDown, stroke } from '../drawing/paint';
import { areaOf, dashes, spreadOver, type Patch } from '../drawing/patch';
import { times } from '../drawing/paths';

/** Keeps a plate of lentils quick to draw. */
const MOST_PIECES_OF_A_PART = 110;
const LARGEST_COOKED_LEAF = 22;

function prominence({ grams, role, cut }: Part): number {
  return Math.sqrt(grams * cut.size) * (role === 'aromatic' ? 0.3 : 1);
}

/** Spreads pieces of the parts until they cover about this share of the patch. */
export function strew(
  chance: Chance,
  parts: readonly Part[],
  patch: Patch,
  cover: number,
  scale = 1,
): string {
  const total = parts.reduce((sum, part) => sum + prominence(part), 0);
  const pieces = parts
    .flatMap((part) => {
      const isWilted = part.role === 'leaf' && parts.some(({ role }) => role !== 'leaf');
      const size = scale * (isWilted ? Math.min(part.cut.size, LARGEST_COOKED_LEAF) : part.cut.size);
      const room = (areaOf(patch) * cover * prominence(part)) / total;
      const count = Math.min(Math.ceil(room / (Math.PI * size ** 2)), MOST_PIECES_OF_A_PART);
      // Small pieces tend to the top, where large ones cannot hide them.
      return times(count, () => ({ part, size, depth: size + chance.wobble(12) }));
    })
    .sort((one, other) => other.depth - one.depth);

  const spots = spreadOver(chance, patch, pieces.length);
  return pieces
    .map(({ part, size }, index) =>
      setDown(part.cut.draw(part, chance), {
        at: spots[index],
        degrees: chance.angle(),
        scale: (size / part.cut.size) * chance.between(0.88, 1.1),
        height: Math.min(3.5, size / 4),
      }),
    )
    .join('');
}

const LARGEST_GARNISH = 17;

/** The last touches: the recipe's nuts, chilli and herbs, and its black pepper. */
export function garnish(dish: Dish, patch: Patch): string {
  const { chance } = dish;
  const specks = areaOf(patch) / 1500;
  const [herb] = dish.parts('herb');
  return [
    ...dish
      .parts('topping', 'herb')
      .slice(0, 4)
      .map((part) =>
        strew(chance, [part], patch, part.cut.size / 300, Math.min(1.1, LARGEST_GARNISH / part.cut.size)),
      ),
    herb ? stroke(dashes(chance, patch, specks, 3), herb.skin, 3) : '',
    dish.holds('black-pepper') ? stroke(dashes(chance, patch, specks, 0.6), SHADE, 2, 0.7) : '',
    dish.holds('chilli-flakes', 'paprika') ? stroke(dashes(chance, patch, specks, 1.5), '#B92812', 2.6) : '',
  ].join('');
}

export function gratedCheese(dish: Dish, patch: Patch): string {
  const [cheese] = dish.parts('cheese');
  if (!cheese) return '';
  const shreds = dashes(dish.chance, patch, areaOf(patch) / 420, 8);
  return stroke(shreds, cheese.flesh, 2.8) + strew(dish.chance, [cheese], patch, 0.09);
}

/** Two slices of the recipe's lemon or lime, tucked in at the edge of the patch. */
export function citrusSlices(dish: Dish, { x, y, rx, ry }: Patch): string {
  const [fruit] = dish.parts('citrus');
  if (!fruit) return '';
  return times(2, (index) =>
    setDown(fruit.cut.draw(fruit, dish.chance), {
      at: { x: x + rx * 0.6 + index * 22, y: y - ry * 0.72 + index * 28 },
      degrees: dish.chance.angle(),
      scale: 1.1,
    }),
  ).join('');
}

/** Cheese, citrus and garnish together. */
export function finish(dish: Dish, patch: Patch): string {
  const middle = { ...patch, rx: patch.rx * 0.65, ry: patch.ry * 0.65 };
  const inner = { ...patch, rx: patch.rx * 0.88, ry: patch.ry * 0.88 };
  return gratedCheese(dish, middle) + citrusSlices(dish, patch) + garnish(dish, inner);
}
