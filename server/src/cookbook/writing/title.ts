import type { FilledDish, Helping } from '../choosing/fill-dish';
import { fillTemplate } from './template';
import { helpingsIn, listOf } from './wording';

/** A title does not promise what each person gets less of than this. */
const SCRAP_PORTIONS = 0.25;

const size = ({ amount, ingredient }: Helping) => amount.grams / ingredient.portionGrams;

/** One chop stays one chop, but one tomato is chopped into several. */
const isOnePiece = ({ amount, ingredient }: Helping) =>
  amount.unit === 'pcs' && amount.quantity <= 1 && ingredient.food.aisle !== 'produce';

function naming(template: string, filled: FilledDish, mostFoods: number): string {
  return fillTemplate(template, (slotNames, verb) => {
    const names = slotNames
      .flatMap((name) => helpingsIn(filled, [name]).sort((a, b) => size(b) - size(a)))
      .map(
        (helping) => helping.ingredient.titled[verb === 'some' && !isOnePiece(helping) ? 'several' : 'one'],
      );
    if (names.length === 0) return undefined;
    return listOf([...new Set(names)].slice(0, verb === 'one' ? 1 : mostFoods));
  });
}

/** Names the two largest foods in each place, or one where two would run to a second "and". */
export function writeTitle(template: string, { dish, helpings }: FilledDish, servings: number): string {
  const isScrap = (helping: Helping) =>
    !helping.slot.essential && !helping.slot.worthBuying && size(helping) < servings * SCRAP_PORTIONS;
  const filled = { dish, helpings: helpings.filter((helping) => !isScrap(helping)) };
  const full = naming(template, filled, 2);
  return / and .* and /.test(full) ? naming(template, filled, 1) : full;
}
