import { findFood } from '../food/matching';
import { weigh, type Amount } from '../food/units';
import { asWeighed, eatenShare, macrosOf, type Helping } from './nutrients';

/** These are roasted whole however few sit down to them, and the rest is kept. */
const JOINTS = ['whole-chicken', 'beef-joint', 'leg-of-lamb', 'lamb-shoulder'];
const MOST_CARVED_GRAMS = 250;

interface MeasuredRecipe {
  servings: number;
  haveIngredients: readonly (Amount & { name: string })[];
  addIngredients: readonly (Amount & { name: string })[];
}

/** `uncounted` names the ingredients that the catalogue lacks, which the figures leave out. */
export function nutritionPerServing({ servings, haveIngredients, addIngredients }: MeasuredRecipe) {
  const helpings: Helping[] = [];
  const uncounted = new Set<string>();
  for (const { name, ...amount } of [...haveIngredients, ...addIngredients]) {
    const food = findFood(name);
    if (food) {
      const grams = weigh(amount, food.pieceGrams) * eatenShare(food, name);
      const most = JOINTS.includes(food.id) ? MOST_CARVED_GRAMS * servings : Infinity;
      helpings.push({ grams: Math.min(grams, most), per100g: asWeighed(food, name) });
    } else uncounted.add(name);
  }
  return { ...macrosOf(helpings, servings), uncounted: [...uncounted] };
}
