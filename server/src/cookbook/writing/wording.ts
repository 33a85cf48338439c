import type { FilledDish, Helping } from '../choosing/fill-dish';
import { isSpokenOfInPieces } from '../ingredients/names';

/** Up to this many pieces' worth is spoken of as one: the cabbage, the carrot. */
const ONE_PIECE = 1.4;

export function helpingsIn({ dish, helpings }: FilledDish, slotNames: readonly string[]): Helping[] {
  return slotNames.flatMap((name) => helpings.filter(({ slot }) => slot === dish.slots[name]));
}

export const isWater = ({ ingredient }: Helping) => ingredient.role === 'water';

export function listOf(words: readonly string[]): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

function isSeveral({ amount, ingredient }: Helping): boolean {
  if (amount.unit === 'pcs') return amount.quantity > 1;
  return (
    amount.unit === 'g' &&
    isSpokenOfInPieces(ingredient.food) &&
    amount.grams > ingredient.food.pieceGrams * ONE_PIECE
  );
}

/** As the list of ingredients has it, and the first step to use it. */
export function fullName(helping: Helping): string {
  const { food, counted } = helping.ingredient;
  const { one = food.name, several = food.plural ?? one } = (helping.amount.unit === 'pcs' && counted) || {};
  return isSeveral(helping) ? several : one;
}

/** As later steps have it: the chicken breasts become the chicken. */
export function shortName(helping: Helping): string {
  const { one, several } = helping.ingredient.called;
  return isSeveral(helping) ? several : one;
}

export function isOrAre(names: readonly string[]): string {
  return names.length > 1 || /[^su]s$/.test(names.join()) ? 'are' : 'is';
}

const counted = (figure: number, unit: string) => `${figure} ${unit}${figure === 1 ? '' : 's'}`;

export function duration(minutes: number): string {
  if (minutes < 60) return counted(minutes, 'minute');
  const hours = counted(Math.floor(minutes / 60), 'hour');
  return minutes % 60 ? `${hours} ${counted(minutes % 60, 'minute')}` : hours;
}

/** Adds up the times that a step gives. */
export function minutesIn(step: string): number {
  return [...step.matchAll(/(\d+) (minute|hour)s?( on each side)?/g)].reduce(
    (sum, [, figure, unit, eachSide]) =>
      sum + Number(figure) * (unit === 'hour' ? 60 : 1) * (eachSide ? 2 : 1),
    0,
  );
}
